// Package database opens PostgreSQL and carries a transaction through a context.
package database

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

// DB is the connection pool.
type DB struct {
	pool *gorm.DB
}

// Open connects to databaseURL with at most maxConnections connections.
func Open(databaseURL string, maxConnections int) (*DB, error) {
	dialector := postgres.New(postgres.Config{DSN: databaseURL, OptionOpenDB: []stdlib.OptionOpenDB{stdlib.OptionAfterConnect(registerUUID)}})
	pool, err := gorm.Open(dialector, &gorm.Config{
		// GORM's logger would print query values; errors reach the request log instead.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		TranslateError:         true,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	connections, err := pool.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	connections.SetMaxOpenConns(maxConnections)
	connections.SetMaxIdleConns(maxConnections)
	return &DB{pool: pool}, nil
}

// Close closes every connection.
func (db *DB) Close() error {
	connections, err := db.pool.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	return connections.Close()
}

// With starts a query in the transaction of ctx, or on the pool if ctx has none.
func (db *DB) With(ctx context.Context) *gorm.DB {
	if current := getTransaction(ctx); current != nil {
		return current.handle.WithContext(ctx)
	}
	return db.pool.WithContext(ctx)
}

// Lock serializes the transactions that use the same key, until the transaction of ctx ends.
func (db *DB) Lock(ctx context.Context, key string) error {
	if err := db.With(ctx).Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", key).Error; err != nil {
		return fmt.Errorf("take advisory lock: %w", err)
	}
	return nil
}

// NewID returns a time-ordered UUID, which keeps inserts at the end of an index.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
