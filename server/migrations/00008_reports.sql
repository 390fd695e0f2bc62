-- +goose Up

-- A row is a link. The page is rendered from the member's current data, and revoking deletes the row.
CREATE TABLE reports (
    id          uuid PRIMARY KEY,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token_hash  bytea NOT NULL UNIQUE,
    month_count integer NOT NULL CHECK (month_count IN (3, 6, 12)),
    created_at  timestamptz NOT NULL,
    expires_at  timestamptz NOT NULL
);
CREATE INDEX reports_user_id_expires_at_idx ON reports (user_id, expires_at);
CREATE INDEX reports_expires_at_idx ON reports (expires_at);

-- +goose Down
DROP TABLE reports;
