package content

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// storedRow holds the columns of an existing row that an import takes into account.
type storedRow struct {
	ID              uuid.UUID
	ExternalID      string
	Position        int
	HasRecording    bool
	AudioURL        string
	AudioDurationMs int
	SpeechScript    string
}

// storedRows is keyed by ExternalID.
type storedRows map[string]storedRow

func findStoredRows(tx *gorm.DB, table string, externalIDs []string, columns ...string) (storedRows, error) {
	var rows []storedRow
	err := tx.Table(table).Select(append([]string{"id", "external_id"}, columns...)).
		Where("external_id = ANY(?)", pq.Array(externalIDs)).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("find stored %s: %w", table, err)
	}
	stored := make(storedRows, len(rows))
	for _, row := range rows {
		stored[row.ExternalID] = row
	}
	return stored, nil
}

func (stored storedRows) resolveID(kind ItemKind, externalID string) uuid.UUID {
	if row, exists := stored[externalID]; exists {
		return row.ID
	}
	return DeriveID(kind, externalID)
}

// upsertRows inserts the new rows, updates those that differ, and adds to counts. storedCount of the rows exist already.
func upsertRows[Row any](tx *gorm.DB, rows []Row, storedCount int, counts *Counts) error {
	statement := &gorm.Statement{DB: tx}
	if err := statement.Parse(new(Row)); err != nil {
		return fmt.Errorf("parse model %T: %w", *new(Row), err)
	}
	columns := slices.DeleteFunc(slices.Clone(statement.Schema.DBNames), func(column string) bool {
		return slices.Contains([]string{"id", "external_id", "revision", "author_id", "created_at", "updated_at"}, column)
	})
	listColumns := func(table string) string { return "(" + table + "." + strings.Join(columns, ", "+table+".") + ")" }
	onConflict := clause.OnConflict{
		Columns:   []clause.Column{{Name: "external_id"}},
		DoUpdates: clause.AssignmentColumns(append(slices.Clone(columns), "updated_at")),
		Where: clause.Where{Exprs: []clause.Expression{
			clause.Expr{SQL: listColumns(statement.Table) + " IS DISTINCT FROM " + listColumns("excluded")},
		}},
	}
	result := tx.Clauses(onConflict).CreateInBatches(rows, chunkSize)
	if result.Error != nil {
		return fmt.Errorf("upsert %s: %w", statement.Table, result.Error)
	}
	createdCount := len(rows) - storedCount
	counts.Created += createdCount
	counts.Updated += int(result.RowsAffected) - createdCount
	counts.Unchanged += len(rows) - int(result.RowsAffected)
	return nil
}
