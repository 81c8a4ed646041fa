CREATE TABLE housing_listings (
    id               uuid PRIMARY KEY,
    publisher_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    state            text NOT NULL CHECK (state IN ('pending', 'published', 'rejected', 'closed')),
    title            text NOT NULL,
    city             text NOT NULL,
    city_key         text COLLATE "C" NOT NULL GENERATED ALWAYS AS (city_key(city)) STORED,
    -- Monthly, charges included.
    rent_euros       integer NOT NULL CHECK (rent_euros > 0),
    charges_euros    integer NOT NULL DEFAULT 0 CHECK (charges_euros >= 0 AND charges_euros < rent_euros),
    deposit_euros    integer NOT NULL DEFAULT 0 CHECK (deposit_euros >= 0),
    surface_m2       integer NOT NULL CHECK (surface_m2 > 0),
    is_furnished     boolean NOT NULL DEFAULT false,
    -- NULL for a home that is exempt from the energy performance certificate.
    energy_class     text CHECK (energy_class ~ '^[A-G]$'),
    climate_class    text CHECK (climate_class ~ '^[A-G]$'),
    description      text NOT NULL,
    photo_urls       text[] NOT NULL DEFAULT '{}',
    rejection_reason text NOT NULL DEFAULT '',
    created_at       timestamptz NOT NULL,
    -- The first publication, which orders search results.
    published_at     timestamptz,
    CHECK (state <> 'published' OR published_at IS NOT NULL)
);
-- Each index holds every column that a search filters or sorts by, so only the page's rows are read from the table.
CREATE INDEX ON housing_listings (published_at, id, rent_euros) INCLUDE (publisher_id) WHERE state = 'published';
CREATE INDEX ON housing_listings (city_key, published_at, id, rent_euros) INCLUDE (publisher_id) WHERE state = 'published';
CREATE INDEX ON housing_listings (rent_euros) INCLUDE (published_at, id, publisher_id) WHERE state = 'published';
CREATE INDEX ON housing_listings (city_key, rent_euros) INCLUDE (published_at, id, publisher_id) WHERE state = 'published';
CREATE INDEX ON housing_listings (publisher_id, created_at, id);
