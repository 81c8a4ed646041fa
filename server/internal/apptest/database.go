package apptest

import (
	"cmp"
	"context"
	"crypto/sha256"
	"database/sql"
	"encoding/hex"
	"errors"
	"io/fs"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/database"
	"jalon.app/server/migrations"
)

const defaultDatabaseURL = "postgres://localhost:5432/postgres?sslmode=disable"

// NewDatabaseURL creates a migrated database on the server at TEST_DATABASE_URL, and drops it after a passing test.
func NewDatabaseURL(t testing.TB) string {
	t.Helper()
	server, err := pgx.ParseConfig(cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultDatabaseURL))
	require.NoError(t, err)
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Host,
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      server.User,
		Password:                  server.Password,
		Database:                  server.Database,
		Options:                   "sslmode=disable",
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

type migrator struct{}

// Hash identifies the template database that pgtestdb clones.
func (migrator) Hash() (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return hex.EncodeToString(hash.Sum(nil)), nil
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, config pgtestdb.Config) error {
	db, err := database.Open(config.URL(), 1)
	if err != nil {
		return err
	}
	return errors.Join(db.Migrate(ctx), db.Close())
}
