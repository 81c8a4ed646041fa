// Package quota limits how many writes of one kind a user makes in a Paris day.
package quota

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/problem"
)

// DailyLimit allows each user MaxCount writes of one Kind per Paris day.
type DailyLimit struct {
	Kind        string
	MaxCount    int
	ProblemCode string
}

// CountWrite counts one write of userID in the transaction of ctx, and refuses it past MaxCount.
// The counter's row stays locked until the commit, so the limit holds under parallel requests.
func (l DailyLimit) CountWrite(ctx context.Context, db *database.DB, userID uuid.UUID, now time.Time) error {
	var writeCount int
	err := db.With(ctx).Raw(`
		INSERT INTO daily_write_counts AS stored VALUES (?, ?, ?, 1)
		ON CONFLICT (user_id, kind) DO UPDATE SET
			date = excluded.date, write_count = CASE WHEN stored.date = excluded.date THEN stored.write_count + 1 ELSE 1 END
		RETURNING write_count`, userID, l.Kind, calendar.GetDate(now)).Scan(&writeCount).Error
	if err != nil {
		return fmt.Errorf("count %s of user %s: %w", l.Kind, userID, err)
	}
	if writeCount <= l.MaxCount {
		return nil
	}
	// Not a 429, which would hold up the other writes in the app's queue.
	return problem.New(http.StatusUnprocessableEntity, l.ProblemCode, fmt.Sprintf("a user can send at most %d %s per Paris day", l.MaxCount, l.Kind)).
		WithParameters(map[string]any{"max": l.MaxCount})
}
