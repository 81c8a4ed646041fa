package speech_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/content/contenttest"
	"jalon.app/server/internal/content/speech"
)

func listSpokenSentences(t *testing.T, scripts ...speech.Script) []string {
	engine := &contenttest.SpeechEngine{}
	mixer := speech.NewMixer(engine)
	for _, script := range scripts {
		_, err := mixer.RenderScript(t.Context(), script)
		require.NoError(t, err)
	}
	return engine.Sentences
}

func TestTextIsRespelledForSynthesis(t *testing.T) {
	for written, expected := range map[string]string{
		"Ask [[HR|H R]].":           "Ask H R.",
		"It costs €1,200 or £4.50.": "It costs 1,200 euros or 4 pounds 50.",
		"We raised €2 million.":     "We raised 2 million euros.",
		"Ms. Peña met the CEO.":     "Miz Pena met the C E O.",
		"Send your résumé to IT.":   "Send your rez oo may to eye tee.",
		"Come at 3 P.M. Tuesday.":   "Come at 3 P.M. Tuesday.",
	} {
		assert.Equal(t, []string{expected}, listSpokenSentences(t, speech.Script("W: "+written)))
	}
}

func TestRepeatedSentenceIsSynthesizedOncePerVoice(t *testing.T) {
	actual := listSpokenSentences(t, "W: Hello. Come on Monday.", "W: Hello. Come on Friday.\nM: Hello.")

	assert.Equal(t, []string{"Hello.", "Come on Monday.", "Come on Friday.", "Hello."}, actual)
}

func TestResponseScriptSpeaksEachOptionAfterItsLetter(t *testing.T) {
	actual := listSpokenSentences(t, speech.BuildResponseScript("When?", []string{"Now.", "Here.", "Yes.", "Tom."}))

	assert.Equal(t, []string{"When?", "A.", "Now.", "B.", "Here.", "C.", "Yes.", "D.", "Tom."}, actual)
}

func TestGroupScriptAnnouncesTheRecordingAndLeavesEightSecondsAfterEachStem(t *testing.T) {
	actual := speech.BuildGroupScript("talk", []speech.Turn{{Speaker: "W", Text: "Welcome."}}, []string{"Who?", "Why?"})

	assert.EqualValues(t, "N: The next questions refer to the following talk.\npause: 1s\nW: Welcome.\npause: 1s\n"+
		"N: Who?\npause: 8s\nN: Why?\npause: 8s\n", actual)
}

func TestMissingSpeechToolIsNamed(t *testing.T) {
	t.Setenv("PATH", t.TempDir())

	_, err := speech.NewFliteEngine()

	assert.ErrorContains(t, err, "needs flite on PATH")
}

func TestFliteEngineRendersAClipOfTheExpectedDuration(t *testing.T) {
	engine, err := speech.NewFliteEngine()
	if err != nil {
		t.Skip(err)
	}

	mp3, err := speech.NewMixer(engine).RenderScript(t.Context(), "W: Good morning.\npause: 5s")

	require.NoError(t, err)
	assert.InDelta(t, 6200, speech.MeasureDurationMs(mp3), 500)
}
