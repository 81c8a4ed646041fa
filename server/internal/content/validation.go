package content

import (
	"slices"
	"strconv"
	"strings"

	"jalon.app/server/internal/content/speech"
)

// Length limits, in Unicode code points.
const (
	MaxExternalIDLength  = 120
	MaxTitleLength       = 160
	MaxStemLength        = 2000
	MaxOptionLength      = 500
	MaxExplanationLength = 4000
	MaxPassageLength     = 12000
	MaxCardSideLength    = 2000
	MaxNoteLength        = 50000
	maxURLLength         = 500
)

// ListSubjectIcons returns the icons that the app can draw for a subject.
func ListSubjectIcons() []string {
	return []string{
		"languages", "spellCheck", "chartCandlestick", "calculator", "chartLine", "globe", "sigma", "scale", "bookOpen",
	}
}

type itemKey struct {
	kind       ItemKind
	externalID string
}

type batchValidator struct {
	errs     ValidationErrors
	seenKeys map[itemKey]bool
}

// Validate returns the errors that can be found without the database, or nil.
func (batch Batch) Validate() ValidationErrors {
	validator := &batchValidator{seenKeys: map[itemKey]bool{}}
	for index, subject := range batch.Subjects {
		item := validator.startItem(KindSubject, index, subject.ExternalID)
		item.requireText("name", subject.Name, MaxTitleLength)
		if !slices.Contains(ListSubjectIcons(), subject.Icon) {
			item.addError("icon", CodeInvalid, "is %q; expected one of %v", subject.Icon, ListSubjectIcons())
		}
	}
	for index, deck := range batch.Decks {
		validator.startItem(KindDeck, index, deck.ExternalID).requireText("title", deck.Title, MaxTitleLength)
	}
	for index, card := range batch.Cards {
		item := validator.startItem(KindCard, index, card.ExternalID)
		item.requireText("front", card.Front, MaxCardSideLength)
		item.requireText("back", card.Back, MaxCardSideLength)
	}
	for index, note := range batch.Notes {
		item := validator.startItem(KindNote, index, note.ExternalID)
		item.requireText("title", note.Title, MaxTitleLength)
		item.requireText("bodyMarkdown", note.BodyMarkdown, MaxNoteLength)
		if note.Kind != NoteKindNote && note.Kind != NoteKindSheet {
			item.addError("kind", CodeInvalid, "is %q; expected note or sheet", note.Kind)
		}
	}
	for index, group := range batch.Groups {
		validator.checkGroup(index, group)
	}
	for index, question := range batch.Questions {
		validator.checkQuestion(index, question)
	}
	return validator.errs
}

func (v *batchValidator) startItem(kind ItemKind, index int, externalID string) itemValidator {
	item := itemValidator{errs: &v.errs, kind: kind, index: index, externalID: externalID}
	v.checkExternalID(item, itemKey{kind, externalID})
	return item
}

func (v *batchValidator) checkExternalID(item itemValidator, key itemKey) {
	item.requireText("externalId", key.externalID, MaxExternalIDLength)
	if key.externalID != "" && v.seenKeys[key] {
		item.addError("externalId", CodeDuplicate, "%q is used by an earlier %s", key.externalID, key.kind)
	}
	v.seenKeys[key] = true
}

func (v *batchValidator) checkQuestion(index int, question QuestionInput) {
	item := v.startItem(KindQuestion, index, question.ExternalID)
	item.checkClassification(question.Classification, question.Status)
	item.checkMaterial(question.MaterialInput, question.Classification)
	item.checkPrompt(question.PromptInput, question.Classification)
	if IsGroupedPart(question.Exam, question.Part) {
		item.addError("part", CodeInvalid, "is %s, whose questions belong to a group", question.Part)
	}
}

func (v *batchValidator) checkGroup(index int, group GroupInput) {
	item := v.startItem(KindGroup, index, group.ExternalID)
	item.checkClassification(group.Classification, group.Status)
	item.checkMaterial(group.MaterialInput, group.Classification)

	minimum, maximum := GetGroupSizeRange(group.Exam, group.Part)
	if group.Status == StatusDraft {
		minimum = 1
	}
	if count := len(group.Questions); maximum == 0 {
		item.addError("part", CodeInvalid, "is %q, which has no groups", group.Part)
	} else if count < minimum || count > maximum {
		item.addError("questions", CodeInvalid, "has %d items; part %s takes at least %d and at most %d",
			count, group.Part, minimum, maximum)
	}
	for questionIndex, prompt := range group.Questions {
		item.fieldPrefix = "questions." + strconv.Itoa(questionIndex) + "."
		v.checkExternalID(item, itemKey{KindQuestion, prompt.ExternalID})
		item.checkPrompt(prompt, group.Classification)
	}
}

func (v itemValidator) checkClassification(class Classification, status Status) {
	if parts := class.Exam.Parts(); parts == nil {
		v.addError("exam", CodeInvalid, "is %q; expected TOEIC or CFA", class.Exam)
	} else if !slices.Contains(parts, class.Part) {
		v.addError("part", CodeInvalid, "is %q; expected one of %v", class.Part, parts)
	}
	if status != StatusDraft && status != StatusPublished {
		v.addError("status", CodeInvalid, "is %q; expected draft or published", status)
	}
	v.checkText("templateId", class.TemplateID, MaxExternalIDLength)
	v.checkText("collection", class.Collection, MaxExternalIDLength)
}

func (v itemValidator) checkMaterial(material MaterialInput, class Classification) {
	v.checkText("passage", material.Passage, MaxPassageLength)
	v.checkText("transcript", material.Transcript, MaxPassageLength)
	v.checkText("intro", material.Intro, MaxTitleLength)
	v.checkText("imageUrl", material.ImageURL, maxURLLength)
	v.checkText("audioUrl", material.AudioURL, maxURLLength)
	if class.Exam != ExamTOEIC {
		return
	}
	switch class.Part {
	case "1":
		if material.ImageURL == "" {
			v.addError("imageUrl", CodeRequired, "is required in part 1")
		}
	case "3", "4":
		if material.AudioURL != "" {
			return
		}
		if _, err := speech.ParseTurns(material.Transcript); err != nil {
			v.addError("transcript", CodeInvalid, "cannot be synthesized: %v", err)
		}
	case "6", "7":
		if strings.TrimSpace(material.Passage) == "" {
			v.addError("passage", CodeRequired, "is required in part %s", class.Part)
		}
	}
}

func (v itemValidator) checkPrompt(prompt PromptInput, class Classification) {
	if class.Exam == ExamTOEIC && class.Part == "1" {
		v.checkText("stem", prompt.Stem, MaxStemLength)
	} else {
		v.requireText("stem", prompt.Stem, MaxStemLength)
	}
	v.requireText("explanation", prompt.Explanation, MaxExplanationLength)
	if prompt.CorrectIndex < 0 || prompt.CorrectIndex >= OptionCount {
		v.addError("correctIndex", CodeInvalid, "is %d; expected 0 to %d", prompt.CorrectIndex, OptionCount-1)
	}
	if prompt.Difficulty < 1 || prompt.Difficulty > 3 {
		v.addError("difficulty", CodeInvalid, "is %d; expected 1 to 3", prompt.Difficulty)
	}
	if len(prompt.Options) != OptionCount {
		v.addError("options", CodeInvalid, "has %d items; expected %d: %q", len(prompt.Options), OptionCount, prompt.Options)
		return
	}
	printedOptions := make([]string, 0, OptionCount)
	for index, option := range prompt.Options {
		field := "options." + strconv.Itoa(index)
		v.requireText(field, option, MaxOptionLength)
		printed := strings.ToLower(strings.TrimSpace(speech.ToWrittenForm(option)))
		if printed != "" && slices.Contains(printedOptions, printed) {
			v.addError(field, CodeDuplicate, "repeats %q", option)
		}
		printedOptions = append(printedOptions, printed)
	}
}
