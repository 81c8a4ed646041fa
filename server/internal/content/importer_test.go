package content_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/content/contenttest"
)

type fixture struct {
	*apptest.Server
	content.Importer
	t testing.TB
}

func newFixture(t testing.TB) fixture {
	server := apptest.NewServer(t)
	return fixture{Server: server, Importer: content.Importer{DB: server.DB}, t: t}
}

func (f fixture) mustImport(batch content.Batch) content.Result {
	f.t.Helper()
	result, err := f.Import(f.t.Context(), batch)
	require.NoError(f.t, err)
	return result
}

func (f fixture) importQuestion(question content.QuestionInput) content.Result {
	return f.mustImport(content.Batch{Questions: []content.QuestionInput{question}})
}

func (f fixture) importGroup(group content.GroupInput) content.Result {
	return f.mustImport(content.Batch{Groups: []content.GroupInput{group}})
}

func (f fixture) findQuestion(externalID string) content.Question {
	f.t.Helper()
	var question content.Question
	require.NoError(f.t, f.Query().Take(&question, "external_id = ?", externalID).Error)
	return question
}

func (f fixture) listRevisions(externalID string) []content.QuestionRevision {
	f.t.Helper()
	var revisions []content.QuestionRevision
	require.NoError(f.t, f.Query().Order("revision").Find(&revisions, "question_id = ?", f.findQuestion(externalID).ID).Error)
	return revisions
}

func (f fixture) requireItemError(batch content.Batch) content.ItemError {
	f.t.Helper()
	_, err := f.Import(f.t.Context(), batch)
	var errs content.ValidationErrors
	require.ErrorAs(f.t, err, &errs)
	require.Len(f.t, errs, 1)
	return errs[0]
}

func newEthicsQuestion(externalID string) content.QuestionInput {
	return contenttest.NewQuestion(externalID, content.ExamCFA, "ethics")
}

func TestReimportLeavesAnUnchangedQuestionUntouched(t *testing.T) {
	f := newFixture(t)
	f.importQuestion(newEthicsQuestion("q"))
	expected := f.findQuestion("q")

	result := f.importQuestion(newEthicsQuestion("q"))

	assert.Equal(t, content.Counts{Unchanged: 1}, result.Questions)
	assert.Equal(t, expected, f.findQuestion("q"))
}

func TestCorrectionAddsARevisionAndKeepsTheEarlierOne(t *testing.T) {
	f := newFixture(t)
	question := newEthicsQuestion("q")
	f.importQuestion(question)

	question.CorrectIndex = 2
	result := f.importQuestion(question)

	assert.Equal(t, content.Counts{Updated: 1}, result.Questions)
	assert.Equal(t, 2, f.findQuestion("q").Revision)
	revisions := f.listRevisions("q")
	require.Len(t, revisions, 2)
	assert.Equal(t, []int{0, 2}, []int{revisions[0].CorrectIndex, revisions[1].CorrectIndex})
}

func TestChangedPassageRevisesTheQuestionsOfItsGroup(t *testing.T) {
	f := newFixture(t)
	group := contenttest.NewGroup("g", "7", 2)
	f.importGroup(group)

	group.Passage = "Corrected"
	f.importGroup(group)

	revisions := f.listRevisions("g-2")
	require.Len(t, revisions, 2)
	assert.Equal(t, []string{"Passage of g", "Corrected"}, []string{revisions[0].Passage, revisions[1].Passage})
}

func TestQuestionRemovedFromItsGroupBecomesADraft(t *testing.T) {
	f := newFixture(t)
	f.importGroup(contenttest.NewGroup("g", "7", 3))

	f.importGroup(contenttest.NewGroup("g", "7", 2))

	removed := f.findQuestion("g-3")
	assert.Equal(t, content.StatusDraft, removed.Status)
	assert.Nil(t, removed.GroupID)
}

func TestImportRefusesToTakeAQuestionOutOfItsGroup(t *testing.T) {
	f := newFixture(t)
	f.importGroup(contenttest.NewGroup("g", "7", 2))

	actual := f.requireItemError(content.Batch{Questions: []content.QuestionInput{newEthicsQuestion("g-1")}})

	assert.EqualError(t, actual, `question g-1: externalId "g-1" is a question of group g`)
}

func TestOneInvalidItemStoresNothing(t *testing.T) {
	f := newFixture(t)
	invalid := newEthicsQuestion("invalid")
	invalid.Explanation = ""

	actual := f.requireItemError(content.Batch{Questions: []content.QuestionInput{newEthicsQuestion("valid"), invalid}})

	assert.Equal(t, 1, actual.Index)
	assert.Zero(t, f.CountRows("questions"))
}

func TestDryRunCountsWithoutStoring(t *testing.T) {
	f := newFixture(t)

	result, err := f.DryRun(t.Context(), content.Batch{Questions: []content.QuestionInput{newEthicsQuestion("q")}})

	require.NoError(t, err)
	assert.Equal(t, content.Counts{Created: 1}, result.Questions)
	assert.Zero(t, f.CountRows("questions"))
}

func TestParallelImportsOfOneQuestionCreateItOnce(t *testing.T) {
	f := newFixture(t)
	createdCounts := make([]int, 4)

	apptest.RunInParallel(4, func(index int) {
		createdCounts[index] = f.importQuestion(newEthicsQuestion("q")).Questions.Created
	})

	assert.ElementsMatch(t, []int{1, 0, 0, 0}, createdCounts)
}

func TestSetStatusAppliesToTheWholeGroupWithoutARevision(t *testing.T) {
	f := newFixture(t)
	f.importGroup(contenttest.NewGroup("g", "3", 3))

	_, err := f.SetStatus(t.Context(), []uuid.UUID{f.findQuestion("g-1").ID}, content.StatusDraft)

	require.NoError(t, err)
	assert.Equal(t, content.StatusDraft, f.findQuestion("g-3").Status)
	assert.Equal(t, 1, f.findQuestion("g-3").Revision)
}

func TestSetStatusRefusesToPublishAnIncompleteGroup(t *testing.T) {
	f := newFixture(t)
	group := contenttest.NewGroup("g", "3", 2)
	group.Status = content.StatusDraft
	f.importGroup(group)

	_, err := f.SetStatus(t.Context(), []uuid.UUID{f.findQuestion("g-1").ID}, content.StatusPublished)

	assert.EqualError(t, err, "group g: questions has 2 items; part 3 takes at least 3 and at most 3")
}

func newDeckBatch(cardExternalIDs ...string) content.Batch {
	batch := content.Batch{
		Subjects: []content.SubjectInput{{ExternalID: "s", Name: "Droit", Icon: "scale"}},
		Decks:    []content.DeckInput{{ExternalID: "d", SubjectID: content.DeriveID(content.KindSubject, "s"), Title: "Contrats"}},
	}
	for _, externalID := range cardExternalIDs {
		batch.Cards = append(batch.Cards, content.CardInput{
			ExternalID: externalID, DeckID: content.DeriveID(content.KindDeck, "d"), Front: "Recto", Back: "Verso",
		})
	}
	return batch
}

func TestNewCardsAreAppendedAndStoredCardsKeepTheirPosition(t *testing.T) {
	f := newFixture(t)
	f.mustImport(newDeckBatch("a", "b"))

	f.mustImport(newDeckBatch("c", "a"))

	var actual []string
	require.NoError(t, f.Query().Model(&content.Card{}).Order("position").Pluck("external_id", &actual).Error)
	assert.Equal(t, []string{"a", "b", "c"}, actual)
}

func TestImportCannotAddACardToAPrivateDeck(t *testing.T) {
	f := newFixture(t)
	deck := content.Deck{ID: uuid.New(), OwnerID: &f.NewStudent().User.ID, Title: "Mes erreurs"}
	require.NoError(t, f.Query().Create(&deck).Error)

	actual := f.requireItemError(content.Batch{Cards: []content.CardInput{{ExternalID: "c", DeckID: deck.ID, Front: "a", Back: "b"}}})

	assert.Equal(t, "deckId", actual.Field)
	assert.Equal(t, content.CodeNotFound, actual.Code)
}

func TestStatsSeparateAuthoredQuestionsFromVariants(t *testing.T) {
	f := newFixture(t)
	first, second, draft := newEthicsQuestion("t-v1"), newEthicsQuestion("t-v2"), newEthicsQuestion("draft")
	first.TemplateID, second.TemplateID, draft.Status = "t", "t", content.StatusDraft
	group := contenttest.NewGroup("g", "3", 3)
	group.AudioDurationMs = 1_800_000
	f.mustImport(content.Batch{Questions: []content.QuestionInput{first, second, draft}, Groups: []content.GroupInput{group}})

	stats, err := content.ComputeStats(t.Context(), f.DB)

	require.NoError(t, err)
	assert.Equal(t, content.QuestionCounts{QuestionCount: 5, AuthoredQuestionCount: 3, QuestionTemplateCount: 1}, stats.QuestionCounts)
	assert.Equal(t, 0.5, stats.AudioHours)
	assert.Len(t, stats.Parts, 2)
}

func BenchmarkImport30000Questions(b *testing.B) {
	var batch content.Batch
	for index := range 7500 {
		batch.Questions = append(batch.Questions, newEthicsQuestion(fmt.Sprint("q", index)))
		batch.Groups = append(batch.Groups, contenttest.NewGroup(fmt.Sprint("g", index), "3", 3))
	}
	f := newFixture(b)
	for b.Loop() {
		f.mustImport(batch)
		b.StopTimer()
		require.NoError(b, f.Query().Exec("TRUNCATE question_groups CASCADE").Error)
		b.StartTimer()
	}
}
