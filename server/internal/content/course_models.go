package content

import (
	"time"

	"github.com/google/uuid"
)

// Subject groups notes and decks.
type Subject struct {
	ID         uuid.UUID
	ExternalID string
	Name       string
	Icon       string
	Order      int `gorm:"column:sort_order"`
	CreatedAt  time.Time
	UpdatedAt  time.Time
}

// Note is a course note or a revision sheet.
type Note struct {
	ID           uuid.UUID
	ExternalID   string
	SubjectID    uuid.UUID
	Kind         NoteKind
	Title        string
	BodyMarkdown string
	Position     int
	// SheetID is the sheet that sums the note up.
	SheetID *uuid.UUID
	// DeckID is the deck that drills the note.
	DeckID *uuid.UUID
	// AuthorID is nil for built-in content.
	AuthorID  *uuid.UUID
	CreatedAt time.Time
	UpdatedAt time.Time
}

// Deck is public, with ExternalID and SubjectID, or a user's one private deck, with OwnerID alone.
type Deck struct {
	ID         uuid.UUID
	ExternalID *string
	SubjectID  *uuid.UUID
	OwnerID    *uuid.UUID
	Title      string
	Position   int
	CreatedAt  time.Time
	UpdatedAt  time.Time
}

// Card is a flashcard. In a private deck it has no ExternalID, which keeps it out of the importer's reach.
type Card struct {
	ID         uuid.UUID
	ExternalID *string
	DeckID     uuid.UUID
	// SourceQuestionID is the missed question that a private card was made from.
	SourceQuestionID *uuid.UUID
	Front            string
	Back             string
	Position         int
	CreatedAt        time.Time
	UpdatedAt        time.Time
}
