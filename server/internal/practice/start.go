package practice

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/problem"
)

// StartAttempt composes and stores a practice set or a timed exam.
func (h *Handler) StartAttempt(ctx context.Context, request api.StartAttemptRequestObject) (api.StartAttemptResponseObject, error) {
	user, body := account.GetCaller(ctx), request.Body
	started := h.newAttempt(user.ID, content.Exam(body.Exam), body.Mode, body.QuestionCount)
	started.Part, started.IsMistakesSet = getOrDefault(body.Part, ""), getOrDefault(body.IsMistakesSet, false)
	if err := validateRequest(started); err != nil {
		return nil, err
	}
	if err := h.lockUser(ctx, user.ID); err != nil {
		return nil, err
	}
	current, err := h.loadOverview(ctx, user.ID)
	if err != nil {
		return nil, err
	}
	start := h.startSet
	if started.isTimed() {
		start = h.startExam
	}
	if err := start(ctx, user, started, current); err != nil {
		return nil, err
	}
	h.publishChange(ctx, user.ID)
	view, err := h.buildView(ctx, started)
	return api.StartAttempt201JSONResponse(view), err
}

func (h *Handler) newAttempt(userID uuid.UUID, exam content.Exam, mode api.AttemptMode, requestedCount int) *attempt {
	return &attempt{
		ID: database.NewID(), UserID: userID, Exam: exam, Mode: mode, RequestedCount: requestedCount,
		State: api.AttemptStateInProgress, StartedAt: h.Now(),
	}
}

func validateRequest(requested *attempt) error {
	_, isExamSize := findExamFormat(requested.Exam, requested.RequestedCount)
	switch {
	case requested.isTimed() && !isExamSize:
		return problem.NewFieldError("questionCount", "enum", "questionCount of a timed exam must be 50 or 200 for TOEIC, and 90 for CFA")
	case requested.isTimed() && (requested.Part != "" || requested.IsMistakesSet):
		return problem.NewFieldError("mode", "enum", "part and isMistakesSet require mode practice")
	case !requested.isTimed() && requested.RequestedCount > maxSetSize:
		return problem.NewFieldError("questionCount", "maximum", fmt.Sprintf("questionCount of a set must be at most %d", maxSetSize))
	case requested.Part != "" && !slices.Contains(requested.Exam.Parts(), requested.Part):
		return problem.NewFieldError("part", "enum", fmt.Sprintf("part must be one of %v", requested.Exam.Parts()))
	}
	return nil
}

func (h *Handler) startExam(ctx context.Context, user *account.User, exam *attempt, current overview) error {
	if current.exam != nil {
		return errExamInProgress.WithParameters(map[string]any{"attemptId": current.exam.ID})
	}
	if !user.IsPremium(exam.StartedAt) && current.usage.ExamsStarted >= freeExamLimit {
		return newDailyLimitError(exam.StartedAt)
	}
	format, _ := findExamFormat(exam.Exam, exam.RequestedCount)
	itemIDs, err := selectExamItems(ctx, h.DB, user.ID, format)
	if err != nil {
		return err
	}
	exam.Total, exam.EndsAt = format.QuestionCount, new(exam.StartedAt.Add(format.Duration))
	if _, err := h.addUsage(ctx, dailyUsage{UserID: user.ID, Date: current.usage.Date, ExamsStarted: 1}); err != nil {
		return err
	}
	return h.insertAttempt(ctx, exam, itemIDs)
}

func (h *Handler) startSet(ctx context.Context, user *account.User, set *attempt, current overview) error {
	issuableCount := current.usage.countIssuableQuestions(user, set.StartedAt)
	if issuableCount == 0 {
		return newDailyLimitError(set.StartedAt)
	}
	questionCount := min(set.RequestedCount, issuableCount)
	if err := h.closeAttempt(ctx, current.set); err != nil {
		return err
	}
	if !canKeepPrefetchedSet(current.prefetchedSet, set, issuableCount-questionCount) {
		if err := h.closeAttempt(ctx, current.prefetchedSet); err != nil {
			return err
		}
	}
	itemIDs, err := selectSetItems(ctx, h.DB, set, questionCount)
	switch {
	case err != nil:
		return err
	case set.IsMistakesSet && set.Total == 0:
		return errNoMistakes
	case !set.IsMistakesSet && set.Total < questionCount:
		return errBankTooSmall.WithParameters(map[string]any{"count": set.Total})
	}
	return h.insertAttempt(ctx, set, itemIDs)
}

// canKeepPrefetchedSet reports whether prefetched fits in spareCount questions and still matches what the user practises.
func canKeepPrefetchedSet(prefetched, started *attempt, spareCount int) bool {
	if prefetched == nil || prefetched.countHeldQuestions() > spareCount {
		return false
	}
	return started.IsMistakesSet || (prefetched.Exam == started.Exam && prefetched.Part == started.Part)
}

// The LIMIT cuts the last group of a set short.
const issueQuestionsQuery = `
INSERT INTO attempt_answers (attempt_id, question_id, revision, position, item_id, part)
SELECT @attemptID, q.id, q.revision, row_number() OVER (ORDER BY item.rank, q.position), COALESCE(q.group_id, q.id), q.part
FROM unnest(CAST(@itemIDs AS uuid[])) WITH ORDINALITY AS item (id, rank)
JOIN questions q ON q.id = item.id OR q.group_id = item.id
ORDER BY item.rank, q.position LIMIT @total`

func (h *Handler) insertAttempt(ctx context.Context, started *attempt, itemIDs []uuid.UUID) error {
	if err := h.DB.With(ctx).Create(started).Error; err != nil {
		return fmt.Errorf("insert attempt %s: %w", started.ID, err)
	}
	insertion := h.DB.With(ctx).Exec(issueQuestionsQuery,
		map[string]any{"attemptID": started.ID, "itemIDs": pq.Array(itemIDs), "total": started.Total})
	if insertion.Error != nil {
		return fmt.Errorf("issue questions of attempt %s: %w", started.ID, insertion.Error)
	}
	if int(insertion.RowsAffected) != started.Total {
		// An editor shortened a group after it was selected.
		return problem.ErrConflict
	}
	return nil
}
