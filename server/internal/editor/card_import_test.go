package editor_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
)

func TestI1FrenchExcelCSVGivesOneCard(t *testing.T) {
	f := newFixture(t)
	deckID := f.createDeck()

	f.importCards(deckID, "recto;verso\r\ntaux r\xe9el;3,5 %\r\n")

	assert.Equal(t, []string{"taux réel|3,5 %"}, f.listCards(deckID))
}

func TestI2AccentAfter4KBIsIntact(t *testing.T) {
	f := newFixture(t)
	deckID := f.createDeck()
	file := "front,back\n"
	for index := range 100 {
		file += fmt.Sprintf("the meaning of the word %d,it is one of the things that they said\n", index)
	}

	f.importCards(deckID, file+"coffee,café\n")

	assert.Equal(t, "coffee|café", f.listCards(deckID)[100])
}

func TestI3UntidySheetGivesTheCardsOfTheCleanFile(t *testing.T) {
	f := newFixture(t)
	deckID := f.createDeck()

	report := f.importCards(deckID, "Vocabulaire, semaine 3;;\n\n VERSO ;Notes;Recto\nfacture;à revoir;invoice\n;;\n\nembaucher;;hire\n")

	assert.Equal(t, []string{"invoice|facture", "hire|embaucher"}, f.listCards(deckID))
	assert.Equal(t, []string{"Notes"}, report.IgnoredColumns)
}

func TestI4ReimportKeepsCardsAndProgress(t *testing.T) {
	f := newFixture(t)
	deckID, student := f.createDeck(), f.NewStudent()
	const file = "front,back\nbank,banque\nbank,rive\n"
	f.importCards(deckID, file)
	cardID := apptest.Decode[api.CardPage](student.Get("/decks/" + deckID.String() + "/cards")).Items[0].ID
	student.Post("/card-reviews", apptest.Object{"cardId": cardID, "rating": "good", "reviewedAt": f.Now()}).RequireSuccess()

	report := f.importCards(deckID, file)

	assert.Equal(t, []int{0, 0, 2, 0}, listCounts(report))
	assert.Equal(t, 1, f.CountRows("card_schedules"))
}

func TestRowWithoutIDUpdatesTheCardWithItsFront(t *testing.T) {
	f := newFixture(t)
	deckID := f.createDeck()
	f.create("/decks/"+deckID.String()+"/cards", apptest.Object{"front": "hire", "back": "louer"})

	f.importCards(deckID, "front,back\nhire,embaucher\n")

	assert.Equal(t, []string{"hire|embaucher"}, f.listCards(deckID))
}

func TestTheSameIDInTwoDecksGivesTwoCards(t *testing.T) {
	f := newFixture(t)
	firstDeckID := f.createDeck()
	f.importCards(firstDeckID, "id,front,back\n1,a,b\n")

	f.importCards(f.createDeck(), "id,front,back\n1,c,d\n")

	assert.Equal(t, []string{"a|b"}, f.listCards(firstDeckID))
}

func TestAnkiGUIDIdentifiesACard(t *testing.T) {
	f := newFixture(t)
	deckID := f.createDeck()
	const directives = "#separator:tab\n#html:true\n#guid column:1\n"
	f.importCards(deckID, directives+"x7$Q\thire\tlouer\n")

	f.importCards(deckID, directives+"x7$Q\tto hire\tembaucher\n")

	assert.Equal(t, []string{"to hire|embaucher"}, f.listCards(deckID))
}

func TestCardErrorsNameRowColumnAndCause(t *testing.T) {
	f := newFixture(t)
	file := "Recto,Verso\na,\nrate,3,5 %\nb,c\nb,c\nd,#NOM?\ne," + strings.Repeat("x", 2001)

	report := f.importFile("kind=cards&dryRun=true&deckId="+f.createDeck().String(), file)

	assert.Equal(t, []string{"2 Verso required", "3  extraCells", "5  duplicateRow", "6 Verso formulaError", "7 Verso tooLong"}, listErrors(report))
	assert.Equal(t, new(2000), report.Errors[4].Limit)
}

func TestReportListsTheFirst100Errors(t *testing.T) {
	f := newFixture(t)

	report := f.importFile("kind=cards&dryRun=true&deckId="+f.createDeck().String(), "front,back\n"+strings.Repeat(",b\n", 150))

	assert.Equal(t, []int{150, 100, 101}, []int{report.ErrorCount, len(report.Errors), report.Errors[99].Row})
}

func TestCardExportImportsUnchanged(t *testing.T) {
	f := newFixture(t)
	deckID := f.createDeck()
	f.create("/decks/"+deckID.String()+"/cards", apptest.Object{"front": "-ing", "back": "a;\"b\"\nc"})
	f.importCards(deckID, "id,front,back\n1,été,summer\n")

	report := f.importCards(deckID, f.download("/exports?kind=cards&deckId="+deckID.String()))

	assert.Equal(t, []int{0, 0, 2, 0}, listCounts(report))
}

func TestCardImportNeedsADeck(t *testing.T) {
	newFixture(t).editor.Upload("/imports?kind=cards", "file", []byte("front,back\na,b")).RequireProblem(http.StatusUnprocessableEntity, "validationFailed")
}

func TestAutocorrectedFrontMatchesItsCard(t *testing.T) {
	f := newFixture(t)
	deckID := f.createDeck()
	f.importCards(deckID, "front,back\nl'an prochain,next year\n")

	report := f.importCards(deckID, "front,back\nl’an\u00a0prochain,next year\n")

	assert.Equal(t, []int{0, 1, 0, 0}, listCounts(report))
}
