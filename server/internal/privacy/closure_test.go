package privacy_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"jalon.app/server/internal/apptest"
)

func submitDeletionForm(server *apptest.Server, form url.Values) string {
	client := server.NewClient("").WithHeader("Content-Type", "application/x-www-form-urlencoded")
	return string(client.Post("/delete-account?language=en", []byte(form.Encode())).RequireSuccess().Body)
}

func TestAcceptance12DeletedAccountIsSignedOutAndReportedAsClosed(t *testing.T) {
	server := apptest.NewServer(t)
	student := server.NewStudent()

	student.WithIdempotencyKey("deletion").Delete("/me").RequireSuccess()

	student.Get("/me").RequireProblem(http.StatusForbidden, "accountClosed")
	signInWithCode(server, student.User.Email).RequireProblem(http.StatusForbidden, "accountClosed")
}

func TestClosureUnpublishesOffersAndListings(t *testing.T) {
	f := newFixture(t)

	f.user.Delete("/me").RequireSuccess()

	assert.Equal(t, []string{"Analyst"}, f.listStrings("SELECT title FROM offers WHERE state = 'published'"))
	assert.Equal(t, []string{"Studio"}, f.listStrings("SELECT title FROM housing_listings WHERE state = 'published'"))
}

func TestClosureHidesApplicationsFromTheRecruiter(t *testing.T) {
	f := newFixture(t)
	applicantsPath := "/offers/" + f.listStrings("SELECT id('other offer')::text")[0] + "/applications"
	assert.Contains(t, string(f.other.Get(applicantsPath).RequireSuccess().Body), "Marker")

	f.user.Delete("/me").RequireSuccess()

	assert.NotContains(t, string(f.other.Get(applicantsPath).RequireSuccess().Body), "Marker")
}

func TestErasePostsRemovesOnlyTheUsersForumText(t *testing.T) {
	f := newFixture(t)

	f.user.Delete("/me?erasePosts=true").RequireSuccess()

	assert.Equal(t, []string{"Another question"}, f.listStrings("SELECT title FROM threads"))
	assert.Equal(t, []string{"Another reply"}, f.listStrings("SELECT body FROM posts"))
}

func TestDeletionPageClosesTheAccountWithAMailedCode(t *testing.T) {
	f := newFixture(t)
	email := f.user.User.Email
	submitDeletionForm(f.Server, url.Values{"email": {" " + email}})

	page := submitDeletionForm(f.Server, url.Values{"email": {email}, "code": {getLastCode(f.Server, email)}, "erasePosts": {"true"}})

	assert.Contains(t, page, "Your account is closed")
	f.user.Get("/me").RequireProblem(http.StatusForbidden, "accountClosed")
	assert.Equal(t, 1, f.CountRows("posts"))
}

func TestDeletionPageKeepsTheAccountOnAWrongCode(t *testing.T) {
	server := apptest.NewServer(t)
	student := server.NewStudent()

	page := submitDeletionForm(server, url.Values{"email": {student.User.Email}, "code": {"000000"}})

	assert.Contains(t, page, "That code is wrong")
	student.Get("/me").RequireSuccess()
}

func TestDeletionPageRevealsAMissingAccountOnlyAfterAValidCode(t *testing.T) {
	server := apptest.NewServer(t)
	email := "nobody@example.com"

	codePage := submitDeletionForm(server, url.Values{"email": {email}})
	resultPage := submitDeletionForm(server, url.Values{"email": {email}, "code": {getLastCode(server, email)}})

	assert.Contains(t, codePage, "6-digit code sent to nobody@example.com")
	assert.Contains(t, resultPage, "No Jalon account uses this address")
}

func TestDeletionPageShowsAnInvalidAddressAsText(t *testing.T) {
	page := submitDeletionForm(apptest.NewServer(t), url.Values{"email": {`"><b>`}})

	assert.Contains(t, page, "This e-mail address is not valid")
	assert.NotContains(t, page, "<b>")
}
