package offer

import (
	"context"
	"fmt"

	"jalon.app/server/internal/api"
)

// selectCandidates reads two sets of rows from a table of offers or listings, without counting a city's rows.
// The recursion steps through the index from one city to the next, starting at the prefix.
// The newest rows rank the cities, and also match on a later word, such as "etienne".
const selectCandidates = `
	(WITH RECURSIVE following AS (
		(SELECT city_key, city FROM %[1]s WHERE state = 'published' AND city_key >= (SELECT key FROM prefix) ORDER BY city_key LIMIT 1)
		UNION ALL
		SELECT next.* FROM following, LATERAL (
			SELECT city_key, city FROM %[1]s WHERE state = 'published' AND city_key > following.city_key ORDER BY city_key LIMIT 1
		) AS next
	) SELECT city_key, city FROM following LIMIT 10)
	UNION ALL
	(SELECT city_key, city FROM %[1]s WHERE state = 'published' ORDER BY published_at DESC LIMIT 500)`

var selectCities = `
	WITH prefix AS MATERIALIZED (SELECT city_key(?) COLLATE "C" AS key),
	candidates AS (` + fmt.Sprintf(selectCandidates, "offers") + " UNION ALL " + fmt.Sprintf(selectCandidates, "housing_listings") + `)
	SELECT regexp_replace(mode() WITHIN GROUP (ORDER BY city), '^\d{5} |[ ,(-]+\d.*$', '', 'g')
	FROM candidates, prefix WHERE strpos(' ' || city_key, ' ' || key) > 0
	GROUP BY city_key ORDER BY count(*) DESC, city_key LIMIT 10`

// ListCities suggests cities, without their arrondissement.
func (h *Handler) ListCities(ctx context.Context, request api.ListCitiesRequestObject) (api.ListCitiesResponseObject, error) {
	cities := []string{}
	if err := h.Offers.DB.With(ctx).Raw(selectCities, getValue(request.Params.Query)).Scan(&cities).Error; err != nil {
		return nil, fmt.Errorf("list cities: %w", err)
	}
	return api.ListCities200JSONResponse{Items: cities}, nil
}
