package forum

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/pagination"
)

// searchWindowSize is the number of threads that a search reads in list order before it turns to the text index.
const searchWindowSize = 1500

const (
	summaryColumns = "id, subject_id, author_id, title, upvotes, reply_count, report_count, state, accepted_post_id, created_at, edited_at"
	// The subquery builds the tsquery once, not once per row.
	titleCondition = "title_vector @@ (SELECT search_prefix_query(?))"
)

type threadFilter struct {
	viewerID  uuid.UUID
	subjectID *uuid.UUID
	isTop     bool
	cursor    *pagination.Cursor
}

// ListThreads returns a page of the visible threads.
func (h *Handler) ListThreads(ctx context.Context, request api.ListThreadsRequestObject) (api.ListThreadsResponseObject, error) {
	parameters := request.Params
	cursor, err := pagination.DecodeCursor(parameters.Cursor)
	if err != nil {
		return nil, err
	}
	filter := threadFilter{
		viewerID: account.GetCaller(ctx).ID, subjectID: parameters.SubjectID, cursor: cursor,
		isTop: parameters.Sort != nil && *parameters.Sort == api.ThreadSortTop,
	}
	var threads []Thread
	if parameters.Query == nil || strings.TrimSpace(*parameters.Query) == "" {
		threads, err = h.loadThreadPage(ctx, filter, filter.apply(h.DB.With(ctx).Table("threads")))
	} else {
		threads, err = h.searchThreads(ctx, filter, *parameters.Query)
	}
	if err != nil {
		return nil, err
	}
	threads, nextCursor := pagination.CutPage(threads, func(thread Thread) pagination.Cursor {
		return pagination.Cursor{Time: thread.CreatedAt, Number: thread.Upvotes, ID: thread.ID}
	})
	return api.ListThreads200JSONResponse{Items: pagination.MapItems(threads, Thread.toSummary), NextCursor: nextCursor}, nil
}

// searchThreads chooses the plan itself, because PostgreSQL cannot estimate how many titles match a prefix.
// A frequent word fills a page from the first threads in list order. A word that does not is rare,
// so sorting all its matches from the text index is cheap.
func (h *Handler) searchThreads(ctx context.Context, filter threadFilter, searchText string) ([]Thread, error) {
	db := h.DB.With(ctx)
	window := filter.apply(db.Table("threads")).Order(filter.getOrder()).Limit(searchWindowSize)
	threads, err := h.loadThreadPage(ctx, filter, db.Table("(?) AS threads", window).Where(titleCondition, searchText))
	if err != nil || len(threads) > pagination.PageSize {
		return threads, err
	}
	// OFFSET 0 keeps the outer filter and order from steering the subquery away from the text index.
	matches := db.Table("(SELECT "+summaryColumns+" FROM threads WHERE "+titleCondition+" OFFSET 0) AS threads", searchText)
	return h.loadThreadPage(ctx, filter, filter.apply(matches))
}

// loadThreadPage reads the first PageSize+1 threads of candidates, and the names for those alone.
func (h *Handler) loadThreadPage(ctx context.Context, filter threadFilter, candidates *gorm.DB) ([]Thread, error) {
	page := candidates.Select(summaryColumns).Scopes(excludeBlockedAuthors(filter.viewerID)).
		Order(filter.getOrder()).Limit(pagination.PageSize + 1)
	var threads []Thread
	query := selectThreadColumns(h.DB.With(ctx).Table("(?) AS threads", page), "threads.*", filter.viewerID)
	if err := query.Order(filter.getOrder()).Find(&threads).Error; err != nil {
		return nil, fmt.Errorf("list threads: %w", err)
	}
	return threads, nil
}

func (f threadFilter) apply(query *gorm.DB) *gorm.DB {
	// A literal, so that a prepared statement can use the partial indexes.
	query = query.Where("state = 'visible'")
	if f.subjectID != nil {
		query = query.Where("subject_id = ?", *f.subjectID)
	}
	switch {
	case f.cursor == nil:
		return query
	case f.isTop:
		return query.Where("(upvotes, id) < (?, ?)", f.cursor.Number, f.cursor.ID)
	default:
		return query.Where("(created_at, id) < (?, ?)", f.cursor.Time, f.cursor.ID)
	}
}

func (f threadFilter) getOrder() string {
	if f.isTop {
		return "upvotes DESC, id DESC"
	}
	return "created_at DESC, id DESC"
}
