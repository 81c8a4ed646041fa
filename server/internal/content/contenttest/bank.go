package contenttest

import (
	"fmt"

	"jalon.app/server/internal/content"
)

// NewQuestions returns count published single questions.
func NewQuestions(prefix string, exam content.Exam, part string, count int) []content.QuestionInput {
	questions := make([]content.QuestionInput, count)
	for index := range questions {
		questions[index] = NewQuestion(fmt.Sprintf("%s-%s-%d", prefix, part, index), exam, part)
	}
	return questions
}

// NewCollection returns exactly one full TOEIC exam.
func NewCollection(name string) content.Batch {
	var batch content.Batch
	for part, count := range map[string]int{"1": 6, "2": 25, "5": 30} {
		for _, question := range NewQuestions(name, content.ExamTOEIC, part, count) {
			question.Collection = name
			batch.Questions = append(batch.Questions, question)
		}
	}
	for _, shape := range []struct {
		part             string
		size, groupCount int
	}{{"3", 3, 13}, {"4", 3, 10}, {"6", 4, 4}, {"7", 2, 4}, {"7", 3, 3}, {"7", 4, 3}, {"7", 5, 5}} {
		for index := range shape.groupCount {
			group := NewGroup(fmt.Sprintf("%s-%s-%d-%d", name, shape.part, shape.size, index), shape.part, shape.size)
			group.Collection = name
			if shape.size == 5 {
				group.Passage += "\n\n---\n\nSecond text"
			}
			batch.Groups = append(batch.Groups, group)
		}
	}
	return batch
}

// NewBank returns 200 TOEIC questions per collection. All but six collections are templates of variantCount variants, or authored for 1.
func NewBank(collectionCount, variantCount int) content.Batch {
	var bank content.Batch
	for index := range collectionCount {
		batch := NewCollection(fmt.Sprintf("toeic-%03d", index))
		if index >= 6 && variantCount > 1 {
			for position := range batch.Questions {
				question := &batch.Questions[position]
				question.Collection, question.TemplateID = "", fmt.Sprint(index/variantCount, question.ExternalID[len("toeic-000"):])
			}
			for position := range batch.Groups {
				group := &batch.Groups[position]
				group.Collection, group.TemplateID = "", fmt.Sprint(index/variantCount, group.ExternalID[len("toeic-000"):])
			}
		}
		bank.Questions, bank.Groups = append(bank.Questions, batch.Questions...), append(bank.Groups, batch.Groups...)
	}
	return bank
}
