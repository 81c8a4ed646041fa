package study

import (
	"time"

	"jalon.app/server/internal/api"
)

const (
	initialEasePercent = 250
	minEasePercent     = 130
	easyBonusPercent   = 15
	hardFactorPercent  = 120
	easyFactorPercent  = 130
	maxIntervalDays    = 36_500
)

// Schedule is one user's state for one card. The ease is an integer percentage so that
// the server and the app round halves identically; testdata/schedule_vectors.json checks both.
type Schedule struct {
	EasePercent  int
	IntervalDays int
	Lapses       int
	DueAt        time.Time
}

// ScheduleCardReview returns the schedule that follows a rating.
func ScheduleCardReview(schedule Schedule, rating api.CardRating, reviewedAt time.Time) Schedule {
	schedule.EasePercent = max(schedule.EasePercent, minEasePercent)
	switch rating {
	case api.CardRatingAgain:
		schedule.IntervalDays = 0
		schedule.Lapses++
	case api.CardRatingHard:
		schedule.IntervalDays = growInterval(schedule.IntervalDays, 1, hardFactorPercent*100)
	case api.CardRatingGood:
		schedule.IntervalDays = growInterval(schedule.IntervalDays, 2, schedule.EasePercent*100)
	case api.CardRatingEasy:
		schedule.IntervalDays = growInterval(schedule.IntervalDays, 4, schedule.EasePercent*easyFactorPercent)
		schedule.EasePercent += easyBonusPercent
	}
	schedule.DueAt = reviewedAt.UTC().AddDate(0, 0, schedule.IntervalDays)
	return schedule
}

// growInterval multiplies intervalDays, rounding halves up. From 0 it returns firstIntervalDays.
func growInterval(intervalDays, firstIntervalDays, factorBasisPoints int) int {
	if intervalDays == 0 {
		return firstIntervalDays
	}
	return min((intervalDays*factorBasisPoints+5_000)/10_000, maxIntervalDays)
}
