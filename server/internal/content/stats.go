package content

import (
	"context"
	"fmt"
	"math"

	"jalon.app/server/internal/database"
)

// QuestionCounts counts published questions, and apart from them those that await their audio.
type QuestionCounts struct {
	QuestionCount              int `json:"questionCount"`
	AuthoredQuestionCount      int `json:"authoredQuestionCount"`
	QuestionTemplateCount      int `json:"questionTemplateCount"`
	AwaitingAudioQuestionCount int `json:"awaitingAudioQuestionCount"`
}

// PartStats is the QuestionCounts of one TOEIC part or CFA topic.
type PartStats struct {
	Exam Exam   `json:"exam"`
	Part string `json:"part"`
	QuestionCounts
}

// Stats is the size of the stored content.
type Stats struct {
	QuestionCounts
	// AudioHours sums the distinct clips and recordings of published items.
	AudioHours   float64     `json:"audioHours"`
	SubjectCount int         `json:"subjectCount"`
	NoteCount    int         `json:"noteCount"`
	SheetCount   int         `json:"sheetCount"`
	CardCount    int         `json:"cardCount"`
	Parts        []PartStats `json:"parts" gorm:"-"`
}

const (
	questionCountColumns = `
		count(*) FILTER (WHERE status = 'published') AS question_count,
		count(*) FILTER (WHERE status = 'published' AND template_id = '') AS authored_question_count,
		count(DISTINCT template_id) FILTER (WHERE status = 'published' AND template_id <> '') AS question_template_count,
		count(*) FILTER (WHERE awaits_audio) AS awaiting_audio_question_count`
	totalColumns = `
		(SELECT COALESCE(sum(audio_duration_ms), 0) / 3600000.0 FROM (
			SELECT audio_url, audio_duration_ms FROM questions WHERE status = 'published'
			UNION SELECT audio_url, audio_duration_ms FROM question_groups WHERE status = 'published'
		) clips) AS audio_hours,
		(SELECT count(*) FROM subjects) AS subject_count,
		(SELECT count(*) FROM notes WHERE kind = 'note') AS note_count,
		(SELECT count(*) FROM notes WHERE kind = 'sheet') AS sheet_count,
		(SELECT count(*) FROM cards WHERE external_id IS NOT NULL) AS card_count`
)

// ComputeStats counts the stored content.
func ComputeStats(ctx context.Context, pool *database.DB) (Stats, error) {
	db := pool.With(ctx)
	var stats Stats
	if err := db.Raw("SELECT " + questionCountColumns + "," + totalColumns + " FROM questions").Scan(&stats).Error; err != nil {
		return Stats{}, fmt.Errorf("count content: %w", err)
	}
	stats.AudioHours = math.Round(stats.AudioHours*100) / 100
	stats.Parts = []PartStats{}
	err := db.Raw("SELECT exam, part, " + questionCountColumns + " FROM questions GROUP BY exam, part ORDER BY exam DESC, part").
		Scan(&stats.Parts).Error
	if err != nil {
		return Stats{}, fmt.Errorf("count questions by part: %w", err)
	}
	return stats, nil
}
