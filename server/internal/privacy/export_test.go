package privacy_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
)

func TestExportHoldsEveryTableThatRefersToAUser(t *testing.T) {
	f := newFixture(t)
	internalTables := []string{"idempotency_keys", "inbox_entries", "passkey_challenges"}

	records := apptest.Decode[api.DataExport](f.user.Get("/me/export")).Records

	for _, reference := range f.listUserReferences() {
		if table, _, _ := strings.Cut(reference, "."); !slices.Contains(internalTables, table) {
			assert.NotEmpty(t, records[table], "add %s to exportedTables", table)
		}
	}
}

func TestExportHoldsNothingOfAnotherUser(t *testing.T) {
	f := newFixture(t)

	export := string(f.NewStudent().Get("/me/export").RequireSuccess().Body)

	assert.NotContains(t, export, f.user.User.ID.String())
	assert.NotContains(t, export, "Marker")
}

func TestExportOmitsSecrets(t *testing.T) {
	export := string(newFixture(t).user.Get("/me/export").RequireSuccess().Body)

	assert.NotContains(t, export, "secret-token")
	assert.NotContains(t, export, "credential")
}

func TestExportOmitsTheAnswersOfARunningExam(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.Query().Exec("UPDATE attempts SET mode = 'timed', ends_at = '2099-01-01'").Error)

	records := apptest.Decode[api.DataExport](f.user.Get("/me/export")).Records

	assert.Empty(t, records["attempt_answers"])
}

func BenchmarkExportWith20000Reviews(b *testing.B) {
	f := newFixture(b)
	require.NoError(b, f.Query().Exec(
		"INSERT INTO card_reviews SELECT ?, gen_random_uuid(), id('card'), 'good', now() FROM generate_series(1, 20000)", f.user.User.ID).Error)
	for b.Loop() {
		f.user.Get("/me/export").RequireSuccess()
	}
}
