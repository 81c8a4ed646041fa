package database

import (
	"context"
	"fmt"
	"io/fs"

	"github.com/go-gormigrate/gormigrate/v2"
	"gorm.io/gorm"

	"jalon.app/server/migrations"
)

// Migrate applies the missing migrations in one transaction. Instances that start together take turns.
func (db *DB) Migrate(ctx context.Context) error {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return fmt.Errorf("list migrations: %w", err)
	}
	steps := make([]*gormigrate.Migration, len(fileNames))
	for index, fileName := range fileNames {
		steps[index] = &gormigrate.Migration{
			ID:      fileName,
			Migrate: func(handle *gorm.DB) error { return applyMigration(ctx, handle, fileName) },
		}
	}
	return db.Transaction(ctx, func(ctx context.Context) error {
		if err := db.Lock(ctx, "migrations"); err != nil {
			return err
		}
		return gormigrate.New(db.With(ctx), gormigrate.DefaultOptions, steps).Migrate()
	})
}

func applyMigration(ctx context.Context, handle *gorm.DB, fileName string) error {
	statements, err := migrations.Files.ReadFile(fileName)
	if err != nil {
		return fmt.Errorf("read migration %s: %w", fileName, err)
	}
	// GORM's Exec would treat "?" and "@" in the file as placeholders.
	if _, err := handle.Statement.ConnPool.ExecContext(ctx, string(statements)); err != nil {
		return fmt.Errorf("apply migration %s: %w", fileName, err)
	}
	return nil
}
