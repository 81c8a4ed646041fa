package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/forum/forumtest"
	"jalon.app/server/internal/housing/housingtest"
	"jalon.app/server/internal/offer/offertest"
)

// queueItem puts one item in the queue, and returns its ID and its author.
type queueItem func(f housingtest.Fixture) (uuid.UUID, *apptest.Client)

func submitOffer(f housingtest.Fixture) (uuid.UUID, *apptest.Client) {
	return offertest.Submit(f.Publisher, nil).ID, f.Publisher
}

func reportOffer(f housingtest.Fixture) (uuid.UUID, *apptest.Client) {
	id := offertest.Publish(f.Server, f.Publisher, nil).ID
	housingtest.Report(f.Student, "offer", id).RequireSuccess()
	return id, f.Publisher
}

func submitListing(f housingtest.Fixture) (uuid.UUID, *apptest.Client) {
	return f.CreateListing(nil).ID, f.Publisher
}

func reportListing(f housingtest.Fixture) (uuid.UUID, *apptest.Client) {
	id := f.PublishListing(nil).ID
	housingtest.Report(f.Student, "housing", id).RequireSuccess()
	return id, f.Publisher
}

func reportMessage(f housingtest.Fixture) (uuid.UUID, *apptest.Client) {
	id := apptest.Decode[api.Message](f.Student.Post("/messages", apptest.Object{"listingId": f.PublishListing(nil).ID, "body": "Bonjour"})).ID
	housingtest.Report(f.Publisher, "message", id).RequireSuccess()
	return id, f.Student
}

func requestRecruiterAccount(f housingtest.Fixture) (uuid.UUID, *apptest.Client) {
	input := apptest.Object{"companyName": "Orvelle", "siret": "73282932000074"}
	return apptest.Decode[api.RecruiterRequest](f.Student.Post("/recruiter-requests", input)).ID, f.Student
}

func TestADecisionSettlesEachTypeOfItemOnce(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		targetType string
		queueItem  queueItem
		decisions  []string
	}{
		{"offer", submitOffer, []string{"publish", "reject"}},
		{"offer", reportOffer, []string{"restore", "remove"}},
		{"housing", submitListing, []string{"publish", "reject"}},
		{"housing", reportListing, []string{"restore", "remove"}},
		{"message", reportMessage, []string{"remove"}},
		{"recruiterRequest", requestRecruiterAccount, []string{"publish", "reject"}},
	} {
		for _, decision := range testCase.decisions {
			t.Run(testCase.targetType+"/"+decision, func(t *testing.T) {
				t.Parallel()
				f := housingtest.NewFixture(apptest.NewServer(t))
				id, author := testCase.queueItem(f)
				require.Len(t, apptest.Decode[api.ModerationQueuePage](f.Editor.Get("/moderation/queue")).Items, 1)

				f.Decide(testCase.targetType, id, decision).RequireSuccess()

				assert.Zero(t, f.CountRows("moderation_entries"))
				notification := apptest.Decode[api.NotificationPage](author.Get("/notifications")).Items[0]
				assert.Equal(t, id, notification.TargetID)
				assert.Equal(t, decision, notification.Outcome)
				auditEntry := apptest.Decode[api.AuditEntryPage](f.Editor.Get("/moderation/audit-log")).Items[0]
				assert.Equal(t, id, auditEntry.TargetID)
				assert.EqualValues(t, decision, auditEntry.Action)
				f.Decide(testCase.targetType, id, decision).RequireProblem(http.StatusConflict, "decisionNotApplicable")
			})
		}
	}
}

func TestNotificationAboutAReplyNamesItsThread(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Réviser le TOEIC")

	server.SendDecision("post", forumtest.CreatePost(server.Reader, thread, "Publicité").ID, "remove", "Hors sujet").RequireSuccess()

	notifications := apptest.Decode[api.NotificationPage](server.Reader.Get("/notifications")).Items
	require.Len(t, notifications, 1)
	assert.Equal(t, &thread.ID, notifications[0].ThreadID)
}
