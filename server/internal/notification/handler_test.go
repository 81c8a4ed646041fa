package notification_test

import (
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/notification"
)

type fixture struct {
	*apptest.Server
	user *apptest.Client
	t    *testing.T
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := apptest.NewServer(t)
	return fixture{server, server.NewStudent(), t}
}

func (f fixture) notifyUser(kind notification.Kind, title, outcome string) {
	require.NoError(f.t, f.Notifications.Notify(f.t.Context(), notification.Notification{
		UserID: f.user.User.ID, Kind: kind, TargetType: "application", TargetID: uuid.New(), Title: title, Outcome: outcome,
	}))
}

func (f fixture) notifyReplies(count int) []api.Notification {
	for index := range count {
		f.notifyUser(notification.KindReply, strconv.Itoa(index), "")
	}
	return listNotifications(f.user, "").Items
}

func listNotifications(client *apptest.Client, cursor string) api.NotificationPage {
	return apptest.Decode[api.NotificationPage](client.Get("/notifications?cursor=" + cursor))
}

func (f fixture) listReadFlags() (flags []bool) {
	for _, item := range listNotifications(f.user, "").Items {
		flags = append(flags, item.IsRead)
	}
	return flags
}

func TestNotificationsArePagedNewestFirst(t *testing.T) {
	f := newFixture(t)
	assert.Equal(t, "20", f.notifyReplies(21)[0].Title)

	secondPage := listNotifications(f.user, *listNotifications(f.user, "").NextCursor)

	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, "0", secondPage.Items[0].Title)
}

func TestMarkingOneReadLowersHomeCount(t *testing.T) {
	f := newFixture(t)
	items := f.notifyReplies(3)

	f.user.Post("/notifications/"+items[1].ID.String()+"/read", nil).RequireSuccess()

	assert.Equal(t, []bool{false, true, false}, f.listReadFlags())
	assert.Equal(t, 2, apptest.Decode[api.Home](f.user.Get("/home")).UnreadNotificationCount)
}

func TestMarkingOlderReadLeavesNewerUnread(t *testing.T) {
	f := newFixture(t)
	items := f.notifyReplies(3)

	f.user.Post("/notifications/"+items[1].ID.String()+"/read?includeOlder=true", nil).RequireSuccess()

	assert.Equal(t, []bool{false, true, true}, f.listReadFlags())
}

func TestAnotherUserNeitherListsNorMarksNotification(t *testing.T) {
	f := newFixture(t)
	items := f.notifyReplies(1)
	other := f.NewStudent()

	other.Post("/notifications/"+items[0].ID.String()+"/read", nil).RequireSuccess()

	assert.Empty(t, listNotifications(other, "").Items)
	assert.Equal(t, []bool{false}, f.listReadFlags())
}

func TestNotificationReachesSocketOnAnotherInstance(t *testing.T) {
	f := newFixture(t)
	socket := f.NewInstance().NewClient(f.user.Token).OpenSocket("threads")

	f.notifyReplies(1)

	assert.Equal(t, []string{"notifications", "home"}, []string{socket.ReadTopic(), socket.ReadTopic()})
}

func TestNotificationsArePurgedAfter180Days(t *testing.T) {
	f := newFixture(t)
	f.notifyReplies(1)
	f.Clock.Advance(time.Hour)
	f.notifyReplies(1)
	f.Clock.Advance(180 * 24 * time.Hour)

	f.MustRunJob("notifications:purge-old")

	assert.Equal(t, 1, f.CountRows("notifications"))
}
