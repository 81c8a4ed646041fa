// Package contenttest builds valid content inputs for tests.
package contenttest

import (
	"fmt"

	"jalon.app/server/internal/content"
)

// NewPrompt returns a valid prompt whose correct option is the first.
func NewPrompt(externalID string) content.PromptInput {
	return content.PromptInput{
		ExternalID: externalID, Stem: "Stem of " + externalID, Options: []string{"One", "Two", "Three", "Four"},
		Explanation: "Explanation of " + externalID, Difficulty: 2,
	}
}

// NewQuestion returns a published single question. A listening question comes with a recording.
func NewQuestion(externalID string, exam content.Exam, part string) content.QuestionInput {
	class := content.Classification{Exam: exam, Part: part}
	return content.QuestionInput{
		PromptInput: NewPrompt(externalID), Classification: class,
		MaterialInput: newMaterial(externalID, class), Status: content.StatusPublished,
	}
}

// NewGroup returns a published TOEIC group. A listening group comes with a recording.
func NewGroup(externalID, part string, questionCount int) content.GroupInput {
	class := content.Classification{Exam: content.ExamTOEIC, Part: part}
	group := content.GroupInput{
		ExternalID: externalID, Classification: class,
		MaterialInput: newMaterial(externalID, class), Status: content.StatusPublished,
	}
	for index := range questionCount {
		group.Questions = append(group.Questions, NewPrompt(fmt.Sprintf("%s-%d", externalID, index+1)))
	}
	return group
}

func newMaterial(externalID string, class content.Classification) content.MaterialInput {
	var material content.MaterialInput
	if content.IsListeningPart(class.Exam, class.Part) {
		material.AudioURL, material.AudioDurationMs = "/media/audio-"+externalID, 30000
	}
	switch class.Part {
	case "1":
		material.ImageURL = "/media/image-" + externalID
	case "3", "4":
		material.Transcript = "W: Transcript of " + externalID
	case "6", "7":
		material.Passage = "Passage of " + externalID
	}
	return material
}
