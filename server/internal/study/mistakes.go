package study

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/problem"
)

// mistakesDeckTitle is the stored title. The app shows its own translation.
const mistakesDeckTitle = "My mistakes"

var errAnswerNotRevealed = problem.New(http.StatusConflict, "answerNotRevealed",
	"questionId must be answered in a practice set or belong to a finished attempt, and must not be in a running timed exam")

// CreateMistakeCard adds a question to the caller's private deck. Adding it again returns the same card.
func (h *Handler) CreateMistakeCard(ctx context.Context, request api.CreateMistakeCardRequestObject) (api.CreateMistakeCardResponseObject, error) {
	userID, questionID := account.GetCaller(ctx).ID, request.Body.QuestionID
	if err := h.checkAnswerRevealed(ctx, userID, questionID); err != nil {
		return nil, err
	}
	var question content.Question
	if err := h.DB.With(ctx).Take(&question, "id = ?", questionID).Error; err != nil {
		return nil, fmt.Errorf("load question %s: %w", questionID, err)
	}
	deckID, err := h.upsertMistakesDeck(ctx, userID)
	if err != nil {
		return nil, err
	}
	front, back := formatMistakeCard(question)
	err = h.DB.With(ctx).Exec(`INSERT INTO cards (id, deck_id, source_question_id, front, back, position)
		VALUES (?, ?, ?, ?, ?, (SELECT coalesce(max(position), 0) + 1 FROM cards WHERE deck_id = ?))
		ON CONFLICT (source_question_id, deck_id) DO UPDATE SET front = excluded.front, back = excluded.back`,
		database.NewID(), deckID, questionID, front, back, deckID).Error
	if err != nil {
		return nil, fmt.Errorf("store mistake card of question %s: %w", questionID, err)
	}
	var card cardRow
	if err := h.queryCards(ctx).Take(&card, "cards.deck_id = ? AND cards.source_question_id = ?", deckID, questionID).Error; err != nil {
		return nil, fmt.Errorf("load mistake card of question %s: %w", questionID, err)
	}
	return api.CreateMistakeCard200JSONResponse(card.Card), nil
}

// DeleteMistakeCard removes a card from the caller's private deck.
func (h *Handler) DeleteMistakeCard(ctx context.Context, request api.DeleteMistakeCardRequestObject) (api.DeleteMistakeCardResponseObject, error) {
	err := h.DB.With(ctx).Delete(&content.Card{},
		"id = ? AND deck_id IN (SELECT id FROM decks WHERE owner_id = ?)", request.ID, account.GetCaller(ctx).ID).Error
	if err != nil {
		return nil, fmt.Errorf("delete mistake card %s: %w", request.ID, err)
	}
	return api.DeleteMistakeCard204Response{}, nil
}

func (h *Handler) queryIssuedQuestions(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return h.DB.With(ctx).Table("attempt_answers").Select("question_id").
		Joins("JOIN attempts ON attempts.id = attempt_id").Where("attempts.user_id = ?", userID)
}

func (h *Handler) queryRunningExamQuestions(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return h.queryIssuedQuestions(ctx, userID).Where("mode = 'timed' AND state = 'inProgress' AND ends_at > ?", h.Now())
}

// checkAnswerRevealed refuses a question whose correction the user has not been shown, or must not see now.
func (h *Handler) checkAnswerRevealed(ctx context.Context, userID, questionID uuid.UUID) error {
	var attemptCount int64
	err := h.queryIssuedQuestions(ctx, userID).
		Where("question_id = ? AND question_id NOT IN (?)", questionID, h.queryRunningExamQuestions(ctx, userID)).
		Where("chosen_index IS NOT NULL OR state <> 'inProgress' OR ends_at <= ?", h.Now()).Count(&attemptCount).Error
	if err != nil {
		return fmt.Errorf("find attempts with question %s: %w", questionID, err)
	}
	if attemptCount == 0 {
		return errAnswerNotRevealed
	}
	return nil
}

// upsertMistakesDeck returns the ID of the user's private deck, whose row stays locked until the commit.
func (h *Handler) upsertMistakesDeck(ctx context.Context, userID uuid.UUID) (uuid.UUID, error) {
	deck := content.Deck{ID: database.NewID(), OwnerID: &userID, Title: mistakesDeckTitle, CreatedAt: h.Now(), UpdatedAt: h.Now()}
	err := h.DB.With(ctx).Clauses(
		clause.OnConflict{Columns: []clause.Column{{Name: "owner_id"}}, DoUpdates: clause.AssignmentColumns([]string{"updated_at"})},
		clause.Returning{},
	).Create(&deck).Error
	if err != nil {
		return uuid.Nil, fmt.Errorf("create private deck of user %s: %w", userID, err)
	}
	return deck.ID, nil
}

// formatMistakeCard puts the stem and the options on the front, and the correct option and the explanation on the back.
func formatMistakeCard(question content.Question) (front, back string) {
	lines := []string{question.Stem}
	for index, option := range question.Options {
		lines = append(lines, fmt.Sprintf("%c. %s", 'A'+index, option))
	}
	return strings.TrimSpace(strings.Join(lines, "\n")), question.Options[question.CorrectIndex] + "\n" + question.Explanation
}
