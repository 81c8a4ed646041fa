package study

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/pagination"
)

// A reader covers about 1,000 bytes of Markdown a minute. octet_length does not decompress the body.
const noteSummaryColumns = `notes.id, notes.subject_id, subjects.name AS subject_name, notes.kind, notes.title, notes.updated_at,
	greatest(1, (octet_length(notes.body_markdown) + 500) / 1000) AS reading_minutes,
	coalesce(reading_positions.progress, 0) AS progress`

type noteRow struct {
	api.NoteSummary
	SortNumber int32
	SortTime   time.Time
}

func (h *Handler) queryNotes(ctx context.Context) *gorm.DB {
	return h.DB.With(ctx).Table("notes").Joins("JOIN subjects ON subjects.id = notes.subject_id").
		Joins("LEFT JOIN reading_positions ON reading_positions.note_id = notes.id AND reading_positions.user_id = ?", account.GetCaller(ctx).ID)
}

func findNotePage(query *gorm.DB) (api.NotePage, error) {
	var rows []noteRow
	if err := query.Find(&rows).Error; err != nil {
		return api.NotePage{}, fmt.Errorf("list notes: %w", err)
	}
	rows, nextCursor := pagination.CutPage(rows, func(row noteRow) pagination.Cursor {
		return pagination.Cursor{Number: row.SortNumber, Time: row.SortTime, ID: row.ID}
	})
	items := pagination.MapItems(rows, func(row noteRow) api.NoteSummary { return row.NoteSummary })
	return api.NotePage{Items: items, NextCursor: nextCursor}, nil
}

// ListNotes returns notes in course order or, for a search, title matches before body matches.
func (h *Handler) ListNotes(ctx context.Context, request api.ListNotesRequestObject) (api.ListNotesResponseObject, error) {
	params := request.Params
	cursor, err := pagination.DecodeCursor(params.Cursor)
	if err != nil {
		return nil, err
	}
	query, sortNumber := h.queryNotes(ctx), "notes.position"
	if params.SubjectID != nil {
		query = query.Where("notes.subject_id = ?", params.SubjectID)
	}
	if params.Query != nil && strings.TrimSpace(*params.Query) != "" {
		query = query.Joins("JOIN search_prefix_query(?) AS terms ON notes.search_words @@ terms", *params.Query)
		sortNumber = "(NOT search_vector(notes.title) @@ terms)::int"
	}
	page, err := findNotePage(query.Select(noteSummaryColumns + ", " + sortNumber + " AS sort_number").
		Scopes(orderAscending(cursor, sortNumber, "notes.id", pagination.PageSize)))
	return api.ListNotes200JSONResponse(page), err
}

// GetNote returns a note with its body.
func (h *Handler) GetNote(ctx context.Context, request api.GetNoteRequestObject) (api.GetNoteResponseObject, error) {
	var note api.Note
	err := h.queryNotes(ctx).Select(noteSummaryColumns+", notes.body_markdown, notes.sheet_id, notes.deck_id, notes.author_id").
		Where("notes.id = ?", request.ID).Take(&note).Error
	if err != nil {
		return nil, fmt.Errorf("load note %s: %w", request.ID, err)
	}
	return api.GetNote200JSONResponse(note), nil
}

// ListBookmarks returns the caller's bookmarked notes, newest bookmark first.
func (h *Handler) ListBookmarks(ctx context.Context, request api.ListBookmarksRequestObject) (api.ListBookmarksResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := findNotePage(h.queryNotes(ctx).Select(noteSummaryColumns+", note_bookmarks.created_at AS sort_time").
		Joins("JOIN note_bookmarks ON note_bookmarks.note_id = notes.id AND note_bookmarks.user_id = ?", account.GetCaller(ctx).ID).
		Scopes(pagination.OrderNewestFirst(cursor, "note_bookmarks.created_at", "notes.id")))
	return api.ListBookmarks200JSONResponse(page), err
}

// SetBookmark adds or removes the caller's bookmark on a note.
func (h *Handler) SetBookmark(ctx context.Context, request api.SetBookmarkRequestObject) (api.SetBookmarkResponseObject, error) {
	userID, db := account.GetCaller(ctx).ID, h.DB.With(ctx)
	var err error
	if request.Body.IsBookmarked {
		err = db.Exec("INSERT INTO note_bookmarks (user_id, note_id, created_at) VALUES (?, ?, ?) ON CONFLICT DO NOTHING", userID, request.ID, h.Now()).Error
	} else {
		err = db.Exec("DELETE FROM note_bookmarks WHERE user_id = ? AND note_id = ?", userID, request.ID).Error
	}
	if err != nil {
		return nil, fmt.Errorf("set bookmark on note %s: %w", request.ID, err)
	}
	return api.SetBookmark204Response{}, nil
}

// SetReadingPosition stores the caller's progress in a note, unless a later one is stored.
func (h *Handler) SetReadingPosition(ctx context.Context, request api.SetReadingPositionRequestObject) (api.SetReadingPositionResponseObject, error) {
	readAt, err := h.clampClientTime("readAt", request.Body.ReadAt)
	if err != nil {
		return nil, err
	}
	err = h.DB.With(ctx).Exec(`INSERT INTO reading_positions (user_id, note_id, progress, read_at) VALUES (?, ?, ?, ?)
		ON CONFLICT (user_id, note_id) DO UPDATE SET progress = excluded.progress, read_at = excluded.read_at
		WHERE reading_positions.read_at <= excluded.read_at`,
		account.GetCaller(ctx).ID, request.ID, request.Body.Progress, readAt).Error
	if err != nil {
		return nil, fmt.Errorf("set reading position in note %s: %w", request.ID, err)
	}
	return api.SetReadingPosition204Response{}, nil
}

// findUnfinishedReading returns the last note that the user started and did not finish, or nil.
func (h *Handler) findUnfinishedReading(ctx context.Context, userID uuid.UUID) (*api.HomeReading, error) {
	var readings []api.HomeReading
	err := h.DB.With(ctx).Table("reading_positions").Select("note_id, notes.title, subjects.name AS subject_name, progress").
		Joins("JOIN notes ON notes.id = note_id JOIN subjects ON subjects.id = notes.subject_id").
		Where("user_id = ? AND progress > 0 AND progress < 1", userID).Order("read_at DESC").Limit(1).Find(&readings).Error
	if err != nil {
		return nil, fmt.Errorf("find unfinished reading of user %s: %w", userID, err)
	}
	if len(readings) == 0 {
		return nil, nil
	}
	return &readings[0], nil
}
