package forum_test

import (
	"fmt"
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/forum/forumtest"
)

func TestF2SearchIgnoresAccents(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	server.CreateThread("Échéance du dossier")
	server.CreateThread("Dossier de bourse")

	assert.Equal(t, []string{"Échéance du dossier"}, server.ListTitles("query=echeance"))
}

func TestSearchMatchesEveryWordPrefix(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	server.CreateThread("Échéance du dossier")
	server.CreateThread("Dossier de bourse")

	assert.Equal(t, []string{"Dossier de bourse"}, server.ListTitles("query=BOUR+doss"))
}

func TestSearchTreatsOperatorsAsText(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	server.CreateThread("Dossier de bourse")

	assert.Equal(t, []string{"Dossier de bourse"}, server.ListTitles("query="+url.QueryEscape("!bourse:* | (dossier'")))
	assert.Empty(t, server.ListTitles("query="+url.QueryEscape("%_?")))
}

func TestSearchFindsAnOldThreadBehindThousandsOfOthers(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	server.CreateThread("Ornithorynque et fiscalité")
	require.NoError(t, server.Query().Exec(`INSERT INTO threads (id, subject_id, title, body, created_at)
		SELECT gen_random_uuid(), ?, 'Autre sujet', 'Texte', ? FROM generate_series(1, 2000)`, server.SubjectID, server.Now().Add(time.Hour)).Error)

	assert.Equal(t, []string{"Ornithorynque et fiscalité"}, server.ListTitles("query=ornitho"))
}

func TestListFiltersBySubject(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	server.CreateThread("Question en anglais")
	server.SubjectID = server.CreateSubject("Droit")
	server.CreateThread("Question de droit")

	assert.Equal(t, []string{"Question de droit"}, server.ListTitles("subjectId="+server.SubjectID.String()))
	assert.Equal(t, []string{"Question de droit"}, server.ListTitles("query=question&subjectId="+server.SubjectID.String()))
}

func TestTopPutsTheMostVotedFirst(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	voted := server.CreateThread("Ancien et voté")
	server.CreateThread("Récent sans vote")
	server.Reader.Put(forumtest.GetPath(voted)+"/vote", apptest.Object{"hasVoted": true}).RequireSuccess()

	assert.Equal(t, []string{"Ancien et voté", "Récent sans vote"}, server.ListTitles("sort=top"))
}

func TestPagesHoldEveryThreadOnce(t *testing.T) {
	t.Parallel()
	server := forumtest.New(t)
	var expected []string
	for index := range 45 {
		expected = append(expected, server.CreateThread(fmt.Sprintf("Sujet %d", index)).Title)
	}
	slices.Reverse(expected)

	for _, queryString := range []string{"sort=newest", "sort=top", "query=sujet", "query=sujet&sort=top"} {
		assert.Equal(t, expected, server.ListTitles(queryString), queryString)
	}
}
