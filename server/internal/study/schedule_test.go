package study_test

import (
	"encoding/json"
	"math"
	"math/rand/v2"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/study"
)

var ratings = []api.CardRating{api.CardRatingAgain, api.CardRatingHard, api.CardRatingGood, api.CardRatingEasy}

func convertSchedule(schedule api.CardSchedule) study.Schedule {
	return study.Schedule{
		EasePercent: int(math.Round(schedule.Ease * 100)), IntervalDays: schedule.IntervalDays, Lapses: schedule.Lapses, DueAt: schedule.DueAt,
	}
}

func TestScheduleMatchesTheVectorsSharedWithTheApp(t *testing.T) {
	file, err := os.ReadFile("testdata/schedule_vectors.json")
	require.NoError(t, err)
	var vectors []struct {
		Name               string
		Previous, Expected api.CardSchedule
		Rating             api.CardRating
		ReviewedAt         time.Time
	}
	require.NoError(t, json.Unmarshal(file, &vectors))
	require.NotEmpty(t, vectors)

	for _, vector := range vectors {
		t.Run(vector.Name, func(t *testing.T) {
			actual := study.ScheduleCardReview(convertSchedule(vector.Previous), vector.Rating, vector.ReviewedAt)

			assert.Equal(t, convertSchedule(vector.Expected), actual)
		})
	}
}

func TestNoRatingLowersTheEaseOrLeavesItBelowTheMinimum(t *testing.T) {
	for seed := range uint64(200) {
		random := rand.New(rand.NewPCG(seed, 0))
		schedule := study.Schedule{EasePercent: random.IntN(400)}
		for range 100 {
			next := study.ScheduleCardReview(schedule, ratings[random.IntN(len(ratings))], apptest.StartTime)

			require.GreaterOrEqual(t, next.EasePercent, max(schedule.EasePercent, 130), "seed %d", seed)
			schedule = next
		}
	}
}

func TestAnyArrivalOrderGivesTheSameSchedule(t *testing.T) {
	server, _ := startServer(t, 1)
	for seed := range uint64(8) {
		random := rand.New(rand.NewPCG(seed, 0))
		reviews := make([]api.CardReviewInput, 7)
		for index := range reviews {
			// Four distinct times for seven reviews force ties, which the id breaks.
			reviewedAt := server.Now().Add(-time.Duration(random.IntN(4)) * day)
			reviews[index] = newReview(cardID, ratings[random.IntN(len(ratings))], reviewedAt)
		}
		schedules := make([]api.CardSchedule, 3)

		for index := range schedules {
			student := server.NewStudent()
			for _, reviewIndex := range random.Perm(len(reviews)) {
				schedules[index] = postReview(student, reviews[reviewIndex])
			}
		}

		require.Equal(t, []api.CardSchedule{schedules[0], schedules[0], schedules[0]}, schedules, "seed %d", seed)
	}
}
