package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
)

func TestSignOutRevokesOnlyTheCurrentSession(t *testing.T) {
	server := apptest.NewServer(t)
	student := server.NewStudent()
	otherToken, err := server.Sessions.Create(t.Context(), student.User.ID)
	require.NoError(t, err)

	student.Post("/auth/sign-out", nil).RequireSuccess()

	student.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	server.NewClient(otherToken).Get("/me").RequireSuccess()
}

func TestRevokeAllEndsEverySession(t *testing.T) {
	server := apptest.NewServer(t)
	student := server.NewStudent()

	require.NoError(t, server.Sessions.RevokeAll(t.Context(), student.User.ID))

	student.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestRevokedSessionOfClosedAccountReportsAccountClosed(t *testing.T) {
	server := apptest.NewServer(t)
	student := server.NewStudent()
	require.NoError(t, server.Accounts.Update(t.Context(), student.User, map[string]any{"deletion_requested_at": server.Now()}))
	require.NoError(t, server.Sessions.RevokeAll(t.Context(), student.User.ID))

	student.Get("/me").RequireProblem(http.StatusForbidden, "accountClosed")
}

func TestSessionExpiresAfterAYear(t *testing.T) {
	server := apptest.NewServer(t)
	student := server.NewStudent()

	server.Clock.Advance(366 * 24 * time.Hour)

	student.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestTokenSignedWithAnotherSecretIsRefused(t *testing.T) {
	server := apptest.NewServer(t)
	otherIssuer := *server.Sessions
	otherIssuer.Secret = []byte("another secret")
	token, err := otherIssuer.Create(t.Context(), server.NewStudent().User.ID)
	require.NoError(t, err)

	server.NewClient(token).Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestRoleChangeAppliesToAnOpenSession(t *testing.T) {
	server := apptest.NewServer(t)
	student := server.NewStudent()

	_, err := server.Accounts.GrantRole(t.Context(), student.User.Email, api.RoleEditor)

	require.NoError(t, err)
	assert.Equal(t, api.RoleEditor, apptest.Decode[api.User](student.Get("/me")).Role)
}
