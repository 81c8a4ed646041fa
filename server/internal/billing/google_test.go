package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/billing"
)

func TestGoogleStateDecidesPremium(t *testing.T) {
	f := newGoogleFixture(t)
	expectedByState := map[string]bool{
		"ACTIVE": true, "IN_GRACE_PERIOD": true, "CANCELED": true,
		"PENDING": false, "PAUSED": false, "ON_HOLD": false, "EXPIRED": false, "PENDING_PURCHASE_CANCELED": false,
	}
	for state, expected := range expectedByState {
		f.setSubscription("token", state, 30, nil)

		assert.Equal(t, expected, apptest.Decode[api.User](f.sendToken("token")).IsPremium, state)
	}
}

func TestUnknownGoogleTokenIsRejected(t *testing.T) {
	newGoogleFixture(t).sendToken("unknown").RequireProblem(http.StatusUnprocessableEntity, "receiptRejected")
}

func TestGoogleTokenOfAnotherProductIsRejected(t *testing.T) {
	f := newGoogleFixture(t)
	f.setSubscription("token", "ACTIVE", 30, apptest.Object{"lineItems": []apptest.Object{{"productId": "other"}}})

	f.sendToken("token").RequireProblem(http.StatusUnprocessableEntity, "receiptRejected")
}

func TestGoogleTokenCannotServeASecondAccount(t *testing.T) {
	f := newGoogleFixture(t)
	f.setSubscription("token", "ACTIVE", 30, nil)
	f.sendToken("token").RequireSuccess()

	sendReceipt(f.NewStudent(), api.BillingStoreGoogle, "token").RequireProblem(http.StatusConflict, "receiptInUse")
}

func TestGoogleOutageLeavesTheUserFree(t *testing.T) {
	f := newGoogleFixture(t)
	f.setSubscription("token", "ACTIVE", 30, nil)
	f.setFailingMethod(http.MethodGet)

	f.sendToken("token").RequireProblem(http.StatusServiceUnavailable, "storeUnavailable")

	assert.False(t, isPremium(f.buyer))
}

func TestFailedAcknowledgementIsRetriedUntilItSucceeds(t *testing.T) {
	f := newGoogleFixture(t)
	f.setSubscription("token", "ACTIVE", 30, nil)
	f.sendToken("token").RequireSuccess()
	f.setFailingMethod(http.MethodPost)
	require.Error(t, f.RunJob(t.Context(), billing.CheckJobName))
	f.setFailingMethod("")

	for range 2 {
		f.Clock.Advance(5 * time.Minute)
		f.MustRunJob(billing.CheckJobName)
	}

	assert.Equal(t, []string{"token"}, f.listAcknowledgedTokens())
}

func TestPendingPurchaseIsNotAcknowledged(t *testing.T) {
	f := newGoogleFixture(t)
	f.setSubscription("token", "PENDING", 30, nil)
	f.sendToken("token").RequireSuccess()
	f.Clock.Advance(day)

	f.MustRunJob(billing.CheckJobName)

	assert.Empty(t, f.listAcknowledgedTokens())
}

func TestPeriodicCheckFollowsARenewal(t *testing.T) {
	f := newGoogleFixture(t)
	f.setSubscription("token", "ACTIVE", 30, nil)
	f.sendToken("token").RequireSuccess()
	f.setSubscription("token", "ACTIVE", 60, nil)
	f.Clock.Advance(30 * day)

	f.MustRunJob(billing.CheckJobName)

	assert.True(t, isPremium(f.buyer))
}

func TestVoidedPurchaseNotificationEndsPremium(t *testing.T) {
	f := newGoogleFixture(t)
	f.setSubscription("token", "ACTIVE", 30, nil)
	f.sendToken("token").RequireSuccess()
	f.setSubscription("token", "EXPIRED", 0, nil)

	f.sendNotification("secret", "voidedPurchaseNotification", "token").RequireSuccess()

	assert.False(t, isPremium(f.buyer))
}

func TestGoogleNotificationGrantsAndAcknowledgesAPurchaseThatTheAppNeverSent(t *testing.T) {
	f := newGoogleFixture(t)
	f.setSubscription("token", "ACTIVE", 30, nil)

	f.sendNotification("secret", "subscriptionNotification", "token").RequireSuccess()

	assert.True(t, isPremium(f.buyer))
	assert.Equal(t, []string{"token"}, f.listAcknowledgedTokens())
}

func TestGoogleNotificationNeedsTheConfiguredToken(t *testing.T) {
	newGoogleFixture(t).sendNotification("wrong", "subscriptionNotification", "token").RequireProblem(http.StatusForbidden, "forbidden")
}

func TestReplacedTokenGrantsNothing(t *testing.T) {
	f := newGoogleFixture(t)
	f.setSubscription("old", "ACTIVE", 30, nil)
	f.sendToken("old").RequireSuccess()
	otherAccount := f.NewStudent()
	f.setSubscription("new", "ACTIVE", 30, apptest.Object{
		"linkedPurchaseToken": "old", "externalAccountIdentifiers": apptest.Object{"obfuscatedExternalAccountId": otherAccount.User.ID},
	})
	sendReceipt(otherAccount, api.BillingStoreGoogle, "new").RequireSuccess()

	user := apptest.Decode[api.User](f.sendToken("old"))

	assert.False(t, user.IsPremium)
}
