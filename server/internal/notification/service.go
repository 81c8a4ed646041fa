// Package notification records what happened to a user's threads, offers and applications, and tells them.
package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/jobs"
	"jalon.app/server/internal/realtime"
)

const retentionDays = 180

// Kind says what happened.
type Kind string

// The kinds, each with the meaning of a notification's fields.
const (
	// KindReply targets a thread.
	KindReply Kind = "reply"
	// KindApplication targets the recruiter's offer that received an application.
	KindApplication Kind = "application"
	// KindApplicationStatus targets an application; Outcome is its new status.
	KindApplicationStatus Kind = "applicationStatus"
	// KindOfferClosed targets an application whose offer was closed or removed.
	KindOfferClosed Kind = "offerClosed"
	// KindSavedSearchMatch targets a newly published offer.
	KindSavedSearchMatch Kind = "savedSearchMatch"
	// KindModerationDecision targets the moderated item; Outcome is the decision and Reason the editor's text.
	KindModerationDecision Kind = "moderationDecision"
)

// Notification is a row of notifications. Title is the title of the thread, offer or listing.
type Notification struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	Kind       Kind
	TargetType string
	TargetID   uuid.UUID
	Title      string
	Outcome    string
	Reason     string
	CreatedAt  time.Time
	ReadAt     *time.Time
	// EmailDueAt is the time of the next attempt to send the e-mail, or nil if none is left to send.
	EmailDueAt        *time.Time
	EmailFailureCount int
}

// Service creates notifications.
type Service struct {
	DB     *database.DB
	Now    calendar.Clock
	Events *realtime.Hub
	Queue  *jobs.Queue
}

// Notify stores notifications in the transaction of ctx. It sets their ID and CreatedAt, and schedules their e-mails.
func (s *Service) Notify(ctx context.Context, notifications ...Notification) error {
	if len(notifications) == 0 {
		return nil
	}
	now := s.Now()
	isEmailDue := false
	for index := range notifications {
		created := &notifications[index]
		created.ID, created.CreatedAt = database.NewID(), now
		if created.Kind == KindApplication || created.Kind == KindApplicationStatus {
			created.EmailDueAt, isEmailDue = &now, true
		}
	}
	if err := s.DB.With(ctx).CreateInBatches(notifications, 1000).Error; err != nil {
		return fmt.Errorf("insert %d notifications: %w", len(notifications), err)
	}
	for _, created := range notifications {
		s.Events.PublishToUser(ctx, created.UserID, "notifications", "home")
	}
	if isEmailDue {
		s.Queue.Trigger(ctx, EmailJobName)
	}
	return nil
}

// PurgeOld is the job that deletes notifications older than retentionDays.
func (s *Service) PurgeOld(ctx context.Context) error {
	if err := s.DB.With(ctx).Delete(&Notification{}, "created_at < ?", s.Now().AddDate(0, 0, -retentionDays)).Error; err != nil {
		return fmt.Errorf("delete old notifications: %w", err)
	}
	return nil
}
