package contenttest

import (
	"context"
	"sync"

	"jalon.app/server/internal/content/speech"
)

// SpeechEngine is a speech.Engine that says every sentence as one second of silence.
type SpeechEngine struct {
	mutex sync.Mutex
	// Sentences lists what was synthesized, in order.
	Sentences []string
}

// SynthesizeSentence implements speech.Engine.
func (engine *SpeechEngine) SynthesizeSentence(_ context.Context, _, sentence string) ([]int16, error) {
	engine.mutex.Lock()
	defer engine.mutex.Unlock()
	engine.Sentences = append(engine.Sentences, sentence)
	return make([]int16, speech.SampleRate), nil
}

// EncodeMP3 returns as many bytes as a 32 kb/s file of samples has.
func (*SpeechEngine) EncodeMP3(_ context.Context, samples []int16) ([]byte, error) {
	return make([]byte, len(samples)/4), nil
}
