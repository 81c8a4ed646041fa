package main

import (
	"context"
	"fmt"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/app"
	"jalon.app/server/internal/cv"
	"jalon.app/server/internal/database"
)

// createDemoApplicants gives a CV to the student's test login and to the other applicants of the recruiter's offers.
func createDemoApplicants(ctx context.Context, application *app.App, logins testLogins) (student demoApplicant, others []demoApplicant, err error) {
	camille, err := createUser(ctx, application, "camille.nguyen@example.com", "Camille Nguyen", api.RoleStudent)
	if err != nil {
		return student, nil, err
	}
	var applicants []demoApplicant
	for _, user := range []*account.User{logins.student, logins.premium, camille} {
		created := newDemoCV(application, user)
		if err := application.DB.With(ctx).Create(&created).Error; err != nil {
			return student, nil, fmt.Errorf("seed CV of %s: %w", user.Email, err)
		}
		applicants = append(applicants, demoApplicant{userID: user.ID, cvID: created.ID})
	}
	return applicants[0], applicants[1:], nil
}

func newDemoCV(application *app.App, user *account.User) cv.CV {
	return cv.CV{
		ID: database.NewID(), UserID: user.ID, Title: "CV Stage finance", TemplateID: api.CvTemplateIDModern,
		Language: api.LanguageFr, Version: 1, UpdatedAt: application.Now(),
		Identity: api.CvIdentity{
			FullName: user.DisplayName, Email: user.Email, City: user.City, Headline: "Master en finance d’entreprise",
			Summary: "Après un premier stage en contrôle de gestion, je cherche une mission de six mois en analyse financière.",
		},
		Sections: []api.CvSection{
			{Type: api.CvSectionTypeEducation, Items: []api.CvItem{
				{Title: "Master Finance d’entreprise", Organization: "Institut Valmont", City: "Lyon", StartDate: "2026", IsCurrent: true},
				{Title: "Licence Économie et gestion", Organization: "Université des Deux Rives", City: "Grenoble", StartDate: "2023", EndDate: "2026"},
			}},
			{Type: api.CvSectionTypeExperience, Items: []api.CvItem{{
				Title: "Stage en contrôle de gestion", Organization: "Maison Brumel", City: "Lyon", StartDate: "2026-04", EndDate: "2026-08",
				Description: "Suivi mensuel des marges de douze boutiques\nConstruction d’un tableau de bord pour la direction",
			}}},
			{Type: api.CvSectionTypeSkills, Items: []api.CvItem{{Title: "Excel"}, {Title: "Power BI"}, {Title: "Analyse financière"}, {Title: "SQL"}}},
			{Type: api.CvSectionTypeLanguages, Items: []api.CvItem{{Title: "Anglais", Level: new(api.CvLanguageLevelB2)}}},
		},
	}
}
