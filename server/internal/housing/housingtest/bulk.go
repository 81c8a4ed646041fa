package housingtest

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
)

// InsertListings publishes rowCount listings: a quarter in Paris, the others in 200 cities, at 300 to 1,299 euros.
// Listing n, from 1, has the ID md5('listing' || n) and the publisher publisherIDs[n % len(publisherIDs)].
func InsertListings(db *gorm.DB, publisherIDs []uuid.UUID, rowCount int, now time.Time) error {
	return db.Exec(`INSERT INTO housing_listings
		(id, publisher_id, state, title, city, rent_euros, surface_m2, description, created_at, published_at)
		SELECT md5('listing' || n)::uuid, (?::uuid[])[1 + n % ?], 'published', 'Studio ' || n,
			CASE WHEN n % 4 = 0 THEN 'Paris' ELSE 'Ville' || n % 200 END, 300 + abs(hashint4(n) % 1000), 20, repeat('Calme et lumineux. ', 20),
			published_at, published_at
		FROM generate_series(1, ?) AS n, LATERAL (SELECT ?::timestamptz - n / 3 * interval '1 minute' AS published_at) AS dates`,
		pq.Array(publisherIDs), len(publisherIDs), rowCount, now).Error
}
