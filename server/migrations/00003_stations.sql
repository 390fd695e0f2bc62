-- +goose Up

-- Applied to stored text and to search terms, so that case, spacing and Unicode form never matter.
CREATE FUNCTION normalize_search_text(input text) RETURNS text
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN lower(regexp_replace(normalize(input, NFKC), '\s', '', 'g'));

CREATE TABLE stations (
    id             uuid PRIMARY KEY,
    name           text NOT NULL CHECK (name <> ''),
    address        text NOT NULL CHECK (address <> ''),
    lat            double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng            double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    hours          text NOT NULL,
    metrics        jsonb NOT NULL,
    active         boolean NOT NULL,
    -- The space keeps a search term from matching across the end of the name.
    search_text    text NOT NULL GENERATED ALWAYS AS
                       (normalize_search_text(name) || ' ' || normalize_search_text(address)) STORED,
    -- NULL for an imported station until an operator issues its key.
    key_hash       bytea UNIQUE,
    last_upload_at timestamptz,
    created_at     timestamptz NOT NULL
);
CREATE INDEX stations_created_at_idx ON stations (created_at, id);

-- One row. Its version is the ETag of the station list and the key of each instance's cache.
CREATE TABLE station_catalog (
    singleton boolean PRIMARY KEY DEFAULT true CHECK (singleton),
    version   uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO station_catalog DEFAULT VALUES;

-- +goose StatementBegin
CREATE FUNCTION renew_station_catalog_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE station_catalog SET version = DEFAULT;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

-- BEFORE, so that every writer locks the catalog row ahead of any station row and none deadlock.
CREATE TRIGGER stations_renew_catalog_version
    BEFORE INSERT OR DELETE OR UPDATE OF name, address, lat, lng, hours, metrics, active ON stations
    FOR EACH STATEMENT EXECUTE FUNCTION renew_station_catalog_version();

-- A row outlives its expiry by a day: a late upload is then told apart from a guessed code.
CREATE TABLE member_codes (
    code       text PRIMARY KEY CHECK (code ~ '^[0-9]{8}$'),
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX member_codes_user_id_expires_at_idx ON member_codes (user_id, expires_at);
CREATE INDEX member_codes_expires_at_idx ON member_codes (expires_at);

CREATE TABLE upload_tokens (
    token_hash bytea PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    station_id uuid NOT NULL REFERENCES stations,
    expires_at timestamptz NOT NULL
);
CREATE INDEX upload_tokens_user_id_idx ON upload_tokens (user_id);
CREATE INDEX upload_tokens_expires_at_idx ON upload_tokens (expires_at);

-- +goose Down
DROP TABLE upload_tokens, member_codes, station_catalog, stations;
DROP FUNCTION renew_station_catalog_version, normalize_search_text;
