package practice

import (
	"context"
	"fmt"
	"time"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/content"
)

const (
	defaultSetSize = 20
	// defaultTOEICPart needs no audio, so a first set works offline without a download.
	defaultTOEICPart = "5"
	// unusedSetRetention is as long as a phone keeps a cached set that it may still answer.
	unusedSetRetention = 90 * 24 * time.Hour
)

// PrefetchPracticeSet reserves the caller's next set, unless there is one or the free limit leaves no question.
func (h *Handler) PrefetchPracticeSet(ctx context.Context, _ api.PrefetchPracticeSetRequestObject) (api.PrefetchPracticeSetResponseObject, error) {
	user := account.GetCaller(ctx)
	if err := h.lockUser(ctx, user.ID); err != nil {
		return nil, err
	}
	current, err := h.loadOverview(ctx, user.ID)
	if err != nil {
		return nil, err
	}
	spareCount := current.usage.countIssuableQuestions(user, h.Now()) - current.set.countHeldQuestions()
	if current.prefetchedSet == nil && spareCount > 0 {
		current.prefetchedSet, err = h.createPrefetchedSet(ctx, user, spareCount)
	}
	return api.PrefetchPracticeSet200JSONResponse(current.toAPI()), err
}

// createPrefetchedSet returns nil if the bank has no question for the set.
func (h *Handler) createPrefetchedSet(ctx context.Context, user *account.User, maxCount int) (*attempt, error) {
	last, err := findLatestAttempt(h.DB.With(ctx).Where("user_id = ? AND mode = 'practice' AND NOT is_mistakes_set AND NOT is_prefetched", user.ID))
	if err != nil {
		return nil, err
	}
	set := h.newAttempt(user.ID, content.ExamCFA, api.AttemptModePractice, defaultSetSize)
	set.IsPrefetched = true
	if last != nil {
		set.Exam, set.Part, set.RequestedCount = last.Exam, last.Part, last.RequestedCount
	} else if user.TargetExam != api.TargetExamCFA {
		set.Exam, set.Part = content.ExamTOEIC, defaultTOEICPart
	}
	itemIDs, err := selectSetItems(ctx, h.DB, set, min(set.RequestedCount, maxCount))
	if err != nil || set.Total == 0 {
		return nil, err
	}
	return set, h.insertAttempt(ctx, set, itemIDs)
}

// openPrefetchedSet makes set, on its first answer, the open set in place of the current one.
func (h *Handler) openPrefetchedSet(ctx context.Context, set *attempt, startedAt time.Time) error {
	open, err := h.loadOpenAttempts(ctx, set.UserID)
	if err != nil {
		return err
	}
	if err := h.closeAttempt(ctx, open.set); err != nil {
		return err
	}
	if err := h.DB.With(ctx).Model(set).Updates(map[string]any{"is_prefetched": false, "started_at": startedAt}).Error; err != nil {
		return fmt.Errorf("open prefetched set %s: %w", set.ID, err)
	}
	h.publishChange(ctx, set.UserID)
	return nil
}

// DeleteUnusedSets removes the sets that were released without an answer, once no phone can still hold them.
func (h *Handler) DeleteUnusedSets(ctx context.Context) error {
	return h.DB.With(ctx).Delete(&attempt{}, "total = 0 AND submitted_at < ?", h.Now().Add(-unusedSetRetention)).Error
}
