-- +goose Up
CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    role text NOT NULL CHECK (role IN ('member', 'operator')),
    member_no text NOT NULL UNIQUE CHECK (member_no ~ '^[0-9]{8}$'),
    birth_date date,
    sex text CHECK (sex IN ('m', 'f')),
    height_cm double precision CHECK (height_cm BETWEEN 100 AND 230),
    language text NOT NULL CHECK (language IN ('ko', 'en')),
    time_zone text NOT NULL,
    disclaimer_accepted_at timestamptz,
    health_data_consent_at timestamptz,
    points_balance integer NOT NULL DEFAULT 0 CHECK (points_balance >= 0),
    created_at timestamptz NOT NULL,
    CONSTRAINT users_profile_complete CHECK (num_nulls(birth_date, sex, height_cm) IN (0, 3))
);

CREATE TABLE auth_sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON auth_sessions (user_id);
CREATE INDEX ON auth_sessions (expires_at);

-- A code may precede its account, so it has no user_id.
CREATE TABLE email_codes (
    email text PRIMARY KEY,
    code_hash bytea NOT NULL,
    language text NOT NULL CHECK (language IN ('ko', 'en')),
    failed_attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON email_codes (expires_at);

CREATE TABLE passkeys (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    credential_id bytea NOT NULL UNIQUE,
    credential jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz
);
CREATE INDEX ON passkeys (user_id);

-- user_id is null for a sign-in, whose account is not known in advance.
CREATE TABLE passkey_challenges (
    challenge text PRIMARY KEY,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    session_data jsonb NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON passkey_challenges (user_id);
CREATE INDEX ON passkey_challenges (expires_at);

CREATE TABLE rate_limit_counters (
    key text PRIMARY KEY,
    count integer NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON rate_limit_counters (expires_at);

-- +goose Down
DROP TABLE rate_limit_counters, passkey_challenges, passkeys, email_codes, auth_sessions, users;
