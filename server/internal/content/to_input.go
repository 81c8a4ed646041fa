package content

import "gorm.io/gorm"

// PreloadQuestions is a GORM scope that fills QuestionGroup.Questions in order.
func PreloadQuestions(db *gorm.DB) *gorm.DB {
	return db.Preload("Questions", func(db *gorm.DB) *gorm.DB { return db.Order("position") })
}

// ToInput returns the input that imports as this single question, unchanged.
func (question Question) ToInput() QuestionInput {
	return QuestionInput{
		PromptInput: question.toPromptInput(), Classification: question.Classification,
		MaterialInput: question.toMaterialInput(), Status: question.getRequestedStatus(),
	}
}

// ToInput returns the input that imports as this group, unchanged. It needs PreloadQuestions.
func (group QuestionGroup) ToInput() GroupInput {
	input := GroupInput{
		ExternalID: group.ExternalID, Classification: group.Classification,
		MaterialInput: group.toMaterialInput(), Status: group.getRequestedStatus(),
	}
	for _, question := range group.Questions {
		input.Questions = append(input.Questions, question.toPromptInput())
	}
	return input
}

func (question Question) toPromptInput() PromptInput {
	return PromptInput{
		ExternalID: question.ExternalID, Stem: question.Stem, Options: question.Options,
		CorrectIndex: question.CorrectIndex, Explanation: question.Explanation, Difficulty: question.Difficulty,
	}
}

func (material Material) toMaterialInput() MaterialInput {
	input := MaterialInput{
		Passage: material.Passage, Transcript: material.Transcript, Intro: material.Intro, ImageURL: material.ImageURL,
	}
	if material.HasRecording {
		input.AudioURL, input.AudioDurationMs = material.AudioURL, material.AudioDurationMs
	}
	return input
}

func (publication Publication) getRequestedStatus() Status {
	if publication.AwaitsAudio {
		return StatusPublished
	}
	return publication.Status
}
