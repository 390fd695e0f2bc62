-- +goose Up
CREATE TABLE devices (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('band', 'scale')),
    ble_id text NOT NULL,
    name text NOT NULL,
    battery smallint CHECK (battery BETWEEN 0 AND 100),
    last_sync_at timestamptz,
    paired_at timestamptz NOT NULL,
    UNIQUE (user_id, kind)
);

-- The largest table: enums take 4 bytes, and the column order avoids alignment padding.
CREATE TYPE sample_type AS ENUM ('steps', 'heartRate', 'sleepStage');
CREATE TYPE sample_origin AS ENUM ('band', 'healthStore');

CREATE TABLE device_samples (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    type sample_type NOT NULL,
    origin sample_origin NOT NULL,
    value integer NOT NULL,
    -- No foreign key: the samples of an unpaired device are kept and still accepted.
    device_id uuid,
    PRIMARY KEY (user_id, type, start_at, origin),
    CHECK (end_at >= start_at AND value >= 0)
);

CREATE TABLE activity_states (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    -- The time zone in which each span of sampled time was first counted.
    timeline jsonb NOT NULL,
    last_sync_at timestamptz NOT NULL
);

-- A null column means that the date has no data of that type.
CREATE TABLE daily_summaries (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    local_date date NOT NULL,
    step_count integer CHECK (step_count >= 0),
    sleep_minutes integer CHECK (sleep_minutes >= 0),
    sleep_awake_minutes integer,
    sleep_light_minutes integer,
    sleep_deep_minutes integer,
    sleep_rem_minutes integer,
    heart_rate_minimum smallint,
    heart_rate_maximum smallint,
    heart_rate_average smallint,
    heart_rate_latest smallint,
    heart_rate_latest_at timestamptz,
    hourly_steps jsonb,
    hourly_heart_rates jsonb,
    sleep_segments jsonb,
    PRIMARY KEY (user_id, local_date)
);

-- +goose Down
DROP TABLE daily_summaries, activity_states, device_samples, devices;
DROP TYPE sample_origin, sample_type;
