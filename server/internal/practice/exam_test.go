package practice_test

import (
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/content/bank"
	"jalon.app/server/internal/content/contenttest"
	"jalon.app/server/internal/practice"
)

func TestFullExamHasThePartCountsOfTheRealTest(t *testing.T) {
	exam := startExam(newServerWithExam(t).NewStudent(), 200)

	assert.Equal(t, map[string]int{"1": 6, "2": 25, "3": 39, "4": 30, "5": 30, "6": 16, "7": 54}, countByPart(exam))
	assert.Equal(t, 120*time.Minute, exam.EndsAt.Sub(exam.StartedAt))
}

func TestShortExamHas50QuestionsIn30Minutes(t *testing.T) {
	exam := startExam(newServerWithExam(t).NewStudent(), 50)

	assert.Equal(t, map[string]int{"1": 2, "2": 5, "3": 9, "4": 9, "5": 8, "6": 4, "7": 13}, countByPart(exam))
	assert.Equal(t, 30*time.Minute, exam.EndsAt.Sub(exam.StartedAt))
}

func TestExamKeepsGroupsWhole(t *testing.T) {
	server := newServerWithExam(t)
	startExam(server.NewStudent(), 50)

	var missingCount int
	require.NoError(t, server.Query().Raw(`SELECT count(*) FROM questions WHERE group_id IN (SELECT item_id FROM attempt_answers)
		AND id NOT IN (SELECT question_id FROM attempt_answers)`).Scan(&missingCount).Error)
	assert.Zero(t, missingCount)
}

func TestCFAExamFollowsTheTopicWeights(t *testing.T) {
	var batch content.Batch
	for _, topic := range content.ExamCFA.Parts() {
		batch.Questions = append(batch.Questions, contenttest.NewQuestions("cfa", content.ExamCFA, topic, 20)...)
	}
	student := newServerWithBatch(t, batch).NewStudent()

	exam := apptest.Decode[api.Attempt](student.Post("/attempts", apptest.Object{"exam": "CFA", "mode": "timed", "questionCount": 90}))

	require.Len(t, exam.Questions, 90)
	assert.Equal(t, 135*time.Minute, exam.EndsAt.Sub(exam.StartedAt))
	for topic, percentRange := range map[string][2]float64{
		"ethics": {15, 20}, "quantitativeMethods": {6, 9}, "economics": {6, 9}, "financialStatementAnalysis": {11, 14}, "corporateIssuers": {6, 9},
		"equity": {11, 14}, "fixedIncome": {11, 14}, "derivatives": {5, 8}, "alternativeInvestments": {7, 10}, "portfolioManagement": {8, 12},
	} {
		percent := float64(countByPart(exam)[topic]) / 0.9
		assert.True(t, percent >= percentRange[0] && percent <= percentRange[1], "%s has %.1f%%", topic, percent)
	}
}

func TestBankTooSmallRefusesTheExamWithoutUsingTheFreeOne(t *testing.T) {
	student := newServerWithPart5(t, 60).NewStudent()

	requestExam(student, 50).RequireProblem(http.StatusConflict, "examUnavailable")

	assert.Zero(t, getOverview(student).Usage.ExamsStarted)
}

func listAvailability(t *testing.T, server *apptest.Server) map[int]bool {
	t.Helper()
	availabilities, err := practice.ListExamAvailability(t.Context(), server.DB)
	require.NoError(t, err)
	bySize := map[int]bool{}
	for _, availability := range availabilities {
		bySize[availability.QuestionCount] = availability.CanBeComposed
	}
	return bySize
}

func TestAvailabilityReportsAnExamWithoutQuestions(t *testing.T) {
	assert.Equal(t, map[int]bool{200: true, 50: true, 90: false}, listAvailability(t, newServerWithExam(t)))
}

func TestBuiltInBankComposesEveryExam(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	_, err := bank.Loader{DB: server.DB, Media: server.Media}.Load(t.Context(), os.DirFS("../../content"))
	require.NoError(t, err)

	startExam(server.NewStudent(), 200)

	assert.Equal(t, map[int]bool{200: true, 50: true, 90: true}, listAvailability(t, server))
	var collections []string
	require.NoError(t, server.Query().Raw("SELECT DISTINCT collection FROM questions JOIN attempt_answers ON question_id = id").Scan(&collections).Error)
	assert.Equal(t, []string{"toeic-1"}, collections)
}

func TestRunningExamRevealsNoSolution(t *testing.T) {
	student := newServerWithExam(t).NewStudent()
	started := requestExam(student, 50)
	exam := apptest.Decode[api.Attempt](started)

	answered := student.Put(getAnswerPath(exam, 0), apptest.Object{"chosenIndex": correctOption})

	for _, response := range []*apptest.Response{started, answered, student.Get("/attempts/" + exam.ID.String()), student.Get("/practice/overview")} {
		assert.NotRegexp(t, `(?i)correct|explanation|transcript|score`, string(response.RequireSuccess().Body))
	}
	assert.Equal(t, []string{"", "", "", ""}, exam.Questions[0].Options)
	assert.Zero(t, getProgress(student).QuestionsAnswered)
}

func TestResumedExamHasItsLastAnswersAndFlags(t *testing.T) {
	student := newServerWithExam(t).NewStudent()
	exam := startExam(student, 50)
	answerRange(student, exam, 0, 1, wrongOption)
	answerRange(student, exam, 0, 1, 2)
	student.Put(getAnswerPath(exam, 1), apptest.Object{"isFlagged": true}).RequireSuccess()

	resumed := reloadAttempt(student, exam.ID)

	assert.Equal(t, exam.Questions, resumed.Questions)
	assert.Equal(t, new(2), resumed.Answers[0].ChosenIndex)
	assert.True(t, resumed.Answers[1].IsFlagged)
	assert.Equal(t, 1, resumed.AnsweredCount)
}

func TestExamWith80And70CorrectEstimates745(t *testing.T) {
	student := newServerWithExam(t).NewStudent()
	exam := startExam(student, 200)
	answerRange(student, exam, 0, 80, correctOption)
	answerRange(student, exam, 100, 170, correctOption)

	result := submitAttempt(student, exam)

	assert.Equal(t, []int{397, 348, 745}, []int{*result.ListeningScore, *result.ReadingScore, *result.ScaledScore})
	assert.Equal(t, new("B1"), result.CefrLevel)
}

func TestOverdueExamExpiresWithBlanksWrong(t *testing.T) {
	server := newServerWithExam(t)
	student := server.NewStudent()
	exam := startExam(student, 50)
	answerRange(student, exam, 0, 2, correctOption)
	server.Clock.Advance(30*time.Minute + time.Second)

	result := submitAttempt(student, exam)

	assert.Equal(t, api.AttemptStateExpired, result.State)
	assert.Equal(t, []int{2, 50}, []int{*result.ScoreCorrect, result.Total})
	assert.True(t, result.SubmittedAt.Equal(*exam.EndsAt))
}

func TestAnswerThatArrivesAfterTheEndDoesNotCount(t *testing.T) {
	server := newServerWithExam(t)
	student := server.NewStudent()
	exam := startExam(student, 50)
	server.Clock.Advance(31 * time.Minute)

	response := student.Put(getAnswerPath(exam, 0), apptest.Object{"chosenIndex": correctOption, "answeredAt": exam.StartedAt})

	response.RequireProblem(http.StatusConflict, "attemptFinished")
	assert.Equal(t, new(0), reloadAttempt(student, exam.ID).ScoreCorrect)
}

func TestJobExpiresAnExamWhoseAppNeverReturns(t *testing.T) {
	server := newServerWithExam(t)
	startExam(server.NewStudent(), 50)
	server.Clock.Advance(31 * time.Minute)

	server.MustRunJob("practice:expire-exams")

	var states []string
	require.NoError(t, server.Query().Table("attempts").Pluck("state", &states).Error)
	assert.Equal(t, []string{"expired"}, states)
}

func TestParallelSubmissionsCountTheAnswersOnce(t *testing.T) {
	student := newServerWithExam(t).NewStudent()
	exam := startExam(student, 50)
	answerRange(student, exam, 0, 3, correctOption)

	apptest.RunInParallel(4, func(int) { submitAttempt(student, exam) })

	assert.Equal(t, 3, getProgress(student).QuestionsAnswered)
}

func TestSecondExamIsRefusedWhileOneRuns(t *testing.T) {
	student := newServerWithExam(t).NewPremiumStudent()
	exam := startExam(student, 50)

	refusal := requestExam(student, 50).RequireProblem(http.StatusConflict, "examInProgress")

	assert.Equal(t, exam.ID.String(), (*refusal.Parameters)["attemptId"])
}

func TestQueryCountDoesNotDependOnTheExamSize(t *testing.T) {
	server := newServerWithExam(t)
	first, second := server.NewStudent(), server.NewStudent()

	shortCount := server.CountQueries(func() { startExam(first, 50) })
	fullCount := server.CountQueries(func() { startExam(second, 200) })

	assert.Equal(t, shortCount, fullCount)
}
