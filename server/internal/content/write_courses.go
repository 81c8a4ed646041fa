package content

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

func (w batchWriter) writeSubjects(batch Batch) error {
	return forEachChunk(batch.Subjects, func(inputs []SubjectInput) error {
		externalIDs := mapSlice(inputs, func(input SubjectInput) string { return input.ExternalID })
		stored, err := findStoredRows(w.tx, "subjects", externalIDs)
		if err != nil {
			return err
		}
		rows := mapSlice(inputs, func(input SubjectInput) Subject {
			return Subject{
				ID: stored.resolveID(KindSubject, input.ExternalID), ExternalID: input.ExternalID,
				Name: input.Name, Icon: input.Icon, Order: input.Order,
			}
		})
		return upsertRows(w.tx, rows, len(stored), &w.result.Subjects)
	})
}

func (w batchWriter) writeDecks(batch Batch) error {
	return forEachChunk(batch.Decks, func(inputs []DeckInput) error {
		externalIDs := mapSlice(inputs, func(input DeckInput) string { return input.ExternalID })
		stored, positions, err := findPositionedRows(w.tx, "decks", "subject_id", externalIDs)
		if err != nil {
			return err
		}
		rows := mapSlice(inputs, func(input DeckInput) Deck {
			return Deck{
				ID: stored.resolveID(KindDeck, input.ExternalID), ExternalID: &input.ExternalID,
				SubjectID: &input.SubjectID, Title: input.Title,
				Position: positions.assignPosition(input.SubjectID, input.Position, stored[input.ExternalID]),
			}
		})
		return upsertRows(w.tx, rows, len(stored), &w.result.Decks)
	})
}

func (w batchWriter) writeCards(batch Batch) error {
	return forEachChunk(batch.Cards, func(inputs []CardInput) error {
		externalIDs := mapSlice(inputs, func(input CardInput) string { return input.ExternalID })
		stored, positions, err := findPositionedRows(w.tx, "cards", "deck_id", externalIDs)
		if err != nil {
			return err
		}
		rows := mapSlice(inputs, func(input CardInput) Card {
			return Card{
				ID: stored.resolveID(KindCard, input.ExternalID), ExternalID: &input.ExternalID,
				DeckID: input.DeckID, Front: input.Front, Back: input.Back,
				Position: positions.assignPosition(input.DeckID, input.Position, stored[input.ExternalID]),
			}
		})
		return upsertRows(w.tx, rows, len(stored), &w.result.Cards)
	})
}

func (w batchWriter) writeNotes(batch Batch) error {
	return forEachChunk(batch.Notes, func(inputs []NoteInput) error {
		externalIDs := mapSlice(inputs, func(input NoteInput) string { return input.ExternalID })
		stored, positions, err := findPositionedRows(w.tx, "notes", "subject_id", externalIDs)
		if err != nil {
			return err
		}
		rows := mapSlice(inputs, func(input NoteInput) Note {
			return Note{
				ID: stored.resolveID(KindNote, input.ExternalID), ExternalID: input.ExternalID,
				SubjectID: input.SubjectID, Kind: input.Kind, Title: input.Title, BodyMarkdown: input.BodyMarkdown,
				SheetID: input.SheetID, DeckID: input.DeckID, AuthorID: input.AuthorID,
				Position: positions.assignPosition(input.SubjectID, input.Position, stored[input.ExternalID]),
			}
		})
		return upsertRows(w.tx, rows, len(stored), &w.result.Notes)
	})
}

// lastPositions maps a parent's ID to the highest position among its children.
type lastPositions map[uuid.UUID]int

func (positions lastPositions) assignPosition(parentID uuid.UUID, requested int, stored storedRow) int {
	position := cmp.Or(requested, stored.Position, positions[parentID]+1)
	positions[parentID] = max(positions[parentID], position)
	return position
}

func findPositionedRows(tx *gorm.DB, table, parentColumn string, externalIDs []string) (storedRows, lastPositions, error) {
	var maxima []struct {
		ParentID uuid.UUID
		Position int
	}
	err := tx.Table(table).Select(parentColumn + " AS parent_id, max(position) AS position").
		Where("external_id IS NOT NULL").Group(parentColumn).Scan(&maxima).Error
	if err != nil {
		return nil, nil, fmt.Errorf("find the last positions of %s: %w", table, err)
	}
	positions := lastPositions{}
	for _, maximum := range maxima {
		positions[maximum.ParentID] = maximum.Position
	}
	stored, err := findStoredRows(tx, table, externalIDs, "position")
	return stored, positions, err
}
