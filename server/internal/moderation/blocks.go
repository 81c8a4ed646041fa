package moderation

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/problem"
)

var errCannotBlockSelf = problem.New(http.StatusUnprocessableEntity, "cannotBlockSelf", "id is the caller's own ID")

// blockTopics are the lists that a block filters.
var blockTopics = []string{"blocks", "threads", "conversations", "housing", "home"}

type userBlock struct {
	BlockerID uuid.UUID `gorm:"primaryKey"`
	BlockedID uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}

// ListBlockedUsers returns a page of the users whom the caller blocks.
func (h *Handler) ListBlockedUsers(ctx context.Context, request api.ListBlockedUsersRequestObject) (api.ListBlockedUsersResponseObject, error) {
	userQuery := h.DB.With(ctx).Table("users").
		Joins("JOIN user_blocks ON blocked_id = users.id AND blocker_id = ?", account.GetCaller(ctx).ID)
	page, err := listRestrictedUsers(userQuery, "user_blocks.created_at", request.Params.Cursor)
	return api.ListBlockedUsers200JSONResponse(page), err
}

// BlockUser adds a user to the caller's blocks. The blocked user is not told.
func (h *Handler) BlockUser(ctx context.Context, request api.BlockUserRequestObject) (api.BlockUserResponseObject, error) {
	block := userBlock{BlockerID: account.GetCaller(ctx).ID, BlockedID: request.ID, CreatedAt: h.Now()}
	if block.BlockerID == block.BlockedID {
		return nil, errCannotBlockSelf
	}
	if err := h.DB.With(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&block).Error; err != nil {
		return nil, fmt.Errorf("block user %s: %w", request.ID, err)
	}
	h.Events.PublishToUser(ctx, block.BlockerID, blockTopics...)
	return api.BlockUser204Response{}, nil
}

// UnblockUser removes a user from the caller's blocks.
func (h *Handler) UnblockUser(ctx context.Context, request api.UnblockUserRequestObject) (api.UnblockUserResponseObject, error) {
	callerID := account.GetCaller(ctx).ID
	if err := h.DB.With(ctx).Delete(&userBlock{}, "blocker_id = ? AND blocked_id = ?", callerID, request.ID).Error; err != nil {
		return nil, fmt.Errorf("unblock user %s: %w", request.ID, err)
	}
	h.Events.PublishToUser(ctx, callerID, blockTopics...)
	return api.UnblockUser204Response{}, nil
}
