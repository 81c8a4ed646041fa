package billing_test

import (
	"net/http"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
)

var secondPeriod = jwt.MapClaims{"purchaseDate": getDayMilliseconds(30), "expiresDate": getDayMilliseconds(60)}

func TestRenewalNotificationExtendsPremium(t *testing.T) {
	f := newAppleFixture(t)
	sendAppleReceipt(f.buyer, f.signTransaction(nil)).RequireSuccess()
	f.Clock.Advance(31 * day)

	f.sendNotification("renewal", f.signTransaction(secondPeriod), nil).RequireSuccess()

	assert.True(t, isPremium(f.buyer))
}

func TestNotificationGrantsAPurchaseThatTheAppNeverSent(t *testing.T) {
	f := newAppleFixture(t)

	f.sendNotification("purchase", f.signTransaction(nil), nil).RequireSuccess()

	assert.True(t, isPremium(f.buyer))
}

func TestReplayedReceiptDoesNotUndoARefund(t *testing.T) {
	f := newAppleFixture(t)
	receipt := f.signTransaction(nil)
	sendAppleReceipt(f.buyer, receipt).RequireSuccess()
	f.Clock.Advance(day)
	f.sendNotification("refund", f.signTransaction(jwt.MapClaims{"revocationDate": getDayMilliseconds(1)}), nil).RequireSuccess()

	sendAppleReceipt(f.buyer, receipt).RequireSuccess()

	assert.False(t, isPremium(f.buyer))
}

func TestRefundOfAPastPeriodKeepsTheCurrentOne(t *testing.T) {
	f := newAppleFixture(t)
	f.Clock.Advance(31 * day)
	sendAppleReceipt(f.buyer, f.signTransaction(secondPeriod)).RequireSuccess()
	f.Clock.Advance(day)

	f.sendNotification("refund", f.signTransaction(jwt.MapClaims{"revocationDate": getDayMilliseconds(32)}), nil).RequireSuccess()

	assert.True(t, isPremium(f.buyer))
}

func TestGracePeriodSurvivesAResentReceiptAndThenEnds(t *testing.T) {
	f := newAppleFixture(t)
	f.Clock.Advance(30 * day)
	renewalInfo := f.signer.signClaims(t, jwt.MapClaims{"signedDate": f.Now().UnixMilli(), "gracePeriodExpiresDate": getDayMilliseconds(46)})
	f.sendNotification("grace", f.signTransaction(nil), jwt.MapClaims{"signedRenewalInfo": renewalInfo}).RequireSuccess()
	f.Clock.Advance(day)

	sendAppleReceipt(f.buyer, f.signTransaction(nil)).RequireSuccess()

	assert.True(t, isPremium(f.buyer))
	f.Clock.Advance(15 * day)
	assert.False(t, isPremium(f.buyer))
}

func TestNotificationIsAppliedOncePerIdentifier(t *testing.T) {
	f := newAppleFixture(t)
	f.sendNotification("same", f.signTransaction(nil), nil).RequireSuccess()
	f.Clock.Advance(31 * day)

	f.sendNotification("same", f.signTransaction(secondPeriod), nil).RequireSuccess()

	assert.False(t, isPremium(f.buyer))
}

func TestNotificationForAnotherAppIsRejected(t *testing.T) {
	f := newAppleFixture(t)

	f.sendNotification("other", f.signTransaction(nil), jwt.MapClaims{"appAppleId": 1}).RequireProblem(http.StatusUnprocessableEntity, "receiptRejected")
}

func TestNotificationWithAnUntrustedTransactionIsRejected(t *testing.T) {
	f := newAppleFixture(t)
	untrusted := newSigner(t, issueCertificate(t, nil, unrelatedOID, true), intermediateOID, leafOID).signClaims(t, f.newTransaction(nil))

	f.sendNotification("nested", untrusted, nil).RequireProblem(http.StatusUnprocessableEntity, "receiptRejected")
}

func TestNotificationWithoutATransactionIsAccepted(t *testing.T) {
	f := newAppleFixture(t)

	f.sendNotification("test", "", nil).RequireSuccess()

	assert.Zero(t, f.CountRows("subscriptions"))
}
