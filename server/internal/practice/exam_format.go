package practice

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"jalon.app/server/internal/content"
	"jalon.app/server/internal/database"
)

// textRule restricts a quota by the number of texts in an item's passage.
type textRule int

const (
	anyTextCount textRule = iota
	singleText
	multipleTexts
)

// quota is the number of questions that an exam takes from one part.
type quota struct {
	part          string
	questionCount int
	texts         textRule
}

func (q quota) accepts(item candidate) bool {
	return item.Part == q.part && (q.texts == anyTextCount || item.HasMultipleTexts == (q.texts == multipleTexts))
}

// ExamFormat is one type of timed exam.
type ExamFormat struct {
	Exam          content.Exam
	QuestionCount int
	Duration      time.Duration

	// followsCollections makes successive exams take the authored collections in order.
	followsCollections bool
	quotas             []quota
}

var examFormats = []ExamFormat{
	{Exam: content.ExamTOEIC, QuestionCount: 200, Duration: 120 * time.Minute, followsCollections: true, quotas: []quota{
		{"1", 6, anyTextCount}, {"2", 25, anyTextCount}, {"3", 39, anyTextCount}, {"4", 30, anyTextCount},
		{"5", 30, anyTextCount}, {"6", 16, anyTextCount}, {"7", 29, singleText}, {"7", 25, multipleTexts},
	}},
	{Exam: content.ExamTOEIC, QuestionCount: 50, Duration: 30 * time.Minute, quotas: []quota{
		{"1", 2, anyTextCount}, {"2", 5, anyTextCount}, {"3", 9, anyTextCount}, {"4", 9, anyTextCount},
		{"5", 8, anyTextCount}, {"6", 4, anyTextCount}, {"7", 13, anyTextCount},
	}},
	// Each count lies within the topic's weight range in the 2026 curriculum.
	{Exam: content.ExamCFA, QuestionCount: 90, Duration: 135 * time.Minute, quotas: []quota{
		{"ethics", 15, anyTextCount}, {"quantitativeMethods", 7, anyTextCount}, {"economics", 7, anyTextCount},
		{"financialStatementAnalysis", 11, anyTextCount}, {"corporateIssuers", 6, anyTextCount}, {"equity", 11, anyTextCount},
		{"fixedIncome", 11, anyTextCount}, {"derivatives", 6, anyTextCount}, {"alternativeInvestments", 7, anyTextCount},
		{"portfolioManagement", 9, anyTextCount},
	}},
}

func findExamFormat(exam content.Exam, questionCount int) (ExamFormat, bool) {
	for _, format := range examFormats {
		if format.Exam == exam && format.QuestionCount == questionCount {
			return format, true
		}
	}
	return ExamFormat{}, false
}

// ExamAvailability says whether the published questions can fill one type of exam.
type ExamAvailability struct {
	ExamFormat
	CanBeComposed bool
}

// ListExamAvailability tries to compose each type of timed exam, and stores nothing.
func ListExamAvailability(ctx context.Context, db *database.DB) ([]ExamAvailability, error) {
	availabilities := make([]ExamAvailability, len(examFormats))
	for index, format := range examFormats {
		_, err := selectExamItems(ctx, db, uuid.Nil, format)
		if err != nil && !errors.Is(err, errExamUnavailable) {
			return nil, err
		}
		availabilities[index] = ExamAvailability{ExamFormat: format, CanBeComposed: err == nil}
	}
	return availabilities, nil
}
