// Package home gathers what the Home screen shows, so that the app needs one round trip.
package home

import (
	"context"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/pagination"
)

// Section fills one feature's fields of summary.
type Section func(ctx context.Context, user *account.User, summary *api.Home) error

// Handler serves /home.
type Handler struct {
	Accounts *account.Service
	Now      calendar.Clock
	Sections []Section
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
	return api.GetHome200JSONResponse(summary), nil
}
