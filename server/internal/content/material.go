package content

import (
	"cmp"
	"fmt"

	"github.com/lib/pq"
	"gorm.io/gorm"

	"jalon.app/server/internal/content/speech"
)

// BuildSpeechScript returns what the clip of an item says, or an empty script if the item has no synthesized audio.
func BuildSpeechScript(class Classification, material MaterialInput, prompts []PromptInput) speech.Script {
	if !IsListeningPart(class.Exam, class.Part) {
		return ""
	}
	switch class.Part {
	case "1":
		return speech.BuildStatementScript(prompts[0].Options)
	case "2":
		return speech.BuildResponseScript(prompts[0].Stem, prompts[0].Options)
	}
	turns, err := speech.ParseTurns(material.Transcript)
	if err != nil {
		// Validation admits a free-form transcript only beside a recording.
		return ""
	}
	defaultIntro := "conversation"
	if class.Part == "4" {
		defaultIntro = "talk"
	}
	stems := mapSlice(prompts, func(prompt PromptInput) string { return prompt.Stem })
	return speech.BuildGroupScript(cmp.Or(material.Intro, defaultIntro), turns, stems)
}

func listAudioColumns() []string {
	return []string{"has_recording", "audio_url", "audio_duration_ms", "speech_script"}
}

func newMaterial(input MaterialInput, script speech.Script, stored storedRow) Material {
	// An editor's form holds written forms only: saving it unchanged must keep the stored spoken forms.
	if speech.ToWrittenForm(stored.SpeechScript) == string(script) {
		script = speech.Script(stored.SpeechScript)
	}
	material := Material{
		Passage: speech.ToWrittenForm(input.Passage), Transcript: speech.ToWrittenForm(input.Transcript),
		Intro: speech.ToWrittenForm(input.Intro), ImageURL: input.ImageURL,
		SpeechScript: string(script), ClipKey: script.ComputeKey(),
	}
	if input.AudioURL != "" {
		material.HasRecording, material.AudioURL, material.AudioDurationMs = true, input.AudioURL, input.AudioDurationMs
	} else if stored.HasRecording && !input.RemovesRecording {
		material.HasRecording, material.AudioURL, material.AudioDurationMs = true, stored.AudioURL, stored.AudioDurationMs
	}
	return material
}

// fillRenderedAudio gives each material without a recording its synthesized clip, if that is rendered.
func fillRenderedAudio(tx *gorm.DB, materials []*Material) error {
	keys := mapSlice(materials, func(material *Material) string { return material.ClipKey })
	var clips []AudioClip
	if err := tx.Where("key = ANY(?)", pq.Array(keys)).Find(&clips).Error; err != nil {
		return fmt.Errorf("find rendered clips: %w", err)
	}
	clipsByKey := map[string]AudioClip{}
	for _, clip := range clips {
		clipsByKey[clip.Key] = clip
	}
	for _, material := range materials {
		if clip, isRendered := clipsByKey[material.ClipKey]; isRendered && !material.HasRecording {
			material.AudioURL, material.AudioDurationMs = clip.URL, clip.DurationMs
		}
	}
	return nil
}

func decidePublication(requested Status, class Classification, material Material) Publication {
	if requested == StatusPublished && IsListeningPart(class.Exam, class.Part) && material.AudioURL == "" {
		return Publication{Status: StatusDraft, AwaitsAudio: true}
	}
	return Publication{Status: requested}
}
