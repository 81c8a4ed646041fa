package spreadsheet

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/net/html/charset"
)

const encodingSampleSize = 2048

var errStopScan = errors.New("stop scanning")

// decodeText samples from the first non-ASCII byte, because DetermineEncoding reads only 1 KB.
// A statistical detector is no substitute: it reads short UTF-8 files with one accent as Latin-1.
func decodeText(content []byte) (string, error) {
	start := max(0, slices.IndexFunc(content, func(value byte) bool { return value >= utf8.RuneSelf }))
	// The padding protects a final multi-byte character, which DetermineEncoding would drop as truncated.
	sample := slices.Concat(content[start:min(start+encodingSampleSize, len(content))], []byte("\n"))
	encoding, _, _ := charset.DetermineEncoding(sample, "text/plain")
	text, err := encoding.NewDecoder().String(string(content))
	return lineBreakReplacer.Replace(strings.TrimLeft(text, "\ufeff")), err
}

func readText(content []byte, schema Schema) (*Table, error) {
	text, err := decodeText(content)
	if err != nil {
		return nil, errUnsupportedFile
	}
	if strings.TrimSpace(text) == "" {
		return nil, errNoRows
	}
	if layout, isAnki := parseAnkiDirectives(text); isAnki && schema.AcceptsAnki {
		return readAnki(text, layout, schema)
	}
	search := newHeaderSearch(schema)
	for _, delimiter := range ";,\t|" {
		table, headerNumber, err := findTextHeader(text, delimiter, search)
		if err != nil {
			return nil, err
		}
		if table != nil {
			return table, readRecordsAfter(text, delimiter, headerNumber, table.appendRow)
		}
	}
	if isBinary := strings.ContainsRune(text, 0); isBinary {
		return nil, errUnsupportedFile
	}
	if firstLine, _, _ := strings.Cut(text, "\n"); schema.AcceptsAnki && len(search.closest.indexes) == 0 && strings.Contains(firstLine, "\t") {
		return readAnki(text, newLegacyAnkiLayout(text), schema)
	}
	return nil, search.newMissingColumnsError()
}

func findTextHeader(text string, delimiter rune, search *headerSearch) (table *Table, headerNumber int, err error) {
	err = scanRecords(newRecordReader(text, delimiter, true), func(number int, cells []string) (err error) {
		if table, err = search.matchHeader(cells); err != nil {
			return err
		}
		if table != nil {
			table.Delimiter, headerNumber = delimiter, number
		}
		if table != nil || number >= maxHeaderRowNumber {
			return errStopScan
		}
		return nil
	})
	return table, headerNumber, err
}

// readRecordsAfter accepts a quote inside an unquoted cell, but not an unclosed quote, which would merge rows.
func readRecordsAfter(text string, delimiter rune, skippedRowCount int, visit func(number int, cells []string) error) error {
	if err := scanRecords(newRecordReader(text, delimiter, false), func(int, []string) error { return nil }); err != nil {
		return err
	}
	return scanRecords(newRecordReader(text, delimiter, true), func(number int, cells []string) error {
		if number <= skippedRowCount {
			return nil
		}
		return visit(number, cells)
	})
}

func newRecordReader(text string, delimiter rune, hasLazyQuotes bool) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma, reader.FieldsPerRecord, reader.LazyQuotes = delimiter, -1, hasLazyQuotes
	reader.TrimLeadingSpace = delimiter != '\t' && delimiter != ' '
	return reader
}

// scanRecords numbers records as a spreadsheet does: an empty line is a row, and a line break inside a cell is not.
func scanRecords(reader *csv.Reader, visit func(number int, cells []string) error) error {
	innerLineBreakCount := 0
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if errors.Is(err, csv.ErrBareQuote) {
			continue
		}
		if parseError, isParseError := errors.AsType[*csv.ParseError](err); isParseError {
			number := parseError.StartLine - innerLineBreakCount
			return newFileError("importUnclosedQuote", fmt.Sprintf("row %d has a quoted cell that is not closed at its end", number)).
				WithParameters(map[string]any{"row": number})
		}
		if err != nil {
			return fmt.Errorf("read a record: %w", err)
		}
		line, _ := reader.FieldPos(0)
		number := line - innerLineBreakCount
		for _, cell := range cells {
			innerLineBreakCount += strings.Count(cell, "\n")
		}
		if err := visit(number, cells); errors.Is(err, errStopScan) {
			return nil
		} else if err != nil {
			return err
		}
	}
}
