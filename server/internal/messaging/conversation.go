package messaging

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/pagination"
	"jalon.app/server/internal/problem"
)

// conversationColumns fill a Conversation from the tables listing and participant, as @user sees it.
const conversationColumns = `
	listing.id AS listing_id, listing.publisher_id, listing.title, listing.city, listing.rent_euros,
	CASE WHEN listing.state IN ('published', 'closed') THEN listing.photo_urls[1] END AS photo_url,
	listing.state = 'published' AS is_published, participant.id AS participant_id,
	CASE WHEN participant.deletion_requested_at IS NULL THEN participant.display_name END AS participant_name,
	CASE
		WHEN EXISTS (SELECT FROM user_blocks WHERE blocker_id = @user AND blocked_id = participant.id) THEN 'blocked'
		WHEN EXISTS (SELECT FROM user_blocks WHERE blocker_id = participant.id AND blocked_id = @user)
			OR participant.suspended_at IS NOT NULL OR participant.deletion_requested_at IS NOT NULL THEN 'unavailable'
		ELSE 'open'
	END AS status,
	entry.last_message_at`

// Conversation is one user's view of a listing and of the other participant.
type Conversation struct {
	ListingID       uuid.UUID
	PublisherID     uuid.UUID
	Title           string
	City            string
	RentEuros       int
	PhotoURL        *string
	IsPublished     bool
	ParticipantID   uuid.UUID
	ParticipantName *string
	Status          api.ConversationStatus
	// LastMessageAt is nil until the first message.
	LastMessageAt *time.Time
}

func (c Conversation) toAPI() api.Conversation {
	return api.Conversation{
		Listing: api.ConversationListing{
			ID: c.ListingID, PublisherID: c.PublisherID, Title: c.Title, City: c.City,
			RentEuros: c.RentEuros, PhotoURL: c.PhotoURL, IsPublished: c.IsPublished,
		},
		ParticipantID: c.ParticipantID, ParticipantName: c.ParticipantName, Status: c.Status,
	}
}

// loadConversation returns problem.ErrNotFound unless the conversation exists or participantID is the listing's publisher.
func (h *Handler) loadConversation(ctx context.Context, userID, listingID, participantID uuid.UUID) (Conversation, error) {
	var conversations []Conversation
	err := h.DB.With(ctx).Raw(`SELECT `+conversationColumns+`
		FROM housing_listings AS listing
		JOIN users AS participant ON participant.id = @participant AND participant.id <> @user
		LEFT JOIN inbox_entries AS entry ON entry.user_id = @user AND entry.listing_id = listing.id AND entry.participant_id = participant.id
		WHERE listing.id = @listing AND (entry.user_id IS NOT NULL OR listing.publisher_id = participant.id)`,
		map[string]any{"user": userID, "listing": listingID, "participant": participantID}).Scan(&conversations).Error
	if err != nil {
		return Conversation{}, fmt.Errorf("load conversation about listing %s: %w", listingID, err)
	}
	if len(conversations) == 0 {
		return Conversation{}, problem.ErrNotFound
	}
	return conversations[0], nil
}

// GetConversation returns a conversation of the caller, or one that the caller can start.
func (h *Handler) GetConversation(ctx context.Context, request api.GetConversationRequestObject) (api.GetConversationResponseObject, error) {
	conversation, err := h.loadConversation(ctx, account.GetCaller(ctx).ID, request.ListingID, request.ParticipantID)
	if err != nil {
		return nil, err
	}
	if conversation.LastMessageAt == nil && !conversation.IsPublished {
		return nil, problem.ErrNotFound
	}
	return api.GetConversation200JSONResponse(conversation.toAPI()), nil
}

// ListMessages returns a page of the messages between the caller and a participant, newest first.
func (h *Handler) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	leastID, greatestID := sortUserIDs(account.GetCaller(ctx).ID, request.ParticipantID)
	var messages []Message
	err = h.DB.With(ctx).Where("listing_id = ? AND least(from_id, to_id) = ? AND greatest(from_id, to_id) = ?", request.ListingID, leastID, greatestID).
		Scopes(pagination.OrderNewestFirst(cursor, "created_at", "id")).Find(&messages).Error
	if err != nil {
		return nil, fmt.Errorf("list messages about listing %s: %w", request.ListingID, err)
	}
	messages, nextCursor := pagination.CutPage(messages, func(last Message) pagination.Cursor {
		return pagination.Cursor{Time: last.CreatedAt, ID: last.ID}
	})
	return api.ListMessages200JSONResponse{Items: pagination.MapItems(messages, Message.toAPI), NextCursor: nextCursor}, nil
}
