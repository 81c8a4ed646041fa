// Package housing holds the listings that recruiters publish and students search.
package housing

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/problem"
)

var errChargesExceedRent = problem.NewFieldError("chargesEuros", "range", "chargesEuros must be less than rentEuros, which includes it")

// Details are the columns that a publisher edits.
type Details struct {
	Title        string
	City         string
	RentEuros    int
	ChargesEuros int
	DepositEuros int
	SurfaceM2    int
	IsFurnished  bool
	EnergyClass  *api.EnergyClass
	ClimateClass *api.EnergyClass
	Description  string
	PhotoURLs    pq.StringArray `gorm:"column:photo_urls;type:text[]"`
}

// Listing is a row of housing_listings.
type Listing struct {
	Details
	ID              uuid.UUID
	PublisherID     uuid.UUID
	PublisherName   string `gorm:"->"`
	State           api.HousingState
	RejectionReason string
	CreatedAt       time.Time
	PublishedAt     *time.Time
}

// TableName gives GORM the table's name.
func (Listing) TableName() string { return "housing_listings" }

func parseDetails(input *api.HousingListingInput) (Details, error) {
	details := Details{
		Title:        strings.Join(strings.Fields(input.Title), " "),
		City:         strings.Join(strings.Fields(input.City), " "),
		RentEuros:    input.RentEuros,
		ChargesEuros: getValue(input.ChargesEuros),
		DepositEuros: getValue(input.DepositEuros),
		SurfaceM2:    input.SurfaceM2,
		IsFurnished:  getValue(input.IsFurnished),
		EnergyClass:  input.EnergyClass,
		ClimateClass: input.ClimateClass,
		Description:  strings.TrimSpace(input.Description),
		PhotoURLs:    append(pq.StringArray{}, getValue(input.PhotoUrls)...),
	}
	if details.ChargesEuros >= details.RentEuros {
		return Details{}, errChargesExceedRent
	}
	return details, nil
}

func (l Listing) toAPI() api.HousingListing {
	return api.HousingListing{
		ID: l.ID, PublisherID: l.PublisherID, PublisherName: l.PublisherName, State: l.State,
		Title: l.Title, City: l.City, RentEuros: l.RentEuros, ChargesEuros: l.ChargesEuros, DepositEuros: l.DepositEuros,
		SurfaceM2: l.SurfaceM2, IsFurnished: l.IsFurnished, EnergyClass: l.EnergyClass, ClimateClass: l.ClimateClass,
		Description: l.Description, PhotoUrls: append([]string{}, l.PhotoURLs...),
		RejectionReason: l.RejectionReason, CreatedAt: l.CreatedAt, PublishedAt: l.PublishedAt,
	}
}

// getValue returns the zero value for nil.
func getValue[Value any](optional *Value) (value Value) {
	if optional != nil {
		value = *optional
	}
	return value
}
