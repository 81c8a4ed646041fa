package offer_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/offer"
	"jalon.app/server/internal/offer/offertest"
)

func (f fixture) saveSearch(input apptest.Object) api.SavedSearch {
	return apptest.Decode[api.SavedSearch](f.student.Post("/saved-searches", input))
}

func (f fixture) listAlertTitles(t *testing.T) (titles []string) {
	f.MustRunJob(offer.AlertJobName)
	require.NoError(t, f.Query().Table("notifications").Where("user_id = ? AND kind = 'savedSearchMatch'", f.student.User.ID).Pluck("title", &titles).Error)
	return titles
}

func TestAnEquivalentSearchIsSavedOnce(t *testing.T) {
	f := newFixture(t)
	expected := f.saveSearch(apptest.Object{"query": "vendeur", "city": "Saint-Étienne"})

	actual := f.saveSearch(apptest.Object{"query": "Vendeuse", "city": "st etienne"})

	assert.Equal(t, expected.ID, actual.ID)
}

func TestTheTwentyFirstSavedSearchIsRefused(t *testing.T) {
	f := newFixture(t)
	for index := range 20 {
		f.saveSearch(apptest.Object{"query": fmt.Sprint("mot", index)})
	}

	f.student.Post("/saved-searches", apptest.Object{"query": "autre"}).RequireProblem(http.StatusUnprocessableEntity, "tooManySavedSearches")

	assert.Equal(t, 20, f.CountRows("saved_searches"))
}

func TestANewMatchNotifiesOnceHoweverManySearchesMatch(t *testing.T) {
	f := newFixture(t)
	f.publishOffer(apptest.Object{"title": "Vendeur ancien"})
	f.Clock.Advance(time.Second)
	f.saveSearch(apptest.Object{"query": "vendeuse", "city": "Lyon"})
	f.saveSearch(apptest.Object{"city": "Lyon", "contractType": "internship"})
	f.publishOffer(apptest.Object{"title": "Vendeur H/F"})
	f.publishOffer(apptest.Object{"title": "Vendeur à Nantes", "city": "Nantes"})

	f.MustRunJob(offer.AlertJobName)

	assert.Equal(t, []string{"Vendeur H/F"}, f.listAlertTitles(t))
}

func TestRepublishingAnEditedOfferRaisesNoSecondAlert(t *testing.T) {
	f := newFixture(t)
	f.saveSearch(apptest.Object{"city": "Lyon"})
	published := f.publishOffer(nil)
	f.MustRunJob(offer.AlertJobName)

	f.recruiter.Put(getPath(published), offertest.NewInput(apptest.Object{"pay": "900 €"})).RequireSuccess()
	offertest.Decide(f.Server, published.ID, "publish").RequireSuccess()

	assert.Len(t, f.listAlertTitles(t), 1)
}

func TestAMutedSearchRaisesNoAlert(t *testing.T) {
	f := newFixture(t)
	path := "/saved-searches/" + f.saveSearch(apptest.Object{"city": "Lyon"}).ID.String()
	f.student.Patch(path, apptest.Object{"hasAlerts": false}).RequireSuccess()

	f.publishOffer(nil)

	assert.Empty(t, f.listAlertTitles(t))
}

func TestOnlyItsOwnerChangesASavedSearch(t *testing.T) {
	f := newFixture(t)
	path := "/saved-searches/" + f.saveSearch(apptest.Object{"city": "Lyon"}).ID.String()

	f.recruiter.Patch(path, apptest.Object{"hasAlerts": false}).RequireProblem(http.StatusNotFound, "notFound")
	f.recruiter.Delete(path)
	assert.Equal(t, 1, f.CountRows("saved_searches"))
	f.student.Delete(path).RequireSuccess()
	assert.Zero(t, f.CountRows("saved_searches"))
}
