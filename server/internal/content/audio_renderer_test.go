package content_test

import (
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/content"
	"jalon.app/server/internal/content/contenttest"
)

func (f fixture) renderMissingClips() int {
	f.t.Helper()
	renderer := content.AudioRenderer{
		DB: f.DB, Media: f.Media, Engine: &contenttest.SpeechEngine{}, WorkerCount: 2, Progress: io.Discard,
	}
	clipCount, err := renderer.RenderMissingClips(f.t.Context())
	require.NoError(f.t, err)
	return clipCount
}

func newUnrecordedQuestion() content.QuestionInput {
	question := contenttest.NewQuestion("q", content.ExamTOEIC, "2")
	question.AudioURL = ""
	return question
}

func TestListeningQuestionWithoutAudioIsNotPublished(t *testing.T) {
	f := newFixture(t)

	f.importQuestion(newUnrecordedQuestion())

	assert.Equal(t, content.Publication{Status: content.StatusDraft, AwaitsAudio: true}, f.findQuestion("q").Publication)
}

func TestRenderingPublishesAGroupWithAClipThatTheAPIServes(t *testing.T) {
	f := newFixture(t)
	group := contenttest.NewGroup("g", "3", 3)
	group.AudioURL = ""
	f.importGroup(group)

	f.renderMissingClips()

	assert.Equal(t, content.Publication{Status: content.StatusPublished}, f.findQuestion("g-3").Publication)
	revision := f.listRevisions("g-3")[1]
	assert.Equal(t, 31000, revision.AudioDurationMs, "5 sentences of 1 s, 2 pauses of 1 s and 3 of 8 s")
	assert.Len(t, f.NewClient("").Get(revision.AudioURL).RequireSuccess().Body, 124000)
}

func TestRenderingLeavesADraftUnpublished(t *testing.T) {
	f := newFixture(t)
	question := newUnrecordedQuestion()
	question.Status = content.StatusDraft
	f.importQuestion(question)

	f.renderMissingClips()

	assert.NotEmpty(t, f.findQuestion("q").AudioURL)
	assert.Equal(t, content.StatusDraft, f.findQuestion("q").Status)
}

func TestRenderedClipIsNotRenderedAgainAfterAReimport(t *testing.T) {
	f := newFixture(t)
	f.importQuestion(newUnrecordedQuestion())
	require.Equal(t, 1, f.renderMissingClips())

	f.importQuestion(newUnrecordedQuestion())

	assert.Zero(t, f.renderMissingClips())
}

func TestChangedSpokenOptionWithdrawsTheOutdatedClip(t *testing.T) {
	f := newFixture(t)
	question := newUnrecordedQuestion()
	f.importQuestion(question)
	f.renderMissingClips()

	question.Options[1] = "Another reply"
	f.importQuestion(question)

	assert.Empty(t, f.findQuestion("q").AudioURL)
	assert.True(t, f.findQuestion("q").AwaitsAudio)
}

func TestRecordingSurvivesAReimportAndRendering(t *testing.T) {
	f := newFixture(t)
	f.importQuestion(contenttest.NewQuestion("q", content.ExamTOEIC, "2"))

	f.importQuestion(newUnrecordedQuestion())
	f.renderMissingClips()

	assert.Equal(t, "/media/audio-q", f.findQuestion("q").AudioURL)
}

func TestRemovingARecordingRestoresTheSynthesizedClip(t *testing.T) {
	f := newFixture(t)
	question := newUnrecordedQuestion()
	f.importQuestion(question)
	f.renderMissingClips()
	expected := f.findQuestion("q").AudioURL
	f.importQuestion(contenttest.NewQuestion("q", content.ExamTOEIC, "2"))

	question.RemovesRecording = true
	f.importQuestion(question)

	assert.Equal(t, expected, f.findQuestion("q").AudioURL)
}

func TestSavingTheWrittenFormUnchangedKeepsTheClip(t *testing.T) {
	f := newFixture(t)
	question := newUnrecordedQuestion()
	question.Stem = "Where is [[HR|H R]]?"
	f.importQuestion(question)
	f.renderMissingClips()
	require.Equal(t, "Where is HR?", f.findQuestion("q").Stem)

	result := f.importQuestion(f.findQuestion("q").ToInput())

	assert.Equal(t, content.Counts{Unchanged: 1}, result.Questions)
}
