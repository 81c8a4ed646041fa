package speech

import (
	"context"
	"fmt"
	"math"
	"strings"
	"time"
)

// SampleRate is that of every waveform, in Hz. Waveforms are mono.
const SampleRate = 16000

// Engine synthesizes and encodes audio.
type Engine interface {
	SynthesizeSentence(ctx context.Context, voice, sentence string) ([]int16, error)
	EncodeMP3(ctx context.Context, samples []int16) ([]byte, error)
}

type voice struct {
	name string
	// gain brings the voice to a mean level of about -19 dBFS.
	gain float64
}

var voicesBySpeaker = map[string]voice{
	"W":      {name: "slt", gain: 0.72},
	"M":      {name: "rms", gain: 1.3},
	"M2":     {name: "awb", gain: 1.1},
	narrator: {name: "awb", gain: 1.1},
}

type utterance struct {
	voice    voice
	sentence string
}

// Mixer assembles clips, synthesizing each distinct sentence once. It is not safe for concurrent use.
type Mixer struct {
	engine    Engine
	waveforms map[utterance][]int16
}

// NewMixer returns a Mixer with an empty sentence cache.
func NewMixer(engine Engine) *Mixer {
	return &Mixer{engine: engine, waveforms: map[utterance][]int16{}}
}

// RenderScript returns the MP3 file of script.
func (mixer *Mixer) RenderScript(ctx context.Context, script Script) ([]byte, error) {
	var samples []int16
	for line := range strings.Lines(string(script)) {
		label, text, _ := strings.Cut(strings.TrimSpace(line), ": ")
		if label == pauseLabel {
			pause, err := time.ParseDuration(text)
			if err != nil {
				return nil, fmt.Errorf("parse script line %q: %w", line, err)
			}
			samples = append(samples, make([]int16, pause*SampleRate/time.Second)...)
			continue
		}
		for _, sentence := range splitSentences(toSpokenForm(text)) {
			waveform, err := mixer.getWaveform(ctx, utterance{voice: voicesBySpeaker[label], sentence: sentence})
			if err != nil {
				return nil, err
			}
			samples = append(samples, waveform...)
		}
	}
	return mixer.engine.EncodeMP3(ctx, samples)
}

func (mixer *Mixer) getWaveform(ctx context.Context, key utterance) ([]int16, error) {
	if waveform, isCached := mixer.waveforms[key]; isCached {
		return waveform, nil
	}
	waveform, err := mixer.engine.SynthesizeSentence(ctx, key.voice.name, key.sentence)
	if err != nil {
		return nil, fmt.Errorf("synthesize %q: %w", key.sentence, err)
	}
	for index, sample := range waveform {
		waveform[index] = int16(max(math.MinInt16, min(math.MaxInt16, float64(sample)*key.voice.gain)))
	}
	mixer.waveforms[key] = waveform
	return waveform, nil
}
