package speech

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const amountPattern = `(\d+(?:,\d{3})*(?:\.\d+)?(?: (?:thousand|million|billion))?)`

// rewriteRules respell what flite drops or misreads. They apply in order.
var rewriteRules = []struct {
	pattern     *regexp.Regexp
	replacement string
}{
	{markupPattern, "$2"},
	{regexp.MustCompile(`€(\d+)\.(\d\d)\b`), "$1 euros $2"},
	{regexp.MustCompile(`£(\d+)\.(\d\d)\b`), "$1 pounds $2"},
	{regexp.MustCompile(`€` + amountPattern), "$1 euros"},
	{regexp.MustCompile(`£` + amountPattern), "$1 pounds"},
	{regexp.MustCompile(`\bMs\b\.?`), "Miz"},
	{regexp.MustCompile(`\bMr\b\.?`), "Mister"},
	{regexp.MustCompile(`\bMrs\b\.?`), "Missus"},
	{regexp.MustCompile(`\bDr\.`), "Doctor"},
	{regexp.MustCompile(`\bCEO\b`), "C E O"},
	{regexp.MustCompile(`\bIT\b`), "eye tee"},
	{regexp.MustCompile(`\bID\b`), "eye dee"},
	{regexp.MustCompile(`(?i)\br[ée]sumé(s?)`), "rez oo may$1"},
	{regexp.MustCompile(`(?i)\bcafé(s?)`), "cafe$1"},
	{regexp.MustCompile(`(?i)\bwi-?fi\b`), "why fye"},
	{regexp.MustCompile(`\s*&\s*`), " and "},
	{regexp.MustCompile(`\s*(?:—|…|\.\.\.)\s*`), ", "},
	{regexp.MustCompile(`’`), "'"},
	{regexp.MustCompile(`[“”"*]`), ""},
}

// sentenceEndPattern needs two word characters before the mark, so that "P.M. Tuesday" stays one sentence.
var sentenceEndPattern = regexp.MustCompile(`(\w\w[.?!]) +([A-Z])`)

// toSpokenForm returns text as flite must receive it.
func toSpokenForm(text string) string {
	for _, rule := range rewriteRules {
		text = rule.pattern.ReplaceAllString(text, rule.replacement)
	}
	return strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		return character
	}, norm.NFD.String(text))
}

func splitSentences(text string) []string {
	return strings.Split(sentenceEndPattern.ReplaceAllString(text, "$1\n$2"), "\n")
}
