// Package privacy exports a user's data, closes accounts and purges them.
package privacy

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/auth"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/database"
)

// Service serves the export and both ways to delete an account, and runs the purge.
type Service struct {
	DB           *database.DB
	Now          calendar.Clock
	Sessions     *auth.Sessions
	Codes        *auth.Codes
	ClosureHooks []account.ClosureHook
	// ErasePosts deletes a user's forum threads and replies.
	ErasePosts account.ClosureHook
}

// DeleteMe closes the caller's account.
func (s *Service) DeleteMe(ctx context.Context, request api.DeleteMeRequestObject) (api.DeleteMeResponseObject, error) {
	erasesPosts := request.Params.ErasePosts != nil && *request.Params.ErasePosts
	return api.DeleteMe204Response{}, s.closeAccount(ctx, account.GetCaller(ctx).ID, erasesPosts)
}

// closeAccount disables the account and hides what it published. Closing it again does not postpone the purge.
func (s *Service) closeAccount(ctx context.Context, userID uuid.UUID, erasesPosts bool) error {
	return s.DB.Transaction(ctx, func(ctx context.Context) error {
		err := s.DB.With(ctx).Exec("UPDATE users SET deletion_requested_at = COALESCE(deletion_requested_at, ?) WHERE id = ?", s.Now(), userID).Error
		if err != nil {
			return fmt.Errorf("close account %s: %w", userID, err)
		}
		for _, hook := range s.ClosureHooks {
			if err := hook(ctx, userID); err != nil {
				return err
			}
		}
		if erasesPosts {
			if err := s.ErasePosts(ctx, userID); err != nil {
				return err
			}
		}
		return s.Sessions.RevokeAll(ctx, userID)
	})
}
