package content

import "github.com/google/uuid"

// Batch is the content that one import validates and stores as a whole.
type Batch struct {
	Subjects  []SubjectInput
	Decks     []DeckInput
	Cards     []CardInput
	Notes     []NoteInput
	Groups    []GroupInput
	Questions []QuestionInput
}

// Classification locates a question or a group in the bank.
type Classification struct {
	Exam Exam
	Part string
	// TemplateID is the template that produced the item; empty for an authored item.
	TemplateID string
	// Collection is the authored full exam that the item belongs to, such as "toeic-1"; empty for none.
	Collection string
}

// MaterialInput is what a student reads, sees or hears before answering.
type MaterialInput struct {
	// Passage is Markdown. A line "---" separates the texts of a set.
	Passage string
	// Transcript has one turn per line, each starting with "W:", "M:" or "M2:" when speech is to be synthesized.
	Transcript string
	// Intro is the kind of recording that the narrator announces, such as "telephone message".
	Intro    string
	ImageURL string
	// AudioURL is an editor's recording. When empty, a stored recording is kept, or else speech is synthesized.
	AudioURL        string
	AudioDurationMs int
	// RemovesRecording drops the stored recording when AudioURL is empty.
	RemovesRecording bool
}

// PromptInput is one stem with its options. Stem and Options accept "[[written|spoken]]".
type PromptInput struct {
	ExternalID   string
	Stem         string
	Options      []string
	CorrectIndex int
	Explanation  string
	Difficulty   int
}

// QuestionInput is a question that belongs to no group.
type QuestionInput struct {
	PromptInput
	Classification
	MaterialInput
	Status Status
}

// GroupInput is shared material with all its questions, in order.
type GroupInput struct {
	ExternalID string
	Classification
	MaterialInput
	Status    Status
	Questions []PromptInput
}

// SubjectInput is a subject to create or update.
type SubjectInput struct {
	ExternalID string
	Name       string
	Icon       string
	Order      int
}

// DeckInput is a public deck. A zero Position keeps the stored one, or appends a new deck to its subject.
type DeckInput struct {
	ExternalID string
	SubjectID  uuid.UUID
	Title      string
	Position   int
}

// CardInput is a card of a public deck. A zero Position keeps the stored one, or appends a new card to its deck.
type CardInput struct {
	ExternalID string
	DeckID     uuid.UUID
	Front      string
	Back       string
	Position   int
}

// NoteKind tells course notes from revision sheets.
type NoteKind string

// The kinds of note.
const (
	NoteKindNote  NoteKind = "note"
	NoteKindSheet NoteKind = "sheet"
)

// NoteInput is a note or a sheet. A zero Position keeps the stored one, or appends a new note to its subject.
type NoteInput struct {
	ExternalID   string
	SubjectID    uuid.UUID
	Kind         NoteKind
	Title        string
	BodyMarkdown string
	Position     int
	SheetID      *uuid.UUID
	DeckID       *uuid.UUID
	AuthorID     *uuid.UUID
}

// ItemKind names a kind of importable item.
type ItemKind string

// The kinds of item in a Batch.
const (
	KindSubject  ItemKind = "subject"
	KindDeck     ItemKind = "deck"
	KindCard     ItemKind = "card"
	KindNote     ItemKind = "note"
	KindGroup    ItemKind = "group"
	KindQuestion ItemKind = "question"
)

// DeriveID returns the primary key that the importer gives a new item, so that one batch can refer to its own items.
func DeriveID(kind ItemKind, externalID string) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceURL, []byte("jalon:"+string(kind)+":"+externalID))
}

// NewExternalID returns the ExternalID of an item that an editor creates without giving one.
func NewExternalID() string { return "editor-" + uuid.NewString() }
