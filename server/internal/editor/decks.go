package editor

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/pagination"
)

// CreateDeck appends a deck to its subject.
func (h *Handler) CreateDeck(ctx context.Context, request api.CreateDeckRequestObject) (api.CreateDeckResponseObject, error) {
	externalID := content.NewExternalID()
	return api.CreateDeck201JSONResponse{ID: content.DeriveID(content.KindDeck, externalID)}, h.saveDeck(ctx, externalID, request.Body)
}

// UpdateDeck changes the title and subject of a public deck.
func (h *Handler) UpdateDeck(ctx context.Context, request api.UpdateDeckRequestObject) (api.UpdateDeckResponseObject, error) {
	deck, err := loadPublic[content.Deck](ctx, h.DB, request.ID)
	if err != nil {
		return nil, err
	}
	return api.UpdateDeck200JSONResponse{ID: deck.ID}, h.saveDeck(ctx, *deck.ExternalID, request.Body)
}

func (h *Handler) saveDeck(ctx context.Context, externalID string, input *api.DeckInput) error {
	return h.saveBatch(ctx, content.Batch{Decks: []content.DeckInput{
		{ExternalID: externalID, SubjectID: input.SubjectID, Title: cleanText(input.Title)},
	}})
}

// DeleteDeck deletes a public deck and its cards.
func (h *Handler) DeleteDeck(ctx context.Context, request api.DeleteDeckRequestObject) (api.DeleteDeckResponseObject, error) {
	return api.DeleteDeck204Response{}, h.getImporter().Delete(ctx, content.KindDeck, request.ID)
}

// CreateCard appends a card to a public deck.
func (h *Handler) CreateCard(ctx context.Context, request api.CreateCardRequestObject) (api.CreateCardResponseObject, error) {
	if _, err := loadPublic[content.Deck](ctx, h.DB, request.ID); err != nil {
		return nil, err
	}
	externalID := content.NewExternalID()
	return api.CreateCard201JSONResponse{ID: content.DeriveID(content.KindCard, externalID)}, h.saveCard(ctx, externalID, request.ID, request.Body)
}

// UpdateCard changes both sides of a card, and keeps its reviews.
func (h *Handler) UpdateCard(ctx context.Context, request api.UpdateCardRequestObject) (api.UpdateCardResponseObject, error) {
	card, err := loadPublic[content.Card](ctx, h.DB, request.ID)
	if err != nil {
		return nil, err
	}
	return api.UpdateCard200JSONResponse{ID: card.ID}, h.saveCard(ctx, *card.ExternalID, card.DeckID, request.Body)
}

func (h *Handler) saveCard(ctx context.Context, externalID string, deckID uuid.UUID, input *api.CardInput) error {
	return h.saveBatch(ctx, content.Batch{Cards: []content.CardInput{
		{ExternalID: externalID, DeckID: deckID, Front: cleanText(input.Front), Back: cleanText(input.Back)},
	}})
}

// DeleteCard deletes a card of a public deck.
func (h *Handler) DeleteCard(ctx context.Context, request api.DeleteCardRequestObject) (api.DeleteCardResponseObject, error) {
	return api.DeleteCard204Response{}, h.getImporter().Delete(ctx, content.KindCard, request.ID)
}

// SearchDeckCards lists the matching cards of a public deck, last first.
func (h *Handler) SearchDeckCards(ctx context.Context, request api.SearchDeckCardsRequestObject) (api.SearchDeckCardsResponseObject, error) {
	if _, err := loadPublic[content.Deck](ctx, h.DB, request.ID); err != nil {
		return nil, err
	}
	cursor, err := pagination.DecodeCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	query := h.DB.With(ctx).Where("deck_id = ?", request.ID)
	if content.HasSearchWord(request.Params.Query) {
		query = query.Where("search_vector(front || ' ' || back) @@ search_prefix_query(?)", *request.Params.Query)
	}
	if cursor != nil {
		query = query.Where("(position, id) < (?, ?)", cursor.Number, cursor.ID)
	}
	var cards []content.Card
	if err := query.Order("position DESC, id DESC").Limit(pagination.PageSize + 1).Find(&cards).Error; err != nil {
		return nil, fmt.Errorf("search the cards of deck %s: %w", request.ID, err)
	}
	cards, nextCursor := pagination.CutPage(cards, func(card content.Card) pagination.Cursor {
		return pagination.Cursor{Number: int32(card.Position), ID: card.ID}
	})
	items := pagination.MapItems(cards, func(card content.Card) api.EditorCard {
		return api.EditorCard{ID: card.ID, Front: card.Front, Back: card.Back}
	})
	return api.SearchDeckCards200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}
