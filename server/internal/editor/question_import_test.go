package editor_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/content/contenttest"
)

func TestFrenchHeadersAndValuesAreRead(t *testing.T) {
	f := newFixture(t)

	f.importFile("kind=questions", "Identifiant;Examen;Thème;Énoncé;A;B;C;D;Bonne réponse;Explication;Difficulté;Statut\n"+
		"q;cfa;Obligations;Stem;a;b;c;d;c;Car.;difficile;Publié\n")

	item := f.getItem("q")
	assert.Equal(t, []any{"fixedIncome", api.QuestionItemStatePublished, 2, 3},
		[]any{item.Part, item.State, item.Prompts[0].CorrectIndex, item.Prompts[0].Difficulty})
}

func TestDryRunCountsAndStoresNothing(t *testing.T) {
	f := newFixture(t)

	report := f.importFile("kind=questions&dryRun=true", questionHeader+"\nq,TOEIC,5,Stem,a,b,c,d,A,Car.\n")

	assert.Equal(t, []int{1, 0, 0, 0}, listCounts(report))
	assert.Zero(t, f.CountRows("questions"))
}

func TestOneInvalidRowRejectsTheFile(t *testing.T) {
	f := newFixture(t)
	file := questionHeader + "\nq1,TOEIC,5,Stem,a,b,c,d,A,Car.\nq2,TOEIC,5,Stem,a,b,c,d,2,Car.\n"

	f.editor.Upload("/imports?kind=questions", "file", []byte(file)).RequireProblem(http.StatusUnprocessableEntity, "importRejected")

	assert.Zero(t, f.CountRows("questions"))
}

func TestQuestionErrorsNameRowColumnAndCause(t *testing.T) {
	f := newFixture(t)

	report := f.importFile("kind=questions&dryRun=true", questionHeader+",group,passage,status,imageUrl\n"+
		"q1,TOEIC,5,Stem,a,b,c,d,E,Car.\n"+
		"q2,TOEIC,9,Stem,a,b,c,d,A,Car.\n"+
		"q1,TOEIC,5,Stem,a,b,c,d,A,Car.\n"+
		"q3,TOEIC,7,Stem,a,b,c,d,A,Car.,g,Text\n"+
		"q4,TOEIC,7,Stem,a,b,b,d,A,Car.,g,Other text\n"+
		"q5,TOEIC,6,Stem,a,b,c,d,A,Car.,h,Text,published\n"+
		"q6,TOEIC,1,,a,b,c,d,A,Car.,,,,https://example.com/a.png\n")

	assert.Equal(t, []string{
		"2 correct invalid", "3 part invalid", "4 externalId duplicateRow", "6 passage groupConflict", "6 optionC duplicate",
		"7 group groupSize", "8 imageUrl unknownMedia",
	}, listErrors(report))
}

func TestI4QuestionFileWithoutIDsReimportsUnchanged(t *testing.T) {
	f := newFixture(t)
	template := f.download("/imports/template?kind=questions")
	require.Equal(t, []int{4, 0, 0, 0}, listCounts(f.importFile("kind=questions", template)))

	assert.Equal(t, []int{0, 0, 4, 0}, listCounts(f.importFile("kind=questions", template)))
	assert.Equal(t, 1, f.CountRows("question_groups"))
}

func TestAbsentColumnsKeepStoredValues(t *testing.T) {
	f := newFixture(t)
	question := contenttest.NewQuestion("q", content.ExamCFA, "equity")
	question.Passage, question.Difficulty, question.TemplateID = "Exhibit", 3, "template"
	f.storeBatch(content.Batch{Questions: []content.QuestionInput{question}})

	report := f.importFile("kind=questions", questionHeader+"\nq,CFA,equity,Stem of q,One,Two,Three,Four,A,Explanation of q\n")

	assert.Equal(t, []int{0, 0, 1, 0}, listCounts(report))
}

func TestFileWithPartOfAStoredGroupIsRefused(t *testing.T) {
	f := newFixture(t)
	f.storeBatch(content.Batch{Groups: []content.GroupInput{contenttest.NewGroup("g", "7", 3)}})

	report := f.importFile("kind=questions&dryRun=true", questionHeader+",group\ng-1,TOEIC,7,S,a,b,c,d,A,Car.,g\ng-2,TOEIC,7,T,a,b,c,d,A,Car.,g\n")

	assert.Equal(t, []string{"2 group groupIncomplete"}, listErrors(report))
}

func TestI5ExportedFormulaIsTextAndReimportsUnchanged(t *testing.T) {
	f := newFixture(t)
	f.create("/questions", newItem("5", "draft", newPrompt("=1+1")))

	export := f.download("/exports?kind=questions&language=en")

	assert.Contains(t, export, ",'=1+1,")
	assert.Equal(t, []int{0, 0, 1, 0}, listCounts(f.importFile("kind=questions", export)))
}

func TestEveryPartExportsAndImportsUnchanged(t *testing.T) {
	f := newFixture(t)
	var batch content.Batch
	for _, part := range []string{"1", "2", "5"} {
		batch.Questions = append(batch.Questions, contenttest.NewQuestion("q"+part, content.ExamTOEIC, part))
	}
	for part, questionCount := range map[string]int{"3": 3, "4": 3, "6": 4, "7": 2} {
		batch.Groups = append(batch.Groups, contenttest.NewGroup("g"+part, part, questionCount))
	}
	f.storeBatch(batch)

	report := f.importFile("kind=questions", f.download("/exports?kind=questions"))

	assert.Equal(t, []int{0, 0, 15, 0}, listCounts(report))
}

const offerFile = "Titre;Métier;Entreprise;Ville;Contrat;Description;Date de début\n" +
	"Analyste junior;Finance;Orvelle;Lyon;Stage;Une description assez longue.;03/02/2027\n"

func TestFrenchOfferFilePublishesItsOffers(t *testing.T) {
	f := newFixture(t)

	f.importFile("kind=offers", offerFile)

	assert.Contains(t, f.download("/exports?kind=offers&language=en"), "Lyon,internship,Une description assez longue.,,,onSite,2027-02-03")
}

func TestOffersReimportUnchanged(t *testing.T) {
	f := newFixture(t)
	f.importFile("kind=offers", offerFile)

	assert.Equal(t, []int{0, 0, 1, 0}, listCounts(f.importFile("kind=offers", offerFile)))
	assert.Equal(t, []int{0, 0, 1, 0}, listCounts(f.importFile("kind=offers", f.download("/exports?kind=offers"))))
}

func TestOfferErrorsNameRowColumnAndCause(t *testing.T) {
	report := newFixture(t).importFile("kind=offers&dryRun=true", offerFile+"Vendeur;Vente;Brumel;Lille;Intérim;Court;demain\n")

	assert.Equal(t, []string{"3 Date de début invalidDate", "3 Description tooShort", "3 Contrat invalid"}, listErrors(report))
	assert.Equal(t, new(10), report.Errors[1].Limit)
}

func TestEveryTemplateImports(t *testing.T) {
	f := newFixture(t)
	deckID := f.createDeck()
	for _, query := range []string{"kind=cards", "kind=offers", "kind=questions&language=en"} {
		report := f.importFile(query+"&deckId="+deckID.String(), f.download("/imports/template?"+query))
		assert.Equal(t, report.RowCount, report.CreatedCount, query)
	}
}
