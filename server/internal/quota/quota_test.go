package quota_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/forum/forumtest"
)

// setWriteCount replaces today's count of the writes of kind that Author has already made.
func setWriteCount(t *testing.T, server *forumtest.Forum, kind string, writeCount int) {
	update := server.Query().Table("daily_write_counts").Where("user_id = ? AND kind = ?", server.Author.User.ID, kind).Update("write_count", writeCount)
	require.NoError(t, update.Error)
	require.EqualValues(t, 1, update.RowsAffected)
}

func TestThreadLimitHoldsUnderParallelRequests(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	server.CreateThread("Premier sujet")
	setWriteCount(t, server, "threads", 48)
	statuses := make([]int, 4)

	apptest.RunInParallel(len(statuses), func(index int) {
		statuses[index] = server.Author.Post("/threads", server.NewThreadInput("Autre sujet")).Status
	})

	assert.ElementsMatch(t, []int{201, 201, 422, 422}, statuses)
}

func TestDeletingAThreadFreesNoQuota(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Premier sujet")
	setWriteCount(t, server, "threads", 50)

	server.Author.Delete(forumtest.GetPath(thread)).RequireSuccess()

	refusal := server.Author.Post("/threads", server.NewThreadInput("Autre sujet")).RequireProblem(http.StatusUnprocessableEntity, "tooManyThreads")
	assert.EqualValues(t, 50, (*refusal.Parameters)["max"])
}

func TestReplyLimitResetsAtParisMidnight(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Premier sujet")
	forumtest.CreatePost(server.Author, thread, "Je précise")
	setWriteCount(t, server, "posts", 500)
	path, input := forumtest.GetPath(thread)+"/posts", apptest.Object{"body": "Encore"}

	server.Clock.Set("2027-01-11T22:59:59Z")
	server.Author.Post(path, input).RequireProblem(http.StatusUnprocessableEntity, "tooManyPosts")
	server.Clock.Set("2027-01-11T23:00:00Z")
	server.Author.Post(path, input).RequireSuccess()
}

func TestReportLimitRefusesOnlyANewReport(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Premier sujet")
	reported, other := forumtest.CreatePost(server.Reader, thread, "Publicité"), forumtest.CreatePost(server.Reader, thread, "Encore")
	forumtest.SendReport(server.Author, "post", reported.ID, "spam").RequireSuccess()
	setWriteCount(t, server, "reports", 100)

	forumtest.SendReport(server.Author, "post", reported.ID, "spam").RequireSuccess()
	forumtest.SendReport(server.Author, "post", other.ID, "spam").RequireProblem(http.StatusUnprocessableEntity, "tooManyReports")
}
