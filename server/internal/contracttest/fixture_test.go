package contracttest_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/content/contenttest"
	"jalon.app/server/internal/media"
)

type caller string

const (
	anonymous      caller = "anonymous"
	student        caller = "student"
	otherStudent   caller = "otherStudent"
	recruiter      caller = "recruiter"
	otherRecruiter caller = "otherRecruiter"
	editor         caller = "editor"
	closedAccount  caller = "closedAccount"
)

// fixture holds one resource of each type. student and recruiter own all that can be owned.
type fixture struct {
	*apptest.Server
	t          *testing.T
	clients    map[caller]*apptest.Client
	operations map[string]operation
	// ids maps a resource name, such as "cv", to its ID.
	ids map[string]string
}

func newFixture(t *testing.T) *fixture {
	server := apptest.NewServer(t)
	f := &fixture{Server: server, t: t, operations: listOperations(server.Contract.Document), ids: map[string]string{}}
	f.clients = map[caller]*apptest.Client{
		anonymous:      server.NewClient(""),
		student:        server.NewPremiumStudent(),
		otherStudent:   server.NewStudent(),
		recruiter:      server.NewUser(api.RoleRecruiter),
		otherRecruiter: server.NewUser(api.RoleRecruiter),
		editor:         server.NewUser(api.RoleEditor),
		closedAccount:  server.NewStudent(),
	}
	f.createUsers()
	f.createContent()
	f.createStudentResources()
	f.createRecruiterResources()
	return f
}

// create sends an operation's example and keeps the new resource's ID under name.
func (f *fixture) create(name string, author caller, operationID string, overrides apptest.Object) {
	f.t.Helper()
	response := f.buildRequest(f.operations[operationID], overrides).send(f.clients[author])
	f.ids[name] = apptest.Decode[struct{ ID string }](response).ID
}

func (f *fixture) findID(query string, arguments ...any) string {
	var id uuid.UUID
	require.NoError(f.t, f.Query().Raw(query, arguments...).Row().Scan(&id))
	return id.String()
}

func (f *fixture) createUsers() {
	ctx := f.t.Context()
	require.NoError(f.t, f.Accounts.Update(ctx, f.clients[closedAccount].User, map[string]any{"deletion_requested_at": f.Now()}))
	suspended := f.NewStudent().User
	require.NoError(f.t, f.Accounts.Update(ctx, suspended, map[string]any{"suspended_at": f.Now()}))
	f.ids["suspendedUser"] = suspended.ID.String()
	f.ids["user"] = f.NewStudent().User.ID.String()
	f.ids["recruiter"] = f.clients[recruiter].User.ID.String()
}

func (f *fixture) createContent() {
	f.create("subject", editor, "createSubject", nil)
	f.create("note", editor, "createNote", nil)
	f.create("deck", editor, "createDeck", nil)
	f.create("card", editor, "createCard", nil)
	f.create("draftQuestion", editor, "createQuestionItem", nil)
	var batch content.Batch
	for range 10 {
		batch.Questions = append(batch.Questions, contenttest.NewQuestion(uuid.NewString(), content.ExamTOEIC, "5"))
	}
	_, err := content.Importer{DB: f.DB}.Import(f.t.Context(), batch)
	require.NoError(f.t, err)
	f.ids["question"] = f.findID("SELECT id FROM questions WHERE status = 'published'")
	f.ids["blockedTerm"] = f.findID("SELECT id FROM blocked_terms")
}

func (f *fixture) createStudentResources() {
	owner := f.clients[student]
	f.create("cv", student, "createCv", nil)
	f.create("savedSearch", student, "createSavedSearch", nil)
	f.create("thread", student, "createThread", nil)
	f.create("post", student, "createPost", nil)
	f.create("attempt", student, "startAttempt", nil)
	f.create("", student, "saveAttemptAnswer", nil)
	f.create("mistakeCard", student, "createMistakeCard", nil)
	f.create("", student, "createCardReview", nil)
	f.ids["cardReview"] = f.findID("SELECT id FROM card_reviews")
	f.create("", otherRecruiter, "createPost", nil)
	f.ids["notification"] = f.findID("SELECT id FROM notifications WHERE user_id = ?", owner.User.ID)
	f.ids["passkey"] = f.findID(`INSERT INTO passkeys VALUES (gen_random_uuid(), ?, 'id', '{}', 'iPhone', ?) RETURNING id`, owner.User.ID, f.Now())
	privateImageID, _ := media.ParseURL(owner.UploadImage(api.MediaVisibilityPrivate))
	f.ids["privateImage"] = privateImageID.String()
}

func (f *fixture) createRecruiterResources() {
	publish := func(targetType, name string) {
		decision := apptest.Object{"targetType": targetType, "targetId": f.ids[name], "decision": "publish"}
		f.clients[editor].Post("/moderation/decisions", decision).RequireSuccess()
	}
	f.create("offer", recruiter, "createOffer", nil)
	publish("offer", "offer")
	f.create("application", student, "createApplication", nil)
	f.create("offerWithoutApplicant", recruiter, "createOffer", nil)
	publish("offer", "offerWithoutApplicant")
	f.create("pendingOffer", recruiter, "createOffer", nil)
	f.create("listing", recruiter, "createHousingListing", nil)
	publish("housing", "listing")
	f.create("message", student, "sendMessage", nil)
}
