package editor_test

import (
	"bytes"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/content/contenttest"
)

func TestStudentCannotUseTheConsole(t *testing.T) {
	student := newFixture(t).NewStudent()

	student.Get("/questions").RequireProblem(http.StatusForbidden, "forbidden")
	student.Upload("/imports?kind=questions", "file", []byte(questionHeader)).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestStudentsSeeTheSubjectsInTheChosenOrder(t *testing.T) {
	f := newFixture(t)
	f.createSubject("A")
	f.createSubject("B")

	f.editor.Put("/subject-order", apptest.Object{"subjectIds": []any{f.createSubject("C")}}).RequireSuccess()

	subjects := apptest.Decode[api.SubjectPage](f.NewStudent().Get("/subjects")).Items
	assert.Equal(t, "CAB", subjects[0].Name+subjects[1].Name+subjects[2].Name)
}

func TestSubjectWithADeckIsNotDeleted(t *testing.T) {
	f := newFixture(t)
	subjectID := f.createSubject("A")
	f.create("/decks", apptest.Object{"subjectId": subjectID, "title": "Deck"})

	f.editor.Delete("/subjects/"+subjectID.String()).RequireProblem(http.StatusConflict, "subjectNotEmpty")
}

func TestEditorCannotReachAPrivateDeck(t *testing.T) {
	f := newFixture(t)
	deck := content.Deck{ID: content.DeriveID(content.KindDeck, "private"), OwnerID: &f.NewStudent().User.ID}
	require.NoError(t, f.Query().Create(&deck).Error)

	f.editor.Delete("/decks/"+deck.ID.String()).RequireProblem(http.StatusNotFound, "notFound")
	f.editor.Get("/exports?kind=cards&deckId="+deck.ID.String()).RequireProblem(http.StatusNotFound, "notFound")
}

func TestNoteImageOutlivesItsEditor(t *testing.T) {
	f := newFixture(t)
	url := f.editor.UploadImage(api.MediaVisibilityPublic)
	f.create("/notes", apptest.Object{"subjectId": f.createSubject("A"), "kind": "note", "title": "T", "bodyMarkdown": "![Chart](" + url + ")"})

	require.NoError(t, f.Query().Exec("DELETE FROM users WHERE id = ?", f.editor.User.ID).Error)

	assert.Equal(t, http.StatusOK, f.NewClient("").Get(url).Status)
}

func TestAnotherUsersImageIsRefused(t *testing.T) {
	f := newFixture(t)
	item := newItem("1", "draft", newPrompt(""))
	item["imageUrl"] = f.NewStudent().UploadImage(api.MediaVisibilityPublic)

	refusal := f.editor.Post("/questions", item).RequireProblem(http.StatusUnprocessableEntity, "validationFailed")

	assert.Equal(t, "unknownMedia", (*refusal.Errors)[0].Code)
}

func TestRecordingPublishesAListeningQuestion(t *testing.T) {
	f := newFixture(t)
	body := newItem("2", "published", newPrompt("Where?"))
	created := apptest.Decode[api.QuestionItem](f.editor.Post("/questions", body))
	require.Equal(t, api.QuestionItemStateAwaitingAudio, created.State)
	mp3 := bytes.Repeat(append([]byte{0xFF, 0xFB, 0x94, 0}, make([]byte, 380)...), 100)
	body["recordingUrl"] = apptest.Decode[api.Media](f.editor.Upload("/media?visibility=public", "a.mp3", mp3)).URL

	updated := apptest.Decode[api.QuestionItem](f.editor.Put("/questions/"+created.ID.String(), body))

	assert.Equal(t, api.QuestionItemStatePublished, updated.State)
	assert.InDelta(t, 2400, updated.AudioDurationMs, 1)
}

func TestRepeatedOptionIsReportedOnItsField(t *testing.T) {
	prompt := newPrompt("Stem")
	prompt["options"] = []string{"a", "b", "A", "d"}

	refusal := newFixture(t).editor.Post("/questions", newItem("5", "draft", prompt)).RequireProblem(http.StatusUnprocessableEntity, "validationFailed")

	assert.Equal(t, "prompts.0.options.2", (*refusal.Errors)[0].Field)
}

func TestQuestionRemovedFromItsGroupLeavesTheList(t *testing.T) {
	f := newFixture(t)
	f.storeBatch(content.Batch{Groups: []content.GroupInput{contenttest.NewGroup("g", "7", 3)}})
	kept := newPrompt("Kept")
	kept["externalId"] = "g-2"
	body := newItem("7", "published", kept, newPrompt("Added"))
	body["passage"] = "Notice"

	f.editor.Put("/questions/"+f.getItem("g-1").ID.String(), body).RequireSuccess()

	assert.Equal(t, []string{"Notice"}, f.listExcerpts(""))
	assert.Equal(t, 2, apptest.Decode[api.EditorOverview](f.editor.Get("/editor/overview")).PublishedQuestionCount)
}

func TestQuestionThatAStudentReceivedIsNotDeleted(t *testing.T) {
	f := newFixture(t)
	id := f.create("/questions", newItem("5", "published", newPrompt("Stem")))
	f.NewStudent().Post("/attempts", apptest.Object{"exam": "TOEIC", "mode": "practice", "part": "5", "questionCount": 1}).RequireSuccess()

	f.editor.Delete("/questions/"+id.String()).RequireProblem(http.StatusConflict, "questionInUse")
}

func TestDeletingAGroupedQuestionDeletesItsGroup(t *testing.T) {
	f := newFixture(t)
	f.storeBatch(content.Batch{Groups: []content.GroupInput{contenttest.NewGroup("g", "7", 2)}})

	f.editor.Delete("/questions/" + f.getItem("g-1").ID.String()).RequireSuccess()

	assert.Zero(t, f.CountRows("questions")+f.CountRows("question_groups"))
}

func TestSearchFindsAGroupByAnyOfItsQuestions(t *testing.T) {
	f := newFixture(t)
	group := contenttest.NewGroup("g", "7", 2)
	group.Questions[1].Stem = "Où est l’échéancier ?"
	f.storeBatch(content.Batch{Groups: []content.GroupInput{group, contenttest.NewGroup("h", "7", 2)}})

	assert.Equal(t, []string{"Passage of g"}, f.listExcerpts("query=echeanc"))
}

func TestCardSearchMatchesEitherSide(t *testing.T) {
	f := newFixture(t)
	deckID := f.createDeck()
	f.importCards(deckID, "front,back\nsummer,été\nwinter,hiver\n")

	cards := apptest.Decode[api.EditorCardPage](f.editor.Get("/editor/decks/" + deckID.String() + "/cards?query=ete")).Items

	require.Len(t, cards, 1)
	assert.Equal(t, "summer", cards[0].Front)
}

func (f fixture) storeDrafts(count int, part string) {
	var batch content.Batch
	for index := range count {
		question := contenttest.NewQuestion(fmt.Sprintf("%s-%d", part, index), content.ExamCFA, part)
		question.Status = content.StatusDraft
		batch.Questions = append(batch.Questions, question)
	}
	f.storeBatch(batch)
}

func TestQuestionListContinuesAfterItsCursor(t *testing.T) {
	f := newFixture(t)
	f.storeDrafts(25, "equity")

	firstPage := apptest.Decode[api.QuestionItemPage](f.editor.Get("/questions"))

	assert.Equal(t, new(25), firstPage.TotalCount)
	assert.Len(t, f.listExcerpts("cursor="+*firstPage.NextCursor), 5)
}

func TestPublishingByFilterProceedsInBatches(t *testing.T) {
	f := newFixture(t)
	f.storeDrafts(1001, "equity")
	f.storeDrafts(1, "ethics")
	publishBatch := func() api.QuestionStatusResult {
		return apptest.Decode[api.QuestionStatusResult](f.editor.Post("/question-status-changes?part=equity", apptest.Object{"status": "published"}))
	}

	assert.Equal(t, api.QuestionStatusResult{ChangedQuestionCount: 1000, HasMore: true}, publishBatch())
	assert.Equal(t, api.QuestionStatusResult{ChangedQuestionCount: 1}, publishBatch())
	assert.Equal(t, []string{"Stem of ethics-0"}, f.listExcerpts("state=draft"))
}

func TestIncompleteGroupIsNotPublished(t *testing.T) {
	f := newFixture(t)
	body := newItem("6", "draft", newPrompt("Blank (1)"))
	body["passage"] = "Dear team"

	response := f.editor.Post("/question-status-changes", apptest.Object{"status": "published", "questionIds": []any{f.create("/questions", body)}})

	assert.Equal(t, "Dear team", (*response.RequireProblem(http.StatusUnprocessableEntity, "groupNotPublishable").Parameters)["excerpt"])
}
