package bank

import (
	"context"
	"fmt"
	"io/fs"
	"os"
	"path"
	"path/filepath"
	"strings"

	"github.com/google/uuid"

	"jalon.app/server/internal/content"
	"jalon.app/server/internal/content/speech"
)

const (
	imageDirectory = "images"
	audioDirectory = "audio"
	clipExtension  = ".mp3"
)

// storeImages uploads the image of each item, and replaces its file name by its URL.
func (loader Loader) storeImages(ctx context.Context, directory fs.FS, items []Item) error {
	for index := range items {
		item := &items[index]
		if item.Material.ImageURL == "" {
			continue
		}
		data, err := fs.ReadFile(directory, path.Join(imageDirectory, item.Material.ImageURL))
		if err != nil {
			return fmt.Errorf("%s: %s: %w", item.Path, item.ID, err)
		}
		// The ID comes from the bytes, so a redrawn image leaves earlier revisions their own.
		id := uuid.NewSHA1(uuid.NameSpaceOID, data)
		item.Material.ImageURL, err = content.SaveBuiltInFile(ctx, loader.Media, id, "image/png", data)
		if err != nil {
			return fmt.Errorf("store the image of %s: %w", item.ID, err)
		}
	}
	return nil
}

// storeClips uploads the pre-rendered clips, each named after its key.
func (loader Loader) storeClips(ctx context.Context, directory fs.FS) error {
	clipPaths, err := fs.Glob(directory, path.Join(audioDirectory, "*"+clipExtension))
	if err != nil {
		return err
	}
	for _, clipPath := range clipPaths {
		mp3, err := fs.ReadFile(directory, clipPath)
		if err != nil {
			return err
		}
		key := strings.TrimSuffix(path.Base(clipPath), clipExtension)
		if err := (content.Importer{DB: loader.DB}).SaveClip(ctx, loader.Media, key, mp3); err != nil {
			return err
		}
	}
	return nil
}

// ListScripts returns the speech scripts of collection, keyed by the file name of their clip.
func (b *Bank) ListScripts(collection string) map[string]speech.Script {
	scripts := map[string]speech.Script{}
	for _, item := range b.Items {
		if item.Collection != collection {
			continue
		}
		if script := content.BuildSpeechScript(item.Classification, item.Material, item.Questions); script != "" {
			scripts[script.ComputeKey()+clipExtension] = script
		}
	}
	return scripts
}

// ExportClips makes the audio directory under contentPath hold exactly the clips of collection, and returns their count.
func ExportClips(ctx context.Context, engine speech.Engine, contentPath, collection string) (int, error) {
	bank, err := Read(os.DirFS(contentPath))
	if err != nil {
		return 0, err
	}
	scripts := bank.ListScripts(collection)
	clipCount := len(scripts)
	if clipCount == 0 {
		return 0, fmt.Errorf("collection %q has no listening item", collection)
	}
	outputDirectory := filepath.Join(contentPath, audioDirectory)
	if err := os.MkdirAll(outputDirectory, 0o750); err != nil {
		return 0, err
	}
	existingNames, err := fs.Glob(os.DirFS(outputDirectory), "*"+clipExtension)
	if err != nil {
		return 0, err
	}
	for _, name := range existingNames {
		if _, isCurrent := scripts[name]; isCurrent {
			delete(scripts, name)
		} else if err := os.Remove(filepath.Join(outputDirectory, name)); err != nil {
			return 0, err
		}
	}
	mixer := speech.NewMixer(engine)
	for name, script := range scripts {
		mp3, err := mixer.RenderScript(ctx, script)
		if err != nil {
			return 0, fmt.Errorf("render %s: %w", name, err)
		}
		if err := os.WriteFile(filepath.Join(outputDirectory, name), mp3, 0o600); err != nil {
			return 0, err
		}
	}
	return clipCount, nil
}
