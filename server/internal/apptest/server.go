// Package apptest runs the whole server for a test: a new PostgreSQL database, the stand-ins and a manual clock.
package apptest

import (
	"crypto/rand"
	"log/slog"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"jalon.app/server/dev/standin"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/app"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/httpapi"
)

// PublicURL is the origin that the test server accepts passkeys from.
const PublicURL = "https://jalon.example"

var loadContract = sync.OnceValues(httpapi.LoadContract)

// Server is a running app and its stand-ins.
type Server struct {
	*app.App
	Clock       *Clock
	StandIns    *standin.Services
	Contract    *httpapi.Contract
	DatabaseURL string

	t          testing.TB
	queryCount *atomic.Int64
}

// NewServer starts a server that stops with the test. Each option can change its dependencies.
func NewServer(t testing.TB, options ...func(*app.Dependencies)) *Server {
	t.Helper()
	contract, err := loadContract()
	require.NoError(t, err)
	standIns, err := standin.Start("")
	require.NoError(t, err)
	t.Cleanup(standIns.Close)
	server := &Server{Clock: &Clock{}, StandIns: standIns, Contract: contract, DatabaseURL: NewDatabaseURL(t), t: t, queryCount: &atomic.Int64{}}

	dependencies := standIns.NewDependencies(PublicURL, "test-"+rand.Text())
	dependencies.DB = server.openDatabase()
	dependencies.Now = server.Clock.Now
	dependencies.Logger = slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError}))
	for _, option := range options {
		option(&dependencies)
	}
	server.start(dependencies)
	return server
}

// NewInstance starts a second API instance over the same database, Redis and store.
func (s *Server) NewInstance() *Server {
	instance := *s
	instance.start(s.Dependencies)
	return &instance
}

func (s *Server) start(dependencies app.Dependencies) {
	var err error
	s.App, err = app.New(dependencies, s.Contract)
	require.NoError(s.t, err)
	s.Events.Start(s.t.Context())
}

func (s *Server) openDatabase() *database.DB {
	db, err := database.Open(s.DatabaseURL, 5)
	require.NoError(s.t, err)
	s.t.Cleanup(func() { require.NoError(s.t, db.Close()) })
	countQuery := func(*gorm.DB) { s.queryCount.Add(1) }
	callbacks := db.With(s.t.Context()).Callback()
	require.NoError(s.t, callbacks.Create().Register("count", countQuery))
	require.NoError(s.t, callbacks.Query().Register("count", countQuery))
	require.NoError(s.t, callbacks.Update().Register("count", countQuery))
	require.NoError(s.t, callbacks.Delete().Register("count", countQuery))
	require.NoError(s.t, callbacks.Row().Register("count", countQuery))
	require.NoError(s.t, callbacks.Raw().Register("count", countQuery))
	return db
}

// NewUser returns a signed-in client for a new account with a complete profile.
func (s *Server) NewUser(role api.Role) *Client {
	s.t.Helper()
	ctx := s.t.Context()
	user, err := s.Accounts.GrantRole(ctx, strings.ToLower(rand.Text())+"@example.com", role)
	require.NoError(s.t, err)
	require.NoError(s.t, s.Accounts.Update(ctx, user, map[string]any{"display_name": "Inès Marchal", "city": "Lyon", "terms_accepted_at": s.Now()}))
	token, err := s.Sessions.Create(ctx, user.ID)
	require.NoError(s.t, err)
	return &Client{User: user, Token: token, server: s, ctx: s.t.Context()}
}

// NewStudent returns a signed-in client for a new free student.
func (s *Server) NewStudent() *Client {
	s.t.Helper()
	return s.NewUser(api.RoleStudent)
}

// NewPremiumStudent returns a signed-in client for a new student with a year of Premium.
func (s *Server) NewPremiumStudent() *Client {
	s.t.Helper()
	client := s.NewStudent()
	require.NoError(s.t, s.Accounts.Update(s.t.Context(), client.User, map[string]any{"premium_until": s.Now().AddDate(1, 0, 0)}))
	return client
}

// NewClient returns a client that sends token, or an anonymous one for "".
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: s, ctx: s.t.Context()}
}

// Query starts a query on the test's database.
func (s *Server) Query() *gorm.DB {
	return s.DB.With(s.t.Context())
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.Query().Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// MustRunJob runs the job with the given name once.
func (s *Server) MustRunJob(name string) {
	s.t.Helper()
	require.NoError(s.t, s.RunJob(s.t.Context(), name))
}

// CountQueries returns the number of SQL statements that GORM sends during run.
func (s *Server) CountQueries(run func()) int {
	before := s.queryCount.Load()
	run()
	return int(s.queryCount.Load() - before)
}

// RunInParallel calls run count times at once, and waits for all calls.
func RunInParallel(count int, run func(index int)) {
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { run(index) })
	}
	group.Wait()
}
