// Package offertest creates offers for tests.
package offertest

import (
	"maps"
	"time"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/offer"
)

// NewInput returns the body of a valid internship in Lyon, with overrides applied.
func NewInput(overrides apptest.Object) apptest.Object {
	input := apptest.Object{
		"title": "Analyste financier junior", "profession": "Finance", "companyName": "Orvelle", "city": "Lyon",
		"contractType": "internship", "description": "Étude des comptes de PME sous Excel.",
	}
	maps.Copy(input, overrides)
	return input
}

// Submit creates a pending offer of recruiter.
func Submit(recruiter *apptest.Client, overrides apptest.Object) api.Offer {
	return apptest.Decode[api.Offer](recruiter.Post("/offers", NewInput(overrides)))
}

// Decide sends a new editor's decision on an offer.
func Decide(server *apptest.Server, id uuid.UUID, decision string) *apptest.Response {
	return server.NewUser(api.RoleEditor).Post("/moderation/decisions", apptest.Object{
		"targetType": "offer", "targetId": id, "decision": decision, "reason": "Rémunération absente",
	})
}

// Publish creates a published offer of recruiter, one second after the previous one.
func Publish(server *apptest.Server, recruiter *apptest.Client, overrides apptest.Object) api.Offer {
	server.Clock.Advance(time.Second)
	created := Submit(recruiter, overrides)
	Decide(server, created.ID, "publish").RequireSuccess()
	return created
}

// NewCVInput returns the body of a CV that can be exported.
func NewCVInput(skills ...string) apptest.Object {
	skillItems := []apptest.Object{}
	for _, skill := range skills {
		skillItems = append(skillItems, apptest.Object{"title": skill})
	}
	return apptest.Object{
		"title": "CV Stage", "templateId": "classic", "language": "fr",
		"identity": apptest.Object{"fullName": "Inès Marchal", "email": "ines@example.com"},
		"sections": []apptest.Object{
			{"type": "education", "items": []apptest.Object{{"title": "Master Finance"}}},
			{"type": "skills", "items": skillItems},
		},
	}
}

// NewImportedOffer returns a valid row of an import.
func NewImportedOffer(externalID, title string) offer.ImportedOffer {
	return offer.ImportedOffer{ExternalID: externalID, Input: api.OfferInput{
		Title: title, Profession: "Vente", CompanyName: new("Brumel"), City: "Lyon",
		ContractType: api.ContractTypeStudentJob, Description: "Conseil en boutique.",
	}}
}
