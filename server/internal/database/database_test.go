package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/apptest"
)

func TestInstancesThatStartTogetherAllMigrate(t *testing.T) {
	server := apptest.NewServer(t)
	require.NoError(t, server.Query().Exec("DROP SCHEMA public CASCADE; CREATE SCHEMA public").Error)
	errors := make([]error, 3)

	apptest.RunInParallel(len(errors), func(index int) { errors[index] = server.DB.Migrate(t.Context()) })

	assert.Equal(t, []error{nil, nil, nil}, errors)
}

func TestCityKey(t *testing.T) {
	server := apptest.NewServer(t)
	expectedByCity := map[string]string{
		"St-Étienne":               "saint etienne",
		"SAINT-ETIENNE ":           "saint etienne",
		"Ste Foy-lès-Lyon":         "sainte foy les lyon",
		"Lyon 3e":                  "lyon",
		"Paris 1er arrondissement": "paris",
		"Marseille 8ème":           "marseille",
		"69003 Lyon":               "lyon",
		"Lyons-la-Forêt":           "lyons la foret",
		"Villeneuve-d’Ascq":        "villeneuve d ascq",
		"Marcq-en-Barœul":          "marcq en baroeul",
		"Strasbourg (67000)":       "strasbourg",
	}
	for city, expected := range expectedByCity {
		var actual string
		require.NoError(t, server.Query().Raw("SELECT city_key(?)", city).Scan(&actual).Error)
		assert.Equal(t, expected, actual, city)
	}
}
