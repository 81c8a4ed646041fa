package practice

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/pagination"
)

func (h *Handler) queryFinishedExams(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return h.DB.With(ctx).Model(&attempt{}).Where("user_id = ? AND mode = 'timed' AND state <> 'inProgress'", userID)
}

// findLatestAttempt returns the last attempt started among those of query, or nil.
func findLatestAttempt(query *gorm.DB) (*attempt, error) {
	var attempts []*attempt
	if err := query.Order("started_at DESC, id DESC").Limit(1).Find(&attempts).Error; err != nil {
		return nil, fmt.Errorf("find latest attempt: %w", err)
	}
	if len(attempts) == 0 {
		return nil, nil
	}
	return attempts[0], nil
}

// ListAttempts returns one page of the caller's finished timed exams.
func (h *Handler) ListAttempts(ctx context.Context, request api.ListAttemptsRequestObject) (api.ListAttemptsResponseObject, error) {
	userID := account.GetCaller(ctx).ID
	cursor, err := pagination.DecodeCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	var exams []*attempt
	err = h.queryFinishedExams(ctx, userID).Where("exam = ?", getOrDefault(request.Params.Exam, api.ExamTOEIC)).
		Scopes(pagination.OrderNewestFirst(cursor, "started_at", "id")).Find(&exams).Error
	if err != nil {
		return nil, fmt.Errorf("list exams of user %s: %w", userID, err)
	}
	page, nextCursor := pagination.CutPage(exams, func(exam *attempt) pagination.Cursor {
		return pagination.Cursor{Time: exam.StartedAt, ID: exam.ID}
	})
	items := pagination.MapItems(page, func(exam *attempt) api.AttemptSummary { return *exam.toSummary() })
	return api.ListAttempts200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetToeicEstimate returns the estimate of the caller's latest finished timed TOEIC exam.
func (h *Handler) GetToeicEstimate(ctx context.Context, _ api.GetToeicEstimateRequestObject) (api.GetToeicEstimateResponseObject, error) {
	last, err := findLatestAttempt(h.queryFinishedExams(ctx, account.GetCaller(ctx).ID).Where("exam = 'TOEIC'"))
	if err != nil || last == nil {
		return api.GetToeicEstimate200JSONResponse{}, err
	}
	return api.GetToeicEstimate200JSONResponse{
		Estimate: &api.LatestToeicEstimate{AttemptID: last.ID, ScaledScore: *last.getScaledScore(), FinishedAt: *last.SubmittedAt},
	}, nil
}
