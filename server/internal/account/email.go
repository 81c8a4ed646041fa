package account

import (
	"net/http"
	"net/mail"
	"strings"

	"jalon.app/server/internal/problem"
)

// ErrInvalidEmail refuses a text that is not one bare e-mail address.
var ErrInvalidEmail = problem.New(http.StatusUnprocessableEntity, "invalidEmail", "email is not an e-mail address")

// NormalizeEmail returns the trimmed, lower-case form under which an address is stored.
func NormalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email {
		return "", ErrInvalidEmail
	}
	return email, nil
}
