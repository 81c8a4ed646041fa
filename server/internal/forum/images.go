package forum

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/media"
)

// replaceImages makes urls the images of thread, and deletes the files that it no longer shows.
func (h *Handler) replaceImages(ctx context.Context, thread *Thread, urls []string) error {
	if err := h.Media.CheckOwnImages(ctx, "imageUrls", *thread.AuthorID, api.MediaVisibilityPublic, urls...); err != nil {
		return err
	}
	detachedIDs, err := detachImages(ctx, h.DB, "thread_id = ?", thread.ID)
	if err != nil {
		return err
	}
	for index, url := range urls {
		mediaID, _ := media.ParseURL(url) // CheckOwnImages has parsed it.
		if err := h.DB.With(ctx).Create(&threadImage{ThreadID: thread.ID, MediaID: mediaID, SortOrder: index}).Error; err != nil {
			return fmt.Errorf("attach image %s to thread %s: %w", mediaID, thread.ID, err)
		}
	}
	return media.DeleteUnusedImages(ctx, h.DB, detachedIDs)
}

// detachImages deletes the thread_images rows that match condition, and returns their media IDs.
func detachImages(ctx context.Context, db *database.DB, condition string, value any) ([]uuid.UUID, error) {
	var images []threadImage
	if err := db.With(ctx).Clauses(clause.Returning{}).Where(condition, value).Delete(&images).Error; err != nil {
		return nil, fmt.Errorf("detach thread images: %w", err)
	}
	mediaIDs := make([]uuid.UUID, len(images))
	for index, image := range images {
		mediaIDs[index] = image.MediaID
	}
	return mediaIDs, nil
}

// deleteImages detaches the images of a thread, and deletes the files that nothing else shows.
func (h *Handler) deleteImages(ctx context.Context, threadID uuid.UUID) error {
	detachedIDs, err := detachImages(ctx, h.DB, "thread_id = ?", threadID)
	if err != nil {
		return err
	}
	return media.DeleteUnusedImages(ctx, h.DB, detachedIDs)
}

// loadImageURLs returns the images of each thread, in order.
func (h *Handler) loadImageURLs(ctx context.Context, threadIDs ...uuid.UUID) (map[uuid.UUID][]string, error) {
	var images []threadImage
	if err := h.DB.With(ctx).Order("sort_order").Find(&images, "thread_id IN ?", threadIDs).Error; err != nil {
		return nil, fmt.Errorf("load the images of %d threads: %w", len(threadIDs), err)
	}
	urls := map[uuid.UUID][]string{}
	for _, image := range images {
		urls[image.ThreadID] = append(urls[image.ThreadID], media.GetURL(image.MediaID))
	}
	return urls, nil
}
