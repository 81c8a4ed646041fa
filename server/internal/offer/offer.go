// Package offer holds job offers: their life cycle, their search and the saved searches.
package offer

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/problem"
)

// ErrClosed refuses a change or an application to a closed or expired offer.
var ErrClosed = problem.New(http.StatusConflict, "offerClosed", "the offer is closed")

// HasActiveOwner is the SQL condition that hides the offers of a suspended account for as long as it is suspended.
const HasActiveOwner = "recruiter_id NOT IN (SELECT id FROM users WHERE suspended_at IS NOT NULL)"

// isListed is the SQL condition of an offer that students can find. Its parameter is today's date.
const isListed = "state = 'published' AND expires_on >= ? AND " + HasActiveOwner

// Fields are the columns that an offer's owner writes.
type Fields struct {
	Title        string
	Profession   string
	CompanyName  string
	City         string
	ContractType api.ContractType
	Description  string
	Pay          string
	Duration     string
	RemotePolicy api.RemotePolicy
	StartDate    *time.Time
	ExpiresOn    time.Time
}

// Offer is a row of offers.
type Offer struct {
	ID uuid.UUID
	Fields
	RecruiterID     uuid.UUID
	State           api.OfferState
	RejectionReason string
	ExternalID      *string
	CreatedAt       time.Time
	PublishedAt     *time.Time
}

// GetEffectiveState returns closed for an expired offer that the expiry job has not reached yet.
func GetEffectiveState(state api.OfferState, expiresOn, today time.Time) api.OfferState {
	if state != api.OfferStateRejected && expiresOn.Before(today) {
		return api.OfferStateClosed
	}
	return state
}

// GetState returns the offer's state on the Paris day today.
func (o Offer) GetState(today time.Time) api.OfferState {
	return GetEffectiveState(o.State, o.ExpiresOn, today)
}

// isPublic reports whether the offer's text is one that an editor approved.
func (o Offer) isPublic() bool {
	return o.State == api.OfferStatePublished || (o.State == api.OfferStateClosed && o.PublishedAt != nil)
}

func (f Fields) isEqual(other Fields) bool {
	hasSameStart := f.StartDate == other.StartDate || (f.StartDate != nil && other.StartDate != nil && f.StartDate.Equal(*other.StartDate))
	hasSameExpiry := f.ExpiresOn.Equal(other.ExpiresOn)
	other.StartDate, other.ExpiresOn = f.StartDate, f.ExpiresOn
	return hasSameStart && hasSameExpiry && f == other
}

func (o Offer) toAPI(today time.Time) api.Offer {
	return api.Offer{
		ID: o.ID, RecruiterID: o.RecruiterID, Title: o.Title, Profession: o.Profession, CompanyName: o.CompanyName,
		City: o.City, ContractType: o.ContractType, Description: o.Description, Pay: o.Pay, Duration: o.Duration,
		RemotePolicy: o.RemotePolicy, StartDate: toAPIDate(o.StartDate), ExpiresOn: types.Date{Time: o.ExpiresOn},
		State: o.GetState(today), RejectionReason: o.RejectionReason, IsImported: o.ExternalID != nil,
		CreatedAt: o.CreatedAt, PublishedAt: o.PublishedAt, MatchedSkills: []string{},
	}
}

func toAPIDate(date *time.Time) *types.Date {
	if date == nil {
		return nil
	}
	return &types.Date{Time: *date}
}

func getValue[Value any](optional *Value) (value Value) {
	if optional != nil {
		value = *optional
	}
	return value
}
