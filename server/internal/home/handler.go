// Package home gathers what the Home screen shows, so that the app needs one round trip.
package home

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/pagination"
)

// Section fills one feature's fields of summary.
type Section func(ctx context.Context, user *account.User, summary *api.Home) error

// Counter returns a query for one count, and the field of summary that receives it. All counters share one statement.
type Counter func(user *account.User, summary *api.Home) (query clause.Expr, destination *int)

// Handler serves /home.
type Handler struct {
	DB       *database.DB
	Accounts *account.Service
	Now      calendar.Clock
	Sections []Section
	Counters []Counter
}

// GetHome counts today toward the streak and returns the summary.
func (h *Handler) GetHome(ctx context.Context, _ api.GetHomeRequestObject) (api.GetHomeResponseObject, error) {
	user := account.GetCaller(ctx)
	if err := h.Accounts.RecordActivity(ctx, user, h.Now()); err != nil {
		return nil, err
	}
	activeDates, err := h.Accounts.ListActiveDates(ctx, user)
	if err != nil {
		return nil, err
	}
	summary := api.Home{
		User:         user.ToAPI(h.Now()),
		ActiveDates:  pagination.MapItems(activeDates, func(date time.Time) types.Date { return types.Date{Time: date} }),
		NewestOffers: []api.HomeOffer{},
	}
	for _, fillSection := range h.Sections {
		if err := fillSection(ctx, user, &summary); err != nil {
			return nil, err
		}
	}
	if err := h.fillCounts(ctx, user, &summary); err != nil {
		return nil, err
	}
	return api.GetHome200JSONResponse(summary), nil
}

func (h *Handler) fillCounts(ctx context.Context, user *account.User, summary *api.Home) error {
	var columns []string
	var queries, destinations []any
	for _, counter := range h.Counters {
		query, destination := counter(user, summary)
		columns, queries, destinations = append(columns, "(?)"), append(queries, query), append(destinations, destination)
	}
	if err := h.DB.With(ctx).Raw("SELECT "+strings.Join(columns, ", "), queries...).Row().Scan(destinations...); err != nil {
		return fmt.Errorf("read the Home counts of user %s: %w", user.ID, err)
	}
	return nil
}
