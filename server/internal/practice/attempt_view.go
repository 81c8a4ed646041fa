package practice

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/content"
)

// issuedQuestion is the revision that an attempt issued, with the answer to it.
type issuedQuestion struct {
	content.QuestionRevision
	ChosenIndex *int
	IsFlagged   bool
	AnsweredAt  *time.Time
}

const issuedQuestionsQuery = `
SELECT r.*, a.chosen_index, a.is_flagged, a.answered_at
FROM attempt_answers a JOIN question_revisions r USING (question_id, revision)
WHERE a.attempt_id = ?`

// GetAttempt returns an attempt of the caller, after expiring it if it is overdue.
func (h *Handler) GetAttempt(ctx context.Context, request api.GetAttemptRequestObject) (api.GetAttemptResponseObject, error) {
	current, err := h.loadAttempt(ctx, account.GetCaller(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	if current.isOverdue(h.Now()) {
		if current, err = h.finishAttempt(ctx, current.UserID, current.ID); err != nil {
			return nil, err
		}
	}
	view, err := h.buildView(ctx, current)
	return api.GetAttempt200JSONResponse(view), err
}

func (h *Handler) loadAttempt(ctx context.Context, userID, attemptID uuid.UUID) (*attempt, error) {
	var current attempt
	if err := h.DB.With(ctx).Take(&current, "id = ? AND user_id = ?", attemptID, userID).Error; err != nil {
		return nil, fmt.Errorf("load attempt %s: %w", attemptID, err)
	}
	return &current, nil
}

func (h *Handler) buildView(ctx context.Context, current *attempt) (api.Attempt, error) {
	var questions []issuedQuestion
	if err := h.DB.With(ctx).Raw(issuedQuestionsQuery+" ORDER BY a.position", current.ID).Scan(&questions).Error; err != nil {
		return api.Attempt{}, fmt.Errorf("load questions of attempt %s: %w", current.ID, err)
	}
	summary := current.toSummary()
	view := api.Attempt{
		ID: summary.ID, Exam: summary.Exam, Mode: summary.Mode, State: summary.State, Part: summary.Part,
		IsMistakesSet: summary.IsMistakesSet, StartedAt: summary.StartedAt, EndsAt: summary.EndsAt, SubmittedAt: summary.SubmittedAt,
		Total: summary.Total, AnsweredCount: summary.AnsweredCount, ScoreCorrect: summary.ScoreCorrect,
		ListeningScore: summary.ListeningScore, ReadingScore: summary.ReadingScore, ScaledScore: summary.ScaledScore,
		CefrLevel: summary.CefrLevel, Questions: make([]api.AttemptQuestion, 0, len(questions)), Answers: []api.AttemptAnswer{},
	}
	hidesSolutions := current.isTimed() && current.isInProgress()
	isFinishedSet := !current.isTimed() && !current.isInProgress()
	for _, question := range questions {
		if question.AnsweredAt != nil {
			view.Answers = append(view.Answers, question.toAnswer())
		} else if isFinishedSet {
			continue
		}
		view.Questions = append(view.Questions, question.toAPI(hidesSolutions))
	}
	return view, nil
}

func (q issuedQuestion) toAPI(hidesSolution bool) api.AttemptQuestion {
	question := api.AttemptQuestion{
		ID: q.QuestionID, Part: q.Part, GroupID: q.GroupID, Stem: q.Stem, Options: q.Options, Passage: omitZero(q.Passage),
		ImageURL: omitZero(q.ImageURL), AudioURL: omitZero(q.AudioURL), AudioDurationMs: omitZero(q.AudioDurationMs),
	}
	if !hidesSolution {
		question.CorrectIndex, question.Explanation, question.Transcript = &q.CorrectIndex, &q.Explanation, omitZero(q.Transcript)
	} else if content.HasSpokenOptions(q.Exam, q.Part) {
		question.Stem, question.Options = "", make([]string, content.OptionCount)
	}
	return question
}

func (q issuedQuestion) toAnswer() api.AttemptAnswer {
	return api.AttemptAnswer{QuestionID: q.QuestionID, ChosenIndex: q.ChosenIndex, IsFlagged: q.IsFlagged, AnsweredAt: *q.AnsweredAt}
}
