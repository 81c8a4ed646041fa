package forum

import (
	"context"
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/problem"
)

// The schema checks these lengths before trimming; parseThreadInput checks them after.
const (
	minTitleLength = 5
	minBodyLength  = 10
)

var errNotAReply = problem.NewFieldError("postId", "unknownPost", "postId is not a visible reply of the thread")

// GetThread returns a thread with its images and its accepted answer.
func (h *Handler) GetThread(ctx context.Context, request api.GetThreadRequestObject) (api.GetThreadResponseObject, error) {
	view, err := h.loadThreadView(ctx, request.ID)
	return api.GetThread200JSONResponse(view), err
}

// CreateThread starts a thread.
func (h *Handler) CreateThread(ctx context.Context, request api.CreateThreadRequestObject) (api.CreateThreadResponseObject, error) {
	author, err := h.authorizePosting(ctx, threadLimit)
	if err != nil {
		return nil, err
	}
	title, body, err := parseThreadInput(request.Body)
	if err != nil {
		return nil, err
	}
	thread := &Thread{
		Contribution: Contribution{ID: database.NewID(), AuthorID: &author.ID, Body: body, State: api.ForumStateVisible, CreatedAt: h.Now()},
		SubjectID:    request.Body.SubjectID, Title: title,
	}
	if err := h.DB.With(ctx).Create(thread).Error; err != nil {
		return nil, fmt.Errorf("insert thread: %w", err)
	}
	view, err := h.finishThreadWrite(ctx, thread, request.Body)
	return api.CreateThread201JSONResponse(view), err
}

// UpdateThread edits the caller's thread. A hidden thread stays hidden.
func (h *Handler) UpdateThread(ctx context.Context, request api.UpdateThreadRequestObject) (api.UpdateThreadResponseObject, error) {
	thread, err := h.lockOwnThread(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if thread.State == api.ForumStateRemoved {
		return nil, errContentRemoved
	}
	title, body, err := parseThreadInput(request.Body)
	if err != nil {
		return nil, err
	}
	changes := map[string]any{"subject_id": request.Body.SubjectID, "title": title, "body": body, "edited_at": h.Now()}
	if err := h.updateColumns(ctx, api.ModerationTargetTypeThread, thread.ID, changes); err != nil {
		return nil, err
	}
	h.publishThread(ctx, thread.ID)
	view, err := h.finishThreadWrite(ctx, thread, request.Body)
	return api.UpdateThread200JSONResponse(view), err
}

// DeleteThread deletes the caller's thread.
func (h *Handler) DeleteThread(ctx context.Context, request api.DeleteThreadRequestObject) (api.DeleteThreadResponseObject, error) {
	if _, err := h.lockOwnThread(ctx, request.ID); err != nil {
		return nil, err
	}
	h.publishThread(ctx, request.ID)
	return api.DeleteThread204Response{}, deleteThreads(ctx, h.Queue, "id = ?", request.ID)
}

// SetAcceptedPost marks one reply as the answer to the caller's thread, or none.
func (h *Handler) SetAcceptedPost(ctx context.Context, request api.SetAcceptedPostRequestObject) (api.SetAcceptedPostResponseObject, error) {
	thread, err := h.lockOwnThread(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	postID := request.Body.PostID
	if postID != nil {
		var postCount int64
		err := h.DB.With(ctx).Model(&Post{}).Where("id = ? AND thread_id = ? AND state = 'visible'", *postID, thread.ID).Count(&postCount).Error
		if err != nil {
			return nil, fmt.Errorf("find post %s: %w", *postID, err)
		}
		if postCount == 0 {
			return nil, errNotAReply
		}
	}
	if err := h.updateColumns(ctx, api.ModerationTargetTypeThread, thread.ID, map[string]any{"accepted_post_id": postID}); err != nil {
		return nil, err
	}
	h.publishThread(ctx, thread.ID)
	view, err := h.loadThreadView(ctx, thread.ID)
	return api.SetAcceptedPost200JSONResponse(view), err
}

// parseThreadInput returns the title on one line and the trimmed body.
func parseThreadInput(input *api.ThreadInput) (title, body string, err error) {
	title, body = strings.Join(strings.Fields(input.Title), " "), strings.TrimSpace(input.Body)
	if utf8.RuneCountInString(title) < minTitleLength {
		return "", "", problem.NewFieldError("title", "minLength", fmt.Sprintf("title has fewer than %d characters once trimmed", minTitleLength))
	}
	if utf8.RuneCountInString(body) < minBodyLength {
		return "", "", problem.NewFieldError("body", "minLength", fmt.Sprintf("body has fewer than %d characters once trimmed", minBodyLength))
	}
	return title, body, nil
}

// finishThreadWrite stores the images of a saved thread, checks its text and returns its view.
func (h *Handler) finishThreadWrite(ctx context.Context, thread *Thread, input *api.ThreadInput) (api.Thread, error) {
	var imageURLs []string
	if input.ImageUrls != nil {
		imageURLs = *input.ImageUrls
	}
	if err := h.replaceImages(ctx, thread, imageURLs); err != nil {
		return api.Thread{}, err
	}
	if err := h.holdIfBlocked(ctx, api.ModerationTargetTypeThread, &thread.Contribution, input.Title+" "+input.Body); err != nil {
		return api.Thread{}, err
	}
	return h.loadThreadView(ctx, thread.ID)
}

func (h *Handler) lockOwnThread(ctx context.Context, id uuid.UUID) (*Thread, error) {
	thread, err := h.lockThread(ctx, id)
	if err == nil && !thread.isWrittenBy(account.GetCaller(ctx).ID) {
		return nil, problem.ErrNotFound
	}
	return thread, err
}

// loadReadableThread returns a thread that the caller may read.
func (h *Handler) loadReadableThread(ctx context.Context, id uuid.UUID) (*Thread, error) {
	viewer := account.GetCaller(ctx)
	var thread Thread
	err := selectThreadColumns(h.DB.With(ctx), summaryColumns+", body", viewer.ID).
		Scopes(excludeBlockedAuthors(viewer.ID)).Take(&thread, "id = ?", id).Error
	if err != nil {
		return nil, fmt.Errorf("load thread %s: %w", id, err)
	}
	if !thread.isReadableBy(viewer) {
		return nil, problem.ErrNotFound
	}
	return &thread, nil
}

func (h *Handler) loadThreadView(ctx context.Context, id uuid.UUID) (api.Thread, error) {
	thread, err := h.loadReadableThread(ctx, id)
	if err != nil {
		return api.Thread{}, err
	}
	imageURLs, err := h.loadImageURLs(ctx, id)
	if err != nil {
		return api.Thread{}, err
	}
	var acceptedPost *api.Post
	if thread.AcceptedPostID != nil {
		var posts []Post
		if err := h.selectPosts(ctx, account.GetCaller(ctx).ID).Find(&posts, "id = ?", *thread.AcceptedPostID).Error; err != nil {
			return api.Thread{}, fmt.Errorf("load the accepted post of thread %s: %w", id, err)
		}
		if len(posts) > 0 {
			acceptedPost = new(posts[0].toAPI())
		}
	}
	return thread.toAPI(imageURLs[id], acceptedPost), nil
}
