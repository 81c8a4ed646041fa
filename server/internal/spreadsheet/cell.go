package spreadsheet

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

const maxQuotedLength = 60

var lineBreakReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// errorValues are what English and French Excel write for a failed formula.
var errorValues = []string{"#NAME?", "#NOM?", "#REF!", "#VALUE!", "#VALEUR!", "#DIV/0!", "#N/A", "#NUM!", "#NOMBRE!", "#ERROR!"}

// NormalizeName keeps the letters and digits of text, in lower case and without accents.
func NormalizeName(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFD.String(text))
}

// Truncate shortens a cell for quoting in an error.
func Truncate(text string) string {
	if characters := []rune(text); len(characters) > maxQuotedLength {
		return string(characters[:maxQuotedLength]) + "…"
	}
	return strings.ToValidUTF8(text, string(utf8.RuneError))
}

// IsErrorValue reports whether cell is the result of a failed formula.
func IsErrorValue(cell string) bool { return slices.Contains(errorValues, cell) }

// HasCorruptCharacter reports whether cell holds NUL, invalid UTF-8 or the replacement character.
func HasCorruptCharacter(cell string) bool {
	return strings.ContainsRune(cell, utf8.RuneError) || strings.ContainsRune(cell, 0)
}

func cleanCell(cell string) string {
	cell = strings.TrimFunc(cell, func(character rune) bool {
		return unicode.IsSpace(character) || character == '\u200b' || character == '\ufeff'
	})
	if strings.ContainsRune(cell, '\r') {
		cell = lineBreakReplacer.Replace(cell)
	}
	if needsFormulaEscape(cell) {
		cell = strings.TrimPrefix(cell, "'")
	}
	return norm.NFC.String(cell)
}

// needsFormulaEscape also matches a cell that is escaped already, so that escaping is reversible.
func needsFormulaEscape(cell string) bool {
	return strings.IndexAny(strings.TrimLeft(cell, "' \t\r\n"), "=+-@") == 0
}
