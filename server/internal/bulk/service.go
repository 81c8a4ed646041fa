// Package bulk imports questions, cards and offers from an editor's files, and exports them.
package bulk

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/media"
	"jalon.app/server/internal/offer"
	"jalon.app/server/internal/problem"
	"jalon.app/server/internal/spreadsheet"
)

// ErrRejected means that the file has invalid rows, which the report lists.
var ErrRejected = problem.New(http.StatusUnprocessableEntity, "importRejected", "the file has invalid rows, so nothing was imported")

var errRollback = errors.New("roll the import back")

// Service serves both the console and the command line. Offers is needed only for offers.
type Service struct {
	DB     *database.DB
	Media  *media.Service
	Offers *offer.Service
}

// Target says what a file holds.
type Target struct {
	Kind api.ImportFileKind
	// DeckID is required for cards.
	DeckID *uuid.UUID
	// IsFrench selects the language of column names in exports and errors. An import accepts both.
	IsFrench bool
}

// Request is one file to import.
type Request struct {
	Target
	Content []byte
	// EditorID owns imported offers, and the uploads that rows may refer to.
	EditorID uuid.UUID
	IsDryRun bool
}

// Import stores every row or none. With invalid rows, it returns their report and, outside a dry run, ErrRejected.
func (s *Service) Import(ctx context.Context, request Request) (api.ImportReport, error) {
	var report api.ImportReport
	err := s.DB.Transaction(ctx, func(ctx context.Context) error {
		// Taking the lock before parsing also bounds memory to one parsed file.
		if err := s.DB.Lock(ctx, "bulk:import"); err != nil {
			return err
		}
		if err := s.checkDeck(ctx, request.Target); err != nil {
			return err
		}
		schema := getSchema(request.Target)
		table, err := spreadsheet.Read(request.Content, schema)
		if err != nil {
			return err
		}
		errs := newRowErrors(table, schema)
		counts, err := s.importRows(ctx, request, table, errs)
		if err != nil {
			return err
		}
		if report = errs.buildReport(counts); request.IsDryRun || report.ErrorCount > 0 {
			return errRollback
		}
		return nil
	})
	if err != nil && !errors.Is(err, errRollback) {
		return api.ImportReport{}, err
	}
	if report.ErrorCount > 0 && !request.IsDryRun {
		return report, ErrRejected.WithParameters(map[string]any{"report": report})
	}
	return report, nil
}

func (s *Service) importRows(ctx context.Context, request Request, table *spreadsheet.Table, errs *rowErrors) (content.Counts, error) {
	switch request.Kind {
	case api.ImportFileKindCards:
		return s.importCards(ctx, *request.DeckID, table, errs)
	case api.ImportFileKindOffers:
		return s.importOffers(ctx, request, table, errs)
	default:
		return s.importQuestions(ctx, request.EditorID, table, errs)
	}
}

func (s *Service) checkDeck(ctx context.Context, target Target) error {
	if target.Kind != api.ImportFileKindCards {
		return nil
	}
	if target.DeckID == nil {
		return problem.NewFieldError("deckId", "required", "deckId is required when kind is cards")
	}
	if err := s.DB.With(ctx).Take(&content.Deck{}, "id = ? AND owner_id IS NULL", target.DeckID).Error; err != nil {
		return fmt.Errorf("load deck %s: %w", target.DeckID, err)
	}
	return nil
}

// storeBatch imports batch unless errs has errors already, and returns what the importer finds invalid.
func (s *Service) storeBatch(ctx context.Context, batch content.Batch, errs *rowErrors) (content.Result, content.ValidationErrors, error) {
	if !errs.isEmpty() {
		return content.Result{}, batch.Validate(), nil
	}
	result, err := content.Importer{DB: s.DB}.Import(ctx, batch)
	if itemErrors, isInvalid := errors.AsType[content.ValidationErrors](err); isInvalid {
		return content.Result{}, itemErrors, nil
	}
	return result, nil, err
}
