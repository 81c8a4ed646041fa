package media

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
)

// Delete removes files at once from the API. RemoveDeletedObjects later removes them from the store.
func (s *Service) Delete(ctx context.Context, ids ...uuid.UUID) error {
	if err := s.db.With(ctx).Delete(&Media{}, "id IN ?", ids).Error; err != nil {
		return fmt.Errorf("delete media %v: %w", ids, err)
	}
	return nil
}

// RemoveDeletedObjects removes from the store the objects of every deleted media row.
func (s *Service) RemoveDeletedObjects(ctx context.Context) error {
	var ids []uuid.UUID
	// Content files have stable IDs, so a deleted ID can have been saved again since.
	if err := s.db.With(ctx).Table("deleted_media").Where("NOT EXISTS (SELECT FROM media WHERE media.id = deleted_media.id)").Pluck("id", &ids).Error; err != nil {
		return fmt.Errorf("list deleted media: %w", err)
	}
	for _, id := range ids {
		if err := errors.Join(s.store.Delete(ctx, getObjectKey(id)), s.store.Delete(ctx, getThumbnailKey(id))); err != nil {
			return err
		}
		if err := s.db.With(ctx).Exec("DELETE FROM deleted_media WHERE id = ?", id).Error; err != nil {
			return fmt.Errorf("clear deleted media %s: %w", id, err)
		}
	}
	return nil
}
