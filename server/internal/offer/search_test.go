package offer_test

import (
	"fmt"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/offer/offertest"
)

type fixture struct {
	*apptest.Server
	recruiter, student *apptest.Client
}

func newFixture(t testing.TB) fixture {
	server := apptest.NewServer(t)
	return fixture{Server: server, recruiter: server.NewUser(api.RoleRecruiter), student: server.NewStudent()}
}

func (f fixture) publishOffer(overrides apptest.Object) api.Offer {
	return offertest.Publish(f.Server, f.recruiter, overrides)
}

func (f fixture) searchOffers(query string) api.OfferPage {
	return apptest.Decode[api.OfferPage](f.student.Get("/offers?" + query))
}

func (f fixture) searchTitles(parameter, value string) []string {
	return listTitles(f.searchOffers(parameter + "=" + url.QueryEscape(value)))
}

func listTitles(page api.OfferPage) []string {
	titles := []string{}
	for _, item := range page.Items {
		titles = append(titles, item.Title)
	}
	return titles
}

// insertOffers publishes "Vendeur 1" to "Vendeur count" in Lyon, newest first.
func (f fixture) insertOffers(t *testing.T, count int) {
	require.NoError(t, f.Query().Exec(`
		INSERT INTO offers (id, recruiter_id, title, profession, company_name, city, contract_type, description, state, expires_on, created_at, published_at)
		SELECT gen_random_uuid(), @owner, 'Vendeur ' || n, 'Vente', 'Brumel', 'Lyon 3e', 'studentJob', 'Boutique', 'published', '2027-03-01', at, at
		FROM generate_series(1, @count) AS n, LATERAL (SELECT CAST(@now AS timestamptz) - n * interval '1 minute' AS at) AS dates`,
		map[string]any{"owner": f.recruiter.User.ID, "count": count, "now": f.Now()}).Error)
}

func TestAcceptance9CityAndContractTypeFindTheOffer(t *testing.T) {
	f := newFixture(t)
	f.publishOffer(apptest.Object{"title": "Stage à Lyon"})
	f.publishOffer(apptest.Object{"title": "Autre ville", "city": "Nantes"})
	f.publishOffer(apptest.Object{"title": "Autre contrat", "contractType": "permanent"})
	offertest.Submit(f.recruiter, apptest.Object{"title": "En attente"})

	actual := f.searchOffers("city=Lyon&contractType=internship")

	assert.Equal(t, []string{"Stage à Lyon"}, listTitles(actual))
	assert.Equal(t, 1, *actual.TotalCount)
}

func TestJ1CitySpellingsFindTheSameCity(t *testing.T) {
	f := newFixture(t)
	f.publishOffer(apptest.Object{"title": "Comptable", "city": "Saint-Étienne"})

	for _, city := range []string{"saint etienne", "St-Étienne", "SAINT-ETIENNE "} {
		assert.Equal(t, []string{"Comptable"}, f.searchTitles("city", city), city)
	}
}

func TestJ2ACityIncludesItsArrondissementsOnly(t *testing.T) {
	f := newFixture(t)
	f.publishOffer(apptest.Object{"title": "Rhône", "city": "Lyon 3e"})
	f.publishOffer(apptest.Object{"title": "Eure", "city": "Lyons-la-Forêt"})

	assert.Equal(t, []string{"Rhône"}, f.searchTitles("city", "Lyon"))
}

func TestJ3AFeminineKeywordFindsGenderedTitles(t *testing.T) {
	f := newFixture(t)
	expected := []string{"Vendeur H/F", "Vendeur·se", "Vendeur(euse)"}
	for _, title := range append([]string{"Vendangeur"}, expected...) {
		f.publishOffer(apptest.Object{"title": title})
	}

	assert.ElementsMatch(t, expected, f.searchTitles("query", "vendeuse"))
}

func TestKeywordsMatchOtherFormsOfAWord(t *testing.T) {
	f := newFixture(t)
	titlesByKeyword := map[string]string{
		"animatrice": "Animateur", "serveur": "Serveuse", "caissière": "Caissier", "technicienne": "Technicien",
		"cheffe de projet": "Chef projet", "CHARGEE tresorerie": "Chargé de trésorerie", "hôte accueil": "Hôtesse d’accueil",
		"dévelop": "Développeur", "livreur·se h/f": "Livreur", "assistantes commerciales": "Assistant commercial",
		"baby sitter": "Baby-sitter",
	}
	for _, title := range titlesByKeyword {
		f.publishOffer(apptest.Object{"title": title})
	}

	for keyword, expected := range titlesByKeyword {
		assert.Equal(t, []string{expected}, f.searchTitles("query", keyword), keyword)
	}
}

func TestKeywordsMatchTheOtherFieldsOfAnOffer(t *testing.T) {
	f := newFixture(t)
	f.publishOffer(apptest.Object{"title": "Analyste"})

	for _, keyword := range []string{"finance", "orvelle", "excel", "stage lyon"} {
		assert.Equal(t, []string{"Analyste"}, f.searchTitles("query", keyword), keyword)
	}
}

func TestSearchOperatorsAreReadAsText(t *testing.T) {
	f := newFixture(t)
	f.publishOffer(apptest.Object{"title": "Analyste"})

	assert.Equal(t, []string{"Analyste"}, f.searchTitles("query", `!analyste:* & (' \ | ? @`))
	assert.Empty(t, f.searchTitles("city", `x' | '@/`))
}

func TestAnAbsentKeywordGivesAnEmptyPage(t *testing.T) {
	f := newFixture(t)
	f.publishOffer(nil)

	assert.JSONEq(t, `{"items": [], "totalCount": 0}`, string(f.student.Get("/offers?query=zoologie").Body))
}

func TestJ5PagingSurvivesAPublication(t *testing.T) {
	// At 1,000 the publication turns a narrow filter into a broad one.
	for _, offerCount := range []int{45, 1000, 1010} {
		t.Run(fmt.Sprint(offerCount), func(t *testing.T) {
			f := newFixture(t)
			f.insertOffers(t, offerCount)
			const filter = "query=vendeuse&city=lyon&contractType=studentJob"
			page := f.searchOffers(filter)
			f.publishOffer(apptest.Object{"title": "Vendeur tardif", "contractType": "studentJob"})

			actual := listTitles(page)
			for page.NextCursor != nil {
				page = f.searchOffers(filter + "&cursor=" + *page.NextCursor)
				require.Nil(t, page.TotalCount)
				actual = append(actual, listTitles(page)...)
			}

			require.Len(t, actual, offerCount)
			for index, title := range actual {
				require.Equal(t, fmt.Sprintf("Vendeur %d", index+1), title)
			}
		})
	}
}

func TestABroadSearchIsCountedOnceAMinuteAndStaysFresh(t *testing.T) {
	f := newFixture(t)
	f.insertOffers(t, 1005)
	assert.Equal(t, 1001, *f.searchOffers("query=vendeur").TotalCount)
	f.publishOffer(apptest.Object{"title": "Vendeur tardif"})

	var actual api.OfferPage
	queryCount := f.CountQueries(func() { actual = f.searchOffers("query=vendeur") })

	assert.LessOrEqual(t, queryCount, 2)
	assert.Equal(t, "Vendeur tardif", actual.Items[0].Title)
	require.NoError(t, f.Query().Exec("DELETE FROM offers WHERE title LIKE 'Vendeur %0'").Error)
	f.Clock.Advance(time.Minute)
	assert.Equal(t, 906, *f.searchOffers("query=vendeur").TotalCount)
}

func TestCitySuggestionsComeFromPublishedOffers(t *testing.T) {
	f := newFixture(t)
	for _, city := range []string{"Lyon 3e", "Lyon 7e", "Lille", "Saint-Étienne"} {
		f.publishOffer(apptest.Object{"city": city})
	}
	offertest.Submit(f.recruiter, apptest.Object{"city": "Limoges"})

	for query, expected := range map[string][]string{"": {"Lyon", "Lille", "Saint-Étienne"}, "L": {"Lyon", "Lille"}, "etie": {"Saint-Étienne"}, "z": {}} {
		assert.Equal(t, expected, apptest.Decode[api.CityList](f.student.Get("/cities?query="+query)).Items, query)
	}
}

func TestCitySuggestionsIncludePublishedListings(t *testing.T) {
	f := newFixture(t)
	listing := apptest.Decode[api.HousingListing](f.recruiter.Post("/housing-listings", apptest.Object{
		"title": "Studio calme", "city": "Angers", "rentEuros": 420, "surfaceM2": 19, "description": "Studio calme au troisième étage.",
	}))
	f.NewUser(api.RoleEditor).Post("/moderation/decisions", apptest.Object{"targetType": "housing", "targetId": listing.ID, "decision": "publish"}).RequireSuccess()

	assert.Equal(t, []string{"Angers"}, apptest.Decode[api.CityList](f.student.Get("/cities?query=ang")).Items)
}

func TestHomeListsTheThreeNewestOffers(t *testing.T) {
	f := newFixture(t)
	f.insertOffers(t, 5)

	actual := apptest.Decode[api.Home](f.student.Get("/home")).NewestOffers

	require.Len(t, actual, 3)
	assert.Equal(t, "Vendeur 1", actual[0].Title)
}
