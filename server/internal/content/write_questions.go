package content

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"jalon.app/server/internal/content/speech"
)

func (w batchWriter) writeSingleQuestions(batch Batch) error {
	return forEachChunk(batch.Questions, func(inputs []QuestionInput) error {
		externalIDs := mapSlice(inputs, func(input QuestionInput) string { return input.ExternalID })
		stored, err := findStoredRows(w.tx, "questions", externalIDs, listAudioColumns()...)
		if err != nil {
			return err
		}
		rows := make([]Question, len(inputs))
		materials := make([]*Material, len(inputs))
		for index, input := range inputs {
			script := BuildSpeechScript(input.Classification, input.MaterialInput, []PromptInput{input.PromptInput})
			rows[index] = newQuestion(input.PromptInput, input.Classification, stored)
			rows[index].Material = newMaterial(input.MaterialInput, script, stored[input.ExternalID])
			materials[index] = &rows[index].Material
		}
		if err := fillRenderedAudio(w.tx, materials); err != nil {
			return err
		}
		for index, input := range inputs {
			rows[index].Publication = decidePublication(input.Status, input.Classification, rows[index].Material)
		}
		if err := upsertRows(w.tx, rows, len(stored), &w.result.Questions); err != nil {
			return err
		}
		return recordRevisions(w.tx, mapSlice(rows, getQuestionID))
	})
}

func (w batchWriter) writeGroups(batch Batch) error {
	return forEachChunk(batch.Groups, func(inputs []GroupInput) error {
		externalIDs := mapSlice(inputs, func(input GroupInput) string { return input.ExternalID })
		stored, err := findStoredRows(w.tx, "question_groups", externalIDs, listAudioColumns()...)
		if err != nil {
			return err
		}
		groups := make([]QuestionGroup, len(inputs))
		materials := make([]*Material, len(inputs))
		for index, input := range inputs {
			script := BuildSpeechScript(input.Classification, input.MaterialInput, input.Questions)
			groups[index] = QuestionGroup{
				ID: stored.resolveID(KindGroup, input.ExternalID), ExternalID: input.ExternalID,
				Classification: input.Classification,
				Material:       newMaterial(input.MaterialInput, script, stored[input.ExternalID]),
				QuestionCount:  len(input.Questions), TextCount: CountTexts(input.Passage),
			}
			materials[index] = &groups[index].Material
		}
		if err := fillRenderedAudio(w.tx, materials); err != nil {
			return err
		}
		for index, input := range inputs {
			groups[index].Publication = decidePublication(input.Status, input.Classification, groups[index].Material)
		}
		if err := upsertRows(w.tx, groups, len(stored), &w.result.Groups); err != nil {
			return err
		}
		return w.writeGroupedQuestions(inputs, groups)
	})
}

// writeGroupedQuestions stores inputs[i].Questions as the only questions of groups[i].
func (w batchWriter) writeGroupedQuestions(inputs []GroupInput, groups []QuestionGroup) error {
	var externalIDs []string
	for _, input := range inputs {
		externalIDs = append(externalIDs, mapSlice(input.Questions, getPromptExternalID)...)
	}
	stored, err := findStoredRows(w.tx, "questions", externalIDs)
	if err != nil {
		return err
	}
	rows := make([]Question, 0, len(externalIDs))
	for groupIndex, input := range inputs {
		for index, prompt := range input.Questions {
			row := newQuestion(prompt, input.Classification, stored)
			row.GroupID, row.Position, row.Publication = &groups[groupIndex].ID, index+1, groups[groupIndex].Publication
			rows = append(rows, row)
		}
	}
	if err := upsertRows(w.tx, rows, len(stored), &w.result.Questions); err != nil {
		return err
	}

	// A question that left its group stays as a draft, because attempts refer to its revisions.
	questionIDs := mapSlice(rows, getQuestionID)
	groupIDs := mapSlice(groups, func(group QuestionGroup) uuid.UUID { return group.ID })
	var detachedIDs []uuid.UUID
	err = w.tx.Raw(`UPDATE questions SET group_id = NULL, position = 1, status = 'draft', awaits_audio = false
		WHERE group_id = ANY(?) AND id NOT IN (SELECT unnest(?::uuid[])) RETURNING id`,
		pq.Array(groupIDs), pq.Array(questionIDs)).Scan(&detachedIDs).Error
	if err != nil {
		return fmt.Errorf("detach removed questions: %w", err)
	}
	return recordRevisions(w.tx, append(questionIDs, detachedIDs...))
}

func newQuestion(prompt PromptInput, class Classification, stored storedRows) Question {
	return Question{
		ID: stored.resolveID(KindQuestion, prompt.ExternalID), ExternalID: prompt.ExternalID,
		Classification: class, Position: 1,
		Stem:         speech.ToWrittenForm(prompt.Stem),
		Options:      mapSlice(prompt.Options, speech.ToWrittenForm),
		CorrectIndex: prompt.CorrectIndex,
		Explanation:  speech.ToWrittenForm(prompt.Explanation),
		Difficulty:   prompt.Difficulty,
	}
}

func getQuestionID(question Question) uuid.UUID { return question.ID }
