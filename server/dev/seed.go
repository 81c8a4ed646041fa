package main

import (
	"context"
	"fmt"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/app"
)

// testLogins are the accounts that the preview offers. They sign in through the real code flow.
type testLogins struct {
	student, premium, recruiter, editor *account.User
}

// seed loads the content, and the test logins and demo data if the database has no test login yet.
func seed(ctx context.Context, application *app.App) error {
	if err := seedContent(ctx, application); err != nil {
		return err
	}
	var loginCount int64
	if err := application.DB.With(ctx).Model(&account.User{}).Where("email LIKE '%@jalon.test'").Count(&loginCount).Error; err != nil {
		return fmt.Errorf("count test logins: %w", err)
	}
	if loginCount > 0 {
		return nil
	}
	return application.DB.Transaction(ctx, func(ctx context.Context) error {
		logins, err := createTestLogins(ctx, application)
		if err != nil {
			return err
		}
		for _, seedFeature := range []func(context.Context, *app.App, testLogins) error{seedOffers, seedHousing, seedForum} {
			if err := seedFeature(ctx, application, logins); err != nil {
				return err
			}
		}
		return nil
	})
}

func createTestLogins(ctx context.Context, application *app.App) (logins testLogins, err error) {
	if logins.student, err = createUser(ctx, application, "student@jalon.test", "Inès Marchal", api.RoleStudent); err != nil {
		return logins, err
	}
	if logins.premium, err = createUser(ctx, application, "premium@jalon.test", "Yanis Belkacem", api.RoleStudent); err != nil {
		return logins, err
	}
	if logins.recruiter, err = createUser(ctx, application, "recruiter@jalon.test", "Claire Vasseur", api.RoleRecruiter); err != nil {
		return logins, err
	}
	if logins.editor, err = createUser(ctx, application, "editor@jalon.test", "Mathis Roussel", api.RoleEditor); err != nil {
		return logins, err
	}
	return logins, application.Accounts.Update(ctx, logins.premium, map[string]any{"premium_until": application.Now().AddDate(10, 0, 0)})
}

// createUser returns an account with a complete profile.
func createUser(ctx context.Context, application *app.App, email, displayName string, role api.Role) (*account.User, error) {
	user, err := application.Accounts.GrantRole(ctx, email, role)
	if err != nil {
		return nil, err
	}
	return user, application.Accounts.Update(ctx, user, map[string]any{
		"display_name":      displayName,
		"study_level":       api.StudyLevelBusinessSchool,
		"city":              "Lyon",
		"target_exam":       api.TargetExamTOEIC,
		"terms_accepted_at": application.Now(),
	})
}
