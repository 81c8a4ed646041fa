package moderation

import (
	"strings"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
)

// FormatPublicName returns the first word of displayName and the initial of its last: "Inès Marchal" gives "Inès M.".
// Of an e-mail address typed as a name, only the first letter is kept.
func FormatPublicName(displayName string) string {
	words := strings.Fields(displayName)
	if len(words) == 0 {
		return ""
	}
	firstName := words[0]
	if strings.Contains(firstName, "@") {
		firstName = formatInitial(firstName)
	}
	if len(words) == 1 {
		return firstName
	}
	return firstName + " " + formatInitial(words[len(words)-1])
}

func formatInitial(word string) string {
	return strings.ToUpper(string([]rune(word)[0])) + "."
}

// toModerationUser returns nil if a left join found no open account.
func toModerationUser(id *uuid.UUID, displayName *string) *api.ModerationUser {
	if id == nil || displayName == nil {
		return nil
	}
	return &api.ModerationUser{ID: *id, Name: FormatPublicName(*displayName)}
}
