package spreadsheet

import (
	"fmt"
	"strings"
)

// maxHeaderRowNumber bounds the title rows above the header.
const maxHeaderRowNumber = 30

// headerSearch looks for the header among candidate rows, and remembers the closest one for the error.
type headerSearch struct {
	schema     Schema
	keysByName map[string]string
	closest    *Table
}

func newHeaderSearch(schema Schema) *headerSearch {
	search := &headerSearch{schema: schema, keysByName: map[string]string{}, closest: &Table{}}
	for _, column := range schema.Columns {
		for _, name := range append([]string{column.Key, column.FrenchName}, column.Aliases...) {
			search.keysByName[NormalizeName(name)] = column.Key
		}
	}
	return search
}

// matchHeader returns an empty table if cells name every required column, or else nil.
func (search *headerSearch) matchHeader(cells []string) (*Table, error) {
	table := &Table{Headers: map[string]string{}, IgnoredHeaders: []string{}, indexes: map[string]int{}, headerCells: cells}
	var repeatedHeader string
	for index, cell := range cells {
		header := cleanCell(cell)
		key, isKnown := search.keysByName[NormalizeName(header)]
		switch {
		case isKnown && table.HasColumn(key):
			repeatedHeader = header
		case isKnown:
			table.indexes[key], table.Headers[key] = index, header
		case header != "":
			table.IgnoredHeaders = append(table.IgnoredHeaders, Truncate(header))
		}
	}
	if len(search.listMissingNames(table)) > 0 {
		if len(table.indexes) > len(search.closest.indexes) {
			search.closest = table
		}
		return nil, nil
	}
	if repeatedHeader != "" {
		return nil, newFileError("importDuplicateColumn", fmt.Sprintf("the column %q repeats an earlier column", repeatedHeader)).
			WithParameters(map[string]any{"column": Truncate(repeatedHeader)})
	}
	return table, nil
}

func (search *headerSearch) listMissingNames(table *Table) []string {
	var names []string
	for _, column := range search.schema.Columns {
		if column.IsRequired && !table.HasColumn(column.Key) {
			names = append(names, column.GetName(search.schema.IsFrench))
		}
	}
	return names
}

func (search *headerSearch) newMissingColumnsError() error {
	names := strings.Join(search.listMissingNames(search.closest), ", ")
	return newFileError("importMissingColumns", "the header row lacks these columns: "+names).
		WithParameters(map[string]any{"columns": names})
}
