// Package forumtest sets up threads and reports for the tests of the forum and of moderation.
package forumtest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/notification"
)

// Forum is a test server with one subject, two students and an editor.
type Forum struct {
	*apptest.Server
	SubjectID              uuid.UUID
	Author, Reader, Editor *apptest.Client

	t testing.TB
}

// New starts a Forum that stops with the test.
func New(t testing.TB) *Forum {
	server := apptest.NewServer(t)
	forum := &Forum{Server: server, Author: server.NewStudent(), Reader: server.NewStudent(), Editor: server.NewUser(api.RoleEditor), t: t}
	forum.SubjectID = forum.CreateSubject("Anglais")
	return forum
}

// CreateSubject stores a subject and returns its ID.
func (f *Forum) CreateSubject(name string) uuid.UUID {
	id := uuid.New()
	row := map[string]any{"id": id, "external_id": id.String(), "name": name, "icon": "book-open", "sort_order": 0}
	require.NoError(f.t, f.Query().Table("subjects").Create(row).Error)
	return id
}

// NewThreadInput returns a valid request body with the given title.
func (f *Forum) NewThreadInput(title string, imageURLs ...string) apptest.Object {
	return apptest.Object{"subjectId": f.SubjectID, "title": title, "body": "Je cherche une méthode.", "imageUrls": append([]string{}, imageURLs...)}
}

// CreateThread starts a thread as Author.
func (f *Forum) CreateThread(title string, imageURLs ...string) api.Thread {
	return apptest.Decode[api.Thread](f.Author.Post("/threads", f.NewThreadInput(title, imageURLs...)))
}

// CreatePost replies to thread as client.
func CreatePost(client *apptest.Client, thread api.Thread, body string) api.Post {
	return apptest.Decode[api.Post](client.Post(GetPath(thread)+"/posts", apptest.Object{"body": body}))
}

// GetPath returns the API path of thread.
func GetPath(thread api.Thread) string { return "/threads/" + thread.ID.String() }

// ReloadThread reads thread again as client.
func ReloadThread(client *apptest.Client, thread api.Thread) api.Thread {
	return apptest.Decode[api.Thread](client.Get(GetPath(thread)))
}

// ListPosts returns the first page of the replies that client sees.
func ListPosts(client *apptest.Client, thread api.Thread) []api.Post {
	return apptest.Decode[api.PostPage](client.Get(GetPath(thread) + "/posts")).Items
}

// ListTitles returns the titles that Reader sees on every page of the list with the given query string.
func (f *Forum) ListTitles(queryString string) []string {
	titles := []string{}
	for cursor := new(""); cursor != nil; {
		page := apptest.Decode[api.ThreadPage](f.Reader.Get("/threads?" + queryString + "&cursor=" + *cursor))
		for _, thread := range page.Items {
			titles = append(titles, thread.Title)
		}
		cursor = page.NextCursor
	}
	return titles
}

// SendReport reports an item as client.
func SendReport(client *apptest.Client, targetType string, id uuid.UUID, reason string) *apptest.Response {
	return client.Post("/reports", apptest.Object{"targetType": targetType, "targetId": id, "reason": reason})
}

// ReportAsNewUsers sends one report for each reason, each from a new student, and returns the students.
func (f *Forum) ReportAsNewUsers(targetType string, id uuid.UUID, reasons ...string) []*apptest.Client {
	var reporters []*apptest.Client
	for _, reason := range reasons {
		reporter := f.NewStudent()
		SendReport(reporter, targetType, id, reason).RequireSuccess()
		reporters = append(reporters, reporter)
	}
	return reporters
}

// SendDecision sends a decision as Editor.
func (f *Forum) SendDecision(targetType string, id uuid.UUID, decision, reason string) *apptest.Response {
	return f.Editor.Post("/moderation/decisions", apptest.Object{"targetType": targetType, "targetId": id, "decision": decision, "reason": reason})
}

// GetQueue returns the first page of the moderation queue.
func (f *Forum) GetQueue() api.ModerationQueuePage {
	return apptest.Decode[api.ModerationQueuePage](f.Editor.Get("/moderation/queue"))
}

// ListNotifications returns the stored notifications of client.
func (f *Forum) ListNotifications(client *apptest.Client) []notification.Notification {
	var notifications []notification.Notification
	require.NoError(f.t, f.Query().Order("id").Find(&notifications, "user_id = ?", client.User.ID).Error)
	return notifications
}
