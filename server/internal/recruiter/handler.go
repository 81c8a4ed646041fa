// Package recruiter handles a student's request for a recruiter account.
package recruiter

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/moderation"
	"jalon.app/server/internal/problem"
)

var (
	errNotAStudent    = problem.New(http.StatusConflict, "notAStudent", "only a student can request a recruiter account")
	errRequestPending = problem.New(http.StatusConflict, "recruiterRequestPending", "the caller already has a pending request")
	errInvalidSiret   = problem.New(http.StatusUnprocessableEntity, "invalidSiret", "siret must be 14 digits with a valid check digit")
)

type recruiterRequest struct {
	ID              uuid.UUID
	UserID          uuid.UUID
	CompanyName     string
	Siret           string
	State           api.RecruiterRequestState
	RejectionReason string
	CreatedAt       time.Time
}

func (r recruiterRequest) toAPI() api.RecruiterRequest {
	return api.RecruiterRequest{
		ID: r.ID, CompanyName: r.CompanyName, Siret: r.Siret, State: r.State, RejectionReason: r.RejectionReason, CreatedAt: r.CreatedAt,
	}
}

// Handler serves recruiter requests.
type Handler struct {
	DB              *database.DB
	Now             calendar.Clock
	ModerationQueue *moderation.Queue
}

// CreateRecruiterRequest queues a request for the editors, in place of the caller's settled one.
func (h *Handler) CreateRecruiterRequest(ctx context.Context, request api.CreateRecruiterRequestRequestObject) (api.CreateRecruiterRequestResponseObject, error) {
	caller := account.GetCaller(ctx)
	if caller.Role != api.RoleStudent {
		return nil, errNotAStudent
	}
	siret, isValid := ParseSiret(request.Body.Siret)
	if !isValid {
		return nil, errInvalidSiret
	}
	created := recruiterRequest{
		ID: database.NewID(), UserID: caller.ID, CompanyName: strings.TrimSpace(request.Body.CompanyName),
		Siret: siret, State: api.RecruiterRequestStatePending, CreatedAt: h.Now(),
	}
	if created.CompanyName == "" {
		return nil, problem.NewFieldError("companyName", "required", "companyName is blank")
	}
	if err := h.DB.With(ctx).Delete(&recruiterRequest{}, "user_id = ? AND state <> 'pending'", caller.ID).Error; err != nil {
		return nil, fmt.Errorf("delete settled recruiter request of user %s: %w", caller.ID, err)
	}
	result := h.DB.With(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&created)
	if result.Error != nil {
		return nil, fmt.Errorf("insert recruiter request: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, errRequestPending
	}
	err := h.ModerationQueue.Add(ctx, api.ModerationTargetTypeRecruiterRequest, created.ID, moderation.CausePending)
	return api.CreateRecruiterRequest201JSONResponse(created.toAPI()), err
}

// GetRecruiterRequest returns the caller's request, if there is one.
func (h *Handler) GetRecruiterRequest(ctx context.Context, _ api.GetRecruiterRequestRequestObject) (api.GetRecruiterRequestResponseObject, error) {
	var requests []recruiterRequest
	if err := h.DB.With(ctx).Find(&requests, "user_id = ?", account.GetCaller(ctx).ID).Error; err != nil {
		return nil, fmt.Errorf("load recruiter request: %w", err)
	}
	if len(requests) == 0 {
		return api.GetRecruiterRequest200JSONResponse{}, nil
	}
	return api.GetRecruiterRequest200JSONResponse{Request: new(requests[0].toAPI())}, nil
}

// DequeueRequestOf takes the request of a user whose account is closing out of the editors' queue.
func (h *Handler) DequeueRequestOf(ctx context.Context, userID uuid.UUID) error {
	var ids []uuid.UUID
	if err := h.DB.With(ctx).Model(&recruiterRequest{}).Where("user_id = ?", userID).Pluck("id", &ids).Error; err != nil {
		return fmt.Errorf("load recruiter request of user %s: %w", userID, err)
	}
	return h.ModerationQueue.Remove(ctx, api.ModerationTargetTypeRecruiterRequest, ids...)
}
