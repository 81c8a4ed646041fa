// Package auth signs users in with an e-mail code or a passkey, and keeps their sessions.
package auth

// Config holds the session secret and the identities that passkeys are bound to.
type Config struct {
	// PublicURL is the origin at which users reach the API. Its host is the WebAuthn relying party.
	PublicURL     string `env:"PUBLIC_URL,notEmpty"`
	SessionSecret string `env:"SESSION_SECRET,notEmpty"`
	// AppleAppID is the team ID and the bundle ID, joined by a dot.
	AppleAppID     string `env:"APPLE_APP_ID"`
	AndroidPackage string `env:"ANDROID_PACKAGE" envDefault:"app.jalon"`
	// AndroidCertificateFingerprints are SHA-256 digests in colon-separated hexadecimal.
	AndroidCertificateFingerprints []string `env:"ANDROID_CERTIFICATE_FINGERPRINTS"`
}
