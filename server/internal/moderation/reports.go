package moderation

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/quota"
)

// hideThreshold is the number of distinct reporters that hides an item of a HideableTarget.
const hideThreshold = 3

var reportLimit = quota.DailyLimit{Kind: "reports", MaxCount: 100, ProblemCode: "tooManyReports"}

type report struct {
	ID         uuid.UUID
	TargetType api.ModerationTargetType
	TargetID   uuid.UUID
	ReporterID uuid.UUID
	Reason     string
	Comment    string
	CreatedAt  time.Time
	ResolvedAt *time.Time
}

// CreateReport records the caller's first report of an item and queues the item.
func (h *Handler) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	input := request.Body
	target, err := h.lockTarget(ctx, input.TargetType, input.TargetID)
	if err != nil {
		return nil, err
	}
	created := report{
		ID: database.NewID(), TargetType: input.TargetType, TargetID: input.TargetID, ReporterID: account.GetCaller(ctx).ID,
		Reason: strings.TrimSpace(input.Reason), Comment: trimOptional(input.Comment), CreatedAt: h.Now(),
	}
	// The insert comes first, so that a repeated report succeeds even if the item is now hidden.
	result := h.DB.With(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&created)
	if result.Error != nil {
		return nil, fmt.Errorf("report %s %s: %w", input.TargetType, input.TargetID, result.Error)
	}
	if result.RowsAffected == 0 {
		return api.CreateReport204Response{}, nil
	}
	if err := reportLimit.CountWrite(ctx, h.DB, created.ReporterID, created.CreatedAt); err != nil {
		return nil, err
	}
	if err := target.CheckReportable(ctx, created.TargetID, created.ReporterID); err != nil {
		return nil, err
	}
	return api.CreateReport204Response{}, h.queueReportedItem(ctx, target, created.TargetType, created.TargetID)
}

func (h *Handler) queueReportedItem(ctx context.Context, target Target, targetType api.ModerationTargetType, targetID uuid.UUID) error {
	if hideable, isHideable := target.(HideableTarget); isHideable {
		var reportCount int64
		if err := h.selectOpenReports(ctx, targetType, targetID).Count(&reportCount).Error; err != nil {
			return fmt.Errorf("count reports of %s %s: %w", targetType, targetID, err)
		}
		shouldHide := reportCount >= hideThreshold
		if err := hideable.ApplyReportCount(ctx, targetID, int(reportCount), shouldHide); err != nil {
			return err
		}
		if shouldHide {
			return h.Queue.Add(ctx, targetType, targetID, CauseHidden)
		}
	}
	return h.Queue.insertEntry(ctx, targetType, targetID, CauseReported, clause.OnConflict{DoNothing: true})
}

func (h *Handler) selectOpenReports(ctx context.Context, targetType api.ModerationTargetType, targetID uuid.UUID) *gorm.DB {
	return h.DB.With(ctx).Model(&report{}).Where("target_type = ? AND target_id = ? AND resolved_at IS NULL", targetType, targetID)
}

func trimOptional(text *string) string {
	if text == nil {
		return ""
	}
	return strings.TrimSpace(*text)
}
