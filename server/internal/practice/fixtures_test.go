package practice_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/content/contenttest"
)

// The first option of every fixture question is correct.
const (
	correctOption = 0
	wrongOption   = 1
)

func importBatch(t testing.TB, server *apptest.Server, batch content.Batch) {
	t.Helper()
	_, err := content.Importer{DB: server.DB}.Import(t.Context(), batch)
	require.NoError(t, err)
}

func newVariants(templateID string, count int) []content.QuestionInput {
	variants := contenttest.NewQuestions(templateID, content.ExamTOEIC, "5", count)
	for index := range variants {
		variants[index].TemplateID = templateID
	}
	return variants
}

func newServerWithBatch(t *testing.T, batch content.Batch) *apptest.Server {
	t.Helper()
	t.Parallel()
	server := apptest.NewServer(t)
	importBatch(t, server, batch)
	return server
}

func newServerWithPart5(t *testing.T, questionCount int) *apptest.Server {
	t.Helper()
	return newServerWithBatch(t, content.Batch{Questions: contenttest.NewQuestions("authored", content.ExamTOEIC, "5", questionCount)})
}

func newServerWithExam(t *testing.T) *apptest.Server {
	t.Helper()
	return newServerWithBatch(t, contenttest.NewCollection("toeic-1"))
}

func requestSet(client *apptest.Client, questionCount int) *apptest.Response {
	return client.Post("/attempts", apptest.Object{"exam": "TOEIC", "mode": "practice", "part": "5", "questionCount": questionCount})
}

func startSet(client *apptest.Client, questionCount int) api.Attempt {
	return apptest.Decode[api.Attempt](requestSet(client, questionCount))
}

func requestExam(client *apptest.Client, questionCount int) *apptest.Response {
	return client.Post("/attempts", apptest.Object{"exam": "TOEIC", "mode": "timed", "questionCount": questionCount})
}

func startExam(client *apptest.Client, questionCount int) api.Attempt {
	return apptest.Decode[api.Attempt](requestExam(client, questionCount))
}

func getAnswerPath(attempt api.Attempt, questionIndex int) string {
	return fmt.Sprintf("/attempts/%s/answers/%s", attempt.ID, attempt.Questions[questionIndex].ID)
}

// answerRange answers the questions from startIndex up to, but not including, endIndex.
func answerRange(client *apptest.Client, attempt api.Attempt, startIndex, endIndex, chosenIndex int) {
	for index := startIndex; index < endIndex; index++ {
		client.Put(getAnswerPath(attempt, index), apptest.Object{"chosenIndex": chosenIndex}).RequireSuccess()
	}
}

func completeSet(client *apptest.Client, questionCount, chosenIndex int) api.Attempt {
	set := startSet(client, questionCount)
	answerRange(client, set, 0, len(set.Questions), chosenIndex)
	return submitAttempt(client, set)
}

func submitAttempt(client *apptest.Client, attempt api.Attempt) api.Attempt {
	return apptest.Decode[api.Attempt](client.Post("/attempts/"+attempt.ID.String()+"/submit", nil))
}

func reloadAttempt(client *apptest.Client, attemptID fmt.Stringer) api.Attempt {
	return apptest.Decode[api.Attempt](client.Get("/attempts/" + attemptID.String()))
}

func getOverview(client *apptest.Client) api.PracticeOverview {
	return apptest.Decode[api.PracticeOverview](client.Get("/practice/overview"))
}

func prefetchSet(client *apptest.Client) *api.AttemptSummary {
	return apptest.Decode[api.PracticeOverview](client.Post("/practice/prefetch", nil)).PrefetchedSet
}

func getProgress(client *apptest.Client) api.PracticeProgress {
	return apptest.Decode[api.PracticeProgress](client.Get("/progress"))
}

func listStems(attempt api.Attempt) []string {
	stems := make([]string, len(attempt.Questions))
	for index, question := range attempt.Questions {
		stems[index] = question.Stem
	}
	return stems
}

func countByPart(attempt api.Attempt) map[string]int {
	counts := map[string]int{}
	for _, question := range attempt.Questions {
		counts[question.Part]++
	}
	return counts
}
