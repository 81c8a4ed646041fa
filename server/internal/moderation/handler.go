package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/auth"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/notification"
	"jalon.app/server/internal/problem"
	"jalon.app/server/internal/realtime"
)

// Handler serves reports, blocks and the editors' moderation tools.
type Handler struct {
	DB            *database.DB
	Now           calendar.Clock
	Events        *realtime.Hub
	Sessions      *auth.Sessions
	Notifications *notification.Service
	Queue         *Queue
	Targets       Targets
}

// lockTarget serializes the reports and decisions on one item, and returns its feature's Target.
func (h *Handler) lockTarget(ctx context.Context, targetType api.ModerationTargetType, targetID uuid.UUID) (Target, error) {
	target, isRegistered := h.Targets[targetType]
	if !isRegistered {
		return nil, problem.ErrNotFound
	}
	return target, h.DB.Lock(ctx, fmt.Sprintf("moderation/%s/%s", targetType, targetID))
}
