// Package cvtest builds CVs for tests and benchmarks.
package cvtest

import "jalon.app/server/internal/api"

// NewMinimalContent returns the smallest CV that can be exported.
func NewMinimalContent() api.CvContent {
	return api.CvContent{
		Title: "CV Stage finance", TemplateID: api.CvTemplateIDModern, Language: api.LanguageFr,
		Identity: api.CvIdentity{FullName: "Inès Marchal", Email: "ines.marchal@example.com"},
		Sections: []api.CvSection{
			{Type: api.CvSectionTypeEducation, Items: []api.CvItem{{Title: "Master Finance"}}},
			{Type: api.CvSectionTypeExperience, Items: []api.CvItem{}},
		},
	}
}

// NewTypicalContent returns a full one-page CV without a photo.
func NewTypicalContent() api.CvContent {
	content := NewMinimalContent()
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
