-- Reduces normalized words to a form shared by both genders and the plural: "vendeuses" gives "vendeur".
CREATE FUNCTION offer_stem_words(words text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN replace(replace(replace(replace(replace(replace(replace(replace(
    regexp_replace(words || ' ', '(?<=\w\w\w)(?:e+s?|s) ', ' ', 'g'),
    'eus ', 'eur '), 'tric ', 'teur '), 'enn ', 'en '), 'ell ', 'el '),
    'iv ', 'if '), 'cheff ', 'chef '), 'hotess ', 'hot '), 'maitress ', 'maitr ');

-- The lexeme of a city and a contract type, either of which is '' for "any". No word can start with "@".
CREATE FUNCTION offer_filter_lexeme(city text, contract_type text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN '@' || public.city_key(city) || '/' || contract_type;

-- Holds every prefix of the heading's words, the description's whole words, and the four filters that match.
-- Storing prefixes makes each search an intersection of exact lexemes, which GIN does without reading whole lists.
CREATE FUNCTION offer_search_vector(heading text, description text, city text, contract_type text) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN array_to_tsvector(
    array_remove(string_to_array(public.offer_stem_words(concat_ws(' ',
        (SELECT string_agg(left(word, prefix_length), ' ')
         FROM string_to_table(public.search_normalize(heading || ' ' || CASE contract_type
                  WHEN 'studentJob' THEN 'job etudiant student'
                  WHEN 'internship' THEN 'stage stagiaire internship'
                  WHEN 'apprenticeship' THEN 'alternance alternant apprentissage apprenticeship'
                  WHEN 'fixedTerm' THEN 'cdd'
                  ELSE 'cdi' END), ' ') AS word,
              generate_series(1, length(word)) AS prefix_length),
        -- A lexeme is limited to 2 KB.
        regexp_replace(public.search_normalize(description), '\w{100,}', '', 'g'))), ' '), '')
    || ARRAY['@/', '@/' || contract_type, public.offer_filter_lexeme(city, ''), public.offer_filter_lexeme(city, contract_type)]);

-- Ignores articles, "H/F" and the endings of "vendeur·se". NULL if keywords has no other word.
CREATE FUNCTION offer_keyword_query(keywords text) RETURNS tsquery
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE STRICT AS $$
DECLARE
    words text := btrim(regexp_replace(' ' || public.search_normalize(keywords),
        ' (?:a|aux?|d|des?|du|en|et|l|la|les?|une?|pour|h|f|e|se|ne|fe|ve|ere|euse|t?rice)\M', '', 'g'));
BEGIN
    RETURN replace(nullif(rtrim(public.offer_stem_words(words)), ''), ' ', ' & ')::tsquery;
END $$;

CREATE FUNCTION offer_search_query(keywords text, city text, contract_type text) RETURNS tsquery
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE STRICT AS $$
DECLARE
    keyword_query tsquery := public.offer_keyword_query(keywords);
    filter_query  tsquery := quote_literal(public.offer_filter_lexeme(city, contract_type))::tsquery;
BEGIN
    IF keyword_query IS NULL THEN
        RETURN filter_query;
    ELSIF city = '' AND contract_type = '' THEN
        RETURN keyword_query;
    END IF;
    RETURN keyword_query && filter_query;
END $$;

CREATE TABLE offers (
    id               uuid PRIMARY KEY,
    -- The first publication, which orders search results.
    published_at     timestamptz,
    -- The last Paris day on which the offer takes applications.
    expires_on       date NOT NULL,
    state            text NOT NULL CHECK (state IN ('pending', 'published', 'closed', 'rejected')),
    contract_type    text NOT NULL
        CHECK (contract_type IN ('studentJob', 'internship', 'apprenticeship', 'fixedTerm', 'permanent')),
    recruiter_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    title            text NOT NULL,
    company_name     text NOT NULL,
    city             text NOT NULL,
    start_date       date,
    profession       text NOT NULL,
    pay              text NOT NULL DEFAULT '',
    duration         text NOT NULL DEFAULT '',
    remote_policy    text NOT NULL DEFAULT 'onSite' CHECK (remote_policy IN ('onSite', 'hybrid', 'remote')),
    rejection_reason text NOT NULL DEFAULT '',
    external_id      text UNIQUE,
    created_at       timestamptz NOT NULL,
    description      text NOT NULL,
    city_key         text COLLATE "C" NOT NULL GENERATED ALWAYS AS (city_key(city)) STORED,
    search_vector    tsvector NOT NULL GENERATED ALWAYS AS (
        offer_search_vector(title || ' ' || profession || ' ' || company_name || ' ' || city, description, city, contract_type)
    ) STORED,
    CHECK (state <> 'published' OR published_at IS NOT NULL)
);
ALTER TABLE offers ALTER search_vector SET STORAGE MAIN;
-- Searched cities are far larger than the average one. Without this, the planner sorts a whole city to read one page.
ALTER TABLE offers ALTER city_key SET (n_distinct = 20);

-- Without fastupdate, no search has to scan a list of pending insertions.
CREATE INDEX offers_search_index ON offers USING gin (search_vector) WITH (fastupdate = off) WHERE state = 'published';
CREATE INDEX ON offers (published_at, id) WHERE state = 'published';
CREATE INDEX ON offers (contract_type, published_at, id) WHERE state = 'published';
CREATE INDEX ON offers (city_key, published_at, id) WHERE state = 'published';
CREATE INDEX ON offers (city_key, contract_type, published_at, id) WHERE state = 'published';
CREATE INDEX ON offers (recruiter_id, created_at, id);
CREATE INDEX ON offers (expires_on) WHERE state IN ('pending', 'published');

CREATE TABLE saved_searches (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    query         text NOT NULL,
    city          text NOT NULL,
    -- '' for any contract type.
    contract_type text NOT NULL,
    has_alerts    boolean NOT NULL,
    created_at    timestamptz NOT NULL,
    search_query  tsquery NOT NULL GENERATED ALWAYS AS (offer_search_query(query, city, contract_type)) STORED,
    UNIQUE (user_id, search_query)
);

-- Newly published offers that a job still has to match against the saved searches.
CREATE TABLE pending_offer_alerts (offer_id uuid PRIMARY KEY REFERENCES offers ON DELETE CASCADE);
