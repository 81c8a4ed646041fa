package messaging_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/housing/housingtest"
)

func TestMessageWithoutRecipientGoesToPublisher(t *testing.T) {
	f := newFixture(t)

	f.Student.Post("/messages", apptest.Object{"listingId": f.listing.ID, "body": " <b>Bonjour</b> "}).RequireSuccess()

	assert.Equal(t, []string{"<b>Bonjour</b>"}, f.listBodies(f.Publisher, f.Student))
}

func TestReplySortsAfterMessageDespiteEarlierClock(t *testing.T) {
	f := newFixture(t)
	f.Clock.Advance(time.Minute)
	f.sendMessage(f.Student, f.Publisher, "Question")
	f.Clock.Advance(-time.Second)

	f.sendMessage(f.Publisher, f.Student, "Answer")

	assert.Equal(t, []string{"Answer", "Question"}, f.listBodies(f.Student, f.Publisher))
}

func TestResentMessageIsStoredOnce(t *testing.T) {
	f := newFixture(t)

	apptest.RunInParallel(4, func(int) { f.sendMessage(f.Student.WithIdempotencyKey("write-1"), f.Publisher, "Bonjour") })

	assert.Equal(t, 1, f.CountRows("messages"))
}

func TestCrossingMessagesLeaveLatestInBothInboxes(t *testing.T) {
	f := newFixture(t)
	f.sendMessage(f.Student, f.Publisher, "Bonjour")
	users := []*apptest.Client{f.Student, f.Publisher}

	apptest.RunInParallel(8, func(index int) { f.sendMessage(users[index%2], users[1-index%2], "Encore") })

	messages := f.listMessages(f.Student, f.Publisher, "").Items
	assert.Len(t, messages, 9)
	for _, user := range users {
		assert.Equal(t, messages[0].ID, listInbox(user, "").Items[0].LastMessage.ID)
	}
}

func TestBlankOrOversizedMessageIsRefused(t *testing.T) {
	f := newFixture(t)

	f.postMessage(f.Student, f.Publisher, " \n ").RequireProblem(http.StatusUnprocessableEntity, "validationFailed")
	f.postMessage(f.Student, f.Publisher, strings.Repeat("é", 1001)).RequireProblem(http.StatusUnprocessableEntity, "validationFailed")
	f.postMessage(f.Student, f.Publisher, strings.Repeat("🏠", 1000)).RequireSuccess()
}

func TestConversationStartsOnlyTowardPublisher(t *testing.T) {
	f := newFixture(t)

	f.postMessage(f.Publisher, f.Student, "Bonjour").RequireProblem(http.StatusNotFound, "notFound")
	f.postMessage(f.NewStudent(), f.Student, "Bonjour").RequireProblem(http.StatusNotFound, "notFound")
	f.postMessage(f.Publisher, f.Publisher, "Bonjour").RequireProblem(http.StatusNotFound, "notFound")
}

func TestClosedListingKeepsConversationsAndStartsNone(t *testing.T) {
	f := newFixture(t)
	f.sendMessage(f.Student, f.Publisher, "Bonjour")

	f.Publisher.Post("/housing-listings/"+f.listing.ID.String()+"/close", nil).RequireSuccess()

	f.postMessage(f.Student, f.Publisher, "Merci").RequireSuccess()
	f.postMessage(f.NewStudent(), f.Publisher, "Bonjour").RequireProblem(http.StatusConflict, "listingUnavailable")
	f.NewStudent().Get(f.getPath(f.Publisher)).RequireProblem(http.StatusNotFound, "notFound")
}

func TestBlockStopsMessagesBothWays(t *testing.T) {
	f := newFixture(t)
	f.sendMessage(f.Student, f.Publisher, "Bonjour")

	blockUser(f.Publisher, f.Student)

	f.postMessage(f.Student, f.Publisher, "Encore").RequireProblem(http.StatusConflict, "recipientUnavailable")
	f.postMessage(f.Publisher, f.Student, "Encore").RequireProblem(http.StatusConflict, "recipientBlocked")
	assert.Equal(t, api.ConversationStatusUnavailable, f.getConversation(f.Student, f.Publisher).Status)
	assert.Equal(t, api.ConversationStatusBlocked, f.getConversation(f.Publisher, f.Student).Status)
}

func TestClosedAccountHasNoNameAndReceivesNothing(t *testing.T) {
	f := newFixture(t)
	f.sendMessage(f.Student, f.Publisher, "Bonjour")

	assert.NoError(t, f.Query().Model(f.Student.User).Update("deletion_requested_at", f.Now()).Error)

	assert.Nil(t, f.getConversation(f.Publisher, f.Student).ParticipantName)
	f.postMessage(f.Publisher, f.Student, "Bonjour").RequireProblem(http.StatusConflict, "recipientUnavailable")
}

func TestFiftyFirstConversationWaitsADay(t *testing.T) {
	f := newFixture(t)
	for range 50 {
		f.sendMessage(f.Student, f.Publisher, "Bonjour")
		f.listing = f.PublishListing(nil)
	}

	f.postMessage(f.Student, f.Publisher, "Bonjour").RequireProblem(http.StatusUnprocessableEntity, "tooManyConversations")
	f.Clock.Advance(24 * time.Hour)
	f.postMessage(f.Student, f.Publisher, "Bonjour").RequireSuccess()
}

func TestOnlyRecipientCanReportMessage(t *testing.T) {
	f := newFixture(t)
	message := f.sendMessage(f.Student, f.Publisher, "Bonjour")

	housingtest.Report(f.NewStudent(), "message", message.ID).RequireProblem(http.StatusNotFound, "notFound")
	housingtest.Report(f.Publisher, "message", message.ID).RequireSuccess()

	assert.Equal(t, 1, f.CountRows("moderation_entries"))
}

func TestRemovedMessageLosesItsText(t *testing.T) {
	f := newFixture(t)
	message := f.sendMessage(f.Student, f.Publisher, "Bonjour")
	housingtest.Report(f.Publisher, "message", message.ID).RequireSuccess()

	f.Decide("message", message.ID, "remove").RequireSuccess()

	actual := listInbox(f.Publisher, "").Items[0].LastMessage
	assert.True(t, actual.IsRemoved)
	assert.Empty(t, actual.Body)
}
