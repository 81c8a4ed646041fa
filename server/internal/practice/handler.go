// Package practice composes practice sets and timed exams, scores them and enforces the free limits.
package practice

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/problem"
	"jalon.app/server/internal/realtime"
)

var (
	errDailyLimitReached = problem.New(http.StatusTooManyRequests, "dailyLimitReached", "today's free limit is reached")
	errExamInProgress    = problem.New(http.StatusConflict, "examInProgress", "another timed exam is in progress")
	errExamUnavailable   = problem.New(http.StatusConflict, "examUnavailable", "the bank has too few published questions for this exam")
	errBankTooSmall      = problem.New(http.StatusConflict, "bankTooSmall", "the bank has fewer than questionCount questions for this set")
	errNoMistakes        = problem.New(http.StatusConflict, "noMistakes", "the caller has no missed question in this exam")
	errAttemptFinished   = problem.New(http.StatusConflict, "attemptFinished", "the timed exam ended before the answer arrived")
)

// Handler serves attempts and progress.
type Handler struct {
	DB       *database.DB
	Now      calendar.Clock
	Accounts *account.Service
	Events   *realtime.Hub
}

// lockUser serializes one user's practice writes, which makes the limits hold under parallel requests.
func (h *Handler) lockUser(ctx context.Context, userID uuid.UUID) error {
	return h.DB.Lock(ctx, "practice:"+userID.String())
}

func (h *Handler) publishChange(ctx context.Context, userID uuid.UUID) {
	h.Events.PublishToUser(ctx, userID, "home", "practice")
}

// omitZero returns nil for the zero value, so that an optional field is left out of the JSON.
func omitZero[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}

func getOrDefault[Value any](pointer *Value, fallback Value) Value {
	if pointer == nil {
		return fallback
	}
	return *pointer
}
