package bank_test

import (
	"io/fs"
	"maps"
	"os"
	"slices"
	"sync"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/content/bank"
)

const builtInPath = "../../../content"

var readBuiltInOnce = sync.OnceValues(func() (*bank.Bank, error) { return bank.Read(os.DirFS(builtInPath)) })

func readBuiltIn(t *testing.T) *bank.Bank {
	t.Helper()
	parsed, _ := readBuiltInOnce()
	require.NotNil(t, parsed)
	return parsed
}

func groupQuestionsByPart(items []bank.Item) map[string][]content.PromptInput {
	questions := map[string][]content.PromptInput{}
	for _, item := range items {
		questions[item.Part] = append(questions[item.Part], item.Questions...)
	}
	return questions
}

// Read covers options, explanations, leftover placeholders, duplicates, variant caps and worked examples.
func TestBuiltInContentPassesEveryCheck(t *testing.T) {
	_, err := readBuiltInOnce()

	require.NoError(t, err)
}

func TestBuiltInContentHasThePromisedSize(t *testing.T) {
	questionCount := 0
	for _, item := range readBuiltIn(t).Items {
		questionCount += len(item.Questions)
	}

	assert.Greater(t, questionCount, 25000)
}

func TestCorrectIndexIsBalancedInEachLargePart(t *testing.T) {
	for part, questions := range groupQuestionsByPart(readBuiltIn(t).Items) {
		if len(questions) < 100 {
			continue
		}
		var shares [content.OptionCount]float64
		for _, question := range questions {
			shares[question.CorrectIndex] += 1 / float64(len(questions))
		}
		assert.InDeltaSlice(t, []float64{0.25, 0.25, 0.25, 0.25}, shares[:], 0.05, "part %s", part)
	}
}

func TestSentencePositionOptionsKeepTheirNaturalOrder(t *testing.T) {
	questions := groupQuestionsByPart(readBuiltIn(t).Items)["7"]
	questions = slices.DeleteFunc(questions, func(question content.PromptInput) bool { return !slices.Contains(question.Options, "[1]") })

	require.NotEmpty(t, questions)
	for _, question := range questions {
		assert.Equal(t, []string{"[1]", "[2]", "[3]", "[4]"}, question.Options, question.ExternalID)
	}
}

func TestCorrectOptionIsNotTheLongestMuchMoreOftenThanChance(t *testing.T) {
	for part, questions := range groupQuestionsByPart(readBuiltIn(t).Items) {
		longestCount := 0
		for _, question := range questions {
			correct := question.Options[question.CorrectIndex]
			isAsLong := func(option string) bool { return option != correct && len(option) >= len(correct) }
			if !slices.ContainsFunc(question.Options, isAsLong) {
				longestCount++
			}
		}
		assert.Less(t, float64(longestCount)/float64(len(questions)), 0.33, "part %s", part)
	}
}

// Read checks the question count of each part that a collection has.
func TestSixAuthoredTOEICExamsAreComplete(t *testing.T) {
	actual := map[string]int{}
	for _, item := range readBuiltIn(t).Items {
		if item.Exam == content.ExamTOEIC && item.Collection != "" {
			actual[item.Collection] += len(item.Questions)
		}
	}

	assert.Equal(t, map[string]int{"toeic-1": 200, "toeic-2": 200, "toeic-3": 200, "toeic-4": 200, "toeic-5": 200, "toeic-6": 200}, actual)
}

func TestEachCFATopicCanFillTheLargestShareOfASession(t *testing.T) {
	const largestShare = 18 // 20% of 90 questions
	authoredCounts := map[string]int{}
	for _, item := range readBuiltIn(t).Items {
		if item.TemplateID == "" {
			authoredCounts[item.Part]++
		}
	}

	for _, topic := range content.ExamCFA.Parts() {
		assert.GreaterOrEqual(t, authoredCounts[topic], largestShare, topic)
	}
}

func TestCommittedClipsAreThoseOfTheFirstExam(t *testing.T) {
	actual, err := fs.Glob(os.DirFS(builtInPath+"/audio"), "*.mp3")

	require.NoError(t, err)
	assert.Equal(t, slices.Sorted(maps.Keys(readBuiltIn(t).ListScripts("toeic-1"))), actual,
		"run `go run ./cmd/jalon content render-audio --export toeic-1` in server/")
}

func TestFirstExamAndCoursesLoadWithoutSpeechTools(t *testing.T) {
	server := apptest.NewServer(t)
	directory := fstest.MapFS{}
	for _, pattern := range []string{"questions/toeic/exam-1/*", "audio/*", "images/*", "subjects/*/*.yaml", "subjects/*/*/*"} {
		paths, err := fs.Glob(os.DirFS(builtInPath), pattern)
		require.NoError(t, err)
		for _, path := range paths {
			data, err := fs.ReadFile(os.DirFS(builtInPath), path)
			require.NoError(t, err)
			directory[path] = &fstest.MapFile{Data: data}
		}
	}

	loadDirectory(t, server, directory)

	stats, err := content.ComputeStats(t.Context(), server.DB)
	require.NoError(t, err)
	assert.Equal(t, 200, stats.QuestionCount)
	assert.Equal(t, 8, stats.SubjectCount)
}

func TestEveryImageFileExists(t *testing.T) {
	for _, item := range readBuiltIn(t).Items {
		if item.Material.ImageURL != "" {
			assert.FileExists(t, builtInPath+"/images/"+item.Material.ImageURL)
		}
	}
}

func BenchmarkLoadBuiltInContent(b *testing.B) {
	for b.Loop() {
		b.StopTimer()
		server := apptest.NewServer(b)
		b.StartTimer()
		_, err := bank.Loader{DB: server.DB, Media: server.Media}.Load(b.Context(), os.DirFS(builtInPath))
		require.NoError(b, err)
	}
}
