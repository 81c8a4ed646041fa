package editor_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/pagination"
)

const questionHeader = "externalId,exam,part,stem,optionA,optionB,optionC,optionD,correct,explanation"

type fixture struct {
	*apptest.Server
	t      testing.TB
	editor *apptest.Client
}

func newFixture(t testing.TB) fixture {
	server := apptest.NewServer(t)
	return fixture{Server: server, t: t, editor: server.NewUser(api.RoleEditor)}
}

func (f fixture) create(path string, body apptest.Object) uuid.UUID {
	f.t.Helper()
	return apptest.Decode[api.SavedContent](f.editor.Post(path, body)).ID
}

func (f fixture) createSubject(name string) uuid.UUID {
	return f.create("/subjects", apptest.Object{"name": name, "icon": "globe"})
}

func (f fixture) createDeck() uuid.UUID {
	return f.create("/decks", apptest.Object{"subjectId": f.createSubject("Finance"), "title": "Taux"})
}

func (f fixture) importFile(query, file string) api.ImportReport {
	f.t.Helper()
	return apptest.Decode[api.ImportReport](f.editor.Upload("/imports?"+query, "file", []byte(file)))
}

func (f fixture) importCards(deckID uuid.UUID, file string) api.ImportReport {
	f.t.Helper()
	return f.importFile("kind=cards&deckId="+deckID.String(), file)
}

func (f fixture) download(path string) string {
	f.t.Helper()
	return string(f.editor.Get(path).RequireSuccess().Body)
}

func (f fixture) listCards(deckID uuid.UUID) []string {
	var sides []string
	require.NoError(f.t, f.Query().Table("cards").Where("deck_id = ?", deckID).Order("position").Pluck("front || '|' || back", &sides).Error)
	return sides
}

func (f fixture) getItem(externalID string) api.QuestionItem {
	f.t.Helper()
	return apptest.Decode[api.QuestionItem](f.editor.Get("/questions/" + content.DeriveID(content.KindQuestion, externalID).String()))
}

func (f fixture) listExcerpts(query string) []string {
	page := apptest.Decode[api.QuestionItemPage](f.editor.Get("/questions?" + query))
	return pagination.MapItems(page.Items, func(item api.QuestionItemSummary) string { return item.Excerpt })
}

func (f fixture) storeBatch(batch content.Batch) {
	f.t.Helper()
	_, err := content.Importer{DB: f.DB}.Import(f.t.Context(), batch)
	require.NoError(f.t, err)
}

func listErrors(report api.ImportReport) []string {
	return pagination.MapItems(report.Errors, func(rowError api.ImportRowError) string {
		return fmt.Sprintf("%d %s %s", rowError.Row, rowError.Column, rowError.Code)
	})
}

// listCounts returns the created, updated, unchanged and error counts.
func listCounts(report api.ImportReport) []int {
	return []int{report.CreatedCount, report.UpdatedCount, report.UnchangedCount, report.ErrorCount}
}

func newPrompt(stem string) apptest.Object {
	return apptest.Object{"stem": stem, "options": []string{"by", "at", "of", "to"}, "correctIndex": 0, "explanation": "Car.", "difficulty": 1}
}

func newItem(part, status string, prompts ...apptest.Object) apptest.Object {
	return apptest.Object{"exam": "TOEIC", "part": part, "status": status, "prompts": prompts}
}
