package billing_test

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"maps"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/app"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/billing"
)

const purchasesPath = "/androidpublisher/v3/applications/app.jalon/purchases/"

var generateServiceAccountKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })

// googleFixture runs the server against a local stand-in for Google's token and Play Developer endpoints.
type googleFixture struct {
	*apptest.Server
	t     *testing.T
	buyer *apptest.Client

	mutex              sync.Mutex
	subscriptions      map[string]apptest.Object
	acknowledgedTokens []string
	// failingMethod is the HTTP method that the stand-in answers with 503, or "".
	failingMethod string
}

func newGoogleFixture(t *testing.T) *googleFixture {
	f := &googleFixture{t: t, subscriptions: map[string]apptest.Object{}}
	standIn := httptest.NewServer(f)
	t.Cleanup(standIn.Close)
	key, err := generateServiceAccountKey()
	require.NoError(t, err)
	serviceAccount, err := json.Marshal(apptest.Object{
		"client_email": "jalon@example.com", "token_uri": standIn.URL + "/token",
		"private_key": string(pem.EncodeToMemory(&pem.Block{Type: "RSA PRIVATE KEY", Bytes: x509.MarshalPKCS1PrivateKey(key)})),
	})
	require.NoError(t, err)
	client, err := billing.NewGoogleClient(serviceAccount)
	require.NoError(t, err)
	f.Server = apptest.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.BillingStores.Google = &billing.GooglePlay{
			Client: client, BaseURL: standIn.URL, PackageName: "app.jalon", NotificationToken: "secret", Now: dependencies.Now,
		}
	})
	f.buyer = f.NewStudent()
	return f
}

func (f *googleFixture) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	writer.Header().Set("Content-Type", "application/json")
	readToken, isRead := strings.CutPrefix(request.URL.Path, purchasesPath+"subscriptionsv2/tokens/")
	action, isAction := strings.CutPrefix(request.URL.Path, purchasesPath+"subscriptions/"+billing.ProductID+"/tokens/")
	acknowledgedToken, isAcknowledgement := strings.CutSuffix(action, ":acknowledge")
	switch {
	case request.URL.Path == "/token":
		_ = json.NewEncoder(writer).Encode(apptest.Object{"access_token": "access", "token_type": "Bearer", "expires_in": 3600})
	case request.Header.Get("Authorization") != "Bearer access":
		writer.WriteHeader(http.StatusUnauthorized)
	case request.Method == f.failingMethod:
		writer.WriteHeader(http.StatusServiceUnavailable)
	case isRead && f.subscriptions[readToken] != nil:
		_ = json.NewEncoder(writer).Encode(f.subscriptions[readToken])
	case isAction && isAcknowledgement:
		f.acknowledgedTokens = append(f.acknowledgedTokens, acknowledgedToken)
		f.subscriptions[acknowledgedToken]["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
	default:
		writer.WriteHeader(http.StatusBadRequest)
	}
}

// setSubscription makes the stand-in answer for token with the buyer's unacknowledged subscription.
func (f *googleFixture) setSubscription(token, state string, expiryDayIndex int, changes apptest.Object) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.subscriptions[token] = apptest.Object{
		"subscriptionState":          "SUBSCRIPTION_STATE_" + state,
		"acknowledgementState":       "ACKNOWLEDGEMENT_STATE_PENDING",
		"externalAccountIdentifiers": apptest.Object{"obfuscatedExternalAccountId": f.buyer.User.ID},
		"lineItems":                  []apptest.Object{{"productId": billing.ProductID, "expiryTime": apptest.StartTime.AddDate(0, 0, expiryDayIndex)}},
	}
	maps.Copy(f.subscriptions[token], changes)
}

func (f *googleFixture) setFailingMethod(method string) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.failingMethod = method
}

func (f *googleFixture) listAcknowledgedTokens() []string {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return f.acknowledgedTokens
}

func (f *googleFixture) sendToken(token string) *apptest.Response {
	return sendReceipt(f.buyer, api.BillingStoreGoogle, token)
}

func (f *googleFixture) sendNotification(secret, kind, token string) *apptest.Response {
	data, err := json.Marshal(apptest.Object{kind: apptest.Object{"purchaseToken": token}})
	require.NoError(f.t, err)
	return f.NewClient("").Post("/billing/notifications/google?token="+secret, apptest.Object{"message": apptest.Object{"data": data}})
}
