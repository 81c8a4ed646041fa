package study_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/content"
)

const day = 24 * time.Hour

var (
	subjectID = content.DeriveID(content.KindSubject, "finance")
	deckID    = content.DeriveID(content.KindDeck, "vocabulary")
	cardID    = getCardID(0)
	noteID    = content.DeriveID(content.KindNote, "npv")
	sheetID   = content.DeriveID(content.KindNote, "npv-sheet")
	cardsPath = "/decks/" + deckID.String() + "/cards"
	notePath  = "/notes/" + noteID.String()
)

func getCardID(index int) uuid.UUID {
	return content.DeriveID(content.KindCard, fmt.Sprintf("card-%d", index))
}

func importBatch(t testing.TB, server *apptest.Server, batch content.Batch) {
	t.Helper()
	_, err := content.Importer{DB: server.DB}.Import(t.Context(), batch)
	require.NoError(t, err)
}

// startServer returns a server with one subject, a note, its sheet and a deck of cardCount cards, and a student.
func startServer(t testing.TB, cardCount int) (*apptest.Server, *apptest.Client) {
	t.Helper()
	server := apptest.NewServer(t)
	batch := content.Batch{
		Subjects: []content.SubjectInput{{ExternalID: "finance", Name: "Finance", Icon: "calculator", Order: 2}},
		Decks:    []content.DeckInput{{ExternalID: "vocabulary", SubjectID: subjectID, Title: "Vocabulary"}},
		Notes: []content.NoteInput{
			{
				ExternalID: "npv", SubjectID: subjectID, Kind: content.NoteKindNote, Title: "Comprendre la VAN",
				BodyMarkdown: "Chaque flux a une **échéance**.", SheetID: &sheetID, DeckID: &deckID,
			},
			{ExternalID: "npv-sheet", SubjectID: subjectID, Kind: content.NoteKindSheet, Title: "Échéances", BodyMarkdown: "Résumé."},
		},
	}
	for index := range cardCount {
		batch.Cards = append(batch.Cards, content.CardInput{
			ExternalID: fmt.Sprintf("card-%d", index), DeckID: deckID, Front: fmt.Sprintf("Front %d", index), Back: "Back",
		})
	}
	importBatch(t, server, batch)
	return server, server.NewStudent()
}

func newReview(cardID uuid.UUID, rating api.CardRating, reviewedAt time.Time) api.CardReviewInput {
	return api.CardReviewInput{ID: new(uuid.New()), CardID: cardID, Rating: rating, ReviewedAt: reviewedAt}
}

func postReview(student *apptest.Client, review api.CardReviewInput) api.CardSchedule {
	return apptest.Decode[api.CardSchedule](student.Post("/card-reviews", review))
}

// reachIntervalFour gives the first card interval 4 and ease 2.5, due now.
func reachIntervalFour(server *apptest.Server, student *apptest.Client) {
	for index, rating := range []api.CardRating{api.CardRatingHard, api.CardRatingGood, api.CardRatingHard} {
		postReview(student, newReview(cardID, rating, server.Now().Add(time.Duration(index-6)*day)))
	}
}

func listSchedules(student *apptest.Client) []api.CardSchedule {
	return apptest.Decode[api.CardSchedulePage](student.Get("/card-schedules")).Items
}

func getHome(student *apptest.Client) api.Home {
	return apptest.Decode[api.Home](student.Get("/home"))
}
