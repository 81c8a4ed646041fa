package moderation

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/pagination"
)

type restrictedUser struct {
	ID          uuid.UUID
	DisplayName string
	Since       time.Time
}

// listRestrictedUsers returns a page of the open accounts that userQuery selects, by descending sinceColumn.
func listRestrictedUsers(userQuery *gorm.DB, sinceColumn string, encodedCursor *string) (api.RestrictedUserPage, error) {
	cursor, err := pagination.DecodeCursor(encodedCursor)
	if err != nil {
		return api.RestrictedUserPage{}, err
	}
	var users []restrictedUser
	err = userQuery.Select("users.id, users.display_name, " + sinceColumn + " AS since").Where("users.deletion_requested_at IS NULL").
		Scopes(pagination.OrderNewestFirst(cursor, sinceColumn, "users.id")).Find(&users).Error
	if err != nil {
		return api.RestrictedUserPage{}, fmt.Errorf("list users by %s: %w", sinceColumn, err)
	}
	users, nextCursor := pagination.CutPage(users, func(user restrictedUser) pagination.Cursor {
		return pagination.Cursor{Time: user.Since, ID: user.ID}
	})
	items := pagination.MapItems(users, func(user restrictedUser) api.RestrictedUser {
		return api.RestrictedUser{ID: user.ID, Name: FormatPublicName(user.DisplayName), Since: user.Since}
	})
	return api.RestrictedUserPage{Items: items, NextCursor: nextCursor}, nil
}
