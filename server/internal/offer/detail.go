package offer

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/problem"
)

// GetOffer returns an offer with the caller's application and the skills that it shares with the caller's CVs.
func (h *Handler) GetOffer(ctx context.Context, request api.GetOfferRequestObject) (api.GetOfferResponseObject, error) {
	caller := account.GetCaller(ctx)
	var row struct {
		Offer
		ApplicationID  *uuid.UUID
		HasActiveOwner bool
	}
	err := h.Offers.DB.With(ctx).Raw(`
		SELECT offers.*, suspended_at IS NULL AS has_active_owner,
			(SELECT id FROM applications WHERE user_id = ? AND offer_id = offers.id) AS application_id
		FROM offers JOIN users ON users.id = recruiter_id
		WHERE offers.id = ? AND deletion_requested_at IS NULL`, caller.ID, request.ID).Take(&row).Error
	if err != nil {
		return nil, fmt.Errorf("load offer %s: %w", request.ID, err)
	}
	isVisible := row.isPublic() && row.HasActiveOwner
	if !isVisible && row.RecruiterID != caller.ID && caller.Role != api.RoleEditor {
		return nil, problem.ErrNotFound
	}
	view := row.toAPI(h.Offers.getToday())
	view.ApplicationID = row.ApplicationID
	if view.MatchedSkills, err = h.findMatchedSkills(ctx, caller.ID, row.Offer); err != nil {
		return nil, err
	}
	return api.GetOffer200JSONResponse(view), nil
}

// findMatchedSkills matches whole words. A skill such as "C++", which normalizes to one letter, must appear as written.
func (h *Handler) findMatchedSkills(ctx context.Context, userID uuid.UUID, shown Offer) ([]string, error) {
	matchedSkills := []string{}
	skills, err := h.ListSkills(ctx, userID)
	if err != nil || len(skills) == 0 {
		return matchedSkills, err
	}
	encodedSkills, err := json.Marshal(skills)
	if err != nil {
		return nil, fmt.Errorf("encode skills of user %s: %w", userID, err)
	}
	err = h.Offers.DB.With(ctx).Raw(`
		WITH offer AS MATERIALIZED (SELECT lower(@text) AS text, ' ' || search_normalize(@text) || ' ' AS words)
		SELECT skill FROM offer, json_array_elements_text(CAST(@skills AS json)) AS skill, search_normalize(skill) AS normalized
		WHERE CASE WHEN length(normalized) > 1 THEN strpos(words, ' ' || normalized || ' ') > 0
			ELSE length(skill) > 1 AND strpos(text, lower(skill)) > 0 END`,
		map[string]any{"text": shown.Title + " " + shown.Profession + " " + shown.Description, "skills": string(encodedSkills)},
	).Scan(&matchedSkills).Error
	if err != nil {
		return nil, fmt.Errorf("match skills against offer %s: %w", shown.ID, err)
	}
	return matchedSkills, nil
}
