package account

import (
	"context"
	"fmt"
	"time"

	"jalon.app/server/internal/calendar"
)

// Days of one unbroken run share the value of date plus rank, so the streak is the size of the latest run.
const updateStreakQuery = `
WITH ranked AS (
    SELECT date, date + (row_number() OVER (ORDER BY date DESC))::int - 1 AS run_end
    FROM active_days WHERE user_id = @userID
), latest AS (
    SELECT run_end, count(*) AS day_count FROM ranked GROUP BY run_end ORDER BY run_end DESC LIMIT 1
)
UPDATE users SET streak_days = latest.day_count, last_active_date = latest.run_end
FROM latest WHERE id = @userID
RETURNING streak_days, last_active_date`

// RecordActivity counts the Paris day of instant toward the streak, and refreshes user.
// A past instant, from a write queued offline, fills the gap that it would otherwise leave.
func (s *Service) RecordActivity(ctx context.Context, user *User, instant time.Time) error {
	date := calendar.GetDate(instant)
	if isInStreak(user, date) {
		return nil
	}
	return s.DB.Transaction(ctx, func(ctx context.Context) error {
		if err := s.DB.Lock(ctx, "streak:"+user.ID.String()); err != nil {
			return err
		}
		err := s.DB.With(ctx).Exec("INSERT INTO active_days VALUES (?, ?) ON CONFLICT DO NOTHING", user.ID, date).Error
		if err != nil {
			return fmt.Errorf("record active day of user %s: %w", user.ID, err)
		}
		row := s.DB.With(ctx).Raw(updateStreakQuery, map[string]any{"userID": user.ID}).Row()
		if err := row.Scan(&user.StreakDays, &user.LastActiveDate); err != nil {
			return fmt.Errorf("update streak of user %s: %w", user.ID, err)
		}
		return nil
	})
}

func isInStreak(user *User, date time.Time) bool {
	if user.LastActiveDate == nil {
		return false
	}
	dayBeforeStreak := user.LastActiveDate.AddDate(0, 0, -user.StreakDays)
	return date.After(dayBeforeStreak) && !date.After(*user.LastActiveDate)
}

// ListActiveDates returns the days of the current Paris week on which user was active.
func (s *Service) ListActiveDates(ctx context.Context, user *User) ([]time.Time, error) {
	var dates []time.Time
	err := s.DB.With(ctx).Table("active_days").
		Where("user_id = ? AND date >= ?", user.ID, calendar.GetMonday(s.Now())).
		Order("date").Pluck("date", &dates).Error
	if err != nil {
		return nil, fmt.Errorf("list active days of user %s: %w", user.ID, err)
	}
	return dates, nil
}
