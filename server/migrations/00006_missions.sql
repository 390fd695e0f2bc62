-- +goose Up
CREATE TABLE missions (
    id uuid PRIMARY KEY,
    title_ko text NOT NULL,
    title_en text NOT NULL,
    kind text NOT NULL CHECK (kind IN ('steps', 'water', 'custom')),
    period text NOT NULL CHECK (period IN ('daily', 'weekly')),
    target integer NOT NULL CHECK (target > 0),
    points integer NOT NULL CHECK (points > 0),
    active boolean NOT NULL,
    created_at timestamptz NOT NULL,
    -- When the mission was last activated or given another target.
    effective_at timestamptz NOT NULL,
    -- Incremented whenever effective_at is set.
    revision integer NOT NULL
);
CREATE INDEX missions_created_at_idx ON missions (created_at, id);
CREATE INDEX missions_active_idx ON missions (created_at, id) WHERE active;

CREATE TABLE mission_progress (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    period_start date NOT NULL,
    mission_id uuid NOT NULL REFERENCES missions,
    progress integer NOT NULL CHECK (progress >= 0),
    status text NOT NULL CHECK (status IN ('open', 'completed', 'claimed')),
    -- Copied from the mission, and final once the status leaves 'open'.
    target integer NOT NULL,
    points integer NOT NULL,
    PRIMARY KEY (user_id, period_start, mission_id)
);
CREATE INDEX mission_progress_claimable_idx ON mission_progress (user_id, period_start)
    WHERE status = 'completed';

CREATE TABLE mission_states (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    -- The revision of each active mission, by id, that the member's progress reflects.
    mission_revisions jsonb NOT NULL
);

CREATE TABLE mission_taps (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    -- The custom mission of a check-in; null for a water tap, which counts toward every water mission.
    mission_id uuid REFERENCES missions,
    tapped_at timestamptz NOT NULL,
    local_date date NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX mission_taps_local_date_idx ON mission_taps (user_id, local_date);

-- Maximal runs of consecutive dates with a completed daily mission.
CREATE TABLE streaks (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    first_date date NOT NULL,
    last_date date NOT NULL,
    PRIMARY KEY (user_id, last_date),
    CHECK (first_date <= last_date)
);

-- +goose Down
DROP TABLE streaks, mission_taps, mission_states, mission_progress, missions;
