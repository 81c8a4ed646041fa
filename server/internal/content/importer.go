package content

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
)

// chunkSize bounds the rows that one statement writes and that the importer holds in memory.
const chunkSize = 500

var errDryRun = errors.New("dry run")

// Importer validates and stores content. Built-in files, the editor's forms and spreadsheets all go through it.
type Importer struct {
	// DB may be a transaction, which the import then joins.
	DB *gorm.DB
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
	return importer.runImport(ctx, batch, nil)
}

// DryRun returns what Import would return, and stores nothing.
func (importer Importer) DryRun(ctx context.Context, batch Batch) (Result, error) {
	return importer.runImport(ctx, batch, errDryRun)
}

func (importer Importer) runImport(ctx context.Context, batch Batch, rollbackCause error) (Result, error) {
	if errs := batch.Validate(); errs != nil {
		return Result{}, errs
	}
	var result Result
	err := importer.runLocked(ctx, func(tx *gorm.DB) error {
		if errs, err := checkAgainstStored(tx, batch); err != nil {
			return err
		} else if errs != nil {
			return errs
		}
		writer := batchWriter{tx: tx, result: &result}
		for _, write := range []func(Batch) error{
			writer.writeSubjects, writer.writeDecks, writer.writeCards, writer.writeNotes,
			writer.writeGroups, writer.writeSingleQuestions,
		} {
			if err := write(batch); err != nil {
				return err
			}
		}
		return rollbackCause
	})
	if err != nil && !errors.Is(err, errDryRun) {
		return Result{}, err
	}
	return result, nil
}

// SetStatus publishes or unpublishes questions, each with its whole group. Publishing validates as Import does.
func (importer Importer) SetStatus(ctx context.Context, questionIDs []uuid.UUID, status Status) (Result, error) {
	var result Result
	err := importer.runLocked(ctx, func(tx *gorm.DB) error {
		var questions []Question
		if err := tx.Where("id = ANY(?) AND group_id IS NULL", pq.Array(questionIDs)).Find(&questions).Error; err != nil {
			return fmt.Errorf("load questions: %w", err)
		}
		var groups []QuestionGroup
		err := tx.Scopes(PreloadQuestions).
			Where("id IN (SELECT group_id FROM questions WHERE id = ANY(?))", pq.Array(questionIDs)).Find(&groups).Error
		if err != nil {
			return fmt.Errorf("load groups: %w", err)
		}
		var batch Batch
		for _, question := range questions {
			question.Publication = Publication{Status: status}
			batch.Questions = append(batch.Questions, question.ToInput())
		}
		for _, group := range groups {
			group.Publication = Publication{Status: status}
			batch.Groups = append(batch.Groups, group.ToInput())
		}
		result, err = Importer{DB: tx}.Import(ctx, batch)
		return err
	})
	return result, err
}

// runLocked runs write in a transaction that excludes every other writer of content.
func (importer Importer) runLocked(ctx context.Context, write func(tx *gorm.DB) error) error {
	return importer.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext('content'))").Error; err != nil {
			return fmt.Errorf("lock content: %w", err)
		}
		return write(tx.Session(&gorm.Session{SkipDefaultTransaction: true}))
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
