package editor

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/problem"
)

var errSubjectNotEmpty = problem.New(http.StatusConflict, "subjectNotEmpty", "the subject has notes, decks or forum threads")

// CreateSubject appends a subject.
func (h *Handler) CreateSubject(ctx context.Context, request api.CreateSubjectRequestObject) (api.CreateSubjectResponseObject, error) {
	subject := content.Subject{ExternalID: content.NewExternalID()}
	if err := h.DB.With(ctx).Raw("SELECT COALESCE(max(sort_order), 0) + 1 FROM subjects").Scan(&subject.Order).Error; err != nil {
		return nil, fmt.Errorf("find the last subject order: %w", err)
	}
	return api.CreateSubject201JSONResponse{ID: content.DeriveID(content.KindSubject, subject.ExternalID)}, h.saveSubject(ctx, subject, request.Body)
}

// UpdateSubject changes the name and icon of a subject.
func (h *Handler) UpdateSubject(ctx context.Context, request api.UpdateSubjectRequestObject) (api.UpdateSubjectResponseObject, error) {
	subject, err := loadPublic[content.Subject](ctx, h.DB, request.ID)
	if err != nil {
		return nil, err
	}
	return api.UpdateSubject200JSONResponse{ID: subject.ID}, h.saveSubject(ctx, subject, request.Body)
}

func (h *Handler) saveSubject(ctx context.Context, subject content.Subject, input *api.SubjectInput) error {
	return h.saveBatch(ctx, content.Batch{Subjects: []content.SubjectInput{
		{ExternalID: subject.ExternalID, Name: cleanText(input.Name), Icon: input.Icon, Order: subject.Order},
	}})
}

// DeleteSubject deletes an empty subject.
func (h *Handler) DeleteSubject(ctx context.Context, request api.DeleteSubjectRequestObject) (api.DeleteSubjectResponseObject, error) {
	err := h.getImporter().Delete(ctx, content.KindSubject, request.ID)
	if errors.Is(err, content.ErrInUse) {
		return nil, errSubjectNotEmpty
	}
	return api.DeleteSubject204Response{}, err
}

// SetSubjectOrder numbers the listed subjects first, then the others.
func (h *Handler) SetSubjectOrder(ctx context.Context, request api.SetSubjectOrderRequestObject) (api.SetSubjectOrderResponseObject, error) {
	var subjects []content.Subject
	if err := h.DB.With(ctx).Order("sort_order, name").Find(&subjects).Error; err != nil {
		return nil, fmt.Errorf("list subjects: %w", err)
	}
	getRank := func(subject content.Subject) int {
		if index := slices.Index(request.Body.SubjectIds, subject.ID); index >= 0 {
			return index
		}
		return len(request.Body.SubjectIds)
	}
	slices.SortStableFunc(subjects, func(first, second content.Subject) int { return getRank(first) - getRank(second) })
	var batch content.Batch
	for index, subject := range subjects {
		batch.Subjects = append(batch.Subjects, content.SubjectInput{
			ExternalID: subject.ExternalID, Name: subject.Name, Icon: subject.Icon, Order: index + 1,
		})
	}
	return api.SetSubjectOrder204Response{}, h.saveBatch(ctx, batch)
}
