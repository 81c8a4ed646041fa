package httpapi_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/app"
	"jalon.app/server/internal/apptest"
)

func getCity(client *apptest.Client) string {
	return apptest.Decode[api.User](client.Get("/me")).City
}

func TestReplayReturnsTheFirstResponseWithoutWritingAgain(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()
	first := student.WithIdempotencyKey("key").Patch("/me", apptest.Object{"city": "Lille"})
	student.Patch("/me", apptest.Object{"city": "Nantes"}).RequireSuccess()

	replay := student.WithIdempotencyKey("key").Patch("/me", apptest.Object{"city": "Lille"})

	assert.Equal(t, first.Body, replay.RequireSuccess().Body)
	assert.Equal(t, "Nantes", getCity(student))
}

func TestKeyReusedForAnotherRequestIsRefused(t *testing.T) {
	student := apptest.NewServer(t).NewStudent().WithIdempotencyKey("key")
	student.Patch("/me", apptest.Object{"city": "Lille"}).RequireSuccess()

	student.Patch("/me", apptest.Object{"city": "Nantes"}).RequireProblem(http.StatusUnprocessableEntity, "idempotencyKeyReused")
}

func TestKeysAreScopedToTheUser(t *testing.T) {
	server := apptest.NewServer(t)
	server.NewStudent().WithIdempotencyKey("key").Patch("/me", apptest.Object{"city": "Lille"}).RequireSuccess()
	other := server.NewStudent()

	other.WithIdempotencyKey("key").Patch("/me", apptest.Object{"city": "Lille"}).RequireSuccess()

	assert.Equal(t, "Lille", getCity(other))
}

func TestRefusedWriteDoesNotKeepItsKey(t *testing.T) {
	server := apptest.NewServer(t)

	server.NewStudent().WithIdempotencyKey("key").Delete("/me/passkeys/0194a1b2-7c3d-7e4f-8a5b-6c7d8e9f0a1b").RequireProblem(http.StatusNotFound, "notFound")

	assert.Zero(t, server.CountRows("idempotency_keys"))
}

func TestParallelRequestsWithOneKeyAllGetTheFirstResponse(t *testing.T) {
	student := apptest.NewServer(t).NewStudent().WithIdempotencyKey("key")
	responses := make([]*apptest.Response, 10)

	apptest.RunInParallel(len(responses), func(index int) { responses[index] = student.Patch("/me", apptest.Object{"city": "Lille"}) })

	for _, response := range responses {
		assert.Equal(t, responses[0].Body, response.RequireSuccess().Body)
	}
}

func TestInvalidBodyNamesEachField(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()

	refusal := student.Patch("/me", apptest.Object{"city": 3, "targetExam": "GMAT"}).RequireProblem(http.StatusUnprocessableEntity, "validationFailed")

	require.Len(t, *refusal.Errors, 2)
	assert.Equal(t, "city", (*refusal.Errors)[0].Field)
	assert.Equal(t, "targetExam", (*refusal.Errors)[1].Field)
}

func TestTextThatPostgreSQLCannotStoreIsRefused(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()
	for _, body := range []string{`{"city": "a\u0000"}`, `{"city": "a\\\u0000"}`, "{\"city\": \"\xff\"}"} {
		student.Patch("/me", []byte(body)).RequireProblem(http.StatusUnprocessableEntity, "invalidText")
	}
}

func TestEscapedBackslashBeforeU0000StaysText(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()

	student.Patch("/me", apptest.Object{"city": `\u0000`}).RequireSuccess()

	assert.Equal(t, `\u0000`, getCity(student))
}

func TestJSONBodyLimitIs256KB(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()
	buildBody := func(size int) []byte { return []byte("{" + strings.Repeat(" ", size-2) + "}") }

	student.Patch("/me", buildBody(256<<10)).RequireSuccess()
	student.Patch("/me", buildBody(256<<10+1)).RequireProblem(http.StatusRequestEntityTooLarge, "payloadTooLarge")
}

func TestUnknownRouteIsAProblem(t *testing.T) {
	apptest.NewServer(t).NewClient("").Get("/unknown").RequireProblem(http.StatusNotFound, "notFound")
}

func TestInternalErrorHidesItsCauseFromTheClient(t *testing.T) {
	server := apptest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Logger = slog.New(slog.DiscardHandler) })
	student := server.NewStudent()
	require.NoError(t, server.Query().Exec("DROP TABLE passkeys").Error)

	refusal := student.Get("/me/passkeys").RequireProblem(http.StatusInternalServerError, "internalError")

	assert.NotContains(t, refusal.Detail, "passkeys")
}

func TestLogHoldsTheRequestIDAndNoSecret(t *testing.T) {
	var log bytes.Buffer
	server := apptest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Logger = slog.New(slog.NewJSONHandler(&log, nil)) })
	student := server.NewStudent()

	response := student.Post("/auth/code/verify?secret=hidden", apptest.Object{"email": student.User.Email, "code": "482917"})

	assert.Contains(t, log.String(), response.Header.Get("X-Request-Id"))
	for _, secret := range []string{student.Token, student.User.Email, `"482917"`, "hidden"} {
		assert.NotContains(t, log.String(), secret)
	}
}
