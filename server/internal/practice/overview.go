package practice

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
)

// openAttempts holds a user's attempts in progress. Each may be nil.
type openAttempts struct {
	exam, set, prefetchedSet *attempt
}

// loadOpenAttempts returns the attempts in progress, after expiring an overdue exam.
func (h *Handler) loadOpenAttempts(ctx context.Context, userID uuid.UUID) (openAttempts, error) {
	var attempts []*attempt
	if err := h.DB.With(ctx).Find(&attempts, "user_id = ? AND state = 'inProgress'", userID).Error; err != nil {
		return openAttempts{}, fmt.Errorf("load open attempts of user %s: %w", userID, err)
	}
	var open openAttempts
	for _, current := range attempts {
		switch {
		case current.isOverdue(h.Now()):
			if _, err := h.finishAttempt(ctx, userID, current.ID); err != nil {
				return openAttempts{}, err
			}
		case current.isTimed():
			open.exam = current
		case current.IsPrefetched:
			open.prefetchedSet = current
		default:
			open.set = current
		}
	}
	return open, nil
}

// overview is what decides whether a user may start an attempt.
type overview struct {
	openAttempts
	usage dailyUsage
}

func (h *Handler) loadOverview(ctx context.Context, userID uuid.UUID) (overview, error) {
	open, err := h.loadOpenAttempts(ctx, userID)
	if err != nil {
		return overview{}, err
	}
	usage, err := h.loadUsage(ctx, userID, h.Now())
	return overview{openAttempts: open, usage: usage}, err
}

func (o overview) toAPI() api.PracticeOverview {
	return api.PracticeOverview{
		Usage: o.usage.toAPI(), RunningExam: o.exam.toSummary(), OpenSet: o.set.toSummary(), PrefetchedSet: o.prefetchedSet.toSummary(),
	}
}

// GetPracticeOverview returns today's usage and the attempts in progress.
func (h *Handler) GetPracticeOverview(ctx context.Context, _ api.GetPracticeOverviewRequestObject) (api.GetPracticeOverviewResponseObject, error) {
	current, err := h.loadOverview(ctx, account.GetCaller(ctx).ID)
	return api.GetPracticeOverview200JSONResponse(current.toAPI()), err
}

// FillHome sets the attempt to resume and the score of the last timed exam.
func (h *Handler) FillHome(ctx context.Context, user *account.User, summary *api.Home) error {
	open, err := h.loadOpenAttempts(ctx, user.ID)
	if err != nil {
		return err
	}
	if current := cmp.Or(open.exam, open.set); current != nil {
		summary.OpenAttempt = &api.HomeAttempt{
			ID: current.ID, Exam: api.Exam(current.Exam), IsTimed: current.isTimed(), Part: omitZero(current.Part),
			AnsweredCount: current.AnsweredCount, Total: current.Total,
		}
	}
	last, err := findLatestAttempt(h.queryFinishedExams(ctx, user.ID))
	if last != nil {
		summary.LastScore = &api.HomeScore{
			AttemptID: last.ID, Exam: api.Exam(last.Exam), ScoreCorrect: last.ScoreCorrect, Total: last.Total,
			ScaledScore: last.getScaledScore(), FinishedAt: *last.SubmittedAt,
		}
	}
	return err
}
