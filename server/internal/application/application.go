// Package application holds students' applications to offers, each with its frozen CV.
package application

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/offer"
)

// Application is a row of applications. UpdatedAt is the last change of status.
type Application struct {
	ID         uuid.UUID
	OfferID    uuid.UUID
	UserID     uuid.UUID
	CVID       uuid.UUID `gorm:"column:cv_id"`
	PDFMediaID uuid.UUID
	Message    string
	Status     api.ApplicationStatus
	CreatedAt  time.Time
	ViewedAt   *time.Time
	UpdatedAt  time.Time `gorm:"autoUpdateTime:false"`
}

// Detail is an application with what its readers see of the offer and of the applicant.
type Detail struct {
	Application
	RecruiterID    uuid.UUID
	OfferExpiresOn time.Time
	Offer          api.ApplicationOffer `gorm:"embedded;embeddedPrefix:offer_"`
	Applicant      api.Applicant        `gorm:"embedded;embeddedPrefix:applicant_"`
}

// queryDetails selects Detail rows. The applications of a closed account are hidden.
func (s *Service) queryDetails(ctx context.Context) *gorm.DB {
	return s.DB.With(ctx).Table("applications").
		Select(`applications.*, recruiter_id, expires_on AS offer_expires_on, title AS offer_title, company_name AS offer_company_name,
			offers.city AS offer_city, contract_type AS offer_contract_type, state AS offer_state,
			display_name AS applicant_display_name, study_level AS applicant_study_level, users.city AS applicant_city`).
		Joins("JOIN offers ON offers.id = offer_id JOIN users ON users.id = user_id AND deletion_requested_at IS NULL")
}

func (d Detail) toAPI(today time.Time) api.Application {
	d.Offer.State = offer.GetEffectiveState(d.Offer.State, d.OfferExpiresOn, today)
	return api.Application{
		ID: d.ID, OfferID: d.OfferID, UserID: d.UserID, CvID: d.CVID, CvPdfURL: "/applications/" + d.ID.String() + "/pdf",
		Message: d.Message, Status: d.Status, CreatedAt: d.CreatedAt, ViewedAt: d.ViewedAt, UpdatedAt: d.UpdatedAt,
		Offer: d.Offer, Applicant: d.Applicant,
	}
}
