CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE EXTENSION IF NOT EXISTS btree_gin;

-- Lower-case words without accents or punctuation, with "St" and "Ste" spelled out.
-- Names are schema-qualified because pg_restore runs with an empty search_path.
CREATE FUNCTION search_normalize(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN btrim(regexp_replace(
    regexp_replace(lower(public.unaccent('public.unaccent'::regdictionary, input)), '[^[:alnum:]]+', ' ', 'g'),
    '\mst(e?)\M', 'saint\1', 'g'));

CREATE FUNCTION search_vector(input text) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN strip(to_tsvector('simple', public.search_normalize(input)));

-- Matches a search_vector in which every word of input starts a word. NULL if input has no word.
CREATE FUNCTION search_prefix_query(input text) RETURNS tsquery
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN to_tsquery('simple', replace(nullif(public.search_normalize(input), ''), ' ', ':* & ') || ':*');

-- The normalized city without its arrondissement or postal code: "Lyon 3e" gives "lyon".
CREATE FUNCTION city_key(city text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN regexp_replace(public.search_normalize(city), '^\d{5} | \d+ ?(e|er|eme)?( arrondissement| arr)?$', '', 'g');
