package application_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/offer"
	"jalon.app/server/internal/offer/offertest"
)

type fixture struct {
	*apptest.Server
	t                  *testing.T
	recruiter, student *apptest.Client
	offerID            uuid.UUID
	offerPath, cvPath  string
	input              apptest.Object
}

func newFixture(t *testing.T) fixture {
	server := apptest.NewServer(t)
	f := fixture{Server: server, t: t, recruiter: server.NewUser(api.RoleRecruiter), student: server.NewStudent()}
	offerID := offertest.Publish(server, f.recruiter, nil).ID
	cvID := apptest.Decode[api.Cv](f.student.Post("/cvs", offertest.NewCVInput())).ID
	f.offerID, f.offerPath, f.cvPath = offerID, "/offers/"+offerID.String(), "/cvs/"+cvID.String()
	f.input = apptest.Object{"offerId": offerID, "cvId": cvID, "message": "Bonjour"}
	return f
}

// sendApplication returns the path of the new application.
func (f fixture) sendApplication() string {
	return "/applications/" + apptest.Decode[api.Application](f.student.Post("/applications", f.input)).ID.String()
}

func (f fixture) listApplicants() []api.Application {
	return apptest.Decode[api.ApplicationPage](f.recruiter.Get(f.offerPath + "/applications")).Items
}

func (f fixture) listNotifications(client *apptest.Client) (entries []string) {
	require.NoError(f.t, f.Query().Table("notifications").Where("user_id = ? AND kind <> 'moderationDecision'", client.User.ID).
		Order("id").Pluck("btrim(kind || ' ' || outcome)", &entries).Error)
	return entries
}

func TestAcceptance10TheRecruiterSeesTheOneApplicationAndItsPDF(t *testing.T) {
	f := newFixture(t)
	f.sendApplication()

	f.student.Post("/applications", f.input).RequireProblem(http.StatusConflict, "alreadyApplied")

	applicants := f.listApplicants()
	require.Len(t, applicants, 1)
	assert.Equal(t, "Inès Marchal", applicants[0].Applicant.DisplayName)
	assert.Equal(t, "%PDF", string(f.recruiter.Get(applicants[0].CvPdfURL).RequireSuccess().Body[:4]))
	assert.Equal(t, []string{"application"}, f.listNotifications(f.recruiter))
}

func TestParallelRequestsCreateOneApplication(t *testing.T) {
	f := newFixture(t)
	statuses := make([]int, 4)

	apptest.RunInParallel(len(statuses), func(index int) { statuses[index] = f.student.Post("/applications", f.input).Status })

	assert.ElementsMatch(t, []int{201, 409, 409, 409}, statuses)
	assert.Equal(t, 1, f.CountRows("media"))
}

func TestAnApplicationShowsInSearchDetailAndHome(t *testing.T) {
	f := newFixture(t)

	f.sendApplication()

	assert.True(t, apptest.Decode[api.OfferPage](f.student.Get("/offers")).Items[0].HasApplied)
	assert.False(t, apptest.Decode[api.OfferPage](f.NewStudent().Get("/offers")).Items[0].HasApplied)
	assert.NotNil(t, apptest.Decode[api.Offer](f.student.Get(f.offerPath)).ApplicationID)
	assert.Equal(t, 1, apptest.Decode[api.Home](f.student.Get("/home")).ApplicationCount)
	assert.Equal(t, 1, apptest.Decode[api.OwnOfferPage](f.recruiter.Get("/me/offers")).Items[0].NewApplicationCount)
}

func TestEditingOrDeletingTheCVLeavesThePDFIdentical(t *testing.T) {
	f := newFixture(t)
	pdfPath := f.sendApplication() + "/pdf"
	expected := f.student.Get(pdfPath).RequireSuccess().Body
	edited := offertest.NewCVInput("Python")
	edited["baseVersion"] = 1

	f.student.Put(f.cvPath, edited).RequireSuccess()
	assert.Equal(t, expected, f.recruiter.Get(pdfPath).Body)
	f.student.Delete(f.cvPath).RequireSuccess()
	f.MustRunJob("media:remove-deleted")
	assert.Equal(t, expected, f.recruiter.Get(pdfPath).Body)
}

func TestAnIncompleteCVLeavesNoApplication(t *testing.T) {
	f := newFixture(t)
	incomplete := offertest.NewCVInput()
	incomplete["sections"] = []apptest.Object{}
	f.input["cvId"] = apptest.Decode[api.Cv](f.student.Post("/cvs", incomplete)).ID

	f.student.Post("/applications", f.input).RequireProblem(http.StatusUnprocessableEntity, "cvIncomplete")

	assert.Zero(t, f.CountRows("applications"))
}

func TestAnotherUsersCVCannotBeSent(t *testing.T) {
	f := newFixture(t)

	f.NewStudent().Post("/applications", f.input).RequireProblem(http.StatusNotFound, "notFound")
}

func TestTheMessageTakesOneThousandCodePoints(t *testing.T) {
	f := newFixture(t)

	f.input["message"] = strings.Repeat("🙂", 1001)
	f.student.Post("/applications", f.input).RequireProblem(http.StatusUnprocessableEntity, "validationFailed")
	f.input["message"] = strings.Repeat("🙂", 1000)
	f.student.Post("/applications", f.input).RequireSuccess()
}

func TestJ4AClosedOfferRefusesApplications(t *testing.T) {
	f := newFixture(t)
	f.recruiter.Post(f.offerPath+"/close", nil).RequireSuccess()

	f.student.Post("/applications", f.input).RequireProblem(http.StatusConflict, "offerClosed")

	assert.Zero(t, f.CountRows("applications"))
}

func TestOnlyTheApplicantAndTheOffersOwnerReachAnApplication(t *testing.T) {
	f := newFixture(t)
	path := f.sendApplication()

	for _, role := range []api.Role{api.RoleStudent, api.RoleRecruiter, api.RoleEditor} {
		other := f.NewUser(role)
		for _, response := range []*apptest.Response{
			other.Get(path), other.Get(path + "/pdf"), other.Get(f.offerPath + "/applications"),
			other.Patch(path, apptest.Object{"status": "rejected"}), other.Post(path+"/withdraw", nil),
		} {
			response.RequireProblem(http.StatusNotFound, "notFound")
		}
	}
	f.student.Patch(path, apptest.Object{"status": "shortlisted"}).RequireProblem(http.StatusNotFound, "notFound")
}

func TestOnlyTheRecruitersOpeningSetsViewed(t *testing.T) {
	f := newFixture(t)
	path := f.sendApplication()
	assert.Equal(t, api.ApplicationStatusSent, apptest.Decode[api.Application](f.student.Get(path)).Status)

	f.recruiter.Get(path).RequireSuccess()
	f.recruiter.Get(path + "/pdf").RequireSuccess()

	assert.Equal(t, api.ApplicationStatusViewed, apptest.Decode[api.Application](f.student.Get(path)).Status)
	assert.Equal(t, []string{"applicationStatus viewed"}, f.listNotifications(f.student))
}

func TestADecisionNotifiesTheApplicantOnce(t *testing.T) {
	f := newFixture(t)
	path := f.sendApplication()

	for range 2 {
		f.recruiter.Patch(path, apptest.Object{"status": "shortlisted"}).RequireSuccess()
	}

	assert.Equal(t, []string{"applicationStatus shortlisted"}, f.listNotifications(f.student))
}

func TestAWithdrawalIsFinal(t *testing.T) {
	f := newFixture(t)
	path := f.sendApplication()

	f.student.Post(path+"/withdraw", nil).RequireSuccess()

	f.student.Post("/applications", f.input).RequireProblem(http.StatusConflict, "alreadyApplied")
	f.recruiter.Patch(path, apptest.Object{"status": "shortlisted"}).RequireProblem(http.StatusConflict, "applicationWithdrawn")
}

func TestClosingKeepsTheApplicationsAndTellsTheApplicantsOnce(t *testing.T) {
	f := newFixture(t)
	f.sendApplication()

	for range 2 {
		f.recruiter.Post(f.offerPath+"/close", nil).RequireSuccess()
	}

	assert.Equal(t, api.OfferStateClosed, f.listApplicants()[0].Offer.State)
	assert.Equal(t, []string{"offerClosed"}, f.listNotifications(f.student))
}

func TestExpiryTellsTheApplicants(t *testing.T) {
	f := newFixture(t)
	f.sendApplication()
	f.Clock.Set("2027-03-13T09:00:00Z")

	f.MustRunJob("offers:close-expired")

	assert.Equal(t, []string{"offerClosed"}, f.listNotifications(f.student))
}

func TestAnApplicationIsPurgedTwoYearsAfterItsLastChange(t *testing.T) {
	f := newFixture(t)
	path := f.sendApplication()
	f.Clock.Set("2027-02-01T09:00:00Z")
	f.recruiter.Patch(path, apptest.Object{"status": "rejected"}).RequireSuccess()

	f.Clock.Set("2029-02-01T08:59:00Z")
	f.MustRunJob("applications:purge-old")
	assert.Equal(t, 1, f.CountRows("applications"))
	f.Clock.Set("2029-02-01T09:00:00Z")
	f.MustRunJob("applications:purge-old")
	assert.Zero(t, f.CountRows("applications"))
	assert.Zero(t, f.CountRows("media"))
}

func TestAClosedAccountsApplicationsAreHidden(t *testing.T) {
	f := newFixture(t)
	path := f.sendApplication()

	f.student.Delete("/me").RequireSuccess()

	assert.Empty(t, f.listApplicants())
	f.recruiter.Get(path+"/pdf").RequireProblem(http.StatusNotFound, "notFound")
}

func TestASuspendedRecruitersOffersAreHidden(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.Accounts.Update(t.Context(), f.recruiter.User, map[string]any{"suspended_at": f.Now()}))

	assert.Empty(t, apptest.Decode[api.OfferPage](f.student.Get("/offers")).Items)
	assert.Empty(t, apptest.Decode[api.OfferPage](f.student.Get("/offers?query=finance")).Items)
	assert.Empty(t, apptest.Decode[api.Home](f.student.Get("/home")).NewestOffers)
	f.student.Get(f.offerPath).RequireProblem(http.StatusNotFound, "notFound")
	f.student.Post("/applications", f.input).RequireProblem(http.StatusNotFound, "notFound")
}

func TestTheImportingEditorSeesTheApplicants(t *testing.T) {
	f := newFixture(t)
	f.recruiter = f.NewUser(api.RoleEditor)
	_, err := f.Offers.Import(t.Context(), f.recruiter.User.ID, []offer.ImportedOffer{offertest.NewImportedOffer("a", "Vendeur")}, false)
	require.NoError(t, err)
	offerID := apptest.Decode[api.OwnOfferPage](f.recruiter.Get("/me/offers")).Items[0].ID
	f.offerPath, f.input["offerId"] = "/offers/"+offerID.String(), offerID

	f.sendApplication()

	assert.Len(t, f.listApplicants(), 1)
}

func TestClosingARecruitersAccountHidesTheOffersAndTellsTheApplicants(t *testing.T) {
	f := newFixture(t)
	f.sendApplication()

	f.recruiter.Delete("/me").RequireSuccess()

	assert.Empty(t, apptest.Decode[api.OfferPage](f.student.Get("/offers")).Items)
	f.student.Get(f.offerPath).RequireProblem(http.StatusNotFound, "notFound")
	assert.Equal(t, []string{"offerClosed"}, f.listNotifications(f.student))
}

func TestAnEditorsRemovalTellsTheApplicants(t *testing.T) {
	f := newFixture(t)
	f.sendApplication()

	offertest.Decide(f.Server, f.offerID, "remove").RequireSuccess()

	assert.Equal(t, []string{"offerClosed"}, f.listNotifications(f.student))
}

func TestRemovingAClosedOfferDoesNotTellTheApplicantsAgain(t *testing.T) {
	f := newFixture(t)
	f.sendApplication()
	f.recruiter.Post(f.offerPath+"/close", nil).RequireSuccess()

	offertest.Decide(f.Server, f.offerID, "remove").RequireSuccess()

	assert.Equal(t, []string{"offerClosed"}, f.listNotifications(f.student))
}
