package notification

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm/clause"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/mail"
)

// EmailJobName names the job that runs Mailer.SendDue.
const EmailJobName = "notifications:send-emails"

const (
	// maxFailuresPerRun ends a run early, because each attempt against an unreachable server can take its whole timeout.
	maxFailuresPerRun = 3
	// maxBackoffExponent caps the delay between attempts at 64 minutes.
	maxBackoffExponent = 6
)

var errNoEmailDue = errors.New("no e-mail is due")

// Mailer sends the e-mails of notifications.
type Mailer struct {
	DB   *database.DB
	Now  calendar.Clock
	Mail *mail.Sender
}

// SendDue sends every e-mail that is due. A failed one is postponed, so it does not hold up the others.
func (m *Mailer) SendDue(ctx context.Context) error {
	var failures []error
	for len(failures) < maxFailuresPerRun && ctx.Err() == nil {
		// A shutdown between sending and committing would send the e-mail again.
		sendErr, err := m.sendNext(context.WithoutCancel(ctx))
		if errors.Is(err, errNoEmailDue) {
			break
		}
		if err != nil {
			return err
		}
		if sendErr != nil {
			failures = append(failures, sendErr)
		}
	}
	return errors.Join(failures...)
}

// sendNext holds the notification's row lock while it sends, so that parallel workers skip that row.
func (m *Mailer) sendNext(ctx context.Context) (sendErr, err error) {
	err = m.DB.Transaction(ctx, func(ctx context.Context) error {
		due, recipient, err := m.lockNext(ctx)
		if err != nil {
			return err
		}
		if recipient.EmailNotifications && recipient.CheckActive() == nil {
			sendErr = m.Mail.Send(ctx, composeEmail(due, recipient))
		}
		changes := map[string]any{"email_due_at": nil}
		if sendErr != nil {
			sendErr = fmt.Errorf("send e-mail of notification %s: %w", due.ID, sendErr)
			delay := time.Minute << min(due.EmailFailureCount, maxBackoffExponent)
			changes = map[string]any{"email_due_at": m.Now().Add(delay), "email_failure_count": due.EmailFailureCount + 1}
		}
		if err := m.DB.With(ctx).Model(&due).Updates(changes).Error; err != nil {
			return fmt.Errorf("record e-mail of notification %s: %w", due.ID, err)
		}
		return nil
	})
	return sendErr, err
}

func (m *Mailer) lockNext(ctx context.Context) (due Notification, recipient account.User, err error) {
	result := m.DB.With(ctx).Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}).
		Where("email_due_at <= ?", m.Now()).Order("email_due_at, id").Limit(1).Find(&due)
	if result.Error != nil {
		return due, recipient, fmt.Errorf("lock next due e-mail: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return due, recipient, errNoEmailDue
	}
	if err := m.DB.With(ctx).Take(&recipient, "id = ?", due.UserID).Error; err != nil {
		return due, recipient, fmt.Errorf("load recipient of notification %s: %w", due.ID, err)
	}
	return due, recipient, nil
}
