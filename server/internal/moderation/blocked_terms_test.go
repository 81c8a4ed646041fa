package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/forum/forumtest"
	"jalon.app/server/internal/moderation"
)

func TestBlockedTermsMatchWholeWordsWhateverTheSpelling(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	for text, expected := range map[string][]string{
		"Je vends un FAUX-DIPLOME !":       {"faux diplôme"},
		"Selling a leaked  exam, cheap":    {"leaked exam"},
		"Les députés et leur dispute":      {},
		"A computer course in Scunthorpe.": {},
	} {
		actual, err := moderation.FindBlockedTerms(t.Context(), server.DB, text)

		require.NoError(t, err)
		assert.ElementsMatch(t, expected, actual, text)
	}
}

func TestThreadWithABlockedTermWaitsInTheQueue(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Cherche faux diplôme")

	assert.Equal(t, api.ForumStateHidden, thread.State)
	assert.Empty(t, server.ListTitles(""))
	assert.Equal(t, []string{"faux diplôme"}, server.GetQueue().Items[0].BlockedTerms)
}

func TestEditThatAddsABlockedTermHidesTheReply(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Réviser le TOEIC")
	post := forumtest.CreatePost(server.Reader, thread, "Merci")

	server.Reader.Put("/posts/"+post.ID.String(), apptest.Object{"body": "Ta gueule"}).RequireSuccess()

	assert.Empty(t, forumtest.ListPosts(server.Author, thread))
	assert.Equal(t, api.ForumStateHidden, forumtest.ListPosts(server.Reader, thread)[0].State)
}

func TestHeldReplyIsAnnouncedOnceRestored(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	post := forumtest.CreatePost(server.Reader, server.CreateThread("Usage de faux"), "Un faux diplôme est un délit.")
	require.Empty(t, server.ListNotifications(server.Author))

	server.SendDecision("post", post.ID, "restore", "").RequireSuccess()

	assert.Len(t, server.ListNotifications(server.Author), 1)
}

func TestEditorChangesTheBlockedTerms(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	term := apptest.Decode[api.BlockedTerm](server.Editor.Post("/moderation/blocked-terms", apptest.Object{"term": "Argent facile"}))
	assert.Equal(t, api.ForumStateHidden, server.CreateThread("Argent facile ici").State)

	server.Editor.Delete("/moderation/blocked-terms/" + term.ID.String()).RequireSuccess()
	assert.Equal(t, api.ForumStateVisible, server.CreateThread("Argent facile ici").State)
	assert.Equal(t, "Argent facile", listAuditEntries(server)[0].Title)
}

func TestUnusableBlockedTermsAreRefused(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	server.Editor.Post("/moderation/blocked-terms", apptest.Object{"term": "Faux diplome"}).RequireProblem(http.StatusConflict, "blockedTermExists")
	server.Editor.Post("/moderation/blocked-terms", apptest.Object{"term": "?!"}).RequireProblem(http.StatusUnprocessableEntity, "blockedTermHasNoWord")
}
