package billing_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"maps"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/app"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/billing"
)

const (
	day     = 24 * time.Hour
	storeID = 1234
)

var (
	leafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
	unrelatedOID    = asn1.ObjectIdentifier{1, 2, 3}
)

type authority struct {
	certificate *x509.Certificate
	key         *ecdsa.PrivateKey
}

// issueCertificate returns a certificate valid for a year around the clock's start, self-signed if issuer is nil.
func issueCertificate(t testing.TB, issuer *authority, oid asn1.ObjectIdentifier, isCA bool) *authority {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	template := &x509.Certificate{
		Subject:   pkix.Name{CommonName: rand.Text()},
		NotBefore: apptest.StartTime.AddDate(-1, 0, 0), NotAfter: apptest.StartTime.AddDate(1, 0, 0),
		IsCA: isCA, BasicConstraintsValid: true,
		ExtraExtensions: []pkix.Extension{{Id: oid, Value: asn1.NullBytes}},
	}
	if issuer == nil {
		issuer = &authority{template, key}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.certificate, key.Public(), issuer.key)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return &authority{certificate, key}
}

// signer lists a chain from its leaf to its root.
type signer []*authority

func newSigner(t testing.TB, root *authority, intermediateOID, leafOID asn1.ObjectIdentifier) signer {
	intermediate := issueCertificate(t, root, intermediateOID, true)
	return signer{issueCertificate(t, intermediate, leafOID, false), intermediate, root}
}

func (s signer) signClaims(t testing.TB, claims jwt.MapClaims) string {
	token := jwt.NewWithClaims(jwt.SigningMethodES256, claims)
	var chain []string
	for _, entry := range s {
		chain = append(chain, base64.StdEncoding.EncodeToString(entry.certificate.Raw))
	}
	token.Header["x5c"] = chain
	signed, err := token.SignedString(s[0].key)
	require.NoError(t, err)
	return signed
}

type appleFixture struct {
	*apptest.Server
	t      testing.TB
	root   *authority
	signer signer
	buyer  *apptest.Client
}

func newAppleFixture(t testing.TB) *appleFixture {
	root := issueCertificate(t, nil, unrelatedOID, true)
	server := apptest.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.BillingStores.Apple = &billing.AppStore{Root: root.certificate, BundleID: "app.jalon", StoreID: storeID}
	})
	return &appleFixture{server, t, root, newSigner(t, root, intermediateOID, leafOID), server.NewStudent()}
}

func getDayMilliseconds(dayIndex int) int64 {
	return apptest.StartTime.AddDate(0, 0, dayIndex).UnixMilli()
}

// newTransaction returns the buyer's transaction for days 0 to 30, signed now, with changes applied.
func (f *appleFixture) newTransaction(changes jwt.MapClaims) jwt.MapClaims {
	claims := jwt.MapClaims{
		"bundleId": "app.jalon", "environment": "Production", "productId": billing.ProductID,
		"originalTransactionId": "1000", "appAccountToken": f.buyer.User.ID.String(),
		"purchaseDate": getDayMilliseconds(0), "expiresDate": getDayMilliseconds(30), "signedDate": f.Now().UnixMilli(),
	}
	maps.Copy(claims, changes)
	return claims
}

func (f *appleFixture) signTransaction(changes jwt.MapClaims) string {
	return f.signer.signClaims(f.t, f.newTransaction(changes))
}

func (f *appleFixture) sendNotification(id, signedTransaction string, dataChanges jwt.MapClaims) *apptest.Response {
	data := jwt.MapClaims{"appAppleId": storeID, "bundleId": "app.jalon", "environment": "Production", "signedTransactionInfo": signedTransaction}
	maps.Copy(data, dataChanges)
	payload := f.signer.signClaims(f.t, jwt.MapClaims{"notificationUUID": id, "signedDate": f.Now().UnixMilli(), "data": data})
	return f.NewClient("").Post("/billing/notifications/apple", apptest.Object{"signedPayload": payload})
}

func sendReceipt(client *apptest.Client, store api.BillingStore, receipt string) *apptest.Response {
	return client.Post("/billing/verify", api.StoreReceipt{Store: store, Receipt: receipt})
}

func sendAppleReceipt(client *apptest.Client, receipt string) *apptest.Response {
	return sendReceipt(client, api.BillingStoreApple, receipt)
}

func isPremium(client *apptest.Client) bool {
	return apptest.Decode[api.User](client.Get("/me")).IsPremium
}
