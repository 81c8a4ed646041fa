package media

import (
	"context"
	"fmt"
	"io"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/objectstore"
	"jalon.app/server/internal/problem"
)

// maxConcurrentDecodes bounds memory: a decoded image takes up to 100 MB.
const maxConcurrentDecodes = 2

// File is a file to store. A zero ID gets a new one; saving an ID again changes nothing.
type File struct {
	ID          uuid.UUID
	OwnerID     *uuid.UUID
	Visibility  api.MediaVisibility
	ContentType string
	Content     []byte
}

// Service keeps the media table and the object store in step.
type Service struct {
	db      *database.DB
	store   *objectstore.Store
	now     calendar.Clock
	decodes *semaphore.Weighted
}

// NewService returns a service over store.
func NewService(db *database.DB, store *objectstore.Store, now calendar.Clock) *Service {
	return &Service{db: db, store: store, now: now, decodes: semaphore.NewWeighted(maxConcurrentDecodes)}
}

// Save stores file. A JPEG or PNG is first checked, turned upright, resized and given a thumbnail.
func (s *Service) Save(ctx context.Context, file File) (Media, error) {
	if file.ID == uuid.Nil {
		file.ID = uuid.New() // Fully random, because knowing a public file's URL is enough to read it.
	}
	if _, isImage := imageFormats[file.ContentType]; isImage {
		var err error
		if file.Content, err = s.prepareImage(ctx, file); err != nil {
			return Media{}, err
		}
	}
	if err := s.store.Put(ctx, getObjectKey(file.ID), file.ContentType, file.Content); err != nil {
		return Media{}, err
	}
	if file.OwnerID != nil {
		// Without its row, a user's file would escape the purge of their account.
		database.AfterFailure(ctx, func(ctx context.Context) { s.scheduleObjectRemoval(ctx, file.ID) })
	}
	saved := Media{
		ID: file.ID, OwnerID: file.OwnerID, Visibility: file.Visibility,
		ContentType: file.ContentType, ByteSize: int64(len(file.Content)), CreatedAt: s.now(),
	}
	if err := s.db.With(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&saved).Error; err != nil {
		return Media{}, fmt.Errorf("insert media %s: %w", file.ID, err)
	}
	return saved, nil
}

// prepareImage stores the thumbnail and returns the content to store as the image.
func (s *Service) prepareImage(ctx context.Context, file File) ([]byte, error) {
	if len(file.Content) > maxImageSize {
		return nil, errImageTooLarge
	}
	if err := s.decodes.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait for an image decoder: %w", err)
	}
	defer s.decodes.Release(1)
	fullSize, thumbnail, err := reencodeImage(file.Content, imageFormats[file.ContentType])
	if err != nil {
		return nil, err
	}
	return fullSize, s.store.Put(ctx, getThumbnailKey(file.ID), file.ContentType, thumbnail)
}

// Read returns the content of a file. It checks no permission.
func (s *Service) Read(ctx context.Context, id uuid.UUID) ([]byte, error) {
	return s.readObject(ctx, getObjectKey(id))
}

// ReadThumbnail returns the thumbnail of an image. It checks no permission.
func (s *Service) ReadThumbnail(ctx context.Context, id uuid.UUID) ([]byte, error) {
	return s.readObject(ctx, getThumbnailKey(id))
}

func (s *Service) readObject(ctx context.Context, key string) ([]byte, error) {
	object, err := s.store.Get(ctx, key, "")
	if err != nil {
		return nil, err
	}
	defer func() { _ = object.Body.Close() }()
	return io.ReadAll(object.Body)
}

// CheckOwnImages refuses the request field unless every URL is an image that ownerID uploaded with visibility.
func (s *Service) CheckOwnImages(ctx context.Context, field string, ownerID uuid.UUID, visibility api.MediaVisibility, urls ...string) error {
	if len(urls) == 0 {
		return nil
	}
	refusal := problem.NewFieldError(field, "unknownMedia", fmt.Sprintf("%s must hold %s images that the caller uploaded", field, visibility))
	var ids []uuid.UUID
	for _, url := range urls {
		id, isValid := ParseURL(url)
		if !isValid || slices.Contains(ids, id) {
			return refusal
		}
		ids = append(ids, id)
	}
	var ownedCount int64
	err := s.db.With(ctx).Model(&Media{}).
		Where("id IN ? AND owner_id = ? AND visibility = ? AND content_type LIKE 'image/%'", ids, ownerID, visibility).
		Count(&ownedCount).Error
	if err != nil {
		return fmt.Errorf("count images of user %s: %w", ownerID, err)
	}
	if int(ownedCount) != len(ids) {
		return refusal
	}
	return nil
}
