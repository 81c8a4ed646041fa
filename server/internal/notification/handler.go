package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/pagination"
)

// Handler serves /notifications.
type Handler struct{ Notifications *Service }

type listRow struct {
	Notification
	ThreadID *uuid.UUID
}

// ListNotifications returns a page of the caller's notifications.
func (h *Handler) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	var rows []listRow
	err = h.Notifications.DB.With(ctx).Table("notifications").
		Select("*, (SELECT thread_id FROM posts WHERE target_type = 'post' AND posts.id = target_id) AS thread_id").
		Where("user_id = ?", account.GetCaller(ctx).ID).Scopes(pagination.OrderNewestFirst(cursor, "created_at", "id")).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list notifications: %w", err)
	}
	rows, nextCursor := pagination.CutPage(rows, func(last listRow) pagination.Cursor {
		return pagination.Cursor{Time: last.CreatedAt, ID: last.ID}
	})
	items := pagination.MapItems(rows, func(row listRow) api.Notification {
		return api.Notification{
			ID: row.ID, Kind: api.NotificationKind(row.Kind), TargetType: row.TargetType, TargetID: row.TargetID, ThreadID: row.ThreadID,
			Title: row.Title, Outcome: row.Outcome, Reason: row.Reason, IsRead: row.ReadAt != nil, CreatedAt: row.CreatedAt,
		}
	})
	return api.ListNotifications200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// MarkNotificationRead marks one of the caller's notifications, and the older ones if includeOlder is set.
func (h *Handler) MarkNotificationRead(ctx context.Context, request api.MarkNotificationReadRequestObject) (api.MarkNotificationReadResponseObject, error) {
	userID := account.GetCaller(ctx).ID
	query := h.Notifications.DB.With(ctx).Model(&Notification{}).Where("user_id = ? AND read_at IS NULL", userID)
	if includeOlder := request.Params.IncludeOlder; includeOlder != nil && *includeOlder {
		query = query.Where("(created_at, id) <= (SELECT created_at, id FROM notifications WHERE id = ? AND user_id = ?)", request.ID, userID)
	} else {
		query = query.Where("id = ?", request.ID)
	}
	if err := query.Update("read_at", h.Notifications.Now()).Error; err != nil {
		return nil, fmt.Errorf("mark notification %s as read: %w", request.ID, err)
	}
	h.Notifications.Events.PublishToUser(ctx, userID, "notifications", "home")
	return api.MarkNotificationRead204Response{}, nil
}

// CountForHome is the home.Counter of unread notifications.
func (h *Handler) CountForHome(user *account.User, summary *api.Home) (clause.Expr, *int) {
	return gorm.Expr("SELECT count(*) FROM notifications WHERE user_id = ? AND read_at IS NULL", user.ID), &summary.UnreadNotificationCount
}
