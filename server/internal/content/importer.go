package content

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jalon.app/server/internal/database"
)

// chunkSize bounds the rows that one statement writes and that the importer holds in memory.
const chunkSize = 500

var errDryRun = errors.New("dry run")

// Importer validates and stores content. Built-in files, the editor's forms and spreadsheets all go through it.
type Importer struct {
	DB *database.DB
}

// Counts says what an import did to one kind of item.
type Counts struct {
	Created, Updated, Unchanged int
}

// Result is the outcome of an import. Questions includes the questions of groups.
type Result struct {
	Subjects, Decks, Cards, Notes, Groups, Questions Counts
}

// Import upserts batch by ExternalID, all or nothing. Invalid input gives ValidationErrors.
// An unchanged row is not written; a question whose visible content changed gets a new revision.
func (importer Importer) Import(ctx context.Context, batch Batch) (Result, error) {
	var result Result
	err := importer.runLocked(ctx, func(tx *gorm.DB) (err error) {
		result, err = importBatch(tx, batch)
		return err
	})
	return result, err
}

// DryRun returns what Import would return, and stores nothing.
func (importer Importer) DryRun(ctx context.Context, batch Batch) (Result, error) {
	var result Result
	err := importer.runLocked(ctx, func(tx *gorm.DB) (err error) {
		result, err = importBatch(tx, batch)
		return cmp.Or(err, errDryRun)
	})
	if errors.Is(err, errDryRun) {
		return result, nil
	}
	return Result{}, err
}

func importBatch(tx *gorm.DB, batch Batch) (Result, error) {
	if errs := batch.Validate(); errs != nil {
		return Result{}, errs
	}
	if errs, err := checkAgainstStored(tx, batch); err != nil {
		return Result{}, err
	} else if errs != nil {
		return Result{}, errs
	}
	writer := batchWriter{tx: tx, result: &Result{}}
	for _, write := range []func(Batch) error{
		writer.writeSubjects, writer.writeDecks, writer.writeCards, writer.writeNotes,
		writer.writeGroups, writer.writeSingleQuestions,
	} {
		if err := write(batch); err != nil {
			return Result{}, err
		}
	}
	return *writer.result, nil
}

// SetStatus publishes or unpublishes questions, each with its whole group. Publishing validates as Import does.
func (importer Importer) SetStatus(ctx context.Context, questionIDs []uuid.UUID, status Status) (Result, error) {
	var result Result
	err := importer.runLocked(ctx, func(tx *gorm.DB) error {
		batch, err := LoadBatch(tx, questionIDs)
		if err != nil {
			return err
		}
		for index := range batch.Questions {
			batch.Questions[index].Status = status
		}
		for index := range batch.Groups {
			batch.Groups[index].Status = status
		}
		result, err = importBatch(tx, batch)
		return err
	})
	return result, err
}

// runLocked runs write in a transaction that excludes every other writer of content.
// Inside the transaction of ctx, it is a savepoint.
func (importer Importer) runLocked(ctx context.Context, write func(tx *gorm.DB) error) error {
	return importer.DB.With(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext('content'))").Error; err != nil {
			return fmt.Errorf("lock content: %w", err)
		}
		return write(tx)
	})
}

type batchWriter struct {
	tx     *gorm.DB
	result *Result
}

func forEachChunk[T any](items []T, visit func([]T) error) error {
	for chunk := range slices.Chunk(items, chunkSize) {
		if err := visit(chunk); err != nil {
			return err
		}
	}
	return nil
}

func mapSlice[T, U any](items []T, convert func(T) U) []U {
	converted := make([]U, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}
