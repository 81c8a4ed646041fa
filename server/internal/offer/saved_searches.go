package offer

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/pagination"
	"jalon.app/server/internal/problem"
)

const maxSavedSearchCount = 20

var errTooManySavedSearches = problem.New(http.StatusUnprocessableEntity, "tooManySavedSearches",
	fmt.Sprintf("a user has at most %d saved searches", maxSavedSearchCount)).WithParameters(map[string]any{"limit": maxSavedSearchCount})

type savedSearch struct {
	ID     uuid.UUID
	UserID uuid.UUID
	Filter
	HasAlerts bool
	CreatedAt time.Time
}

func (s savedSearch) toAPI() api.SavedSearch {
	view := api.SavedSearch{ID: s.ID, Query: s.Query, City: s.City, HasAlerts: s.HasAlerts}
	if s.ContractType != "" {
		view.ContractType = &s.ContractType
	}
	return view
}

// ListSavedSearches returns all of the caller's saved searches.
func (h *Handler) ListSavedSearches(ctx context.Context, _ api.ListSavedSearchesRequestObject) (api.ListSavedSearchesResponseObject, error) {
	var searches []savedSearch
	if err := h.Offers.DB.With(ctx).Order("created_at DESC, id DESC").Find(&searches, "user_id = ?", account.GetCaller(ctx).ID).Error; err != nil {
		return nil, fmt.Errorf("list saved searches: %w", err)
	}
	return api.ListSavedSearches200JSONResponse{Items: pagination.MapItems(searches, savedSearch.toAPI)}, nil
}

// CreateSavedSearch saves a search. An equivalent saved search takes the new spelling instead.
func (h *Handler) CreateSavedSearch(ctx context.Context, request api.CreateSavedSearchRequestObject) (api.CreateSavedSearchResponseObject, error) {
	db, userID := h.Offers.DB, account.GetCaller(ctx).ID
	if err := db.Lock(ctx, "saved-searches:"+userID.String()); err != nil {
		return nil, err
	}
	search := savedSearch{
		ID: database.NewID(), UserID: userID, HasAlerts: true, CreatedAt: h.Offers.Now(),
		Filter: newFilter(request.Body.Query, request.Body.City, request.Body.ContractType),
	}
	err := db.With(ctx).Clauses(clause.Returning{}, clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}, {Name: "search_query"}},
		DoUpdates: clause.AssignmentColumns([]string{"query", "city"}),
	}).Create(&search).Error
	if err != nil {
		return nil, fmt.Errorf("insert saved search: %w", err)
	}
	var searchCount int64
	if err := db.With(ctx).Model(&savedSearch{}).Where("user_id = ?", userID).Count(&searchCount).Error; err != nil {
		return nil, fmt.Errorf("count saved searches: %w", err)
	}
	if searchCount > maxSavedSearchCount {
		return nil, errTooManySavedSearches // Rolls the insertion back.
	}
	return api.CreateSavedSearch201JSONResponse(search.toAPI()), nil
}

// UpdateSavedSearch turns alerts on or off.
func (h *Handler) UpdateSavedSearch(ctx context.Context, request api.UpdateSavedSearchRequestObject) (api.UpdateSavedSearchResponseObject, error) {
	var search savedSearch
	result := h.Offers.DB.With(ctx).Model(&search).Clauses(clause.Returning{}).
		Where("id = ? AND user_id = ?", request.ID, account.GetCaller(ctx).ID).Update("has_alerts", request.Body.HasAlerts)
	if result.Error != nil {
		return nil, fmt.Errorf("update saved search %s: %w", request.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, problem.ErrNotFound
	}
	return api.UpdateSavedSearch200JSONResponse(search.toAPI()), nil
}

// DeleteSavedSearch deletes a saved search, if the caller has one with this ID.
func (h *Handler) DeleteSavedSearch(ctx context.Context, request api.DeleteSavedSearchRequestObject) (api.DeleteSavedSearchResponseObject, error) {
	if err := h.Offers.DB.With(ctx).Delete(&savedSearch{}, "id = ? AND user_id = ?", request.ID, account.GetCaller(ctx).ID).Error; err != nil {
		return nil, fmt.Errorf("delete saved search %s: %w", request.ID, err)
	}
	return api.DeleteSavedSearch204Response{}, nil
}
