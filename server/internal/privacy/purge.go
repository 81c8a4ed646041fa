package privacy

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"jalon.app/server/internal/account"
)

// purgeDelay leaves two days for retries within the 30 days that users are promised.
const purgeDelay = 28 * 24 * time.Hour

// selectCascadedIDs lists the user's ID and those of the items that the deletion of the users row removes,
// which other tables name without a foreign key.
const selectCascadedIDs = `
	SELECT CAST(@userID AS uuid) AS id
	UNION ALL SELECT id FROM recruiter_requests WHERE user_id = @userID
	UNION ALL SELECT id FROM offers WHERE recruiter_id = @userID
	UNION ALL SELECT id FROM applications WHERE user_id = @userID
	UNION ALL SELECT applications.id FROM applications JOIN offers ON offers.id = offer_id WHERE recruiter_id = @userID
	UNION ALL SELECT id FROM housing_listings WHERE publisher_id = @userID
	UNION ALL SELECT id FROM messages WHERE from_id = @userID OR to_id = @userID`

// selectContactIDs lists the users whose writes may have been answered with this user's data.
// Searching only their stored responses avoids a scan of all of them.
const selectContactIDs = `
	SELECT id FROM users WHERE role = 'editor'
	UNION SELECT recruiter_id FROM offers JOIN applications ON offers.id = offer_id WHERE user_id = @userID
	UNION SELECT user_id FROM applications JOIN offers ON offers.id = offer_id WHERE recruiter_id = @userID
	UNION SELECT participant_id FROM inbox_entries WHERE user_id = @userID
	UNION SELECT blocker_id FROM user_blocks WHERE blocked_id = @userID
	UNION SELECT posts.author_id FROM posts JOIN threads ON threads.id = thread_id WHERE threads.author_id = @userID
	UNION SELECT threads.author_id FROM posts JOIN threads ON threads.id = thread_id WHERE posts.author_id = @userID
	UNION SELECT user_id FROM thread_votes JOIN threads ON threads.id = target_id WHERE author_id = @userID
	UNION SELECT user_id FROM post_votes JOIN posts ON posts.id = target_id WHERE author_id = @userID`

// purgeStatements run in order. Foreign keys remove the rest, and a trigger queues the deleted media's objects.
var purgeStatements = []string{
	`DELETE FROM idempotency_keys WHERE user_id IN (` + selectContactIDs + `) AND EXISTS (
		SELECT FROM regexp_matches(encode(response_body, 'escape'), '[0-9a-f]{8}-[0-9a-f-]{27}', 'g') AS found
		WHERE found[1] IN (SELECT id::text FROM (` + selectCascadedIDs + `
			UNION ALL SELECT id FROM threads WHERE author_id = @userID
			UNION ALL SELECT id FROM posts WHERE author_id = @userID) AS items))`,
	`DELETE FROM notifications WHERE target_id IN (` + selectCascadedIDs + `)`,
	`DELETE FROM reports WHERE target_id IN (` + selectCascadedIDs + `)`,
	`DELETE FROM moderation_entries WHERE target_id IN (` + selectCascadedIDs + `)`,
	`DELETE FROM audit_entries WHERE target_id = @userID`,
	`DELETE FROM sign_in_codes WHERE email = (SELECT email FROM users WHERE id = @userID)`,
	`DELETE FROM code_failures WHERE email = (SELECT email FROM users WHERE id = @userID)`,
	// Files that an editor put into questions or notes belong to Jalon.
	`UPDATE media SET owner_id = NULL WHERE owner_id = @userID AND visibility = 'public' AND (
		EXISTS (SELECT FROM question_revisions WHERE '/media/' || media.id IN (image_url, audio_url))
		OR EXISTS (SELECT FROM notes WHERE strpos(body_markdown, media.id::text) > 0))`,
	`DELETE FROM users WHERE id = @userID`,
}

// PurgeClosedAccounts erases the accounts that were closed purgeDelay ago. One failure does not stop the others.
func (s *Service) PurgeClosedAccounts(ctx context.Context) error {
	var userIDs []uuid.UUID
	err := s.DB.With(ctx).Model(&account.User{}).Where("deletion_requested_at <= ?", s.Now().Add(-purgeDelay)).
		Order("deletion_requested_at").Pluck("id", &userIDs).Error
	if err != nil {
		return fmt.Errorf("list accounts to purge: %w", err)
	}
	for _, userID := range userIDs {
		err = errors.Join(err, s.purgeAccount(ctx, userID))
	}
	return err
}

func (s *Service) purgeAccount(ctx context.Context, userID uuid.UUID) error {
	return s.DB.Transaction(ctx, func(ctx context.Context) error {
		for index, statement := range purgeStatements {
			if err := s.DB.With(ctx).Exec(statement, map[string]any{"userID": userID}).Error; err != nil {
				return fmt.Errorf("purge user %s, statement %d: %w", userID, index, err)
			}
		}
		return nil
	})
}
