package cv

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/media"
	"jalon.app/server/internal/problem"
	"jalon.app/server/internal/realtime"
)

const (
	maxCVCount = 20
	listTopic  = "cvs"
)

var (
	errLimitReached = problem.New(http.StatusUnprocessableEntity, "cvLimitReached", fmt.Sprintf("a user can have at most %d CVs", maxCVCount)).
			WithParameters(map[string]any{"max": maxCVCount})
	errConflict = problem.New(http.StatusConflict, "cvConflict", "the CV was saved by another edit session since baseVersion")
)

// Service reads, writes and draws CVs. Every method is scoped to one user.
type Service struct {
	DB     *database.DB
	Media  *media.Service
	Events *realtime.Hub
	Now    calendar.Clock
}

// List returns the user's CVs, last saved first.
func (s *Service) List(ctx context.Context, userID uuid.UUID) ([]CV, error) {
	var cvs []CV
	if err := s.DB.With(ctx).Where("user_id = ?", userID).Order("updated_at DESC, id").Find(&cvs).Error; err != nil {
		return nil, fmt.Errorf("list CVs of user %s: %w", userID, err)
	}
	return cvs, nil
}

func (s *Service) load(ctx context.Context, userID, cvID uuid.UUID, clauses ...clause.Expression) (*CV, error) {
	var cv CV
	if err := s.DB.With(ctx).Clauses(clauses...).Take(&cv, "id = ? AND user_id = ?", cvID, userID).Error; err != nil {
		return nil, fmt.Errorf("load CV %s: %w", cvID, err)
	}
	return &cv, nil
}

func (s *Service) create(ctx context.Context, cv *CV, photoURL *string) error {
	// The lock makes concurrent creations count one after the other.
	if err := s.DB.With(ctx).Exec("SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", cv.UserID).Error; err != nil {
		return fmt.Errorf("lock user %s: %w", cv.UserID, err)
	}
	var cvCount int64
	if err := s.DB.With(ctx).Model(&CV{}).Where("user_id = ?", cv.UserID).Count(&cvCount).Error; err != nil {
		return fmt.Errorf("count CVs of user %s: %w", cv.UserID, err)
	}
	if cvCount >= maxCVCount {
		return errLimitReached
	}
	if err := s.prepareSave(ctx, cv, photoURL); err != nil {
		return err
	}
	cv.Version = 1
	if err := s.DB.With(ctx).Create(cv).Error; err != nil {
		return fmt.Errorf("insert CV %s: %w", cv.ID, err)
	}
	s.Events.PublishToUser(ctx, cv.UserID, listTopic)
	return nil
}

func (s *Service) update(ctx context.Context, cv *CV, photoURL *string, baseVersion int) error {
	stored, err := s.load(ctx, cv.UserID, cv.ID, clause.Locking{Strength: clause.LockingStrengthUpdate})
	if err != nil {
		return err
	}
	if !stored.acceptsSave(baseVersion, cv.EditSessionID) {
		return errConflict
	}
	if err := s.prepareSave(ctx, cv, photoURL); err != nil {
		return err
	}
	cv.Version = stored.Version + 1
	if err := s.DB.With(ctx).Save(cv).Error; err != nil {
		return fmt.Errorf("update CV %s: %w", cv.ID, err)
	}
	s.Events.PublishToUser(ctx, cv.UserID, listTopic)
	return s.releasePhoto(ctx, stored.PhotoID, cv.PhotoID)
}

// prepareSave validates cv and photoURL, then sets PhotoID and UpdatedAt.
func (s *Service) prepareSave(ctx context.Context, cv *CV, photoURL *string) error {
	if err := validateContent(cv); err != nil {
		return err
	}
	if photoURL != nil {
		if err := s.Media.CheckOwnImages(ctx, "photoUrl", cv.UserID, api.MediaVisibilityPrivate, *photoURL); err != nil {
			return err
		}
		photoID, _ := media.ParseURL(*photoURL)
		cv.PhotoID = &photoID
	}
	cv.UpdatedAt = s.Now()
	return nil
}

func (s *Service) delete(ctx context.Context, userID, cvID uuid.UUID) error {
	var deleted CV
	if err := s.DB.With(ctx).Clauses(clause.Returning{}).Delete(&deleted, "id = ? AND user_id = ?", cvID, userID).Error; err != nil {
		return fmt.Errorf("delete CV %s: %w", cvID, err)
	}
	s.Events.PublishToUser(ctx, userID, listTopic)
	return s.releasePhoto(ctx, deleted.PhotoID, nil)
}
