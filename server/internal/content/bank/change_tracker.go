package bank

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/content"
	"jalon.app/server/internal/database"
)

type builtInItem struct {
	Kind       content.ItemKind `gorm:"primaryKey"`
	ExternalID string           `gorm:"primaryKey"`
	Digest     string
}

type itemKey struct {
	kind       content.ItemKind
	externalID string
}

// changeTracker compares a bank with the digests of the last load.
type changeTracker struct {
	// unvisitedDigests ends up holding the items that the bank no longer has.
	unvisitedDigests map[itemKey]string
	changedItems     []builtInItem
}

func loadChangeTracker(tx *gorm.DB) (*changeTracker, error) {
	var items []builtInItem
	if err := tx.Find(&items).Error; err != nil {
		return nil, fmt.Errorf("load built-in digests: %w", err)
	}
	tracker := &changeTracker{unvisitedDigests: make(map[itemKey]string, len(items))}
	for _, item := range items {
		tracker.unvisitedDigests[itemKey{item.Kind, item.ExternalID}] = item.Digest
	}
	return tracker, nil
}

func (t *changeTracker) selectChanged(batch content.Batch) content.Batch {
	return content.Batch{
		Subjects:  filterChanged(t, content.KindSubject, batch.Subjects, func(s content.SubjectInput) string { return s.ExternalID }),
		Decks:     filterChanged(t, content.KindDeck, batch.Decks, func(d content.DeckInput) string { return d.ExternalID }),
		Cards:     filterChanged(t, content.KindCard, batch.Cards, func(c content.CardInput) string { return c.ExternalID }),
		Notes:     filterChanged(t, content.KindNote, batch.Notes, func(n content.NoteInput) string { return n.ExternalID }),
		Groups:    filterChanged(t, content.KindGroup, batch.Groups, func(g content.GroupInput) string { return g.ExternalID }),
		Questions: filterChanged(t, content.KindQuestion, batch.Questions, func(q content.QuestionInput) string { return q.ExternalID }),
	}
}

func filterChanged[T any](t *changeTracker, kind content.ItemKind, inputs []T, getExternalID func(T) string) []T {
	var changed []T
	for _, input := range inputs {
		encoded, _ := json.Marshal(input) // Texts, integers and UUIDs always encode.
		sum := sha256.Sum256(encoded)
		key, digest := itemKey{kind, getExternalID(input)}, hex.EncodeToString(sum[:12])
		if t.unvisitedDigests[key] != digest {
			changed = append(changed, input)
			t.changedItems = append(t.changedItems, builtInItem{Kind: kind, ExternalID: key.externalID, Digest: digest})
		}
		delete(t.unvisitedDigests, key)
	}
	return changed
}

// retireRemoved unpublishes the questions and groups that selectChanged did not see.
func (t *changeTracker) retireRemoved(ctx context.Context, db *database.DB) error {
	var externalIDs pq.StringArray
	for key := range t.unvisitedDigests {
		if key.kind == content.KindGroup || key.kind == content.KindQuestion {
			externalIDs = append(externalIDs, key.externalID)
		}
	}
	if len(externalIDs) == 0 {
		return nil
	}
	tx := db.With(ctx)
	var questionIDs []uuid.UUID
	err := tx.Raw(`SELECT q.id FROM questions q LEFT JOIN question_groups g ON g.id = q.group_id
		WHERE COALESCE(g.external_id, q.external_id) = ANY(?)`, externalIDs).Scan(&questionIDs).Error
	if err != nil {
		return fmt.Errorf("find removed questions: %w", err)
	}
	if _, err := (content.Importer{DB: db}).SetStatus(ctx, questionIDs, content.StatusDraft); err != nil {
		return fmt.Errorf("unpublish removed questions: %w", err)
	}
	return tx.Where("kind IN ('group', 'question') AND external_id = ANY(?)", externalIDs).Delete(&builtInItem{}).Error
}

func (t *changeTracker) saveDigests(tx *gorm.DB, directoryMarker builtInItem) error {
	const batchSize = 2000
	err := tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(append(t.changedItems, directoryMarker), batchSize).Error
	if err != nil {
		return fmt.Errorf("save built-in digests: %w", err)
	}
	return nil
}
