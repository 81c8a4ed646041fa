// Package housingtest arranges listings through the API.
package housingtest

import (
	"maps"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
)

// Fixture is a server with one user of each role.
type Fixture struct {
	*apptest.Server
	Student, Publisher, Editor *apptest.Client
}

// NewFixture adds the users to server.
func NewFixture(server *apptest.Server) Fixture {
	return Fixture{server, server.NewStudent(), server.NewUser(api.RoleRecruiter), server.NewUser(api.RoleEditor)}
}

// NewInput returns a valid request body, with the given fields replaced.
func NewInput(overrides apptest.Object) apptest.Object {
	input := apptest.Object{"title": "Studio près du métro", "city": "Lyon", "rentEuros": 540, "surfaceM2": 21, "description": "Studio calme sur cour."}
	maps.Copy(input, overrides)
	return input
}

// CreateListing returns a pending listing of Publisher.
func (f Fixture) CreateListing(overrides apptest.Object) api.HousingListing {
	return apptest.Decode[api.HousingListing](f.Publisher.Post("/housing-listings", NewInput(overrides)))
}

// PublishListing creates a listing of Publisher, which Editor then publishes.
func (f Fixture) PublishListing(overrides apptest.Object) api.HousingListing {
	listing := f.CreateListing(overrides)
	f.Decide("housing", listing.ID, "publish").RequireSuccess()
	return listing
}

// Decide sends a decision of Editor, with the reason "Incomplet".
func (f Fixture) Decide(targetType string, id uuid.UUID, decision string) *apptest.Response {
	return f.Editor.Post("/moderation/decisions", apptest.Object{"targetType": targetType, "targetId": id, "decision": decision, "reason": "Incomplet"})
}

// Report sends a report from reporter.
func Report(reporter *apptest.Client, targetType string, id uuid.UUID) *apptest.Response {
	return reporter.Post("/reports", apptest.Object{"targetType": targetType, "targetId": id, "reason": "fraud"})
}
