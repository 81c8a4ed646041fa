package messaging_test

import (
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestInboxSortsByLatestMessageWithUnreadCounts(t *testing.T) {
	f := newFixture(t)
	f.sendMessage(f.Student, f.Publisher, "First")
	f.Clock.Advance(time.Minute)
	f.sendMessage(f.NewStudent(), f.Publisher, "Second")
	f.Clock.Advance(time.Minute)
	f.sendMessage(f.Student, f.Publisher, "Third")

	entries := listInbox(f.Publisher, "").Items

	require.Len(t, entries, 2)
	assert.Equal(t, f.getConversation(f.Publisher, f.Student), entries[0].Conversation)
	assert.Equal(t, []string{"Third", "Second"}, []string{entries[0].LastMessage.Body, entries[1].LastMessage.Body})
	assert.Equal(t, []int{2, 1}, []int{entries[0].UnreadCount, entries[1].UnreadCount})
	assert.Equal(t, 3, countUnread(f.Publisher))
	assert.Zero(t, countUnread(f.Student))
}

func TestInboxIsPaged(t *testing.T) {
	f := newFixture(t)
	for index := range 21 {
		f.sendMessage(f.NewStudent(), f.Publisher, strconv.Itoa(index))
	}

	secondPage := listInbox(f.Publisher, *listInbox(f.Publisher, "").NextCursor)

	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, "0", secondPage.Items[0].LastMessage.Body)
}

func TestMessagesArePagedUnderInserts(t *testing.T) {
	f := newFixture(t)
	for index := range 21 {
		f.sendMessage(f.Student, f.Publisher, strconv.Itoa(index))
	}
	firstPage := f.listMessages(f.Student, f.Publisher, "")
	f.sendMessage(f.Publisher, f.Student, "Reply")

	secondPage := f.listMessages(f.Student, f.Publisher, *firstPage.NextCursor)

	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, "0", secondPage.Items[0].Body)
}

func TestThirdUserReadsNoMessage(t *testing.T) {
	f := newFixture(t)
	f.sendMessage(f.Student, f.Publisher, "Bonjour")
	other := f.NewStudent()

	assert.Empty(t, f.listBodies(other, f.Publisher))
	assert.Empty(t, f.listBodies(other, f.Student))
	assert.Empty(t, listInbox(other, "").Items)
}

func TestReadMarkLeavesLaterMessagesAndOtherConversationsUnread(t *testing.T) {
	f := newFixture(t)
	f.sendMessage(f.NewStudent(), f.Publisher, "Other")
	f.sendMessage(f.Student, f.Publisher, "First")
	seen := f.sendMessage(f.Student, f.Publisher, "Second")
	f.sendMessage(f.Student, f.Publisher, "Third")

	markRead(f.Publisher, seen)

	messages := f.listMessages(f.Student, f.Publisher, "").Items
	assert.Equal(t, []bool{false, true, true}, []bool{messages[0].ReadAt != nil, messages[1].ReadAt != nil, messages[2].ReadAt != nil})
	assert.Equal(t, 2, countUnread(f.Publisher))
}

func TestSenderCannotMarkOwnMessageRead(t *testing.T) {
	f := newFixture(t)

	markRead(f.Student, f.sendMessage(f.Student, f.Publisher, "Bonjour"))

	assert.Equal(t, 1, countUnread(f.Publisher))
}

func TestBlockHidesConversationUntilUnblocked(t *testing.T) {
	f := newFixture(t)
	f.sendMessage(f.Student, f.Publisher, "Bonjour")

	blockUser(f.Publisher, f.Student)
	assert.Empty(t, listInbox(f.Publisher, "").Items)
	assert.Zero(t, countUnread(f.Publisher))

	f.Publisher.Delete("/blocks/" + f.Student.User.ID.String()).RequireSuccess()
	assert.Len(t, listInbox(f.Publisher, "").Items, 1)
}
