package auth_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/go-webauthn/webauthn/protocol/webauthncbor"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/app"
	"jalon.app/server/internal/apptest"
)

var encodeBase64 = base64.RawURLEncoding.EncodeToString

// authenticator is a software WebAuthn authenticator with one synced ES256 credential.
type authenticator struct {
	t            *testing.T
	server       *apptest.Server
	owner        *apptest.Client
	key          *ecdsa.PrivateKey
	credentialID []byte
	passkey      api.Passkey
}

const (
	assertionFlags    = 0x1d // User present, user verified, backup eligible, backed up.
	registrationFlags = assertionFlags | 0x40
)

func buildAuthenticatorData(flags byte) []byte {
	relyingPartyHash := sha256.Sum256([]byte("jalon.example"))
	return append(relyingPartyHash[:], flags, 0, 0, 0, 0)
}

func (a *authenticator) buildClientData(ceremony, origin string, challenge api.PasskeyChallenge) []byte {
	var options struct{ Challenge string }
	require.NoError(a.t, json.Unmarshal(challenge.Options, &options))
	clientData, err := json.Marshal(apptest.Object{"type": ceremony, "challenge": options.Challenge, "origin": origin})
	require.NoError(a.t, err)
	return clientData
}

func (a *authenticator) buildBody(challenge api.PasskeyChallenge, response apptest.Object) apptest.Object {
	id := encodeBase64(a.credentialID)
	return apptest.Object{
		"challengeId": challenge.ChallengeID,
		"name":        "iPhone",
		"credential":  apptest.Object{"id": id, "rawId": id, "type": "public-key", "response": response},
	}
}

func registerPasskey(t *testing.T, server *apptest.Server) *authenticator {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	device := &authenticator{t: t, server: server, owner: server.NewStudent(), key: key, credentialID: []byte(rand.Text())}
	point, err := key.PublicKey.Bytes()
	require.NoError(t, err)
	publicKey, err := webauthncbor.Marshal(map[int]any{1: 2, 3: -7, -1: 1, -2: point[1:33], -3: point[33:]})
	require.NoError(t, err)
	authenticatorData := slices.Concat(buildAuthenticatorData(registrationFlags), make([]byte, 16),
		[]byte{0, byte(len(device.credentialID))}, device.credentialID, publicKey)
	attestation, err := webauthncbor.Marshal(apptest.Object{"fmt": "none", "attStmt": apptest.Object{}, "authData": authenticatorData})
	require.NoError(t, err)

	challenge := apptest.Decode[api.PasskeyChallenge](device.owner.Post("/auth/passkey/registration/challenge", nil))
	device.passkey = apptest.Decode[api.Passkey](device.owner.Post("/auth/passkey/registration/verify", device.buildBody(challenge, apptest.Object{
		"clientDataJSON":    encodeBase64(device.buildClientData("webauthn.create", apptest.PublicURL, challenge)),
		"attestationObject": encodeBase64(attestation),
	})))
	return device
}

func (a *authenticator) signChallenge(origin string) apptest.Object {
	challenge := apptest.Decode[api.PasskeyChallenge](a.server.NewClient("").Post("/auth/passkey/challenge", nil))
	clientData := a.buildClientData("webauthn.get", origin, challenge)
	clientDataHash := sha256.Sum256(clientData)
	digest := sha256.Sum256(append(buildAuthenticatorData(assertionFlags), clientDataHash[:]...))
	signature, err := ecdsa.SignASN1(rand.Reader, a.key, digest[:])
	require.NoError(a.t, err)
	return a.buildBody(challenge, apptest.Object{
		"clientDataJSON":    encodeBase64(clientData),
		"authenticatorData": encodeBase64(buildAuthenticatorData(assertionFlags)),
		"signature":         encodeBase64(signature),
		"userHandle":        encodeBase64(a.owner.User.ID[:]),
	})
}

func verifyPasskey(server *apptest.Server, assertion apptest.Object) *apptest.Response {
	return server.NewClient("").Post("/auth/passkey/verify", assertion)
}

func configurePhoneApps(dependencies *app.Dependencies) {
	dependencies.Auth.AppleAppID = "TEAM123456.app.jalon"
	dependencies.Auth.AndroidPackage = "app.jalon"
	dependencies.Auth.AndroidCertificateFingerprints = []string{strings.Repeat("FF:", 31) + "FF"}
}

func TestRegisteredPasskeySignsItsOwnerIn(t *testing.T) {
	server := apptest.NewServer(t)
	device := registerPasskey(t, server)

	session := apptest.Decode[api.Session](verifyPasskey(server, device.signChallenge(apptest.PublicURL)))

	assert.Equal(t, device.owner.User.ID, session.User.ID)
}

func TestAndroidOriginOfAConfiguredCertificateIsAccepted(t *testing.T) {
	server := apptest.NewServer(t, configurePhoneApps)
	assertion := registerPasskey(t, server).signChallenge("android:apk-key-hash:" + strings.Repeat("_", 42) + "8")

	assert.Equal(t, http.StatusOK, verifyPasskey(server, assertion).Status)
}

func TestAssertionFromAnotherOriginIsRefused(t *testing.T) {
	server := apptest.NewServer(t)
	assertion := registerPasskey(t, server).signChallenge("https://other.example")

	verifyPasskey(server, assertion).RequireProblem(http.StatusUnprocessableEntity, "passkeyRejected")
}

func TestAssertionCannotBeReplayed(t *testing.T) {
	server := apptest.NewServer(t)
	assertion := registerPasskey(t, server).signChallenge(apptest.PublicURL)
	verifyPasskey(server, assertion).RequireSuccess()

	verifyPasskey(server, assertion).RequireProblem(http.StatusUnprocessableEntity, "passkeyRejected")
}

func TestChallengeExpiresAfterFiveMinutes(t *testing.T) {
	server := apptest.NewServer(t)
	assertion := registerPasskey(t, server).signChallenge(apptest.PublicURL)

	server.Clock.Advance(5 * time.Minute)

	verifyPasskey(server, assertion).RequireProblem(http.StatusUnprocessableEntity, "passkeyRejected")
}

func TestRemovedPasskeyNoLongerSignsIn(t *testing.T) {
	server := apptest.NewServer(t)
	device := registerPasskey(t, server)

	device.owner.Delete("/me/passkeys/" + device.passkey.ID.String()).RequireSuccess()

	verifyPasskey(server, device.signChallenge(apptest.PublicURL)).RequireProblem(http.StatusUnprocessableEntity, "passkeyRejected")
}

func TestAnotherUserCannotRemoveAPasskey(t *testing.T) {
	server := apptest.NewServer(t)
	device := registerPasskey(t, server)

	server.NewStudent().Delete("/me/passkeys/"+device.passkey.ID.String()).RequireProblem(http.StatusNotFound, "notFound")

	assert.Len(t, apptest.Decode[api.ListPasskeys200JSONResponse](device.owner.Get("/me/passkeys")).Items, 1)
}

func TestAppleAssociationNamesTheApp(t *testing.T) {
	server := apptest.NewServer(t, configurePhoneApps)

	response := server.NewClient("").Get("/.well-known/apple-app-site-association")

	assert.JSONEq(t, `{"webcredentials": {"apps": ["TEAM123456.app.jalon"]}}`, string(response.Body))
}

func TestAssetLinksDelegateLoginCredentials(t *testing.T) {
	server := apptest.NewServer(t, configurePhoneApps)

	statements := apptest.Decode[[]apptest.Object](server.NewClient("").Get("/.well-known/assetlinks.json"))

	assert.Contains(t, statements[0]["relation"], "delegate_permission/common.get_login_creds")
}
