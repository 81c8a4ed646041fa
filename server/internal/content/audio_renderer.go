package content

import (
	"context"
	"fmt"
	"io"
	"maps"
	"slices"
	"sync"

	"golang.org/x/sync/errgroup"

	"jalon.app/server/internal/content/speech"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/media"
)

const (
	progressInterval = 50
	// maxClipsPerMixer bounds the memory of a mixer's sentence cache.
	maxClipsPerMixer = 20
)

// AudioRenderer synthesizes the clips that listening items lack.
type AudioRenderer struct {
	DB          *database.DB
	Media       *media.Service
	Engine      speech.Engine
	WorkerCount int
	// Progress receives a line every progressInterval clips.
	Progress io.Writer
}

type missingClip struct {
	ClipKey      string
	SpeechScript speech.Script
	BatchName    string
}

// missingClipsSQL batches clips by template, since its variants share most of their sentences.
const missingClipsSQL = `
	SELECT DISTINCT ON (clip_key) clip_key, speech_script, concat_ws('/', template_id, collection, part) AS batch_name
	FROM (
		SELECT clip_key, speech_script, template_id, collection, part, audio_url FROM question_groups
		UNION ALL SELECT clip_key, speech_script, template_id, collection, part, audio_url FROM questions
	) items WHERE audio_url = '' AND clip_key <> ''`

// RenderMissingClips returns the number of clips rendered. Each is committed alone, so an interrupted run resumes.
func (renderer AudioRenderer) RenderMissingClips(ctx context.Context) (int, error) {
	var clips []missingClip
	if err := renderer.DB.With(ctx).Raw(missingClipsSQL).Scan(&clips).Error; err != nil {
		return 0, fmt.Errorf("list missing clips: %w", err)
	}
	batches := map[string][]missingClip{}
	for _, clip := range clips {
		batches[clip.BatchName] = append(batches[clip.BatchName], clip)
	}

	var progressMutex sync.Mutex
	renderedCount := 0
	countClip := func() {
		progressMutex.Lock()
		defer progressMutex.Unlock()
		renderedCount++
		if renderedCount%progressInterval == 0 || renderedCount == len(clips) {
			_, _ = fmt.Fprintf(renderer.Progress, "Rendered %d of %d clips.\n", renderedCount, len(clips))
		}
	}
	workers, ctx := errgroup.WithContext(ctx)
	workers.SetLimit(max(renderer.WorkerCount, 1))
	for _, name := range slices.Sorted(maps.Keys(batches)) {
		for batch := range slices.Chunk(batches[name], maxClipsPerMixer) {
			workers.Go(func() error { return renderer.renderBatch(ctx, batch, countClip) })
		}
	}
	err := workers.Wait()
	return renderedCount, err
}

func (renderer AudioRenderer) renderBatch(ctx context.Context, batch []missingClip, countClip func()) error {
	mixer := speech.NewMixer(renderer.Engine)
	for _, clip := range batch {
		mp3, err := mixer.RenderScript(ctx, clip.SpeechScript)
		if err != nil {
			return fmt.Errorf("render clip %s of %s: %w", clip.ClipKey, clip.BatchName, err)
		}
		if err := (Importer{DB: renderer.DB}).SaveClip(ctx, renderer.Media, clip.ClipKey, mp3); err != nil {
			return err
		}
		countClip()
	}
	return nil
}
