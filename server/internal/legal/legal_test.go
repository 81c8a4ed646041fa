package legal_test

import (
	"html"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/app"
	"jalon.app/server/internal/apptest"
)

func TestWebPageShowsTheAppsTextWithTheOperatorsDetails(t *testing.T) {
	client := apptest.NewServer(t).NewClient("")
	for _, target := range []string{"terms?language=fr", "terms?language=en", "privacy?language=fr", "privacy?language=en"} {
		document := apptest.Decode[api.LegalDocument](client.Get("/legal/" + target))
		page := html.UnescapeString(string(client.Get("/" + target).RequireSuccess().Body))

		require.NotEmpty(t, document.Sections, target)
		for _, section := range document.Sections {
			assert.Contains(t, page, section.Paragraphs[0])
		}
		assert.Contains(t, page, "Example Operator, 1 Example Street")
		assert.NotContains(t, page, "$")
	}
}

func TestPageLanguageFollowsTheBrowserAndDefaultsToFrench(t *testing.T) {
	client := apptest.NewServer(t).NewClient("")

	assert.Contains(t, string(client.WithHeader("Accept-Language", "en-GB,fr;q=0.5").Get("/terms").Body), "<h1>Terms of use")
	assert.Contains(t, string(client.Get("/terms").Body), "<h1>Conditions")
}

func TestOperatorNameStaysTextInAPage(t *testing.T) {
	server := apptest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Operator.Name = "A & <B>" })

	assert.Contains(t, string(server.NewClient("").Get("/privacy").Body), "A &amp; &lt;B&gt;")
}
