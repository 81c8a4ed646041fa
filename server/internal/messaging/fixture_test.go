package messaging_test

import (
	"testing"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/housing/housingtest"
	"jalon.app/server/internal/pagination"
)

type fixture struct {
	housingtest.Fixture
	listing api.HousingListing
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	base := housingtest.NewFixture(apptest.NewServer(t))
	return fixture{base, base.PublishListing(nil)}
}

func (f fixture) postMessage(from, to *apptest.Client, body string) *apptest.Response {
	return from.Post("/messages", apptest.Object{"listingId": f.listing.ID, "toId": to.User.ID, "body": body})
}

func (f fixture) sendMessage(from, to *apptest.Client, body string) api.Message {
	return apptest.Decode[api.Message](f.postMessage(from, to, body))
}

func (f fixture) getPath(participant *apptest.Client) string {
	return "/conversations/" + f.listing.ID.String() + "/" + participant.User.ID.String()
}

func (f fixture) getConversation(reader, participant *apptest.Client) api.Conversation {
	return apptest.Decode[api.Conversation](reader.Get(f.getPath(participant)))
}

func (f fixture) listMessages(reader, participant *apptest.Client, cursor string) api.MessagePage {
	return apptest.Decode[api.MessagePage](reader.Get(f.getPath(participant) + "/messages?cursor=" + cursor))
}

func (f fixture) listBodies(reader, participant *apptest.Client) []string {
	return pagination.MapItems(f.listMessages(reader, participant, "").Items, func(message api.Message) string { return message.Body })
}

func listInbox(reader *apptest.Client, cursor string) api.InboxPage {
	return apptest.Decode[api.InboxPage](reader.Get("/conversations?cursor=" + cursor))
}

func countUnread(reader *apptest.Client) int {
	return apptest.Decode[api.Home](reader.Get("/home")).UnreadMessageCount
}

func markRead(reader *apptest.Client, message api.Message) {
	reader.Post("/messages/"+message.ID.String()+"/read", nil).RequireSuccess()
}

func blockUser(blocker, blocked *apptest.Client) {
	blocker.Put("/blocks/"+blocked.User.ID.String(), nil).RequireSuccess()
}
