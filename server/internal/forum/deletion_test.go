package forum_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/forum"
	"jalon.app/server/internal/forum/forumtest"
)

func TestDeletingAThreadDeletesWhatRefersToIt(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Réviser le TOEIC", server.Author.UploadImage(api.MediaVisibilityPublic))
	server.ReportAsNewUsers("post", forumtest.CreatePost(server.Reader, thread, "Merci").ID, "spam")
	server.ReportAsNewUsers("thread", thread.ID, "spam")

	server.Author.Delete(forumtest.GetPath(thread)).RequireSuccess()

	for _, table := range []string{"threads", "posts", "media", "reports", "moderation_entries", "notifications"} {
		assert.Zero(t, server.CountRows(table), table)
	}
}

func TestClosedAccountIsADeletedUserAtOnce(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Réviser le TOEIC")
	forumtest.CreatePost(server.Author, thread, "Je précise")

	require.NoError(t, server.Accounts.Update(t.Context(), server.Author.User, map[string]any{"deletion_requested_at": server.Now()}))

	for _, path := range []string{"/threads", forumtest.GetPath(thread), forumtest.GetPath(thread) + "/posts"} {
		body := string(server.Reader.Get(path).RequireSuccess().Body)
		assert.Contains(t, body, thread.ID.String(), path)
		assert.NotContains(t, body, "author", path)
	}
}

func TestPurgedUserLeavesTextWithoutImages(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Réviser le TOEIC", server.Author.UploadImage(api.MediaVisibilityPublic))
	server.Reader.Put("/blocks/"+server.Editor.User.ID.String(), nil).RequireSuccess()

	require.NoError(t, server.Query().Delete(server.Author.User).Error)

	actual := forumtest.ReloadThread(server.Reader, thread)
	assert.Equal(t, "Je cherche une méthode.", actual.Body)
	assert.Nil(t, actual.AuthorName)
	assert.Empty(t, actual.ImageUrls)
}

func TestEraseUserContentDeletesOnlyThatUsersThreadsAndPosts(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Réviser le TOEIC")
	forumtest.CreatePost(server.Reader, thread, "À effacer")
	forumtest.CreatePost(server.Author, thread, "À garder")
	server.Reader.Post("/threads", server.NewThreadInput("Sujet à effacer")).RequireSuccess()

	require.NoError(t, forum.EraseUserContent(t.Context(), server.ModerationQueue, server.Reader.User.ID))

	assert.Equal(t, []string{"Réviser le TOEIC"}, server.ListTitles(""))
	assert.Equal(t, 1, forumtest.ReloadThread(server.Author, thread).ReplyCount)
	assert.Equal(t, "À garder", forumtest.ListPosts(server.Author, thread)[0].Body)
}

func TestImagesOfADeletedThreadAreUnreachable(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	imageURL := server.Author.UploadImage(api.MediaVisibilityPublic)

	server.Author.Delete(forumtest.GetPath(server.CreateThread("Réviser le TOEIC", imageURL))).RequireSuccess()

	server.Reader.Get(imageURL).RequireProblem(http.StatusNotFound, "notFound")
}

func TestImagesOfARemovedThreadAreUnreachable(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	imageURL := server.Author.UploadImage(api.MediaVisibilityPublic)

	server.SendDecision("thread", server.CreateThread("Sujet douteux", imageURL).ID, "remove", "Image choquante").RequireSuccess()

	server.Reader.Get(imageURL).RequireProblem(http.StatusNotFound, "notFound")
}

func TestDeletingAThreadKeepsAnImageThatContentAdopted(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	imageURL := server.Editor.UploadImage(api.MediaVisibilityPublic)
	thread := apptest.Decode[api.Thread](server.Editor.Post("/threads", server.NewThreadInput("Nouvelle question", imageURL)))
	_, err := server.Media.Adopt(t.Context(), server.Editor.User.ID, imageURL)
	require.NoError(t, err)

	server.Editor.Delete(forumtest.GetPath(thread)).RequireSuccess()

	server.Reader.Get(imageURL).RequireSuccess()
}

func TestEraseUserContentDoesNotDeadlockWithADecision(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Sujet douteux")
	server.ReportAsNewUsers("thread", thread.ID, "spam")
	isErasureWaiting := func() bool {
		var waitingCount int64
		err := server.Query().Table("pg_stat_activity").Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&waitingCount).Error
		return err == nil && waitingCount > 0
	}
	erasureErrors := make(chan error, 1)

	require.NoError(t, server.DB.Transaction(t.Context(), func(ctx context.Context) error {
		editor := server.Editor.WithContext(ctx)
		// The vote locks the thread until this transaction ends.
		editor.Put(forumtest.GetPath(thread)+"/vote", apptest.Object{"hasVoted": true}).RequireSuccess()
		go func() {
			erasureErrors <- forum.EraseUserContent(t.Context(), server.ModerationQueue, server.Author.User.ID)
		}()
		require.Eventually(t, isErasureWaiting, time.Minute, 10*time.Millisecond)
		editor.Post("/moderation/decisions", apptest.Object{"targetType": "thread", "targetId": thread.ID, "decision": "restore"}).RequireSuccess()
		return nil
	}))

	require.NoError(t, <-erasureErrors)
	assert.Zero(t, server.CountRows("threads"))
}
