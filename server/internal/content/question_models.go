package content

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
)

// Material is the stored passage, image and audio of a group or a single question. An empty text means none.
type Material struct {
	Passage         string
	Transcript      string
	Intro           string
	ImageURL        string
	AudioURL        string
	AudioDurationMs int
	// HasRecording is true when AudioURL is an editor's recording, which synthesis never replaces.
	HasRecording bool
	// SpeechScript is the speech.Script of the item, and ClipKey its hash.
	SpeechScript string
	ClipKey      string
}

// Publication is the status of a group or a question.
type Publication struct {
	Status Status
	// AwaitsAudio marks a draft that is published as soon as its clip is rendered.
	AwaitsAudio bool
}

// QuestionGroup is the material that several questions share. Write it through Importer only.
type QuestionGroup struct {
	ID         uuid.UUID
	ExternalID string
	Classification
	Material
	Publication
	QuestionCount int
	// TextCount is the number of texts in Passage.
	TextCount int
	// Questions is filled by PreloadQuestions.
	Questions []Question `gorm:"foreignKey:GroupID"`
	CreatedAt time.Time
	UpdatedAt time.Time
}

// Question is the current, editable state of a question. Write it through Importer only, which records its revisions.
type Question struct {
	ID         uuid.UUID
	ExternalID string
	Classification
	// Material is empty in a grouped question.
	Material
	Publication
	GroupID *uuid.UUID
	// Position is 1-based within the group, and 1 for a single question.
	Position     int
	Stem         string
	Options      pq.StringArray `gorm:"type:text[]"`
	CorrectIndex int
	Explanation  string
	Difficulty   int
	// Revision identifies the QuestionRevision that equals this state.
	Revision  int `gorm:"->"`
	CreatedAt time.Time
	UpdatedAt time.Time
}

// QuestionRevision is an immutable copy of everything that a student sees of a question, group material included.
type QuestionRevision struct {
	QuestionID      uuid.UUID `gorm:"primaryKey"`
	Revision        int       `gorm:"primaryKey"`
	Exam            Exam
	Part            string
	GroupID         *uuid.UUID
	Position        int
	Stem            string
	Options         pq.StringArray `gorm:"type:text[]"`
	CorrectIndex    int
	Explanation     string
	Difficulty      int
	Passage         string
	Transcript      string
	ImageURL        string
	AudioURL        string
	AudioDurationMs int
}

// AudioClip is a synthesized MP3 file in the media store.
type AudioClip struct {
	Key        string `gorm:"primaryKey"`
	URL        string
	DurationMs int
}
