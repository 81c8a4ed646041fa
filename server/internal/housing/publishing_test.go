package housing_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/housing/housingtest"
)

func newFixture(t *testing.T) housingtest.Fixture {
	t.Parallel()
	return housingtest.NewFixture(apptest.NewServer(t))
}

func getPath(listing api.HousingListing) string { return "/housing-listings/" + listing.ID.String() }

func getListing(client *apptest.Client, listing api.HousingListing) api.HousingListing {
	return apptest.Decode[api.HousingListing](client.Get(getPath(listing)))
}

func TestNewListingIsPendingAndHiddenFromStudents(t *testing.T) {
	f := newFixture(t)

	listing := f.CreateListing(nil)

	assert.Equal(t, api.HousingStatePending, listing.State)
	assert.Equal(t, 1, f.CountRows("moderation_entries"))
	assert.Empty(t, searchListings(f.Student, "").Items)
	f.Student.Get(getPath(listing)).RequireProblem(http.StatusNotFound, "notFound")
}

func TestPublishedListingShowsEveryDetail(t *testing.T) {
	f := newFixture(t)
	photoURLs := []string{f.Publisher.UploadImage(api.MediaVisibilityPublic), f.Publisher.UploadImage(api.MediaVisibilityPublic)}
	listing := f.PublishListing(apptest.Object{
		"title": " Studio\n clair ", "chargesEuros": 40, "depositEuros": 500, "isFurnished": true,
		"energyClass": "C", "climateClass": "B", "photoUrls": photoURLs,
	})

	actual := getListing(f.Student, listing)

	assert.WithinDuration(t, apptest.StartTime, *actual.PublishedAt, 0)
	assert.Equal(t, api.HousingListing{
		ID: listing.ID, PublisherID: f.Publisher.User.ID, PublisherName: "Inès Marchal", State: api.HousingStatePublished,
		Title: "Studio clair", City: "Lyon", RentEuros: 540, ChargesEuros: 40, DepositEuros: 500, SurfaceM2: 21, IsFurnished: true,
		EnergyClass: new(api.EnergyClassC), ClimateClass: new(api.EnergyClassB), Description: "Studio calme sur cour.",
		PhotoUrls: photoURLs, CreatedAt: actual.CreatedAt, PublishedAt: actual.PublishedAt,
	}, actual)
}

func TestInvalidListingNamesItsField(t *testing.T) {
	f := newFixture(t)
	for field, value := range map[string]any{
		"title": "      ", "city": "", "rentEuros": 0, "surfaceM2": 21.5, "chargesEuros": 540, "energyClass": "H",
		"description": strings.Repeat("é", 5001), "photoUrls": []string{f.Student.UploadImage(api.MediaVisibilityPublic)},
	} {
		refusal := f.Publisher.Post("/housing-listings", housingtest.NewInput(apptest.Object{field: value})).
			RequireProblem(http.StatusUnprocessableEntity, "validationFailed")
		assert.Equal(t, field, (*refusal.Errors)[0].Field)
	}
	assert.Zero(t, f.CountRows("housing_listings"))
}

func TestStudentCannotCreateListing(t *testing.T) {
	newFixture(t).Student.Post("/housing-listings", housingtest.NewInput(nil)).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestRecruiterReachesOnlyOwnListings(t *testing.T) {
	f := newFixture(t)
	listing := f.PublishListing(nil)
	other := f.NewUser(api.RoleRecruiter)

	other.Put(getPath(listing), housingtest.NewInput(nil)).RequireProblem(http.StatusNotFound, "notFound")
	other.Post(getPath(listing)+"/close", nil).RequireProblem(http.StatusNotFound, "notFound")
	assert.Empty(t, apptest.Decode[api.HousingListingPage](other.Get("/me/housing-listings")).Items)
}

func TestRejectedListingShowsReasonToPublisher(t *testing.T) {
	f := newFixture(t)

	f.Decide("housing", f.CreateListing(nil).ID, "reject").RequireSuccess()

	listings := apptest.Decode[api.HousingListingPage](f.Publisher.Get("/me/housing-listings")).Items
	require.Len(t, listings, 1)
	assert.Equal(t, api.HousingStateRejected, listings[0].State)
	assert.Equal(t, "Incomplet", listings[0].RejectionReason)
}

func TestEditingReturnsListingToPending(t *testing.T) {
	f := newFixture(t)
	listing := f.PublishListing(apptest.Object{"isFurnished": true, "energyClass": "C"})

	f.Publisher.Put(getPath(listing), housingtest.NewInput(apptest.Object{"rentEuros": 500})).RequireSuccess()

	actual := getListing(f.Publisher, listing)
	assert.Equal(t, api.HousingStatePending, actual.State)
	assert.Equal(t, 500, actual.RentEuros)
	assert.False(t, actual.IsFurnished)
	assert.Nil(t, actual.EnergyClass)
	assert.Equal(t, 1, f.CountRows("moderation_entries"))
	assert.Empty(t, searchListings(f.Student, "").Items)
}

func TestEditingKeepsFirstPublicationDate(t *testing.T) {
	f := newFixture(t)
	listing := f.PublishListing(nil)
	f.Clock.Advance(time.Hour)

	f.Publisher.Put(getPath(listing), housingtest.NewInput(nil)).RequireSuccess()
	f.Decide("housing", listing.ID, "publish").RequireSuccess()

	assert.WithinDuration(t, apptest.StartTime, *getListing(f.Student, listing).PublishedAt, 0)
}

func TestClosedListingLeavesQueueAndCannotBePublished(t *testing.T) {
	f := newFixture(t)
	listing := f.CreateListing(nil)

	f.Publisher.Post(getPath(listing)+"/close", nil).RequireSuccess()

	assert.Zero(t, f.CountRows("moderation_entries"))
	f.Decide("housing", listing.ID, "publish").RequireProblem(http.StatusConflict, "decisionNotApplicable")
}

func TestReportedListingStaysVisibleUntilRemoved(t *testing.T) {
	f := newFixture(t)
	listing := f.PublishListing(nil)
	for range 3 {
		housingtest.Report(f.NewStudent(), "housing", listing.ID).RequireSuccess()
	}
	assert.Len(t, searchListings(f.Student, "").Items, 1)

	f.Decide("housing", listing.ID, "remove").RequireSuccess()

	assert.Empty(t, searchListings(f.Student, "").Items)
}

func TestPendingListingCannotBeReported(t *testing.T) {
	f := newFixture(t)
	housingtest.Report(f.Student, "housing", f.CreateListing(nil).ID).RequireProblem(http.StatusNotFound, "notFound")
}

func TestClosingAccountHidesItsListings(t *testing.T) {
	f := newFixture(t)
	f.PublishListing(nil)
	f.CreateListing(nil)

	f.Publisher.Delete("/me").RequireSuccess()

	assert.Empty(t, searchListings(f.Student, "").Items)
	assert.Zero(t, f.CountRows("moderation_entries"))
}

func TestEditingDeletesOnlyThePhotosThatNoListingShows(t *testing.T) {
	f := newFixture(t)
	uploadPhoto := func() string { return f.Publisher.UploadImage(api.MediaVisibilityPublic) }
	keptURL, sharedURL, removedURL := uploadPhoto(), uploadPhoto(), uploadPhoto()
	f.CreateListing(apptest.Object{"photoUrls": []string{sharedURL}})
	listing := f.CreateListing(apptest.Object{"photoUrls": []string{keptURL, sharedURL, removedURL}})

	f.Publisher.Put(getPath(listing), housingtest.NewInput(apptest.Object{"photoUrls": []string{keptURL}})).RequireSuccess()

	f.Student.Get(keptURL).RequireSuccess()
	f.Student.Get(sharedURL).RequireSuccess()
	f.Student.Get(removedURL).RequireProblem(http.StatusNotFound, "notFound")
}

func TestListingEditedAfterTheEditorReadItIsNotPublished(t *testing.T) {
	f := newFixture(t)
	listing := f.CreateListing(nil)
	readItem := apptest.Decode[api.ModerationQueuePage](f.Editor.Get("/moderation/queue")).Items[0]
	f.Publisher.Put("/housing-listings/"+listing.ID.String(), housingtest.NewInput(apptest.Object{"title": "Virement avant visite"})).RequireSuccess()

	response := f.Editor.Post("/moderation/decisions", apptest.Object{
		"targetType": "housing", "targetId": listing.ID, "decision": "publish", "contentHash": readItem.ContentHash,
	})

	response.RequireProblem(http.StatusConflict, "decisionNotApplicable")
}
