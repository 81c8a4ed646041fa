package auth

import (
	"context"
	"errors"
	"time"

	"jalon.app/server/internal/database"
)

// DeleteExpiredRecords removes the codes, failures, challenges and sessions that no rule reads any more.
func DeleteExpiredRecords(ctx context.Context, db *database.DB, now time.Time) error {
	deleteOlderThan := func(model any, age time.Duration) error {
		return db.With(ctx).Delete(model, "created_at < ?", now.Add(-age)).Error
	}
	return errors.Join(
		deleteOlderThan(&signInCode{}, limitWindow),
		deleteOlderThan(&codeFailure{}, dailyLimitWindow),
		deleteOlderThan(&passkeyChallenge{}, challengeLifetime),
		deleteOlderThan(&session{}, sessionLifetime),
	)
}
