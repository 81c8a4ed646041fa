package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"jalon.app/server/internal/config"
)

func setRequiredVariables(t *testing.T) {
	for _, name := range []string{
		"DATABASE_URL", "REDIS_URL", "PUBLIC_URL", "SESSION_SECRET", "SMTP_ADDRESS", "MAIL_FROM",
		"S3_ENDPOINT", "S3_REGION", "S3_BUCKET", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY",
		"OPERATOR_NAME", "OPERATOR_POSTAL_ADDRESS", "OPERATOR_CONTACT_EMAIL",
	} {
		t.Setenv(name, "0123456789abcdef0123456789abcdef")
	}
}

func TestErrorNamesEveryMissingVariable(t *testing.T) {
	setRequiredVariables(t)
	t.Setenv("REDIS_URL", "")
	t.Setenv("S3_BUCKET", "")

	_, err := config.LoadServer()

	assert.ErrorContains(t, err, "REDIS_URL")
	assert.ErrorContains(t, err, "S3_BUCKET")
}

func TestShortSessionSecretIsRefused(t *testing.T) {
	setRequiredVariables(t)
	t.Setenv("SESSION_SECRET", "short")

	_, err := config.LoadServer()

	assert.EqualError(t, err, "SESSION_SECRET has 5 characters; at least 32 are required")
}
