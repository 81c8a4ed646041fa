package auth_test

import (
	"fmt"
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
)

const email = "ines@example.com"

func sendCodeRequest(server *apptest.Server, address string) *apptest.Response {
	return server.NewClient("").Post("/auth/code/request", apptest.Object{"email": address})
}

func requestCode(server *apptest.Server, address string) string {
	sendCodeRequest(server, address).RequireSuccess()
	return regexp.MustCompile(`\d{6}`).FindString(server.StandIns.Inbox.ListMessages("")[0].Text)
}

func verifyCode(server *apptest.Server, address, code string) *apptest.Response {
	return verifyCodeFrom(server, "192.0.2.1", address, code)
}

func verifyCodeFrom(server *apptest.Server, clientIP, address, code string) *apptest.Response {
	return server.NewClient("").WithClientIP(clientIP).Post("/auth/code/verify", apptest.Object{"email": address, "code": code})
}

// sendWrongCodes is called while the address has no valid code, so "000000" cannot match.
func sendWrongCodes(server *apptest.Server, count int) {
	for range count {
		verifyCode(server, email, "000000")
	}
}

func TestMailedCodeCreatesStudentWithStreakOne(t *testing.T) {
	server := apptest.NewServer(t)

	session := apptest.Decode[api.Session](verifyCode(server, email, requestCode(server, email)))

	assert.Equal(t, api.RoleStudent, session.User.Role)
	assert.Equal(t, 1, session.User.StreakDays)
	assert.False(t, session.User.IsProfileComplete)
	assert.Equal(t, email, apptest.Decode[api.User](server.NewClient(session.Token).Get("/me")).Email)
}

func TestAddressIsTrimmedAndCaseInsensitive(t *testing.T) {
	server := apptest.NewServer(t)
	code := requestCode(server, "  Ines@Example.COM ")

	session := apptest.Decode[api.Session](verifyCode(server, "INES@example.com", code))

	assert.Equal(t, email, session.User.Email)
}

func TestTextThatIsNotOneAddressIsRefused(t *testing.T) {
	server := apptest.NewServer(t)
	for _, address := range []string{"", "ines", "Inès <ines@example.com>", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"} {
		sendCodeRequest(server, address).RequireProblem(http.StatusUnprocessableEntity, "invalidEmail")
	}
}

func TestCodeIsMailedInTheRequestedLanguage(t *testing.T) {
	server := apptest.NewServer(t)

	server.NewClient("").Post("/auth/code/request", apptest.Object{"email": email, "language": "en"}).RequireSuccess()

	assert.Contains(t, server.StandIns.Inbox.ListMessages(email)[0].Subject, "is your Jalon code")
}

func TestCodeIsStoredAsBcryptHash(t *testing.T) {
	server := apptest.NewServer(t)
	requestCode(server, email)

	var storedHash []byte
	require.NoError(t, server.Query().Raw("SELECT code_hash FROM sign_in_codes").Row().Scan(&storedHash))

	assert.Regexp(t, `^\$2a\$`, string(storedHash))
}

func TestCodeIsSingleUse(t *testing.T) {
	server := apptest.NewServer(t)
	code := requestCode(server, email)
	verifyCode(server, email, code).RequireSuccess()

	verifyCode(server, email, code).RequireProblem(http.StatusUnauthorized, "wrongCode")
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := apptest.NewServer(t)
	code := requestCode(server, email)

	server.Clock.Advance(10 * time.Minute)

	verifyCode(server, email, code).RequireProblem(http.StatusUnauthorized, "wrongCode")
}

func TestCodeStaysValidAfterAnotherIsRequested(t *testing.T) {
	server := apptest.NewServer(t)
	firstCode := requestCode(server, email)
	server.Clock.Advance(9 * time.Minute)
	requestCode(server, email)

	assert.Equal(t, http.StatusOK, verifyCode(server, email, firstCode).Status)
}

func TestWrongCodeReportsRemainingAttempts(t *testing.T) {
	server := apptest.NewServer(t)

	refusal := verifyCode(server, email, "000000").RequireProblem(http.StatusUnauthorized, "wrongCode")

	assert.EqualValues(t, 4, (*refusal.Parameters)["remainingAttemptCount"])
}

func TestFiveWrongCodesLockOutEvenANewCode(t *testing.T) {
	server := apptest.NewServer(t)
	sendWrongCodes(server, 5)

	response := verifyCode(server, email, requestCode(server, email))

	response.RequireProblem(http.StatusTooManyRequests, "tooManyWrongCodes")
	assert.Equal(t, "900", response.Header.Get("Retry-After"))
}

func TestLockoutLastsFifteenMinutesFromTheFifthWrongCode(t *testing.T) {
	server := apptest.NewServer(t)
	sendWrongCodes(server, 4)
	server.Clock.Advance(10 * time.Minute)
	sendWrongCodes(server, 1)

	server.Clock.Advance(14 * time.Minute)
	code := requestCode(server, email)
	verifyCode(server, email, code).RequireProblem(http.StatusTooManyRequests, "tooManyWrongCodes")
	server.Clock.Advance(time.Minute)
	verifyCode(server, email, code).RequireSuccess()
}

func TestLockoutDoesNotAffectAnotherIP(t *testing.T) {
	server := apptest.NewServer(t)
	sendWrongCodes(server, 5)

	response := verifyCodeFrom(server, "192.0.2.2", email, requestCode(server, email))

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestForwardedHeaderFromUntrustedPeerDoesNotLiftLockout(t *testing.T) {
	server := apptest.NewServer(t)
	sendWrongCodes(server, 5)

	response := server.NewClient("").WithHeader("X-Forwarded-For", "192.0.2.9").
		Post("/auth/code/verify", apptest.Object{"email": email, "code": "000000"})

	response.RequireProblem(http.StatusTooManyRequests, "tooManyWrongCodes")
}

func TestParallelWrongCodesGetOnlyFiveAttempts(t *testing.T) {
	server := apptest.NewServer(t)

	apptest.RunInParallel(20, func(int) { verifyCode(server, email, "000000") })

	assert.Equal(t, 5, server.CountRows("code_failures"))
}

func TestThirtyWrongCodesInADayLockEveryIP(t *testing.T) {
	server := apptest.NewServer(t)
	for index := range 30 {
		verifyCodeFrom(server, fmt.Sprintf("192.0.2.%d", index), email, "000000")
	}
	server.Clock.Advance(23 * time.Hour)

	response := verifyCodeFrom(server, "192.0.2.200", email, requestCode(server, email))

	response.RequireProblem(http.StatusTooManyRequests, "tooManyWrongCodes")
	assert.Equal(t, "3600", response.Header.Get("Retry-After"))
}

func TestSixthCodeRequestInFifteenMinutesIsRefused(t *testing.T) {
	server := apptest.NewServer(t)
	for range 5 {
		requestCode(server, email)
	}

	sendCodeRequest(server, email).RequireProblem(http.StatusTooManyRequests, "tooManyCodeRequests")
}

func TestCodeThatCouldNotBeMailedIsNotCounted(t *testing.T) {
	server := apptest.NewServer(t)
	server.StandIns.Inbox.Close()

	sendCodeRequest(server, email).RequireProblem(http.StatusServiceUnavailable, "mailUnavailable")

	assert.Zero(t, server.CountRows("sign_in_codes"))
}

func TestClosedAccountIsReportedOnlyAfterAValidCode(t *testing.T) {
	server := apptest.NewServer(t)
	user := server.NewStudent().User
	require.NoError(t, server.Accounts.Update(t.Context(), user, map[string]any{"deletion_requested_at": server.Now()}))

	verifyCode(server, user.Email, "000000").RequireProblem(http.StatusUnauthorized, "wrongCode")
	verifyCode(server, user.Email, requestCode(server, user.Email)).RequireProblem(http.StatusForbidden, "accountClosed")
}

func TestCleanupDeletesCodesAndFailuresAfterADay(t *testing.T) {
	server := apptest.NewServer(t)
	sendWrongCodes(server, 1)
	requestCode(server, email)
	server.Clock.Advance(25 * time.Hour)

	server.MustRunJob("auth:delete-expired")

	assert.Zero(t, server.CountRows("sign_in_codes")+server.CountRows("code_failures"))
}
