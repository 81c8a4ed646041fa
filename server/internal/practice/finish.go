package practice

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/content"
)

// SubmitAttempt ends an attempt and returns it with its solutions.
func (h *Handler) SubmitAttempt(ctx context.Context, request api.SubmitAttemptRequestObject) (api.SubmitAttemptResponseObject, error) {
	finished, err := h.finishAttempt(ctx, account.GetCaller(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	view, err := h.buildView(ctx, finished)
	return api.SubmitAttempt200JSONResponse(view), err
}

// ExpireOverdueExams ends the timed exams whose app did not come back.
func (h *Handler) ExpireOverdueExams(ctx context.Context) error {
	var exams []attempt
	if err := h.DB.With(ctx).Find(&exams, "state = 'inProgress' AND ends_at < ?", h.Now()).Error; err != nil {
		return fmt.Errorf("list overdue exams: %w", err)
	}
	var errs []error
	for _, exam := range exams {
		_, err := h.finishAttempt(ctx, exam.UserID, exam.ID)
		errs = append(errs, err)
	}
	return errors.Join(errs...)
}

// finishAttempt ends an attempt under the user's lock, unless it has ended, and returns it.
func (h *Handler) finishAttempt(ctx context.Context, userID, attemptID uuid.UUID) (current *attempt, err error) {
	err = h.DB.Transaction(ctx, func(ctx context.Context) error {
		if err := h.lockUser(ctx, userID); err != nil {
			return err
		}
		if current, err = h.loadAttempt(ctx, userID, attemptID); err != nil || !current.isInProgress() {
			return err
		}
		h.publishChange(ctx, userID)
		return h.closeAttempt(ctx, current)
	})
	return current, err
}

// closeAttempt ends an attempt in progress, and does nothing for nil. The caller holds the user's lock.
func (h *Handler) closeAttempt(ctx context.Context, current *attempt) error {
	if current == nil {
		return nil
	}
	if now := h.Now(); current.isOverdue(now) {
		current.State, current.SubmittedAt = api.AttemptStateExpired, current.EndsAt
	} else {
		current.State, current.SubmittedAt = api.AttemptStateSubmitted, &now
	}
	if current.isTimed() {
		if err := h.recordOutcomes(ctx, current, nil, *current.SubmittedAt); err != nil {
			return err
		}
	}
	return h.saveScore(ctx, current)
}

// saveScore scores a finished attempt and stores it. A blank is wrong in an exam, and is released in a set.
func (h *Handler) saveScore(ctx context.Context, finished *attempt) error {
	var parts []struct {
		Part                                       string
		QuestionCount, AnsweredCount, CorrectCount int
	}
	err := h.DB.With(ctx).Raw(`
		SELECT part, count(*) AS question_count, count(chosen_index) AS answered_count, count(*) FILTER (WHERE correct) AS correct_count
		FROM attempt_answers WHERE attempt_id = ? AND (? OR chosen_index IS NOT NULL) GROUP BY part`,
		finished.ID, finished.isTimed()).Scan(&parts).Error
	if err != nil {
		return fmt.Errorf("count answers of attempt %s: %w", finished.ID, err)
	}
	var listeningTotal, listeningCorrect int
	finished.Total, finished.AnsweredCount, finished.ScoreCorrect = 0, 0, 0
	for _, part := range parts {
		finished.Total += part.QuestionCount
		finished.AnsweredCount += part.AnsweredCount
		finished.ScoreCorrect += part.CorrectCount
		if content.IsListeningPart(finished.Exam, part.Part) {
			listeningTotal += part.QuestionCount
			listeningCorrect += part.CorrectCount
		}
	}
	if finished.Exam == content.ExamTOEIC {
		finished.ListeningScore = EstimateSectionScore(listeningCorrect, listeningTotal)
		finished.ReadingScore = EstimateSectionScore(finished.ScoreCorrect-listeningCorrect, finished.Total-listeningTotal)
	}
	if err := h.DB.With(ctx).Save(finished).Error; err != nil {
		return fmt.Errorf("save score of attempt %s: %w", finished.ID, err)
	}
	return nil
}

// A blank counts as seen. It is not a mistake, and changes no accuracy.
const recordOutcomesQuery = `
WITH outcomes AS (
    SELECT * FROM attempt_answers WHERE attempt_id = @attemptID AND question_id = COALESCE(@questionID, question_id)
), history AS (
    INSERT INTO question_histories AS stored
    SELECT @userID, @exam, question_id, item_id, @seenAt, chosen_index IS NOT NULL AND NOT correct FROM outcomes
    ON CONFLICT (user_id, exam, question_id) DO UPDATE SET seen_at = excluded.seen_at,
        is_missed = excluded.is_missed OR (stored.is_missed AND stored.question_id NOT IN (SELECT question_id FROM outcomes WHERE correct))
    WHERE stored.seen_at <= excluded.seen_at
)
INSERT INTO daily_accuracies AS stored
SELECT @userID, @exam, @date, part, count(*), count(*) FILTER (WHERE correct) FROM outcomes WHERE chosen_index IS NOT NULL GROUP BY part
ON CONFLICT (user_id, exam, date, part) DO UPDATE SET
    answered_count = stored.answered_count + excluded.answered_count, correct_count = stored.correct_count + excluded.correct_count`

// recordOutcomes adds one answer, or all those of the attempt if questionID is nil, to the user's history and accuracy.
func (h *Handler) recordOutcomes(ctx context.Context, current *attempt, questionID *uuid.UUID, seenAt time.Time) error {
	err := h.DB.With(ctx).Exec(recordOutcomesQuery, map[string]any{
		"attemptID": current.ID, "questionID": questionID, "userID": current.UserID, "exam": current.Exam,
		"seenAt": seenAt, "date": calendar.GetDate(seenAt),
	}).Error
	if err != nil {
		return fmt.Errorf("record outcomes of attempt %s: %w", current.ID, err)
	}
	return nil
}
