package offer

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/problem"
)

const importBatchSize = 1000

// ImportedOffer is a row of an editor's file. ExternalID identifies the offer from one import to the next.
type ImportedOffer struct {
	ExternalID string
	Input      api.OfferInput
}

// ImportResult counts what an import did.
type ImportResult struct {
	CreatedCount, UpdatedCount, UnchangedCount int
}

// Import publishes the new rows as offers of editorID, and updates the offers that have a row's ExternalID.
// Rows must have distinct external IDs and pass Validate. With isDryRun it only counts.
func (s *Service) Import(ctx context.Context, editorID uuid.UUID, rows []ImportedOffer, isDryRun bool) (result ImportResult, err error) {
	err = s.DB.Transaction(ctx, func(ctx context.Context) error {
		if err := s.DB.Lock(ctx, "offers:import"); err != nil {
			return err
		}
		for batch := range slices.Chunk(rows, importBatchSize) {
			created, updated, err := s.planImport(ctx, editorID, batch)
			if err != nil {
				return err
			}
			result.CreatedCount += len(created)
			result.UpdatedCount += len(updated)
			result.UnchangedCount += len(batch) - len(created) - len(updated)
			if isDryRun {
				continue
			}
			if err := s.writeImport(ctx, created, updated); err != nil {
				return err
			}
		}
		s.Events.PublishToUser(ctx, editorID, "offers")
		return nil
	})
	return result, err
}

func (s *Service) planImport(ctx context.Context, editorID uuid.UUID, rows []ImportedOffer) (created, updated []Offer, err error) {
	storedOffers, err := s.loadByExternalID(ctx, rows)
	if err != nil {
		return nil, nil, err
	}
	now := s.Now()
	for _, row := range rows {
		fields, fieldErrors := s.Validate(row.Input)
		if len(fieldErrors) > 0 {
			return nil, nil, problem.NewValidationError(fieldErrors...)
		}
		stored, exists := storedOffers[row.ExternalID]
		if !exists {
			created = append(created, Offer{
				ID: database.NewID(), Fields: fields, RecruiterID: editorID, State: api.OfferStatePublished,
				ExternalID: &row.ExternalID, CreatedAt: now, PublishedAt: &now,
			})
			continue
		}
		if row.Input.ExpiresOn == nil {
			fields.ExpiresOn = stored.ExpiresOn
		}
		if fields.isEqual(stored.Fields) {
			continue
		}
		// Only a later expiry date reopens a closed offer. It changes owner, because the previous one's account may have closed.
		if stored.State == api.OfferStateClosed && stored.isPublic() && fields.ExpiresOn.After(stored.ExpiresOn) {
			stored.State, stored.RecruiterID = api.OfferStatePublished, editorID
		}
		stored.Fields = fields
		updated = append(updated, stored)
	}
	return created, updated, nil
}

func (s *Service) loadByExternalID(ctx context.Context, rows []ImportedOffer) (map[string]Offer, error) {
	externalIDs := make([]string, len(rows))
	for index, row := range rows {
		externalIDs[index] = row.ExternalID
	}
	var stored []Offer
	if err := s.queryOffers(ctx).Clauses(forUpdate).Find(&stored, "external_id IN ?", externalIDs).Error; err != nil {
		return nil, fmt.Errorf("load offers by external ID: %w", err)
	}
	offersByExternalID := make(map[string]Offer, len(stored))
	for _, current := range stored {
		offersByExternalID[*current.ExternalID] = current
	}
	return offersByExternalID, nil
}

func (s *Service) writeImport(ctx context.Context, created, updated []Offer) error {
	if changed := slices.Concat(created, updated); len(changed) > 0 {
		if err := s.DB.With(ctx).Save(changed).Error; err != nil {
			return fmt.Errorf("write %d imported offers: %w", len(changed), err)
		}
	}
	return s.queueAlerts(ctx, created)
}
