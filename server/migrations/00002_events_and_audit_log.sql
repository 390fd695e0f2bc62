-- +goose Up
-- Writers hold the member's row lock, so one member's events commit in sequence_number order.
CREATE TABLE events (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type text NOT NULL,
    ref_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    delivered_at timestamptz
);
CREATE INDEX ON events (user_id, sequence_number);
CREATE INDEX ON events (created_at);

-- A trigger also covers the sessions that an account's deletion removes by cascade.
-- +goose StatementBegin
CREATE FUNCTION notify_auth_session_revoked() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('auth_session_revoked', OLD.user_id::text);
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER notify_auth_session_revoked AFTER DELETE ON auth_sessions
    FOR EACH ROW EXECUTE FUNCTION notify_auth_session_revoked();

CREATE TABLE audit_entries (
    id uuid PRIMARY KEY,
    operator_id uuid REFERENCES users ON DELETE SET NULL,
    action text NOT NULL,
    target_id uuid NOT NULL,
    target_name_ko text NOT NULL,
    target_name_en text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON audit_entries (operator_id);
CREATE INDEX ON audit_entries (created_at, id);

CREATE TABLE job_runs (
    name text PRIMARY KEY,
    period_start timestamptz NOT NULL
);

-- +goose Down
DROP TABLE job_runs, audit_entries, events;
DROP FUNCTION notify_auth_session_revoked CASCADE;
