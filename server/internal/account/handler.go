package account

import (
	"context"
	"strings"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
)

// Handler serves the profile.
type Handler struct {
	Accounts *Service
	Now      calendar.Clock
}

// GetMe returns the caller, and counts today toward the streak.
func (h *Handler) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	user := GetCaller(ctx)
	if err := h.Accounts.RecordActivity(ctx, user, h.Now()); err != nil {
		return nil, err
	}
	return api.GetMe200JSONResponse(user.ToAPI(h.Now())), nil
}

// UpdateMe changes the profile fields that the body holds.
func (h *Handler) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	user := GetCaller(ctx)
	update := request.Body
	changes := map[string]any{}
	if update.DisplayName != nil {
		changes["display_name"] = strings.TrimSpace(*update.DisplayName)
	}
	if update.StudyLevel != nil {
		changes["study_level"] = *update.StudyLevel
	}
	if update.City != nil {
		changes["city"] = strings.TrimSpace(*update.City)
	}
	if update.TargetExam != nil {
		changes["target_exam"] = *update.TargetExam
	}
	if update.Language != nil {
		changes["language"] = *update.Language
	}
	if update.EmailNotifications != nil {
		changes["email_notifications"] = *update.EmailNotifications
	}
	if update.AcceptTerms != nil && *update.AcceptTerms && user.TermsAcceptedAt == nil {
		changes["terms_accepted_at"] = h.Now()
	}
	if err := h.Accounts.Update(ctx, user, changes); err != nil {
		return nil, err
	}
	return api.UpdateMe200JSONResponse(user.ToAPI(h.Now())), nil
}
