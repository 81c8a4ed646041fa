package bulk

import (
	"cmp"
	"slices"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/spreadsheet"
)

const maxReportedErrorCount = 100

type cellKey struct {
	rowNumber int
	field     string
}

// rowErrors keeps the first error of each cell, since later ones follow from it.
type rowErrors struct {
	table        *spreadsheet.Table
	columnNames  map[string]string
	invalidCells map[cellKey]bool
	reported     []api.ImportRowError
}

// newRowErrors starts with the faults that any kind of file can have.
func newRowErrors(table *spreadsheet.Table, schema spreadsheet.Schema) *rowErrors {
	errs := &rowErrors{table: table, columnNames: map[string]string{}, invalidCells: map[cellKey]bool{}, reported: []api.ImportRowError{}}
	for _, column := range schema.Columns {
		errs.columnNames[column.Key] = cmp.Or(table.Headers[column.Key], column.GetName(schema.IsFrench))
	}
	for _, row := range table.Rows {
		if row.HasExtraCells {
			errs.add(row, "", api.ImportErrorCodeExtraCells, "has more cells than the header; quote the cells that contain the delimiter")
		}
		for _, column := range schema.Columns {
			if cell := row.Get(column.Key); spreadsheet.HasCorruptCharacter(cell) {
				errs.add(row, column.Key, api.ImportErrorCodeCorruptCharacter, "has an unreadable character; save the file as UTF-8")
			} else if spreadsheet.IsErrorValue(cell) {
				errs.add(row, column.Key, api.ImportErrorCodeFormulaError, "is the error value of a formula")
			}
		}
	}
	return errs
}

func (errs *rowErrors) isEmpty() bool { return len(errs.invalidCells) == 0 }

func (errs *rowErrors) add(row spreadsheet.Row, field string, code api.ImportErrorCode, detail string) {
	errs.record(row, api.ImportRowError{Field: field, Code: code, Detail: detail})
}

func (errs *rowErrors) record(row spreadsheet.Row, rowError api.ImportRowError) {
	key := cellKey{row.Number, rowError.Field}
	if errs.invalidCells[key] || errs.invalidCells[cellKey{row.Number, ""}] {
		return
	}
	errs.invalidCells[key] = true
	rowError.Row, rowError.Column = row.Number, errs.columnNames[rowError.Field]
	rowError.Value = spreadsheet.Truncate(row.Get(rowError.Field))
	index, _ := slices.BinarySearchFunc(errs.reported, row.Number+1, func(other api.ImportRowError, number int) int { return other.Row - number })
	if index < maxReportedErrorCount {
		errs.reported = slices.Insert(errs.reported, index, rowError)
		errs.reported = errs.reported[:min(len(errs.reported), maxReportedErrorCount)]
	}
}

// addItemError reports an error of the content importer against the column field.
func (errs *rowErrors) addItemError(row spreadsheet.Row, field string, itemError content.ItemError) {
	rowError := api.ImportRowError{Field: field, Code: api.ImportErrorCode(itemError.Code), Detail: itemError.Message}
	switch {
	case itemError.Code == content.CodeTooLong:
		rowError.Limit = &itemError.Limit
	case field == "questions":
		rowError.Field, rowError.Code = "group", api.ImportErrorCodeGroupSize
	case field == "externalId" && itemError.Code == content.CodeDuplicate:
		if errs.invalidCells[cellKey{row.Number, "group"}] {
			return
		}
		rowError.Code = api.ImportErrorCodeOtherGroup
	case !rowError.Code.Valid():
		rowError.Code = api.ImportErrorCodeInvalid
	case rowError.Code == api.ImportErrorCodeInvalid && row.Get(field) == "":
		rowError.Code, rowError.Detail = api.ImportErrorCodeRequired, "is required"
	}
	errs.record(row, rowError)
}

func (errs *rowErrors) buildReport(counts content.Counts) api.ImportReport {
	return api.ImportReport{
		RowCount: len(errs.table.Rows), CreatedCount: counts.Created, UpdatedCount: counts.Updated, UnchangedCount: counts.Unchanged,
		ErrorCount: len(errs.invalidCells), Errors: errs.reported, IgnoredColumns: errs.table.IgnoredHeaders,
	}
}
