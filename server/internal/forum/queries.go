package forum

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/database"
)

const (
	authorNameColumn  = "(SELECT display_name FROM users WHERE users.id = author_id AND deletion_requested_at IS NULL) AS author_name"
	subjectNameColumn = "(SELECT name FROM subjects WHERE subjects.id = subject_id) AS subject_name"
)

var tableNames = map[api.ModerationTargetType]struct{ items, votes string }{
	api.ModerationTargetTypeThread: {items: "threads", votes: "thread_votes"},
	api.ModerationTargetTypePost:   {items: "posts", votes: "post_votes"},
}

var rowLock = clause.Locking{Strength: "NO KEY UPDATE"}

// selectThreadColumns reads columns of threads, with the names and the vote that viewerID sees.
func selectThreadColumns(query *gorm.DB, columns string, viewerID uuid.UUID) *gorm.DB {
	return query.Select(columns+", "+authorNameColumn+", "+subjectNameColumn+
		", (SELECT true FROM thread_votes WHERE target_id = threads.id AND user_id = ?) AS has_voted", viewerID)
}

// selectPosts reads posts as viewerID sees them.
func (h *Handler) selectPosts(ctx context.Context, viewerID uuid.UUID) *gorm.DB {
	return h.DB.With(ctx).Model(&Post{}).
		Select("posts.*, "+authorNameColumn+", (SELECT true FROM post_votes WHERE target_id = posts.id AND user_id = ?) AS has_voted", viewerID).
		Where("state = 'visible' OR author_id = ?", viewerID).Scopes(excludeBlockedAuthors(viewerID))
}

func excludeBlockedAuthors(viewerID uuid.UUID) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("author_id IS NULL OR author_id NOT IN (SELECT blocked_id FROM user_blocks WHERE blocker_id = ?)", viewerID)
	}
}

func (h *Handler) lockThread(ctx context.Context, id uuid.UUID) (*Thread, error) {
	var thread Thread
	if err := h.DB.With(ctx).Clauses(rowLock).Take(&thread, "id = ?", id).Error; err != nil {
		return nil, fmt.Errorf("lock thread %s: %w", id, err)
	}
	return &thread, nil
}

// lockPost locks the thread of a post, then reads the post.
func (h *Handler) lockPost(ctx context.Context, id uuid.UUID) (*Thread, *Post, error) {
	var post Post
	if err := h.DB.With(ctx).Select("thread_id").Take(&post, "id = ?", id).Error; err != nil {
		return nil, nil, fmt.Errorf("find post %s: %w", id, err)
	}
	thread, err := h.lockThread(ctx, post.ThreadID)
	if err != nil {
		return nil, nil, err
	}
	if err := h.DB.With(ctx).Take(&post, "id = ?", id).Error; err != nil {
		return nil, nil, fmt.Errorf("load post %s: %w", id, err)
	}
	return thread, &post, nil
}

// updateColumns writes changes, keyed by column name, to the row of a thread or a post.
func (h *Handler) updateColumns(ctx context.Context, targetType api.ModerationTargetType, id uuid.UUID, changes map[string]any) error {
	if err := h.DB.With(ctx).Table(tableNames[targetType].items).Where("id = ?", id).Updates(changes).Error; err != nil {
		return fmt.Errorf("update %s %s: %w", targetType, id, err)
	}
	return nil
}

// recountReplies counts the visible replies of threads again, and withdraws an accepted answer that is not one of them.
func recountReplies(ctx context.Context, db *database.DB, threadIDs ...uuid.UUID) error {
	err := db.With(ctx).Model(&Thread{}).Where("id IN ?", threadIDs).Updates(map[string]any{
		"reply_count":      gorm.Expr("(SELECT count(*) FROM posts WHERE thread_id = threads.id AND state = ?)", api.ForumStateVisible),
		"accepted_post_id": gorm.Expr("(SELECT id FROM posts WHERE id = accepted_post_id AND state = ?)", api.ForumStateVisible),
	}).Error
	if err != nil {
		return fmt.Errorf("count the replies of %d threads: %w", len(threadIDs), err)
	}
	return nil
}
