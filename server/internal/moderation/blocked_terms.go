package moderation

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/pagination"
	"jalon.app/server/internal/problem"
)

const maxBlockedTermCount = 2000

var (
	errBlockedTermExists    = problem.New(http.StatusConflict, "blockedTermExists", "term is already blocked")
	errBlockedTermHasNoWord = problem.New(http.StatusUnprocessableEntity, "blockedTermHasNoWord", "term has no letter or digit")
	errTooManyBlockedTerms  = problem.New(http.StatusUnprocessableEntity, "tooManyBlockedTerms", fmt.Sprintf("the list is limited to %d terms", maxBlockedTermCount)).
				WithParameters(map[string]any{"max": maxBlockedTermCount})
)

type blockedTerm struct {
	ID   uuid.UUID
	Term string
}

func (t blockedTerm) toAPI() api.BlockedTerm { return api.BlockedTerm{ID: t.ID, Term: t.Term} }

// FindBlockedTerms returns the blocked terms that text holds as whole words, ignoring case, accents and punctuation.
func FindBlockedTerms(ctx context.Context, db *database.DB, text string) ([]string, error) {
	terms := []string{}
	err := db.With(ctx).Model(&blockedTerm{}).
		Where("strpos((SELECT ' ' || search_normalize(?) || ' '), ' ' || normalized_term || ' ') > 0", text).
		Order("normalized_term").Pluck("term", &terms).Error
	if err != nil {
		return nil, fmt.Errorf("find blocked terms: %w", err)
	}
	return terms, nil
}

// ListBlockedTerms returns every blocked term.
func (h *Handler) ListBlockedTerms(ctx context.Context, _ api.ListBlockedTermsRequestObject) (api.ListBlockedTermsResponseObject, error) {
	var terms []blockedTerm
	if err := h.DB.With(ctx).Order("normalized_term").Find(&terms).Error; err != nil {
		return nil, fmt.Errorf("list blocked terms: %w", err)
	}
	return api.ListBlockedTerms200JSONResponse{Items: pagination.MapItems(terms, blockedTerm.toAPI)}, nil
}

// CreateBlockedTerm adds a term, which applies to text written from now on.
func (h *Handler) CreateBlockedTerm(ctx context.Context, request api.CreateBlockedTermRequestObject) (api.CreateBlockedTermResponseObject, error) {
	var termCount int64
	if err := h.DB.With(ctx).Model(&blockedTerm{}).Count(&termCount).Error; err != nil {
		return nil, fmt.Errorf("count blocked terms: %w", err)
	}
	if termCount >= maxBlockedTermCount {
		return nil, errTooManyBlockedTerms
	}
	created := blockedTerm{ID: database.NewID(), Term: strings.TrimSpace(request.Body.Term)}
	switch err := h.DB.With(ctx).Create(&created).Error; {
	case errors.Is(err, gorm.ErrDuplicatedKey):
		return nil, errBlockedTermExists
	case errors.Is(err, gorm.ErrCheckConstraintViolated):
		return nil, errBlockedTermHasNoWord
	case err != nil:
		return nil, fmt.Errorf("insert blocked term: %w", err)
	}
	return api.CreateBlockedTerm201JSONResponse(created.toAPI()),
		h.writeAuditEntry(ctx, auditEntry{Action: api.AuditActionAddBlockedTerm, TargetID: created.ID, Title: created.Term})
}

// DeleteBlockedTerm removes a term. What it has already hidden stays in the queue.
func (h *Handler) DeleteBlockedTerm(ctx context.Context, request api.DeleteBlockedTermRequestObject) (api.DeleteBlockedTermResponseObject, error) {
	var deleted blockedTerm
	result := h.DB.With(ctx).Clauses(clause.Returning{Columns: []clause.Column{{Name: "term"}}}).Delete(&deleted, "id = ?", request.ID)
	if result.Error != nil {
		return nil, fmt.Errorf("delete blocked term %s: %w", request.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, problem.ErrNotFound
	}
	return api.DeleteBlockedTerm204Response{},
		h.writeAuditEntry(ctx, auditEntry{Action: api.AuditActionDeleteBlockedTerm, TargetID: request.ID, Title: deleted.Term})
}
