package content_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/content"
	"jalon.app/server/internal/content/contenttest"
)

func TestValidationNamesTheFieldAndTheCause(t *testing.T) {
	type input = content.QuestionInput
	for name, test := range map[string]struct {
		change        func(*input)
		expectedField string
		expectedCode  content.ErrorCode
	}{
		"blank stem":           {func(q *input) { q.Stem = " " }, "stem", content.CodeRequired},
		"long stem":            {func(q *input) { q.Stem = strings.Repeat("é", 2001) }, "stem", content.CodeTooLong},
		"NUL":                  {func(q *input) { q.Stem = "a\x00" }, "stem", content.CodeInvalid},
		"three options":        {func(q *input) { q.Options = q.Options[:3] }, "options", content.CodeInvalid},
		"repeated option":      {func(q *input) { q.Options[3] = "one " }, "options.3", content.CodeDuplicate},
		"correct index of 4":   {func(q *input) { q.CorrectIndex = 4 }, "correctIndex", content.CodeInvalid},
		"difficulty of 0":      {func(q *input) { q.Difficulty = 0 }, "difficulty", content.CodeInvalid},
		"part of another exam": {func(q *input) { q.Part = "5" }, "part", content.CodeInvalid},
		"part 1 without image": {func(q *input) { q.Exam, q.Part = content.ExamTOEIC, "1" }, "imageUrl", content.CodeRequired},
	} {
		t.Run(name, func(t *testing.T) {
			question := newEthicsQuestion("q")
			test.change(&question)

			errs := content.Batch{Questions: []input{question}}.Validate()

			require.Len(t, errs, 1)
			assert.Equal(t, test.expectedField, errs[0].Field)
			assert.Equal(t, test.expectedCode, errs[0].Code)
		})
	}
}

func TestValidationRefusesAnExternalIDUsedTwice(t *testing.T) {
	errs := content.Batch{Questions: []content.QuestionInput{newEthicsQuestion("q"), newEthicsQuestion("q")}}.Validate()

	assert.EqualError(t, errs, `question q: externalId "q" is used by an earlier question`)
}

func TestValidationLocatesAnErrorInsideAGroup(t *testing.T) {
	group := contenttest.NewGroup("g", "6", 4)
	group.Questions[2].Explanation = ""

	errs := content.Batch{Groups: []content.GroupInput{group}}.Validate()

	assert.EqualError(t, errs, "group g: questions.2.explanation is required")
}

func TestTranscriptWithoutARecordingNeedsSpeakers(t *testing.T) {
	group := contenttest.NewGroup("g", "4", 3)
	group.AudioURL, group.Transcript = "", "Welcome aboard."

	errs := content.Batch{Groups: []content.GroupInput{group}}.Validate()

	assert.ErrorContains(t, errs, `line "Welcome aboard." must be W:, M: or M2:`)
}
