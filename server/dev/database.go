package main

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"

	"jalon.app/server/internal/database"
)

type devDatabase struct {
	*database.DB
	name        string
	adminURL    string
	isEphemeral bool
}

// openDatabase creates the database of databaseURL if it is absent, and migrates it.
func openDatabase(ctx context.Context, databaseURL string, isEphemeral bool) (*devDatabase, error) {
	address, err := url.Parse(databaseURL)
	if err != nil || len(address.Path) < 2 {
		return nil, fmt.Errorf("DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE")
	}
	if isEphemeral {
		address.Path += "_" + strings.ToLower(rand.Text()[:10])
	}
	adminAddress := *address
	adminAddress.Path = "/postgres"
	db := &devDatabase{name: address.Path[1:], adminURL: adminAddress.String(), isEphemeral: isEphemeral}

	if db.DB, err = database.Open(address.String(), 20); err != nil {
		if err := db.runAdminStatement(ctx, "CREATE DATABASE %s"); err != nil {
			cause, _, _ := strings.Cut(strings.ReplaceAll(err.Error(), ":\n\t", ": "), "\n")
			return nil, fmt.Errorf("cannot open or create %s: start PostgreSQL, or set DATABASE_URL to a role that can create databases (%s)", address.Redacted(), cause)
		}
		if db.DB, err = database.Open(address.String(), 20); err != nil {
			return nil, err
		}
	}
	if err := db.Migrate(ctx); err != nil {
		db.close()
		return nil, err
	}
	return db, nil
}

// runAdminStatement runs format, with the database's name for %s, on the maintenance database.
func (d *devDatabase) runAdminStatement(ctx context.Context, format string) error {
	connection, err := pgx.Connect(ctx, d.adminURL)
	if err != nil {
		return err
	}
	defer func() { _ = connection.Close(ctx) }()
	_, err = connection.Exec(ctx, fmt.Sprintf(format, pgx.Identifier{d.name}.Sanitize()))
	return err
}

func (d *devDatabase) close() {
	_ = d.Close()
	if !d.isEphemeral {
		return
	}
	if err := d.runAdminStatement(context.Background(), "DROP DATABASE %s WITH (FORCE)"); err != nil {
		fmt.Fprintf(os.Stderr, "drop database %s: %v\n", d.name, err)
	}
}
