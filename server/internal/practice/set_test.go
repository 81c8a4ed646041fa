package practice_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/content/contenttest"
)

func TestSetCarriesItsSolutions(t *testing.T) {
	set := startSet(newServerWithPart5(t, 10).NewStudent(), 10)

	require.Len(t, set.Questions, 10)
	assert.Equal(t, new(correctOption), set.Questions[0].CorrectIndex)
	assert.Contains(t, *set.Questions[0].Explanation, "Explanation of")
}

func TestInvalidAttemptRequestNamesItsField(t *testing.T) {
	student := newServerWithPart5(t, 10).NewStudent()

	for _, testCase := range []struct {
		field string
		body  apptest.Object
	}{
		{"part", apptest.Object{"exam": "CFA", "mode": "practice", "part": "5", "questionCount": 10}},
		{"questionCount", apptest.Object{"exam": "TOEIC", "mode": "practice", "questionCount": 41}},
		{"questionCount", apptest.Object{"exam": "TOEIC", "mode": "timed", "questionCount": 90}},
		{"mode", apptest.Object{"exam": "TOEIC", "mode": "timed", "part": "5", "questionCount": 50}},
	} {
		refusal := student.Post("/attempts", testCase.body).RequireProblem(http.StatusUnprocessableEntity, "validationFailed")
		assert.Equal(t, testCase.field, (*refusal.Errors)[0].Field)
	}
}

func TestFirstAnswerOfASetStands(t *testing.T) {
	student := newServerWithPart5(t, 10).NewStudent()
	set := startSet(student, 10)
	answerRange(student, set, 0, 1, wrongOption)

	answerRange(student, set, 0, 1, correctOption)

	assert.Equal(t, new(0), submitAttempt(student, set).ScoreCorrect)
}

func TestS1AnswerResentInParallelCountsOnce(t *testing.T) {
	student := newServerWithPart5(t, 10).NewStudent()
	set := startSet(student, 10)

	apptest.RunInParallel(4, func(index int) {
		student.WithIdempotencyKey([]string{"first", "second"}[index%2]).Put(getAnswerPath(set, 0), apptest.Object{"chosenIndex": 0}).RequireSuccess()
	})

	assert.Equal(t, 1, getOverview(student).Usage.QuestionsAnswered)
	assert.Equal(t, 1, getProgress(student).QuestionsAnswered)
}

func TestAttemptIsPrivateToItsOwner(t *testing.T) {
	server := newServerWithPart5(t, 10)
	set, other := startSet(server.NewStudent(), 10), server.NewStudent()

	other.Get("/attempts/"+set.ID.String()).RequireProblem(http.StatusNotFound, "notFound")
	other.Put(getAnswerPath(set, 0), apptest.Object{"chosenIndex": 0}).RequireProblem(http.StatusNotFound, "notFound")
	other.Post("/attempts/"+set.ID.String()+"/submit", nil).RequireProblem(http.StatusNotFound, "notFound")
}

func TestAnswerToAQuestionThatWasNotIssuedIsRefused(t *testing.T) {
	student := newServerWithPart5(t, 10).NewStudent()
	set := startSet(student, 10)

	response := student.Put("/attempts/"+set.ID.String()+"/answers/"+set.ID.String(), apptest.Object{"chosenIndex": 0})

	response.RequireProblem(http.StatusNotFound, "notFound")
}

func TestSetAnswerRequiresChosenIndex(t *testing.T) {
	student := newServerWithPart5(t, 10).NewStudent()

	response := student.Put(getAnswerPath(startSet(student, 10), 0), apptest.Object{})

	response.RequireProblem(http.StatusUnprocessableEntity, "validationFailed")
}

func TestReadingSetHasNoListeningScoreAndNoTotal(t *testing.T) {
	result := completeSet(newServerWithPart5(t, 10).NewStudent(), 10, correctOption)

	assert.Equal(t, new(495), result.ReadingScore)
	assert.Nil(t, result.ListeningScore)
	assert.Nil(t, result.ScaledScore)
}

func TestQ2CorrectionLeavesAFinishedAttemptUnchanged(t *testing.T) {
	server := newServerWithPart5(t, 10)
	student := server.NewStudent()
	expected := reloadAttempt(student, completeSet(student, 10, correctOption).ID)
	corrected := contenttest.NewQuestions("authored", content.ExamTOEIC, "5", 10)
	for index := range corrected {
		corrected[index].CorrectIndex = 3
	}

	importBatch(t, server, content.Batch{Questions: corrected})

	assert.Equal(t, expected, reloadAttempt(student, expected.ID))
	assert.Equal(t, new(10), expected.ScoreCorrect)
	assert.Equal(t, new(3), startSet(student, 10).Questions[0].CorrectIndex)
}

func TestStartingASetReleasesTheUnansweredQuestionsOfTheOpenOne(t *testing.T) {
	student := newServerWithPart5(t, 40).NewStudent()
	first := startSet(student, 20)
	answerRange(student, first, 0, 3, correctOption)

	second := startSet(student, 20)

	released := reloadAttempt(student, first.ID)
	assert.Equal(t, api.AttemptStateSubmitted, released.State)
	assert.Len(t, released.Questions, 3)
	assert.Len(t, second.Questions, 20)
}

func TestAnswerToAReleasedQuestionIsKept(t *testing.T) {
	student := newServerWithPart5(t, 40).NewStudent()
	first := startSet(student, 10)
	completeSet(student, 30, correctOption)

	answerRange(student, first, 0, 2, correctOption)

	actual := reloadAttempt(student, first.ID)
	assert.Equal(t, []int{2, 2}, []int{*actual.ScoreCorrect, actual.Total})
}

func TestFirstAnswerMakesThePrefetchedSetTheOpenOne(t *testing.T) {
	student := newServerWithPart5(t, 40).NewStudent()
	startSet(student, 10)
	prefetched := reloadAttempt(student, prefetchSet(student).ID)

	answerRange(student, prefetched, 0, 1, correctOption)

	overview := getOverview(student)
	assert.Equal(t, prefetched.ID, overview.OpenSet.ID)
	assert.Nil(t, overview.PrefetchedSet)
}

func TestPrefetchedSetSharesNoQuestionWithTheOpenOne(t *testing.T) {
	student := newServerWithPart5(t, 20).NewStudent()
	open := startSet(student, 10)

	prefetched := reloadAttempt(student, prefetchSet(student).ID)

	for _, stem := range listStems(prefetched) {
		assert.NotContains(t, listStems(open), stem)
	}
	assert.Len(t, prefetched.Questions, 10)
}

func TestUnusedReleasedSetIsDeletedAfter90Days(t *testing.T) {
	server := newServerWithPart5(t, 10)
	student := server.NewStudent()
	startSet(student, 10)
	completeSet(student, 10, correctOption)
	server.Clock.Advance(91 * 24 * time.Hour)

	server.MustRunJob("practice:delete-unused-sets")

	assert.Equal(t, 1, server.CountRows("attempts"))
}
