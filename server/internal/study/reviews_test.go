package study_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/content"
)

func TestGoodOnIntervalFourSchedulesTenDays(t *testing.T) {
	server, student := startServer(t, 1)
	reachIntervalFour(server, student)

	actual := postReview(student, api.CardReviewInput{CardID: cardID, Rating: api.CardRatingGood, ReviewedAt: server.Now()})

	expected := api.CardSchedule{CardID: cardID, DeckID: deckID, Ease: 2.5, IntervalDays: 10, DueAt: server.Now().Add(10 * day)}
	assert.Equal(t, expected, actual)
	assert.Equal(t, []api.CardSchedule{expected}, listSchedules(student))
}

func TestS1ReviewResentInParallelWithItsIdempotencyKeyCountsOnce(t *testing.T) {
	server, student := startServer(t, 1)
	reachIntervalFour(server, student)
	review := api.CardReviewInput{CardID: cardID, Rating: api.CardRatingGood, ReviewedAt: server.Now()}

	apptest.RunInParallel(4, func(int) { postReview(student.WithIdempotencyKey("review-1"), review) })

	assert.Equal(t, 10, listSchedules(student)[0].IntervalDays)
}

func TestS1ReviewResentWithItsIDCountsOnce(t *testing.T) {
	server, student := startServer(t, 1)
	reachIntervalFour(server, student)
	review := newReview(cardID, api.CardRatingGood, server.Now())

	apptest.RunInParallel(4, func(int) { postReview(student, review) })

	assert.Equal(t, 10, listSchedules(student)[0].IntervalDays)
}

func TestS4CorrectingACardKeepsItsScheduleAndItsQueuedReview(t *testing.T) {
	server, student := startServer(t, 1)
	reachIntervalFour(server, student)
	queuedReview := newReview(cardID, api.CardRatingGood, server.Now())
	importBatch(t, server, content.Batch{Cards: []content.CardInput{{ExternalID: "card-0", DeckID: deckID, Front: "Corrected", Back: "Back"}}})

	schedule := postReview(student, queuedReview)

	assert.Equal(t, 10, schedule.IntervalDays)
	assert.Equal(t, "Corrected", apptest.Decode[api.CardPage](student.Get(cardsPath)).Items[0].Front)
}

func TestParallelReviewsOfOneCardAreAllApplied(t *testing.T) {
	server, student := startServer(t, 1)

	apptest.RunInParallel(5, func(int) { postReview(student, newReview(cardID, api.CardRatingAgain, server.Now())) })

	assert.Equal(t, 5, listSchedules(student)[0].Lapses)
}

func TestLateReviewIsAppliedAtItsOwnTime(t *testing.T) {
	server, student := startServer(t, 1)
	postReview(student, newReview(cardID, api.CardRatingGood, server.Now()))

	schedule := postReview(student, newReview(cardID, api.CardRatingHard, server.Now().Add(-day)))

	assert.Equal(t, 3, schedule.IntervalDays)
	assert.Equal(t, server.Now().Add(3*day), schedule.DueAt)
}

func TestReviewIDOfAnotherCardIsRefused(t *testing.T) {
	server, student := startServer(t, 2)
	review := newReview(cardID, api.CardRatingGood, server.Now())
	postReview(student, review)
	review.CardID = getCardID(1)

	student.Post("/card-reviews", review).RequireProblem(http.StatusConflict, "conflict")
}

func TestFutureReviewCountsAsNow(t *testing.T) {
	server, student := startServer(t, 1)

	schedule := postReview(student, newReview(cardID, api.CardRatingGood, server.Now().Add(30*day)))

	assert.Equal(t, server.Now().Add(2*day), schedule.DueAt)
}

func TestReviewWithAZeroTimeIsRefused(t *testing.T) {
	_, student := startServer(t, 1)

	student.Post("/card-reviews", newReview(cardID, api.CardRatingGood, time.Time{})).RequireProblem(http.StatusUnprocessableEntity, "validationFailed")
}

func TestReviewOfAnUnknownCardIsNotFound(t *testing.T) {
	server, student := startServer(t, 1)

	student.Post("/card-reviews", newReview(uuid.New(), api.CardRatingGood, server.Now())).RequireProblem(http.StatusNotFound, "notFound")
}

func TestUndoRecomputesTheSchedule(t *testing.T) {
	server, student := startServer(t, 1)
	reachIntervalFour(server, student)
	expected := listSchedules(student)
	review := newReview(cardID, api.CardRatingEasy, server.Now())
	postReview(student, review)

	student.Delete("/card-reviews/" + review.ID.String()).RequireSuccess()

	assert.Equal(t, expected, listSchedules(student))
}

func TestUndoOfTheOnlyReviewMakesTheCardNewAgain(t *testing.T) {
	server, student := startServer(t, 2)
	postReview(student, newReview(getCardID(1), api.CardRatingGood, server.Now()))
	review := newReview(cardID, api.CardRatingGood, server.Now())
	postReview(student, review)

	student.Delete("/card-reviews/" + review.ID.String()).RequireSuccess()

	schedules := listSchedules(student)
	require.Len(t, schedules, 1)
	assert.Equal(t, getCardID(1), schedules[0].CardID)
}

func TestUndoLeavesTheReviewOfAnotherUser(t *testing.T) {
	server, student := startServer(t, 1)
	review := newReview(cardID, api.CardRatingGood, server.Now())
	postReview(student, review)

	server.NewStudent().Delete("/card-reviews/" + review.ID.String()).RequireSuccess()

	assert.Len(t, listSchedules(student), 1)
}

func TestHomeCountsTheCardsDueBeforeParisMidnight(t *testing.T) {
	server, student := startServer(t, 2)
	postReview(student, newReview(getCardID(0), api.CardRatingHard, time.Date(2027, 1, 10, 22, 59, 0, 0, time.UTC)))
	postReview(student, newReview(getCardID(1), api.CardRatingHard, time.Date(2027, 1, 10, 23, 0, 0, 0, time.UTC)))

	assert.Equal(t, 1, getHome(student).DueCardCount)
	assert.Zero(t, getHome(server.NewStudent()).DueCardCount)
}

func TestQueuedReviewFillsItsDayOfTheStreak(t *testing.T) {
	server, student := startServer(t, 1)
	getHome(student)
	server.Clock.Advance(2 * day)

	postReview(student, newReview(cardID, api.CardRatingGood, server.Now().Add(-day)))

	assert.Equal(t, 3, getHome(student).User.StreakDays)
}
