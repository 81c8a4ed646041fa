package offer

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/jobs"
	"jalon.app/server/internal/moderation"
	"jalon.app/server/internal/notification"
	"jalon.app/server/internal/problem"
	"jalon.app/server/internal/realtime"
)

// OwnOffersTopic is the live topic of a recruiter's list of offers.
const OwnOffersTopic = "offers/own"

var forUpdate = clause.Locking{Strength: clause.LockingStrengthUpdate}

// Service creates, changes and searches offers.
type Service struct {
	DB              *database.DB
	Now             calendar.Clock
	Events          *realtime.Hub
	Queue           *jobs.Queue
	Notifications   *notification.Service
	ModerationQueue *moderation.Queue

	broadFilters broadFilterCache
}

// Create stores a pending offer and queues it for the editors.
func (s *Service) Create(ctx context.Context, recruiter *account.User, input api.OfferInput) (Offer, error) {
	if getValue(input.CompanyName) == "" {
		companyName := recruiter.DisplayName
		err := s.DB.With(ctx).Raw("SELECT company_name FROM recruiter_requests WHERE user_id = ? AND state = 'approved'", recruiter.ID).Scan(&companyName).Error
		if err != nil {
			return Offer{}, fmt.Errorf("load company of user %s: %w", recruiter.ID, err)
		}
		input.CompanyName = &companyName
	}
	fields, fieldErrors := s.Validate(input)
	if len(fieldErrors) > 0 {
		return Offer{}, problem.NewValidationError(fieldErrors...)
	}
	created := Offer{ID: database.NewID(), Fields: fields, RecruiterID: recruiter.ID, State: api.OfferStatePending, CreatedAt: s.Now()}
	if err := s.DB.With(ctx).Create(&created).Error; err != nil {
		return Offer{}, fmt.Errorf("insert offer: %w", err)
	}
	s.Events.PublishToUser(ctx, recruiter.ID, OwnOffersTopic)
	return created, s.ModerationQueue.Add(ctx, api.ModerationTargetTypeOffer, created.ID, moderation.CausePending)
}

// Update replaces an offer of ownerID and returns it to pending. A published offer saved unchanged stays published.
func (s *Service) Update(ctx context.Context, ownerID, id uuid.UUID, input api.OfferInput) (Offer, error) {
	stored, err := s.lockOffer(ctx, "id = ? AND recruiter_id = ?", id, ownerID)
	if err != nil {
		return Offer{}, err
	}
	if stored.GetState(s.getToday()) == api.OfferStateClosed {
		return Offer{}, ErrClosed
	}
	if input.CompanyName == nil {
		input.CompanyName = &stored.CompanyName
	}
	if input.ExpiresOn == nil {
		input.ExpiresOn = toAPIDate(&stored.ExpiresOn)
	}
	fields, fieldErrors := s.Validate(input)
	if len(fieldErrors) > 0 {
		return Offer{}, problem.NewValidationError(fieldErrors...)
	}
	if stored.State == api.OfferStatePublished && fields.isEqual(stored.Fields) {
		return stored, nil
	}
	stored.Fields, stored.State, stored.RejectionReason = fields, api.OfferStatePending, ""
	if err := s.saveOffer(ctx, stored); err != nil {
		return Offer{}, err
	}
	return stored, s.ModerationQueue.Add(ctx, api.ModerationTargetTypeOffer, id, moderation.CausePending)
}

// Publish makes a pending offer searchable. Only its first publication dates it and raises alerts.
func (s *Service) Publish(ctx context.Context, pending Offer) error {
	pending.State = api.OfferStatePublished
	if pending.PublishedAt == nil {
		pending.PublishedAt = new(s.Now())
		if err := s.queueAlerts(ctx, []Offer{pending}); err != nil {
			return err
		}
	}
	return s.saveOffer(ctx, pending)
}

func (s *Service) saveOffer(ctx context.Context, changed Offer) error {
	if err := s.DB.With(ctx).Save(&changed).Error; err != nil {
		return fmt.Errorf("update offer %s: %w", changed.ID, err)
	}
	s.Events.PublishToUser(ctx, changed.RecruiterID, OwnOffersTopic, "offers/detail/"+changed.ID.String())
	return nil
}

// queryOffers selects the columns of Offer, which leaves out the large search_vector.
func (s *Service) queryOffers(ctx context.Context) *gorm.DB {
	return s.DB.With(ctx).Session(&gorm.Session{QueryFields: true}).Model(&Offer{})
}

func (s *Service) lockOffer(ctx context.Context, condition string, values ...any) (Offer, error) {
	var stored Offer
	if err := s.queryOffers(ctx).Clauses(forUpdate).Where(condition, values...).Take(&stored).Error; err != nil {
		return Offer{}, fmt.Errorf("lock offer: %w", err)
	}
	return stored, nil
}
