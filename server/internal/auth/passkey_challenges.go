package auth

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/api"
)

const challengeLifetime = 5 * time.Minute

type passkeyChallenge struct {
	ID uuid.UUID
	// UserID is set for a registration and nil for a sign-in.
	UserID      *uuid.UUID
	SessionData webauthn.SessionData `gorm:"serializer:json"`
	CreatedAt   time.Time
}

func (p *Passkeys) saveChallenge(ctx context.Context, userID *uuid.UUID, sessionData *webauthn.SessionData, options any) (api.PasskeyChallenge, error) {
	encodedOptions, err := json.Marshal(options)
	if err != nil {
		return api.PasskeyChallenge{}, fmt.Errorf("encode passkey options: %w", err)
	}
	challenge := passkeyChallenge{ID: uuid.New(), UserID: userID, SessionData: *sessionData, CreatedAt: p.Now()}
	if err := p.DB.With(ctx).Create(&challenge).Error; err != nil {
		return api.PasskeyChallenge{}, fmt.Errorf("store passkey challenge: %w", err)
	}
	return api.PasskeyChallenge{ChallengeID: challenge.ID, Options: encodedOptions}, nil
}

// takeChallenge deletes the challenge as it reads it, so that a response cannot be replayed.
func (p *Passkeys) takeChallenge(ctx context.Context, challengeID uuid.UUID, userID *uuid.UUID) (webauthn.SessionData, error) {
	var challenge passkeyChallenge
	deletion := p.DB.With(ctx).Clauses(clause.Returning{}).Delete(&challenge,
		"id = ? AND user_id IS NOT DISTINCT FROM ? AND created_at > ?", challengeID, userID, p.Now().Add(-challengeLifetime))
	if deletion.Error != nil {
		return webauthn.SessionData{}, fmt.Errorf("take passkey challenge %s: %w", challengeID, deletion.Error)
	}
	if deletion.RowsAffected == 0 {
		return webauthn.SessionData{}, newPasskeyRejectedError(errors.New("challengeId is unknown, used or expired"))
	}
	return challenge.SessionData, nil
}
