package bank

import (
	"crypto/sha256"
	"fmt"
	"strings"

	"jalon.app/server/internal/content"
	"jalon.app/server/internal/content/speech"
)

const (
	blankMarker = "_____"
	// textSetCount and textSetQuestionCount describe the sets of several texts in Part 7 of a full exam.
	textSetCount         = 5
	textSetQuestionCount = 25
)

var fullExamQuestionCounts = map[string]int{"1": 6, "2": 25, "3": 39, "4": 30, "5": 30, "6": 16, "7": 54}

func (b *Bank) checkAll() {
	for _, itemError := range b.Batch().Validate() {
		b.addError(b.pathsByID[itemError.ExternalID], itemError.ExternalID, "%s %s", itemError.Field, itemError.Message)
	}
	for _, item := range b.Items {
		b.checkLeftoverMarkup(item)
		b.checkBlanks(item)
	}
	b.checkDuplicates()
	b.checkCollections()
}

func (b *Bank) checkLeftoverMarkup(item Item) {
	texts := []string{item.Material.Passage, item.Material.Transcript, item.Material.Intro}
	for _, question := range item.Questions {
		texts = append(append(texts, question.Stem, question.Explanation), question.Options...)
	}
	for _, text := range texts {
		written := speech.ToWrittenForm(text)
		for _, marker := range []string{"{{", "}}", "[[", "]]", "NaN", "+Inf", "-Inf", "<nil>"} {
			if strings.Contains(written, marker) {
				b.addError(item.Path, item.ID, "%q is left in %q", marker, text)
				return
			}
		}
	}
}

func (b *Bank) checkBlanks(item Item) {
	for index, question := range item.Questions {
		if item.Part == "5" && strings.Count(question.Stem, blankMarker) != 1 {
			b.addError(item.Path, item.ID, "stem must hold exactly one %s", blankMarker)
		}
		if item.Part != "6" {
			continue
		}
		if blank := fmt.Sprintf("(%d) %s", index+1, blankMarker); !strings.Contains(item.Material.Passage, blank) {
			b.addError(item.Path, item.ID, "passage lacks %q", blank)
		}
	}
}

// checkDuplicates reports items with the same material, stems and correct options, ignoring case and spacing.
func (b *Bank) checkDuplicates() {
	idsByDigest := map[[sha256.Size]byte]string{}
	for _, item := range b.Items {
		texts := []string{item.Material.Passage, item.Material.Transcript, item.Material.ImageURL}
		for _, question := range item.Questions {
			texts = append(texts, question.Stem, question.Options[question.CorrectIndex])
		}
		words := strings.Fields(strings.ToLower(strings.Join(texts, " ")))
		digest := sha256.Sum256([]byte(strings.Join(words, " ")))
		if otherID, isDuplicate := idsByDigest[digest]; isDuplicate {
			b.addError(item.Path, item.ID, "duplicates %s", otherID)
		}
		idsByDigest[digest] = item.ID
	}
}

// checkCollections compares each part of an authored TOEIC exam with the real exam's counts.
func (b *Bank) checkCollections() {
	type partCounts struct {
		path                                      string
		questionCount, setCount, setQuestionCount int
	}
	countsByPart := map[content.Classification]partCounts{}
	for _, item := range b.Items {
		if item.Collection == "" || item.Exam != content.ExamTOEIC {
			continue
		}
		counts := countsByPart[item.Classification]
		counts.path = item.Path
		counts.questionCount += len(item.Questions)
		if content.CountTexts(item.Material.Passage) > 1 {
			counts.setCount++
			counts.setQuestionCount += len(item.Questions)
		}
		countsByPart[item.Classification] = counts
	}
	for class, counts := range countsByPart {
		if expected := fullExamQuestionCounts[class.Part]; counts.questionCount != expected {
			b.addError(counts.path, class.Collection, "part %s has %d questions; expected %d",
				class.Part, counts.questionCount, expected)
		}
		if class.Part == "7" && (counts.setCount != textSetCount || counts.setQuestionCount != textSetQuestionCount) {
			b.addError(counts.path, class.Collection, "part 7 has %d questions on %d sets of texts; expected %d on %d",
				counts.setQuestionCount, counts.setCount, textSetQuestionCount, textSetCount)
		}
	}
}
