package moderation

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/pagination"
)

// categoryExpression gives the api.ModerationCategory of a queue entry.
const categoryExpression = "CASE WHEN target_type IN ('thread', 'post') THEN 'forum' ELSE target_type END"

type itemKey struct {
	targetType api.ModerationTargetType
	targetID   uuid.UUID
}

// ListModerationQueue returns a page of the queue and the size of each category.
func (h *Handler) ListModerationQueue(ctx context.Context, request api.ListModerationQueueRequestObject) (api.ListModerationQueueResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	query := h.DB.With(ctx).Scopes(pagination.OrderNewestFirst(cursor, "created_at", "target_id"))
	if request.Params.Category != nil {
		query = query.Where(categoryExpression+" = ?", *request.Params.Category)
	}
	var entries []moderationEntry
	if err := query.Find(&entries).Error; err != nil {
		return nil, fmt.Errorf("list queue entries: %w", err)
	}
	entries, nextCursor := pagination.CutPage(entries, func(entry moderationEntry) pagination.Cursor {
		return pagination.Cursor{Time: entry.CreatedAt, ID: entry.TargetID}
	})
	items, err := h.loadItems(ctx, entries)
	if err != nil {
		return nil, err
	}
	queueItems, err := h.describeEntries(ctx, entries, items)
	if err != nil {
		return nil, err
	}
	counts, err := h.countByCategory(ctx)
	return api.ListModerationQueue200JSONResponse{Items: queueItems, NextCursor: nextCursor, Counts: counts}, err
}

// loadItems asks each feature once for its items, and drops the entries of items that a cascade has deleted.
func (h *Handler) loadItems(ctx context.Context, entries []moderationEntry) (map[itemKey]Item, error) {
	idsByType := map[api.ModerationTargetType][]uuid.UUID{}
	for _, entry := range entries {
		idsByType[entry.TargetType] = append(idsByType[entry.TargetType], entry.TargetID)
	}
	items := map[itemKey]Item{}
	for targetType, ids := range idsByType {
		target, isRegistered := h.Targets[targetType]
		if !isRegistered {
			return nil, fmt.Errorf("no moderation target is registered for %q", targetType)
		}
		loadedItems, err := target.LoadItems(ctx, ids)
		if err != nil {
			return nil, err
		}
		for _, item := range loadedItems {
			items[itemKey{targetType, item.ID}] = item
		}
		missingIDs := slices.DeleteFunc(ids, func(id uuid.UUID) bool { return items[itemKey{targetType, id}].ID == id })
		if len(missingIDs) > 0 {
			if err := h.Queue.Remove(ctx, targetType, missingIDs...); err != nil {
				return nil, err
			}
		}
	}
	return items, nil
}

func (h *Handler) countByCategory(ctx context.Context) (map[string]int, error) {
	var rows []struct {
		Category   string
		EntryCount int
	}
	err := h.DB.With(ctx).Model(&moderationEntry{}).
		Select(categoryExpression + " AS category, count(*) AS entry_count").Group("category").Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("count queue entries: %w", err)
	}
	counts := map[string]int{}
	for _, row := range rows {
		counts[row.Category] = row.EntryCount
	}
	return counts, nil
}
