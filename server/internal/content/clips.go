package content

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/content/speech"
	"jalon.app/server/internal/media"
)

// SaveBuiltInFile stores a public file that belongs to no user under id, idempotently, and returns its URL.
func SaveBuiltInFile(ctx context.Context, files *media.Service, id uuid.UUID, contentType string, data []byte) (string, error) {
	saved, err := files.Save(ctx, media.File{ID: id, Visibility: api.MediaVisibilityPublic, ContentType: contentType, Content: data})
	return media.GetURL(saved.ID), err
}

const attachClipSQL = `
	WITH updated_groups AS (
		UPDATE question_groups SET audio_url = @url, audio_duration_ms = @durationMs, awaits_audio = false,
			status = CASE WHEN awaits_audio THEN 'published' ELSE status END
		WHERE clip_key = @key AND audio_url = '' AND clip_key <> '' RETURNING id, status
	), grouped_questions AS (
		UPDATE questions q SET status = g.status, awaits_audio = false
		FROM updated_groups g WHERE q.group_id = g.id RETURNING q.id
	), single_questions AS (
		UPDATE questions SET audio_url = @url, audio_duration_ms = @durationMs, awaits_audio = false,
			status = CASE WHEN awaits_audio THEN 'published' ELSE status END
		WHERE clip_key = @key AND audio_url = '' AND clip_key <> '' RETURNING id
	)
	SELECT id FROM grouped_questions UNION ALL SELECT id FROM single_questions`

// SaveClip stores a synthesized MP3 file, gives it to the items that lack it, and publishes those that awaited it.
func (importer Importer) SaveClip(ctx context.Context, files *media.Service, key string, mp3 []byte) error {
	url, err := SaveBuiltInFile(ctx, files, DeriveID("clip", key), "audio/mpeg", mp3)
	if err != nil {
		return fmt.Errorf("store clip %s: %w", key, err)
	}
	clip := AudioClip{Key: key, URL: url, DurationMs: speech.MeasureDurationMs(mp3)}
	return importer.runLocked(ctx, func(tx *gorm.DB) error {
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&clip).Error; err != nil {
			return fmt.Errorf("insert clip %s: %w", key, err)
		}
		var questionIDs []uuid.UUID
		err := tx.Raw(attachClipSQL, sql.Named("key", key), sql.Named("url", url), sql.Named("durationMs", clip.DurationMs)).
			Scan(&questionIDs).Error
		if err != nil {
			return fmt.Errorf("attach clip %s: %w", key, err)
		}
		return recordRevisions(tx, questionIDs)
	})
}
