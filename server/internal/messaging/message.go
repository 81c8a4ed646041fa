// Package messaging holds the conversations between a listing's publisher and the users who write to them.
package messaging

import (
	"time"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/moderation"
	"jalon.app/server/internal/realtime"
)

// topic is the query key under which the app keeps the inbox and every conversation.
const topic = "conversations"

// Handler serves /messages and /conversations.
type Handler struct {
	DB              *database.DB
	Now             calendar.Clock
	Events          *realtime.Hub
	ModerationQueue *moderation.Queue
}

// Message is a row of messages.
type Message struct {
	ID        uuid.UUID
	ListingID uuid.UUID
	FromID    uuid.UUID
	ToID      uuid.UUID
	Body      string
	IsRemoved bool
	CreatedAt time.Time
	ReadAt    *time.Time
}

func (m Message) toAPI() api.Message {
	return api.Message{
		ID: m.ID, ListingID: m.ListingID, FromID: m.FromID, ToID: m.ToID,
		Body: m.Body, IsRemoved: m.IsRemoved, CreatedAt: m.CreatedAt, ReadAt: m.ReadAt,
	}
}

// inboxEntry is one user's side of a conversation.
type inboxEntry struct {
	UserID        uuid.UUID `gorm:"primaryKey"`
	ListingID     uuid.UUID `gorm:"primaryKey"`
	ParticipantID uuid.UUID `gorm:"primaryKey"`
	LastMessageID uuid.UUID
	LastMessageAt time.Time
	CreatedAt     time.Time
}

// sortUserIDs returns both IDs in the order of PostgreSQL's least and greatest.
func sortUserIDs(first, second uuid.UUID) (least, greatest uuid.UUID) {
	if first.String() < second.String() {
		return first, second
	}
	return second, first
}
