package forum

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/problem"
)

type vote struct {
	TargetID uuid.UUID
	UserID   uuid.UUID
}

// SetThreadVote gives or withdraws the caller's upvote on a visible thread.
func (h *Handler) SetThreadVote(ctx context.Context, request api.SetThreadVoteRequestObject) (api.SetThreadVoteResponseObject, error) {
	thread, err := h.lockThread(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	result, err := h.setVote(ctx, api.ModerationTargetTypeThread, thread.Contribution, request.Body.HasVoted)
	return api.SetThreadVote200JSONResponse(result), err
}

// SetPostVote gives or withdraws the caller's upvote on a visible reply.
func (h *Handler) SetPostVote(ctx context.Context, request api.SetPostVoteRequestObject) (api.SetPostVoteResponseObject, error) {
	thread, post, err := h.lockPost(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if !thread.isVisible() {
		return nil, problem.ErrNotFound
	}
	result, err := h.setVote(ctx, api.ModerationTargetTypePost, post.Contribution, request.Body.HasVoted)
	return api.SetPostVote200JSONResponse(result), err
}

func (h *Handler) setVote(ctx context.Context, targetType api.ModerationTargetType, target Contribution, hasVoted bool) (api.VoteResult, error) {
	if !target.isVisible() {
		return api.VoteResult{}, problem.ErrNotFound
	}
	callerVote := vote{TargetID: target.ID, UserID: account.GetCaller(ctx).ID}
	votes := h.DB.With(ctx).Table(tableNames[targetType].votes)
	var result *gorm.DB
	upvotes := int(target.Upvotes)
	if hasVoted {
		result = votes.Clauses(clause.OnConflict{DoNothing: true}).Create(&callerVote)
		upvotes += int(result.RowsAffected)
	} else {
		result = votes.Delete(&vote{}, "target_id = ? AND user_id = ?", callerVote.TargetID, callerVote.UserID)
		upvotes -= int(result.RowsAffected)
	}
	if result.Error != nil {
		return api.VoteResult{}, fmt.Errorf("set the vote on %s %s: %w", targetType, target.ID, result.Error)
	}
	return api.VoteResult{Upvotes: upvotes, HasVoted: hasVoted}, h.updateColumns(ctx, targetType, target.ID, map[string]any{"upvotes": upvotes})
}
