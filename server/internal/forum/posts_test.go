package forum_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/forum/forumtest"
	"jalon.app/server/internal/notification"
)

func TestRepliesArePagedOldestFirst(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Réviser le TOEIC")
	for index := range 22 {
		forumtest.CreatePost(server.Reader, thread, fmt.Sprint(index))
	}

	firstPage := apptest.Decode[api.PostPage](server.Reader.Get(forumtest.GetPath(thread) + "/posts"))
	secondPage := apptest.Decode[api.PostPage](server.Reader.Get(forumtest.GetPath(thread) + "/posts?cursor=" + *firstPage.NextCursor))

	assert.Equal(t, "0", firstPage.Items[0].Body)
	require.Len(t, secondPage.Items, 2)
	assert.Equal(t, "20", secondPage.Items[0].Body)
}

func TestParallelRepliesAreAllCounted(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Réviser le TOEIC")

	apptest.RunInParallel(8, func(int) { server.Reader.Post(forumtest.GetPath(thread)+"/posts", apptest.Object{"body": "Merci"}) })

	assert.Equal(t, 8, forumtest.ReloadThread(server.Reader, thread).ReplyCount)
}

func TestReplyIsPublishedToTheThreadTopic(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Réviser le TOEIC")
	socket := server.Editor.OpenSocket("threads/" + thread.ID.String())

	forumtest.CreatePost(server.Reader, thread, "Merci")

	assert.Equal(t, "threads/"+thread.ID.String(), socket.ReadTopic())
}

func TestOnlyANewReplyOfAnotherUserNotifiesTheAuthor(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Réviser le TOEIC")

	forumtest.CreatePost(server.Author, thread, "Je précise")
	post := forumtest.CreatePost(server.Reader, thread, "Merci")
	server.Reader.Put("/posts/"+post.ID.String(), apptest.Object{"body": "Merci bien"}).RequireSuccess()

	notifications := server.ListNotifications(server.Author)
	require.Len(t, notifications, 1)
	assert.Equal(t, notification.KindReply, notifications[0].Kind)
	assert.Equal(t, thread.ID, notifications[0].TargetID)
}

func TestOnlyTheAuthorChangesAReply(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	path := "/posts/" + forumtest.CreatePost(server.Reader, server.CreateThread("Réviser le TOEIC"), "Merci").ID.String()

	server.Author.Put(path, apptest.Object{"body": "Autre"}).RequireProblem(http.StatusNotFound, "notFound")
	server.Author.Delete(path).RequireProblem(http.StatusNotFound, "notFound")
}

func TestAcceptingAReplyReplacesThePreviousAnswer(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Réviser le TOEIC")

	for _, body := range []string{"Première", "Seconde"} {
		post := forumtest.CreatePost(server.Reader, thread, body)
		server.Author.Put(forumtest.GetPath(thread)+"/accepted-post", apptest.Object{"postId": post.ID}).RequireSuccess()
	}

	assert.Equal(t, "Seconde", forumtest.ReloadThread(server.Reader, thread).AcceptedPost.Body)
}

func TestReplyOfAnotherThreadCannotBeAccepted(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	post := forumtest.CreatePost(server.Reader, server.CreateThread("Autre sujet"), "Merci")

	server.Author.Put(forumtest.GetPath(server.CreateThread("Réviser le TOEIC"))+"/accepted-post", apptest.Object{"postId": post.ID}).
		RequireProblem(http.StatusUnprocessableEntity, "validationFailed")
}

func TestDeletingTheAcceptedReplyUpdatesTheThread(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Réviser le TOEIC")
	post := forumtest.CreatePost(server.Reader, thread, "Merci")
	server.Author.Put(forumtest.GetPath(thread)+"/accepted-post", apptest.Object{"postId": post.ID}).RequireSuccess()

	server.Reader.Delete("/posts/" + post.ID.String()).RequireSuccess()

	actual := forumtest.ReloadThread(server.Reader, thread)
	assert.Nil(t, actual.AcceptedPostID)
	assert.Zero(t, actual.ReplyCount)
}
