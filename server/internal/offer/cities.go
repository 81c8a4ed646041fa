package offer

import (
	"context"
	"fmt"

	"jalon.app/server/internal/api"
)

// The recursive part steps through the index from one city to the next, so that no offer is counted.
// The newest offers rank the cities, and also match on a later word, such as "etienne".
const selectCities = `
	WITH RECURSIVE prefix AS MATERIALIZED (SELECT city_key(@query) COLLATE "C" AS key),
	matching AS (
		(SELECT city_key, city FROM offers WHERE state = 'published' AND city_key >= (SELECT key FROM prefix) ORDER BY city_key LIMIT 1)
		UNION ALL
		SELECT next.* FROM matching, LATERAL (
			SELECT city_key, city FROM offers WHERE state = 'published' AND city_key > matching.city_key ORDER BY city_key LIMIT 1
		) AS next
	),
	candidates AS (
		(SELECT city_key, city FROM matching LIMIT 10)
		UNION ALL
		(SELECT city_key, city FROM offers WHERE state = 'published' ORDER BY published_at DESC LIMIT 500)
	)
	SELECT regexp_replace(mode() WITHIN GROUP (ORDER BY city), '^\d{5} |[ ,(-]+\d.*$', '', 'g')
	FROM candidates, prefix WHERE strpos(' ' || city_key, ' ' || key) > 0
	GROUP BY city_key ORDER BY count(*) DESC, city_key LIMIT 10`

// ListCities suggests cities, without their arrondissement.
func (h *Handler) ListCities(ctx context.Context, request api.ListCitiesRequestObject) (api.ListCitiesResponseObject, error) {
	cities := []string{}
	if err := h.Offers.DB.With(ctx).Raw(selectCities, map[string]any{"query": getValue(request.Params.Query)}).Scan(&cities).Error; err != nil {
		return nil, fmt.Errorf("list cities: %w", err)
	}
	return api.ListCities200JSONResponse{Items: cities}, nil
}
