package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/realtime"
)

// topic makes the editors' phones read the queue and the audit log again.
const topic = "moderation"

// Cause says why an item waits for an editor.
type Cause string

// The causes.
const (
	CausePending     Cause = "pending"
	CauseReported    Cause = "reported"
	CauseHidden      Cause = "hidden"
	CauseBlockedTerm Cause = "blockedTerm"
)

type moderationEntry struct {
	TargetType api.ModerationTargetType `gorm:"primaryKey"`
	TargetID   uuid.UUID                `gorm:"primaryKey"`
	Cause      Cause
	CreatedAt  time.Time
}

// Queue lists the items that wait for an editor.
type Queue struct {
	DB     *database.DB
	Now    calendar.Clock
	Events *realtime.Hub
}

// Add puts an item in the queue, or changes its cause if it is already there.
func (q *Queue) Add(ctx context.Context, targetType api.ModerationTargetType, targetID uuid.UUID, cause Cause) error {
	return q.insertEntry(ctx, targetType, targetID, cause, clause.OnConflict{UpdateAll: true})
}

func (q *Queue) insertEntry(ctx context.Context, targetType api.ModerationTargetType, targetID uuid.UUID, cause Cause, onConflict clause.OnConflict) error {
	entry := moderationEntry{TargetType: targetType, TargetID: targetID, Cause: cause, CreatedAt: q.Now()}
	if err := q.DB.With(ctx).Clauses(onConflict).Create(&entry).Error; err != nil {
		return fmt.Errorf("queue %s %s for moderation: %w", targetType, targetID, err)
	}
	q.Events.PublishToSubscribers(ctx, topic)
	return nil
}

// Remove takes items out of the queue, for example when their author closes or deletes them.
func (q *Queue) Remove(ctx context.Context, targetType api.ModerationTargetType, targetIDs ...uuid.UUID) error {
	result := q.DB.With(ctx).Delete(&moderationEntry{}, "target_type = ? AND target_id IN ?", targetType, targetIDs)
	if result.Error != nil {
		return fmt.Errorf("remove %s items from the moderation queue: %w", targetType, result.Error)
	}
	if result.RowsAffected > 0 {
		q.Events.PublishToSubscribers(ctx, topic)
	}
	return nil
}

// DeleteRecords deletes the queue entries and reports of items about to be deleted, whose IDs idQuery selects.
func (q *Queue) DeleteRecords(ctx context.Context, targetType api.ModerationTargetType, idQuery *gorm.DB) error {
	for _, model := range []any{&report{}, &moderationEntry{}} {
		if err := q.DB.With(ctx).Delete(model, "target_type = ? AND target_id IN (?)", targetType, idQuery).Error; err != nil {
			return fmt.Errorf("delete the moderation records of %s items: %w", targetType, err)
		}
	}
	q.Events.PublishToSubscribers(ctx, topic)
	return nil
}
