package speech

import (
	"regexp"
	"strings"
)

var markupPattern = regexp.MustCompile(`\[\[([^|\]\n]*)\|([^\]\n]*)\]\]`)

// ToWrittenForm replaces each "[[written|spoken]]" in text by its written form.
func ToWrittenForm(text string) string {
	if !strings.Contains(text, "[[") {
		return text
	}
	return markupPattern.ReplaceAllString(text, "$1")
}
