package offer_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/offer"
	"jalon.app/server/internal/offer/offertest"
)

func getPath(target api.Offer) string { return "/offers/" + target.ID.String() }

func TestANewOfferIsPendingForSixtyDays(t *testing.T) {
	f := newFixture(t)

	actual := offertest.Submit(f.recruiter, nil)

	assert.Equal(t, api.OfferStatePending, actual.State)
	assert.Equal(t, "2027-03-12", actual.ExpiresOn.String())
	assert.Equal(t, 1, f.CountRows("moderation_entries"))
	f.student.Get(getPath(actual)).RequireProblem(http.StatusNotFound, "notFound")
}

func TestAStudentCannotCreateAnOffer(t *testing.T) {
	newFixture(t).student.Post("/offers", offertest.NewInput(nil)).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestInvalidFieldsAreNamed(t *testing.T) {
	f := newFixture(t)

	for field, value := range map[string]string{"title": "    ", "expiresOn": "2027-01-10", "description": strings.Repeat("a", 5001)} {
		actual := f.recruiter.Post("/offers", offertest.NewInput(apptest.Object{field: value})).RequireProblem(http.StatusUnprocessableEntity, "validationFailed")
		assert.Equal(t, field, (*actual.Errors)[0].Field)
	}
}

func TestADescriptionOfOneLongWordIsSearchable(t *testing.T) {
	f := newFixture(t)

	f.publishOffer(apptest.Object{"title": "Analyste", "description": strings.Repeat("語", 5000)})

	assert.Equal(t, []string{"Analyste"}, f.searchTitles("query", "analyste"))
}

func TestARejectedOfferCarriesTheReason(t *testing.T) {
	f := newFixture(t)
	offertest.Decide(f.Server, offertest.Submit(f.recruiter, nil).ID, "reject").RequireSuccess()

	actual := apptest.Decode[api.OwnOfferPage](f.recruiter.Get("/me/offers")).Items[0]

	assert.Equal(t, api.OfferStateRejected, actual.State)
	assert.Equal(t, "Rémunération absente", actual.RejectionReason)
}

func TestEditingAPublishedOfferReturnsItToPending(t *testing.T) {
	f := newFixture(t)
	published := f.publishOffer(nil)

	actual := apptest.Decode[api.Offer](f.recruiter.Put(getPath(published), offertest.NewInput(apptest.Object{"pay": "900 €"})))

	assert.Equal(t, api.OfferStatePending, actual.State)
	assert.Empty(t, f.searchOffers("").Items)
}

func TestSavingAnOfferUnchangedKeepsItPublished(t *testing.T) {
	f := newFixture(t)
	dates := apptest.Object{"startDate": "2027-07-05"}

	actual := apptest.Decode[api.Offer](f.recruiter.Put(getPath(f.publishOffer(dates)), offertest.NewInput(dates)))

	assert.Equal(t, api.OfferStatePublished, actual.State)
}

func TestClosingAnEditedOfferDoesNotRevealItsUnreviewedText(t *testing.T) {
	f := newFixture(t)
	path := getPath(f.publishOffer(nil))
	f.recruiter.Put(path, offertest.NewInput(apptest.Object{"title": "Texte non relu"})).RequireSuccess()

	f.recruiter.Post(path+"/close", nil).RequireSuccess()

	f.student.Get(path).RequireProblem(http.StatusNotFound, "notFound")
	assert.Zero(t, f.CountRows("moderation_entries"))
}

func TestAnotherRecruiterCannotChangeAnOffer(t *testing.T) {
	f := newFixture(t)
	path, other := getPath(f.publishOffer(nil)), f.NewUser(api.RoleRecruiter)

	other.Put(path, offertest.NewInput(nil)).RequireProblem(http.StatusNotFound, "notFound")
	other.Post(path+"/close", nil).RequireProblem(http.StatusNotFound, "notFound")
}

func TestAClosedOfferCannotBeEdited(t *testing.T) {
	f := newFixture(t)
	path := getPath(f.publishOffer(nil))
	f.recruiter.Post(path+"/close", nil).RequireSuccess()

	f.recruiter.Put(path, offertest.NewInput(nil)).RequireProblem(http.StatusConflict, "offerClosed")
}

func TestAnOfferLeavesTheSearchAtParisMidnightAfterItsLastDay(t *testing.T) {
	f := newFixture(t)
	f.publishOffer(apptest.Object{"expiresOn": "2027-01-12"})

	f.Clock.Set("2027-01-12T22:59:00Z")
	assert.Len(t, f.searchOffers("").Items, 1)
	f.Clock.Set("2027-01-12T23:00:00Z")
	assert.Empty(t, f.searchOffers("").Items)
}

func TestTheDetailListsTheSkillsThatTheOfferMentions(t *testing.T) {
	f := newFixture(t)
	f.student.Post("/cvs", offertest.NewCVInput("Excel", "Contrôle de gestion", "Java", "C++", "C#")).RequireSuccess()
	published := f.publishOffer(apptest.Object{"description": "C'est du controle de gestion, avec EXCEL, JavaScript et C#."})

	actual := apptest.Decode[api.Offer](f.student.Get(getPath(published)))

	assert.ElementsMatch(t, []string{"Excel", "Contrôle de gestion", "C#"}, actual.MatchedSkills)
}

func TestImportUpsertsByExternalID(t *testing.T) {
	f := newFixture(t)
	editorID := f.NewUser(api.RoleEditor).User.ID
	_, err := f.Offers.Import(t.Context(), editorID, []offer.ImportedOffer{offertest.NewImportedOffer("a", "Vendeur"), offertest.NewImportedOffer("b", "Serveur")}, false)
	require.NoError(t, err)
	f.Clock.Set("2027-01-15T09:00:00Z")

	actual, err := f.Offers.Import(t.Context(), editorID, []offer.ImportedOffer{
		offertest.NewImportedOffer("a", "Vendeur"), offertest.NewImportedOffer("b", "Barman"), offertest.NewImportedOffer("c", "Livreur"),
	}, false)

	require.NoError(t, err)
	assert.Equal(t, offer.ImportResult{CreatedCount: 1, UpdatedCount: 1, UnchangedCount: 1}, actual)
	assert.ElementsMatch(t, []string{"Vendeur", "Barman", "Livreur"}, listTitles(f.searchOffers("")))
}

func TestADryRunImportWritesNothing(t *testing.T) {
	f := newFixture(t)

	actual, err := f.Offers.Import(t.Context(), f.recruiter.User.ID, []offer.ImportedOffer{offertest.NewImportedOffer("a", "Vendeur")}, true)

	require.NoError(t, err)
	assert.Equal(t, 1, actual.CreatedCount)
	assert.Zero(t, f.CountRows("offers"))
}
