// Package calendar defines the clock and the Europe/Paris day that streaks and limits use.
package calendar

import (
	"time"
	_ "time/tzdata" // The host may have no time zone database.
)

// Clock returns the current time. Rules take one so that tests can move it.
type Clock func() time.Time

// Paris is the time zone of every calendar day.
var Paris = mustLoadLocation("Europe/Paris")

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}

// GetDate returns the Paris day of instant as midnight UTC, the form in which a DATE column is read.
func GetDate(instant time.Time) time.Time {
	year, month, day := instant.In(Paris).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// GetNextMidnight returns the instant at which the Paris day of instant ends.
func GetNextMidnight(instant time.Time) time.Time {
	year, month, day := instant.In(Paris).Date()
	return time.Date(year, month, day+1, 0, 0, 0, 0, Paris).UTC()
}

// GetMonday returns the date of the Monday that starts the Paris week of instant.
func GetMonday(instant time.Time) time.Time {
	date := GetDate(instant)
	daysSinceMonday := (int(date.Weekday()) + 6) % 7
	return date.AddDate(0, 0, -daysSinceMonday)
}
