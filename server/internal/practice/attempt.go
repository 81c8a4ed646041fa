package practice

import (
	"time"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/content"
)

type attempt struct {
	ID            uuid.UUID
	UserID        uuid.UUID
	Exam          content.Exam
	Mode          api.AttemptMode
	Part          string
	IsMistakesSet bool
	IsPrefetched  bool
	// RequestedCount is the size before the free limit cut it.
	RequestedCount int
	State          api.AttemptState
	StartedAt      time.Time
	EndsAt         *time.Time
	SubmittedAt    *time.Time
	// Total excludes the unanswered questions of a finished set, which are released.
	Total          int
	AnsweredCount  int
	ScoreCorrect   int
	ListeningScore *int
	ReadingScore   *int
}

func (a *attempt) isTimed() bool { return a.Mode == api.AttemptModeTimed }

func (a *attempt) isInProgress() bool { return a.State == api.AttemptStateInProgress }

func (a *attempt) isOverdue(now time.Time) bool {
	return a.isTimed() && a.isInProgress() && now.After(*a.EndsAt)
}

// countHeldQuestions returns the questions that a set, which may be nil, holds against the free limit.
func (a *attempt) countHeldQuestions() int {
	if a == nil {
		return 0
	}
	return a.Total - a.AnsweredCount
}

func (a *attempt) getScaledScore() *int {
	if a.ListeningScore == nil || a.ReadingScore == nil {
		return nil
	}
	return new(*a.ListeningScore + *a.ReadingScore)
}

// toSummary returns nil for a nil attempt.
func (a *attempt) toSummary() *api.AttemptSummary {
	if a == nil {
		return nil
	}
	summary := &api.AttemptSummary{
		ID: a.ID, Exam: api.Exam(a.Exam), Mode: a.Mode, State: a.State, Part: omitZero(a.Part), IsMistakesSet: a.IsMistakesSet,
		StartedAt: a.StartedAt, EndsAt: a.EndsAt, SubmittedAt: a.SubmittedAt, Total: a.Total, AnsweredCount: a.AnsweredCount,
		ListeningScore: a.ListeningScore, ReadingScore: a.ReadingScore, ScaledScore: a.getScaledScore(),
	}
	if !a.isInProgress() {
		summary.ScoreCorrect = &a.ScoreCorrect
	}
	if summary.ScaledScore != nil {
		summary.CefrLevel = omitZero(GetCEFRLevel(*a.ListeningScore, *a.ReadingScore))
	}
	return summary
}
