package practice

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/moderation"
	"jalon.app/server/internal/pagination"
)

// QuestionTarget lets students report a question, and editors withdraw it.
type QuestionTarget struct {
	DB *database.DB
}

// LoadItems implements moderation.Target.
func (t QuestionTarget) LoadItems(ctx context.Context, ids []uuid.UUID) ([]moderation.Item, error) {
	var questions []content.Question
	if err := t.DB.With(ctx).Find(&questions, "id IN ?", ids).Error; err != nil {
		return nil, fmt.Errorf("load reported questions: %w", err)
	}
	return pagination.MapItems(questions, describeQuestion), nil
}

func describeQuestion(question content.Question) moderation.Item {
	var lines []string
	for index, option := range question.Options {
		line := fmt.Sprintf("%c. %s", 'A'+index, option)
		if index == question.CorrectIndex {
			line += " ✓"
		}
		lines = append(lines, line)
	}
	item := moderation.Item{
		ID: question.ID, Title: question.Stem, CreatedAt: question.CreatedAt,
		Context: strings.Join([]string{string(question.Exam), question.Part, question.ExternalID}, " · "),
		Body:    strings.Join(append(lines, "", question.Explanation), "\n"),
	}
	if question.ImageURL != "" {
		item.ImageURLs = []string{question.ImageURL}
	}
	return item
}

// CheckReportable implements moderation.Target. Any student can receive a published question.
func (t QuestionTarget) CheckReportable(ctx context.Context, id, _ uuid.UUID) error {
	return t.DB.With(ctx).Select("id").Take(&content.Question{}, "id = ? AND status = 'published'", id).Error
}

// ApplyDecision implements moderation.Target. Removing a question unpublishes it, with its group.
func (t QuestionTarget) ApplyDecision(ctx context.Context, id uuid.UUID, decision api.ModerationDecisionType, _ string) error {
	switch decision {
	case api.ModerationDecisionTypeRestore:
		return nil
	case api.ModerationDecisionTypeRemove:
		_, err := content.Importer{DB: t.DB}.SetStatus(ctx, []uuid.UUID{id}, content.StatusDraft)
		return err
	default:
		return moderation.ErrDecisionNotApplicable
	}
}
