package privacy_test

import (
	_ "embed"
	"encoding/hex"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
)

const (
	purgeJobName = "privacy:purge-accounts"
	purgeDelay   = 28 * 24 * time.Hour
)

//go:embed testdata/user_rows.sql
var userRowsSQL string

// fixture is a server on which user has a row in every table and two files in the store.
type fixture struct {
	*apptest.Server
	t           testing.TB
	user, other *apptest.Client
}

func newFixture(t testing.TB) *fixture {
	server := apptest.NewServer(t)
	f := &fixture{server, t, server.NewStudent(), server.NewUser(api.RoleRecruiter)}
	f.user.UploadImage(api.MediaVisibilityPublic)
	f.user.UploadImage(api.MediaVisibilityPrivate)
	replacer := strings.NewReplacer(":user", "'"+f.user.User.ID.String()+"'", ":other", "'"+f.other.User.ID.String()+"'")
	require.NoError(t, f.Query().Exec(replacer.Replace(userRowsSQL)).Error)
	return f
}

func (f *fixture) purgeUser() {
	f.user.Delete("/me").RequireSuccess()
	f.Clock.Advance(purgeDelay)
	f.MustRunJob(purgeJobName)
}

func (f *fixture) listStrings(query string, arguments ...any) []string {
	var values []string
	require.NoError(f.t, f.Query().Raw(query, arguments...).Scan(&values).Error)
	return values
}

// listUserReferences returns each foreign key to users as "table.column".
func (f *fixture) listUserReferences() []string {
	return f.listStrings(`
		SELECT conrelid::regclass || '.' || attname FROM pg_constraint
		JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
		WHERE contype = 'f' AND confrelid = 'users'::regclass`)
}

// findTraces returns the rows, of any table, that hold text in a text or a bytea column.
func (f *fixture) findTraces(text string) []string {
	var traces []string
	for _, table := range f.listStrings("SELECT tablename FROM pg_tables WHERE schemaname = 'public'") {
		query := fmt.Sprintf("SELECT '%[1]s ' || %[1]s::text FROM %[1]s WHERE %[1]s::text ILIKE ? OR %[1]s::text LIKE ?", table)
		traces = append(traces, f.listStrings(query, "%"+text+"%", "%"+hex.EncodeToString([]byte(text))+"%")...)
	}
	return traces
}

func (f *fixture) listObjectKeys() []string {
	keys, err := f.StandIns.Store.ListKeys()
	require.NoError(f.t, err)
	return keys
}

func getLastCode(server *apptest.Server, email string) string {
	return server.StandIns.Inbox.ListMessages(email)[0].Subject[:6]
}

func signInWithCode(server *apptest.Server, email string) *apptest.Response {
	client := server.NewClient("")
	client.Post("/auth/code/request", apptest.Object{"email": email}).RequireSuccess()
	return client.Post("/auth/code/verify", apptest.Object{"email": email, "code": getLastCode(server, email)})
}
