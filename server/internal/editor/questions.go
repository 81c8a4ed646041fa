package editor

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/pagination"
	"jalon.app/server/internal/problem"
)

var errQuestionInUse = problem.New(http.StatusConflict, "questionInUse", "an attempt holds the question; unpublish it instead")

// loadItem returns the group of a question, or a single question as a group of one that has its ExternalID.
func (h *Handler) loadItem(ctx context.Context, questionID uuid.UUID) (content.QuestionGroup, error) {
	var question content.Question
	if err := h.DB.With(ctx).Where(content.IsListedSQL).Take(&question, "id = ?", questionID).Error; err != nil {
		return content.QuestionGroup{}, fmt.Errorf("load question %s: %w", questionID, err)
	}
	if question.GroupID == nil {
		return content.QuestionGroup{
			ExternalID: question.ExternalID, Classification: question.Classification, Material: question.Material,
			Publication: question.Publication, Questions: []content.Question{question},
		}, nil
	}
	var group content.QuestionGroup
	if err := h.DB.With(ctx).Scopes(content.PreloadQuestions).Take(&group, "id = ?", question.GroupID).Error; err != nil {
		return group, fmt.Errorf("load group %s: %w", question.GroupID, err)
	}
	return group, nil
}

func (h *Handler) describeItem(ctx context.Context, questionID uuid.UUID) (api.QuestionItem, error) {
	item, err := h.loadItem(ctx, questionID)
	if err != nil {
		return api.QuestionItem{}, err
	}
	return api.QuestionItem{
		ID: item.Questions[0].ID, ExternalID: item.ExternalID, Exam: api.Exam(item.Exam), Part: item.Part, State: item.GetState(),
		Passage: item.Passage, Transcript: item.Transcript, ImageURL: item.ImageURL,
		AudioURL: item.AudioURL, AudioDurationMs: item.AudioDurationMs, HasRecording: item.HasRecording,
		Prompts: pagination.MapItems(item.Questions, func(question content.Question) api.QuestionPrompt {
			return api.QuestionPrompt{
				ExternalID: &question.ExternalID, Stem: question.Stem, Options: question.Options,
				CorrectIndex: question.CorrectIndex, Explanation: question.Explanation, Difficulty: question.Difficulty,
			}
		}),
	}, nil
}

// GetQuestionItem returns a question with its whole group.
func (h *Handler) GetQuestionItem(ctx context.Context, request api.GetQuestionItemRequestObject) (api.GetQuestionItemResponseObject, error) {
	item, err := h.describeItem(ctx, request.ID)
	return api.GetQuestionItem200JSONResponse(item), err
}

// CreateQuestionItem creates a single question or a group, as its part requires.
func (h *Handler) CreateQuestionItem(ctx context.Context, request api.CreateQuestionItemRequestObject) (api.CreateQuestionItemResponseObject, error) {
	item, err := h.saveItem(ctx, content.GroupInput{ExternalID: content.NewExternalID()}, request.Body)
	return api.CreateQuestionItem201JSONResponse(item), err
}

// UpdateQuestionItem replaces a single question or a whole group.
func (h *Handler) UpdateQuestionItem(ctx context.Context, request api.UpdateQuestionItemRequestObject) (api.UpdateQuestionItemResponseObject, error) {
	stored, err := h.loadItem(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if content.IsGroupedPart(stored.Exam, stored.Part) != content.IsGroupedPart(content.Exam(request.Body.Exam), request.Body.Part) {
		return nil, problem.NewFieldError("part", "invalid", "part cannot turn a single question into a group, or a group into a single question")
	}
	item, err := h.saveItem(ctx, stored.ToInput(), request.Body)
	return api.UpdateQuestionItem200JSONResponse(item), err
}

func (h *Handler) saveItem(ctx context.Context, stored content.GroupInput, body *api.QuestionItemInput) (api.QuestionItem, error) {
	input, err := buildItemInput(stored, body)
	if err != nil {
		return api.QuestionItem{}, err
	}
	switch field, err := h.getAttacher(ctx).AttachMaterial(ctx, &input.MaterialInput, stored.MaterialInput); {
	case err != nil:
		return api.QuestionItem{}, err
	case field == "audioUrl":
		return api.QuestionItem{}, newUnknownMediaError("recordingUrl")
	case field != "":
		return api.QuestionItem{}, newUnknownMediaError(field)
	}
	var batch content.Batch
	batch.AddItem(input)
	if err := h.saveBatch(ctx, batch); err != nil {
		return api.QuestionItem{}, err
	}
	return h.describeItem(ctx, content.DeriveID(content.KindQuestion, input.Questions[0].ExternalID))
}

func buildItemInput(stored content.GroupInput, body *api.QuestionItemInput) (content.GroupInput, error) {
	input := content.GroupInput{
		ExternalID: stored.ExternalID, Classification: stored.Classification, Status: content.Status(body.Status),
		MaterialInput: content.MaterialInput{
			Passage: cleanOptionalText(body.Passage), Transcript: cleanOptionalText(body.Transcript), Intro: stored.Intro,
			ImageURL: cleanOptionalText(body.ImageURL), AudioURL: cleanOptionalText(body.RecordingURL), RemovesRecording: true,
		},
	}
	// An item that changes part leaves its template and its full exam.
	if exam := content.Exam(body.Exam); exam != stored.Exam || body.Part != stored.Part {
		input.Classification = content.Classification{Exam: exam, Part: body.Part}
	}
	isGroup := content.IsGroupedPart(input.Exam, input.Part)
	if !isGroup && len(body.Prompts) > 1 {
		return input, problem.NewFieldError("prompts", "invalid", "prompts takes one item outside TOEIC parts 3, 4, 6 and 7")
	}
	for index, prompt := range body.Prompts {
		externalID := stored.ExternalID
		if isGroup && prompt.ExternalID == nil {
			externalID = content.NewExternalID()
		} else if isGroup {
			externalID = *prompt.ExternalID
			if !slices.ContainsFunc(stored.Questions, func(other content.PromptInput) bool { return other.ExternalID == externalID }) {
				return input, problem.NewFieldError(fmt.Sprintf("prompts.%d.externalId", index), "invalid", "externalId is not a question of this group")
			}
		}
		input.Questions = append(input.Questions, content.PromptInput{
			ExternalID: externalID, Stem: cleanText(prompt.Stem), Options: pagination.MapItems(prompt.Options, cleanText),
			CorrectIndex: prompt.CorrectIndex, Explanation: cleanText(prompt.Explanation), Difficulty: prompt.Difficulty,
		})
	}
	return input, nil
}

// DeleteQuestionItem deletes a question, with its group, unless a student has received it.
func (h *Handler) DeleteQuestionItem(ctx context.Context, request api.DeleteQuestionItemRequestObject) (api.DeleteQuestionItemResponseObject, error) {
	err := h.getImporter().Delete(ctx, content.KindQuestion, request.ID)
	if errors.Is(err, content.ErrInUse) {
		return nil, errQuestionInUse
	}
	return api.DeleteQuestionItem204Response{}, err
}
