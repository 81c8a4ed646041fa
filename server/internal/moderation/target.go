// Package moderation handles reports, the editors' queue and their decisions.
package moderation

import (
	"context"
	"crypto/sha256"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/problem"
)

// ErrDecisionNotApplicable refuses a decision that the item's state does not allow.
var ErrDecisionNotApplicable = problem.New(http.StatusConflict, "decisionNotApplicable", "the decision does not apply to the item's current state")

// Item is what the queue shows of something that can be reported or approved.
type Item struct {
	ID uuid.UUID
	// AuthorID is nil for built-in content and for a deleted user.
	AuthorID *uuid.UUID
	Title    string
	// Context is one line of facts, such as the company and the city.
	Context   string
	Body      string
	ImageURLs []string
	CreatedAt time.Time
}

func (i Item) hashContent() string {
	return fmt.Sprintf("%x", sha256.Sum256(fmt.Appendf(nil, "%q %q %q %q", i.Title, i.Context, i.Body, i.ImageURLs)))
}

// Target is implemented by each feature for its type of item.
type Target interface {
	// LoadItems returns the items that exist among ids, in one query.
	LoadItems(ctx context.Context, ids []uuid.UUID) ([]Item, error)
	// CheckReportable returns problem.ErrNotFound unless reporterID can see the item.
	CheckReportable(ctx context.Context, id, reporterID uuid.UUID) error
	// ApplyDecision changes the item's state. Moderation notifies the author and writes the audit log.
	ApplyDecision(ctx context.Context, id uuid.UUID, decision api.ModerationDecisionType, reason string) error
}

// HideableTarget is a Target whose items are hidden once enough users report them.
type HideableTarget interface {
	Target
	// ApplyReportCount stores the number of unresolved reports, and hides the item if shouldHide is true.
	ApplyReportCount(ctx context.Context, id uuid.UUID, reportCount int, shouldHide bool) error
}

// Targets maps each type of item to its feature's implementation.
type Targets map[api.ModerationTargetType]Target
