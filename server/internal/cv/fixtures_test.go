package cv_test

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/cv"
)

var templateIDs = []api.CvTemplateID{api.CvTemplateIDClassic, api.CvTemplateIDModern, api.CvTemplateIDCompact}

func newMinimalContent() api.CvContent {
	return api.CvContent{
		Title: "CV Stage finance", TemplateID: api.CvTemplateIDModern, Language: api.LanguageFr,
		Identity: api.CvIdentity{FullName: "Inès Marchal", Email: "ines.marchal@example.com"},
		Sections: []api.CvSection{
			{Type: api.CvSectionTypeEducation, Items: []api.CvItem{{Title: "Master Finance"}}},
			{Type: api.CvSectionTypeExperience, Items: []api.CvItem{}},
		},
	}
}

func newTypicalContent() api.CvContent {
	content := newMinimalContent()
	content.Identity.Headline = "Étudiante en finance d’entreprise"
	content.Identity.City, content.Identity.Phone = "Lyon", "06 39 98 42 17"
	content.Identity.Links = []string{"https://www.example.com/in/ines/"}
	content.Identity.Summary = "En master 1 de finance, je recherche un stage de six mois en analyse financière à partir de juillet 2027. " +
		"Une première expérience en contrôle de gestion m’a appris à fiabiliser un reporting et à le présenter clairement."
	content.Sections = []api.CvSection{
		{Type: api.CvSectionTypeEducation, Items: []api.CvItem{
			{Title: "Licence Économie et gestion, mention bien", Organization: "Université des Deux-Rives", City: "Grenoble", StartDate: "2023", EndDate: "2026", Description: "Semestre d’échange à Dublin, cours suivis en anglais"},
			{Title: "Master Finance d’entreprise", Organization: "Institut Valmont de management", City: "Lyon", StartDate: "2026", EndDate: "2028", Description: "Évaluation d’entreprise, consolidation, modélisation financière"},
		}},
		{Type: api.CvSectionTypeExperience, Items: []api.CvItem{
			{Title: "Conseillère de vente (job étudiant)", Organization: "Librairie des Trois Quais", City: "Grenoble", StartDate: "2023-09", EndDate: "2025-06", Description: "Conseil à la clientèle et tenue de caisse, 12 heures par semaine"},
			{Title: "Assistante contrôle de gestion (stage)", Organization: "Maison Brumel", City: "Lyon", StartDate: "2026-04", EndDate: "2026-08", Description: "- Automatisation du reporting de 12 boutiques : clôture ramenée de 5 à 3 jours\r\n\r\n• Analyse des écarts d’un budget de 2,4 M€ pour la direction financière"},
			{Title: "Trésorière (bénévolat)", Organization: "Association Campus Tremplin", City: "Grenoble", StartDate: "2024-09", IsCurrent: true, Description: "Gestion d’un budget annuel de 38\u202f000\u00a0€ et d’une équipe de 4 bénévoles\nNégociation de 6 partenariats"},
		}},
		{Type: api.CvSectionTypeSkills, Items: []api.CvItem{
			{Title: "Finance", Description: "analyse financière, budget, reporting, évaluation par les flux"},
			{Title: "Outils", Description: "Excel avancé, Power BI, SQL, bases de Python"},
		}},
		{Type: api.CvSectionTypeLanguages, Items: []api.CvItem{
			{Title: "Français", Level: new(api.CvLanguageLevelNative)},
			{Title: "Anglais", Level: new(api.CvLanguageLevelB1), EstimatedToeicScore: new(745), OfficialToeic: &api.CvOfficialScore{Score: 690, Date: "2025-03"}},
			{Title: "Espagnol", Level: new(api.CvLanguageLevelA2)},
		}},
		{Type: api.CvSectionTypeInterests, Items: []api.CvItem{{Title: "Course à pied (semi-marathon)"}, {Title: "photographie argentique"}}},
	}
	return content
}

func formatBullet(jobIndex, bulletIndex int) string {
	return fmt.Sprintf("Mission %02d-%d : analyse des écarts budgétaires de douze boutiques, préparation du comité mensuel et présentation des recommandations à la direction financière.", jobIndex, bulletIndex)
}

func newLongContent(jobCount, bulletCount int) api.CvContent {
	content := newTypicalContent()
	content.Sections[1].Items = nil
	for jobIndex := range jobCount {
		var bullets []string
		for bulletIndex := range bulletCount {
			bullets = append(bullets, formatBullet(jobIndex, bulletIndex))
		}
		content.Sections[1].Items = append(content.Sections[1].Items, api.CvItem{
			Title: fmt.Sprintf("Poste %02d", jobIndex), Organization: "Maison Brumel", StartDate: fmt.Sprint(2026 - jobIndex), Description: strings.Join(bullets, "\n"),
		})
	}
	return content
}

func createCV(client *apptest.Client, content api.CvContent) api.Cv {
	return apptest.Decode[api.Cv](client.Post("/cvs", content))
}

func getPath(stored api.Cv) string { return "/cvs/" + stored.ID.String() }

// pdfFile is a PDF on disk, read back with Poppler's tools.
type pdfFile struct {
	t    *testing.T
	path string
}

func writePDF(t *testing.T, content []byte) pdfFile {
	path := filepath.Join(t.TempDir(), "cv.pdf")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return pdfFile{t, path}
}

func renderContent(t *testing.T, content api.CvContent, templateID api.CvTemplateID) pdfFile {
	content.TemplateID = templateID
	result, err := cv.RenderContent(content)
	require.NoError(t, err)
	require.Empty(t, string(result.OmittedCharacters))
	return writePDF(t, result.Content)
}

func (f pdfFile) runTool(name string, arguments ...string) string {
	var diagnostics strings.Builder
	command := exec.CommandContext(f.t.Context(), name, arguments...)
	command.Stderr = &diagnostics
	output, err := command.Output()
	require.NoError(f.t, err, "%s, from poppler-utils, must be on PATH", name)
	require.Empty(f.t, diagnostics.String())
	return string(output)
}

// extractPages returns each page's text in content order, with single spaces between words.
func (f pdfFile) extractPages() []string {
	var pages []string
	for page := range strings.SplitSeq(strings.TrimSuffix(f.runTool("pdftotext", "-raw", f.path, "-"), "\f"), "\f") {
		pages = append(pages, strings.Join(strings.Fields(page), " "))
	}
	return pages
}

func (f pdfFile) extractText() string { return strings.Join(f.extractPages(), " ") }

func runForEachTemplate(t *testing.T, run func(t *testing.T, templateID api.CvTemplateID)) {
	for _, templateID := range templateIDs {
		t.Run(string(templateID), func(t *testing.T) { run(t, templateID) })
	}
}
