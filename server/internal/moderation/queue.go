package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/database"
)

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
	DB  *database.DB
	Now calendar.Clock
}

// Add puts an item in the queue, or changes its cause if it is already there.
func (q *Queue) Add(ctx context.Context, targetType api.ModerationTargetType, targetID uuid.UUID, cause Cause) error {
	entry := moderationEntry{TargetType: targetType, TargetID: targetID, Cause: cause, CreatedAt: q.Now()}
	if err := q.DB.With(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&entry).Error; err != nil {
		return fmt.Errorf("queue %s %s for moderation: %w", targetType, targetID, err)
	}
	return nil
}

// Remove takes items out of the queue, for example when their author closes or deletes them.
func (q *Queue) Remove(ctx context.Context, targetType api.ModerationTargetType, targetIDs ...uuid.UUID) error {
	if err := q.DB.With(ctx).Delete(&moderationEntry{}, "target_type = ? AND target_id IN ?", targetType, targetIDs).Error; err != nil {
		return fmt.Errorf("remove %s items from the moderation queue: %w", targetType, err)
	}
	return nil
}
