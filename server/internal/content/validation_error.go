package content

import (
	"fmt"
	"strings"
	"unicode/utf8"
)

// ErrorCode is the stable cause of an ItemError, for the app to translate.
type ErrorCode string

// The causes of an ItemError.
const (
	CodeRequired  ErrorCode = "required"
	CodeTooLong   ErrorCode = "tooLong"
	CodeInvalid   ErrorCode = "invalid"
	CodeDuplicate ErrorCode = "duplicate"
	CodeNotFound  ErrorCode = "notFound"
)

// ItemError is one invalid field of one item.
type ItemError struct {
	Kind ItemKind
	// Index is the item's index in its slice of the Batch.
	Index      int
	ExternalID string
	// Field is the JSON name of the field, such as "stem" or "questions.1.options".
	Field   string
	Code    ErrorCode
	Message string
	// Limit is the maximum length, for CodeTooLong.
	Limit int
}

func (e ItemError) Error() string {
	return fmt.Sprintf("%s %s: %s %s", e.Kind, e.ExternalID, e.Field, e.Message)
}

// ValidationErrors lists every invalid field of a batch.
type ValidationErrors []ItemError

func (errs ValidationErrors) Error() string {
	lines := make([]string, len(errs))
	for index, itemError := range errs {
		lines[index] = itemError.Error()
	}
	return strings.Join(lines, "\n")
}

// itemValidator appends the errors of one item to a shared list.
type itemValidator struct {
	errs        *ValidationErrors
	kind        ItemKind
	index       int
	externalID  string
	fieldPrefix string
}

func (v itemValidator) addError(field string, code ErrorCode, format string, args ...any) {
	*v.errs = append(*v.errs, ItemError{
		Kind: v.kind, Index: v.index, ExternalID: v.externalID,
		Field: v.fieldPrefix + field, Code: code, Message: fmt.Sprintf(format, args...),
	})
}

func (v itemValidator) requireText(field, text string, maxLength int) {
	if strings.TrimSpace(text) == "" {
		v.addError(field, CodeRequired, "is required")
		return
	}
	v.checkText(field, text, maxLength)
}

func (v itemValidator) checkText(field, text string, maxLength int) {
	if !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
		v.addError(field, CodeInvalid, "must be UTF-8 text without NUL")
	} else if length := utf8.RuneCountInString(text); length > maxLength {
		v.addError(field, CodeTooLong, "has %d characters; the limit is %d", length, maxLength)
		(*v.errs)[len(*v.errs)-1].Limit = maxLength
	}
}
