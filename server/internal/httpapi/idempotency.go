package httpapi

import (
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/problem"
)

const (
	maxIdempotencyKeyLength = 100
	// idempotencyKeyRetention bounds how long a phone can stay offline between a lost response and its replay.
	idempotencyKeyRetention = 90 * 24 * time.Hour
)

var (
	errInvalidIdempotencyKey = problem.NewFieldError("Idempotency-Key", "format",
		fmt.Sprintf("Idempotency-Key must be text of at most %d bytes", maxIdempotencyKeyLength))
	errIdempotencyKeyReused = problem.New(http.StatusUnprocessableEntity, "idempotencyKeyReused",
		"Idempotency-Key was already used for another request")
)

type idempotencyKey struct {
	UserID         uuid.UUID `gorm:"primaryKey"`
	Key            string    `gorm:"primaryKey"`
	RequestHash    []byte
	ResponseStatus int
	ResponseBody   []byte
	CreatedAt      time.Time
}

// runOnce runs the handler, or replays the response stored under the request's Idempotency-Key.
func (o Options) runOnce(c *gin.Context, response *bufferedResponse) error {
	key := c.GetHeader("Idempotency-Key")
	if key == "" {
		return runHandler(c, response)
	}
	if len(key) > maxIdempotencyKeyLength || !IsStorableText(key) {
		return errInvalidIdempotencyKey
	}
	ctx := c.Request.Context()
	record := idempotencyKey{UserID: account.GetCaller(ctx).ID, Key: key, RequestHash: hashRequest(c), CreatedAt: o.Now()}
	// A parallel request with the same key waits on this insert until the first one ends.
	insertion := o.DB.With(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&record)
	if insertion.Error != nil {
		return fmt.Errorf("insert idempotency key: %w", insertion.Error)
	}
	if insertion.RowsAffected == 0 {
		return o.replayResponse(c, record, response)
	}
	if err := runHandler(c, response); err != nil {
		return err
	}
	err := o.DB.With(ctx).Model(&record).
		Updates(map[string]any{"response_status": response.status, "response_body": response.body.Bytes()}).Error
	if err != nil {
		return fmt.Errorf("store response of idempotency key: %w", err)
	}
	return nil
}

func (o Options) replayResponse(c *gin.Context, request idempotencyKey, response *bufferedResponse) error {
	var stored idempotencyKey
	err := o.DB.With(c.Request.Context()).Take(&stored, "user_id = ? AND key = ?", request.UserID, request.Key).Error
	if err != nil {
		return fmt.Errorf("load idempotency key: %w", err)
	}
	if !bytes.Equal(stored.RequestHash, request.RequestHash) {
		return errIdempotencyKeyReused
	}
	c.Abort()
	if len(stored.ResponseBody) > 0 {
		c.Header("Content-Type", "application/json")
	}
	response.status = stored.ResponseStatus
	response.body.Write(stored.ResponseBody)
	return nil
}

func hashRequest(c *gin.Context) []byte {
	hash := sha256.New()
	hash.Write([]byte(c.Request.Method + " " + c.Request.URL.RequestURI() + "\n"))
	hash.Write(c.MustGet(requestBodyKey).([]byte))
	return hash.Sum(nil)
}

// DeleteExpiredIdempotencyKeys removes the keys that are past their retention.
func DeleteExpiredIdempotencyKeys(ctx context.Context, db *database.DB, now time.Time) error {
	return db.With(ctx).Delete(&idempotencyKey{}, "created_at < ?", now.Add(-idempotencyKeyRetention)).Error
}
