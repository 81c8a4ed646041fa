package moderation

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
	"jalon.app/server/internal/problem"
)

var errCannotSuspendEditor = problem.New(http.StatusUnprocessableEntity, "cannotSuspendEditor", "userId is an editor; change the role first")

// ListSuspendedUsers returns a page of the suspended users.
func (h *Handler) ListSuspendedUsers(ctx context.Context, request api.ListSuspendedUsersRequestObject) (api.ListSuspendedUsersResponseObject, error) {
	userQuery := h.DB.With(ctx).Table("users").Where("suspended_at IS NOT NULL")
	page, err := listRestrictedUsers(userQuery, "suspended_at", request.Params.Cursor)
	return api.ListSuspendedUsers200JSONResponse(page), err
}

// SuspendUser refuses a user's sessions and sign-ins until an editor reinstates them.
func (h *Handler) SuspendUser(ctx context.Context, request api.SuspendUserRequestObject) (api.SuspendUserResponseObject, error) {
	user, err := h.lockUser(ctx, request.Body.UserID)
	if err != nil {
		return nil, err
	}
	if user.Role == api.RoleEditor {
		return nil, errCannotSuspendEditor
	}
	if user.SuspendedAt != nil {
		return api.SuspendUser204Response{}, nil
	}
	if err := h.setSuspendedAt(ctx, user, new(h.Now()), api.AuditActionSuspend, strings.TrimSpace(request.Body.Reason)); err != nil {
		return nil, err
	}
	return api.SuspendUser204Response{}, h.Sessions.RevokeAll(ctx, user.ID)
}

// ReinstateUser ends a suspension. The revoked sessions stay revoked.
func (h *Handler) ReinstateUser(ctx context.Context, request api.ReinstateUserRequestObject) (api.ReinstateUserResponseObject, error) {
	user, err := h.lockUser(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if user.SuspendedAt == nil {
		return api.ReinstateUser204Response{}, nil
	}
	return api.ReinstateUser204Response{}, h.setSuspendedAt(ctx, user, nil, api.AuditActionReinstate, "")
}

func (h *Handler) lockUser(ctx context.Context, userID uuid.UUID) (*account.User, error) {
	var user account.User
	if err := h.DB.With(ctx).Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&user, "id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("lock user %s: %w", userID, err)
	}
	return &user, nil
}

func (h *Handler) setSuspendedAt(ctx context.Context, user *account.User, suspendedAt *time.Time, action api.AuditAction, reason string) error {
	if err := h.DB.With(ctx).Model(user).Update("suspended_at", suspendedAt).Error; err != nil {
		return fmt.Errorf("%s user %s: %w", action, user.ID, err)
	}
	return h.writeAuditEntry(ctx, auditEntry{Action: action, TargetID: user.ID, AuthorID: &user.ID, Reason: reason})
}
