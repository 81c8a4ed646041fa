package privacy_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
)

func TestPurgeLeavesNoTrace(t *testing.T) {
	f := newFixture(t)
	require.NotEmpty(t, f.listObjectKeys())

	f.purgeUser()

	assert.Empty(t, f.findTraces(f.user.User.ID.String()))
	assert.Empty(t, f.findTraces(f.user.User.Email))
	assert.Empty(t, f.findTraces("Marker"))
	assert.Empty(t, f.listObjectKeys())
}

func TestFixtureFillsEveryForeignKeyToUsers(t *testing.T) {
	f := newFixture(t)

	for _, reference := range f.listUserReferences() {
		table, column, _ := strings.Cut(reference, ".")
		rows := f.listStrings(fmt.Sprintf("SELECT 'row' FROM %s WHERE %s = ?", table, column), f.user.User.ID)
		assert.NotEmpty(t, rows, "add a row for %s to testdata/user_rows.sql, so that the purge is tested on it", reference)
	}
}

// A column without a foreign key is not reached by the cascade, so each one must have been reviewed.
func TestEveryColumnThatCouldNameAUserWithoutAForeignKeyIsReviewed(t *testing.T) {
	handledByPurge := []string{
		"audit_entries.target_id", "code_failures.email", "moderation_entries.target_id",
		"notifications.target_id", "reports.target_id", "sign_in_codes.email", "users.email",
	}
	notUsers := []string{
		"applications.cv_id", "applications.pdf_media_id", "attempt_answers.item_id", "cvs.edit_session_id",
		"inbox_entries.last_message_id", "question_histories.item_id", "question_histories.question_id", "question_revisions.group_id",
	}

	actual := newFixture(t).listStrings(`
		SELECT relname || '.' || attname FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
		WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace AND attnum > 0 AND NOT attisdropped
		AND (atttypid IN ('uuid'::regtype, 'uuid[]'::regtype) AND attname <> 'id' OR attname ~ '(email|user_id)$')
		AND NOT EXISTS (SELECT FROM pg_constraint WHERE contype = 'f' AND conrelid = attrelid AND attnum = ANY (conkey))`)

	assert.ElementsMatch(t, append(handledByPurge, notUsers...), actual)
}

func TestPurgeWaitsUntilDay28(t *testing.T) {
	f := newFixture(t)
	f.user.Delete("/me").RequireSuccess()
	f.Clock.Advance(purgeDelay - time.Second)

	f.MustRunJob(purgeJobName)

	assert.Equal(t, 1, f.CountRows("cvs"))
}

func TestPurgeKeepsForumTextWithoutItsAuthor(t *testing.T) {
	f := newFixture(t)

	f.purgeUser()

	assert.Equal(t, []string{"Public question"}, f.listStrings("SELECT title FROM threads WHERE author_id IS NULL"))
	assert.Equal(t, []string{"Public reply"}, f.listStrings("SELECT body FROM posts WHERE author_id IS NULL"))
}

func TestPurgeKeepsOtherUsersUnrelatedData(t *testing.T) {
	f := newFixture(t)

	f.purgeUser()

	assert.Equal(t, []string{"Analyst"}, f.listStrings("SELECT title FROM offers"))
	assert.Equal(t, []string{"Another question"}, f.listStrings("SELECT title FROM notifications"))
	assert.Equal(t, []string{"unrelated"}, f.listStrings("SELECT key FROM idempotency_keys"))
}

func TestPurgeKeepsAnImageThatAQuestionUses(t *testing.T) {
	f := newFixture(t)
	imageURL := f.user.UploadImage(api.MediaVisibilityPublic)
	require.NoError(t, f.Query().Exec("UPDATE question_revisions SET image_url = ?", imageURL).Error)

	f.purgeUser()

	f.other.Get(imageURL).RequireSuccess()
}

func TestAddressSignsUpAgainAfterThePurge(t *testing.T) {
	f := newFixture(t)
	f.purgeUser()

	session := apptest.Decode[api.Session](signInWithCode(f.Server, f.user.User.Email))

	assert.NotEqual(t, f.user.User.ID, session.User.ID)
}
