package offer_test

import (
	"net/http"
	"testing"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/offer"
	"jalon.app/server/internal/offer/offertest"
)

func TestASuspendedRecruitersOfferRaisesNoAlert(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	student, recruiter := server.NewStudent(), server.NewUser(api.RoleRecruiter)
	student.Post("/saved-searches", apptest.Object{"city": "Lyon"}).RequireSuccess()
	offertest.Publish(server, recruiter, nil)
	server.NewUser(api.RoleEditor).Post("/moderation/suspensions", apptest.Object{"userId": recruiter.User.ID, "reason": "Fraude"}).RequireSuccess()

	server.MustRunJob(offer.AlertJobName)

	assert.Empty(t, apptest.Decode[api.NotificationPage](student.Get("/notifications")).Items)
}

func TestARemovedOfferIsHiddenFromStudents(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	published := offertest.Publish(server, server.NewUser(api.RoleRecruiter), nil)

	offertest.Decide(server, published.ID, "remove").RequireSuccess()

	server.NewStudent().Get("/offers/"+published.ID.String()).RequireProblem(http.StatusNotFound, "notFound")
}

func TestAReopenedImportOutlivesTheAccountOfItsFirstEditor(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	firstEditor, secondEditor, student := server.NewUser(api.RoleEditor), server.NewUser(api.RoleEditor), server.NewStudent()
	rows := []offer.ImportedOffer{offertest.NewImportedOffer("shop-1", "Vendeur H/F")}
	_, err := server.Offers.Import(t.Context(), firstEditor.User.ID, rows, false)
	require.NoError(t, err)
	firstEditor.Delete("/me").RequireSuccess()

	rows[0].Input.ExpiresOn = &types.Date{Time: server.Now().AddDate(0, 6, 0)}
	_, err = server.Offers.Import(t.Context(), secondEditor.User.ID, rows, false)
	require.NoError(t, err)

	listed := apptest.Decode[api.OfferPage](student.Get("/offers")).Items
	require.Len(t, listed, 1)
	assert.Equal(t, secondEditor.User.ID, apptest.Decode[api.Offer](student.Get("/offers/"+listed[0].ID.String())).RecruiterID)
}
