package media

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"jalon.app/server/internal/api"
)

// Adopt makes the public files that ownerID uploaded among urls Jalon's own, so that they outlive that account.
// It returns, by URL, every file of urls that is now Jalon's own.
func (s *Service) Adopt(ctx context.Context, ownerID uuid.UUID, urls ...string) (map[string]Media, error) {
	ids := ParseURLs(urls)
	filesByURL := map[string]Media{}
	if len(ids) == 0 {
		return filesByURL, nil
	}
	const isCandidateSQL = "id = ANY(?) AND visibility = ?"
	err := s.db.With(ctx).Model(&Media{}).Where(isCandidateSQL, pq.Array(ids), api.MediaVisibilityPublic).
		Where("owner_id = ?", ownerID).Update("owner_id", nil).Error
	if err != nil {
		return nil, fmt.Errorf("adopt media of user %s: %w", ownerID, err)
	}
	var files []Media
	err = s.db.With(ctx).Where(isCandidateSQL, pq.Array(ids), api.MediaVisibilityPublic).Find(&files, "owner_id IS NULL").Error
	if err != nil {
		return nil, fmt.Errorf("load adopted media: %w", err)
	}
	for _, file := range files {
		filesByURL[GetURL(file.ID)] = file
	}
	return filesByURL, nil
}
