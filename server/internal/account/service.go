package account

import (
	"context"
	"fmt"

	"gorm.io/gorm/clause"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/database"
)

// Service creates and updates accounts.
type Service struct {
	DB  *database.DB
	Now calendar.Clock
}

// FindOrCreate returns the account of a normalized email, creating a student if there is none.
func (s *Service) FindOrCreate(ctx context.Context, email string, language api.Language) (*User, error) {
	newUser := User{ID: database.NewID(), Email: email, Language: language, CreatedAt: s.Now()}
	err := s.DB.With(ctx).Select("id", "email", "language", "created_at").
		Clauses(clause.OnConflict{DoNothing: true}).Create(&newUser).Error
	if err != nil {
		return nil, fmt.Errorf("create user: %w", err)
	}
	var user User
	if err := s.DB.With(ctx).Take(&user, "email = ?", email).Error; err != nil {
		return nil, fmt.Errorf("load user by email: %w", err)
	}
	return &user, nil
}

// GrantRole sets the role of the account with the given address, creating the account if needed.
func (s *Service) GrantRole(ctx context.Context, address string, role api.Role) (*User, error) {
	if !role.Valid() {
		return nil, fmt.Errorf("role %q is not student, recruiter or editor", role)
	}
	email, err := NormalizeEmail(address)
	if err != nil {
		return nil, err
	}
	user, err := s.FindOrCreate(ctx, email, api.LanguageFr)
	if err != nil {
		return nil, err
	}
	return user, s.Update(ctx, user, map[string]any{"role": role})
}

// Update writes changes, keyed by column name, and refreshes user.
func (s *Service) Update(ctx context.Context, user *User, changes map[string]any) error {
	if len(changes) == 0 {
		return nil
	}
	if err := s.DB.With(ctx).Model(user).Clauses(clause.Returning{}).Updates(changes).Error; err != nil {
		return fmt.Errorf("update user %s: %w", user.ID, err)
	}
	return nil
}
