// Package media stores images, audio and PDFs in the object store, and serves them.
package media

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
)

const urlPrefix = "/media/"

// Media is a row of media. OwnerID is nil for Jalon's own content.
type Media struct {
	ID          uuid.UUID
	OwnerID     *uuid.UUID
	Visibility  api.MediaVisibility
	ContentType string
	ByteSize    int64
	CreatedAt   time.Time
}

// TableName keeps GORM from pluralizing the name.
func (Media) TableName() string { return "media" }

// IsImage reports whether the file is an image, which also has a thumbnail.
func (m Media) IsImage() bool { return strings.HasPrefix(m.ContentType, "image/") }

// GetURL returns the path at which the API serves the file with the given ID.
func GetURL(id uuid.UUID) string { return urlPrefix + id.String() }

// ParseURL returns the ID in a path made by GetURL.
func ParseURL(url string) (uuid.UUID, bool) {
	id, err := uuid.Parse(strings.TrimPrefix(url, urlPrefix))
	return id, err == nil && url == GetURL(id)
}

// ParseURLs returns the IDs in those of urls that GetURL made.
func ParseURLs(urls []string) []uuid.UUID {
	var ids []uuid.UUID
	for _, url := range urls {
		if id, isValid := ParseURL(url); isValid {
			ids = append(ids, id)
		}
	}
	return ids
}

func getObjectKey(id uuid.UUID) string    { return "media/" + id.String() }
func getThumbnailKey(id uuid.UUID) string { return "thumbnails/" + id.String() }
