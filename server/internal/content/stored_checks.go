package content

import (
	"fmt"
	"strconv"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
)

// checkAgainstStored finds the errors of batch that depend on stored rows.
func checkAgainstStored(tx *gorm.DB, batch Batch) (ValidationErrors, error) {
	var errs ValidationErrors
	if err := checkReferences(tx, batch, &errs); err != nil {
		return nil, err
	}
	if err := checkGroupMembership(tx, batch, &errs); err != nil {
		return nil, err
	}
	return errs, nil
}

// checkReferences requires each subject, public deck and sheet that batch refers to to be stored or in batch.
func checkReferences(tx *gorm.DB, batch Batch, errs *ValidationErrors) error {
	if len(batch.Decks)+len(batch.Cards)+len(batch.Notes) == 0 {
		return nil
	}
	var targets []struct {
		ID   uuid.UUID
		Kind ItemKind
	}
	err := tx.Raw(`SELECT id, 'subject' AS kind FROM subjects
		UNION ALL SELECT id, 'deck' FROM decks WHERE owner_id IS NULL
		UNION ALL SELECT id, 'note' FROM notes WHERE kind = 'sheet'`).Scan(&targets).Error
	if err != nil {
		return fmt.Errorf("list reference targets: %w", err)
	}
	kindsByID := map[uuid.UUID]ItemKind{}
	for _, target := range targets {
		kindsByID[target.ID] = target.Kind
	}
	for _, subject := range batch.Subjects {
		kindsByID[DeriveID(KindSubject, subject.ExternalID)] = KindSubject
	}
	for _, deck := range batch.Decks {
		kindsByID[DeriveID(KindDeck, deck.ExternalID)] = KindDeck
	}
	for _, note := range batch.Notes {
		if note.Kind == NoteKindSheet {
			kindsByID[DeriveID(KindNote, note.ExternalID)] = KindNote
		}
	}

	checkReference := func(item itemValidator, field string, id *uuid.UUID, expectedKind ItemKind) {
		if id != nil && kindsByID[*id] != expectedKind {
			item.addError(field, CodeNotFound, "%s does not exist", id)
		}
	}
	for index, deck := range batch.Decks {
		item := itemValidator{errs: errs, kind: KindDeck, index: index, externalID: deck.ExternalID}
		checkReference(item, "subjectId", &deck.SubjectID, KindSubject)
	}
	for index, card := range batch.Cards {
		item := itemValidator{errs: errs, kind: KindCard, index: index, externalID: card.ExternalID}
		checkReference(item, "deckId", &card.DeckID, KindDeck)
	}
	for index, note := range batch.Notes {
		item := itemValidator{errs: errs, kind: KindNote, index: index, externalID: note.ExternalID}
		checkReference(item, "subjectId", &note.SubjectID, KindSubject)
		checkReference(item, "sheetId", note.SheetID, KindNote)
		checkReference(item, "deckId", note.DeckID, KindDeck)
	}
	return nil
}

// checkGroupMembership refuses to take a question out of a stored group, which would leave that group incomplete.
func checkGroupMembership(tx *gorm.DB, batch Batch, errs *ValidationErrors) error {
	externalIDs := mapSlice(batch.Questions, func(question QuestionInput) string { return question.ExternalID })
	for _, group := range batch.Groups {
		externalIDs = append(externalIDs, mapSlice(group.Questions, getPromptExternalID)...)
	}
	var members []struct{ QuestionExternalID, GroupExternalID string }
	err := tx.Raw(`SELECT q.external_id AS question_external_id, g.external_id AS group_external_id
		FROM questions q JOIN question_groups g ON g.id = q.group_id
		WHERE q.external_id IN (SELECT unnest(?::text[]))`, pq.Array(externalIDs)).Scan(&members).Error
	if err != nil {
		return fmt.Errorf("list grouped questions: %w", err)
	}
	groupsByQuestion := map[string]string{}
	for _, member := range members {
		groupsByQuestion[member.QuestionExternalID] = member.GroupExternalID
	}

	checkMember := func(item itemValidator, questionExternalID, groupExternalID string) {
		if stored, isGrouped := groupsByQuestion[questionExternalID]; isGrouped && stored != groupExternalID {
			item.addError("externalId", CodeDuplicate, "%q is a question of group %s", questionExternalID, stored)
		}
	}
	for index, question := range batch.Questions {
		item := itemValidator{errs: errs, kind: KindQuestion, index: index, externalID: question.ExternalID}
		checkMember(item, question.ExternalID, "")
	}
	for index, group := range batch.Groups {
		item := itemValidator{errs: errs, kind: KindGroup, index: index, externalID: group.ExternalID}
		for questionIndex, prompt := range group.Questions {
			item.fieldPrefix = "questions." + strconv.Itoa(questionIndex) + "."
			checkMember(item, prompt.ExternalID, group.ExternalID)
		}
	}
	return nil
}

func getPromptExternalID(prompt PromptInput) string { return prompt.ExternalID }
