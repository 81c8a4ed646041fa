package cv

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
)

// releasedPhotoRetention leaves time for an offline device to send a save that still uses the photo.
const releasedPhotoRetention = 30 * 24 * time.Hour

// releasePhoto schedules the deletion of previousID, unless it is nil or equals currentID.
func (s *Service) releasePhoto(ctx context.Context, previousID, currentID *uuid.UUID) error {
	if previousID == nil || (currentID != nil && *currentID == *previousID) {
		return nil
	}
	err := s.DB.With(ctx).Exec(`INSERT INTO released_cv_photos VALUES (?, ?)
		ON CONFLICT (media_id) DO UPDATE SET released_at = excluded.released_at`, *previousID, s.Now()).Error
	if err != nil {
		return fmt.Errorf("release photo %s: %w", *previousID, err)
	}
	return nil
}

// DeleteUnusedPhotos deletes the photos that no CV has used for 30 days.
func (s *Service) DeleteUnusedPhotos(ctx context.Context) error {
	var ids []uuid.UUID
	err := s.DB.With(ctx).Table("released_cv_photos").
		Where("released_at <= ? AND NOT EXISTS (SELECT FROM cvs WHERE photo_id = media_id)", s.Now().Add(-releasedPhotoRetention)).
		Limit(10_000).Pluck("media_id", &ids).Error
	if err != nil {
		return fmt.Errorf("list unused CV photos: %w", err)
	}
	return s.Media.Delete(ctx, ids...)
}
