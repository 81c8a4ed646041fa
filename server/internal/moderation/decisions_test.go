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
	"jalon.app/server/internal/moderation"
)

func listAuditEntries(server *forumtest.Forum) []api.AuditEntry {
	return apptest.Decode[api.AuditEntryPage](server.Editor.Get("/moderation/audit-log")).Items
}

func TestRemovalNotifiesTheAuthorWithTheReason(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	server.SendDecision("thread", server.CreateThread("Sujet douteux").ID, "remove", "Publicité").RequireSuccess()

	assert.Empty(t, server.ListTitles(""))
	notifications := server.ListNotifications(server.Author)
	require.Len(t, notifications, 1)
	assert.Equal(t, "remove", notifications[0].Outcome)
	assert.Equal(t, "Publicité", notifications[0].Reason)
}

func TestDecisionEntersTheAuditLog(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	server.SendDecision("thread", server.CreateThread("Sujet douteux").ID, "remove", "Publicité").RequireSuccess()

	entries := listAuditEntries(server)

	require.Len(t, entries, 1)
	assert.Equal(t, api.AuditActionRemove, entries[0].Action)
	assert.Equal(t, "Sujet douteux", entries[0].Title)
	assert.Equal(t, "Publicité", entries[0].Reason)
	assert.Equal(t, server.Editor.User.ID, entries[0].Editor.ID)
}

func TestPurgeErasesTheAuthorAndTitleFromTheAuditLog(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	server.SendDecision("thread", server.CreateThread("Sujet douteux").ID, "remove", "Publicité").RequireSuccess()

	require.NoError(t, server.Query().Delete(server.Author.User).Error)

	entry := listAuditEntries(server)[0]
	assert.Nil(t, entry.Author)
	assert.Empty(t, entry.Title)
}

func TestRemovalNeedsAReason(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	server.SendDecision("thread", server.CreateThread("Sujet douteux").ID, "remove", "  ").RequireProblem(http.StatusUnprocessableEntity, "validationFailed")
}

func TestSecondDecisionOnAnItemIsRefused(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Sujet douteux")
	server.ReportAsNewUsers("thread", thread.ID, "spam")
	server.SendDecision("thread", thread.ID, "remove", "Publicité").RequireSuccess()

	for _, decision := range []string{"restore", "remove", "publish"} {
		server.SendDecision("thread", thread.ID, decision, "Motif").RequireProblem(http.StatusConflict, "decisionNotApplicable")
	}
}

func TestRemovedThreadCannotBeEdited(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Sujet douteux")
	server.SendDecision("thread", thread.ID, "remove", "Publicité").RequireSuccess()

	server.Author.Put(forumtest.GetPath(thread), server.NewThreadInput("Sujet anodin")).RequireProblem(http.StatusConflict, "contentRemoved")
}

func TestQueueFiltersAndCountsByCategory(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Sujet douteux")
	server.ReportAsNewUsers("thread", thread.ID, "spam")
	server.ReportAsNewUsers("post", forumtest.CreatePost(server.Reader, thread, "Réponse douteuse").ID, "spam")

	forumPage := apptest.Decode[api.ModerationQueuePage](server.Editor.Get("/moderation/queue?category=forum"))
	offerPage := apptest.Decode[api.ModerationQueuePage](server.Editor.Get("/moderation/queue?category=offer"))

	assert.Len(t, forumPage.Items, 2)
	assert.Empty(t, offerPage.Items)
	assert.Equal(t, map[string]int{"forum": 2}, offerPage.Counts)
}

func TestQueueDropsAnEntryWhoseItemIsGone(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	require.NoError(t, server.ModerationQueue.Add(t.Context(), api.ModerationTargetTypeThread, uuid.New(), moderation.CauseReported))

	queue := server.GetQueue()

	assert.Empty(t, queue.Items)
	assert.Empty(t, queue.Counts)
}

func TestStudentsCannotModerate(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	for _, path := range []string{"queue", "audit-log", "suspensions", "blocked-terms"} {
		server.Reader.Get("/moderation/"+path).RequireProblem(http.StatusForbidden, "forbidden")
	}
	for _, path := range []string{"decisions", "suspensions", "blocked-terms"} {
		server.Reader.Post("/moderation/"+path, apptest.Object{}).RequireProblem(http.StatusForbidden, "forbidden")
	}
}
