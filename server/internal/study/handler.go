// Package study serves subjects, notes and flashcards, and schedules reviews.
package study

import (
	"context"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/pagination"
	"jalon.app/server/internal/problem"
)

// syncPageSize is the page size of the lists that the app stores whole for offline use.
const syncPageSize = 1000

var earliestClientTime = time.Date(2000, time.January, 1, 0, 0, 0, 0, time.UTC)

// Handler serves the study routes.
type Handler struct {
	DB       *database.DB
	Now      calendar.Clock
	Accounts *account.Service
}

// FillHome sets the note to resume.
func (h *Handler) FillHome(ctx context.Context, user *account.User, summary *api.Home) (err error) {
	summary.Reading, err = h.findUnfinishedReading(ctx, user.ID)
	return err
}

// CountForHome is the home.Counter of the cards due today.
func (h *Handler) CountForHome(user *account.User, summary *api.Home) (clause.Expr, *int) {
	query := "SELECT count(*) FROM card_schedules WHERE user_id = ? AND due_at < ?"
	return gorm.Expr(query, user.ID, calendar.GetNextMidnight(h.Now())), &summary.DueCardCount
}

// clampClientTime limits the value of a client's timestamp field to now, so that a fast clock cannot outrank later writes.
func (h *Handler) clampClientTime(field string, instant time.Time) (time.Time, error) {
	if instant.Before(earliestClientTime) {
		return time.Time{}, problem.NewFieldError(field, "minimum", field+" must not be before the year 2000")
	}
	if now := h.Now(); instant.After(now) {
		return now, nil
	}
	return instant, nil
}

// orderAscending is a GORM scope that selects pageSize+1 rows after cursor, by numberColumn and idColumn.
func orderAscending(cursor *pagination.Cursor, numberColumn, idColumn string, pageSize int) func(*gorm.DB) *gorm.DB {
	sortKey := numberColumn + ", " + idColumn
	return func(query *gorm.DB) *gorm.DB {
		if cursor != nil {
			query = query.Where("("+sortKey+") > (?, ?)", cursor.Number, cursor.ID)
		}
		return query.Order(sortKey).Limit(pageSize + 1)
	}
}

// cutSyncPage drops the extra row of a syncPageSize+1 query, and returns nextCursor if there was one.
func cutSyncPage[Row any](rows []Row, getCursor func(Row) pagination.Cursor) ([]Row, *string) {
	if len(rows) <= syncPageSize {
		return rows, nil
	}
	return rows[:syncPageSize], new(getCursor(rows[syncPageSize-1]).Encode())
}
