package practice_test

import (
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
)

func TestFreeSetIsCutToTheQuestionsLeftToday(t *testing.T) {
	student := newServerWithPart5(t, 40).NewStudent()
	completeSet(student, 20, correctOption)

	assert.Len(t, startSet(student, 20).Questions, 10)
}

func TestD2LimitLastsThroughA25HourDay(t *testing.T) {
	server := newServerWithPart5(t, 40)
	server.Clock.Set("2027-10-30T22:10:00Z")
	student := server.NewStudent()
	completeSet(student, 30, correctOption)

	server.Clock.Set("2027-10-31T22:50:00Z")
	refusal := requestSet(student, 10)
	server.Clock.Set("2027-10-31T23:00:00Z")
	nextSet := startSet(student, 10)

	refusal.RequireProblem(http.StatusTooManyRequests, "dailyLimitReached")
	assert.Equal(t, "600", refusal.Header.Get("Retry-After"))
	assert.Len(t, nextSet.Questions, 10)
}

func TestPremiumHasNoLimit(t *testing.T) {
	student := newServerWithExam(t).NewPremiumStudent()
	completeSet(student, 30, correctOption)
	submitAttempt(student, startExam(student, 50))

	assert.Len(t, startSet(student, 30).Questions, 30)
	assert.Len(t, startExam(student, 50).Questions, 50)
}

func TestParallelRequestsHoldNoMoreThanTheRemainder(t *testing.T) {
	server := newServerWithPart5(t, 60)
	student := server.NewStudent()
	completeSet(student, 5, correctOption)

	apptest.RunInParallel(8, func(int) {
		startSet(student, 20)
		prefetchSet(student)
	})

	var heldCount int
	require.NoError(t, server.Query().Raw("SELECT sum(total) FROM attempts WHERE state = 'inProgress'").Scan(&heldCount).Error)
	assert.Equal(t, 25, heldCount)
}

func TestStartingASetReleasesAPrefetchedOneThatNoLongerFits(t *testing.T) {
	student := newServerWithPart5(t, 60).NewStudent()
	require.Equal(t, 20, prefetchSet(student).Total)

	set := startSet(student, 20)

	assert.Len(t, set.Questions, 20)
	assert.Equal(t, 10, prefetchSet(student).Total)
}

func TestNothingIsPrefetchedWhenTheOpenSetTakesTheRemainder(t *testing.T) {
	student := newServerWithPart5(t, 60).NewStudent()
	startSet(student, 40)

	assert.Nil(t, prefetchSet(student))
}

func TestParallelRequestsStartOneFreeExam(t *testing.T) {
	student := newServerWithExam(t).NewStudent()
	var startedCount atomic.Int32

	apptest.RunInParallel(6, func(int) {
		if response := requestExam(student, 50); response.Status == http.StatusCreated {
			startedCount.Add(1)
			submitAttempt(student, apptest.Decode[api.Attempt](response))
		}
	})

	assert.EqualValues(t, 1, startedCount.Load())
	requestExam(student, 50).RequireProblem(http.StatusTooManyRequests, "dailyLimitReached")
}

func TestTimedAnswersDoNotCountTowardTheLimit(t *testing.T) {
	student := newServerWithExam(t).NewStudent()
	exam := startExam(student, 50)
	answerRange(student, exam, 0, 3, correctOption)
	submitAttempt(student, exam)

	assert.Zero(t, getOverview(student).Usage.QuestionsAnswered)
}

func TestQueuedAnswerCountsOnItsDayClampedToTheAttempt(t *testing.T) {
	server := newServerWithPart5(t, 10)
	student := server.NewStudent()
	set := startSet(student, 10)
	server.Clock.Advance(48 * time.Hour)

	for index, testCase := range []struct{ answeredAt, expectedDate string }{
		{"2027-01-11T23:30:00Z", "2027-01-12"}, {"2020-01-01T00:00:00Z", "2027-01-11"}, {"2030-01-01T00:00:00Z", "2027-01-13"},
	} {
		response := student.Put(getAnswerPath(set, index), apptest.Object{"chosenIndex": 0, "answeredAt": testCase.answeredAt})
		assert.Equal(t, testCase.expectedDate, apptest.Decode[api.AttemptAnswerReceipt](response).Usage.Date.String())
	}
	assert.Equal(t, 3, apptest.Decode[api.User](student.Get("/me")).StreakDays)
}
