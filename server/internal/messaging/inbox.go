package messaging

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/pagination"
)

const selectBlockedIDs = "SELECT blocked_id FROM user_blocks WHERE blocker_id = ?"

type inboxRow struct {
	Conversation
	LastMessage Message `gorm:"embedded;embeddedPrefix:message_"`
	UnreadCount int
}

// ListConversations returns a page of the caller's inbox.
func (h *Handler) ListConversations(ctx context.Context, request api.ListConversationsRequestObject) (api.ListConversationsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	userID := account.GetCaller(ctx).ID
	entries := h.DB.With(ctx).Model(&inboxEntry{}).Where("user_id = ? AND participant_id NOT IN ("+selectBlockedIDs+")", userID, userID).
		Scopes(pagination.OrderNewestFirst(cursor, "last_message_at", "last_message_id"))
	var rows []inboxRow
	err = h.DB.With(ctx).Raw(`SELECT `+conversationColumns+`,
			message.id AS message_id, message.listing_id AS message_listing_id, message.from_id AS message_from_id,
			message.to_id AS message_to_id, message.body AS message_body, message.is_removed AS message_is_removed,
			message.created_at AS message_created_at, message.read_at AS message_read_at,
			(SELECT count(*) FROM messages WHERE to_id = @user AND listing_id = listing.id AND from_id = participant.id AND read_at IS NULL) AS unread_count
		FROM (@entries) AS entry
		JOIN housing_listings AS listing ON listing.id = entry.listing_id
		JOIN users AS participant ON participant.id = entry.participant_id
		JOIN messages AS message ON message.id = entry.last_message_id
		ORDER BY entry.last_message_at DESC, entry.last_message_id DESC`,
		map[string]any{"user": userID, "entries": entries}).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list conversations: %w", err)
	}
	rows, nextCursor := pagination.CutPage(rows, func(last inboxRow) pagination.Cursor {
		return pagination.Cursor{Time: last.LastMessage.CreatedAt, ID: last.LastMessage.ID}
	})
	items := pagination.MapItems(rows, func(row inboxRow) api.InboxEntry {
		return api.InboxEntry{Conversation: row.toAPI(), LastMessage: row.LastMessage.toAPI(), UnreadCount: row.UnreadCount}
	})
	return api.ListConversations200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// MarkMessagesRead marks a received message and the earlier ones of its conversation. Later ones stay unread.
func (h *Handler) MarkMessagesRead(ctx context.Context, request api.MarkMessagesReadRequestObject) (api.MarkMessagesReadResponseObject, error) {
	userID := account.GetCaller(ctx).ID
	var senderIDs []uuid.UUID
	err := h.DB.With(ctx).Raw(`UPDATE messages SET read_at = ? FROM messages AS last
		WHERE last.id = ? AND last.to_id = ? AND messages.read_at IS NULL AND messages.created_at <= last.created_at
			AND (messages.to_id, messages.listing_id, messages.from_id) = (last.to_id, last.listing_id, last.from_id)
		RETURNING messages.from_id`, h.Now(), request.ID, userID).Scan(&senderIDs).Error
	if err != nil {
		return nil, fmt.Errorf("mark messages up to %s as read: %w", request.ID, err)
	}
	if len(senderIDs) > 0 {
		h.Events.PublishToUser(ctx, userID, topic, "home")
		h.Events.PublishToUser(ctx, senderIDs[0], topic)
	}
	return api.MarkMessagesRead204Response{}, nil
}

// CountForHome is the home.Counter of unread messages.
func (h *Handler) CountForHome(user *account.User, summary *api.Home) (clause.Expr, *int) {
	query := "SELECT count(*) FROM messages WHERE to_id = ? AND read_at IS NULL AND from_id NOT IN (" + selectBlockedIDs + ")"
	return gorm.Expr(query, user.ID, user.ID), &summary.UnreadMessageCount
}
