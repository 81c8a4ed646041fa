package realtime_test

import (
	"context"
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/apptest"
)

func TestEventReachesASocketOnAnotherInstance(t *testing.T) {
	server := apptest.NewServer(t)
	student := server.NewStudent()
	socket := server.NewInstance().NewClient(student.Token).OpenSocket()

	server.Events.PublishToUser(t.Context(), student.User.ID, "notifications")

	assert.Equal(t, "notifications", socket.ReadTopic())
}

func TestSubscribingDoesNotRevealAnotherUsersEvents(t *testing.T) {
	server := apptest.NewServer(t)
	socket := server.NewStudent().OpenSocket("notifications", "threads/1")

	server.Events.PublishToUser(t.Context(), server.NewStudent().User.ID, "notifications")
	server.Events.PublishToSubscribers(t.Context(), "threads/1")

	assert.Equal(t, "threads/1", socket.ReadTopic())
}

func TestPublicTopicReachesOnlyItsSubscribers(t *testing.T) {
	server := apptest.NewServer(t)
	socket := server.NewStudent().OpenSocket("threads/2")

	server.Events.PublishToSubscribers(t.Context(), "threads/1", "threads/2")

	assert.Equal(t, "threads/2", socket.ReadTopic())
}

func TestRolledBackTransactionPublishesNothing(t *testing.T) {
	server := apptest.NewServer(t)
	student := server.NewStudent()
	socket := student.OpenSocket()

	require.Error(t, server.DB.Transaction(t.Context(), func(ctx context.Context) error {
		server.Events.PublishToUser(ctx, student.User.ID, "rolledBack")
		return errors.New("rollback")
	}))
	server.Events.PublishToUser(t.Context(), student.User.ID, "committed")

	assert.Equal(t, "committed", socket.ReadTopic())
}

func TestSignOutClosesTheSocket(t *testing.T) {
	student := apptest.NewServer(t).NewStudent()
	socket := student.OpenSocket()

	student.Post("/auth/sign-out", nil).RequireSuccess()

	socket.WaitForClose()
}
