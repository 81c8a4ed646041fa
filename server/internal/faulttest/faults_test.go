// Package faulttest_test runs the production binary while its process and its services fail, on loopback.
package faulttest_test

import (
	"bytes"
	"crypto/rand"
	"fmt"
	"image"
	"image/png"
	"mime/multipart"
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/database"
)

func createThread(t *testing.T, fixtures *apptest.Server, author *apptest.Client) string {
	subjectID := database.NewID()
	require.NoError(t, fixtures.Query().Exec(
		"INSERT INTO subjects (id, external_id, name, icon, sort_order) VALUES (?, ?, 'Finance', 'bookOpen', 1)", subjectID, subjectID.String()).Error)
	thread := apptest.Object{"subjectId": subjectID, "title": "Replayed writes", "body": "Each reply is one queued write."}
	return apptest.Decode[api.Thread](author.Post("/threads", thread)).ID.String()
}

func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, conditionTimeout, conditionPollPeriod, description)
}

func waitForIncrease(t *testing.T, description string, counter *atomic.Int64, increase int64) {
	t.Helper()
	expected := counter.Load() + increase
	waitUntil(t, description, func() bool { return counter.Load() >= expected })
}

func killAPI(t *testing.T, r *replay) {
	killed := r.deployment.instances[0]
	killed.kill()
	waitForIncrease(t, "writes fail while the instance is down", &r.retryCount, 1)
	killed.start(t)
}

func dropResponsesAfterCommit(t *testing.T, r *replay) {
	proxy := r.deployment.instances[0].proxy
	proxy.setMode(modeDropResponses)
	waitUntil(t, "responses are dropped", func() bool { return proxy.getDroppedCount() >= 30 })
	proxy.setMode(modeForward)
}

func cutPostgreSQL(t *testing.T, r *replay) {
	r.deployment.postgres.setMode(modeCut)
	waitForIncrease(t, "writes fail without PostgreSQL", &r.retryCount, 30)
	r.deployment.postgres.setMode(modeForward)
}

func cutRedis(t *testing.T, r *replay) {
	r.deployment.redis.setMode(modeCut)
	waitForIncrease(t, "writes succeed without Redis", &r.acceptedCount, 30)
	r.deployment.redis.setMode(modeForward)
}

func cutStore(t *testing.T, r *replay) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	field, err := form.CreateFormFile("file", "image.png")
	require.NoError(t, err)
	require.NoError(t, png.Encode(field, image.NewGray(image.Rect(0, 0, 8, 8))))
	require.NoError(t, form.Close())
	header := http.Header{"Authorization": {"Bearer " + r.deployment.fixtures.NewStudent().Token}, "Content-Type": {form.FormDataContentType()}}

	r.deployment.store.setMode(modeCut)
	assert.GreaterOrEqual(t, r.post(t.Context(), "/media", header, body.String()), http.StatusInternalServerError)
	r.deployment.store.setMode(modeForward)
	waitUntil(t, "uploads recover", func() bool { return r.post(t.Context(), "/media", header, body.String()) == http.StatusCreated })
}

func cutSMTP(t *testing.T, r *replay) {
	requestCode := func() int {
		header := http.Header{"Content-Type": {"application/json"}}
		return r.post(t.Context(), "/auth/code/request", header, fmt.Sprintf(`{"email": "%s@example.com"}`, rand.Text()))
	}

	r.deployment.smtp.setMode(modeCut)
	assert.Equal(t, http.StatusServiceUnavailable, requestCode())
	r.deployment.smtp.setMode(modeForward)
	assert.Equal(t, http.StatusNoContent, requestCode())
}

func TestQueuedWritesAreAppliedExactlyOnceUnderFaults(t *testing.T) {
	binaryPath := buildBinary(t)
	faults := []func(*testing.T, *replay){killAPI, dropResponsesAfterCommit, cutPostgreSQL, cutRedis, cutStore, cutSMTP}
	for _, instanceCount := range []int{1, 2} {
		t.Run(fmt.Sprint("instanceCount=", instanceCount), func(t *testing.T) {
			target := startDeployment(t, binaryPath, instanceCount)
			writes := startReplay(t, target)

			// Each fault strikes while its own share of the writes is being sent.
			for index, injectFault := range faults {
				releasedCount := int64(writeCountPerPhone * (index + 1) / len(faults))
				writes.releasedCount.Store(releasedCount)
				waitForIncrease(t, "the replay is under way", &writes.acceptedCount, 50)
				injectFault(t, writes)
				waitUntil(t, "the replay recovers", func() bool { return writes.acceptedCount.Load() == releasedCount*phoneCount })
			}

			var distinctCount int
			require.NoError(t, target.fixtures.Query().Raw("SELECT count(DISTINCT (thread_id, body)) FROM posts").Scan(&distinctCount).Error)
			assert.Equal(t, totalWriteCount, distinctCount, "a write was lost")
			assert.Equal(t, totalWriteCount, target.fixtures.CountRows("posts"), "a write was applied twice")
		})
	}
}

func TestLiveUpdatesResumeAfterRedisReturns(t *testing.T) {
	target := startDeployment(t, buildBinary(t), 2)
	student := target.fixtures.NewStudent()
	threadID := createThread(t, target.fixtures, student)
	target.redis.setMode(modeCut)
	socket := student.DialSocket("http://" + target.instances[0].proxy.address)

	target.redis.setMode(modeForward)

	// The server closes its sockets once it has subscribed again, so that apps read what they missed.
	socket.WaitForClose()
	socket = student.DialSocket("http://"+target.instances[0].proxy.address, "threads/"+threadID)
	writer := &replay{deployment: &deployment{instances: target.instances[1:]}, client: http.DefaultClient}
	waitUntil(t, "the other instance accepts a reply", func() bool {
		return writer.sendWrite(t.Context(), t, student.Token, "/threads/"+threadID+"/posts", 0)
	})
	socket.WaitForTopic("threads/" + threadID)
}
