package bank_test

import (
	"fmt"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/content/bank"
)

const ethicsHeader = "exam: CFA\npart: ethics\nquestions:\n"

func formatQuestion(id, stem string) string {
	return fmt.Sprintf("  - { id: %s, stem: '%s', correct: Right, distractors: [One, Two, Three], explanation: Why }\n", id, stem)
}

func newDirectory(source string) fstest.MapFS {
	return fstest.MapFS{"questions/a.yaml": {Data: []byte(source)}}
}

func TestEightConsecutiveQuestionsUseEachCorrectIndexTwice(t *testing.T) {
	source := ethicsHeader
	for number := 1; number <= 8; number++ {
		source += formatQuestion(fmt.Sprint("q-", number), fmt.Sprint("Stem ", number))
	}

	parsed, err := bank.Read(newDirectory(source))

	require.NoError(t, err)
	var actual [4]int
	for _, item := range parsed.Items {
		question := item.Questions[0]
		assert.Equal(t, "Right", question.Options[question.CorrectIndex])
		actual[question.CorrectIndex]++
	}
	assert.Equal(t, [4]int{2, 2, 2, 2}, actual)
}

func TestFaultIsReportedWithItsFileAndID(t *testing.T) {
	valid := formatQuestion("q", "Stem")
	for expected, source := range map[string]string{
		"q: explanation is required":             ethicsHeader + strings.Replace(valid, "Why", "''", 1),
		"q: id is also used in":                  ethicsHeader + valid + formatQuestion("q", "Other"),
		"r: duplicates q":                        ethicsHeader + valid + formatQuestion("r", "STEM"),
		`q: "{{" is left`:                        ethicsHeader + formatQuestion("q", "{{x}}"),
		"q: stem must hold exactly one _____":    "exam: TOEIC\npart: '5'\nquestions:\n" + valid,
		"e: part 2 has 1 questions; expected 25": "exam: TOEIC\npart: '2'\ncollection: e\nquestions:\n" + valid,
		"t: variantCount is 21":                  "exam: TOEIC\npart: '5'\ntemplates: [{ id: t, variantCount: 21 }]",
		"t: a calculation template needs an":     "exam: CFA\npart: equity\ntemplates: [{ id: t, variantCount: 2 }]",
	} {
		_, err := bank.Read(newDirectory(source))

		assert.ErrorContains(t, err, "questions/a.yaml: "+expected)
	}
}

func TestUnknownKeyIsRefused(t *testing.T) {
	_, err := bank.Read(newDirectory("exam: CFA\ntopic: ethics"))

	assert.ErrorContains(t, err, "line 2: field topic not found")
}

func TestNoteSavedOnWindowsReadsLikeACleanOne(t *testing.T) {
	readNote := func(source string) any {
		parsed, err := bank.Read(fstest.MapFS{
			"subjects/law/subject.yaml": {Data: []byte("{ id: law, name: Droit, icon: scale }")},
			"subjects/law/notes/a.md":   {Data: []byte(source)},
		})
		require.NoError(t, err)
		return parsed.Courses.Notes
	}
	clean := "---\nid: n\nkind: note\ntitle: Été\n---\n\n## Titre\n\nTexte\n"

	assert.Equal(t, readNote(clean), readNote("\ufeff"+strings.ReplaceAll(clean, "\n", "\r\n")))
}

func TestFileWithAnotherSpellingOfTheExtensionIsRead(t *testing.T) {
	parsed, err := bank.Read(fstest.MapFS{"a.YML": {Data: []byte(ethicsHeader + formatQuestion("q", "Stem"))}})

	require.NoError(t, err)
	assert.Len(t, parsed.Items, 1)
}

func TestEmptyFileIsRefused(t *testing.T) {
	_, err := bank.Read(newDirectory(""))

	assert.EqualError(t, err, "questions/a.yaml: the YAML document is empty")
}
