package study

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/pagination"
)

type deckRow struct {
	api.Deck
	Position int32
}

type cardRow struct {
	api.Card
	Position int32
}

// queryDecks selects the public decks and the user's private one.
func (h *Handler) queryDecks(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return h.DB.With(ctx).Table("decks").Where("decks.owner_id IS NULL OR decks.owner_id = ?", userID)
}

// queryCards selects cards, each with the material of its source question if it has one.
// The transcript of a single question only repeats its stem and options, so it is left out.
func (h *Handler) queryCards(ctx context.Context) *gorm.DB {
	return h.DB.With(ctx).Table("cards").
		Joins("LEFT JOIN questions ON questions.id = cards.source_question_id").
		Joins("LEFT JOIN question_groups ON question_groups.id = questions.group_id").
		Select(`cards.id, cards.deck_id, cards.front, cards.back, cards.position, cards.source_question_id,
			nullif(coalesce(question_groups.passage, questions.passage), '') AS passage,
			nullif(coalesce(question_groups.image_url, questions.image_url), '') AS image_url,
			nullif(question_groups.transcript, '') AS transcript`)
}

// ListDecks returns the decks that the caller can study.
func (h *Handler) ListDecks(ctx context.Context, request api.ListDecksRequestObject) (api.ListDecksResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	query := h.queryDecks(ctx, account.GetCaller(ctx).ID).
		Select("id, subject_id, title, position, (SELECT count(*) FROM cards WHERE deck_id = decks.id) AS card_count")
	if subjectID := request.Params.SubjectID; subjectID != nil {
		query = query.Where("subject_id = ?", subjectID)
	}
	var rows []deckRow
	if err := query.Scopes(orderAscending(cursor, "position", "id", syncPageSize)).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list decks: %w", err)
	}
	rows, nextCursor := cutSyncPage(rows, func(row deckRow) pagination.Cursor { return pagination.Cursor{Number: row.Position, ID: row.ID} })
	items := pagination.MapItems(rows, func(row deckRow) api.Deck { return row.Deck })
	return api.ListDecks200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// ListDeckCards returns a deck's cards. The private deck omits the questions of a running timed exam.
func (h *Handler) ListDeckCards(ctx context.Context, request api.ListDeckCardsRequestObject) (api.ListDeckCardsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	userID := account.GetCaller(ctx).ID
	var deck content.Deck
	if err := h.queryDecks(ctx, userID).Take(&deck, "id = ?", request.ID).Error; err != nil {
		return nil, fmt.Errorf("load deck %s: %w", request.ID, err)
	}
	query := h.queryCards(ctx).Where("cards.deck_id = ?", deck.ID)
	if deck.OwnerID != nil {
		query = query.Where("cards.source_question_id IS NULL OR cards.source_question_id NOT IN (?)", h.queryRunningExamQuestions(ctx, userID))
	}
	var rows []cardRow
	if err := query.Scopes(orderAscending(cursor, "cards.position", "cards.id", syncPageSize)).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list cards of deck %s: %w", deck.ID, err)
	}
	rows, nextCursor := cutSyncPage(rows, func(row cardRow) pagination.Cursor { return pagination.Cursor{Number: row.Position, ID: row.ID} })
	items := pagination.MapItems(rows, func(row cardRow) api.Card { return row.Card })
	return api.ListDeckCards200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}
