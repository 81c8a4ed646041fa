package forum

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/moderation"
	"jalon.app/server/internal/problem"
)

// Target is the moderation.HideableTarget of threads or of posts, according to Type.
type Target struct {
	Forum *Handler
	Type  api.ModerationTargetType
}

// LoadItems returns threads or posts for the queue. A post takes the title of its thread.
func (t Target) LoadItems(ctx context.Context, ids []uuid.UUID) ([]moderation.Item, error) {
	query := t.Forum.DB.With(ctx).Table(tableNames[t.Type].items + " AS items").
		Select("items.id, items.author_id, items.body, items.created_at, title, " + subjectNameColumn)
	if t.Type == api.ModerationTargetTypePost {
		query = query.Joins("JOIN threads ON threads.id = items.thread_id")
	}
	var rows []Thread
	if err := query.Where("items.id IN ?", ids).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("load %d %s items: %w", len(ids), t.Type, err)
	}
	imageURLs, err := t.Forum.loadImageURLs(ctx, ids...)
	if err != nil {
		return nil, err
	}
	items := make([]moderation.Item, len(rows))
	for index, row := range rows {
		items[index] = moderation.Item{
			ID: row.ID, AuthorID: row.AuthorID, Title: row.Title, Context: row.SubjectName,
			Body: row.Body, ImageURLs: imageURLs[row.ID], CreatedAt: row.CreatedAt,
		}
	}
	return items, nil
}

// CheckReportable accepts a visible item of a visible thread.
func (t Target) CheckReportable(ctx context.Context, id, _ uuid.UUID) error {
	locked, err := t.lockItem(ctx, id)
	if err == nil && (!locked.thread.isVisible() || !locked.item.isVisible()) {
		return problem.ErrNotFound
	}
	return err
}

// ApplyReportCount stores reportCount, and hides the item if shouldHide is true.
func (t Target) ApplyReportCount(ctx context.Context, id uuid.UUID, reportCount int, shouldHide bool) error {
	if !shouldHide {
		return t.Forum.updateColumns(ctx, t.Type, id, map[string]any{"report_count": reportCount})
	}
	locked, err := t.lockItem(ctx, id)
	if err != nil {
		return err
	}
	return t.setState(ctx, locked, api.ForumStateHidden, reportCount)
}

// ApplyDecision restores or removes an item, and resets its report count. A removed thread loses its images.
func (t Target) ApplyDecision(ctx context.Context, id uuid.UUID, decision api.ModerationDecisionType, _ string) error {
	locked, err := t.lockItem(ctx, id)
	switch {
	case err != nil:
		return err
	case locked.item.State == api.ForumStateRemoved:
		return moderation.ErrDecisionNotApplicable
	case decision == api.ModerationDecisionTypeRestore:
		return t.setState(ctx, locked, api.ForumStateVisible, 0)
	case decision == api.ModerationDecisionTypeRemove:
		return t.setState(ctx, locked, api.ForumStateRemoved, 0)
	default:
		return moderation.ErrDecisionNotApplicable
	}
}

type lockedItem struct {
	thread *Thread
	// post is nil if the item is the thread.
	post *Post
	item *Contribution
}

func (t Target) lockItem(ctx context.Context, id uuid.UUID) (lockedItem, error) {
	if t.Type == api.ModerationTargetTypeThread {
		thread, err := t.Forum.lockThread(ctx, id)
		if err != nil {
			return lockedItem{}, err
		}
		return lockedItem{thread: thread, item: &thread.Contribution}, nil
	}
	thread, post, err := t.Forum.lockPost(ctx, id)
	if err != nil {
		return lockedItem{}, err
	}
	return lockedItem{thread: thread, post: post, item: &post.Contribution}, nil
}

func (t Target) setState(ctx context.Context, locked lockedItem, state api.ForumState, reportCount int) error {
	locked.item.State = state
	if err := t.Forum.updateColumns(ctx, t.Type, locked.item.ID, map[string]any{"state": state, "report_count": reportCount}); err != nil {
		return err
	}
	if locked.post != nil {
		return t.Forum.propagatePostChange(ctx, locked.thread, locked.post)
	}
	t.Forum.publishThread(ctx, locked.thread.ID)
	if state == api.ForumStateRemoved {
		return t.Forum.deleteImages(ctx, locked.thread.ID)
	}
	return nil
}

// holdIfBlocked hides a visible item and queues it if text holds a blocked term.
func (h *Handler) holdIfBlocked(ctx context.Context, targetType api.ModerationTargetType, item *Contribution, text string) error {
	terms, err := moderation.FindBlockedTerms(ctx, h.DB, text)
	if err != nil || len(terms) == 0 || !item.isVisible() {
		return err
	}
	item.State = api.ForumStateHidden
	if err := h.updateColumns(ctx, targetType, item.ID, map[string]any{"state": item.State}); err != nil {
		return err
	}
	return h.Queue.Add(ctx, targetType, item.ID, moderation.CauseBlockedTerm)
}
