package billing

import (
	"cmp"
	"time"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
)

type subscription struct {
	Store           api.BillingStore `gorm:"primaryKey"`
	ExternalID      string           `gorm:"primaryKey"`
	UserID          *uuid.UUID
	Environment     string
	PeriodStartedAt time.Time
	SignedAt        time.Time
	ExpiresAt       *time.Time
	GraceExpiresAt  *time.Time
	IsReplaced      bool
	NextCheckAt     *time.Time
}

// isNewerThan compares periods first, because Apple also signs past transactions again.
func (s *subscription) isNewerThan(purchase Purchase) bool {
	return cmp.Or(s.PeriodStartedAt.Compare(purchase.PeriodStartedAt), s.SignedAt.Compare(purchase.SignedAt)) > 0
}

func (s *subscription) applyPurchase(purchase Purchase) {
	if purchase.HasRenewalInfo || !purchase.PeriodStartedAt.Equal(s.PeriodStartedAt) {
		s.GraceExpiresAt = purchase.GraceExpiresAt
	}
	s.Environment = purchase.Environment
	s.PeriodStartedAt = purchase.PeriodStartedAt
	s.SignedAt = purchase.SignedAt
	s.ExpiresAt = purchase.ExpiresAt
	s.NextCheckAt = purchase.NextCheckAt
}

func (s *subscription) isOwnedBy(userID uuid.UUID) bool {
	return s.UserID != nil && *s.UserID == userID
}
