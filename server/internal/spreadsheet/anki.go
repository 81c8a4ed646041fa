package spreadsheet

import (
	"cmp"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"golang.org/x/net/html"
)

var (
	ankiSeparators = map[string]rune{
		"tab": '\t', "comma": ',', ",": ',', "semicolon": ';', ";": ';', "pipe": '|', "|": '|', "colon": ':', "space": ' ',
	}
	ankiClozePattern = regexp.MustCompile(`(?s)\{\{c\d+::(.*?)(?:::.*?)?\}\}`)
	ankiSoundPattern = regexp.MustCompile(`\[sound:[^\]]*\]`)
	htmlTracePattern = regexp.MustCompile(`<br|<div|</[a-z]+>|&[a-z]+;`)
)

// ankiLayout is what the "#name:value" lines at the top of an export declare. Column numbers are 1-based.
type ankiLayout struct {
	delimiter       rune
	isHTML          bool
	guidColumn      int
	metadataColumns []int
	directiveCount  int
}

func parseAnkiDirectives(text string) (layout ankiLayout, isAnki bool) {
	layout.delimiter = '\t'
	for line := range strings.Lines(text) {
		if !strings.HasPrefix(line, "#") {
			break
		}
		layout.directiveCount++
		name, value, _ := strings.Cut(strings.ToLower(line[1:]), ":")
		value = strings.TrimSpace(value)
		columnNumber, _ := strconv.Atoi(value)
		switch name {
		case "separator":
			layout.delimiter = cmp.Or(ankiSeparators[value], '\t')
		case "html":
			layout.isHTML = value == "true"
		case "guid column":
			layout.guidColumn = columnNumber
		case "notetype column", "deck column", "tags column":
			layout.metadataColumns = append(layout.metadataColumns, columnNumber)
		default:
			continue
		}
		isAnki = true
	}
	return layout, isAnki
}

// newLegacyAnkiLayout describes an export that has no directives.
func newLegacyAnkiLayout(text string) ankiLayout {
	return ankiLayout{delimiter: '\t', isHTML: htmlTracePattern.MatchString(text)}
}

func readAnki(text string, layout ankiLayout, schema Schema) (*Table, error) {
	table := &Table{
		Headers: map[string]string{}, IgnoredHeaders: []string{}, Delimiter: layout.delimiter,
		indexes: map[string]int{"externalId": 0, "front": 1, "back": 2},
	}
	for _, column := range schema.Columns {
		table.Headers[column.Key] = column.GetName(schema.IsFrench)
	}
	return table, readRecordsAfter(text, layout.delimiter, layout.directiveCount, func(number int, cells []string) error {
		return table.appendRow(number, layout.convertNote(cells))
	})
}

// convertNote returns the GUID, the front and the back. A cloze note becomes one card with blanks.
func (layout ankiLayout) convertNote(cells []string) []string {
	var guid string
	var fields []string
	for index, cell := range cells {
		if index+1 == layout.guidColumn {
			guid = cell
		} else if !slices.Contains(layout.metadataColumns, index+1) && len(fields) < 2 {
			if layout.isHTML {
				cell = convertHTMLToText(cell)
			}
			fields = append(fields, ankiSoundPattern.ReplaceAllString(cell, ""))
		}
	}
	fields = append(fields, "", "")
	front, back := fields[0], fields[1]
	var answers []string
	for _, match := range ankiClozePattern.FindAllStringSubmatch(front, -1) {
		answers = append(answers, match[1])
	}
	if len(answers) > 0 {
		front, back = ankiClozePattern.ReplaceAllString(front, "_____"), strings.Join(answers, ", ")+"\n"+back
	}
	return []string{guid, front, back}
}

func convertHTMLToText(markup string) string {
	var text strings.Builder
	isInScript := false
	tokenizer := html.NewTokenizer(strings.NewReader(markup))
	for tokenizer.Next() != html.ErrorToken {
		switch token := tokenizer.Token(); {
		case token.Type == html.TextToken:
			if !isInScript {
				text.WriteString(token.Data)
			}
		case token.Data == "style" || token.Data == "script":
			isInScript = token.Type == html.StartTagToken
		case slices.Contains([]string{"br", "div", "p", "li", "tr", "hr"}, token.Data):
			text.WriteByte('\n')
		}
	}
	var lines []string
	for line := range strings.Lines(text.String()) {
		if words := strings.Fields(line); len(words) > 0 {
			lines = append(lines, strings.Join(words, " "))
		}
	}
	return strings.Join(lines, "\n")
}
