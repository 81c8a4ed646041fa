package billing_test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"os/exec"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/billing"
)

func TestPinnedRootHasApplesPublishedFingerprint(t *testing.T) {
	root, err := billing.LoadAppleRoot()

	require.NoError(t, err)
	assert.Equal(t, "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179", fmt.Sprintf("%x", sha256.Sum256(root.Raw)))
}

func TestProductionBinaryHoldsNoStandIn(t *testing.T) {
	packages, err := exec.CommandContext(t.Context(), "go", "list", "-deps", "jalon.app/server/cmd/jalon").Output()

	require.NoError(t, err)
	assert.Contains(t, string(packages), "jalon.app/server/internal/billing")
	assert.NotContains(t, string(packages), "jalon.app/server/dev")
}

func TestUnconfiguredStoreLeavesTheUserFree(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()

	sendReceipt(student, api.BillingStoreApple, "receipt").RequireProblem(http.StatusServiceUnavailable, "storeNotConfigured")
	sendReceipt(student, api.BillingStoreGoogle, "receipt").RequireProblem(http.StatusServiceUnavailable, "storeNotConfigured")

	assert.False(t, isPremium(student))
}

func TestAppleReceiptGrantsPremiumUntilItsExpiry(t *testing.T) {
	f := newAppleFixture(t)

	user := apptest.Decode[api.User](sendAppleReceipt(f.buyer, f.signTransaction(nil)))

	assert.True(t, user.IsPremium)
	f.Clock.Advance(30*day - time.Second)
	assert.True(t, isPremium(f.buyer))
	f.Clock.Advance(time.Second)
	assert.False(t, isPremium(f.buyer))
}

func TestSandboxReceiptIsAcceptedAndRecorded(t *testing.T) {
	f := newAppleFixture(t)

	sendAppleReceipt(f.buyer, f.signTransaction(jwt.MapClaims{"environment": "Sandbox"})).RequireSuccess()

	var environments []string
	require.NoError(t, f.Query().Table("subscriptions").Pluck("environment", &environments).Error)
	assert.Equal(t, []string{"Sandbox"}, environments)
}

func TestInvalidAppleReceiptIsRejected(t *testing.T) {
	f := newAppleFixture(t)
	claims := f.newTransaction(nil)
	genuineParts := strings.Split(f.signTransaction(nil), ".")
	extendedParts := strings.Split(f.signTransaction(jwt.MapClaims{"expiresDate": getDayMilliseconds(900)}), ".")
	unsigned, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	receipts := map[string]string{
		"not a JWS":                  "receipt",
		"no signature":               unsigned,
		"changed payload":            genuineParts[0] + "." + extendedParts[1] + "." + genuineParts[2],
		"another root":               newSigner(t, issueCertificate(t, nil, unrelatedOID, true), intermediateOID, leafOID).signClaims(t, claims),
		"wrong leaf OID":             newSigner(t, f.root, intermediateOID, unrelatedOID).signClaims(t, claims),
		"wrong intermediate OID":     newSigner(t, f.root, unrelatedOID, leafOID).signClaims(t, claims),
		"leaf issued by the root":    signer{issueCertificate(t, f.root, leafOID, false), f.signer[1], f.root}.signClaims(t, claims),
		"two certificates":           f.signer[:2].signClaims(t, claims),
		"signed after chain expired": f.signTransaction(jwt.MapClaims{"signedDate": getDayMilliseconds(400)}),
		"another app":                f.signTransaction(jwt.MapClaims{"bundleId": "com.example"}),
		"another product":            f.signTransaction(jwt.MapClaims{"productId": "other"}),
		"Xcode environment":          f.signTransaction(jwt.MapClaims{"environment": "Xcode"}),
	}
	for name, receipt := range receipts {
		t.Run(name, func(t *testing.T) {
			assert.Contains(t, string(sendAppleReceipt(f.buyer, receipt).Body), `"code":"receiptRejected"`)
		})
	}
	assert.False(t, isPremium(f.buyer))
}

func TestRevokedReceiptGrantsNothing(t *testing.T) {
	f := newAppleFixture(t)

	user := apptest.Decode[api.User](sendAppleReceipt(f.buyer, f.signTransaction(jwt.MapClaims{"revocationDate": getDayMilliseconds(0)})))

	assert.False(t, user.IsPremium)
}

func TestReceiptOfAnotherAccountIsRefusedBeforeItsOwnerSendsIt(t *testing.T) {
	f := newAppleFixture(t)

	sendAppleReceipt(f.NewStudent(), f.signTransaction(nil)).RequireProblem(http.StatusConflict, "receiptInUse")
}

func TestReceiptWithoutAccountTokenServesOneOfParallelClaimants(t *testing.T) {
	f := newAppleFixture(t)
	receipt := f.signTransaction(jwt.MapClaims{"appAccountToken": ""})
	students := []*apptest.Client{f.NewStudent(), f.NewStudent(), f.NewStudent(), f.NewStudent()}
	var successCount atomic.Int64

	apptest.RunInParallel(len(students), func(index int) {
		if sendAppleReceipt(students[index], receipt).Status == http.StatusOK {
			successCount.Add(1)
		}
	})

	assert.EqualValues(t, 1, successCount.Load())
}

func TestSubscriptionOfADeletedAccountCanBeRestoredToANewOne(t *testing.T) {
	f := newAppleFixture(t)
	receipt := f.signTransaction(nil)
	sendAppleReceipt(f.buyer, receipt).RequireSuccess()
	f.buyer.Delete("/me").RequireSuccess()

	user := apptest.Decode[api.User](sendAppleReceipt(f.NewStudent(), receipt))

	assert.True(t, user.IsPremium)
}

func TestSubscribingAgainFromAnotherAccountMovesTheSubscription(t *testing.T) {
	f := newAppleFixture(t)
	sendAppleReceipt(f.buyer, f.signTransaction(nil)).RequireSuccess()
	f.Clock.Advance(40 * day)
	secondAccount := f.NewStudent()

	sendAppleReceipt(secondAccount, f.signTransaction(jwt.MapClaims{
		"appAccountToken": secondAccount.User.ID.String(), "purchaseDate": getDayMilliseconds(40), "expiresDate": getDayMilliseconds(70),
	})).RequireSuccess()

	assert.True(t, isPremium(secondAccount))
	sendAppleReceipt(f.buyer, f.signTransaction(nil)).RequireProblem(http.StatusConflict, "receiptInUse")
}

func BenchmarkVerifyAppleReceipt(b *testing.B) {
	f := newAppleFixture(b)
	receipt := f.signTransaction(nil)
	for b.Loop() {
		sendAppleReceipt(f.buyer, receipt).RequireSuccess()
	}
}
