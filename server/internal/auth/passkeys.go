package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/problem"
)

func newPasskeyRejectedError(cause error) error {
	return problem.New(http.StatusUnprocessableEntity, "passkeyRejected", cause.Error())
}

type passkey struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	CredentialID []byte
	// Credential is stored whole: sign-in fails if its backup flags differ from those at creation.
	Credential webauthn.Credential `gorm:"serializer:json"`
	Name       string
	CreatedAt  time.Time
	LastUsedAt *time.Time
}

func (p passkey) toAPI() api.Passkey {
	return api.Passkey{ID: p.ID, Name: p.Name, CreatedAt: p.CreatedAt, LastUsedAt: p.LastUsedAt}
}

// Passkeys runs the WebAuthn ceremonies and stores their credentials.
type Passkeys struct {
	DB           *database.DB
	Now          calendar.Clock
	RelyingParty *webauthn.WebAuthn
}

func (p *Passkeys) beginRegistration(ctx context.Context, user *account.User) (api.PasskeyChallenge, error) {
	existing, err := p.listForUser(ctx, user.ID)
	if err != nil {
		return api.PasskeyChallenge{}, err
	}
	owner := passkeyOwner{user: user, passkeys: existing}
	exclusions := webauthn.Credentials(owner.WebAuthnCredentials()).CredentialDescriptors()
	creation, sessionData, err := p.RelyingParty.BeginRegistration(owner, webauthn.WithExclusions(exclusions))
	if err != nil {
		return api.PasskeyChallenge{}, fmt.Errorf("begin passkey registration: %w", err)
	}
	return p.saveChallenge(ctx, &user.ID, sessionData, creation.Response)
}

func (p *Passkeys) finishRegistration(ctx context.Context, user *account.User, response api.PasskeyResponse, name string) (passkey, error) {
	sessionData, err := p.takeChallenge(ctx, response.ChallengeID, &user.ID)
	if err != nil {
		return passkey{}, err
	}
	parsed, err := protocol.ParseCredentialCreationResponseBytes(response.Credential)
	if err != nil {
		return passkey{}, newPasskeyRejectedError(err)
	}
	credential, err := p.RelyingParty.CreateCredential(passkeyOwner{user: user}, sessionData, parsed)
	if err != nil {
		return passkey{}, newPasskeyRejectedError(err)
	}
	created := passkey{ID: database.NewID(), UserID: user.ID, CredentialID: credential.ID, Credential: *credential, Name: name, CreatedAt: p.Now()}
	if err := p.DB.With(ctx).Create(&created).Error; err != nil {
		return passkey{}, fmt.Errorf("store passkey of user %s: %w", user.ID, err)
	}
	return created, nil
}

func (p *Passkeys) beginSignIn(ctx context.Context) (api.PasskeyChallenge, error) {
	assertion, sessionData, err := p.RelyingParty.BeginDiscoverableLogin()
	if err != nil {
		return api.PasskeyChallenge{}, fmt.Errorf("begin passkey sign-in: %w", err)
	}
	return p.saveChallenge(ctx, nil, sessionData, assertion.Response)
}

func (p *Passkeys) finishSignIn(ctx context.Context, response api.PasskeyResponse) (*account.User, error) {
	sessionData, err := p.takeChallenge(ctx, response.ChallengeID, nil)
	if err != nil {
		return nil, err
	}
	parsed, err := protocol.ParseCredentialRequestResponseBytes(response.Credential)
	if err != nil {
		return nil, newPasskeyRejectedError(err)
	}
	owner, err := p.findOwner(ctx, parsed.RawID)
	if err != nil {
		return nil, err
	}
	getOwner := func(_, _ []byte) (webauthn.User, error) { return owner, nil }
	_, credential, err := p.RelyingParty.ValidatePasskeyLogin(getOwner, sessionData, parsed)
	if err != nil {
		return nil, newPasskeyRejectedError(err)
	}
	used := passkey{ID: owner.passkeys[0].ID, Credential: *credential, LastUsedAt: new(p.Now())}
	if err := p.DB.With(ctx).Select("credential", "last_used_at").Updates(&used).Error; err != nil {
		return nil, fmt.Errorf("update passkey %s: %w", used.ID, err)
	}
	return owner.user, nil
}

func (p *Passkeys) findOwner(ctx context.Context, credentialID []byte) (passkeyOwner, error) {
	var stored passkey
	err := p.DB.With(ctx).Take(&stored, "credential_id = ?", credentialID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return passkeyOwner{}, newPasskeyRejectedError(errors.New("the credential is not registered"))
	}
	if err != nil {
		return passkeyOwner{}, fmt.Errorf("load passkey: %w", err)
	}
	var user account.User
	if err := p.DB.With(ctx).Take(&user, "id = ?", stored.UserID).Error; err != nil {
		return passkeyOwner{}, fmt.Errorf("load user %s: %w", stored.UserID, err)
	}
	return passkeyOwner{user: &user, passkeys: []passkey{stored}}, nil
}

func (p *Passkeys) listForUser(ctx context.Context, userID uuid.UUID) ([]passkey, error) {
	var stored []passkey
	if err := p.DB.With(ctx).Order("created_at, id").Find(&stored, "user_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("list passkeys of user %s: %w", userID, err)
	}
	return stored, nil
}

func (p *Passkeys) deleteForUser(ctx context.Context, userID, passkeyID uuid.UUID) error {
	deletion := p.DB.With(ctx).Delete(&passkey{}, "id = ? AND user_id = ?", passkeyID, userID)
	if deletion.Error != nil {
		return fmt.Errorf("delete passkey %s: %w", passkeyID, deletion.Error)
	}
	if deletion.RowsAffected == 0 {
		return problem.ErrNotFound
	}
	return nil
}
