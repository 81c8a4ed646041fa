package practice

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
)

// The limits of a free user, per Paris day.
const (
	freeQuestionLimit = 30
	freeExamLimit     = 1
)

type dailyUsage struct {
	UserID            uuid.UUID
	Date              time.Time
	QuestionsAnswered int
	ExamsStarted      int
}

func (u dailyUsage) toAPI() api.PracticeUsage {
	return api.PracticeUsage{
		Date: types.Date{Time: u.Date}, QuestionsAnswered: u.QuestionsAnswered, ExamsStarted: u.ExamsStarted,
		QuestionLimit: freeQuestionLimit, ExamLimit: freeExamLimit,
	}
}

// countIssuableQuestions returns how many unanswered questions user may hold in the open and the prefetched set.
func (u dailyUsage) countIssuableQuestions(user *account.User, now time.Time) int {
	if user.IsPremium(now) {
		return 2 * maxSetSize
	}
	return max(freeQuestionLimit-u.QuestionsAnswered, 0)
}

func newDailyLimitError(now time.Time) error {
	return errDailyLimitReached.WithRetryAfter(calendar.GetNextMidnight(now).Sub(now))
}

func (h *Handler) loadUsage(ctx context.Context, userID uuid.UUID, now time.Time) (dailyUsage, error) {
	usage := dailyUsage{UserID: userID, Date: calendar.GetDate(now)}
	if err := h.DB.With(ctx).Find(&usage, "user_id = ? AND date = ?", userID, usage.Date).Error; err != nil {
		return usage, fmt.Errorf("load usage of user %s: %w", userID, err)
	}
	return usage, nil
}

// addUsage adds the counts of increment to its day, and returns the totals of that day.
func (h *Handler) addUsage(ctx context.Context, increment dailyUsage) (dailyUsage, error) {
	var usage dailyUsage
	err := h.DB.With(ctx).Raw(`
		INSERT INTO daily_usages AS stored VALUES (@UserID, @Date, @QuestionsAnswered, @ExamsStarted)
		ON CONFLICT (user_id, date) DO UPDATE SET
			questions_answered = stored.questions_answered + excluded.questions_answered,
			exams_started = stored.exams_started + excluded.exams_started
		RETURNING *`, increment).Scan(&usage).Error
	if err != nil {
		return usage, fmt.Errorf("add usage of user %s: %w", increment.UserID, err)
	}
	return usage, nil
}
