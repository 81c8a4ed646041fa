package content

import (
	"database/sql"
	"fmt"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"jalon.app/server/internal/api"
)

// ItemFilter selects items: single questions, and groups through their first question. A nil field selects all.
type ItemFilter struct {
	Query *string
	Exam  *api.Exam
	Part  *string
	State *api.QuestionItemState
}

// IsListedSQL leaves out the questions that were removed from their group, which only past attempts need.
const IsListedSQL = `(group_id IS NOT NULL OR part NOT IN ('3', '4', '6', '7'))`

// IS TRUE makes PostgreSQL hash the matches. As a join, it loops over them when statistics lag behind an import.
const matchesSearchSQL = `(COALESCE(group_id, id) IN (
	SELECT COALESCE(group_id, id) FROM questions WHERE search_words @@ search_prefix_query(@query)
	UNION ALL SELECT id FROM question_groups WHERE search_words @@ search_prefix_query(@query))) IS TRUE`

// Apply is a GORM scope over the questions table.
func (filter ItemFilter) Apply(query *gorm.DB) *gorm.DB {
	query = query.Table("questions").Where("position = 1").Where(IsListedSQL)
	if HasSearchWord(filter.Query) {
		query = query.Where(matchesSearchSQL, sql.Named("query", *filter.Query))
	}
	if filter.Exam != nil {
		query = query.Where("exam = ?", *filter.Exam)
	}
	if filter.Part != nil {
		query = query.Where("part = ?", *filter.Part)
	}
	if filter.State != nil {
		status := StatusDraft
		if *filter.State == api.QuestionItemStatePublished {
			status = StatusPublished
		}
		query = query.Where("status = ? AND awaits_audio = ?", status, *filter.State == api.QuestionItemStateAwaitingAudio)
	}
	return query
}

// HasSearchWord reports whether query has a letter or a digit.
func HasSearchWord(query *string) bool {
	return query != nil && strings.ContainsFunc(*query, func(character rune) bool {
		return unicode.IsLetter(character) || unicode.IsDigit(character)
	})
}

// GetState returns the state that the editor console shows.
func (publication Publication) GetState() api.QuestionItemState {
	if publication.AwaitsAudio {
		return api.QuestionItemStateAwaitingAudio
	}
	return api.QuestionItemState(publication.Status)
}

// LoadBatch returns the inputs that import unchanged as the given questions, each with its whole group.
func LoadBatch(db *gorm.DB, questionIDs []uuid.UUID) (Batch, error) {
	var questions []Question
	err := db.Where("id = ANY(?) AND group_id IS NULL", pq.Array(questionIDs)).Order("exam DESC, part, external_id").Find(&questions).Error
	if err != nil {
		return Batch{}, fmt.Errorf("load questions: %w", err)
	}
	var groups []QuestionGroup
	err = db.Scopes(PreloadQuestions).Where("id IN (SELECT group_id FROM questions WHERE id = ANY(?))", pq.Array(questionIDs)).
		Order("part, external_id").Find(&groups).Error
	if err != nil {
		return Batch{}, fmt.Errorf("load groups: %w", err)
	}
	return Batch{Questions: mapSlice(questions, Question.ToInput), Groups: mapSlice(groups, QuestionGroup.ToInput)}, nil
}

// IsGroupedPart reports whether the questions of part belong to groups.
func IsGroupedPart(exam Exam, part string) bool {
	minimum, _ := GetGroupSizeRange(exam, part)
	return minimum > 0
}

// AddItem appends item as a group or, in a part without groups, as the single question that it holds.
func (batch *Batch) AddItem(item GroupInput) {
	if IsGroupedPart(item.Exam, item.Part) {
		batch.Groups = append(batch.Groups, item)
		return
	}
	batch.Questions = append(batch.Questions, QuestionInput{
		PromptInput: item.Questions[0], Classification: item.Classification, MaterialInput: item.MaterialInput, Status: item.Status,
	})
}

// ListItems returns the groups, then each single question as a group of one that has the question's ExternalID.
func (batch Batch) ListItems() []GroupInput {
	items := append(make([]GroupInput, 0, len(batch.Groups)+len(batch.Questions)), batch.Groups...)
	for _, question := range batch.Questions {
		items = append(items, GroupInput{
			ExternalID: question.ExternalID, Classification: question.Classification, MaterialInput: question.MaterialInput,
			Status: question.Status, Questions: []PromptInput{question.PromptInput},
		})
	}
	return items
}
