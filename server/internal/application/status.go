package application

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/notification"
	"jalon.app/server/internal/offer"
	"jalon.app/server/internal/problem"
)

var (
	errWithdrawn = problem.New(http.StatusConflict, "applicationWithdrawn", "the applicant withdrew the application")
	errRejected  = problem.New(http.StatusConflict, "applicationRejected", "the recruiter rejected the application")

	lockApplication = clause.Locking{Strength: clause.LockingStrengthUpdate, Table: clause.Table{Name: "applications"}}
)

func takeDetail(query *gorm.DB, id uuid.UUID) (Detail, error) {
	var detail Detail
	if err := query.Where("applications.id = ?", id).Take(&detail).Error; err != nil {
		return Detail{}, fmt.Errorf("load application %s: %w", id, err)
	}
	return detail, nil
}

// Open returns an application to its author or its recruiter. The recruiter's first read marks it viewed.
func (s *Service) Open(ctx context.Context, readerID, id uuid.UUID) (Detail, error) {
	detail, err := takeDetail(s.queryDetails(ctx).Where("? IN (user_id, recruiter_id)", readerID), id)
	if err != nil || detail.RecruiterID != readerID || detail.Status != api.ApplicationStatusSent {
		return detail, err
	}
	err = s.DB.Transaction(ctx, func(ctx context.Context) error {
		if detail, err = takeDetail(s.queryDetails(ctx).Clauses(lockApplication), id); err != nil || detail.Status != api.ApplicationStatusSent {
			return err
		}
		return s.changeStatus(ctx, &detail, api.ApplicationStatusViewed)
	})
	return detail, err
}

// SetStatus records the decision of recruiterID, who can change it until the applicant withdraws.
func (s *Service) SetStatus(ctx context.Context, recruiterID, id uuid.UUID, status api.ApplicationStatus) (Detail, error) {
	detail, err := takeDetail(s.queryDetails(ctx).Clauses(lockApplication).Where("recruiter_id = ?", recruiterID), id)
	if err != nil {
		return Detail{}, err
	}
	if detail.Status == api.ApplicationStatusWithdrawn {
		return Detail{}, errWithdrawn
	}
	err = s.changeStatus(ctx, &detail, status)
	return detail, err
}

// Withdraw ends an application of userID. The row stays, so the user cannot apply again.
func (s *Service) Withdraw(ctx context.Context, userID, id uuid.UUID) (Detail, error) {
	detail, err := takeDetail(s.queryDetails(ctx).Clauses(lockApplication).Where("user_id = ?", userID), id)
	if err != nil {
		return Detail{}, err
	}
	if detail.Status == api.ApplicationStatusRejected {
		return Detail{}, errRejected
	}
	err = s.changeStatus(ctx, &detail, api.ApplicationStatusWithdrawn)
	return detail, err
}

func (s *Service) changeStatus(ctx context.Context, detail *Detail, status api.ApplicationStatus) error {
	if detail.Status == status {
		return nil
	}
	isByRecruiter := status != api.ApplicationStatusWithdrawn
	detail.Status, detail.UpdatedAt = status, s.Now()
	if isByRecruiter && detail.ViewedAt == nil {
		detail.ViewedAt = new(detail.UpdatedAt)
	}
	if err := s.DB.With(ctx).Select("status", "viewed_at", "updated_at").Updates(&detail.Application).Error; err != nil {
		return fmt.Errorf("set status of application %s to %s: %w", detail.ID, status, err)
	}
	s.Events.PublishToUser(ctx, detail.UserID, "applications")
	s.Events.PublishToUser(ctx, detail.RecruiterID, "applications", offer.OwnOffersTopic)
	if !isByRecruiter {
		return nil
	}
	return s.Notifications.Notify(ctx, notification.Notification{
		UserID: detail.UserID, Kind: notification.KindApplicationStatus, TargetType: "application", TargetID: detail.ID,
		Title: detail.Offer.Title, Outcome: string(status),
	})
}
