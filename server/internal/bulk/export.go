package bulk

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/offer"
	"jalon.app/server/internal/problem"
	"jalon.app/server/internal/spreadsheet"
)

var errExportTooLarge = problem.New(http.StatusUnprocessableEntity, "exportTooLarge",
	fmt.Sprintf("the export would exceed %d MB or %d rows; narrow the filter", spreadsheet.MaxFileSize>>20, spreadsheet.MaxRowCount))

// Export returns a CSV file that Import reads as unchanged. filter applies to questions.
func (s *Service) Export(ctx context.Context, target Target, filter content.ItemFilter) ([]byte, error) {
	if err := s.checkDeck(ctx, target); err != nil {
		return nil, err
	}
	writer := spreadsheet.NewWriter(getSchema(target))
	var err error
	switch target.Kind {
	case api.ImportFileKindCards:
		err = s.exportCards(ctx, *target.DeckID, writer)
	case api.ImportFileKindOffers:
		err = s.exportOffers(ctx, writer)
	default:
		err = s.exportQuestions(ctx, filter, writer)
	}
	return writer.Bytes(), err
}

func (s *Service) exportQuestions(ctx context.Context, filter content.ItemFilter, writer *spreadsheet.Writer) error {
	var questionIDs []uuid.UUID
	if err := s.DB.With(ctx).Scopes(filter.Apply).Order("exam DESC, part, external_id").Pluck("id", &questionIDs).Error; err != nil {
		return fmt.Errorf("list the questions to export: %w", err)
	}
	rowCount := 0
	for chunk := range slices.Chunk(questionIDs, loadChunkSize) {
		batch, err := content.LoadBatch(s.DB.With(ctx), chunk)
		if err != nil {
			return err
		}
		for _, item := range batch.ListItems() {
			writeQuestionItem(writer, item)
			rowCount += len(item.Questions)
		}
		if rowCount > spreadsheet.MaxRowCount || len(writer.Bytes()) > spreadsheet.MaxFileSize {
			return errExportTooLarge
		}
	}
	return nil
}

// writeQuestionItem writes a group's material and status on its first row only.
func writeQuestionItem(writer *spreadsheet.Writer, item content.GroupInput) {
	for index, prompt := range item.Questions {
		cells := spreadsheet.Cells{
			"externalId": prompt.ExternalID, "exam": string(item.Exam), "part": item.Part, "stem": prompt.Stem,
			"correct": string(rune('A' + prompt.CorrectIndex)), "explanation": prompt.Explanation, "difficulty": strconv.Itoa(prompt.Difficulty),
		}
		for optionIndex, key := range optionKeys {
			cells[key] = prompt.Options[optionIndex]
		}
		if getItemKind(item) == content.KindGroup {
			cells["group"] = item.ExternalID
		}
		if index == 0 {
			cells["status"], cells["passage"], cells["transcript"] = string(item.Status), item.Passage, item.Transcript
			cells["intro"], cells["imageUrl"], cells["audioUrl"] = item.Intro, item.ImageURL, item.AudioURL
		}
		writer.WriteRow(cells)
	}
}

func (s *Service) exportCards(ctx context.Context, deckID uuid.UUID, writer *spreadsheet.Writer) error {
	cards, err := s.listCards(ctx, deckID)
	for _, card := range cards {
		externalID := strings.TrimPrefix(*card.ExternalID, getCardIDPrefix(deckID))
		writer.WriteRow(spreadsheet.Cells{"externalId": externalID, "front": card.Front, "back": card.Back})
	}
	return err
}

func (s *Service) exportOffers(ctx context.Context, writer *spreadsheet.Writer) error {
	var offers []offer.Offer
	err := s.DB.With(ctx).Omit("search_vector").Order("external_id").
		Find(&offers, "external_id IS NOT NULL AND state = 'published' AND expires_on >= ?", calendar.GetDate(s.Offers.Now())).Error
	if err != nil {
		return fmt.Errorf("list the offers to export: %w", err)
	}
	for _, current := range offers {
		cells := spreadsheet.Cells{
			"externalId": *current.ExternalID, "title": current.Title, "profession": current.Profession, "companyName": current.CompanyName,
			"city": current.City, "contractType": string(current.ContractType), "description": current.Description, "pay": current.Pay,
			"duration": current.Duration, "remotePolicy": string(current.RemotePolicy), "expiresOn": current.ExpiresOn.Format(time.DateOnly),
		}
		if current.StartDate != nil {
			cells["startDate"] = current.StartDate.Format(time.DateOnly)
		}
		writer.WriteRow(cells)
	}
	return nil
}
