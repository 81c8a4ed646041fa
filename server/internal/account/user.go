// Package account holds the user, the profile and the streak.
package account

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/problem"
)

// Refusals for an account that may no longer be used.
var (
	ErrAccountClosed    = problem.New(http.StatusForbidden, "accountClosed", "account closed")
	ErrAccountSuspended = problem.New(http.StatusForbidden, "accountSuspended", "account suspended")
)

var errProfileIncomplete = problem.New(http.StatusForbidden, "profileIncomplete", "the caller needs a displayName and accepted terms to post")

// User is a row of users.
type User struct {
	ID                  uuid.UUID
	Email               string
	DisplayName         string
	Role                api.Role
	StudyLevel          api.StudyLevel
	City                string
	TargetExam          api.TargetExam
	Language            api.Language
	EmailNotifications  bool
	TermsAcceptedAt     *time.Time
	PremiumUntil        *time.Time
	StreakDays          int
	LastActiveDate      *time.Time
	CreatedAt           time.Time
	SuspendedAt         *time.Time
	DeletionRequestedAt *time.Time
}

// UserColumns selects every field of User, in the order of ListScanTargets.
const UserColumns = `users.id, email, display_name, role, study_level, city, target_exam, language, email_notifications,
	terms_accepted_at, premium_until, streak_days, last_active_date, users.created_at, suspended_at, deletion_requested_at`

// ListScanTargets returns a pointer to each field. Every request reads its user, so this replaces GORM's reflection there.
func (u *User) ListScanTargets() []any {
	return []any{
		&u.ID, &u.Email, &u.DisplayName, &u.Role, &u.StudyLevel, &u.City, &u.TargetExam, &u.Language, &u.EmailNotifications,
		&u.TermsAcceptedAt, &u.PremiumUntil, &u.StreakDays, &u.LastActiveDate, &u.CreatedAt, &u.SuspendedAt, &u.DeletionRequestedAt,
	}
}

// ClosureHook hides what a user published, in the transaction that closes the account.
type ClosureHook func(ctx context.Context, userID uuid.UUID) error

// IsPremium reports whether a verified subscription covers now.
func (u *User) IsPremium(now time.Time) bool {
	return u.PremiumUntil != nil && u.PremiumUntil.After(now)
}

// CheckActive returns the refusal for a closed or suspended account.
func (u *User) CheckActive() error {
	switch {
	case u.DeletionRequestedAt != nil:
		return ErrAccountClosed
	case u.SuspendedAt != nil:
		return ErrAccountSuspended
	default:
		return nil
	}
}

// CheckCanPost refuses a user who may not yet write to other users.
func (u *User) CheckCanPost() error {
	if !u.isProfileComplete() {
		return errProfileIncomplete
	}
	return nil
}

func (u *User) isProfileComplete() bool { return u.DisplayName != "" && u.TermsAcceptedAt != nil }

// ToAPI returns the user's own view of the account.
func (u *User) ToAPI(now time.Time) api.User {
	view := api.User{
		ID:                 u.ID,
		Email:              u.Email,
		DisplayName:        u.DisplayName,
		Role:               u.Role,
		StudyLevel:         u.StudyLevel,
		City:               u.City,
		TargetExam:         u.TargetExam,
		Language:           u.Language,
		EmailNotifications: u.EmailNotifications,
		IsProfileComplete:  u.isProfileComplete(),
		IsPremium:          u.IsPremium(now),
		PremiumUntil:       u.PremiumUntil,
		StreakDays:         u.StreakDays,
		CreatedAt:          u.CreatedAt,
	}
	if u.LastActiveDate != nil {
		view.LastActiveDate = &types.Date{Time: *u.LastActiveDate}
	}
	return view
}
