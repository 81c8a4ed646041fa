package faulttest_test

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

const (
	phoneCount          = 20
	writeCountPerPhone  = 500 // The daily limit of replies, so a replay that counted twice would be refused.
	totalWriteCount     = phoneCount * writeCountPerPhone
	retryDelay          = 20 * time.Millisecond
	appRequestTimeout   = 15 * time.Second
	replayTimeout       = 8 * time.Minute
	conditionTimeout    = 2 * time.Minute
	conditionPollPeriod = 5 * time.Millisecond
)

// replay follows the app's write queue for several phones: each sends its writes in order,
// and repeats one under the same Idempotency-Key until it is accepted. A write is a forum
// reply, whose ID the server assigns, so only the key can prevent a duplicate.
type replay struct {
	deployment    *deployment
	client        *http.Client
	phones        sync.WaitGroup
	requestCount  atomic.Int64
	acceptedCount atomic.Int64
	retryCount    atomic.Int64
	// releasedCount is how many writes of each phone may be sent so far.
	releasedCount atomic.Int64
}

func startReplay(t *testing.T, target *deployment) *replay {
	ctx, cancel := context.WithTimeout(t.Context(), replayTimeout)
	started := &replay{
		deployment: target,
		client:     &http.Client{Timeout: appRequestTimeout, Transport: &http.Transport{MaxIdleConnsPerHost: phoneCount}},
	}
	t.Cleanup(func() {
		cancel()
		started.phones.Wait()
	})
	for range phoneCount {
		student := target.fixtures.NewStudent()
		path := "/threads/" + createThread(t, target.fixtures, student) + "/posts"
		started.phones.Go(func() {
			for index := 0; index < writeCountPerPhone && ctx.Err() == nil; {
				if int64(index) < started.releasedCount.Load() && started.sendWrite(ctx, t, student.Token, path, index) {
					index++
				} else {
					time.Sleep(retryDelay)
				}
			}
		})
	}
	return started
}

// sendWrite reports whether the write left the queue.
func (r *replay) sendWrite(ctx context.Context, t *testing.T, token, path string, index int) bool {
	header := http.Header{
		"Authorization":   {"Bearer " + token},
		"Content-Type":    {"application/json"},
		"Idempotency-Key": {fmt.Sprint("write-", index)},
	}
	status := r.post(ctx, path, header, fmt.Sprintf(`{"body": "Reply number %04d"}`, index))
	if status == 0 || status >= http.StatusInternalServerError {
		r.retryCount.Add(1)
		return false
	}
	assert.Equal(t, http.StatusCreated, status, "the app would move write %d to its failed writes", index)
	r.acceptedCount.Add(1)
	return true
}

// post sends a request to each instance in turn, and returns its status, or 0 without a response.
func (r *replay) post(ctx context.Context, path string, header http.Header, body string) int {
	instances := r.deployment.instances
	address := instances[int(r.requestCount.Add(1))%len(instances)].proxy.address
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, "http://"+address+path, strings.NewReader(body))
	if err != nil {
		panic(err)
	}
	request.Header = header
	response, err := r.client.Do(request)
	if err != nil {
		return 0
	}
	defer response.Body.Close()
	if _, err := io.Copy(io.Discard, response.Body); err != nil {
		return 0
	}
	return response.StatusCode
}
