package editor

import (
	"context"
	"fmt"
	"strings"
	"time"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/pagination"
)

// summaryColumnsSQL shows a group by its material, and a question without stem by its correct option.
const summaryColumnsSQL = `q.id, q.exam, q.part, q.status, q.awaits_audio, q.created_at, COALESCE(g.question_count, 1) AS question_count,
	left(COALESCE(NULLIF(g.transcript, ''), NULLIF(g.passage, ''), NULLIF(q.stem, ''), q.options[q.correct_index + 1]), 200) AS excerpt`

var markupReplacer = strings.NewReplacer("**", "", "#", "", "|", " ", "---", "")

type summaryRow struct {
	api.QuestionItemSummary
	content.Publication
	CreatedAt  time.Time
	TotalCount int
}

// ListQuestionItems lists single questions and groups, newest first.
func (h *Handler) ListQuestionItems(ctx context.Context, request api.ListQuestionItemsRequestObject) (api.ListQuestionItemsResponseObject, error) {
	params := request.Params
	filter := content.ItemFilter{Query: params.Query, Exam: params.Exam, Part: params.Part, State: params.State}
	cursor, err := pagination.DecodeCursor(params.Cursor)
	if err != nil {
		return nil, err
	}
	db := h.DB.With(ctx)
	// The window counts in the pass that finds the page, so a search runs once.
	page := pagination.OrderNewestFirst(cursor, "created_at", "id")(filter.Apply(db)).Select("id, count(*) OVER () AS total_count")
	var rows []summaryRow
	err = db.Table("(?) AS page", page).Select(summaryColumnsSQL + ", total_count").
		Joins("JOIN questions q USING (id) LEFT JOIN question_groups g ON g.id = q.group_id").
		Order("q.created_at DESC, q.id DESC").Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list questions: %w", err)
	}
	var response api.ListQuestionItems200JSONResponse
	if cursor == nil {
		response.TotalCount = new(0)
		if len(rows) > 0 {
			response.TotalCount = &rows[0].TotalCount
		}
	}
	rows, response.NextCursor = pagination.CutPage(rows, func(row summaryRow) pagination.Cursor {
		return pagination.Cursor{Time: row.CreatedAt, ID: row.ID}
	})
	response.Items = pagination.MapItems(rows, func(row summaryRow) api.QuestionItemSummary {
		row.State, row.Excerpt = row.GetState(), strings.Join(strings.Fields(markupReplacer.Replace(row.Excerpt)), " ")
		return row.QuestionItemSummary
	})
	return response, nil
}
