package bank_test

import (
	"os"
	"path/filepath"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/content/bank"
	"jalon.app/server/internal/content/contenttest"
)

func loadDirectory(t *testing.T, server *apptest.Server, directory fstest.MapFS) bool {
	t.Helper()
	isLoaded, err := bank.Loader{DB: server.DB, Media: server.Media}.LoadIfChanged(t.Context(), directory)
	require.NoError(t, err)
	return isLoaded
}

func findQuestion(t *testing.T, server *apptest.Server, externalID string) content.Question {
	t.Helper()
	var question content.Question
	require.NoError(t, server.Query().Take(&question, "external_id = ?", externalID).Error)
	return question
}

func TestUnchangedDirectoryIsSkipped(t *testing.T) {
	server := apptest.NewServer(t)
	directory := newDirectory(ethicsHeader + formatQuestion("a", "First"))

	assert.True(t, loadDirectory(t, server, directory))
	assert.False(t, loadDirectory(t, server, directory))
}

func TestEditorsCorrectionSurvivesAChangeToAnotherItem(t *testing.T) {
	server := apptest.NewServer(t)
	source := ethicsHeader + formatQuestion("a", "First")
	loadDirectory(t, server, newDirectory(source))
	correction := findQuestion(t, server, "a").ToInput()
	correction.Stem = "Corrected"
	_, err := content.Importer{DB: server.DB}.Import(t.Context(), content.Batch{Questions: []content.QuestionInput{correction}})
	require.NoError(t, err)

	loadDirectory(t, server, newDirectory(source+formatQuestion("b", "Second")))

	assert.Equal(t, "Corrected", findQuestion(t, server, "a").Stem)
}

func TestQuestionRemovedFromTheFilesBecomesADraft(t *testing.T) {
	server := apptest.NewServer(t)
	source := ethicsHeader + formatQuestion("a", "First")
	loadDirectory(t, server, newDirectory(source+formatQuestion("b", "Second")))

	loadDirectory(t, server, newDirectory(source))

	assert.Equal(t, content.StatusPublished, findQuestion(t, server, "a").Status)
	assert.Equal(t, content.StatusDraft, findQuestion(t, server, "b").Status)
}

func TestExportReplacesOutdatedClips(t *testing.T) {
	directory := t.TempDir()
	source, err := os.ReadFile(filepath.Join(builtInPath, "questions/toeic/exam-1/part-1.yaml"))
	require.NoError(t, err)
	require.NoError(t, os.CopyFS(directory, fstest.MapFS{"part-1.yaml": {Data: source}, "audio/outdated.mp3": {}}))

	_, err = bank.ExportClips(t.Context(), &contenttest.SpeechEngine{}, directory, "toeic-1")

	require.NoError(t, err)
	entries, err := os.ReadDir(filepath.Join(directory, "audio"))
	require.NoError(t, err)
	assert.Len(t, entries, 6)
	assert.NoFileExists(t, filepath.Join(directory, "audio/outdated.mp3"))
}

func TestNoteIsLinkedToItsSheetAndDeck(t *testing.T) {
	server := apptest.NewServer(t)

	loadDirectory(t, server, fstest.MapFS{
		"subjects/law/subject.yaml": {Data: []byte("{ id: law, name: Droit, icon: scale }")},
		"subjects/law/notes/1.md":   {Data: []byte("---\n{ id: note, kind: note, title: Cours, sheet: sheet, deck: deck }\n---\nTexte")},
		"subjects/law/notes/2.md":   {Data: []byte("---\n{ id: sheet, kind: sheet, title: Fiche }\n---\nTexte")},
		"subjects/law/decks/1.yaml": {Data: []byte("{ id: deck, title: Cartes, cards: [{ id: a, front: Recto, back: Verso }] }")},
	})

	var notes []content.Note
	require.NoError(t, server.Query().Order("position").Find(&notes).Error)
	var card content.Card
	require.NoError(t, server.Query().Take(&card).Error)
	assert.Equal(t, &notes[1].ID, notes[0].SheetID)
	assert.Equal(t, &card.DeckID, notes[0].DeckID)
}
