package messaging_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestMessageReachesRecipientOnAnotherInstance(t *testing.T) {
	f := newFixture(t)
	publisher := f.NewInstance().NewClient(f.Publisher.Token)
	socket := publisher.OpenSocket("threads")

	f.sendMessage(f.Student, f.Publisher, "Bonjour")

	socket.WaitForTopic("conversations")
	socket.WaitForTopic("home")
	assert.Equal(t, []string{"Bonjour"}, f.listBodies(publisher, f.Student))
}

func TestReadMarkReachesSenderOnAnotherInstance(t *testing.T) {
	f := newFixture(t)
	message := f.sendMessage(f.Student, f.Publisher, "Bonjour")
	student := f.NewInstance().NewClient(f.Student.Token)
	socket := student.OpenSocket("threads")

	markRead(f.Publisher, message)

	socket.WaitForTopic("conversations")
	assert.NotNil(t, f.listMessages(student, f.Publisher, "").Items[0].ReadAt)
}

func TestReconnectingToAnotherInstanceCatchesUpAndResumesEvents(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.Publisher.OpenSocket("threads").Close())
	f.sendMessage(f.Student, f.Publisher, "Missed")

	publisher := f.NewInstance().NewClient(f.Publisher.Token)
	socket := publisher.OpenSocket("threads")
	assert.Equal(t, []string{"Missed"}, f.listBodies(publisher, f.Student))

	f.sendMessage(f.Student, f.Publisher, "Live")
	socket.WaitForTopic("conversations")
	assert.Equal(t, 2, countUnread(publisher))
}
