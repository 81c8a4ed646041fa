package main

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/app"
	"jalon.app/server/internal/forum"
	"jalon.app/server/internal/moderation"
)

// forumSeeder writes through the real handlers, so that counters, notifications and the queue agree.
type forumSeeder struct {
	forum      *forum.Handler
	moderation *moderation.Handler
	members    []*account.User
	now        time.Time
}

// seedForum creates nothing while there is no subject.
func seedForum(ctx context.Context, application *app.App, logins testLogins) error {
	seeder := &forumSeeder{members: []*account.User{logins.student, logins.premium}}
	seeder.wireHandlers(application)
	for index, name := range forumMemberNames {
		member, err := createUser(ctx, application, fmt.Sprintf("member-%d@forum.example", index), name, api.RoleStudent)
		if err != nil {
			return err
		}
		seeder.members = append(seeder.members, member)
	}
	for _, thread := range slices.Backward(demoThreads) {
		var subjectIDs []uuid.UUID
		byKeyword := clause.Expr{SQL: "strpos(search_normalize(name), ?) = 0, sort_order", Vars: []any{thread.subjectKeyword}}
		err := application.DB.With(ctx).Table("subjects").Order(clause.OrderBy{Expression: byKeyword}).Limit(1).Pluck("id", &subjectIDs).Error
		if err != nil || len(subjectIDs) == 0 {
			return err
		}
		seeder.now = application.Now().Add(-thread.age)
		if err := seeder.createThread(ctx, subjectIDs[0], thread); err != nil {
			return fmt.Errorf("seed thread %q: %w", thread.title, err)
		}
	}
	return nil
}

func (s *forumSeeder) wireHandlers(application *app.App) {
	getNow := func() time.Time { return s.now }
	queue := &moderation.Queue{DB: application.DB, Now: getNow, Events: application.Events}
	s.forum = &forum.Handler{
		DB: application.DB, Now: getNow, Events: application.Events, Media: application.Media, Notifications: application.Notifications, Queue: queue,
	}
	s.moderation = &moderation.Handler{DB: application.DB, Now: getNow, Queue: queue, Targets: moderation.Targets{
		api.ModerationTargetTypeThread: forum.Target{Forum: s.forum, Type: api.ModerationTargetTypeThread},
	}}
}

func (s *forumSeeder) withMember(ctx context.Context, memberIndex int) context.Context {
	return account.WithCaller(ctx, s.members[memberIndex])
}

func (s *forumSeeder) createThread(ctx context.Context, subjectID uuid.UUID, thread demoThread) error {
	input := &api.ThreadInput{SubjectID: subjectID, Title: thread.title, Body: thread.body}
	response, err := s.forum.CreateThread(s.withMember(ctx, thread.authorIndex), api.CreateThreadRequestObject{Body: input})
	if err != nil {
		return err
	}
	threadID := response.(api.CreateThread201JSONResponse).ID
	for index := range thread.upvotes {
		request := api.SetThreadVoteRequestObject{ID: threadID, Body: &api.VoteInput{HasVoted: true}}
		if _, err := s.forum.SetThreadVote(s.withMember(ctx, index+1), request); err != nil {
			return err
		}
	}
	for _, reply := range thread.replies {
		s.now = s.now.Add(thread.age / 5)
		if err := s.createReply(ctx, threadID, thread.authorIndex, reply); err != nil {
			return err
		}
	}
	for index, reason := range thread.reportReasons {
		report := &api.ReportInput{TargetType: api.ModerationTargetTypeThread, TargetID: threadID, Reason: reason}
		if _, err := s.moderation.CreateReport(s.withMember(ctx, index+2), api.CreateReportRequestObject{Body: report}); err != nil {
			return err
		}
	}
	return nil
}

func (s *forumSeeder) createReply(ctx context.Context, threadID uuid.UUID, threadAuthorIndex int, reply demoReply) error {
	response, err := s.forum.CreatePost(s.withMember(ctx, reply.authorIndex), api.CreatePostRequestObject{ID: threadID, Body: &api.PostInput{Body: reply.body}})
	if err != nil {
		return err
	}
	postID := response.(api.CreatePost201JSONResponse).ID
	for index := range reply.upvotes {
		request := api.SetPostVoteRequestObject{ID: postID, Body: &api.VoteInput{HasVoted: true}}
		if _, err := s.forum.SetPostVote(s.withMember(ctx, index+1), request); err != nil {
			return err
		}
	}
	if reply.isAccepted {
		request := api.SetAcceptedPostRequestObject{ID: threadID, Body: &api.AcceptedPostInput{PostID: &postID}}
		_, err = s.forum.SetAcceptedPost(s.withMember(ctx, threadAuthorIndex), request)
	}
	return err
}
