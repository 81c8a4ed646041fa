package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/problem"
	"jalon.app/server/internal/realtime"
)

const sessionLifetime = 365 * 24 * time.Hour

const selectSessionUser = "SELECT " + account.UserColumns + ", revoked_at FROM sessions JOIN users ON users.id = user_id WHERE sessions.id = ?"

type session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
	RevokedAt *time.Time
}

// Sessions issues and checks bearer tokens. A token only names a session row, so revocation is immediate.
type Sessions struct {
	DB     *database.DB
	Now    calendar.Clock
	Events *realtime.Hub
	Secret []byte
}

// Create opens a session for userID and returns its token.
func (s *Sessions) Create(ctx context.Context, userID uuid.UUID) (string, error) {
	created := session{ID: database.NewID(), UserID: userID, CreatedAt: s.Now()}
	if err := s.DB.With(ctx).Create(&created).Error; err != nil {
		return "", fmt.Errorf("create session for user %s: %w", userID, err)
	}
	claims := jwt.RegisteredClaims{ID: created.ID.String(), ExpiresAt: jwt.NewNumericDate(created.CreatedAt.Add(sessionLifetime))}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.Secret)
}

// Authenticate returns the user of token. A closed account is reported as such although its
// sessions are revoked, so that its other phones wipe their data.
func (s *Sessions) Authenticate(ctx context.Context, token string) (*account.User, error) {
	sessionID, err := s.parseToken(token)
	if err != nil {
		return nil, err
	}
	var user account.User
	var revokedAt *time.Time
	err = s.DB.With(ctx).Raw(selectSessionUser, sessionID).Row().Scan(append(user.ListScanTargets(), &revokedAt)...)
	if errors.Is(err, sql.ErrNoRows) {
		return nil, problem.ErrUnauthenticated
	}
	if err != nil {
		return nil, fmt.Errorf("load session %s: %w", sessionID, err)
	}
	if err := user.CheckActive(); err != nil {
		return nil, err
	}
	if revokedAt != nil {
		return nil, problem.ErrUnauthenticated
	}
	return &user, nil
}

// Revoke ends the session of token, which belongs to userID.
func (s *Sessions) Revoke(ctx context.Context, userID uuid.UUID, token string) error {
	sessionID, err := s.parseToken(token)
	if err != nil {
		return err
	}
	if err := s.DB.With(ctx).Delete(&session{ID: sessionID}).Error; err != nil {
		return fmt.Errorf("delete session %s: %w", sessionID, err)
	}
	s.Events.DisconnectUser(ctx, userID)
	return nil
}

// RevokeAll ends every session of userID.
func (s *Sessions) RevokeAll(ctx context.Context, userID uuid.UUID) error {
	if err := s.DB.With(ctx).Model(&session{}).Where("user_id = ?", userID).Update("revoked_at", s.Now()).Error; err != nil {
		return fmt.Errorf("revoke sessions of user %s: %w", userID, err)
	}
	s.Events.DisconnectUser(ctx, userID)
	return nil
}

func (s *Sessions) parseToken(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Now))
	if err != nil {
		return uuid.Nil, problem.ErrUnauthenticated
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return uuid.Nil, problem.ErrUnauthenticated
	}
	return sessionID, nil
}
