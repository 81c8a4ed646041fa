package privacy

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
)

const exportFormatVersion = 1

// exportedTable selects a user's rows with a condition on @userID.
type exportedTable struct {
	name      string
	condition string
	// omittedColumns hold secrets, search indexes or other people's identities.
	omittedColumns []string
}

const byUserID = "user_id = @userID"

var exportedTables = []exportedTable{
	{"users", "id = @userID", nil},
	{"active_days", byUserID, nil},
	{"sessions", byUserID, []string{"id"}},
	{"passkeys", byUserID, []string{"credential", "credential_id"}},
	{"subscriptions", byUserID, []string{"external_id"}},
	{"media", "owner_id = @userID", nil},
	{"notifications", byUserID, nil},
	{"attempts", byUserID, nil},
	// The answer key of a running exam stays secret.
	{"attempt_answers", "attempt_id IN (SELECT id FROM attempts WHERE user_id = @userID AND (mode = 'practice' OR state <> 'inProgress'))", nil},
	{"question_histories", byUserID, nil},
	{"daily_accuracies", byUserID, nil},
	{"daily_usages", byUserID, nil},
	{"score_targets", byUserID, nil},
	{"notes", "author_id = @userID", []string{"search_words"}},
	{"note_bookmarks", byUserID, nil},
	{"reading_positions", byUserID, nil},
	{"decks", "owner_id = @userID", nil},
	{"cards", "deck_id IN (SELECT id FROM decks WHERE owner_id = @userID)", nil},
	{"card_reviews", byUserID, nil},
	{"card_schedules", byUserID, nil},
	{"cvs", byUserID, []string{"edit_session_id"}},
	{"applications", byUserID, nil},
	{"saved_searches", byUserID, []string{"search_query"}},
	{"recruiter_requests", byUserID, nil},
	{"offers", "recruiter_id = @userID", []string{"city_key", "search_vector"}},
	{"housing_listings", "publisher_id = @userID", []string{"city_key"}},
	{"messages", "from_id = @userID OR to_id = @userID", nil},
	{"threads", "author_id = @userID", []string{"title_vector"}},
	{"posts", "author_id = @userID", nil},
	{"daily_write_counts", byUserID, nil},
	{"thread_votes", byUserID, nil},
	{"post_votes", byUserID, nil},
	{"reports", "reporter_id = @userID", nil},
	{"user_blocks", "blocker_id = @userID", nil},
	{"audit_entries", "author_id = @userID", []string{"editor_id"}},
}

// ExportMe returns the caller's rows of every table, read in one statement so that they are consistent.
func (s *Service) ExportMe(ctx context.Context, _ api.ExportMeRequestObject) (api.ExportMeResponseObject, error) {
	userID := account.GetCaller(ctx).ID
	selections := make([]string, len(exportedTables))
	for index, table := range exportedTables {
		selections[index] = fmt.Sprintf(
			"SELECT '%[1]s' AS name, COALESCE(json_agg(to_jsonb(%[1]s) - '{%[2]s}'::text[]), '[]') AS rows FROM %[1]s WHERE (%[3]s)",
			table.name, strings.Join(table.omittedColumns, ","), table.condition)
	}
	var tables []struct {
		Name string
		Rows []byte
	}
	if err := s.DB.With(ctx).Raw(strings.Join(selections, " UNION ALL "), map[string]any{"userID": userID}).Scan(&tables).Error; err != nil {
		return nil, fmt.Errorf("export user %s: %w", userID, err)
	}
	records := make(map[string]any, len(tables))
	for _, table := range tables {
		records[table.Name] = json.RawMessage(table.Rows)
	}
	return api.ExportMe200JSONResponse{FormatVersion: exportFormatVersion, ExportedAt: s.Now(), Records: records}, nil
}
