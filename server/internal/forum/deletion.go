package forum

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/media"
	"jalon.app/server/internal/moderation"
	"jalon.app/server/internal/notification"
)

// EraseUserContent deletes every post of userID, and every thread of theirs with its replies and images.
func EraseUserContent(ctx context.Context, queue *moderation.Queue, userID uuid.UUID) error {
	return queue.DB.Transaction(ctx, func(ctx context.Context) error {
		// As in every other write, the threads are locked before their reports.
		err := queue.DB.With(ctx).Exec(`SELECT FROM threads WHERE id IN (
			SELECT id FROM threads WHERE author_id = ? UNION SELECT thread_id FROM posts WHERE author_id = ?
		) ORDER BY id FOR NO KEY UPDATE`, userID, userID).Error
		if err != nil {
			return fmt.Errorf("lock the threads of user %s: %w", userID, err)
		}
		if err := deleteThreads(ctx, queue, "author_id = ?", userID); err != nil {
			return err
		}
		return deletePosts(ctx, queue, "author_id = ?", userID)
	})
}

// deleteThreads deletes the threads that match condition, with their reports, reply notifications and images.
func deleteThreads(ctx context.Context, queue *moderation.Queue, condition string, value uuid.UUID) error {
	db := queue.DB.With(ctx)
	threadIDs := db.Model(&Thread{}).Select("id").Where(condition, value)
	postIDs := db.Model(&Post{}).Select("id").Where("thread_id IN (?)", threadIDs)
	if err := queue.DeleteRecords(ctx, api.ModerationTargetTypePost, postIDs); err != nil {
		return err
	}
	if err := queue.DeleteRecords(ctx, api.ModerationTargetTypeThread, threadIDs); err != nil {
		return err
	}
	authorIDs := db.Model(&Thread{}).Select("author_id").Where(condition, value)
	err := db.Delete(&notification.Notification{}, "user_id IN (?) AND kind = ? AND target_id IN (?)", authorIDs, notification.KindReply, threadIDs).Error
	if err != nil {
		return fmt.Errorf("delete reply notifications: %w", err)
	}
	mediaIDs, err := detachImages(ctx, queue.DB, "thread_id IN (?)", threadIDs)
	if err != nil {
		return err
	}
	if err := db.Delete(&Thread{}, condition, value).Error; err != nil {
		return fmt.Errorf("delete threads where %s for %s: %w", condition, value, err)
	}
	return media.DeleteUnusedImages(ctx, queue.DB, mediaIDs)
}

// deletePosts deletes the posts that match condition, and updates their threads.
func deletePosts(ctx context.Context, queue *moderation.Queue, condition string, value uuid.UUID) error {
	db := queue.DB.With(ctx)
	var threadIDs []uuid.UUID
	err := db.Model(&Thread{}).Clauses(rowLock).Where("id IN (?)", db.Model(&Post{}).Select("thread_id").Where(condition, value)).
		Order("id").Pluck("id", &threadIDs).Error
	if err != nil {
		return fmt.Errorf("lock the threads of posts where %s for %s: %w", condition, value, err)
	}
	if err := queue.DeleteRecords(ctx, api.ModerationTargetTypePost, db.Model(&Post{}).Select("id").Where(condition, value)); err != nil {
		return err
	}
	if err := db.Delete(&Post{}, condition, value).Error; err != nil {
		return fmt.Errorf("delete posts where %s for %s: %w", condition, value, err)
	}
	return recountReplies(ctx, queue.DB, threadIDs...)
}
