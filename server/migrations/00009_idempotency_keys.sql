-- +goose Up

-- One row for each operator write that was sent with a key, so this grows no faster than audit_entries.
CREATE TABLE idempotency_keys (
    key          uuid PRIMARY KEY,
    -- SHA-256 of the parameters and the body.
    request_hash bytea NOT NULL,
    -- The station, mission or gift that the write created or changed.
    target_id    uuid NOT NULL
);

-- +goose Down
DROP TABLE idempotency_keys;
