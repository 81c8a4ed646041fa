package bulk

import (
	"cmp"
	"fmt"
	"slices"
	"strconv"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/spreadsheet"
)

// sharedKeys are the columns that the rows of a group share. One row of the group is enough to fill each.
var sharedKeys = []string{"exam", "part", "status", "passage", "transcript", "intro", "imageUrl", "audioUrl"}

// questionItem is a group's rows, or the one row of a single question.
type questionItem struct {
	// groupID is empty for a single question.
	groupID string
	rows    []spreadsheet.Row
}

// findSource returns the first row that fills the column key, or else the first row.
func (item questionItem) findSource(key string) spreadsheet.Row {
	return item.rows[max(0, slices.IndexFunc(item.rows, func(row spreadsheet.Row) bool { return row.Get(key) != "" }))]
}

func (item questionItem) getShared(key string) string {
	return readSharedCell(item.findSource(key), key)
}

func readSharedCell(row spreadsheet.Row, key string) string {
	switch key {
	case "exam":
		return exams.resolve(row.Get(key))
	case "part":
		return parts.resolve(row.Get(key))
	case "status":
		return statuses.resolve(row.Get(key))
	default:
		return row.Get(key)
	}
}

// groupRows joins rows by their group column or, without one, by their passage, transcript and recording.
func groupRows(rows []spreadsheet.Row, errs *rowErrors) []questionItem {
	var items []questionItem
	indexesByGroupID := map[string]int{}
	for _, row := range rows {
		exam, part := content.Exam(readSharedCell(row, "exam")), readSharedCell(row, "part")
		groupID := row.Get("group")
		if slices.Contains(exam.Parts(), part) && !content.IsGroupedPart(exam, part) {
			if groupID != "" {
				errs.add(row, "group", api.ImportErrorCodeInvalid, "must be empty outside TOEIC parts 3, 4, 6 and 7")
			}
			groupID = ""
		} else if groupID == "" && content.IsGroupedPart(exam, part) {
			material := row.Get("passage") + row.Get("transcript") + row.Get("audioUrl")
			if material == "" {
				errs.add(row, "group", api.ImportErrorCodeRequired, "is required on a row without passage or transcript")
				continue
			}
			groupID = deriveExternalID(part, material)
		}
		if index, exists := indexesByGroupID[groupID]; exists && groupID != "" {
			items[index].rows = append(items[index].rows, row)
			continue
		}
		indexesByGroupID[groupID] = len(items)
		items = append(items, questionItem{groupID: groupID, rows: []spreadsheet.Row{row}})
	}
	return items
}

func (item questionItem) checkSharedCells(errs *rowErrors) {
	for _, key := range sharedKeys {
		source := item.findSource(key)
		for _, row := range item.rows {
			if row.Number != source.Number && row.Get(key) != "" && readSharedCell(row, key) != readSharedCell(source, key) {
				errs.record(row, api.ImportRowError{
					Field: key, Code: api.ImportErrorCodeGroupConflict, OtherRow: new(source.Number),
					Detail: fmt.Sprintf("differs from row %d of the same group", source.Number),
				})
			}
		}
	}
}

// parse leaves Status empty and Difficulty zero where their cells are empty.
func (item questionItem) parse(errs *rowErrors) content.GroupInput {
	item.checkSharedCells(errs)
	input := content.GroupInput{
		Classification: content.Classification{Exam: content.Exam(item.getShared("exam")), Part: item.getShared("part")},
		MaterialInput: content.MaterialInput{
			Passage: item.getShared("passage"), Transcript: item.getShared("transcript"), Intro: item.getShared("intro"),
			ImageURL: item.getShared("imageUrl"), AudioURL: item.getShared("audioUrl"),
		},
		Status: content.Status(item.getShared("status")),
	}
	for _, row := range item.rows {
		prompt := parsePrompt(row, errs)
		if prompt.ExternalID == "" {
			// Different questions can share a generic stem, so the options count too.
			identity := []string{string(input.Exam), input.Part, cmp.Or(item.groupID, input.Passage+input.ImageURL), prompt.Stem}
			prompt.ExternalID = deriveExternalID(append(identity, slices.Sorted(slices.Values(prompt.Options))...)...)
		}
		input.Questions = append(input.Questions, prompt)
	}
	input.ExternalID = cmp.Or(item.groupID, input.Questions[0].ExternalID)
	return input
}

func parsePrompt(row spreadsheet.Row, errs *rowErrors) content.PromptInput {
	prompt := content.PromptInput{
		ExternalID: row.Get("externalId"), Stem: row.Get("stem"), Explanation: row.Get("explanation"),
		Options: make([]string, len(optionKeys)),
	}
	for index, key := range optionKeys {
		prompt.Options[index] = row.Get(key)
	}
	if row.Get("correct") == "" {
		errs.add(row, "correct", api.ImportErrorCodeRequired, "is required")
	} else if prompt.CorrectIndex = slices.Index(optionKeys, "option"+optionLetters.resolve(row.Get("correct"))); prompt.CorrectIndex < 0 {
		errs.add(row, "correct", api.ImportErrorCodeInvalid, fmt.Sprintf("is %q; expected A, B, C or D", spreadsheet.Truncate(row.Get("correct"))))
	}
	if cell := row.Get("difficulty"); cell != "" {
		if prompt.Difficulty, _ = strconv.Atoi(difficulties.resolve(cell)); prompt.Difficulty == 0 {
			errs.add(row, "difficulty", api.ImportErrorCodeInvalid, fmt.Sprintf("is %q; expected 1 to 3", spreadsheet.Truncate(cell)))
		}
	}
	return prompt
}
