package forum_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/forum/forumtest"
)

func TestThreadShowsItsAuthorAsFirstNameAndInitial(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Réviser le TOEIC")

	actual := forumtest.ReloadThread(server.Reader, thread)

	assert.Equal(t, "Inès M.", *actual.AuthorName)
	assert.Equal(t, "Anglais", actual.SubjectName)
}

func TestThreadInputOutsideTheLimitsIsRefused(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	for _, invalid := range []struct {
		field string
		value any
	}{
		{"title", "abcd"}, {"title", "  ab    "}, {"title", strings.Repeat("é", 121)},
		{"body", "123456789"}, {"body", "court          "}, {"body", strings.Repeat("é", 5001)},
		{"imageUrls", []string{"a", "b", "c", "d"}},
		{"imageUrls", []string{server.Reader.UploadImage(api.MediaVisibilityPublic)}},
	} {
		input := server.NewThreadInput("Titre valide")
		input[invalid.field] = invalid.value

		refusal := server.Author.Post("/threads", input).RequireProblem(http.StatusUnprocessableEntity, "validationFailed")

		assert.Equal(t, invalid.field, (*refusal.Errors)[0].Field)
	}
	assert.Zero(t, server.CountRows("threads"))
}

func TestTitleLengthCountsCodePoints(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	title := strings.Repeat("𝛑", 120)

	assert.Equal(t, title, server.CreateThread(title).Title)
}

func TestPostingNeedsAcceptedTerms(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	require.NoError(t, server.Accounts.Update(t.Context(), server.Author.User, map[string]any{"terms_accepted_at": nil}))

	server.Author.Post("/threads", server.NewThreadInput("Titre valide")).RequireProblem(http.StatusForbidden, "profileIncomplete")
}

func TestAuthorEditsTheThread(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Premier titre")

	edited := apptest.Decode[api.Thread](server.Author.Put(forumtest.GetPath(thread), server.NewThreadInput("Second titre")))

	assert.NotNil(t, edited.EditedAt)
	assert.Equal(t, []string{"Second titre"}, server.ListTitles("query=second"))
}

func TestOnlyTheAuthorChangesAThread(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	path := forumtest.GetPath(server.CreateThread("Premier titre"))

	server.Reader.Put(path, server.NewThreadInput("Second titre")).RequireProblem(http.StatusNotFound, "notFound")
	server.Reader.Put(path+"/accepted-post", apptest.Object{}).RequireProblem(http.StatusNotFound, "notFound")
	server.Reader.Delete(path).RequireProblem(http.StatusNotFound, "notFound")
}

func TestEditKeepsTheImageOrderAndDeletesDroppedFiles(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	var urls []string
	for range 3 {
		urls = append(urls, server.Author.UploadImage(api.MediaVisibilityPublic))
	}
	thread := server.CreateThread("Trois photos", urls...)

	edited := apptest.Decode[api.Thread](server.Author.Put(forumtest.GetPath(thread), server.NewThreadInput("Deux photos", urls[2], urls[0])))

	assert.Equal(t, []string{urls[2], urls[0]}, edited.ImageUrls)
	server.Reader.Get(urls[1]).RequireProblem(http.StatusNotFound, "notFound")
}

func TestF1RepeatedVoteAndReportCountOnce(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Réviser le TOEIC")

	for range 3 {
		server.Reader.Put(forumtest.GetPath(thread)+"/vote", apptest.Object{"hasVoted": true}).RequireSuccess()
		forumtest.SendReport(server.Reader, "thread", thread.ID, "spam").RequireSuccess()
	}

	actual := forumtest.ReloadThread(server.Reader, thread)
	assert.Equal(t, 1, actual.Upvotes)
	assert.True(t, actual.HasVoted)
	assert.Equal(t, 1, actual.ReportCount)
	assert.Equal(t, []string{"Réviser le TOEIC"}, server.ListTitles(""))
}

func TestParallelVotesAreAllCounted(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	thread := server.CreateThread("Réviser le TOEIC")
	voters := []*apptest.Client{server.Reader, server.Editor, server.NewStudent(), server.NewStudent()}

	apptest.RunInParallel(12, func(index int) {
		voters[index%len(voters)].Put(forumtest.GetPath(thread)+"/vote", apptest.Object{"hasVoted": true})
	})

	assert.Equal(t, 4, forumtest.ReloadThread(server.Author, thread).Upvotes)
}

func TestVoteOnAReplyCanBeWithdrawn(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	path := "/posts/" + forumtest.CreatePost(server.Author, server.CreateThread("Réviser le TOEIC"), "Merci").ID.String() + "/vote"
	server.Editor.Put(path, apptest.Object{"hasVoted": true}).RequireSuccess()
	server.Reader.Put(path, apptest.Object{"hasVoted": true}).RequireSuccess()

	server.Reader.Put(path, apptest.Object{"hasVoted": false}).RequireSuccess()
	actual := apptest.Decode[api.VoteResult](server.Reader.Put(path, apptest.Object{"hasVoted": false}))

	assert.Equal(t, api.VoteResult{Upvotes: 1, HasVoted: false}, actual)
}
