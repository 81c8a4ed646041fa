package bank

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"io/fs"

	"jalon.app/server/internal/content"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/media"
)

// kindDirectory is the kind of the built_in_items row that holds the digest of the whole directory.
const kindDirectory content.ItemKind = "directory"

// Loader imports a content directory into the database.
type Loader struct {
	DB    *database.DB
	Media *media.Service
}

// LoadIfChanged calls Load unless directory is the one last loaded, and reports whether it did.
func (loader Loader) LoadIfChanged(ctx context.Context, directory fs.FS) (bool, error) {
	marker, err := computeDirectoryMarker(directory)
	if err != nil {
		return false, err
	}
	var matchCount int64
	if err := loader.DB.With(ctx).Model(&builtInItem{}).Where(&marker).Count(&matchCount).Error; err != nil {
		return false, fmt.Errorf("find the content digest: %w", err)
	}
	if matchCount > 0 {
		return false, nil
	}
	_, err = loader.Load(ctx, directory)
	return err == nil, err
}

// Load imports the items that changed in directory since the last load, so an editor's correction of any other
// item stays. Questions that are no longer in directory become drafts.
func (loader Loader) Load(ctx context.Context, directory fs.FS) (content.Result, error) {
	marker, err := computeDirectoryMarker(directory)
	if err != nil {
		return content.Result{}, err
	}
	bank, err := Read(directory)
	if err != nil {
		return content.Result{}, err
	}
	if err := loader.storeImages(ctx, directory, bank.Items); err != nil {
		return content.Result{}, err
	}
	if err := loader.storeClips(ctx, directory); err != nil {
		return content.Result{}, err
	}

	var result content.Result
	err = loader.DB.Transaction(ctx, func(ctx context.Context) error {
		tx := loader.DB.With(ctx)
		tracker, err := loadChangeTracker(tx)
		if err != nil {
			return err
		}
		if result, err = (content.Importer{DB: loader.DB}).Import(ctx, tracker.selectChanged(bank.Batch())); err != nil {
			return err
		}
		if err := tracker.retireRemoved(ctx, loader.DB); err != nil {
			return err
		}
		if err := tracker.saveDigests(tx, marker); err != nil {
			return err
		}
		return tx.Exec("ANALYZE questions, question_groups, question_revisions, cards").Error
	})
	return result, err
}

func computeDirectoryMarker(directory fs.FS) (builtInItem, error) {
	hash := sha256.New()
	err := fs.WalkDir(directory, ".", func(filePath string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		data, err := fs.ReadFile(directory, filePath)
		hash.Write(fmt.Appendf(nil, "%s %x\n", filePath, sha256.Sum256(data)))
		return err
	})
	if err != nil {
		return builtInItem{}, fmt.Errorf("read the content directory: %w", err)
	}
	return builtInItem{Kind: kindDirectory, ExternalID: ".", Digest: hex.EncodeToString(hash.Sum(nil))}, nil
}
