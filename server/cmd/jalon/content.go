package main

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"os"
	"runtime"
	"text/tabwriter"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"jalon.app/server/internal/content"
	"jalon.app/server/internal/content/bank"
	"jalon.app/server/internal/content/speech"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/media"
	"jalon.app/server/internal/objectstore"
)

func newContentCommand() *cobra.Command {
	command := &cobra.Command{Use: "content", Short: "Check, import and count the built-in content, and render its audio"}
	command.AddCommand(newContentCheckCommand(), newContentImportCommand(), newContentStatsCommand(), newRenderAudioCommand())
	return command
}

func newContentCheckCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "check [DIRECTORY]",
		Short: "Report every fault of a content directory (default ./content), without a database",
		Args:  cobra.MaximumNArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			directory, err := resolveContentDirectory(arguments)
			if err != nil {
				return err
			}
			if _, err := bank.Read(os.DirFS(directory)); err != nil {
				return err
			}
			_, err = fmt.Fprintln(command.OutOrStdout(), "The content is valid.")
			return err
		},
	}
}

func newContentStatsCommand() *cobra.Command {
	var isJSON bool
	command := &cobra.Command{
		Use:   "stats",
		Short: "Count the published questions and their audio",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return withDatabase(command.Context(), func(db *database.DB) error {
				stats, err := content.ComputeStats(command.Context(), db)
				if err != nil {
					return err
				}
				if isJSON {
					return json.NewEncoder(command.OutOrStdout()).Encode(stats)
				}
				return printStats(command.OutOrStdout(), stats)
			})
		},
	}
	command.Flags().BoolVar(&isJSON, "json", false, "print JSON")
	return command
}

func newRenderAudioCommand() *cobra.Command {
	var workerCount int
	var collection string
	command := &cobra.Command{
		Use:   "render-audio [--export COLLECTION [DIRECTORY]]",
		Short: "Synthesize the missing clips with flite and ffmpeg, and publish the questions that awaited them",
		Args: func(command *cobra.Command, arguments []string) error {
			if collection == "" {
				return cobra.NoArgs(command, arguments)
			}
			return cobra.MaximumNArgs(1)(command, arguments)
		},
		RunE: func(command *cobra.Command, arguments []string) error {
			engine, err := speech.NewFliteEngine()
			if err != nil {
				return err
			}
			if collection != "" {
				return exportClips(command, arguments, engine, collection)
			}
			return withMedia(command.Context(), func(db *database.DB, files *media.Service) error {
				renderer := content.AudioRenderer{
					DB: db, Media: files, Engine: engine, WorkerCount: workerCount, Progress: command.OutOrStdout(),
				}
				if _, err := renderer.RenderMissingClips(command.Context()); err != nil {
					return err
				}
				_, err := fmt.Fprintln(command.OutOrStdout(), "Every listening item has its audio.")
				return err
			})
		},
	}
	command.Flags().IntVar(&workerCount, "workers", runtime.GOMAXPROCS(0), "number of clips rendered at once")
	command.Flags().StringVar(&collection, "export", "",
		"write the clips of this collection, such as toeic-1, to DIRECTORY/audio instead of the store")
	return command
}

func exportClips(command *cobra.Command, arguments []string, engine speech.Engine, collection string) error {
	directory, err := resolveContentDirectory(arguments)
	if err != nil {
		return err
	}
	clipCount, err := bank.ExportClips(command.Context(), engine, directory, collection)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(command.OutOrStdout(), "%s/audio holds the %d clips of %s.\n", directory, clipCount, collection)
	return err
}

func resolveContentDirectory(arguments []string) (string, error) {
	directory := "content"
	if len(arguments) > 0 {
		directory = arguments[0]
	}
	if _, err := os.ReadDir(directory); err != nil {
		return "", fmt.Errorf("read the content directory: %w", err)
	}
	return directory, nil
}

// withMedia calls run with the database and the media store, and needs none of the other services.
func withMedia(ctx context.Context, run func(*database.DB, *media.Service) error) error {
	settings, err := env.ParseAs[objectstore.Config]()
	if err != nil {
		return err
	}
	return withDatabase(ctx, func(db *database.DB) error {
		return run(db, media.NewService(db, objectstore.New(settings), time.Now))
	})
}

func printImportResult(output io.Writer, result content.Result) error {
	table := "\tcreated\tupdated\t\n"
	addRow := func(name string, counts content.Counts) {
		table += fmt.Sprintf("%s\t%d\t%d\t\n", name, counts.Created, counts.Updated)
	}
	addRow("subjects", result.Subjects)
	addRow("notes", result.Notes)
	addRow("decks", result.Decks)
	addRow("cards", result.Cards)
	addRow("groups", result.Groups)
	addRow("questions", result.Questions)
	return printTable(output, table)
}

func printStats(output io.Writer, stats content.Stats) error {
	table := "\tpublished\tauthored\ttemplates\tawaiting audio\t\n"
	addRow := func(name string, counts content.QuestionCounts) {
		table += fmt.Sprintf("%s\t%d\t%d\t%d\t%d\t\n", name, counts.QuestionCount, counts.AuthoredQuestionCount,
			counts.QuestionTemplateCount, counts.AwaitingAudioQuestionCount)
	}
	for _, part := range stats.Parts {
		addRow(string(part.Exam)+" "+part.Part, part.QuestionCounts)
	}
	addRow("total", stats.QuestionCounts)
	return printTable(output, table+fmt.Sprintf("\n%.2f hours of audio, %d subjects, %d notes, %d sheets, %d cards\n",
		stats.AudioHours, stats.SubjectCount, stats.NoteCount, stats.SheetCount, stats.CardCount))
}

func printTable(output io.Writer, table string) error {
	writer := tabwriter.NewWriter(output, 0, 0, 2, ' ', tabwriter.AlignRight)
	if _, err := io.WriteString(writer, table); err != nil {
		return err
	}
	return writer.Flush()
}
