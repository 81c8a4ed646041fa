package content

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ErrInUse refuses to delete a subject that has notes, decks or threads, or a question that an attempt holds.
var ErrInUse = errors.New("other rows refer to the item")

// Delete removes a subject, a note, a public deck or its card, or a question with its whole group.
func (importer Importer) Delete(ctx context.Context, kind ItemKind, id uuid.UUID) error {
	err := importer.runLocked(ctx, func(tx *gorm.DB) error {
		if kind == KindQuestion {
			return deleteQuestion(tx, id)
		}
		models := map[ItemKind]any{KindSubject: &Subject{}, KindNote: &Note{}, KindDeck: &Deck{}, KindCard: &Card{}}
		result := tx.Delete(models[kind], "id = ? AND external_id IS NOT NULL", id)
		if result.Error == nil && result.RowsAffected == 0 {
			return gorm.ErrRecordNotFound
		}
		return result.Error
	})
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return ErrInUse
	}
	if err != nil {
		return fmt.Errorf("delete %s %s: %w", kind, id, err)
	}
	return nil
}

func deleteQuestion(tx *gorm.DB, id uuid.UUID) error {
	var question Question
	if err := tx.Take(&question, "id = ?", id).Error; err != nil {
		return err
	}
	if question.GroupID == nil {
		return tx.Delete(&question).Error
	}
	if err := tx.Delete(&Question{}, "group_id = ?", question.GroupID).Error; err != nil {
		return err
	}
	return tx.Delete(&QuestionGroup{}, "id = ?", question.GroupID).Error
}
