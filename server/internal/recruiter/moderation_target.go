package recruiter

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/moderation"
	"jalon.app/server/internal/pagination"
	"jalon.app/server/internal/problem"
	"jalon.app/server/internal/realtime"
)

// ModerationTarget lets editors approve (publish) or reject recruiter requests.
type ModerationTarget struct {
	DB     *database.DB
	Events *realtime.Hub
}

// LoadItems implements moderation.Target.
func (t ModerationTarget) LoadItems(ctx context.Context, ids []uuid.UUID) ([]moderation.Item, error) {
	var requests []recruiterRequest
	if err := t.DB.With(ctx).Find(&requests, "id IN ?", ids).Error; err != nil {
		return nil, fmt.Errorf("load recruiter requests %v: %w", ids, err)
	}
	return pagination.MapItems(requests, func(request recruiterRequest) moderation.Item {
		return moderation.Item{
			ID: request.ID, AuthorID: &request.UserID, Title: request.CompanyName, Context: "SIRET " + request.Siret, CreatedAt: request.CreatedAt,
		}
	}), nil
}

// CheckReportable implements moderation.Target. No other user can see a request.
func (ModerationTarget) CheckReportable(context.Context, uuid.UUID, uuid.UUID) error {
	return problem.ErrNotFound
}

// ApplyDecision implements moderation.Target.
func (t ModerationTarget) ApplyDecision(ctx context.Context, id uuid.UUID, decision api.ModerationDecisionType, reason string) error {
	var request recruiterRequest
	if err := t.DB.With(ctx).Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&request, "id = ?", id).Error; err != nil {
		return fmt.Errorf("lock recruiter request %s: %w", id, err)
	}
	isPending := request.State == api.RecruiterRequestStatePending
	switch {
	case isPending && decision == api.ModerationDecisionTypePublish:
		request.State = api.RecruiterRequestStateApproved
		err := t.DB.With(ctx).Model(&account.User{}).Where("id = ? AND role = 'student'", request.UserID).Update("role", api.RoleRecruiter).Error
		if err != nil {
			return fmt.Errorf("make user %s a recruiter: %w", request.UserID, err)
		}
	case isPending && decision == api.ModerationDecisionTypeReject:
		request.State, request.RejectionReason = api.RecruiterRequestStateRejected, reason
	default:
		return moderation.ErrDecisionNotApplicable
	}
	if err := t.DB.With(ctx).Save(&request).Error; err != nil {
		return fmt.Errorf("update recruiter request %s: %w", id, err)
	}
	t.Events.PublishToUser(ctx, request.UserID, "me", "recruiterRequest")
	return nil
}
