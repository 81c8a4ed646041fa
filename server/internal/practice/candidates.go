package practice

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"jalon.app/server/internal/content"
	"jalon.app/server/internal/database"
)

// candidate is an item that an attempt can take: a whole group, or a single question.
type candidate struct {
	ID               uuid.UUID
	Part             string
	TemplateID       string
	QuestionCount    int
	HasMultipleTexts bool
}

// Full exams take the collections from the first. All else takes them from the last, so that they stay unseen longest.
const (
	firstCollectionFirst = `NULLIF(collection, '') COLLATE "C" NULLS LAST`
	lastCollectionFirst  = `NULLIF(collection, '') COLLATE "C" DESC NULLS FIRST`
)

// candidatesQuery offers one variant of each template. Its ranking is: unseen authored items, unseen variants of
// unseen templates, other unseen variants, then what was seen longest ago. Items of an attempt in progress count as
// just seen, and those of a running exam are left out, since a set would reveal their solutions.
// CFA calculations exist only as templates, so an unseen CFA template ranks with the authored items.
// A LIMIT for each shape avoids sorting the whole bank, and the "C" collation avoids locale comparisons.
const candidatesQuery = `
WITH seen AS (
    SELECT item_id AS id, max(seen_at) AS seen_at, bool_or(is_in_exam) AS is_in_exam FROM (
        SELECT item_id, seen_at, false AS is_in_exam FROM question_histories WHERE user_id = @userID AND exam = @exam
        UNION ALL
        SELECT item_id, 'infinity', mode = 'timed' FROM attempts JOIN attempt_answers ON attempt_id = id
        WHERE user_id = @userID AND state = 'inProgress'
    ) sightings GROUP BY item_id
), items AS MATERIALIZED (
    SELECT published.*, seen_at FROM (
        SELECT id, part COLLATE "C", template_id COLLATE "C", collection, question_count, text_count > 1 AS has_multiple_texts
        FROM question_groups WHERE status = 'published' AND exam = @exam AND part = ANY(@parts)
        UNION ALL
        SELECT id, part, template_id, collection, 1, false
        FROM questions WHERE status = 'published' AND group_id IS NULL AND exam = @exam AND part = ANY(@parts)
    ) published LEFT JOIN seen USING (id) WHERE is_in_exam IS NOT TRUE
), offers AS (
    SELECT id, part, template_id, collection, question_count, has_multiple_texts, seen_at,
           CASE WHEN seen_at IS NULL THEN 0 ELSE 2 END AS tier, random() AS draw
    FROM items WHERE template_id = ''
    UNION ALL
    SELECT COALESCE((array_agg(id) FILTER (WHERE seen_at IS NULL))[1 + floor(random() * (count(*) - count(seen_at)))],
                    (array_agg(id))[1 + floor(random() * count(*))]),
           part, template_id, '', question_count, has_multiple_texts, max(seen_at),
           CASE WHEN @exam = 'CFA' AND count(seen_at) = 0 THEN 0 WHEN count(seen_at) < count(*) THEN 1 ELSE 2 END, random()
    FROM items WHERE template_id <> '' GROUP BY template_id, part, question_count, has_multiple_texts
)
SELECT id, part, template_id, question_count, has_multiple_texts
FROM (SELECT DISTINCT part, question_count, has_multiple_texts FROM offers) shapes, LATERAL (
    SELECT id, template_id, tier, seen_at, collection, draw FROM offers
    WHERE question_count = shapes.question_count AND part = shapes.part AND has_multiple_texts = shapes.has_multiple_texts
    ORDER BY %[1]s LIMIT @limit
) best ORDER BY %[1]s`

// listCandidates returns the best items of each part and size, best first.
func listCandidates(
	ctx context.Context, db *database.DB, userID uuid.UUID, exam content.Exam, parts []string, collectionOrder string,
) ([]candidate, error) {
	query := fmt.Sprintf(candidatesQuery, "tier, seen_at NULLS FIRST, "+collectionOrder+", draw")
	// No quota takes more items of one size than a set does.
	arguments := map[string]any{"userID": userID, "exam": exam, "parts": pq.Array(parts), "limit": maxSetSize}
	var candidates []candidate
	if err := db.With(ctx).Raw(query, arguments).Scan(&candidates).Error; err != nil {
		return nil, fmt.Errorf("list %s candidates for user %s: %w", exam, userID, err)
	}
	return keepOnePerTemplate(candidates), nil
}

const missedQuestionsQuery = `
FROM question_histories h JOIN questions q ON q.id = h.question_id
WHERE h.user_id = @userID AND h.exam = @exam AND h.is_missed AND q.status = 'published'`

const mistakeCandidatesQuery = `
SELECT q.id, q.part, 1 AS question_count FROM (
    SELECT q.id, q.part, q.position, h.item_id, min(h.seen_at) OVER (PARTITION BY h.item_id) AS seen_at,
           dense_rank() OVER (PARTITION BY COALESCE(NULLIF(q.template_id, ''), CAST(h.item_id AS text)) ORDER BY h.item_id) AS variant
    ` + missedQuestionsQuery + ` AND q.part = ANY(@parts) AND q.id NOT IN (
        SELECT question_id FROM attempts JOIN attempt_answers ON attempt_id = id
        WHERE user_id = @userID AND mode = 'timed' AND state = 'inProgress')
) q WHERE variant = 1 ORDER BY seen_at, item_id, position LIMIT @limit`

// listMistakes returns the questions whose last answer was wrong, oldest first, with one variant of each template.
func listMistakes(ctx context.Context, db *database.DB, userID uuid.UUID, exam content.Exam, parts []string) ([]candidate, error) {
	arguments := map[string]any{"userID": userID, "exam": exam, "parts": pq.Array(parts), "limit": maxSetSize}
	var candidates []candidate
	if err := db.With(ctx).Raw(mistakeCandidatesQuery, arguments).Scan(&candidates).Error; err != nil {
		return nil, fmt.Errorf("list %s mistakes of user %s: %w", exam, userID, err)
	}
	return candidates, nil
}
