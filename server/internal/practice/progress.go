package practice

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/problem"
)

const (
	chartWeekCount      = 12
	maxCFATargetPercent = 100
)

const progressCountsQuery = `
SELECT (SELECT count(*) FROM attempts WHERE user_id = @userID AND mode = 'timed' AND state <> 'inProgress' AND exam = @exam),
       (SELECT count(*) ` + missedQuestionsQuery + `),
       (SELECT score FROM score_targets WHERE user_id = @userID AND exam = @exam)`

// A row has either a part, for all time, or a date, for all parts.
const accuracyQuery = `
SELECT part, date, sum(answered_count) AS answered_count, sum(correct_count) AS correct_count
FROM daily_accuracies WHERE user_id = ? AND exam = ?
GROUP BY GROUPING SETS ((part), (date)) HAVING date IS NULL OR date >= ? ORDER BY date`

// GetProgress returns the caller's accuracy, totals and target for one exam.
func (h *Handler) GetProgress(ctx context.Context, request api.GetProgressRequestObject) (api.GetProgressResponseObject, error) {
	userID := account.GetCaller(ctx).ID
	progress := api.PracticeProgress{Exam: getOrDefault(request.Params.Exam, api.ExamTOEIC), Days: []api.DayAccuracy{}}
	if err := h.fillAccuracy(ctx, userID, &progress); err != nil {
		return nil, err
	}
	err := h.DB.With(ctx).Raw(progressCountsQuery, map[string]any{"userID": userID, "exam": progress.Exam}).
		Row().Scan(&progress.ExamCount, &progress.MistakeCount, &progress.TargetScore)
	if err != nil {
		return nil, fmt.Errorf("count progress of user %s: %w", userID, err)
	}
	last, err := findLatestAttempt(h.queryFinishedExams(ctx, userID).Where("exam = ?", progress.Exam))
	progress.LastExam = last.toSummary()
	return api.GetProgress200JSONResponse(progress), err
}

func (h *Handler) fillAccuracy(ctx context.Context, userID uuid.UUID, progress *api.PracticeProgress) error {
	var rows []struct {
		Part                        string
		Date                        *time.Time
		AnsweredCount, CorrectCount int
	}
	firstDate := calendar.GetMonday(h.Now()).AddDate(0, 0, -7*(chartWeekCount-1))
	if err := h.DB.With(ctx).Raw(accuracyQuery, userID, progress.Exam, firstDate).Scan(&rows).Error; err != nil {
		return fmt.Errorf("load accuracy of user %s: %w", userID, err)
	}
	parts := content.Exam(progress.Exam).Parts()
	for _, part := range parts {
		progress.Parts = append(progress.Parts, api.PartAccuracy{Part: part})
	}
	for _, row := range rows {
		if row.Date != nil {
			day := api.DayAccuracy{Date: types.Date{Time: *row.Date}, AnsweredCount: row.AnsweredCount, CorrectCount: row.CorrectCount}
			progress.Days = append(progress.Days, day)
		} else if index := slices.Index(parts, row.Part); index >= 0 {
			progress.Parts[index].AnsweredCount, progress.Parts[index].CorrectCount = row.AnsweredCount, row.CorrectCount
			progress.QuestionsAnswered += row.AnsweredCount
		}
	}
	return nil
}

type scoreTarget struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	Exam   api.Exam  `gorm:"primaryKey"`
	Score  int
}

// SetScoreTarget stores the score that the caller aims for.
func (h *Handler) SetScoreTarget(ctx context.Context, request api.SetScoreTargetRequestObject) (api.SetScoreTargetResponseObject, error) {
	target := scoreTarget{UserID: account.GetCaller(ctx).ID, Exam: request.Body.Exam, Score: request.Body.Score}
	if target.Exam == api.ExamCFA && target.Score > maxCFATargetPercent {
		return nil, problem.NewFieldError("score", "maximum", "score is a percentage for CFA, and must be at most 100")
	}
	if err := h.DB.With(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&target).Error; err != nil {
		return nil, fmt.Errorf("save score target of user %s: %w", target.UserID, err)
	}
	return api.SetScoreTarget204Response{}, nil
}
