package cv_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/cv/cvtest"
)

func TestEveryFieldIsExtractedOnceInReadingOrder(t *testing.T) {
	runForEachTemplate(t, func(t *testing.T, templateID api.CvTemplateID) {
		formatEntry := func(title, period, subtitle string) string {
			if templateID == api.CvTemplateIDCompact {
				return title + ", " + subtitle + " " + period
			}
			return title + " " + period + " " + subtitle
		}
		formatHeading, separator := strings.ToUpper, " | "
		if templateID == api.CvTemplateIDModern {
			formatHeading, separator = strings.Clone, " · "
		}
		content := cvtest.NewTypicalContent()
		expected := []string{
			"Inès Marchal Étudiante en finance d’entreprise",
			strings.Join([]string{"Lyon", "06 39 98 42 17", "ines.marchal@example.com", "example.com/in/ines"}, separator),
			formatHeading("Profil"), content.Identity.Summary,
			formatHeading("Formation"),
			formatEntry("Master Finance d’entreprise", "2026 – 2028", "Institut Valmont de management, Lyon"),
			"• Évaluation d’entreprise, consolidation, modélisation financière",
			formatEntry("Licence Économie et gestion, mention bien", "2023 – 2026", "Université des Deux-Rives, Grenoble"),
			"• Semestre d’échange à Dublin, cours suivis en anglais",
			formatHeading("Expérience"),
			formatEntry("Trésorière (bénévolat)", "Depuis sept. 2024", "Association Campus Tremplin, Grenoble"),
			"• Gestion d’un budget annuel de 38 000 € et d’une équipe de 4 bénévoles • Négociation de 6 partenariats",
			formatEntry("Assistante contrôle de gestion (stage)", "Avril – août 2026", "Maison Brumel, Lyon"),
			"• Automatisation du reporting de 12 boutiques : clôture ramenée de 5 à 3 jours",
			"• Analyse des écarts d’un budget de 2,4 M€ pour la direction financière",
			formatEntry("Conseillère de vente (job étudiant)", "Sept. 2023 – juin 2025", "Librairie des Trois Quais, Grenoble"),
			"• Conseil à la clientèle et tenue de caisse, 12 heures par semaine",
			formatHeading("Compétences"),
			"Finance : analyse financière, budget, reporting, évaluation par les flux Outils : Excel avancé, Power BI, SQL, bases de Python",
			formatHeading("Langues"),
			"Français : langue maternelle Anglais : B1, TOEIC 690 (mars 2025), score TOEIC estimé à 745 en examen blanc Espagnol : A2",
			formatHeading("Centres d’intérêt"), "Course à pied (semi-marathon), photographie argentique",
		}

		assert.Equal(t, []string{strings.Join(expected, " ")}, renderContent(t, content, templateID).extractPages())
	})
}

func TestEmptySectionsVanish(t *testing.T) {
	actual := renderContent(t, cvtest.NewMinimalContent(), api.CvTemplateIDModern).extractText()

	assert.Equal(t, "Inès Marchal ines.marchal@example.com Formation Master Finance", actual)
}

func TestSectionsPrintInTheirStoredOrder(t *testing.T) {
	content := cvtest.NewTypicalContent()
	content.Sections[0], content.Sections[1] = content.Sections[1], content.Sections[0]

	assert.Regexp(t, "Expérience Trésorière.* Formation Master", renderContent(t, content, api.CvTemplateIDModern).extractText())
}

func TestEnglishCVHasEnglishHeadingsAndDates(t *testing.T) {
	content := cvtest.NewTypicalContent()
	content.Language = api.LanguageEn

	actual := renderContent(t, content, api.CvTemplateIDModern).extractText()

	for _, expected := range []string{"Education Master", "Sep 2024 – present", "Apr – Aug 2026", "Anglais: B1, TOEIC 690 (Mar 2025), TOEIC practice test estimate of 745"} {
		assert.Contains(t, actual, expected)
	}
}

func TestC2LigaturePairsAreExtractedUnchanged(t *testing.T) {
	content := cvtest.NewMinimalContent()
	content.Identity.Summary = "finance, chiffre, flux"
	runForEachTemplate(t, func(t *testing.T, templateID api.CvTemplateID) {
		assert.Contains(t, renderContent(t, content, templateID).extractText(), "finance, chiffre, flux")
	})
}

func TestC3ExtendedLatinIsIntactInEveryStyle(t *testing.T) {
	const sample = "Œuvre, Łódź, Nguyễn, Ștefan, Işık, 15 €"
	content := cvtest.NewMinimalContent()
	content.Identity.FullName, content.Identity.Headline = sample, sample
	content.Sections[0].Items[0] = api.CvItem{Title: sample, Organization: sample, Description: sample}
	runForEachTemplate(t, func(t *testing.T, templateID api.CvTemplateID) {
		assert.Equal(t, 5, strings.Count(renderContent(t, content, templateID).extractText(), sample))
	})
}

func TestPastedTextIsNormalized(t *testing.T) {
	content := cvtest.NewMinimalContent()
	content.Identity.Summary = "\uFEFFe\u0301te\u0301\tcomp\u00ADta\u200Bble"

	assert.Contains(t, renderContent(t, content, api.CvTemplateIDModern).extractText(), "Profil été comptable")
}

func TestCharacterMissingFromTheTemplateFontUsesAnotherBundledFont(t *testing.T) {
	content := cvtest.NewMinimalContent()
	content.Identity.Summary = "Lyon → Paris"

	assert.Contains(t, renderContent(t, content, api.CvTemplateIDModern).extractText(), "Lyon → Paris")
}

func TestMetadataNamesTheStudent(t *testing.T) {
	file := renderContent(t, cvtest.NewMinimalContent(), api.CvTemplateIDClassic)

	information := file.runTool("pdfinfo", file.path)

	assert.Regexp(t, `Title: +CV – Inès Marchal\nAuthor: +Inès Marchal\n`, information)
}

func TestContactsAreClickable(t *testing.T) {
	file := renderContent(t, cvtest.NewTypicalContent(), api.CvTemplateIDCompact)

	links := file.runTool("pdfinfo", "-url", file.path)

	assert.Regexp(t, `(?s)tel:0639984217\n.*mailto:ines.marchal@example.com\n.*https://www.example.com/in/ines/\n`, links)
}
