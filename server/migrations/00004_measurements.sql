-- +goose Up

CREATE TABLE measurement_sessions (
    id                  uuid PRIMARY KEY,
    user_id             uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    source              text NOT NULL CHECK (source IN ('station', 'scale', 'manual')),
    station_id          uuid REFERENCES stations,
    -- Hash of the member code or upload token, which authorizes a repeat after it has expired.
    credential_hash     bytea,
    measured_at         timestamptz NOT NULL,
    -- The height behind the derived BMI and the muscle band; NULL when neither needs one.
    reference_height_cm double precision,
    created_at          timestamptz NOT NULL,
    -- A deleted session keeps this row, without values, so that a repeat does not restore it.
    deleted_at          timestamptz,
    CHECK ((source = 'station') = (station_id IS NOT NULL))
);
CREATE INDEX measurement_sessions_user_id_measured_at_idx ON measurement_sessions (user_id, measured_at, id);
CREATE UNIQUE INDEX measurement_sessions_station_id_measured_at_key
    ON measurement_sessions (station_id, measured_at) WHERE station_id IS NOT NULL;
CREATE UNIQUE INDEX measurement_sessions_scale_measured_at_key
    ON measurement_sessions (user_id, measured_at) WHERE source = 'scale';

-- value is in the stored unit of its type. user_id and measured_at repeat the session's, so that
-- the latest and the previous value of a type are one index probe at any history length.
CREATE TABLE measurements (
    session_id  uuid NOT NULL REFERENCES measurement_sessions ON DELETE CASCADE,
    user_id     uuid NOT NULL,
    measured_at timestamptz NOT NULL,
    value       double precision NOT NULL CHECK (value >= 0),
    type        text NOT NULL CHECK (type IN (
        'weight', 'bodyFatPct', 'muscleKg', 'bmi', 'systolic', 'diastolic',
        'glucose', 'totalChol', 'height', 'waistCm', 'stress')),
    -- With value, a page of sessions is read from the index alone.
    PRIMARY KEY (session_id, type) INCLUDE (value)
);
CREATE INDEX measurements_user_id_type_measured_at_idx ON measurements (user_id, type, measured_at, session_id);

-- id is also the file's name in the upload directory.
CREATE TABLE measurement_files (
    id           uuid PRIMARY KEY,
    session_id   uuid NOT NULL REFERENCES measurement_sessions ON DELETE CASCADE,
    position     integer NOT NULL,
    name         text NOT NULL,
    content_type text NOT NULL,
    size_bytes   bigint NOT NULL CHECK (size_bytes > 0),
    UNIQUE (session_id, position)
);

-- Files to remove from the upload directory once due_at has passed.
CREATE TABLE file_deletions (
    file_id uuid PRIMARY KEY,
    due_at  timestamptz NOT NULL
);
CREATE INDEX file_deletions_due_at_idx ON file_deletions (due_at);

-- +goose StatementBegin
CREATE FUNCTION queue_file_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO file_deletions (file_id, due_at) VALUES (OLD.id, '-infinity');
    RETURN NULL;
END
$$;
-- +goose StatementEnd

-- A trigger, because account deletion removes these rows by cascade.
CREATE TRIGGER measurement_files_queue_deletion
    AFTER DELETE ON measurement_files FOR EACH ROW EXECUTE FUNCTION queue_file_deletion();

CREATE TABLE health_scores (
    user_id           uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    computed_at       timestamptz NOT NULL,
    local_date        date NOT NULL,
    real_age          integer NOT NULL,
    health_index      integer CHECK (health_index BETWEEN 0 AND 100),
    body_age          integer CHECK (body_age BETWEEN real_age - 15 AND real_age + 15),
    -- The newest session that contributes a component.
    inputs_session_id uuid,
    components        json NOT NULL,
    CHECK ((health_index IS NULL) = (body_age IS NULL))
);

-- +goose Down
DROP TABLE health_scores, file_deletions, measurement_files, measurements, measurement_sessions;
DROP FUNCTION queue_file_deletion;
