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
	"jalon.app/server/internal/cv/cvtest"
)

var templateIDs = []api.CvTemplateID{api.CvTemplateIDClassic, api.CvTemplateIDModern, api.CvTemplateIDCompact}

func formatBullet(jobIndex, bulletIndex int) string {
	return fmt.Sprintf("Mission %02d-%d : analyse des écarts budgétaires de douze boutiques, préparation du comité mensuel et présentation des recommandations à la direction financière.", jobIndex, bulletIndex)
}

func newLongContent(jobCount, bulletCount int) api.CvContent {
	content := cvtest.NewTypicalContent()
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
