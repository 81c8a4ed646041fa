// Package config reads the production settings from the environment.
package config

import (
	"fmt"

	"github.com/caarlos0/env/v11"

	"jalon.app/server/internal/auth"
	"jalon.app/server/internal/billing"
	"jalon.app/server/internal/legal"
	"jalon.app/server/internal/mail"
	"jalon.app/server/internal/objectstore"
)

const minSessionSecretLength = 32

// Database is all that the migrate and grant-role commands need.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Server is what the serve and worker commands need.
type Server struct {
	HTTPAddress    string   `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	RedisURL       string   `env:"REDIS_URL,notEmpty"`
	Database       Database
	Auth           auth.Config
	Mail           mail.Config
	Store          objectstore.Config
	Billing        billing.Config
	Operator       legal.Operator
}

// LoadServer reads Server, and names every missing variable in its error.
func LoadServer() (Server, error) {
	settings, err := env.ParseAs[Server]()
	if err != nil {
		return Server{}, err
	}
	if length := len(settings.Auth.SessionSecret); length < minSessionSecretLength {
		return Server{}, fmt.Errorf("SESSION_SECRET has %d characters; at least %d are required", length, minSessionSecretLength)
	}
	return settings, nil
}
