package notification_test

import (
	"context"
	"strconv"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/dev/standin"
	"jalon.app/server/internal/app"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/jobs"
	"jalon.app/server/internal/notification"
)

func (f fixture) sendDueEmails() []standin.Message {
	f.MustRunJob(notification.EmailJobName)
	return f.StandIns.Inbox.ListMessages("")
}

func (f fixture) updateUser(column string, value any) {
	require.NoError(f.t, f.Query().Model(f.user.User).Update(column, value).Error)
}

func TestEmailIsWrittenInUserLanguage(t *testing.T) {
	f := newFixture(t)
	for _, example := range []struct {
		language         string
		kind             notification.Kind
		outcome, subject string
	}{
		{"fr", notification.KindApplication, "", "Nouvelle candidature : Vendeur 50 %s"},
		{"en", notification.KindApplication, "", "New application: Vendeur 50 %s"},
		{"fr", notification.KindApplicationStatus, "shortlisted", "Tu es en présélection : Vendeur 50 %s"},
		{"en", notification.KindApplicationStatus, "viewed", "Application viewed: Vendeur 50 %s"},
		{"en", notification.KindApplicationStatus, "rejected", "An answer to your application: Vendeur 50 %s"},
	} {
		f.updateUser("language", example.language)
		f.notifyUser(example.kind, "Vendeur\r\n50 %s", example.outcome)

		actual := f.sendDueEmails()[0]

		assert.Equal(t, f.user.User.Email, actual.To)
		assert.Equal(t, example.subject, actual.Subject)
		assert.Contains(t, actual.Text, "Vendeur 50 %s")
	}
}

func TestOtherKindsSendNoEmail(t *testing.T) {
	f := newFixture(t)
	for _, kind := range []notification.Kind{
		notification.KindReply, notification.KindOfferClosed, notification.KindSavedSearchMatch, notification.KindModerationDecision,
	} {
		f.notifyUser(kind, "Vendeur", "")
	}

	assert.Empty(t, f.sendDueEmails())
}

func TestOptOutDropsDueEmailForGood(t *testing.T) {
	f := newFixture(t)
	f.notifyUser(notification.KindApplication, "Vendeur", "")

	f.updateUser("email_notifications", false)
	assert.Empty(t, f.sendDueEmails())

	f.updateUser("email_notifications", true)
	assert.Empty(t, f.sendDueEmails())
}

func TestClosedAccountGetsNoEmail(t *testing.T) {
	f := newFixture(t)
	f.notifyUser(notification.KindApplication, "Vendeur", "")

	f.updateUser("deletion_requested_at", f.Now())

	assert.Empty(t, f.sendDueEmails())
}

func TestParallelWorkersSendEachEmailOnce(t *testing.T) {
	f := newFixture(t)
	for index := range 12 {
		f.notifyUser(notification.KindApplication, strconv.Itoa(index), "")
	}

	apptest.RunInParallel(4, func(int) { f.NewInstance().MustRunJob(notification.EmailJobName) })

	emails := f.sendDueEmails()
	subjects := map[string]bool{}
	for _, email := range emails {
		subjects[email.Subject] = true
	}
	assert.Len(t, emails, 12)
	assert.Len(t, subjects, 12)
}

func TestEmailsAreSentOnceSMTPIsBack(t *testing.T) {
	f := newFixture(t)
	for range 5 {
		f.notifyUser(notification.KindApplication, "Vendeur", "")
	}
	f.StandIns.Inbox.Close()
	require.Error(t, f.RunJob(t.Context(), notification.EmailJobName))
	inbox, err := standin.StartInbox()
	require.NoError(t, err)
	f.StandIns.Inbox, f.Mail.Config.Address = inbox, inbox.Address

	assert.Len(t, f.sendDueEmails(), 2, "the three failed e-mails are postponed")
	f.Clock.Advance(time.Minute)
	assert.Len(t, f.sendDueEmails(), 5)
}

func TestWorkerSendsEmailScheduledWhileRedisWasDown(t *testing.T) {
	t.Parallel()
	redisServer := miniredis.RunT(t)
	redisClient, err := jobs.NewRedisClient("redis://" + redisServer.Addr())
	require.NoError(t, err)
	t.Cleanup(func() { _ = redisClient.Close() })
	server := apptest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Redis = redisClient })
	f := fixture{server, server.NewStudent(), t}
	redisServer.SetError("ERR unavailable")
	f.notifyUser(notification.KindApplication, "Vendeur", "")
	redisServer.SetError("")

	ctx, stopWorker := context.WithCancel(t.Context())
	workerResult := make(chan error)
	go func() { workerResult <- server.RunWorker(ctx) }()

	assert.Eventually(t, func() bool { return len(f.StandIns.Inbox.ListMessages("")) == 1 }, 30*time.Second, 50*time.Millisecond)
	stopWorker()
	require.NoError(t, <-workerResult)
}
