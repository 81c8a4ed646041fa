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

func suspendUser(server *forumtest.Forum, client *apptest.Client) *apptest.Response {
	return server.Editor.Post("/moderation/suspensions", apptest.Object{"userId": client.User.ID, "reason": "Insultes"})
}

func TestFormatPublicName(t *testing.T) {
	for displayName, expected := range map[string]string{
		"Inès Marchal": "Inès M.", "Jean de la éparre": "Jean É.", "Yanis": "Yanis", "ines@example.com": "I.", " ": "",
	} {
		assert.Equal(t, expected, moderation.FormatPublicName(displayName))
	}
}

func TestBlockHidesThreadsUntilUnblocked(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	server.CreateThread("Réviser le TOEIC")
	path := "/blocks/" + server.Author.User.ID.String()

	server.Reader.Put(path, nil).RequireSuccess()
	assert.Empty(t, server.ListTitles(""))
	assert.Empty(t, server.ListTitles("query=toeic"))

	server.Reader.Delete(path).RequireSuccess()
	assert.Len(t, server.ListTitles(""), 1)
}

func TestRepliesOfABlockedUserAreNeitherShownNorAnnounced(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Réviser le TOEIC")
	server.Author.Put("/blocks/"+server.Reader.User.ID.String(), nil).RequireSuccess()

	forumtest.CreatePost(server.Reader, thread, "Merci")

	assert.Empty(t, forumtest.ListPosts(server.Author, thread))
	assert.Empty(t, server.ListNotifications(server.Author))
	assert.Len(t, forumtest.ListPosts(server.Editor, thread), 1)
}

func TestBlockListHoldsOnlyTheCallersBlocks(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	server.Reader.Put("/blocks/"+server.Author.User.ID.String(), nil).RequireSuccess()

	blockedUsers := apptest.Decode[api.RestrictedUserPage](server.Reader.Get("/blocks")).Items

	require.Len(t, blockedUsers, 1)
	assert.Equal(t, "Inès M.", blockedUsers[0].Name)
	assert.Empty(t, apptest.Decode[api.RestrictedUserPage](server.Author.Get("/blocks")).Items)
}

func TestBlockingOneselfIsRefused(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	server.Reader.Put("/blocks/"+server.Reader.User.ID.String(), nil).RequireProblem(http.StatusUnprocessableEntity, "cannotBlockSelf")
}

func TestSuspensionRefusesTheUserAtOnce(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	suspendUser(server, server.Author).RequireSuccess()

	server.Author.Get("/threads").RequireProblem(http.StatusForbidden, "accountSuspended")
	assert.Len(t, apptest.Decode[api.RestrictedUserPage](server.Editor.Get("/moderation/suspensions")).Items, 1)
	assert.Equal(t, "Insultes", listAuditEntries(server)[0].Reason)
}

func TestReinstatedUserNeedsANewSession(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	suspendUser(server, server.Author).RequireSuccess()

	server.Editor.Delete("/moderation/suspensions/" + server.Author.User.ID.String()).RequireSuccess()

	server.Author.Get("/threads").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	token, err := server.Sessions.Create(t.Context(), server.Author.User.ID)
	require.NoError(t, err)
	server.NewClient(token).Get("/threads").RequireSuccess()
}

func TestEditorCannotBeSuspended(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	suspendUser(server, server.Editor).RequireProblem(http.StatusUnprocessableEntity, "cannotSuspendEditor")
}
