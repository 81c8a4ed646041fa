package billing

import (
	"fmt"
	"os"

	"jalon.app/server/internal/calendar"
)

// Config holds the stores' settings. A store without its first setting is not configured.
type Config struct {
	// AppleStoreID is the app's numeric Apple ID in App Store Connect.
	AppleStoreID             int64  `env:"APPLE_STORE_ID"`
	AppleBundleID            string `env:"APPLE_BUNDLE_ID" envDefault:"app.jalon"`
	GoogleServiceAccountFile string `env:"GOOGLE_SERVICE_ACCOUNT_FILE"`
	GoogleNotificationToken  string `env:"GOOGLE_NOTIFICATION_TOKEN"`
}

// NewStores returns the real clients of the configured stores.
func NewStores(config Config, androidPackage string, now calendar.Clock) (Stores, error) {
	var stores Stores
	if config.AppleStoreID != 0 {
		root, err := LoadAppleRoot()
		if err != nil {
			return Stores{}, err
		}
		stores.Apple = &AppStore{Root: root, BundleID: config.AppleBundleID, StoreID: config.AppleStoreID}
	}
	if config.GoogleServiceAccountFile != "" {
		serviceAccount, err := os.ReadFile(config.GoogleServiceAccountFile)
		if err != nil {
			return Stores{}, fmt.Errorf("read GOOGLE_SERVICE_ACCOUNT_FILE: %w", err)
		}
		client, err := NewGoogleClient(serviceAccount)
		if err != nil {
			return Stores{}, fmt.Errorf("GOOGLE_SERVICE_ACCOUNT_FILE: %w", err)
		}
		stores.Google = &GooglePlay{
			Client: client, BaseURL: googleAPIURL, PackageName: androidPackage,
			NotificationToken: config.GoogleNotificationToken, Now: now,
		}
	}
	return stores, nil
}
