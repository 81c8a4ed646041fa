package practice

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"jalon.app/server/internal/database"
)

const maxSetSize = 40

// selectExamItems returns the items of a timed exam in exam order, or errExamUnavailable.
func selectExamItems(ctx context.Context, db *database.DB, userID uuid.UUID, format ExamFormat) ([]uuid.UUID, error) {
	collectionOrder := lastCollectionFirst
	if format.followsCollections {
		collectionOrder = firstCollectionFirst
	}
	candidates, err := listCandidates(ctx, db, userID, format.Exam, format.Exam.Parts(), collectionOrder)
	if err != nil {
		return nil, err
	}
	var itemIDs []uuid.UUID
	for _, quota := range format.quotas {
		eligible := slices.DeleteFunc(slices.Clone(candidates), func(item candidate) bool { return !quota.accepts(item) })
		selected := selectExactCount(eligible, quota.questionCount)
		if selected == nil {
			return nil, errExamUnavailable.WithParameters(map[string]any{"part": quota.part})
		}
		// As in the real test, the groups of a part grow longer.
		slices.SortStableFunc(selected, func(a, b candidate) int { return a.QuestionCount - b.QuestionCount })
		for _, item := range selected {
			itemIDs = append(itemIDs, item.ID)
		}
	}
	return itemIDs, nil
}

// selectExactCount returns the best-ranked whole items that hold exactly questionCount questions, or nil if none do.
func selectExactCount(candidates []candidate, questionCount int) []candidate {
	// isReachable[index][count] reports whether some of candidates[index:] hold exactly count questions.
	isReachable := make([][]bool, len(candidates)+1)
	isReachable[len(candidates)] = make([]bool, questionCount+1)
	isReachable[len(candidates)][0] = true
	for index, item := range slices.Backward(candidates) {
		isReachable[index] = slices.Clone(isReachable[index+1])
		for count := item.QuestionCount; count <= questionCount; count++ {
			isReachable[index][count] = isReachable[index][count] || isReachable[index+1][count-item.QuestionCount]
		}
	}
	var selected []candidate
	for index, item := range candidates {
		if item.QuestionCount <= questionCount && isReachable[index+1][questionCount-item.QuestionCount] {
			selected = append(selected, item)
			questionCount -= item.QuestionCount
		}
	}
	return selected
}

// selectSetItems returns the items of a set of at most maxCount questions, and sets its Total.
func selectSetItems(ctx context.Context, db *database.DB, set *attempt, maxCount int) ([]uuid.UUID, error) {
	parts := set.Exam.Parts()
	if set.Part != "" {
		parts = []string{set.Part}
	}
	var candidates []candidate
	var err error
	if set.IsMistakesSet {
		candidates, err = listMistakes(ctx, db, set.UserID, set.Exam, parts)
	} else {
		candidates, err = listCandidates(ctx, db, set.UserID, set.Exam, parts, lastCollectionFirst)
	}
	var itemIDs []uuid.UUID
	for _, item := range candidates {
		if set.Total == maxCount {
			break
		}
		itemIDs = append(itemIDs, item.ID)
		set.Total = min(set.Total+item.QuestionCount, maxCount)
	}
	return itemIDs, err
}

func keepOnePerTemplate(candidates []candidate) []candidate {
	isTemplateUsed := map[string]bool{}
	var kept []candidate
	for _, item := range candidates {
		if item.TemplateID == "" || !isTemplateUsed[item.TemplateID] {
			kept = append(kept, item)
		}
		isTemplateUsed[item.TemplateID] = true
	}
	return kept
}
