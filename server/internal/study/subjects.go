package study

import (
	"context"
	"fmt"

	"jalon.app/server/internal/api"
)

// ListSubjects returns every subject with its counts.
func (h *Handler) ListSubjects(ctx context.Context, _ api.ListSubjectsRequestObject) (api.ListSubjectsResponseObject, error) {
	subjects := []api.Subject{}
	err := h.DB.With(ctx).Table("subjects").Select(`id, name, icon, sort_order AS "order",
		(SELECT count(*) FROM notes WHERE subject_id = subjects.id) AS note_count,
		(SELECT count(*) FROM decks WHERE subject_id = subjects.id) AS deck_count`).
		Order("sort_order, name, id").Find(&subjects).Error
	if err != nil {
		return nil, fmt.Errorf("list subjects: %w", err)
	}
	return api.ListSubjects200JSONResponse{Items: subjects}, nil
}
