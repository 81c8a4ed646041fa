package bulk

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/spreadsheet"
)

const (
	defaultDifficulty = 2
	// loadChunkSize bounds the stored items held in memory.
	loadChunkSize = 1000
)

// storedItems is keyed by the kind and the ExternalID of a group or a single question.
type storedItems map[content.ItemKind]map[string]content.GroupInput

func getItemKind(input content.GroupInput) content.ItemKind {
	if content.IsGroupedPart(input.Exam, input.Part) {
		return content.KindGroup
	}
	return content.KindQuestion
}

func (s *Service) importQuestions(ctx context.Context, editorID uuid.UUID, table *spreadsheet.Table, errs *rowErrors) (content.Counts, error) {
	attacher := content.Attacher{Media: s.Media, EditorID: editorID}
	var batch content.Batch
	itemsByKind := map[content.ItemKind][]questionItem{}
	rowNumbers := rowNumbersByID{}
	for items := range slices.Chunk(groupRows(table.Rows, errs), loadChunkSize) {
		inputs := make([]content.GroupInput, len(items))
		for index, item := range items {
			inputs[index] = item.parse(errs)
			for position, prompt := range inputs[index].Questions {
				rowNumbers.checkUnique(item.rows[position], prompt.ExternalID, errs)
			}
		}
		stored, err := s.loadStoredItems(ctx, inputs)
		if err != nil {
			return content.Counts{}, err
		}
		for index, input := range inputs {
			item, kind := items[index], getItemKind(input)
			storedItem := stored[kind][input.ExternalID]
			fillOmittedFields(&input, storedItem, table)
			if len(input.Questions) < len(storedItem.Questions) {
				errs.add(item.rows[0], "group", api.ImportErrorCodeGroupIncomplete,
					fmt.Sprintf("has %d stored questions; list them all", len(storedItem.Questions)))
			}
			if field, err := attacher.AttachMaterial(ctx, &input.MaterialInput, storedItem.MaterialInput); err != nil {
				return content.Counts{}, err
			} else if field != "" {
				errs.add(item.findSource(field), field, api.ImportErrorCodeUnknownMedia, "must refer to a public /media file of the editor or of Jalon")
			}
			batch.AddItem(input)
			itemsByKind[kind] = append(itemsByKind[kind], item)
		}
	}
	result, itemErrors, err := s.storeBatch(ctx, batch, errs)
	for _, itemError := range itemErrors {
		row, field := itemsByKind[itemError.Kind][itemError.Index].locateError(itemError)
		errs.addItemError(row, field, itemError)
	}
	return result.Questions, err
}

func (s *Service) loadStoredItems(ctx context.Context, inputs []content.GroupInput) (storedItems, error) {
	externalIDs := map[content.ItemKind]pq.StringArray{}
	for _, input := range inputs {
		if kind := getItemKind(input); !spreadsheet.HasCorruptCharacter(input.ExternalID) {
			externalIDs[kind] = append(externalIDs[kind], input.ExternalID)
		}
	}
	var questionIDs []uuid.UUID
	err := s.DB.With(ctx).Raw(`SELECT id FROM questions WHERE external_id = ANY(?) UNION ALL
		SELECT q.id FROM questions q JOIN question_groups g ON g.id = q.group_id WHERE g.external_id = ANY(?) AND q.position = 1`,
		externalIDs[content.KindQuestion], externalIDs[content.KindGroup]).Scan(&questionIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find stored questions: %w", err)
	}
	stored := storedItems{content.KindGroup: {}, content.KindQuestion: {}}
	if len(questionIDs) == 0 {
		return stored, nil
	}
	batch, err := content.LoadBatch(s.DB.With(ctx), questionIDs)
	for _, item := range batch.ListItems() {
		stored[getItemKind(item)][item.ExternalID] = item
	}
	return stored, err
}

// fillOmittedFields keeps the stored value of an absent column, an empty status and an empty difficulty.
func fillOmittedFields(input *content.GroupInput, stored content.GroupInput, table *spreadsheet.Table) {
	if input.Exam == stored.Exam && input.Part == stored.Part {
		input.Classification = stored.Classification
	}
	input.Status = cmp.Or(input.Status, stored.Status, content.StatusDraft)
	keepIfAbsent := func(key string, value *string, storedValue string) {
		if !table.HasColumn(key) {
			*value = storedValue
		}
	}
	keepIfAbsent("passage", &input.Passage, stored.Passage)
	keepIfAbsent("transcript", &input.Transcript, stored.Transcript)
	keepIfAbsent("intro", &input.Intro, stored.Intro)
	keepIfAbsent("imageUrl", &input.ImageURL, stored.ImageURL)
	input.AudioURL = cmp.Or(input.AudioURL, stored.AudioURL)
	for index := range input.Questions {
		prompt := &input.Questions[index]
		for _, storedPrompt := range stored.Questions {
			if storedPrompt.ExternalID == prompt.ExternalID {
				prompt.Difficulty = cmp.Or(prompt.Difficulty, storedPrompt.Difficulty)
			}
		}
		prompt.Difficulty = cmp.Or(prompt.Difficulty, defaultDifficulty)
	}
}

// locateError converts a field such as "questions.1.options.2" to a row and a column.
func (item questionItem) locateError(itemError content.ItemError) (spreadsheet.Row, string) {
	path := strings.Split(itemError.Field, ".")
	row := item.findSource(path[0])
	if path[0] == "questions" && len(path) > 2 {
		index, _ := strconv.Atoi(path[1])
		row, path = item.rows[index], path[2:]
	} else if path[0] == "externalId" && itemError.Kind == content.KindGroup {
		return item.rows[0], "group"
	}
	switch path[0] {
	case "options":
		index, _ := strconv.Atoi(path[len(path)-1])
		return row, optionKeys[index]
	case "correctIndex":
		return row, "correct"
	default:
		return row, path[0]
	}
}
