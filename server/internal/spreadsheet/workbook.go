package spreadsheet

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"strconv"
	"time"

	"github.com/xuri/excelize/v2"
)

// maxInMemoryPartSize is the size above which excelize keeps a part of the workbook in a temporary file.
const maxInMemoryPartSize = 32 << 20

// readWorkbook reads the one visible sheet that has the header.
func readWorkbook(content []byte, schema Schema) (*Table, error) {
	if err := checkUnzippedSize(content); err != nil {
		return nil, err
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{
		UnzipSizeLimit: MaxUnzippedSize, UnzipXMLSizeLimit: maxInMemoryPartSize, ShortDatePattern: "yyyy-mm-dd",
	})
	if err != nil {
		return nil, errUnsupportedFile
	}
	defer func() { _ = workbook.Close() }()
	if len(workbook.GetSheetList()) == 0 {
		return nil, errUnsupportedFile
	}

	search := newHeaderSearch(schema)
	var found *Table
	var foundSheet string
	for _, sheet := range workbook.GetSheetList() {
		if isVisible, _ := workbook.GetSheetVisible(sheet); !isVisible {
			continue
		}
		table, err := readSheet(workbook, sheet, search)
		if err != nil {
			return nil, err
		}
		if table == nil || (found != nil && len(table.Rows) == 0) {
			continue
		}
		if found != nil && len(found.Rows) > 0 {
			return nil, newFileError("importSeveralSheets", fmt.Sprintf("the sheets %q and %q both have rows to import; keep one", foundSheet, sheet)).
				WithParameters(map[string]any{"sheets": foundSheet + ", " + sheet})
		}
		found, foundSheet = table, sheet
	}
	if found == nil {
		return nil, search.newMissingColumnsError()
	}
	return found, readDateCells(workbook, foundSheet, found, schema)
}

func checkUnzippedSize(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return errUnsupportedFile
	}
	var totalSize uint64
	for _, part := range archive.File {
		if totalSize += min(part.UncompressedSize64, MaxUnzippedSize+1); totalSize > MaxUnzippedSize {
			return errTooLarge
		}
	}
	return nil
}

// readSheet returns nil if sheet has no header.
func readSheet(workbook *excelize.File, sheet string, search *headerSearch) (table *Table, err error) {
	err = scanSheet(workbook, sheet, excelize.Options{}, func(number int, cells []string) (err error) {
		if table != nil {
			return table.appendRow(number, cells)
		}
		if number > maxHeaderRowNumber {
			return errStopScan
		}
		table, err = search.matchHeader(cells)
		return err
	})
	return table, err
}

// readDateCells replaces the displayed text of each date cell, whose day and month order is unknown, by its value.
func readDateCells(workbook *excelize.File, sheet string, table *Table, schema Schema) error {
	var dateIndexes []int
	for _, column := range schema.Columns {
		if column.IsDate && table.HasColumn(column.Key) {
			dateIndexes = append(dateIndexes, table.indexes[column.Key])
		}
	}
	if len(dateIndexes) == 0 {
		return nil
	}
	properties, err := workbook.GetWorkbookProps()
	if err != nil {
		return errUnsupportedFile
	}
	uses1904Epoch := properties.Date1904 != nil && *properties.Date1904
	remainingRows := table.Rows
	return scanSheet(workbook, sheet, excelize.Options{RawCellValue: true}, func(number int, values []string) error {
		if len(remainingRows) == 0 || remainingRows[0].Number != number {
			return nil
		}
		cells := remainingRows[0].cells
		remainingRows = remainingRows[1:]
		for _, index := range dateIndexes {
			// A number displayed as itself has no date format.
			if index >= min(len(values), len(cells)) || values[index] == cells[index] {
				continue
			}
			if serial, err := strconv.ParseFloat(values[index], 64); err == nil {
				if date, err := excelize.ExcelDateToTime(serial, uses1904Epoch); err == nil {
					cells[index] = date.Format(time.DateOnly)
				}
			}
		}
		return nil
	})
}

func scanSheet(workbook *excelize.File, sheet string, options excelize.Options, visit func(number int, cells []string) error) error {
	rows, err := workbook.Rows(sheet)
	if err != nil {
		return errUnsupportedFile
	}
	defer func() { _ = rows.Close() }()
	for number := 1; rows.Next(); number++ {
		cells, err := rows.Columns(options)
		if err != nil {
			return errUnsupportedFile
		}
		if err := visit(number, cells); errors.Is(err, errStopScan) {
			return nil
		} else if err != nil {
			return err
		}
	}
	if rows.Error() != nil {
		return errUnsupportedFile
	}
	return nil
}
