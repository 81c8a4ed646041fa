package application

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/media"
	"jalon.app/server/internal/notification"
	"jalon.app/server/internal/offer"
	"jalon.app/server/internal/problem"
	"jalon.app/server/internal/realtime"
)

const retentionYears = 2

var (
	errAlreadyApplied   = problem.New(http.StatusConflict, "alreadyApplied", "Already applied")
	errOfferUnavailable = problem.New(http.StatusConflict, "offerUnavailable", "the offer is not published")
	errOwnOffer         = problem.New(http.StatusConflict, "ownOffer", "the caller owns the offer")
)

// Service creates applications and changes their status.
type Service struct {
	DB            *database.DB
	Now           calendar.Clock
	Events        *realtime.Hub
	Media         *media.Service
	Notifications *notification.Service
	// RenderPDF returns the PDF of a user's CV, or refuses an incomplete one.
	RenderPDF func(ctx context.Context, userID, cvID uuid.UUID) ([]byte, error)
}

// Apply stores the application of userID with a PDF of the CV as it is now. It needs a transaction in ctx.
func (s *Service) Apply(ctx context.Context, userID uuid.UUID, input api.ApplicationInput) (Detail, error) {
	// The shared lock makes a parallel closing wait, so that it notifies this applicant too.
	var target offer.Offer
	err := s.DB.With(ctx).Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
		Select("id", "recruiter_id", "title", "state", "expires_on").Where(offer.HasActiveOwner).Take(&target, "id = ?", input.OfferID).Error
	if err != nil {
		return Detail{}, fmt.Errorf("load offer %s: %w", input.OfferID, err)
	}
	created := Application{
		ID: database.NewID(), OfferID: target.ID, UserID: userID, CVID: input.CvID, PDFMediaID: uuid.New(),
		Status: api.ApplicationStatusSent, CreatedAt: s.Now(), UpdatedAt: s.Now(),
	}
	if input.Message != nil {
		created.Message = strings.TrimSpace(*input.Message)
	}
	// The row comes first, so that of several parallel requests only one stores a PDF.
	result := s.DB.With(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&created)
	if result.Error != nil {
		return Detail{}, fmt.Errorf("insert application to offer %s: %w", target.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return Detail{}, errAlreadyApplied
	}
	if err := s.checkOpen(target, userID); err != nil {
		return Detail{}, err
	}
	if err := s.freezePDF(ctx, created); err != nil {
		return Detail{}, err
	}
	s.Events.PublishToUser(ctx, userID, "applications", "offers", "home")
	s.Events.PublishToUser(ctx, target.RecruiterID, "applications", offer.OwnOffersTopic)
	err = s.Notifications.Notify(ctx, notification.Notification{
		UserID: target.RecruiterID, Kind: notification.KindApplication, TargetType: "offer", TargetID: target.ID, Title: target.Title,
	})
	if err != nil {
		return Detail{}, err
	}
	return takeDetail(s.queryDetails(ctx), created.ID)
}

func (s *Service) checkOpen(target offer.Offer, userID uuid.UUID) error {
	switch state := target.GetState(calendar.GetDate(s.Now())); {
	case target.RecruiterID == userID:
		return errOwnOffer
	case state == api.OfferStateClosed:
		return offer.ErrClosed
	case state != api.OfferStatePublished:
		return errOfferUnavailable
	default:
		return nil
	}
}

func (s *Service) freezePDF(ctx context.Context, created Application) error {
	content, err := s.RenderPDF(ctx, created.UserID, created.CVID)
	if err != nil {
		return err
	}
	_, err = s.Media.Save(ctx, media.File{
		ID: created.PDFMediaID, OwnerID: &created.UserID, Visibility: api.MediaVisibilityPrivate, ContentType: "application/pdf", Content: content,
	})
	return err
}

// PurgeOld deletes the applications, and so their PDFs, whose last change is two years old.
func (s *Service) PurgeOld(ctx context.Context) error {
	if err := s.DB.With(ctx).Delete(&Application{}, "updated_at <= ?", s.Now().AddDate(-retentionYears, 0, 0)).Error; err != nil {
		return fmt.Errorf("purge old applications: %w", err)
	}
	return nil
}

// CountForHome is the home.Counter of the user's applications.
func (s *Service) CountForHome(user *account.User, summary *api.Home) (clause.Expr, *int) {
	return gorm.Expr("SELECT count(*) FROM applications WHERE user_id = ?", user.ID), &summary.ApplicationCount
}
