package forum

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/notification"
	"jalon.app/server/internal/pagination"
	"jalon.app/server/internal/problem"
)

var errBlankPost = problem.NewFieldError("body", "minLength", "body is empty once trimmed")

// ListPosts returns a page of a thread's replies: the visible ones and the caller's own.
func (h *Handler) ListPosts(ctx context.Context, request api.ListPostsRequestObject) (api.ListPostsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	if _, err := h.loadReadableThread(ctx, request.ID); err != nil {
		return nil, err
	}
	query := h.selectPosts(ctx, account.GetCaller(ctx).ID).Where("thread_id = ?", request.ID)
	if cursor != nil {
		query = query.Where("(created_at, id) > (?, ?)", cursor.Time, cursor.ID)
	}
	var posts []Post
	if err := query.Order("created_at, id").Limit(pagination.PageSize + 1).Find(&posts).Error; err != nil {
		return nil, fmt.Errorf("list the posts of thread %s: %w", request.ID, err)
	}
	posts, nextCursor := pagination.CutPage(posts, func(post Post) pagination.Cursor {
		return pagination.Cursor{Time: post.CreatedAt, ID: post.ID}
	})
	return api.ListPosts200JSONResponse{Items: pagination.MapItems(posts, Post.toAPI), NextCursor: nextCursor}, nil
}

// CreatePost replies to a visible thread.
func (h *Handler) CreatePost(ctx context.Context, request api.CreatePostRequestObject) (api.CreatePostResponseObject, error) {
	author, err := h.authorizePosting(ctx, postLimit)
	if err != nil {
		return nil, err
	}
	body := strings.TrimSpace(request.Body.Body)
	if body == "" {
		return nil, errBlankPost
	}
	thread, err := h.lockThread(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if !thread.isVisible() {
		return nil, problem.ErrNotFound
	}
	post := &Post{
		Contribution: Contribution{ID: database.NewID(), AuthorID: &author.ID, Body: body, State: api.ForumStateVisible, CreatedAt: h.Now()},
		ThreadID:     thread.ID,
	}
	if err := h.DB.With(ctx).Create(post).Error; err != nil {
		return nil, fmt.Errorf("insert a post in thread %s: %w", thread.ID, err)
	}
	view, err := h.finishPostWrite(ctx, thread, post)
	return api.CreatePost201JSONResponse(view), err
}

// UpdatePost edits the caller's reply. A hidden reply stays hidden.
func (h *Handler) UpdatePost(ctx context.Context, request api.UpdatePostRequestObject) (api.UpdatePostResponseObject, error) {
	thread, post, err := h.lockOwnPost(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if post.State == api.ForumStateRemoved {
		return nil, errContentRemoved
	}
	if post.Body = strings.TrimSpace(request.Body.Body); post.Body == "" {
		return nil, errBlankPost
	}
	if err := h.updateColumns(ctx, api.ModerationTargetTypePost, post.ID, map[string]any{"body": post.Body, "edited_at": h.Now()}); err != nil {
		return nil, err
	}
	view, err := h.finishPostWrite(ctx, thread, post)
	return api.UpdatePost200JSONResponse(view), err
}

// DeletePost deletes the caller's reply.
func (h *Handler) DeletePost(ctx context.Context, request api.DeletePostRequestObject) (api.DeletePostResponseObject, error) {
	thread, _, err := h.lockOwnPost(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	h.publishThread(ctx, thread.ID)
	return api.DeletePost204Response{}, deletePosts(ctx, h.Queue, "id = ?", request.ID)
}

func (h *Handler) lockOwnPost(ctx context.Context, id uuid.UUID) (*Thread, *Post, error) {
	thread, post, err := h.lockPost(ctx, id)
	if err == nil && !post.isWrittenBy(account.GetCaller(ctx).ID) {
		return nil, nil, problem.ErrNotFound
	}
	return thread, post, err
}

// finishPostWrite checks the text of a saved post, updates its thread and returns its view.
func (h *Handler) finishPostWrite(ctx context.Context, thread *Thread, post *Post) (api.Post, error) {
	if err := h.holdIfBlocked(ctx, api.ModerationTargetTypePost, &post.Contribution, post.Body); err != nil {
		return api.Post{}, err
	}
	if err := h.propagatePostChange(ctx, thread, post); err != nil {
		return api.Post{}, err
	}
	var saved Post
	if err := h.selectPosts(ctx, *post.AuthorID).Take(&saved, "id = ?", post.ID).Error; err != nil {
		return api.Post{}, fmt.Errorf("load post %s: %w", post.ID, err)
	}
	return saved.toAPI(), nil
}

// propagatePostChange updates the thread of a post that was written or changed state, and tells its readers.
func (h *Handler) propagatePostChange(ctx context.Context, thread *Thread, post *Post) error {
	if err := recountReplies(ctx, h.DB, thread.ID); err != nil {
		return err
	}
	h.publishThread(ctx, thread.ID)
	if !post.isVisible() || post.IsAnnounced {
		return nil
	}
	if err := h.updateColumns(ctx, api.ModerationTargetTypePost, post.ID, map[string]any{"is_announced": true}); err != nil {
		return err
	}
	return h.notifyThreadAuthor(ctx, thread, post)
}

// notifyThreadAuthor announces a reply, unless the thread's author wrote it, blocks its writer or has left.
func (h *Handler) notifyThreadAuthor(ctx context.Context, thread *Thread, post *Post) error {
	if thread.AuthorID == nil || post.isWrittenBy(*thread.AuthorID) {
		return nil
	}
	var recipientCount int64
	err := h.DB.With(ctx).Model(&account.User{}).Where("id = ? AND deletion_requested_at IS NULL", *thread.AuthorID).
		Where("NOT EXISTS (SELECT FROM user_blocks WHERE blocker_id = users.id AND blocked_id = ?)", post.AuthorID).Count(&recipientCount).Error
	if err != nil {
		return fmt.Errorf("find the author of thread %s: %w", thread.ID, err)
	}
	if recipientCount == 0 {
		return nil
	}
	return h.Notifications.Notify(ctx, notification.Notification{
		UserID: *thread.AuthorID, Kind: notification.KindReply, TargetType: string(api.ModerationTargetTypeThread), TargetID: thread.ID, Title: thread.Title,
	})
}
