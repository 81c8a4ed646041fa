package practice_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/content/contenttest"
)

func countContaining(stems []string, text string) int {
	return len(slices.DeleteFunc(stems, func(stem string) bool { return !strings.Contains(stem, text) }))
}

func requestMistakes(client *apptest.Client) *apptest.Response {
	return client.Post("/attempts", apptest.Object{"exam": "TOEIC", "mode": "practice", "isMistakesSet": true, "questionCount": 20})
}

func TestSetPrefersUnseenQuestions(t *testing.T) {
	student := newServerWithPart5(t, 20).NewStudent()
	first := completeSet(student, 10, correctOption)

	second := startSet(student, 10)

	assert.Len(t, slices.Compact(slices.Sorted(slices.Values(append(listStems(first), listStems(second)...)))), 20)
}

func TestAuthoredQuestionsComeBeforeVariants(t *testing.T) {
	questions := slices.Concat(newVariants("a", 5), newVariants("b", 5), contenttest.NewQuestions("authored", content.ExamTOEIC, "5", 2))

	set := startSet(newServerWithBatch(t, content.Batch{Questions: questions}).NewStudent(), 2)

	assert.Equal(t, 2, countContaining(listStems(set), "authored"))
}

func TestFirstCFASetMixesCalculationsWithAuthoredQuestions(t *testing.T) {
	calculations := contenttest.NewQuestions("calculation", content.ExamCFA, "equity", 20)
	for index := range calculations {
		calculations[index].TemplateID = calculations[index].ExternalID
	}
	questions := slices.Concat(calculations, contenttest.NewQuestions("authored", content.ExamCFA, "equity", 20))
	student := newServerWithBatch(t, content.Batch{Questions: questions}).NewStudent()

	set := apptest.Decode[api.Attempt](student.Post("/attempts", apptest.Object{"exam": "CFA", "mode": "practice", "part": "equity", "questionCount": 20}))

	assert.Positive(t, countContaining(listStems(set), "calculation"))
	assert.Positive(t, countContaining(listStems(set), "authored"))
}

func TestSetPrefersUnseenTemplates(t *testing.T) {
	server := newServerWithBatch(t, content.Batch{Questions: newVariants("seen", 20)})
	student := server.NewStudent()
	completeSet(student, 1, correctOption)
	importBatch(t, server, content.Batch{Questions: newVariants("other", 1)})

	assert.Equal(t, []string{"Stem of other-5-0"}, listStems(startSet(student, 1)))
}

func TestSeenTemplateOffersAnUnseenVariant(t *testing.T) {
	student := newServerWithBatch(t, content.Batch{Questions: newVariants("a", 4)}).NewStudent()
	var stems []string

	for range 4 {
		stems = append(stems, listStems(completeSet(student, 1, correctOption))...)
	}

	assert.ElementsMatch(t, []string{"Stem of a-5-0", "Stem of a-5-1", "Stem of a-5-2", "Stem of a-5-3"}, stems)
}

func TestSetHoldsOneVariantOfATemplateAndIsNeverShorterThanRequested(t *testing.T) {
	student := newServerWithBatch(t, content.Batch{Questions: slices.Concat(newVariants("a", 20), newVariants("b", 20))}).NewStudent()

	refusal := requestSet(student, 10).RequireProblem(http.StatusConflict, "bankTooSmall")

	assert.EqualValues(t, 2, (*refusal.Parameters)["count"])
}

func TestSetCutsItsLastGroupShort(t *testing.T) {
	student := newServerWithExam(t).NewStudent()

	set := apptest.Decode[api.Attempt](student.Post("/attempts", apptest.Object{"exam": "TOEIC", "mode": "practice", "part": "3", "questionCount": 10}))

	require.Len(t, set.Questions, 10)
	assert.Equal(t, set.Questions[6].GroupID, set.Questions[8].GroupID)
	assert.NotEqual(t, set.Questions[8].GroupID, set.Questions[9].GroupID)
	assert.True(t, strings.HasSuffix(set.Questions[9].Stem, "-1"), set.Questions[9].Stem)
}

func TestSetNeverRevealsAQuestionOfTheRunningExam(t *testing.T) {
	student := newServerWithExam(t).NewStudent()
	startExam(student, 200)

	requestSet(student, 10).RequireProblem(http.StatusConflict, "bankTooSmall")
}

func TestFullExamsTakeTheCollectionsInOrderWhileSetsTakeTheLast(t *testing.T) {
	server := newServerWithBatch(t, content.Batch{Questions: newVariants("a", 5)})
	for _, name := range []string{"toeic-3", "toeic-1", "toeic-2"} {
		importBatch(t, server, contenttest.NewCollection(name))
	}
	student := server.NewPremiumStudent()

	set := completeSet(student, 10, correctOption)
	first := submitAttempt(student, startExam(student, 200))
	second := submitAttempt(student, startExam(student, 200))

	assert.Equal(t, 10, countContaining(listStems(set), "toeic-3"))
	assert.Equal(t, 200, countContaining(listStems(first), "toeic-1"))
	assert.Equal(t, 200, countContaining(listStems(second), "toeic-2"))
}

func TestMistakesSetHoldsTheQuestionsLastAnsweredWrongly(t *testing.T) {
	student := newServerWithPart5(t, 10).NewStudent()
	set := startSet(student, 10)
	answerRange(student, set, 0, 3, wrongOption)
	answerRange(student, set, 3, 6, correctOption)

	mistakes := apptest.Decode[api.Attempt](requestMistakes(student))

	assert.ElementsMatch(t, listStems(set)[:3], listStems(mistakes))
}

func TestCorrectAnswerClearsAMistake(t *testing.T) {
	student := newServerWithPart5(t, 10).NewStudent()
	completeSet(student, 1, wrongOption)

	answerRange(student, apptest.Decode[api.Attempt](requestMistakes(student)), 0, 1, correctOption)

	requestMistakes(student).RequireProblem(http.StatusConflict, "noMistakes")
}

func TestMistakesSetHoldsOneVariantOfATemplate(t *testing.T) {
	student := newServerWithBatch(t, content.Batch{Questions: newVariants("a", 2)}).NewStudent()
	completeSet(student, 1, wrongOption)
	completeSet(student, 1, wrongOption)

	assert.Len(t, apptest.Decode[api.Attempt](requestMistakes(student)).Questions, 1)
}
