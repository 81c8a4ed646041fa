package cv_test

import (
	"net/http"
	"slices"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/cv"
	"jalon.app/server/internal/cv/cvtest"
)

func newUpdate(title string, baseVersion int, editSessionID *uuid.UUID) api.CvUpdate {
	content := cvtest.NewMinimalContent()
	return api.CvUpdate{
		Title: title, TemplateID: content.TemplateID, Language: content.Language, Identity: content.Identity, Sections: content.Sections,
		BaseVersion: baseVersion, EditSessionID: editSessionID,
	}
}

func TestNewAccountHasNoCV(t *testing.T) {
	assert.JSONEq(t, `{"items": []}`, string(apptest.NewServer(t).NewStudent().Get("/cvs").Body))
}

func TestListStartsWithTheLastSavedCV(t *testing.T) {
	server := apptest.NewServer(t)
	student := server.NewStudent()
	first := createCV(student, cvtest.NewMinimalContent())
	second := createCV(student, cvtest.NewTypicalContent())
	server.Clock.Advance(time.Minute)
	student.Put(getPath(first), newUpdate("Renamed", 1, nil)).RequireSuccess()

	items := apptest.Decode[api.CvList](student.Get("/cvs")).Items

	require.Len(t, items, 2)
	assert.Equal(t, "Renamed", items[0].Title)
	assert.Equal(t, second.Sections, items[1].Sections)
}

func TestQueuedSavesOfOneEditSessionDoNotConflict(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()
	path, session := getPath(createCV(student, cvtest.NewMinimalContent())), new(uuid.New())
	student.Put(path, newUpdate("First", 1, session)).RequireSuccess()

	saved := apptest.Decode[api.Cv](student.Put(path, newUpdate("Second", 1, session)))

	assert.Equal(t, 3, saved.Version)
}

func TestStaleSaveIsRefusedAfterAnotherDeviceSaved(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()
	path, phoneSession := getPath(createCV(student, cvtest.NewMinimalContent())), new(uuid.New())
	student.Put(path, newUpdate("Phone", 1, phoneSession)).RequireSuccess()
	student.Put(path, newUpdate("Tablet", 2, new(uuid.New()))).RequireSuccess()

	student.Put(path, newUpdate("Phone again", 1, phoneSession)).RequireProblem(http.StatusConflict, "cvConflict")

	assert.Equal(t, "Tablet", apptest.Decode[api.Cv](student.Get(path)).Title)
}

func TestOnlyOneOfConcurrentSavesIsAccepted(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()
	path := getPath(createCV(student, cvtest.NewMinimalContent()))
	var acceptedCount atomic.Int32

	apptest.RunInParallel(5, func(int) {
		if student.Put(path, newUpdate("Concurrent", 1, nil)).Status == http.StatusOK {
			acceptedCount.Add(1)
		}
	})

	assert.EqualValues(t, 1, acceptedCount.Load())
}

func TestSavePublishesTheListTopic(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()
	socket := student.OpenSocket()

	createCV(student, cvtest.NewMinimalContent())

	assert.Equal(t, "cvs", socket.ReadTopic())
}

func TestConcurrentCreationsStopAtTwentyCVs(t *testing.T) {
	server := apptest.NewServer(t)
	student := server.NewStudent()

	apptest.RunInParallel(24, func(int) { student.Post("/cvs", cvtest.NewMinimalContent()) })

	assert.Equal(t, 20, server.CountRows("cvs"))
	student.Post("/cvs", cvtest.NewMinimalContent()).RequireProblem(http.StatusUnprocessableEntity, "cvLimitReached")
}

func TestDeletionCanBeRepeated(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()
	path := getPath(createCV(student, cvtest.NewMinimalContent()))

	student.Delete(path).RequireSuccess()
	student.Delete(path).RequireSuccess()

	student.Get(path).RequireProblem(http.StatusNotFound, "notFound")
}

func TestNoOtherAccountReachesACVOrItsPDF(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewStudent()
	stored := createCV(owner, cvtest.NewMinimalContent())

	for _, role := range []api.Role{api.RoleStudent, api.RoleRecruiter, api.RoleEditor} {
		other := server.NewUser(role)
		other.Get(getPath(stored)).RequireProblem(http.StatusNotFound, "notFound")
		other.Get(*stored.PdfURL).RequireProblem(http.StatusNotFound, "notFound")
		other.Put(getPath(stored), newUpdate("Other", 1, nil)).RequireProblem(http.StatusNotFound, "notFound")
		other.Delete(getPath(stored))
		assert.Empty(t, apptest.Decode[api.CvList](other.Get("/cvs")).Items)
	}

	server.NewClient("").Get(*stored.PdfURL).RequireProblem(http.StatusUnauthorized, "unauthenticated")
	assert.Equal(t, 1, apptest.Decode[api.Cv](owner.Get(getPath(stored))).Version)
}

func TestInvalidContentIsRefusedWithItsField(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()
	setItem := func(item api.CvItem) func(*api.CvContent) {
		return func(content *api.CvContent) { content.Sections[0].Items[0] = item }
	}
	for name, testCase := range map[string]struct {
		change        func(*api.CvContent)
		expectedField string
	}{
		"51 entries":        {func(content *api.CvContent) { content.Sections[0].Items = slices.Repeat(content.Sections[0].Items, 51) }, "sections.0.items"},
		"2,001 characters":  {setItem(api.CvItem{Title: "é", Description: strings.Repeat("é", 2000)}), "sections.0.items.0"},
		"end before start":  {setItem(api.CvItem{Title: "Master", StartDate: "2026-04", EndDate: "2026-03"}), "sections.0.items.0"},
		"month 13":          {setItem(api.CvItem{Title: "Master", StartDate: "2026-13"}), "sections.0.items.0.startDate"},
		"level on a degree": {setItem(api.CvItem{Title: "Master", Level: new(api.CvLanguageLevelB1)}), "sections.0.items.0"},
		"repeated section":  {func(content *api.CvContent) { content.Sections[1].Type = api.CvSectionTypeEducation }, "sections.1.type"},
		"malformed e-mail":  {func(content *api.CvContent) { content.Identity.Email = "ines" }, "identity.email"},
		"link without http": {func(content *api.CvContent) { content.Identity.Links = []string{"ftp://example.com"} }, "identity.links.0"},
	} {
		content := cvtest.NewMinimalContent()
		testCase.change(&content)

		refusal := student.Post("/cvs", content).RequireProblem(http.StatusUnprocessableEntity, "validationFailed")

		assert.Equal(t, testCase.expectedField, (*refusal.Errors)[0].Field, name)
	}
}

func TestIncompleteCVIsNotDrawn(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()
	withoutEmail, withoutEducation := cvtest.NewMinimalContent(), cvtest.NewMinimalContent()
	withoutEmail.Identity.Email = ""
	withoutEducation.Sections[0].Items = []api.CvItem{}

	for expectedSection, content := range map[string]api.CvContent{"identity": withoutEmail, "education": withoutEducation} {
		refusal := student.Get(getPath(createCV(student, content))+"/pdf").RequireProblem(http.StatusUnprocessableEntity, "cvIncomplete")

		assert.Equal(t, expectedSection, (*refusal.Parameters)["missingSection"])
	}
}

func TestC3EmojiIsNamedBeforeItIsOmitted(t *testing.T) {
	server := apptest.NewServer(t)
	student := server.NewStudent()
	content := cvtest.NewMinimalContent()
	content.Identity.Summary = "Nguyễn 🚀 Łódź🚀, 王"
	stored := createCV(student, content)

	refusal := student.Get(*stored.PdfURL).RequireProblem(http.StatusUnprocessableEntity, "cvUnsupportedCharacters")
	_, err := server.CVs.RenderPDF(t.Context(), student.User.ID, stored.ID)
	accepted := student.Get(*stored.PdfURL + "?omitUnsupportedCharacters=true").RequireSuccess()

	assert.Equal(t, "🚀 王", (*refusal.Parameters)["characters"])
	assert.ErrorIs(t, err, cv.ErrUnsupportedCharacters)
	assert.Contains(t, writePDF(t, accepted.Body).extractText(), "Nguyễn Łódź, Formation")
}

func TestListSkillsSplitsGroupsAndRemovesDuplicates(t *testing.T) {
	server := apptest.NewServer(t)
	student := server.NewStudent()
	content := cvtest.NewMinimalContent()
	content.Sections[1] = api.CvSection{Type: api.CvSectionTypeSkills, Items: []api.CvItem{{Title: "Outils", Description: "Excel, Power BI"}, {Title: "excel"}, {Title: "SQL"}}}
	createCV(student, content)

	skills, err := server.CVs.ListSkills(t.Context(), student.User.ID)

	require.NoError(t, err)
	assert.Equal(t, []string{"Excel", "Power BI", "SQL"}, skills)
}
