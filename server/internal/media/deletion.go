package media

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"jalon.app/server/internal/database"
)

const scheduleRemovalTimeout = 2 * time.Second

// Delete removes files at once from the API. RemoveDeletedObjects later removes them from the store.
func (s *Service) Delete(ctx context.Context, ids ...uuid.UUID) error {
	if err := s.db.With(ctx).Delete(&Media{}, "id IN ?", ids).Error; err != nil {
		return fmt.Errorf("delete media %v: %w", ids, err)
	}
	return nil
}

// DeleteUnusedImages deletes those of ids that no thread and no listing shows. Adopted files are kept.
func DeleteUnusedImages(ctx context.Context, db *database.DB, ids []uuid.UUID) error {
	if len(ids) == 0 {
		return nil
	}
	err := db.With(ctx).Where("id IN ? AND owner_id IS NOT NULL", ids).
		Where("NOT EXISTS (SELECT FROM thread_images WHERE media_id = media.id)").
		Where("NOT EXISTS (SELECT FROM housing_listings WHERE publisher_id = media.owner_id AND CAST(? AS text) || media.id = ANY (photo_urls))", urlPrefix).
		Delete(&Media{}).Error
	if err != nil {
		return fmt.Errorf("delete unused images among %v: %w", ids, err)
	}
	return nil
}

// scheduleObjectRemoval makes RemoveDeletedObjects remove the objects of id, unless id has a media row by then.
func (s *Service) scheduleObjectRemoval(ctx context.Context, id uuid.UUID) {
	ctx, cancel := context.WithTimeout(ctx, scheduleRemovalTimeout)
	defer cancel()
	// The caller already reports the failure of its transaction, which has the same cause as a failure here.
	_ = s.db.With(ctx).Exec("INSERT INTO deleted_media VALUES (?) ON CONFLICT DO NOTHING", id)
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
