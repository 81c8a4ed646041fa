package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"strings"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/app"
	"jalon.app/server/internal/bulk"
	"jalon.app/server/internal/config"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/content/bank"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/media"
	"jalon.app/server/internal/spreadsheet"
)

type fileImportOptions struct {
	kind, deck, editorEmail string
	isDryRun                bool
}

func newContentImportCommand() *cobra.Command {
	var options fileImportOptions
	command := &cobra.Command{
		Use:   "import [DIRECTORY | FILE --kind KIND]",
		Short: "Import a content directory (default ./content), or a CSV, XLSX or Anki file, all or nothing",
		Args:  cobra.MaximumNArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			if len(arguments) == 1 {
				if info, err := os.Stat(arguments[0]); err != nil {
					return err
				} else if !info.IsDir() {
					return importFile(command, arguments[0], options)
				}
			}
			if options != (fileImportOptions{}) {
				return errors.New("--kind, --deck, --editor and --dry-run apply to a FILE, not to a directory")
			}
			return importDirectory(command, arguments)
		},
	}
	command.Flags().StringVar(&options.kind, "kind", "", "what FILE holds: questions, cards or offers")
	command.Flags().StringVar(&options.deck, "deck", "", "ID, external ID or title of the deck that receives the cards")
	command.Flags().StringVar(&options.editorEmail, "editor", "", "e-mail address of the editor who owns the offers, or the uploads that FILE refers to")
	command.Flags().BoolVar(&options.isDryRun, "dry-run", false, "check FILE and count, without storing")
	return command
}

func importDirectory(command *cobra.Command, arguments []string) error {
	directory, err := resolveContentDirectory(arguments)
	if err != nil {
		return err
	}
	return withMedia(command.Context(), func(db *database.DB, files *media.Service) error {
		result, err := bank.Loader{DB: db, Media: files}.Load(command.Context(), os.DirFS(directory))
		if err != nil {
			return err
		}
		return printImportResult(command.OutOrStdout(), result)
	})
}

func importFile(command *cobra.Command, path string, options fileImportOptions) error {
	ctx, kind := command.Context(), api.ImportFileKind(options.kind)
	switch {
	case !kind.Valid():
		return fmt.Errorf("--kind is %q; expected questions, cards or offers", kind)
	case kind == api.ImportFileKindCards && options.deck == "":
		return errors.New("--deck is required with --kind cards")
	case kind == api.ImportFileKindOffers && options.editorEmail == "":
		return errors.New("--editor is required with --kind offers")
	}
	file, err := readImportFile(path)
	if err != nil {
		return err
	}
	run := func(service *bulk.Service) error {
		request := bulk.Request{Target: bulk.Target{Kind: kind}, Content: file, IsDryRun: options.isDryRun}
		if err := resolveImportReferences(ctx, service.DB, options, &request); err != nil {
			return err
		}
		report, err := service.Import(ctx, request)
		if err != nil && !errors.Is(err, bulk.ErrRejected) {
			return err
		}
		return printImportReport(command.OutOrStdout(), report, options.isDryRun)
	}
	if kind == api.ImportFileKindOffers {
		// New offers trigger alerts, which need Redis.
		return withApp(ctx, func(application *app.App, _ config.Server) error {
			return run(&bulk.Service{DB: application.DB, Offers: application.Offers})
		})
	}
	return withMedia(ctx, func(db *database.DB, files *media.Service) error { return run(&bulk.Service{DB: db, Media: files}) })
}

// readImportFile stops one byte past the size limit, which is enough for the importer to refuse the file.
func readImportFile(path string) ([]byte, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer func() { _ = file.Close() }()
	return io.ReadAll(io.LimitReader(file, spreadsheet.MaxFileSize+1))
}

func resolveImportReferences(ctx context.Context, db *database.DB, options fileImportOptions, request *bulk.Request) error {
	if options.deck != "" {
		var ids []uuid.UUID
		err := db.With(ctx).Model(&content.Deck{}).Where("owner_id IS NULL AND ? IN (id::text, external_id, title)", options.deck).Pluck("id", &ids).Error
		if err != nil {
			return fmt.Errorf("find deck %q: %w", options.deck, err)
		}
		if len(ids) != 1 {
			return fmt.Errorf("--deck %q matches %d public decks; expected one", options.deck, len(ids))
		}
		request.DeckID = &ids[0]
	}
	if options.editorEmail != "" {
		var editor account.User
		if err := db.With(ctx).Take(&editor, "email = ? AND role = 'editor'", strings.ToLower(options.editorEmail)).Error; err != nil {
			return fmt.Errorf("find the editor %q: %w", options.editorEmail, err)
		}
		request.EditorID = editor.ID
	}
	return nil
}

// printImportReport fails if the file has invalid rows, in a dry run too.
func printImportReport(output io.Writer, report api.ImportReport, isDryRun bool) error {
	var text strings.Builder
	if len(report.IgnoredColumns) > 0 {
		fmt.Fprintf(&text, "Ignored columns: %s\n", strings.Join(report.IgnoredColumns, ", "))
	}
	for _, rowError := range report.Errors {
		fmt.Fprintf(&text, "row %d: %s\n", rowError.Row, strings.TrimSpace(rowError.Column+" "+rowError.Detail))
	}
	if report.ErrorCount == 0 {
		fmt.Fprintf(&text, "%d created, %d updated, %d unchanged\n", report.CreatedCount, report.UpdatedCount, report.UnchangedCount)
		if isDryRun {
			text.WriteString("Dry run: nothing was stored.\n")
		}
	}
	if _, err := io.WriteString(output, text.String()); err != nil || report.ErrorCount == 0 {
		return err
	}
	return fmt.Errorf("nothing was imported; error count: %d", report.ErrorCount)
}
