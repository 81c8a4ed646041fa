package bulk

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"jalon.app/server/internal/content"
	"jalon.app/server/internal/spreadsheet"
)

// getCardIDPrefix scopes a file's IDs to its deck, so that two files numbered from 1 do not share cards.
func getCardIDPrefix(deckID uuid.UUID) string { return deckID.String() + "/" }

func (s *Service) listCards(ctx context.Context, deckID uuid.UUID) ([]content.Card, error) {
	var cards []content.Card
	if err := s.DB.With(ctx).Order("position, id").Find(&cards, "deck_id = ?", deckID).Error; err != nil {
		return nil, fmt.Errorf("list the cards of deck %s: %w", deckID, err)
	}
	return cards, nil
}

func (s *Service) importCards(ctx context.Context, deckID uuid.UUID, table *spreadsheet.Table, errs *rowErrors) (content.Counts, error) {
	stored, err := s.listCards(ctx, deckID)
	if err != nil {
		return content.Counts{}, err
	}
	prefix := getCardIDPrefix(deckID)
	cards := make([]content.CardInput, len(table.Rows))
	rowNumbers := rowNumbersByID{}
	for index, row := range table.Rows {
		cards[index] = content.CardInput{DeckID: deckID, Front: row.Get("front"), Back: row.Get("back")}
		if id := row.Get("externalId"); id != "" {
			rowNumbers.checkUnique(row, id, errs)
		} else if cards[index].Front != "" {
			rowNumbers.checkUnique(row, cards[index].Front+"\x00"+cards[index].Back, errs)
		}
	}
	assignCardIDs(cards, table.Rows, stored, prefix)

	result, itemErrors, err := s.storeBatch(ctx, content.Batch{Cards: cards}, errs)
	for _, itemError := range itemErrors {
		if itemError.Field == "externalId" && itemError.Code == content.CodeTooLong {
			itemError.Limit -= len(prefix)
			itemError.Message = fmt.Sprintf("has more than %d characters", itemError.Limit)
		}
		errs.addItemError(table.Rows[itemError.Index], itemError.Field, itemError)
	}
	return result.Cards, err
}

// assignCardIDs matches a row to a stored card by its ID or, without one, by both sides and then by the front alone.
func assignCardIDs(cards []content.CardInput, rows []spreadsheet.Row, stored []content.Card, prefix string) {
	storedIDs := map[string]string{}
	for _, card := range stored {
		storedIDs[strings.TrimPrefix(*card.ExternalID, prefix)] = *card.ExternalID
	}
	isClaimed := map[string]bool{}
	for index, row := range rows {
		if id := row.Get("externalId"); id != "" {
			cards[index].ExternalID = cmp.Or(storedIDs[id], prefix+id)
			isClaimed[cards[index].ExternalID] = true
		}
	}
	matchBy := func(getKey func(front, back string) string) {
		candidates := map[string][]string{}
		for _, card := range stored {
			if key := getKey(card.Front, card.Back); !isClaimed[*card.ExternalID] {
				candidates[key] = append(candidates[key], *card.ExternalID)
			}
		}
		for index, card := range cards {
			if key := getKey(card.Front, card.Back); card.ExternalID == "" && len(candidates[key]) > 0 {
				cards[index].ExternalID, candidates[key] = candidates[key][0], candidates[key][1:]
				isClaimed[cards[index].ExternalID] = true
			}
		}
	}
	matchBy(func(front, back string) string { return front + "\x00" + back })
	matchBy(func(front, _ string) string { return foldTypography(front) })
	for index := range cards {
		if cards[index].ExternalID == "" {
			cards[index].ExternalID = prefix + content.NewExternalID()
		}
	}
}
