package forum

import (
	"time"

	"github.com/google/uuid"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/moderation"
)

// Contribution holds the columns that threads and posts share.
type Contribution struct {
	ID uuid.UUID
	// AuthorID is nil once the author's account has been purged.
	AuthorID    *uuid.UUID
	Body        string
	Upvotes     int32
	ReportCount int
	State       api.ForumState
	CreatedAt   time.Time
	EditedAt    *time.Time
	// AuthorName is nil from the moment the author's account closes.
	AuthorName *string `gorm:"->"`
	HasVoted   bool    `gorm:"->"`
}

// Thread is a row of threads.
type Thread struct {
	Contribution
	SubjectID      uuid.UUID
	Title          string
	ReplyCount     int
	AcceptedPostID *uuid.UUID
	SubjectName    string `gorm:"->"`
}

// Post is a row of posts: a reply to a thread.
type Post struct {
	Contribution
	ThreadID    uuid.UUID
	IsAnnounced bool
}

type threadImage struct {
	ThreadID  uuid.UUID
	MediaID   uuid.UUID
	SortOrder int
}

func (c Contribution) isWrittenBy(userID uuid.UUID) bool {
	return c.AuthorID != nil && *c.AuthorID == userID
}

func (c Contribution) isVisible() bool { return c.State == api.ForumStateVisible }

func (c Contribution) isReadableBy(user *account.User) bool {
	return c.isVisible() || c.isWrittenBy(user.ID) || user.Role == api.RoleEditor
}

// getPublicAuthor returns nil values for a deleted user, so that their contributions cannot be linked together.
func (c Contribution) getPublicAuthor() (*uuid.UUID, *string) {
	if c.AuthorName == nil {
		return nil, nil
	}
	return c.AuthorID, new(moderation.FormatPublicName(*c.AuthorName))
}

func (t Thread) toSummary() api.ThreadSummary {
	authorID, authorName := t.getPublicAuthor()
	return api.ThreadSummary{
		ID: t.ID, SubjectID: t.SubjectID, SubjectName: t.SubjectName, Title: t.Title, AuthorID: authorID, AuthorName: authorName,
		Upvotes: int(t.Upvotes), HasVoted: t.HasVoted, ReplyCount: t.ReplyCount, ReportCount: t.ReportCount,
		AcceptedPostID: t.AcceptedPostID, State: t.State, CreatedAt: t.CreatedAt, EditedAt: t.EditedAt,
	}
}

func (t Thread) toAPI(imageURLs []string, acceptedPost *api.Post) api.Thread {
	authorID, authorName := t.getPublicAuthor()
	return api.Thread{
		Body: t.Body, ImageUrls: append([]string{}, imageURLs...), AcceptedPost: acceptedPost, AcceptedPostID: t.AcceptedPostID,
		ID: t.ID, Title: t.Title, SubjectID: t.SubjectID, SubjectName: t.SubjectName, State: t.State,
		AuthorID: authorID, AuthorName: authorName, CreatedAt: t.CreatedAt, EditedAt: t.EditedAt,
		Upvotes: int(t.Upvotes), HasVoted: t.HasVoted, ReplyCount: t.ReplyCount, ReportCount: t.ReportCount,
	}
}

func (p Post) toAPI() api.Post {
	authorID, authorName := p.getPublicAuthor()
	return api.Post{
		ID: p.ID, ThreadID: p.ThreadID, Body: p.Body, AuthorID: authorID, AuthorName: authorName, Upvotes: int(p.Upvotes),
		HasVoted: p.HasVoted, ReportCount: p.ReportCount, State: p.State, CreatedAt: p.CreatedAt, EditedAt: p.EditedAt,
	}
}
