package content

import (
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
)

// recordRevisions stores a first revision of each new question, and a further one of each that differs from its last.
func recordRevisions(tx *gorm.DB, questionIDs []uuid.UUID) error {
	ids := sql.Named("ids", pq.Array(questionIDs))
	err := tx.Exec(`UPDATE questions SET revision = revision + 1, updated_at = @now WHERE id IN (
			SELECT question_id FROM question_snapshots s JOIN question_revisions r USING (question_id, revision)
			WHERE question_id = ANY(@ids) AND ROW(s.*) IS DISTINCT FROM ROW(r.*))`,
		ids, sql.Named("now", tx.NowFunc())).Error
	if err != nil {
		return fmt.Errorf("increment question revisions: %w", err)
	}
	err = tx.Exec(`INSERT INTO question_revisions SELECT * FROM question_snapshots WHERE question_id = ANY(@ids)
		ON CONFLICT DO NOTHING`, ids).Error
	if err != nil {
		return fmt.Errorf("insert question revisions: %w", err)
	}
	return nil
}
