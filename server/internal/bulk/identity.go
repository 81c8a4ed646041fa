package bulk

import (
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"strings"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/spreadsheet"
)

var punctuationReplacer = strings.NewReplacer("’", "'", "‘", "'", "“", `"`, "”", `"`, "–", "-", "—", "-", "…", "...")

// foldTypography removes the differences that autocorrection makes, which must not change a row's identity.
func foldTypography(text string) string {
	return strings.Join(strings.Fields(punctuationReplacer.Replace(text)), " ")
}

// rowNumbersByID holds the first row of each identity.
type rowNumbersByID map[string]int

// checkUnique reports row if an earlier row has the same identity.
func (numbers rowNumbersByID) checkUnique(row spreadsheet.Row, identity string, errs *rowErrors) {
	firstNumber, exists := numbers[identity]
	if !exists {
		numbers[identity] = row.Number
		return
	}
	rowError := api.ImportRowError{Code: api.ImportErrorCodeDuplicateRow, OtherRow: &firstNumber, Detail: fmt.Sprintf("repeats row %d", firstNumber)}
	if row.Get("externalId") != "" {
		rowError.Field = "externalId"
	}
	errs.record(row, rowError)
}

// deriveExternalID gives a row without an ID the same one at each import.
func deriveExternalID(parts ...string) string {
	digest := sha256.Sum256([]byte(foldTypography(strings.Join(parts, "\x00"))))
	return "import-" + hex.EncodeToString(digest[:10])
}
