package housing_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/housing/housingtest"
)

func searchListings(client *apptest.Client, query string) api.HousingSearchPage {
	return apptest.Decode[api.HousingSearchPage](client.Get("/housing-listings?" + query))
}

func insertListings(t testing.TB, f housingtest.Fixture, rowCount int) {
	require.NoError(t, housingtest.InsertListings(f.Query(), []uuid.UUID{f.Publisher.User.ID}, rowCount, f.Now()))
}

func TestJ1CitySpellingsFindListing(t *testing.T) {
	f := newFixture(t)
	f.PublishListing(apptest.Object{"city": "Saint-Étienne"})

	for _, city := range []string{"saint etienne", "St-Étienne", "SAINT-ETIENNE "} {
		assert.Len(t, searchListings(f.Student, "city="+url.QueryEscape(city)).Items, 1, city)
	}
}

func TestJ2CityFindsItsArrondissementsOnly(t *testing.T) {
	f := newFixture(t)
	f.PublishListing(apptest.Object{"city": "Lyon 3e"})
	f.PublishListing(apptest.Object{"city": "Lyons-la-Forêt"})

	page := searchListings(f.Student, "city=Lyon")

	require.Len(t, page.Items, 1)
	assert.Equal(t, "Lyon 3e", page.Items[0].City)
}

func TestMaxRentIsInclusive(t *testing.T) {
	f := newFixture(t)
	f.PublishListing(apptest.Object{"rentEuros": 650})
	f.PublishListing(apptest.Object{"rentEuros": 651})

	page := searchListings(f.Student, "maxRent=650")

	require.Equal(t, 1, page.TotalCount)
	assert.Equal(t, 650, page.Items[0].RentEuros)
}

func TestJ5PagingRepeatsAndSkipsNoListingUnderInserts(t *testing.T) {
	// The second count reaches the cap between two pages, which changes the query plan.
	for name, rowCount := range map[string]int{"narrow": 45, "becoming broad": 1000} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			insertListings(t, f, rowCount)
			var expected, actual []uuid.UUID
			require.NoError(t, f.Query().Table("housing_listings").Order("published_at DESC, id DESC").Limit(40).Pluck("id", &expected).Error)
			firstPage := searchListings(f.Student, "")
			f.Clock.Advance(time.Minute)

			f.PublishListing(nil)

			for _, listing := range append(firstPage.Items, searchListings(f.Student, "cursor="+*firstPage.NextCursor).Items...) {
				actual = append(actual, listing.ID)
			}
			assert.Equal(t, expected, actual)
		})
	}
}

func TestCountStopsAt1001(t *testing.T) {
	f := newFixture(t)
	insertListings(t, f, 1200)

	assert.Equal(t, 1001, searchListings(f.Student, "").TotalCount)
	assert.Equal(t, 300, searchListings(f.Student, "city=paris").TotalCount)
}

func TestSearchOmitsBlockedPublisher(t *testing.T) {
	f := newFixture(t)
	f.PublishListing(nil)

	f.Student.Put("/blocks/"+f.Publisher.User.ID.String(), nil).RequireSuccess()

	assert.Zero(t, searchListings(f.Student, "").TotalCount)
	assert.Equal(t, 1, searchListings(f.NewStudent(), "").TotalCount)
}

func TestSuspendedPublishersListingIsHidden(t *testing.T) {
	f := newFixture(t)
	listing := f.PublishListing(nil)

	require.NoError(t, f.Query().Model(f.Publisher.User).Update("suspended_at", f.Now()).Error)

	assert.Empty(t, searchListings(f.Student, "").Items)
	f.Student.Get(getPath(listing)).RequireProblem(http.StatusNotFound, "notFound")
}
