package auth

import (
	"crypto/sha256"
	"encoding/base64"
	"encoding/hex"
	"fmt"
	"net/url"
	"strings"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"

	"jalon.app/server/internal/account"
)

// NewRelyingParty accepts passkeys from config's origin and from each Android signing certificate.
func NewRelyingParty(config Config) (*webauthn.WebAuthn, error) {
	publicURL, err := url.Parse(config.PublicURL)
	if err != nil || publicURL.Host == "" {
		return nil, fmt.Errorf("PUBLIC_URL %q is not an absolute URL", config.PublicURL)
	}
	var androidOrigins []string
	for _, fingerprint := range config.AndroidCertificateFingerprints {
		digest, err := hex.DecodeString(strings.ReplaceAll(fingerprint, ":", ""))
		if err != nil || len(digest) != sha256.Size {
			return nil, fmt.Errorf("ANDROID_CERTIFICATE_FINGERPRINTS: %q is not a SHA-256 fingerprint", fingerprint)
		}
		androidOrigins = append(androidOrigins, "android:apk-key-hash:"+base64.RawURLEncoding.EncodeToString(digest))
	}
	return webauthn.New(&webauthn.Config{
		RPID:            publicURL.Hostname(),
		RPDisplayName:   "Jalon",
		RPOrigins:       []string{publicURL.Scheme + "://" + publicURL.Host},
		RPOpaqueOrigins: androidOrigins,
		AuthenticatorSelection: protocol.AuthenticatorSelection{
			RequireResidentKey: protocol.ResidentKeyRequired(),
			ResidentKey:        protocol.ResidentKeyRequirementRequired,
			UserVerification:   protocol.VerificationRequired,
		},
		ExtensionsUnsolicitedOutputPolicy: protocol.UnsolicitedOutputPolicyIgnore,
	})
}

// passkeyOwner adapts a user to webauthn.User.
type passkeyOwner struct {
	user     *account.User
	passkeys []passkey
}

func (o passkeyOwner) WebAuthnID() []byte          { return o.user.ID[:] }
func (o passkeyOwner) WebAuthnName() string        { return o.user.Email }
func (o passkeyOwner) WebAuthnDisplayName() string { return o.user.Email }

func (o passkeyOwner) WebAuthnCredentials() []webauthn.Credential {
	credentials := make([]webauthn.Credential, len(o.passkeys))
	for index, stored := range o.passkeys {
		credentials[index] = stored.Credential
	}
	return credentials
}
