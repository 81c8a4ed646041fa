package offer

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/pagination"
)

// countCap is the count that stands for "more than 1,000". A filter that reaches it is broad.
const countCap = 1001

// Filter selects published offers. An empty field matches every offer.
type Filter struct {
	Query        string
	City         string
	ContractType api.ContractType
}

type searchRequest struct {
	Filter
	userID uuid.UUID
	today  time.Time
	cursor *pagination.Cursor
}

// Search returns a page of the offers that match filter, newest first. Only the first page has a count.
//
// A narrow filter's matches are all collected, counted and sorted. A broad filter's are frequent
// enough to be read in date order. The cursor carries the first page's count, so that later pages keep its plan.
func (s *Service) Search(ctx context.Context, userID uuid.UUID, filter Filter, cursor *pagination.Cursor) (api.OfferPage, error) {
	request := searchRequest{Filter: filter, userID: userID, today: s.getToday(), cursor: cursor}
	var (
		offers     []api.OfferSummary
		matchCount int32
		err        error
	)
	if cursor != nil {
		matchCount = cursor.Number
	} else if s.broadFilters.contains(filter, s.Now()) {
		matchCount = countCap
	}
	if matchCount < countCap {
		if offers, matchCount, err = s.readSummaries(ctx, request.buildNarrowQuery()); err != nil {
			return api.OfferPage{}, err
		}
		if matchCount == countCap {
			s.broadFilters.add(filter, s.Now())
		} else if cursor != nil && len(offers) == 0 {
			// No row carried the count, so the filter may have become broad since the first page.
			matchCount = countCap
		}
	}
	if matchCount >= countCap {
		if offers, _, err = s.readSummaries(ctx, request.buildBroadQuery()); err != nil {
			return api.OfferPage{}, err
		}
	}
	var page api.OfferPage
	page.Items, page.NextCursor = pagination.CutPage(offers, func(last api.OfferSummary) pagination.Cursor {
		return pagination.Cursor{Time: last.PublishedAt, ID: last.ID, Number: matchCount}
	})
	if cursor == nil {
		page.TotalCount = new(int(matchCount))
	}
	return page, nil
}

// readSummaries scans rows by hand, because GORM's reflection would cost as much as the query.
func (s *Service) readSummaries(ctx context.Context, query *statement) (offers []api.OfferSummary, matchCount int32, err error) {
	rows, err := s.DB.With(ctx).Raw(query.sql.String(), query.values...).Rows()
	if err != nil {
		return nil, 0, fmt.Errorf("search offers: %w", err)
	}
	defer func() { _ = rows.Close() }()
	offers = make([]api.OfferSummary, 0, pagination.PageSize+1)
	for rows.Next() {
		var summary api.OfferSummary
		var startDate *time.Time
		err := rows.Scan(&summary.ID, &summary.Title, &summary.CompanyName, &summary.City, &summary.ContractType,
			&startDate, &summary.PublishedAt, &summary.HasApplied, &matchCount)
		if err != nil {
			return nil, 0, fmt.Errorf("scan offer: %w", err)
		}
		summary.StartDate = toAPIDate(startDate)
		offers = append(offers, summary)
	}
	return offers, matchCount, rows.Err()
}
