package practice_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
)

func TestProgressSumsAnswersByPartAndByDay(t *testing.T) {
	server := newServerWithPart5(t, 10)
	student := server.NewStudent()
	completeSet(student, 3, correctOption)
	server.Clock.Advance(24 * time.Hour)
	completeSet(student, 2, wrongOption)

	progress := getProgress(student)

	assert.Equal(t, api.PartAccuracy{Part: "5", AnsweredCount: 5, CorrectCount: 3}, progress.Parts[4])
	require.Len(t, progress.Days, 2)
	assert.Equal(t, "2027-01-12", progress.Days[1].Date.String())
	assert.Equal(t, []int{2, 0, 2}, []int{progress.Days[1].AnsweredCount, progress.Days[1].CorrectCount, progress.MistakeCount})
}

func TestLastScoreTargetStands(t *testing.T) {
	student := newServerWithPart5(t, 1).NewStudent()
	student.Put("/progress/target", apptest.Object{"exam": "TOEIC", "score": 785}).RequireSuccess()

	student.Put("/progress/target", apptest.Object{"exam": "TOEIC", "score": 900}).RequireSuccess()

	assert.Equal(t, new(900), getProgress(student).TargetScore)
}

func TestCFATargetIsAPercentage(t *testing.T) {
	student := newServerWithPart5(t, 1).NewStudent()

	response := student.Put("/progress/target", apptest.Object{"exam": "CFA", "score": 101})

	response.RequireProblem(http.StatusUnprocessableEntity, "validationFailed")
}

func TestHomeShowsTheOpenSetButNotThePrefetchedOne(t *testing.T) {
	student := newServerWithPart5(t, 30).NewStudent()
	set := startSet(student, 10)
	answerRange(student, set, 0, 4, correctOption)
	prefetchSet(student)

	expected := &api.HomeAttempt{ID: set.ID, Exam: api.ExamTOEIC, Part: new("5"), AnsweredCount: 4, Total: 10}
	assert.Equal(t, expected, apptest.Decode[api.Home](student.Get("/home")).OpenAttempt)
}

func TestLastScoreEstimateAndHistoryUseTimedExamsOnly(t *testing.T) {
	server := newServerWithExam(t)
	student := server.NewStudent()
	exam := startExam(student, 50)
	server.Clock.Advance(time.Hour)
	completeSet(student, 2, correctOption)

	home := apptest.Decode[api.Home](student.Get("/home"))
	estimate := apptest.Decode[api.GetToeicEstimate200JSONResponse](student.Get("/progress/toeic-estimate")).Estimate
	history := apptest.Decode[api.ListAttempts200JSONResponse](student.Get("/attempts")).Items

	assert.Equal(t, exam.ID, home.LastScore.AttemptID)
	assert.Equal(t, 10, estimate.ScaledScore)
	assert.Len(t, history, 1)
}

func TestThereIsNoEstimateBeforeTheFirstExam(t *testing.T) {
	student := newServerWithPart5(t, 1).NewStudent()

	assert.JSONEq(t, "{}", string(student.Get("/progress/toeic-estimate").RequireSuccess().Body))
}

func TestRemovedQuestionIsNoLongerIssued(t *testing.T) {
	server := newServerWithPart5(t, 2)
	student, editor := server.NewStudent(), server.NewUser(api.RoleEditor)
	questionID := startSet(student, 1).Questions[0].ID
	student.Post("/reports", apptest.Object{"targetType": "question", "targetId": questionID, "reason": "other"}).RequireSuccess()
	assert.Contains(t, string(editor.Get("/moderation/queue").RequireSuccess().Body), "A. One ✓")

	editor.Post("/moderation/decisions", apptest.Object{
		"targetType": "question", "targetId": questionID, "decision": "remove", "reason": "Two options are correct.",
	}).RequireSuccess()

	requestSet(student, 2).RequireProblem(http.StatusConflict, "bankTooSmall")
}
