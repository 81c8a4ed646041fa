package offer

import (
	"fmt"
	"strings"

	"jalon.app/server/internal/pagination"
)

// In this file a subquery around a value hides it from the planner, so that the plan is the same for every search.

const summaryColumns = `id, title, company_name, city, contract_type, start_date, published_at,
	id IN (SELECT offer_id FROM applications WHERE user_id = ?)`

type statement struct {
	sql    strings.Builder
	values []any
}

func (s *statement) write(sql string, values ...any) {
	s.sql.WriteString(sql)
	s.values = append(s.values, values...)
}

// writeOrder hides the limit, which makes the planner prefer an index that is already in date order.
func (s *statement) writeOrder(limit int) {
	s.write(fmt.Sprintf(" ORDER BY published_at DESC, id DESC LIMIT (SELECT %d)", limit))
}

// buildNarrowQuery collects up to countCap matches, and returns a page of them with their count.
func (r searchRequest) buildNarrowQuery() *statement {
	query := &statement{}
	query.write("WITH matches AS MATERIALIZED (SELECT id, published_at")
	if r.Query == "" {
		r.writeDateIndexScan(query)
		query.writeOrder(countCap)
	} else {
		r.writeTextIndexScan(query)
	}
	query.write(") SELECT "+summaryColumns+", (SELECT count(*) FROM matches) FROM offers", r.userID)
	query.write(" WHERE id = ANY (ARRAY(SELECT id FROM matches WHERE true")
	r.writeCursor(query)
	query.writeOrder(pagination.PageSize + 1)
	query.write(")) ORDER BY published_at DESC, id DESC")
	return query
}

// buildBroadQuery returns a page without a count.
func (r searchRequest) buildBroadQuery() *statement {
	query := &statement{}
	query.write("SELECT "+summaryColumns+", 0", r.userID)
	r.writeDateIndexScan(query)
	r.writeCursor(query)
	query.writeOrder(pagination.PageSize + 1)
	return query
}

func (r searchRequest) writeTextIndexScan(query *statement) {
	query.write(" FROM offers WHERE "+isListed, r.today)
	query.write(" AND search_vector @@ (SELECT offer_search_query(?, ?, ?))", r.Query, r.City, string(r.ContractType))
	query.write(fmt.Sprintf(" LIMIT %d", countCap))
}

func (r searchRequest) writeDateIndexScan(query *statement) {
	query.write(" FROM offers WHERE "+isListed, r.today)
	if r.Query != "" {
		// coalesce accepts a keyword without words, and keeps the planner off the GIN index.
		query.write(" AND coalesce(search_vector @@ (SELECT offer_keyword_query(?)), true)", r.Query)
	}
	if r.City != "" {
		query.write(" AND city_key = (SELECT city_key(?))", r.City)
	}
	if r.ContractType != "" {
		query.write(" AND contract_type = ?", string(r.ContractType))
	}
}

func (r searchRequest) writeCursor(query *statement) {
	if r.cursor != nil {
		query.write(" AND (published_at, id) < (?, ?)", r.cursor.Time, r.cursor.ID)
	}
}
