package study_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/pagination"
)

func listNoteTitles(student *apptest.Client, path string) []string {
	return pagination.MapItems(apptest.Decode[api.NotePage](student.Get(path)).Items, func(note api.NoteSummary) string { return note.Title })
}

func putReadingPosition(student *apptest.Client, progress float64, readAt time.Time) {
	student.Put(notePath+"/reading-position", api.ReadingPositionUpdate{Progress: progress, ReadAt: readAt}).RequireSuccess()
}

func TestSubjectsComeInOrderWithTheirCounts(t *testing.T) {
	server, student := startServer(t, 1)
	importBatch(t, server, content.Batch{Subjects: []content.SubjectInput{{ExternalID: "law", Name: "Law", Icon: "scale", Order: 1}}})

	actual := apptest.Decode[api.SubjectPage](student.Get("/subjects")).Items

	assert.Equal(t, []api.Subject{
		{ID: content.DeriveID(content.KindSubject, "law"), Name: "Law", Icon: "scale", Order: 1},
		{ID: subjectID, Name: "Finance", Icon: "calculator", Order: 2, NoteCount: 2, DeckCount: 1},
	}, actual)
}

func TestNoSubjectsGiveAnEmptyList(t *testing.T) {
	assert.JSONEq(t, `{"items": []}`, string(apptest.NewServer(t).NewStudent().Get("/subjects").Body))
}

func TestNoteLinksItsSheetAndItsDeck(t *testing.T) {
	_, student := startServer(t, 1)

	note := apptest.Decode[api.Note](student.Get(notePath))

	assert.Equal(t, api.Note{
		ID: noteID, SubjectID: subjectID, SubjectName: "Finance", Kind: api.NoteKindNote, Title: "Comprendre la VAN",
		BodyMarkdown: "Chaque flux a une **échéance**.", ReadingMinutes: 1, SheetID: &sheetID, DeckID: &deckID, UpdatedAt: note.UpdatedAt,
	}, note)
}

func TestNotesAreFilteredBySubject(t *testing.T) {
	_, student := startServer(t, 1)

	assert.Equal(t, []string{"Comprendre la VAN", "Échéances"}, listNoteTitles(student, "/notes?subjectId="+subjectID.String()))
	assert.Empty(t, listNoteTitles(student, "/notes?subjectId="+uuid.NewString()))
}

func TestSearchIgnoresAccentsAndRanksTitleMatchesFirst(t *testing.T) {
	_, student := startServer(t, 1)

	assert.Equal(t, []string{"Échéances", "Comprendre la VAN"}, listNoteTitles(student, "/notes?query=ECHEAN"))
}

func TestSearchTreatsOperatorsAsText(t *testing.T) {
	_, student := startServer(t, 1)

	assert.Equal(t, []string{"Comprendre la VAN"}, listNoteTitles(student, "/notes?query="+url.QueryEscape("van & !(flux':*")))
	assert.Empty(t, listNoteTitles(student, "/notes?query=%25"))
}

func TestSearchPagesNeitherRepeatNorSkip(t *testing.T) {
	server, student := startServer(t, 1)
	var batch content.Batch
	for index := range 25 {
		batch.Notes = append(batch.Notes, content.NoteInput{
			ExternalID: fmt.Sprintf("note-%d", index), SubjectID: subjectID, Kind: content.NoteKindNote,
			Title: fmt.Sprint([]string{"Bilan ", "Compte "}[index%2], index), BodyMarkdown: "Le bilan.",
		})
	}
	importBatch(t, server, batch)

	firstPage := apptest.Decode[api.NotePage](student.Get("/notes?query=bilan"))
	require.NotNil(t, firstPage.NextCursor)
	titles := append(listNoteTitles(student, "/notes?query=bilan"), listNoteTitles(student, "/notes?query=bilan&cursor="+*firstPage.NextCursor)...)

	assert.ElementsMatch(t, pagination.MapItems(batch.Notes, func(note content.NoteInput) string { return note.Title }), titles)
}

func TestDecksComeWithTheirCardCounts(t *testing.T) {
	_, student := startServer(t, 3)

	actual := apptest.Decode[api.DeckPage](student.Get("/decks?subjectId=" + subjectID.String())).Items

	assert.Equal(t, []api.Deck{{ID: deckID, SubjectID: &subjectID, Title: "Vocabulary", CardCount: 3}}, actual)
}

func TestLargeDeckContinuesOnASecondPage(t *testing.T) {
	_, student := startServer(t, 1001)
	firstPage := apptest.Decode[api.CardPage](student.Get(cardsPath))
	require.Len(t, firstPage.Items, 1000)

	secondPage := apptest.Decode[api.CardPage](student.Get(cardsPath + "?cursor=" + *firstPage.NextCursor))

	assert.Equal(t, api.CardPage{Items: []api.Card{{ID: getCardID(1000), DeckID: deckID, Front: "Front 1000", Back: "Back"}}}, secondPage)
}

func TestBookmarksArePrivateAndNewestFirst(t *testing.T) {
	server, student := startServer(t, 1)
	for _, id := range []uuid.UUID{noteID, sheetID, noteID} {
		student.Put("/notes/"+id.String()+"/bookmark", api.BookmarkUpdate{IsBookmarked: true}).RequireSuccess()
		server.Clock.Advance(time.Minute)
	}

	assert.Equal(t, []string{"Échéances", "Comprendre la VAN"}, listNoteTitles(student, "/bookmarks"))
	assert.Empty(t, listNoteTitles(server.NewStudent(), "/bookmarks"))
}

func TestBookmarkCanBeRemoved(t *testing.T) {
	_, student := startServer(t, 1)
	student.Put(notePath+"/bookmark", api.BookmarkUpdate{IsBookmarked: true}).RequireSuccess()

	student.Put(notePath+"/bookmark", api.BookmarkUpdate{IsBookmarked: false}).RequireSuccess()

	assert.Empty(t, listNoteTitles(student, "/bookmarks"))
}

func TestBookmarkOfAnUnknownNoteIsNotFound(t *testing.T) {
	_, student := startServer(t, 1)

	student.Put("/notes/"+uuid.NewString()+"/bookmark", api.BookmarkUpdate{IsBookmarked: true}).RequireProblem(http.StatusNotFound, "notFound")
}

func TestHomeResumesAnUnfinishedNote(t *testing.T) {
	server, student := startServer(t, 1)

	putReadingPosition(student, 0.4, server.Now())

	assert.Equal(t, &api.HomeReading{NoteID: noteID, Title: "Comprendre la VAN", SubjectName: "Finance", Progress: 0.4}, getHome(student).Reading)
}

func TestHomeDropsAFinishedNote(t *testing.T) {
	server, student := startServer(t, 1)
	putReadingPosition(student, 0.4, server.Now())

	putReadingPosition(student, 1, server.Now())

	assert.Nil(t, getHome(student).Reading)
}

func TestOlderReadingPositionDoesNotReplaceANewerOne(t *testing.T) {
	server, student := startServer(t, 1)
	putReadingPosition(student, 0.8, server.Now())

	putReadingPosition(student, 0.2, server.Now().Add(-time.Hour))

	assert.InDelta(t, 0.8, apptest.Decode[api.Note](student.Get(notePath)).Progress, 0)
}
