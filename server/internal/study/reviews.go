package study

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/pagination"
	"jalon.app/server/internal/problem"
)

type cardReview struct {
	UserID     uuid.UUID `gorm:"primaryKey"`
	ID         uuid.UUID `gorm:"primaryKey"`
	CardID     uuid.UUID
	Rating     api.CardRating
	ReviewedAt time.Time
}

type cardSchedule struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	CardID uuid.UUID `gorm:"primaryKey"`
	DeckID uuid.UUID `gorm:"->"`
	Schedule
}

func (s cardSchedule) toAPI() api.CardSchedule {
	return api.CardSchedule{
		CardID: s.CardID, DeckID: s.DeckID, Ease: float64(s.EasePercent) / 100,
		IntervalDays: s.IntervalDays, Lapses: s.Lapses, DueAt: s.DueAt.UTC(),
	}
}

// CreateCardReview stores a review, once per id, and returns the card's schedule.
func (h *Handler) CreateCardReview(ctx context.Context, request api.CreateCardReviewRequestObject) (api.CreateCardReviewResponseObject, error) {
	user, input := account.GetCaller(ctx), request.Body
	reviewedAt, err := h.clampClientTime("reviewedAt", input.ReviewedAt)
	if err != nil {
		return nil, err
	}
	review := cardReview{UserID: user.ID, ID: database.NewID(), CardID: input.CardID, Rating: input.Rating, ReviewedAt: reviewedAt}
	if input.ID != nil {
		review.ID = *input.ID
	}
	var card struct{ DeckID uuid.UUID }
	err = h.queryDecks(ctx, user.ID).Joins("JOIN cards ON cards.deck_id = decks.id").
		Select("cards.deck_id").Where("cards.id = ?", review.CardID).Take(&card).Error
	if err != nil {
		return nil, fmt.Errorf("load card %s: %w", review.CardID, err)
	}
	if err := h.lockReviews(ctx, user.ID); err != nil {
		return nil, err
	}
	if err := h.insertReview(ctx, review); err != nil {
		return nil, err
	}
	schedule, err := h.recomputeSchedule(ctx, user.ID, review.CardID)
	if err != nil {
		return nil, err
	}
	if !reviewedAt.Before(user.CreatedAt) {
		if err := h.Accounts.RecordActivity(ctx, user, reviewedAt); err != nil {
			return nil, err
		}
	}
	schedule.DeckID = card.DeckID
	return api.CreateCardReview200JSONResponse(schedule.toAPI()), nil
}

// DeleteCardReview removes a review. An unknown id is not an error: its creation may have been refused.
func (h *Handler) DeleteCardReview(ctx context.Context, request api.DeleteCardReviewRequestObject) (api.DeleteCardReviewResponseObject, error) {
	userID := account.GetCaller(ctx).ID
	if err := h.lockReviews(ctx, userID); err != nil {
		return nil, err
	}
	var review cardReview
	deletion := h.DB.With(ctx).Clauses(clause.Returning{}).Where("user_id = ? AND id = ?", userID, request.ID).Delete(&review)
	if deletion.Error != nil {
		return nil, fmt.Errorf("delete review %s: %w", request.ID, deletion.Error)
	}
	if deletion.RowsAffected > 0 {
		if _, err := h.recomputeSchedule(ctx, userID, review.CardID); err != nil {
			return nil, err
		}
	}
	return api.DeleteCardReview204Response{}, nil
}

// ListCardSchedules returns the schedules of the cards that the caller has reviewed.
func (h *Handler) ListCardSchedules(ctx context.Context, request api.ListCardSchedulesRequestObject) (api.ListCardSchedulesResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	query := h.DB.With(ctx).Select("card_schedules.*, (SELECT deck_id FROM cards WHERE id = card_id) AS deck_id").
		Where("user_id = ?", account.GetCaller(ctx).ID)
	if cursor != nil {
		query = query.Where("card_id > ?", cursor.ID)
	}
	var rows []cardSchedule
	if err := query.Order("card_id").Limit(syncPageSize + 1).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list card schedules: %w", err)
	}
	rows, nextCursor := cutSyncPage(rows, func(row cardSchedule) pagination.Cursor { return pagination.Cursor{ID: row.CardID} })
	return api.ListCardSchedules200JSONResponse{Items: pagination.MapItems(rows, cardSchedule.toAPI), NextCursor: nextCursor}, nil
}

// lockReviews makes each recomputation see the reviews of every earlier request.
func (h *Handler) lockReviews(ctx context.Context, userID uuid.UUID) error {
	return h.DB.Lock(ctx, "reviews:"+userID.String())
}

// insertReview ignores a repeat of a stored review, and refuses its id for another card or rating.
func (h *Handler) insertReview(ctx context.Context, review cardReview) error {
	insertion := h.DB.With(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&review)
	if insertion.Error != nil {
		return fmt.Errorf("insert review %s: %w", review.ID, insertion.Error)
	}
	if insertion.RowsAffected > 0 {
		return nil
	}
	var stored cardReview
	if err := h.DB.With(ctx).Take(&stored, "user_id = ? AND id = ?", review.UserID, review.ID).Error; err != nil {
		return fmt.Errorf("load review %s: %w", review.ID, err)
	}
	if stored.CardID != review.CardID || stored.Rating != review.Rating {
		return problem.ErrConflict
	}
	return nil
}

// recomputeSchedule replays a card's reviews in (reviewedAt, id) order and stores the result.
func (h *Handler) recomputeSchedule(ctx context.Context, userID, cardID uuid.UUID) (cardSchedule, error) {
	schedule := cardSchedule{UserID: userID, CardID: cardID, Schedule: Schedule{EasePercent: initialEasePercent}}
	var reviews []cardReview
	err := h.DB.With(ctx).Where("user_id = ? AND card_id = ?", userID, cardID).Order("reviewed_at, id").Find(&reviews).Error
	if err != nil {
		return schedule, fmt.Errorf("list reviews of card %s: %w", cardID, err)
	}
	for _, review := range reviews {
		schedule.Schedule = ScheduleCardReview(schedule.Schedule, review.Rating, review.ReviewedAt)
	}
	if len(reviews) == 0 {
		err = h.DB.With(ctx).Delete(&schedule).Error
	} else {
		err = h.DB.With(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&schedule).Error
	}
	if err != nil {
		return schedule, fmt.Errorf("store schedule of card %s: %w", cardID, err)
	}
	return schedule, nil
}
