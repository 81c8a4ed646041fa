package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/pagination"
)

type auditEntry struct {
	ID         uuid.UUID
	EditorID   *uuid.UUID
	Action     api.AuditAction
	TargetType *api.ModerationTargetType
	TargetID   uuid.UUID
	AuthorID   *uuid.UUID
	Title      string
	Reason     string
	CreatedAt  time.Time
	EditorName *string `gorm:"->"`
	AuthorName *string `gorm:"->"`
}

// writeAuditEntry stores entry as an action of the caller.
func (h *Handler) writeAuditEntry(ctx context.Context, entry auditEntry) error {
	entry.ID, entry.EditorID, entry.CreatedAt = database.NewID(), &account.GetCaller(ctx).ID, h.Now()
	if err := h.DB.With(ctx).Create(&entry).Error; err != nil {
		return fmt.Errorf("log %s of %s: %w", entry.Action, entry.TargetID, err)
	}
	h.Events.PublishToSubscribers(ctx, topic)
	return nil
}

// ListAuditEntries returns a page of the audit log.
func (h *Handler) ListAuditEntries(ctx context.Context, request api.ListAuditEntriesRequestObject) (api.ListAuditEntriesResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	var entries []auditEntry
	err = h.DB.With(ctx).
		Select("audit_entries.*, editors.display_name AS editor_name, authors.display_name AS author_name").
		Joins("LEFT JOIN users editors ON editors.id = editor_id").
		Joins("LEFT JOIN users authors ON authors.id = author_id AND authors.deletion_requested_at IS NULL").
		Scopes(pagination.OrderNewestFirst(cursor, "audit_entries.created_at", "audit_entries.id")).Find(&entries).Error
	if err != nil {
		return nil, fmt.Errorf("list audit entries: %w", err)
	}
	entries, nextCursor := pagination.CutPage(entries, func(entry auditEntry) pagination.Cursor {
		return pagination.Cursor{Time: entry.CreatedAt, ID: entry.ID}
	})
	return api.ListAuditEntries200JSONResponse{Items: pagination.MapItems(entries, auditEntry.toAPI), NextCursor: nextCursor}, nil
}

func (e auditEntry) toAPI() api.AuditEntry {
	return api.AuditEntry{
		ID: e.ID, Action: e.Action, TargetType: e.TargetType, TargetID: e.TargetID, Title: e.Title, Reason: e.Reason,
		Editor: toModerationUser(e.EditorID, e.EditorName), Author: toModerationUser(e.AuthorID, e.AuthorName), CreatedAt: e.CreatedAt,
	}
}
