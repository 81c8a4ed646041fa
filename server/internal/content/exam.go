// Package content stores subjects, notes, decks and questions, and validates and imports them.
package content

import "slices"

// Exam is the test that a question prepares for.
type Exam string

// The supported exams.
const (
	ExamTOEIC Exam = "TOEIC"
	ExamCFA   Exam = "CFA"
)

// Status says whether students can receive a question.
type Status string

// The statuses of a question or a group.
const (
	StatusDraft     Status = "draft"
	StatusPublished Status = "published"
)

// OptionCount is the number of options of every question.
const OptionCount = 4

// Parts lists the TOEIC parts or the CFA topics in exam order. It is empty for an unknown exam.
func (exam Exam) Parts() []string {
	switch exam {
	case ExamTOEIC:
		return []string{"1", "2", "3", "4", "5", "6", "7"}
	case ExamCFA:
		return []string{
			"ethics", "quantitativeMethods", "economics", "financialStatementAnalysis", "corporateIssuers",
			"equity", "fixedIncome", "derivatives", "alternativeInvestments", "portfolioManagement",
		}
	}
	return nil
}

// IsListeningPart reports whether the questions of part need audio.
func IsListeningPart(exam Exam, part string) bool {
	return exam == ExamTOEIC && slices.Contains([]string{"1", "2", "3", "4"}, part)
}

// HasSpokenOptions reports whether the stem and options of part are heard, and printed only once answered.
func HasSpokenOptions(exam Exam, part string) bool {
	return exam == ExamTOEIC && (part == "1" || part == "2")
}

// GetGroupSizeRange returns the number of questions that a group of part holds, or zeros if part has no groups.
func GetGroupSizeRange(exam Exam, part string) (minimum, maximum int) {
	if exam != ExamTOEIC {
		return 0, 0
	}
	switch part {
	case "3", "4":
		return 3, 3
	case "6":
		return 4, 4
	case "7":
		return 2, 5
	}
	return 0, 0
}
