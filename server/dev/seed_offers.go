package main

import (
	"context"
	_ "embed"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/app"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/offer"
)

//go:embed seed_offers.json
var demoOffersJSON []byte

// loginCompanyName is the company of the recruiter's test login.
const loginCompanyName = "Orvelle Finance"

// demoOffer is an entry of seed_offers.json, which lists the newest first. An empty Decision means publish.
type demoOffer struct {
	api.OfferInput
	StartsInMonths int
	Decision       string
	// StudentStatus is the status of the student test login's application, if there is one.
	StudentStatus api.ApplicationStatus
}

func seedOffers(ctx context.Context, application *app.App, logins testLogins) error {
	var demoOffers []demoOffer
	if err := json.Unmarshal(demoOffersJSON, &demoOffers); err != nil {
		return fmt.Errorf("parse seed_offers.json: %w", err)
	}
	agency, err := createUser(ctx, application, "agence@example.com", "Hugo Lemaire", api.RoleRecruiter)
	if err != nil {
		return err
	}
	student, others, err := createDemoApplicants(ctx, application, logins)
	if err != nil {
		return err
	}
	for index, demo := range demoOffers {
		owner := agency
		if *demo.CompanyName == loginCompanyName {
			owner = logins.recruiter
		}
		publishedAt := application.Now().Add(-time.Duration(2+index*11) * time.Hour)
		created, err := createDemoOffer(ctx, application, owner, demo, publishedAt)
		if err != nil {
			return fmt.Errorf("seed offer %q: %w", demo.Title, err)
		}
		if demo.StudentStatus == "" {
			continue
		}
		if err := student.sendApplication(ctx, application, created, demo.StudentStatus); err != nil {
			return err
		}
		if owner != logins.recruiter {
			continue
		}
		for _, other := range others {
			if err := other.sendApplication(ctx, application, created, api.ApplicationStatusSent); err != nil {
				return err
			}
		}
	}
	return nil
}

func createDemoOffer(ctx context.Context, application *app.App, owner *account.User, demo demoOffer, publishedAt time.Time) (offer.Offer, error) {
	if demo.StartsInMonths > 0 {
		demo.StartDate = &types.Date{Time: calendar.GetMonday(application.Now().AddDate(0, demo.StartsInMonths, 0))}
	}
	created, err := application.Offers.Create(ctx, owner, demo.OfferInput)
	if err != nil || demo.Decision == "wait" {
		return created, err
	}
	if demo.Decision == "reject" {
		err = offer.ModerationTarget{Offers: application.Offers}.ApplyDecision(ctx, created.ID, api.ModerationDecisionTypeReject,
			"Un stage de plus de deux mois doit indiquer sa gratification.")
	} else {
		created.CreatedAt, created.PublishedAt = publishedAt, &publishedAt
		err = application.Offers.Publish(ctx, created)
	}
	if err != nil {
		return created, err
	}
	return created, application.ModerationQueue.Remove(ctx, api.ModerationTargetTypeOffer, created.ID)
}

type demoApplicant struct {
	userID, cvID uuid.UUID
}

// sendApplication applies through the real rules, then dates the application an hour after the publication.
func (d demoApplicant) sendApplication(ctx context.Context, application *app.App, target offer.Offer, status api.ApplicationStatus) error {
	message := "Bonjour, mes premières expériences m’ont donné envie de rejoindre " + target.CompanyName + ". Je suis disponible pour un entretien dès la semaine prochaine."
	sent, err := application.Applications.Apply(ctx, d.userID, api.ApplicationInput{OfferID: target.ID, CvID: d.cvID, Message: &message})
	if err != nil {
		return fmt.Errorf("seed application to %q: %w", target.Title, err)
	}
	if _, err := application.Applications.SetStatus(ctx, target.RecruiterID, sent.ID, status); err != nil {
		return err
	}
	return application.DB.With(ctx).Model(&sent.Application).Update("created_at", target.PublishedAt.Add(time.Hour)).Error
}
