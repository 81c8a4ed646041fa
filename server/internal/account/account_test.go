package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
)

// openHomeAt opens Home at each timestamp in turn, and returns the last summary.
func openHomeAt(server *apptest.Server, student *apptest.Client, timestamps ...string) api.Home {
	var summary api.Home
	for _, timestamp := range timestamps {
		server.Clock.Set(timestamp)
		summary = apptest.Decode[api.Home](student.Get("/home"))
	}
	return summary
}

func TestStreak(t *testing.T) {
	cases := []struct {
		name       string
		timestamps []string
		expected   int
	}{
		{"two visits in one Paris day count once", []string{"2027-01-11T23:30:00Z", "2027-01-12T22:30:00Z"}, 1},
		{"consecutive days add up", []string{"2027-01-11T09:00:00Z", "2027-01-12T09:00:00Z", "2027-01-13T09:00:00Z"}, 3},
		{"a missed day resets to 1", []string{"2027-01-11T09:00:00Z", "2027-01-12T09:00:00Z", "2027-01-14T09:00:00Z"}, 1},
		{"D1: the 23-hour day ends at 22:00 UTC", []string{"2027-03-28T21:30:00Z", "2027-03-28T22:30:00Z"}, 2},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			server := apptest.NewServer(t)

			summary := openHomeAt(server, server.NewStudent(), testCase.timestamps...)

			assert.Equal(t, testCase.expected, summary.User.StreakDays)
		})
	}
}

func TestActivityQueuedOfflineFillsAGapInTheStreak(t *testing.T) {
	server := apptest.NewServer(t)
	student := server.NewStudent()
	openHomeAt(server, student, "2027-01-11T09:00:00Z", "2027-01-13T09:00:00Z")

	require.NoError(t, server.Accounts.RecordActivity(t.Context(), student.User, server.Now().Add(-24*time.Hour)))

	assert.Equal(t, 3, apptest.Decode[api.User](student.Get("/me")).StreakDays)
}

func TestHomeListsActiveDatesFromMonday(t *testing.T) {
	server := apptest.NewServer(t)

	summary := openHomeAt(server, server.NewStudent(), "2027-01-17T09:00:00Z", "2027-01-18T09:00:00Z")

	require.Len(t, summary.ActiveDates, 1)
	assert.Equal(t, "2027-01-18", summary.ActiveDates[0].String())
}

func TestProfileUpdateChangesOnlyTheGivenFields(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()

	user := apptest.Decode[api.User](student.Patch("/me", apptest.Object{"city": " Nantes ", "emailNotifications": false}))

	assert.Equal(t, "Nantes", user.City)
	assert.False(t, user.EmailNotifications)
	assert.Equal(t, "Inès Marchal", user.DisplayName)
}

func TestProfileUpdateCannotSetRoleOrPremium(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()

	user := apptest.Decode[api.User](student.Patch("/me", apptest.Object{"role": "editor", "isPremium": true}))

	assert.Equal(t, api.RoleStudent, user.Role)
	assert.False(t, user.IsPremium)
}

func TestNameLengthCountsCodePoints(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()

	student.Patch("/me", apptest.Object{"displayName": strings.Repeat("🎓", 80)}).RequireSuccess()
	student.Patch("/me", apptest.Object{"displayName": strings.Repeat("a", 81)}).RequireProblem(http.StatusUnprocessableEntity, "validationFailed")
}

func TestPremiumEndsAtPremiumUntil(t *testing.T) {
	server := apptest.NewServer(t)
	student := server.NewStudent()
	require.NoError(t, server.Accounts.Update(t.Context(), student.User, map[string]any{"premium_until": server.Now().Add(time.Hour)}))
	require.True(t, apptest.Decode[api.User](student.Get("/me")).IsPremium)

	server.Clock.Advance(time.Hour)

	assert.False(t, apptest.Decode[api.User](student.Get("/me")).IsPremium)
}
