// Package pagination implements keyset cursors for lists of the form {items, nextCursor}.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jalon.app/server/internal/problem"
)

// PageSize is the number of items in a page. Query PageSize+1 rows to learn whether another page follows.
const PageSize = 20

// Cursor is the sort key of the last item of a page. A list sets the fields that it sorts by.
type Cursor struct {
	Time   time.Time `json:"t,omitzero"`
	Number int32     `json:"n,omitzero"`
	ID     uuid.UUID `json:"i"`
}

var errInvalidCursor = problem.NewFieldError("cursor", "format", "cursor is not a nextCursor returned by this API")

// DecodeCursor parses the cursor parameter. It returns nil for the first page.
func DecodeCursor(encoded *string) (*Cursor, error) {
	if encoded == nil || *encoded == "" {
		return nil, nil
	}
	content, err := base64.RawURLEncoding.DecodeString(*encoded)
	if err != nil {
		return nil, errInvalidCursor
	}
	var cursor Cursor
	if err := json.Unmarshal(content, &cursor); err != nil {
		return nil, errInvalidCursor
	}
	return &cursor, nil
}

// Encode returns the value of nextCursor.
func (c Cursor) Encode() string {
	content, _ := json.Marshal(c) // Fails only for a year above 9999, which no row has.
	return base64.RawURLEncoding.EncodeToString(content)
}

// CutPage drops the extra row of a PageSize+1 query, and returns nextCursor if there was one.
func CutPage[Row any](rows []Row, getCursor func(Row) Cursor) ([]Row, *string) {
	if len(rows) <= PageSize {
		return rows, nil
	}
	return rows[:PageSize], new(getCursor(rows[PageSize-1]).Encode())
}

// OrderNewestFirst is a GORM scope that selects PageSize+1 rows after cursor, by descending timeColumn and idColumn.
func OrderNewestFirst(cursor *Cursor, timeColumn, idColumn string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		if cursor != nil {
			query = query.Where(fmt.Sprintf("(%s, %s) < (?, ?)", timeColumn, idColumn), cursor.Time, cursor.ID)
		}
		return query.Order(fmt.Sprintf("%s DESC, %s DESC", timeColumn, idColumn)).Limit(PageSize + 1)
	}
}

// MapItems converts rows to API items. The result is never nil, so it is sent as [].
func MapItems[Row, Item any](rows []Row, convert func(Row) Item) []Item {
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = convert(row)
	}
	return items
}
