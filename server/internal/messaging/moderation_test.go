package messaging_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/housing/housingtest"
)

func TestMessageWithABlockedTermIsDeliveredAndQueued(t *testing.T) {
	f := newFixture(t)
	f.sendMessage(f.Student, f.Publisher, "Bonjour")

	message := f.sendMessage(f.Publisher, f.Student, "Payez la caution par Mandat-Cash.")

	assert.Contains(t, f.listBodies(f.Student, f.Publisher), message.Body)
	queueItems := apptest.Decode[api.ModerationQueuePage](f.Editor.Get("/moderation/queue")).Items
	require.Len(t, queueItems, 1)
	assert.Equal(t, message.ID, queueItems[0].TargetID)
	assert.Equal(t, []string{"mandat cash"}, queueItems[0].BlockedTerms)
}

func TestSenderIsNotToldOfADismissedReport(t *testing.T) {
	f := newFixture(t)
	message := f.sendMessage(f.Student, f.Publisher, "Bonjour")
	housingtest.Report(f.Publisher, "message", message.ID).RequireSuccess()

	f.Decide("message", message.ID, "restore").RequireSuccess()

	assert.Empty(t, apptest.Decode[api.NotificationPage](f.Student.Get("/notifications")).Items)
}

func TestConversationHidesTheCoverOfARemovedListing(t *testing.T) {
	f := newFixture(t)
	f.listing = f.PublishListing(apptest.Object{"photoUrls": []string{f.Publisher.UploadImage(api.MediaVisibilityPublic)}})
	f.sendMessage(f.Student, f.Publisher, "Bonjour")
	require.NotNil(t, f.getConversation(f.Student, f.Publisher).Listing.PhotoURL)

	f.Decide("housing", f.listing.ID, "remove").RequireSuccess()

	assert.Nil(t, f.getConversation(f.Student, f.Publisher).Listing.PhotoURL)
}

func TestMessageNeedsAcceptedTerms(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.Accounts.Update(t.Context(), f.Student.User, map[string]any{"terms_accepted_at": nil}))

	f.postMessage(f.Student, f.Publisher, "Bonjour").RequireProblem(http.StatusForbidden, "profileIncomplete")
}
