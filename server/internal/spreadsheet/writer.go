package spreadsheet

import (
	"bytes"
	"encoding/csv"
)

// Cells maps column keys to the cells of a row to write.
type Cells map[string]string

// Writer builds a CSV file that Excel opens as text in the schema's language, and that Read reads back unchanged.
type Writer struct {
	columns []Column
	buffer  bytes.Buffer
	records *csv.Writer
}

// NewWriter starts a file with its byte order mark and header.
func NewWriter(schema Schema) *Writer {
	writer := &Writer{columns: schema.Columns}
	writer.buffer.WriteString("\ufeff")
	writer.records = csv.NewWriter(&writer.buffer)
	writer.records.UseCRLF = true
	if schema.IsFrench {
		writer.records.Comma = ';'
	}
	header := Cells{}
	for _, column := range schema.Columns {
		header[column.Key] = column.GetName(schema.IsFrench)
	}
	writer.WriteRow(header)
	return writer
}

// WriteRow prefixes an apostrophe to each cell that a spreadsheet would run as a formula.
func (writer *Writer) WriteRow(cells Cells) {
	record := make([]string, len(writer.columns))
	for index, column := range writer.columns {
		if record[index] = cells[column.Key]; needsFormulaEscape(record[index]) {
			record[index] = "'" + record[index]
		}
	}
	_ = writer.records.Write(record) // Writing to a bytes.Buffer cannot fail.
}

// Bytes returns the file.
func (writer *Writer) Bytes() []byte {
	writer.records.Flush()
	return writer.buffer.Bytes()
}
