package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/notification"
	"jalon.app/server/internal/problem"
)

var errReasonRequired = problem.NewFieldError("reason", "required", "reason is required when decision is reject or remove")

// CreateModerationDecision applies a decision, resolves the item's reports, notifies its author and writes the audit log.
func (h *Handler) CreateModerationDecision(ctx context.Context, request api.CreateModerationDecisionRequestObject) (api.CreateModerationDecisionResponseObject, error) {
	input := request.Body
	reason := trimOptional(input.Reason)
	if reason == "" && (input.Decision == api.ModerationDecisionTypeReject || input.Decision == api.ModerationDecisionTypeRemove) {
		return nil, errReasonRequired
	}
	item, err := h.applyDecision(ctx, input, reason)
	if err != nil {
		return nil, err
	}
	if err := h.selectOpenReports(ctx, input.TargetType, input.TargetID).Update("resolved_at", h.Now()).Error; err != nil {
		return nil, fmt.Errorf("resolve reports of %s %s: %w", input.TargetType, input.TargetID, err)
	}
	if err := h.Queue.Remove(ctx, input.TargetType, input.TargetID); err != nil {
		return nil, err
	}
	// Only a message's recipient can report it, so announcing a dismissed report would identify the reporter.
	isKeptMessage := input.TargetType == api.ModerationTargetTypeMessage && input.Decision == api.ModerationDecisionTypeRestore
	if item.AuthorID != nil && !isKeptMessage {
		err := h.Notifications.Notify(ctx, notification.Notification{
			UserID: *item.AuthorID, Kind: notification.KindModerationDecision, TargetType: string(input.TargetType),
			TargetID: item.ID, Title: item.Title, Outcome: string(input.Decision), Reason: reason,
		})
		if err != nil {
			return nil, err
		}
	}
	return api.CreateModerationDecision204Response{}, h.writeAuditEntry(ctx, auditEntry{
		Action: api.AuditAction(input.Decision), TargetType: &input.TargetType, TargetID: item.ID,
		AuthorID: item.AuthorID, Title: item.Title, Reason: reason,
	})
}

// applyDecision changes the item's state, and returns the item as it was before.
func (h *Handler) applyDecision(ctx context.Context, input *api.ModerationDecisionInput, reason string) (Item, error) {
	target, err := h.lockTarget(ctx, input.TargetType, input.TargetID)
	if err != nil {
		return Item{}, err
	}
	items, err := target.LoadItems(ctx, []uuid.UUID{input.TargetID})
	if err != nil {
		return Item{}, err
	}
	if len(items) == 0 {
		return Item{}, problem.ErrNotFound
	}
	if input.ContentHash != nil && *input.ContentHash != items[0].hashContent() {
		return Item{}, ErrDecisionNotApplicable
	}
	if input.Decision == api.ModerationDecisionTypeRestore {
		if err := h.checkRestorable(ctx, input); err != nil {
			return Item{}, err
		}
	}
	return items[0], target.ApplyDecision(ctx, input.TargetID, input.Decision, reason)
}

// checkRestorable refuses an item that another editor has settled, or that waits for publish or reject.
func (h *Handler) checkRestorable(ctx context.Context, input *api.ModerationDecisionInput) error {
	var entryCount int64
	err := h.DB.With(ctx).Model(&moderationEntry{}).
		Where("target_type = ? AND target_id = ? AND cause <> ?", input.TargetType, input.TargetID, CausePending).Count(&entryCount).Error
	if err != nil {
		return fmt.Errorf("find the queue entry of %s %s: %w", input.TargetType, input.TargetID, err)
	}
	if entryCount == 0 {
		return ErrDecisionNotApplicable
	}
	return nil
}
