package auth

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"jalon.app/server/internal/problem"
)

const (
	limitWindow           = 15 * time.Minute
	dailyLimitWindow      = 24 * time.Hour
	maxRequestsPerAddress = 5
	// maxRequestsPerIP leaves room for a campus behind one address.
	maxRequestsPerIP  = 1000
	maxFailuresPerIP  = 5
	maxFailuresPerDay = 30
)

var (
	errTooManyCodeRequests = problem.New(http.StatusTooManyRequests, "tooManyCodeRequests",
		fmt.Sprintf("at most %d codes per address and %d per IP can be requested in %s", maxRequestsPerAddress, maxRequestsPerIP, limitWindow))
	errTooManyWrongCodes = problem.New(http.StatusTooManyRequests, "tooManyWrongCodes",
		fmt.Sprintf("code sign-in locks after %d wrong codes from one IP, or %d in a day", maxFailuresPerIP, maxFailuresPerDay))
)

func (c *Codes) checkRequestLimits(ctx context.Context, email, clientIP string) error {
	if err := c.checkRequestLimit(ctx, signInCode{Email: email}, maxRequestsPerAddress); err != nil {
		return err
	}
	return c.checkRequestLimit(ctx, signInCode{ClientIP: clientIP}, maxRequestsPerIP)
}

func (c *Codes) checkRequestLimit(ctx context.Context, filter signInCode, limit int) error {
	var oldestCounted []time.Time
	err := c.DB.With(ctx).Model(&signInCode{}).Where(&filter).Where("created_at > ?", c.Now().Add(-limitWindow)).
		Order("created_at DESC").Offset(limit-1).Limit(1).Pluck("created_at", &oldestCounted).Error
	if err != nil {
		return fmt.Errorf("count code requests: %w", err)
	}
	if len(oldestCounted) == 0 {
		return nil
	}
	return errTooManyCodeRequests.WithRetryAfter(oldestCounted[0].Add(limitWindow).Sub(c.Now()))
}

type codeFailure struct {
	Email     string
	ClientIP  string
	CreatedAt time.Time
}

// codeFailures are one address's wrong codes of the last day, newest first.
type codeFailures []codeFailure

func (c *Codes) loadFailures(ctx context.Context, email string) (codeFailures, error) {
	var failures codeFailures
	err := c.DB.With(ctx).Order("created_at DESC").Find(&failures, "email = ? AND created_at > ?", email, c.Now().Add(-dailyLimitWindow)).Error
	if err != nil {
		return nil, fmt.Errorf("load code failures: %w", err)
	}
	return failures, nil
}

func (f codeFailures) listTimes(clientIP string, after time.Time) []time.Time {
	var times []time.Time
	for _, failure := range f {
		if failure.ClientIP == clientIP && failure.CreatedAt.After(after) {
			times = append(times, failure.CreatedAt)
		}
	}
	return times
}

func (f codeFailures) checkLockout(clientIP string, now time.Time) error {
	if len(f) >= maxFailuresPerDay {
		return errTooManyWrongCodes.WithRetryAfter(f[maxFailuresPerDay-1].CreatedAt.Add(dailyLimitWindow).Sub(now))
	}
	recent := f.listTimes(clientIP, now.Add(-limitWindow))
	if len(recent) == 0 {
		return nil
	}
	// The lockout lasts a full window from the failure that reached the limit.
	if latest := recent[0]; len(f.listTimes(clientIP, latest.Add(-limitWindow))) >= maxFailuresPerIP {
		return errTooManyWrongCodes.WithRetryAfter(latest.Add(limitWindow).Sub(now))
	}
	return nil
}

// getRefusal returns the answer to the wrong code that f starts with.
func (f codeFailures) getRefusal(clientIP string, now time.Time) error {
	if err := f.checkLockout(clientIP, now); err != nil {
		return err
	}
	remainingCount := min(maxFailuresPerIP-len(f.listTimes(clientIP, now.Add(-limitWindow))), maxFailuresPerDay-len(f))
	return errWrongCode.WithParameters(map[string]any{"remainingAttemptCount": remainingCount})
}
