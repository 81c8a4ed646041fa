// Package spreadsheet reads CSV, XLSX and Anki text files into rows of known columns, and writes CSV.
package spreadsheet

import (
	"bytes"
	"fmt"
	"net/http"
	"strings"

	"jalon.app/server/internal/problem"
)

// Limits of an imported file.
const (
	MaxFileSize     = 20 << 20
	MaxUnzippedSize = 200 << 20
	MaxRowCount     = 50000
)

var (
	errUnsupportedFile = newFileError("unsupportedImportFile", "the file is not CSV, XLSX or Anki text, or it is damaged or encrypted")
	errNoRows          = newFileError("importEmpty", "the file has no data row")
	errTooManyRows     = newFileError("importTooManyRows", fmt.Sprintf("the file has more than %d rows", MaxRowCount)).
				WithParameters(map[string]any{"limit": MaxRowCount})
	errTooLarge = problem.New(http.StatusRequestEntityTooLarge, "importTooLarge",
		fmt.Sprintf("the file exceeds %d MB, or %d MB unzipped", MaxFileSize>>20, MaxUnzippedSize>>20))
)

func newFileError(code, detail string) *problem.Error {
	return problem.New(http.StatusUnprocessableEntity, code, detail)
}

// Column describes a column that a file may have. Key is also its English header.
type Column struct {
	Key        string
	FrenchName string
	Aliases    []string
	IsRequired bool
	// IsDate makes an XLSX date cell read as YYYY-MM-DD, whatever its display format.
	IsDate bool
}

// GetName returns the header that templates and exports use.
func (column Column) GetName(isFrench bool) string {
	if isFrench {
		return column.FrenchName
	}
	return column.Key
}

// Schema is what Read expects of a file.
type Schema struct {
	Columns []Column
	// AcceptsAnki admits Anki's text export, which fills the columns externalId, front and back.
	AcceptsAnki bool
	// IsFrench selects the language of the column names in errors.
	IsFrench bool
}

// Row is a non-empty data row.
type Row struct {
	// Number is the row's 1-based number in a spreadsheet program.
	Number int
	// HasExtraCells marks a text row with more cells than the header, which an unquoted delimiter causes.
	HasExtraCells bool

	cells   []string
	indexes map[string]int
}

// Get returns the trimmed cell of the column key, or "" if the file has no such column.
func (row Row) Get(key string) string {
	if index, exists := row.indexes[key]; exists && index < len(row.cells) {
		return row.cells[index]
	}
	return ""
}

// Table is the content of a file.
type Table struct {
	Rows []Row
	// Headers maps the key of each column present to its header as the file spells it.
	Headers        map[string]string
	IgnoredHeaders []string
	// Delimiter is 0 for XLSX.
	Delimiter rune

	indexes     map[string]int
	headerCells []string
}

// HasColumn reports whether the file has the column key.
func (table *Table) HasColumn(key string) bool {
	_, exists := table.indexes[key]
	return exists
}

// Read parses a file, whose format it takes from the content. A refusal is a *problem.Error.
func Read(content []byte, schema Schema) (*Table, error) {
	if len(content) > MaxFileSize {
		return nil, errTooLarge
	}
	read := readText
	if bytes.HasPrefix(content, []byte("PK\x03\x04")) {
		read = readWorkbook
	}
	table, err := read(content, schema)
	if err != nil {
		return nil, err
	}
	if len(table.Rows) == 0 {
		return nil, errNoRows
	}
	return table, nil
}

// appendRow cleans cells in place, and skips an empty row or a repeated header.
func (table *Table) appendRow(number int, cells []string) error {
	row := Row{Number: number, indexes: table.indexes}
	isEmpty, isHeader := true, len(table.headerCells) > 0
	for index, cell := range cells {
		cells[index] = cleanCell(cell)
	}
	for key, index := range table.indexes {
		if index < len(cells) && cells[index] != "" {
			isEmpty = false
		}
		isHeader = isHeader && index < len(cells) && cells[index] == table.Headers[key]
	}
	if width := len(table.headerCells); width > 0 && len(cells) > width {
		row.HasExtraCells = table.Delimiter != 0 && strings.Join(cells[width:], "") != ""
		cells = append([]string(nil), cells[:width]...)
	}
	if (isEmpty && !row.HasExtraCells) || isHeader {
		return nil
	}
	if len(table.Rows) == MaxRowCount {
		return errTooManyRows
	}
	row.cells = cells
	table.Rows = append(table.Rows, row)
	return nil
}
