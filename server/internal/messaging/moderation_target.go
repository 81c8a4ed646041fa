package messaging

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/moderation"
)

// ModerationTarget lets a recipient report a message and an editor decide on it.
type ModerationTarget struct{ Messages *Handler }

// LoadItems implements moderation.Target. A message takes the title of its listing.
func (t ModerationTarget) LoadItems(ctx context.Context, ids []uuid.UUID) ([]moderation.Item, error) {
	var rows []struct {
		Message
		Title, City string
	}
	err := t.Messages.DB.With(ctx).Table("messages").Select("messages.*, title, city").
		Joins("JOIN housing_listings ON housing_listings.id = listing_id").Where("messages.id IN ?", ids).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load %d messages: %w", len(ids), err)
	}
	items := make([]moderation.Item, len(rows))
	for index, row := range rows {
		items[index] = moderation.Item{ID: row.ID, AuthorID: &row.FromID, Title: row.Title, Context: row.City, Body: row.Body, CreatedAt: row.CreatedAt}
	}
	return items, nil
}

// CheckReportable accepts a message that reporterID received.
func (t ModerationTarget) CheckReportable(ctx context.Context, id, reporterID uuid.UUID) error {
	if err := t.Messages.DB.With(ctx).Take(&Message{}, "id = ? AND to_id = ? AND NOT is_removed", id, reporterID).Error; err != nil {
		return fmt.Errorf("load message %s: %w", id, err)
	}
	return nil
}

// ApplyDecision keeps a message or erases its text.
func (t ModerationTarget) ApplyDecision(ctx context.Context, id uuid.UUID, decision api.ModerationDecisionType, _ string) error {
	var message Message
	if err := t.Messages.DB.With(ctx).Take(&message, "id = ?", id).Error; err != nil {
		return fmt.Errorf("load message %s: %w", id, err)
	}
	switch {
	case !message.IsRemoved && decision == api.ModerationDecisionTypeRestore:
		return nil
	case message.IsRemoved || decision != api.ModerationDecisionTypeRemove:
		return moderation.ErrDecisionNotApplicable
	}
	if err := t.Messages.DB.With(ctx).Model(&message).Updates(map[string]any{"is_removed": true, "body": ""}).Error; err != nil {
		return fmt.Errorf("remove message %s: %w", id, err)
	}
	t.Messages.Events.PublishToUser(ctx, message.FromID, topic)
	t.Messages.Events.PublishToUser(ctx, message.ToID, topic)
	return nil
}
