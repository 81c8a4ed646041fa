package study_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/content/contenttest"
)

// startPracticeServer holds exactly one CFA exam's worth of questions, so every timed attempt has them all.
func startPracticeServer(t *testing.T) (*apptest.Server, *apptest.Client) {
	t.Helper()
	server := apptest.NewServer(t)
	var batch content.Batch
	for part, questionCount := range map[string]int{
		"ethics": 15, "quantitativeMethods": 7, "economics": 7, "financialStatementAnalysis": 11, "corporateIssuers": 6,
		"equity": 11, "fixedIncome": 11, "derivatives": 6, "alternativeInvestments": 7, "portfolioManagement": 9,
	} {
		for range questionCount {
			externalID := fmt.Sprintf("question-%d", len(batch.Questions))
			batch.Questions = append(batch.Questions, contenttest.NewQuestion(externalID, content.ExamCFA, part))
		}
	}
	importBatch(t, server, batch)
	return server, server.NewStudent()
}

func startSet(student *apptest.Client) api.Attempt {
	return apptest.Decode[api.Attempt](student.Post("/attempts", apptest.Object{"exam": "CFA", "mode": "practice", "questionCount": 10}))
}

func startExam(student *apptest.Client) api.Attempt {
	return apptest.Decode[api.Attempt](student.Post("/attempts", apptest.Object{"exam": "CFA", "mode": "timed", "questionCount": 90}))
}

func missFirstQuestion(server *apptest.Server, student *apptest.Client, attempt api.Attempt) uuid.UUID {
	questionID := attempt.Questions[0].ID
	student.Put(fmt.Sprintf("/attempts/%s/answers/%s", attempt.ID, questionID), apptest.Object{"chosenIndex": 1, "answeredAt": server.Now()}).RequireSuccess()
	return questionID
}

func postMistake(student *apptest.Client, questionID uuid.UUID) *apptest.Response {
	return student.Post("/mistake-cards", api.MistakeCardInput{QuestionID: questionID})
}

func addMistake(server *apptest.Server, student *apptest.Client) api.Card {
	return apptest.Decode[api.Card](postMistake(student, missFirstQuestion(server, student, startSet(student))))
}

func listDeckCards(student *apptest.Client, deckID uuid.UUID) []api.Card {
	return apptest.Decode[api.CardPage](student.Get("/decks/" + deckID.String() + "/cards")).Items
}

func TestMissedQuestionBecomesACard(t *testing.T) {
	server, student := startPracticeServer(t)
	attempt := startSet(student)
	question := attempt.Questions[0]

	card := apptest.Decode[api.Card](postMistake(student, missFirstQuestion(server, student, attempt)))

	assert.Equal(t, question.Stem+"\nA. One\nB. Two\nC. Three\nD. Four", card.Front)
	assert.Equal(t, "One\n"+*question.Explanation, card.Back)
	assert.Equal(t, []api.Card{card}, listDeckCards(student, card.DeckID))
}

func TestMistakeCardCarriesThePassageOfItsGroup(t *testing.T) {
	server, student := startServer(t, 0)
	importBatch(t, server, content.Batch{Groups: []content.GroupInput{contenttest.NewGroup("letter", "7", 5), contenttest.NewGroup("memo", "7", 5)}})
	attempt := apptest.Decode[api.Attempt](student.Post("/attempts", apptest.Object{"exam": "TOEIC", "mode": "practice", "part": "7", "questionCount": 10}))

	card := apptest.Decode[api.Card](postMistake(student, missFirstQuestion(server, student, attempt)))

	require.NotNil(t, card.Passage)
	assert.Equal(t, attempt.Questions[0].Passage, card.Passage)
}

func TestQuestionAddedInParallelGivesOneCard(t *testing.T) {
	server, student := startPracticeServer(t)
	questionID := missFirstQuestion(server, student, startSet(student))

	apptest.RunInParallel(3, func(int) { postMistake(student, questionID).RequireSuccess() })

	decks := apptest.Decode[api.DeckPage](student.Get("/decks")).Items
	require.Len(t, decks, 1)
	assert.Equal(t, 1, decks[0].CardCount)
}

func TestQuestionIssuedOnlyToAnotherUserIsRefused(t *testing.T) {
	server, student := startPracticeServer(t)
	questionID := missFirstQuestion(server, student, startSet(student))

	postMistake(server.NewStudent(), questionID).RequireProblem(http.StatusConflict, "answerNotRevealed")
}

func TestUnansweredQuestionOfAnOpenSetIsRefused(t *testing.T) {
	_, student := startPracticeServer(t)

	postMistake(student, startSet(student).Questions[0].ID).RequireProblem(http.StatusConflict, "answerNotRevealed")
}

func TestAnsweredQuestionOfARunningExamIsRefused(t *testing.T) {
	server, student := startPracticeServer(t)
	questionID := missFirstQuestion(server, student, startExam(student))

	postMistake(student, questionID).RequireProblem(http.StatusConflict, "answerNotRevealed")
}

func TestQuestionAnsweredEarlierIsRefusedWhileAnExamHoldsIt(t *testing.T) {
	server, student := startPracticeServer(t)
	questionID := missFirstQuestion(server, student, startSet(student))
	startExam(student)

	postMistake(student, questionID).RequireProblem(http.StatusConflict, "answerNotRevealed")
}

func TestBlankQuestionOfAnExpiredExamIsAccepted(t *testing.T) {
	server, student := startPracticeServer(t)
	questionID := startExam(student).Questions[0].ID
	server.Clock.Advance(135 * time.Minute)

	card := apptest.Decode[api.Card](postMistake(student, questionID))

	assert.Equal(t, &questionID, card.SourceQuestionID)
}

func TestMistakeCardIsHiddenUntilTheExamThatHoldsItsQuestionEnds(t *testing.T) {
	server, student := startPracticeServer(t)
	card := addMistake(server, student)
	exam := startExam(student)
	require.Empty(t, listDeckCards(student, card.DeckID))

	student.Post("/attempts/"+exam.ID.String()+"/submit", nil).RequireSuccess()

	assert.Len(t, listDeckCards(student, card.DeckID), 1)
}

func TestPrivateDeckIsOutOfAnotherUsersReach(t *testing.T) {
	server, student := startPracticeServer(t)
	card := addMistake(server, student)
	otherStudent := server.NewStudent()

	otherStudent.Get("/decks/"+card.DeckID.String()+"/cards").RequireProblem(http.StatusNotFound, "notFound")
	otherStudent.Post("/card-reviews", newReview(card.ID, api.CardRatingGood, server.Now())).RequireProblem(http.StatusNotFound, "notFound")
	otherStudent.Delete("/mistake-cards/" + card.ID.String()).RequireSuccess()

	assert.Empty(t, apptest.Decode[api.DeckPage](otherStudent.Get("/decks")).Items)
	assert.Len(t, listDeckCards(student, card.DeckID), 1)
}

func TestRemovingAMistakeCardErasesItsSchedule(t *testing.T) {
	server, student := startPracticeServer(t)
	card := addMistake(server, student)
	postReview(student, newReview(card.ID, api.CardRatingGood, server.Now()))

	student.Delete("/mistake-cards/" + card.ID.String()).RequireSuccess()

	assert.Empty(t, listSchedules(student))
}

func TestPublicCardCannotBeRemovedAsAMistake(t *testing.T) {
	_, student := startServer(t, 1)

	student.Delete("/mistake-cards/" + cardID.String()).RequireSuccess()

	assert.Len(t, listDeckCards(student, deckID), 1)
}
