package practice

import (
	"context"
	"fmt"
	"time"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/problem"
)

// SaveAttemptAnswer stores the answer to a question that the attempt issued.
func (h *Handler) SaveAttemptAnswer(ctx context.Context, request api.SaveAttemptAnswerRequestObject) (api.SaveAttemptAnswerResponseObject, error) {
	user, receivedAt := account.GetCaller(ctx), h.Now()
	if err := h.lockUser(ctx, user.ID); err != nil {
		return nil, err
	}
	current, err := h.loadAttempt(ctx, user.ID, request.ID)
	if err != nil {
		return nil, err
	}
	var question issuedQuestion
	if err := h.DB.With(ctx).Raw(issuedQuestionsQuery+" AND a.question_id = ?", current.ID, request.QuestionID).Take(&question).Error; err != nil {
		return nil, fmt.Errorf("load question %s of attempt %s: %w", request.QuestionID, current.ID, err)
	}
	save := h.saveSetAnswer
	if current.isTimed() {
		save = h.saveExamAnswer
	}
	receipt, err := save(ctx, current, question, *request.Body, receivedAt)
	if err != nil {
		return nil, err
	}
	return api.SaveAttemptAnswer200JSONResponse(receipt), h.Accounts.RecordActivity(ctx, user, receipt.Answer.AnsweredAt)
}

func (h *Handler) saveExamAnswer(
	ctx context.Context, exam *attempt, question issuedQuestion, input api.AttemptAnswerInput, receivedAt time.Time,
) (api.AttemptAnswerReceipt, error) {
	if !exam.isInProgress() || exam.isOverdue(receivedAt) {
		return api.AttemptAnswerReceipt{}, errAttemptFinished
	}
	question.ChosenIndex, question.IsFlagged, question.AnsweredAt = input.ChosenIndex, getOrDefault(input.IsFlagged, false), &receivedAt
	return api.AttemptAnswerReceipt{Answer: question.toAnswer()}, h.writeAnswer(ctx, exam, question)
}

func (h *Handler) saveSetAnswer(
	ctx context.Context, set *attempt, question issuedQuestion, input api.AttemptAnswerInput, receivedAt time.Time,
) (receipt api.AttemptAnswerReceipt, err error) {
	if input.ChosenIndex == nil {
		return receipt, problem.NewFieldError("chosenIndex", "required", "chosenIndex is required in a practice set")
	}
	if question.AnsweredAt != nil {
		return api.AttemptAnswerReceipt{Answer: question.toAnswer()}, nil
	}
	answeredAt := clampTime(getOrDefault(input.AnsweredAt, receivedAt), set.StartedAt, receivedAt)
	question.ChosenIndex, question.AnsweredAt = input.ChosenIndex, &answeredAt
	if set.IsPrefetched && set.isInProgress() {
		if err := h.openPrefetchedSet(ctx, set, answeredAt); err != nil {
			return receipt, err
		}
	}
	if err := h.writeAnswer(ctx, set, question); err != nil {
		return receipt, err
	}
	if err := h.recordOutcomes(ctx, set, &question.QuestionID, answeredAt); err != nil {
		return receipt, err
	}
	if !set.isInProgress() {
		if err := h.saveScore(ctx, set); err != nil {
			return receipt, err
		}
	}
	usage, err := h.addUsage(ctx, dailyUsage{UserID: set.UserID, Date: calendar.GetDate(answeredAt), QuestionsAnswered: 1})
	return api.AttemptAnswerReceipt{Answer: question.toAnswer(), Usage: new(usage.toAPI())}, err
}

func clampTime(instant, earliest, latest time.Time) time.Time {
	if instant.Before(earliest) {
		return earliest
	}
	if instant.After(latest) {
		return latest
	}
	return instant
}

// The subquery reads the row as it was before this statement.
const writeAnswerQuery = `
WITH answer AS (
    UPDATE attempt_answers SET chosen_index = @chosenIndex, correct = @correct, is_flagged = @isFlagged, answered_at = @answeredAt
    WHERE attempt_id = @attemptID AND question_id = @questionID RETURNING chosen_index
)
UPDATE attempts SET answered_count = answered_count + (SELECT count(chosen_index) FROM answer)
    - (SELECT count(chosen_index) FROM attempt_answers WHERE attempt_id = @attemptID AND question_id = @questionID)
WHERE id = @attemptID`

func (h *Handler) writeAnswer(ctx context.Context, current *attempt, question issuedQuestion) error {
	err := h.DB.With(ctx).Exec(writeAnswerQuery, map[string]any{
		"attemptID": current.ID, "questionID": question.QuestionID, "chosenIndex": question.ChosenIndex,
		"correct":   question.ChosenIndex != nil && *question.ChosenIndex == question.CorrectIndex,
		"isFlagged": question.IsFlagged, "answeredAt": question.AnsweredAt,
	}).Error
	if err != nil {
		return fmt.Errorf("write answer to question %s of attempt %s: %w", question.QuestionID, current.ID, err)
	}
	return nil
}
