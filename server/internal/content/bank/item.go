// Package bank reads the built-in content from YAML and Markdown files, checks it and loads it into the database.
package bank

import (
	"crypto/sha256"
	"fmt"
	"math/rand/v2"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"jalon.app/server/internal/content"
	"jalon.app/server/internal/content/template"
)

const (
	defaultDifficulty = 2
	// balanceRunLength is the number of consecutive ids over which each correct index is equally frequent.
	balanceRunLength = 2 * content.OptionCount
)

// Item is a single question or a group, authored or expanded from a template.
type Item struct {
	ID string
	// Path is the file that defines the item.
	Path string
	content.Classification
	// Material.ImageURL holds a file name in images/.
	Material  content.MaterialInput
	IsGroup   bool
	Questions []content.PromptInput
}

func newItem(id, path string, class content.Classification, body template.Body) Item {
	_, maxGroupSize := content.GetGroupSizeRange(class.Exam, class.Part)
	item := Item{
		ID: id, Path: path, Classification: class, IsGroup: maxGroupSize > 0 || len(body.Questions) != 1,
		Material: content.MaterialInput{
			Passage:    strings.TrimSpace(body.Passage),
			Transcript: strings.TrimSpace(body.Script),
			Intro:      strings.TrimSpace(body.Intro),
		},
	}
	for index, question := range body.Questions {
		prompt := content.PromptInput{
			ExternalID:  id,
			Stem:        strings.TrimSpace(question.Stem),
			Explanation: strings.TrimSpace(question.Explanation),
			Difficulty:  question.Difficulty,
		}
		if item.IsGroup {
			prompt.ExternalID = fmt.Sprintf("%s-%d", id, index+1)
		}
		if prompt.Difficulty == 0 {
			prompt.Difficulty = defaultDifficulty
		}
		prompt.Options, prompt.CorrectIndex = orderOptions(id, index, question)
		item.Questions = append(item.Questions, prompt)
	}
	return item
}

// orderOptions derives the option order from itemID alone, so adding or removing an item reorders no other.
func orderOptions(itemID string, questionIndex int, question template.Question) (options []string, correctIndex int) {
	if positionMarkerPattern.MatchString(question.Correct) {
		options = slices.Sorted(slices.Values(append(slices.Clone(question.Distractors), question.Correct)))
		return options, slices.Index(options, question.Correct)
	}
	prefix := strings.TrimRight(itemID, "0123456789")
	sequenceNumber, _ := strconv.Atoi(itemID[len(prefix):])
	offset := max(sequenceNumber-1, 0)
	run := newRandom(prefix, questionIndex, offset/balanceRunLength).Perm(balanceRunLength)
	correctIndex = min(run[offset%balanceRunLength]%content.OptionCount, len(question.Distractors))

	for _, index := range newRandom(itemID, questionIndex, 0).Perm(len(question.Distractors)) {
		options = append(options, strings.TrimSpace(question.Distractors[index]))
	}
	return slices.Insert(options, correctIndex, strings.TrimSpace(question.Correct)), correctIndex
}

// positionMarkerPattern matches an option of a sentence-position question, which keeps its natural order.
var positionMarkerPattern = regexp.MustCompile(`^\[\d\]$`)

func newRandom(id string, questionIndex, runIndex int) *rand.Rand {
	return rand.New(rand.NewChaCha8(sha256.Sum256(fmt.Appendf(nil, "%s/%d/%d", id, questionIndex, runIndex))))
}

// appendTo adds the item to batch as published content.
func (item Item) appendTo(batch *content.Batch) {
	if item.IsGroup {
		batch.Groups = append(batch.Groups, content.GroupInput{
			ExternalID: item.ID, Classification: item.Classification, MaterialInput: item.Material,
			Status: content.StatusPublished, Questions: item.Questions,
		})
		return
	}
	batch.Questions = append(batch.Questions, content.QuestionInput{
		PromptInput: item.Questions[0], Classification: item.Classification, MaterialInput: item.Material,
		Status: content.StatusPublished,
	})
}
