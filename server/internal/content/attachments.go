package content

import (
	"context"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"jalon.app/server/internal/media"
)

var markdownImagePattern = regexp.MustCompile(`!\[[^\]]*\]\(\s*([^)\s]*)`)

// Attacher links an editor's uploads to content. Use it in the transaction that stores the content.
type Attacher struct {
	Media    *media.Service
	EditorID uuid.UUID
}

// AttachMarkdownImages reports whether every image of markdown is the editor's upload or Jalon's own.
func (attacher Attacher) AttachMarkdownImages(ctx context.Context, markdown string) (bool, error) {
	var urls []string
	for _, match := range markdownImagePattern.FindAllStringSubmatch(markdown, -1) {
		urls = append(urls, match[1])
	}
	files, err := attacher.Media.Adopt(ctx, attacher.EditorID, urls...)
	return !slices.ContainsFunc(urls, func(url string) bool { return !files[url].IsImage() }), err
}

// AttachMaterial adopts the files of material that stored lacks, and fills AudioDurationMs.
// It returns the first field whose file is unknown, someone else's or of the wrong type, or "".
func (attacher Attacher) AttachMaterial(ctx context.Context, material *MaterialInput, stored MaterialInput) (invalidField string, err error) {
	if material.Passage != stored.Passage {
		if isValid, err := attacher.AttachMarkdownImages(ctx, material.Passage); err != nil || !isValid {
			return "passage", err
		}
	}
	if material.ImageURL != "" && material.ImageURL != stored.ImageURL {
		files, err := attacher.Media.Adopt(ctx, attacher.EditorID, material.ImageURL)
		if err != nil || !files[material.ImageURL].IsImage() {
			return "imageUrl", err
		}
	}
	if material.AudioURL == "" || material.AudioURL == stored.AudioURL {
		material.AudioDurationMs = stored.AudioDurationMs
		return "", nil
	}
	files, err := attacher.Media.Adopt(ctx, attacher.EditorID, material.AudioURL)
	file := files[material.AudioURL]
	if err != nil || !strings.HasPrefix(file.ContentType, "audio/") {
		return "audioUrl", err
	}
	recording, err := attacher.Media.Read(ctx, file.ID)
	if err != nil {
		return "", fmt.Errorf("read recording %s: %w", file.ID, err)
	}
	material.AudioDurationMs = measureRecordingMs(file.ContentType, recording)
	return "", nil
}
