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
)

func TestTwoReportsQueueAThreadWithoutHidingIt(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	server.ReportAsNewUsers("thread", server.CreateThread("Sujet douteux").ID, "spam", "spam")

	assert.Equal(t, []string{"Sujet douteux"}, server.ListTitles(""))
	assert.Equal(t, api.ModerationCauseReported, server.GetQueue().Items[0].Cause)
}

func TestThirdReportHidesAThreadAndQueuesIt(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Sujet douteux")

	server.ReportAsNewUsers("thread", thread.ID, "fraud", "fraud", "spam")

	assert.Empty(t, server.ListTitles(""))
	assert.Empty(t, server.ListTitles("query=douteux"))
	queue := server.GetQueue()
	require.Len(t, queue.Items, 1)
	assert.Equal(t, api.ModerationCauseHidden, queue.Items[0].Cause)
	assert.Equal(t, "Sujet douteux", queue.Items[0].Title)
	assert.Equal(t, []api.ReportReasonCount{{Reason: "fraud", Count: 2}, {Reason: "spam", Count: 1}}, queue.Items[0].Reasons)
}

func TestHiddenThreadIsReadableOnlyByItsAuthorAndEditors(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Sujet douteux")

	server.ReportAsNewUsers("thread", thread.ID, "spam", "spam", "spam")

	server.Reader.Get(forumtest.GetPath(thread)).RequireProblem(http.StatusNotFound, "notFound")
	server.Reader.Get(forumtest.GetPath(thread)+"/posts").RequireProblem(http.StatusNotFound, "notFound")
	assert.Equal(t, api.ForumStateHidden, forumtest.ReloadThread(server.Author, thread).State)
	assert.Equal(t, api.ForumStateHidden, forumtest.ReloadThread(server.Editor, thread).State)
}

func TestEditingAHiddenThreadKeepsItHidden(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Sujet douteux")
	server.ReportAsNewUsers("thread", thread.ID, "spam", "spam", "spam")

	server.Author.Put(forumtest.GetPath(thread), server.NewThreadInput("Sujet anodin")).RequireSuccess()

	assert.Empty(t, server.ListTitles(""))
}

func TestParallelReportsHideAReply(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Réviser le TOEIC")
	post := forumtest.CreatePost(server.Reader, thread, "Réponse douteuse")
	reporters := []*apptest.Client{server.Author, server.NewStudent(), server.NewStudent()}

	apptest.RunInParallel(9, func(index int) { forumtest.SendReport(reporters[index%3], "post", post.ID, "spam") })

	assert.Empty(t, forumtest.ListPosts(server.Author, thread))
	assert.Zero(t, forumtest.ReloadThread(server.Author, thread).ReplyCount)
	assert.Equal(t, 3, server.GetQueue().Items[0].ReportCount)
}

func TestReportOfAnUnknownItemStoresNothing(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	forumtest.SendReport(server.Reader, "thread", uuid.New(), "spam").RequireProblem(http.StatusNotFound, "notFound")

	assert.Zero(t, server.CountRows("reports"))
}

func TestReportersOfARestoredThreadCannotHideItAgain(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Sujet douteux")
	reporters := server.ReportAsNewUsers("thread", thread.ID, "spam", "spam", "spam")
	server.SendDecision("thread", thread.ID, "restore", "").RequireSuccess()

	for _, reporter := range reporters {
		forumtest.SendReport(reporter, "thread", thread.ID, "spam").RequireSuccess()
	}

	assert.Zero(t, forumtest.ReloadThread(server.Reader, thread).ReportCount)
	assert.Empty(t, server.GetQueue().Items)
}

func TestThreeNewReportersHideARestoredThread(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Sujet douteux")
	server.ReportAsNewUsers("thread", thread.ID, "spam", "spam", "spam")
	server.SendDecision("thread", thread.ID, "restore", "").RequireSuccess()

	server.ReportAsNewUsers("thread", thread.ID, "spam", "spam")
	require.Len(t, server.ListTitles(""), 1)
	server.ReportAsNewUsers("thread", thread.ID, "spam")

	assert.Empty(t, server.ListTitles(""))
}
