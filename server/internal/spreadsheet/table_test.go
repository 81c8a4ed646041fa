package spreadsheet_test

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/unicode"

	"jalon.app/server/internal/problem"
	"jalon.app/server/internal/spreadsheet"
)

var schema = spreadsheet.Schema{AcceptsAnki: true, Columns: []spreadsheet.Column{
	{Key: "externalId", FrenchName: "identifiant"},
	{Key: "front", FrenchName: "recto", IsRequired: true},
	{Key: "back", FrenchName: "verso", IsRequired: true},
	{Key: "date", FrenchName: "échéance", IsDate: true},
}}

func readTable(t *testing.T, content string) *spreadsheet.Table {
	t.Helper()
	table, err := spreadsheet.Read([]byte(content), schema)
	require.NoError(t, err)
	return table
}

func listRows(table *spreadsheet.Table) []string {
	var rows []string
	for _, row := range table.Rows {
		rows = append(rows, fmt.Sprintf("%d|%s|%s", row.Number, row.Get("front"), row.Get("back")))
	}
	return rows
}

func buildWorkbook(t testing.TB, sheets ...[][]any) string {
	workbook := excelize.NewFile()
	for sheetIndex, rows := range sheets {
		name := fmt.Sprintf("Sheet%d", sheetIndex+1)
		_, err := workbook.NewSheet(name)
		require.NoError(t, err)
		for index, row := range rows {
			require.NoError(t, workbook.SetSheetRow(name, fmt.Sprintf("A%d", index+1), &row))
		}
	}
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.String()
}

func TestReadRows(t *testing.T) {
	utf16Text, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("recto\tverso\r\nété\tsummer\r\n")
	require.NoError(t, err)
	for name, test := range map[string]struct {
		content  string
		expected []string
	}{
		"UTF-16 with tabs":             {utf16Text, []string{"2|été|summer"}},
		"last byte pair is an accent":  {"front,back\ncoffee,café", []string{"2|coffee|café"}},
		"decomposed accent":            {"front,back\na,cafe\u0301", []string{"2|a|café"}},
		"carriage returns":             {"front,back\ra,b\rc,d", []string{"2|a|b", "3|c|d"}},
		"row numbers of a spreadsheet": {"front,back\na,\"b\nc\"\n\nd,e\n", []string{"2|a|b\nc", "4|d|e"}},
		"quote inside a cell":          {"front,back\na 5\" screen,b\nc,d", []string{"2|a 5\" screen|b", "3|c|d"}},
		"repeated header":              {"front,back\na,b\nfront,back\nc,d", []string{"2|a|b", "4|c|d"}},
		"XLSX after a cover sheet":     {buildWorkbook(t, [][]any{{"Read me"}}, [][]any{{"Title"}, {}, {"Verso", "Recto"}, {3.5, "rate"}}), []string{"4|rate|3.5"}},
		"Anki with metadata columns": {
			"#separator:tab\n#html:true\n#guid column:1\n#notetype column:2\n#deck column:3\n#tags column:6\n" +
				"g1\tBasic\tEnglish\t<b>R&amp;D</b>[sound:a.mp3]\t\"a<br><span class=\"\"x\"\">b</span>\"\ttag\n",
			[]string{"7|R&D|a\nb"},
		},
		"Anki cloze":              {"#separator:tab\n#html:false\nDue {{c1::by::preposition}} Friday\tNote\n", []string{"3|Due _____ Friday|by\nNote"}},
		"Anki without HTML":       {"#separator:tab\n#html:false\na<b\tc\n", []string{"3|a<b|c"}},
		"Anki without directives": {"hire\tembaucher<br>recruter\n", []string{"1|hire|embaucher\nrecruter"}},
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, test.expected, listRows(readTable(t, test.content))) })
	}
}

func buildOversizedArchive(t *testing.T) string {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: "xl/worksheets/sheet1.xml", UncompressedSize64: spreadsheet.MaxUnzippedSize + 1})
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return content.String()
}

func TestReadRefusals(t *testing.T) {
	sheet := [][]any{{"front", "back"}, {"a", "b"}}
	for name, test := range map[string]struct{ content, expected string }{
		"empty file":      {"", "importEmpty: the file has no data row"},
		"header alone":    {"front,back\n", "importEmpty: the file has no data row"},
		"missing column":  {"front,notes\na,b", "importMissingColumns: the header row lacks these columns: back"},
		"repeated column": {"front,back,verso\na,b,c", `importDuplicateColumn: the column "verso"`},
		"unclosed quote":  {"front,back\na,b\n\"c,d\ne,f\n", "importUnclosedQuote: row 3"},
		"XLS":             {"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\x00\x00", "unsupportedImportFile"},
		"truncated XLSX":  {buildWorkbook(t, sheet)[:500], "unsupportedImportFile"},
		"two data sheets": {buildWorkbook(t, sheet, sheet), "importSeveralSheets"},
		"50,001 rows":     {"front,back\n" + strings.Repeat("a,b\n", 50001), "importTooManyRows"},
		"over 20 MB":      {strings.Repeat("a", spreadsheet.MaxFileSize+1), "importTooLarge"},
		"200 MB unzipped": {buildOversizedArchive(t), "importTooLarge"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := spreadsheet.Read([]byte(test.content), schema)
			assert.ErrorContains(t, err, test.expected)
		})
	}
}

func TestXLSXDateCellIsReadByValue(t *testing.T) {
	table := readTable(t, buildWorkbook(t, [][]any{{"front", "back", "date"}, {"a", "b", time.Date(2027, 2, 3, 0, 0, 0, 0, time.UTC)}}))

	assert.Equal(t, "2027-02-03", table.Rows[0].Get("date"))
}

func TestDateOrder(t *testing.T) {
	for name, test := range map[string]struct{ content, expected string }{
		"semicolons mean day first":  {"front;back;date\na;b;03/02/2027", "2027-02-03"},
		"another row is day first":   {"front,back,date\na,b,03/02/2027\nc,d,25/02/2027", "2027-02-03"},
		"another row is month first": {"front,back,date\na,b,2/3/27\nc,d,2/25/27", "2027-02-03"},
		"no evidence":                {"front,back,date\na,b,03/02/2027", spreadsheet.ErrAmbiguousDate.Error()},
		"impossible day":             {"front,back,date\na,b,2027-02-30", spreadsheet.ErrInvalidDate.Error()},
	} {
		t.Run(name, func(t *testing.T) {
			table := readTable(t, test.content)
			date, err := spreadsheet.NewDateParser(table, "date").Parse(table.Rows[0].Get("date"))
			actual := date.Format(time.DateOnly)
			if err != nil {
				actual = err.Error()
			}
			assert.Equal(t, test.expected, actual)
		})
	}
}

func FuzzReadGivesRowsOrAProblem(f *testing.F) {
	for _, seed := range []string{
		"recto;verso;date\r\ntaux r\xe9el;\"3,5\n%\";3/2/27\r\n", "\xff\xfea\x00\t\x00b\x00",
		"#separator:tab\n#html:true\n#guid column:1\ng\t{{c1::a}}<br>\tb", buildWorkbook(f, [][]any{{"front", "back"}, {"a", 1}}),
	} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		table, err := spreadsheet.Read(content, schema)
		if err != nil {
			_, isProblem := errors.AsType[*problem.Error](err)
			require.True(t, isProblem, "%v", err)
			return
		}
		dates, previousNumber := spreadsheet.NewDateParser(table, "date"), 0
		for _, row := range table.Rows {
			require.Greater(t, row.Number, previousNumber)
			previousNumber = row.Number
			if date, err := dates.Parse(row.Get("date")); err == nil {
				require.GreaterOrEqual(t, date.Year(), 1900)
			}
		}
	})
}

func FuzzWrittenCellIsReadBack(f *testing.F) {
	for _, seed := range []string{"=1+1", "'=1+1", "'tis", "-5 %", "a;\"b\"\nc"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, cell string) {
		if strings.ContainsFunc(cell, func(character rune) bool { return character > '~' || (character < ' ' && character != '\n') }) {
			t.Skip("import normalizes these characters")
		}
		cell = strings.TrimSpace(cell)
		writer := spreadsheet.NewWriter(schema)
		writer.WriteRow(spreadsheet.Cells{"front": cell, "back": "b"})
		assert.Equal(t, cell, readTable(t, string(writer.Bytes())).Rows[0].Get("front"))
	})
}
