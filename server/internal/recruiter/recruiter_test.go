package recruiter_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/offer/offertest"
	"jalon.app/server/internal/recruiter"
)

var validInput = apptest.Object{"companyName": "Maison Brumel", "siret": "123 456 782 00010"}

func sendAndDecide(server *apptest.Server, student *apptest.Client, decision string) {
	request := apptest.Decode[api.RecruiterRequest](student.Post("/recruiter-requests", validInput))
	server.NewUser(api.RoleEditor).Post("/moderation/decisions", apptest.Object{
		"targetType": "recruiterRequest", "targetId": request.ID, "decision": decision, "reason": "Entreprise inconnue",
	}).RequireSuccess()
}

func TestParseSiret(t *testing.T) {
	for input, expected := range map[string]bool{
		"12345678200010": true, "123\u00a0456\u202f782 00010": true, "35600000000010": true,
		"12345678200011": false, "1234567820001": false, "00000000000000": false, "1234567820001O": false, "35600000000011": false,
	} {
		_, actual := recruiter.ParseSiret(input)
		assert.Equal(t, expected, actual, input)
	}
}

func TestAnInvalidSiretIsRefused(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()

	student.Post("/recruiter-requests", apptest.Object{"companyName": "Brumel", "siret": "12345678200011"}).
		RequireProblem(http.StatusUnprocessableEntity, "invalidSiret")
}

func TestAUserHasOnePendingRequest(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()
	student.Post("/recruiter-requests", validInput).RequireSuccess()

	student.Post("/recruiter-requests", validInput).RequireProblem(http.StatusConflict, "recruiterRequestPending")
}

func TestAnApprovedUserSubmitsOffersForTheirCompany(t *testing.T) {
	server := apptest.NewServer(t)
	student := server.NewStudent()

	sendAndDecide(server, student, "publish")

	assert.Equal(t, "Maison Brumel", offertest.Submit(student, apptest.Object{"companyName": ""}).CompanyName)
}

func TestARejectedUserSeesTheReasonAndCanAskAgain(t *testing.T) {
	server := apptest.NewServer(t)
	student := server.NewStudent()

	sendAndDecide(server, student, "reject")

	assert.Equal(t, "Entreprise inconnue", apptest.Decode[api.OwnRecruiterRequest](student.Get("/me/recruiter-request")).Request.RejectionReason)
	student.Post("/recruiter-requests", validInput).RequireSuccess()
}
