package editor

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/problem"
	"jalon.app/server/internal/spreadsheet"
)

// maxStatusChangeCount keeps one request well within its timeout.
const maxStatusChangeCount = 1000

// ChangeQuestionStatus publishes or unpublishes the listed questions, or else those that match the filter.
func (h *Handler) ChangeQuestionStatus(ctx context.Context, request api.ChangeQuestionStatusRequestObject) (api.ChangeQuestionStatusResponseObject, error) {
	questionIDs, err := h.listQuestionsToChange(ctx, request)
	if err != nil {
		return nil, err
	}
	response := api.ChangeQuestionStatus200JSONResponse{HasMore: len(questionIDs) > maxStatusChangeCount}
	questionIDs = questionIDs[:min(len(questionIDs), maxStatusChangeCount)]

	result, err := h.getImporter().SetStatus(ctx, questionIDs, content.Status(request.Body.Status))
	if itemErrors, isInvalid := errors.AsType[content.ValidationErrors](err); isInvalid {
		return nil, h.describeUnpublishableGroup(ctx, itemErrors[0])
	} else if err != nil {
		return nil, err
	}
	response.ChangedQuestionCount = result.Questions.Updated
	err = h.DB.With(ctx).Raw(`SELECT COALESCE(sum(COALESCE(g.question_count, 1)), 0)
		FROM questions q LEFT JOIN question_groups g ON g.id = q.group_id WHERE q.id = ANY(?) AND q.awaits_audio`,
		pq.Array(questionIDs)).Scan(&response.AwaitingAudioQuestionCount).Error
	if err != nil {
		return nil, fmt.Errorf("count the questions that await audio: %w", err)
	}
	return response, nil
}

// listQuestionsToChange skips the items that have the status already, so that repeated requests make progress.
func (h *Handler) listQuestionsToChange(ctx context.Context, request api.ChangeQuestionStatusRequestObject) ([]uuid.UUID, error) {
	query := h.DB.With(ctx)
	if ids := request.Body.QuestionIds; ids != nil {
		query = query.Table("questions").Where("id = ANY(?)", pq.Array(*ids)).Where(content.IsListedSQL)
	} else {
		params := request.Params
		query = content.ItemFilter{Query: params.Query, Exam: params.Exam, Part: params.Part, State: params.State}.Apply(query)
	}
	var questionIDs []uuid.UUID
	err := query.Where("(status = 'published' OR awaits_audio) <> ?", request.Body.Status == api.QuestionStatusPublished).
		Limit(maxStatusChangeCount+1).Pluck("id", &questionIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list the questions to change: %w", err)
	}
	return questionIDs, nil
}

func (h *Handler) describeUnpublishableGroup(ctx context.Context, itemError content.ItemError) error {
	var group content.QuestionGroup
	if err := h.DB.With(ctx).Limit(1).Find(&group, "external_id = ?", itemError.ExternalID).Error; err != nil {
		return fmt.Errorf("load group %s: %w", itemError.ExternalID, err)
	}
	excerpt := spreadsheet.Truncate(cmp.Or(group.Transcript, group.Passage, itemError.ExternalID))
	return problem.New(http.StatusUnprocessableEntity, "groupNotPublishable", itemError.Error()).WithParameters(map[string]any{"excerpt": excerpt})
}
