package moderation

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
)

const maxCommentCount = 5

// describeEntries joins each entry that has an item with its author, its open reports and its blocked terms.
func (h *Handler) describeEntries(ctx context.Context, entries []moderationEntry, items map[itemKey]Item) ([]api.ModerationQueueItem, error) {
	authors, err := h.loadAuthors(ctx, items)
	if err != nil {
		return nil, err
	}
	reports, err := h.loadOpenReports(ctx, items)
	if err != nil {
		return nil, err
	}
	queueItems := []api.ModerationQueueItem{}
	for _, entry := range entries {
		key := itemKey{entry.TargetType, entry.TargetID}
		item, exists := items[key]
		if !exists {
			continue
		}
		queueItem := api.ModerationQueueItem{
			TargetType: entry.TargetType, TargetID: entry.TargetID, Cause: api.ModerationCause(entry.Cause), QueuedAt: entry.CreatedAt,
			ContentHash: item.hashContent(),
			Title:       item.Title, Context: item.Context, Body: item.Body, ImageUrls: append([]string{}, item.ImageURLs...),
			ReportCount: len(reports[key]), Reasons: countReasons(reports[key]), Comments: listComments(reports[key]), BlockedTerms: []string{},
		}
		if item.AuthorID != nil && authors[*item.AuthorID] != nil {
			author := authors[*item.AuthorID]
			queueItem.Author, queueItem.IsAuthorSuspended = toModerationUser(&author.ID, &author.DisplayName), author.SuspendedAt != nil
		}
		if entry.Cause == CauseBlockedTerm {
			if queueItem.BlockedTerms, err = FindBlockedTerms(ctx, h.DB, item.Title+" "+item.Body); err != nil {
				return nil, err
			}
		}
		queueItems = append(queueItems, queueItem)
	}
	return queueItems, nil
}

func (h *Handler) loadAuthors(ctx context.Context, items map[itemKey]Item) (map[uuid.UUID]*account.User, error) {
	var authorIDs []uuid.UUID
	for _, item := range items {
		if item.AuthorID != nil {
			authorIDs = append(authorIDs, *item.AuthorID)
		}
	}
	var users []*account.User
	if err := h.DB.With(ctx).Find(&users, "id IN ? AND deletion_requested_at IS NULL", authorIDs).Error; err != nil {
		return nil, fmt.Errorf("load %d authors: %w", len(authorIDs), err)
	}
	authors := map[uuid.UUID]*account.User{}
	for _, user := range users {
		authors[user.ID] = user
	}
	return authors, nil
}

// loadOpenReports returns the unresolved reports of each item, latest first.
func (h *Handler) loadOpenReports(ctx context.Context, items map[itemKey]Item) (map[itemKey][]report, error) {
	var targetIDs []uuid.UUID
	for key := range items {
		targetIDs = append(targetIDs, key.targetID)
	}
	var rows []report
	if err := h.DB.With(ctx).Order("id DESC").Find(&rows, "target_id IN ? AND resolved_at IS NULL", targetIDs).Error; err != nil {
		return nil, fmt.Errorf("load the reports of %d items: %w", len(targetIDs), err)
	}
	reports := map[itemKey][]report{}
	for _, row := range rows {
		key := itemKey{row.TargetType, row.TargetID}
		reports[key] = append(reports[key], row)
	}
	return reports, nil
}

// countReasons returns the reasons of reports, most frequent first.
func countReasons(reports []report) []api.ReportReasonCount {
	counts := []api.ReportReasonCount{}
	for _, filed := range reports {
		index := slices.IndexFunc(counts, func(count api.ReportReasonCount) bool { return count.Reason == filed.Reason })
		if index < 0 {
			counts = append(counts, api.ReportReasonCount{Reason: filed.Reason, Count: 1})
		} else {
			counts[index].Count++
		}
	}
	slices.SortStableFunc(counts, func(left, right api.ReportReasonCount) int { return right.Count - left.Count })
	return counts
}

func listComments(reports []report) []string {
	comments := []string{}
	for _, filed := range reports {
		if filed.Comment != "" && len(comments) < maxCommentCount {
			comments = append(comments, filed.Comment)
		}
	}
	return comments
}
