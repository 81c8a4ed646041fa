package messaging

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/housing"
	"jalon.app/server/internal/moderation"
	"jalon.app/server/internal/problem"
)

const maxDailyConversations = 50

var (
	errListingUnavailable   = problem.New(http.StatusConflict, "listingUnavailable", "a conversation can start only about a published listing")
	errRecipientBlocked     = problem.New(http.StatusConflict, "recipientBlocked", "the caller blocks toId")
	errRecipientUnavailable = problem.New(http.StatusConflict, "recipientUnavailable", "toId cannot receive messages from the caller")
	// Not a 429, which would hold up the other writes in the app's queue.
	errTooManyConversations = problem.New(http.StatusUnprocessableEntity, "tooManyConversations",
		fmt.Sprintf("a user can start at most %d conversations in 24 hours", maxDailyConversations),
	).WithParameters(map[string]any{"max": maxDailyConversations})
)

// SendMessage stores a message from the caller.
func (h *Handler) SendMessage(ctx context.Context, request api.SendMessageRequestObject) (api.SendMessageResponseObject, error) {
	sender, input := account.GetCaller(ctx), request.Body
	if err := sender.CheckCanPost(); err != nil {
		return nil, err
	}
	message := Message{ID: database.NewID(), ListingID: input.ListingID, FromID: sender.ID, Body: strings.TrimSpace(input.Body)}
	if input.ID != nil {
		message.ID = *input.ID
	}
	if input.ToID != nil {
		message.ToID = *input.ToID
	} else {
		var listing housing.Listing
		if err := h.DB.With(ctx).Select("publisher_id").Take(&listing, "id = ?", input.ListingID).Error; err != nil {
			return nil, fmt.Errorf("load listing %s: %w", input.ListingID, err)
		}
		message.ToID = listing.PublisherID
	}
	if err := h.Deliver(ctx, &message); err != nil {
		return nil, err
	}
	return api.SendMessage201JSONResponse(message.toAPI()), h.queueIfBlocked(ctx, message)
}

// queueIfBlocked puts a message that holds a blocked term in the moderation queue. Like a reported one, it stays visible.
func (h *Handler) queueIfBlocked(ctx context.Context, message Message) error {
	terms, err := moderation.FindBlockedTerms(ctx, h.DB, message.Body)
	if err != nil || len(terms) == 0 {
		return err
	}
	return h.ModerationQueue.Add(ctx, api.ModerationTargetTypeMessage, message.ID, moderation.CauseBlockedTerm)
}

// Deliver sets the CreatedAt of message and puts it in both inboxes, in the transaction of ctx.
func (h *Handler) Deliver(ctx context.Context, message *Message) error {
	leastID, greatestID := sortUserIDs(message.FromID, message.ToID)
	if err := h.DB.Lock(ctx, fmt.Sprintf("conversation/%s/%s/%s", message.ListingID, leastID, greatestID)); err != nil {
		return err
	}
	conversation, err := h.loadConversation(ctx, message.FromID, message.ListingID, message.ToID)
	if err != nil {
		return err
	}
	if err := h.checkCanSend(ctx, message.FromID, conversation); err != nil {
		return err
	}
	message.CreatedAt = h.Now().Truncate(time.Microsecond)
	// The clocks of two instances may differ, and a reply must not sort before the message that it answers.
	if previous := conversation.LastMessageAt; previous != nil && !message.CreatedAt.After(*previous) {
		message.CreatedAt = previous.Add(time.Microsecond)
	}
	if err := h.DB.With(ctx).Create(message).Error; err != nil {
		return fmt.Errorf("insert message %s: %w", message.ID, err)
	}
	entries := []inboxEntry{newInboxEntry(message, message.FromID, message.ToID), newInboxEntry(message, message.ToID, message.FromID)}
	err = h.DB.With(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&entries).Error
	if err != nil {
		return fmt.Errorf("update inboxes with message %s: %w", message.ID, err)
	}
	h.Events.PublishToUser(ctx, message.FromID, topic)
	h.Events.PublishToUser(ctx, message.ToID, topic, "home")
	return nil
}

func newInboxEntry(message *Message, userID, participantID uuid.UUID) inboxEntry {
	return inboxEntry{
		UserID: userID, ListingID: message.ListingID, ParticipantID: participantID,
		LastMessageID: message.ID, LastMessageAt: message.CreatedAt, CreatedAt: message.CreatedAt,
	}
}

func (h *Handler) checkCanSend(ctx context.Context, senderID uuid.UUID, conversation Conversation) error {
	switch {
	case conversation.Status == api.ConversationStatusBlocked:
		return errRecipientBlocked
	case conversation.Status == api.ConversationStatusUnavailable:
		return errRecipientUnavailable
	case conversation.LastMessageAt != nil:
		return nil
	case !conversation.IsPublished:
		return errListingUnavailable
	default:
		return h.checkConversationLimit(ctx, senderID)
	}
}

func (h *Handler) checkConversationLimit(ctx context.Context, senderID uuid.UUID) error {
	if err := h.DB.Lock(ctx, "conversation-limit/"+senderID.String()); err != nil {
		return err
	}
	var startedCount int64
	err := h.DB.With(ctx).Model(&inboxEntry{}).
		Joins("JOIN housing_listings AS listing ON listing.id = listing_id AND listing.publisher_id <> user_id").
		Where("user_id = ? AND inbox_entries.created_at > ?", senderID, h.Now().Add(-24*time.Hour)).Count(&startedCount).Error
	if err != nil {
		return fmt.Errorf("count conversations started by user %s: %w", senderID, err)
	}
	if startedCount >= maxDailyConversations {
		return errTooManyConversations
	}
	return nil
}
