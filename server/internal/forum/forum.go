// Package forum holds the students' threads, their replies and their votes.
package forum

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/media"
	"jalon.app/server/internal/moderation"
	"jalon.app/server/internal/notification"
	"jalon.app/server/internal/problem"
	"jalon.app/server/internal/quota"
	"jalon.app/server/internal/realtime"
)

var errContentRemoved = problem.New(http.StatusConflict, "contentRemoved", "an editor removed the item, so it cannot be edited")

var (
	threadLimit = quota.DailyLimit{Kind: "threads", MaxCount: 50, ProblemCode: "tooManyThreads"}
	postLimit   = quota.DailyLimit{Kind: "posts", MaxCount: 500, ProblemCode: "tooManyPosts"}
)

// Handler serves the forum. Every write locks the thread's row first, which keeps its counters exact.
type Handler struct {
	DB            *database.DB
	Now           calendar.Clock
	Events        *realtime.Hub
	Media         *media.Service
	Notifications *notification.Service
	Queue         *moderation.Queue
}

// publishThread makes the phones that show a thread read it and its replies again.
func (h *Handler) publishThread(ctx context.Context, threadID uuid.UUID) {
	h.Events.PublishToSubscribers(ctx, "threads/"+threadID.String())
}

// authorizePosting returns the caller, if allowed to publish text, and counts the write toward limit.
func (h *Handler) authorizePosting(ctx context.Context, limit quota.DailyLimit) (*account.User, error) {
	user := account.GetCaller(ctx)
	if err := user.CheckCanPost(); err != nil {
		return nil, err
	}
	return user, limit.CountWrite(ctx, h.DB, user.ID, h.Now())
}
