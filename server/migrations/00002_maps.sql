-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- At most one row. The other tables here belong to that map and are replaced with it.
CREATE TABLE maps (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    data_date date,
    source_checksum text NOT NULL
);

CREATE TABLE places (
    id integer PRIMARY KEY,
    kind text NOT NULL CHECK (kind IN ('settlement', 'landmark', 'street')),
    label text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    -- The tokens of each name, with "|" between names.
    names text NOT NULL,
    name_token_count integer NOT NULL,
    -- Tokens that a query may add to the name: the place's own address, and the areas around it.
    own_context text NOT NULL,
    nearby_context text NOT NULL,
    name_terms tsvector NOT NULL GENERATED ALWAYS AS (
        array_to_tsvector(string_to_array(replace(names, '|', ' '), ' '))
    ) STORED,
    -- "kind:street" lets one index scan find the streets that lack a query's house number.
    terms tsvector NOT NULL GENERATED ALWAYS AS (
        array_to_tsvector(array_remove(string_to_array(
            'kind:' || kind || ' ' || replace(names, '|', ' ') || ' ' || own_context || ' ' || nearby_context, ' '
        ), ''))
    ) STORED
);
CREATE INDEX places_terms_index ON places USING gin (terms) WITH (fastupdate = off);

CREATE TABLE addresses (
    street_id integer NOT NULL,
    house_number text NOT NULL,
    label text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    own_context text NOT NULL
);
CREATE INDEX addresses_street_index ON addresses (street_id, house_number);

-- Every word in places, for spelling correction.
CREATE TABLE place_words (
    word text NOT NULL
);
CREATE INDEX place_words_trigram_index ON place_words USING gin (word gin_trgm_ops) WITH (fastupdate = off);

-- +goose Down
DROP TABLE place_words, addresses, places, maps;
