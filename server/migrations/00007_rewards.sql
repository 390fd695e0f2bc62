-- +goose Up
CREATE TABLE gifts (
    id uuid PRIMARY KEY,
    name_ko text NOT NULL,
    name_en text NOT NULL,
    category text NOT NULL CHECK (category IN ('cafe', 'store', 'fitness', 'culture', 'health', 'other')),
    cost integer NOT NULL CHECK (cost > 0),
    stock integer NOT NULL CHECK (stock >= 0),
    active boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX gifts_created_at_idx ON gifts (created_at, id);
CREATE INDEX gifts_cost_idx ON gifts (cost, id) WHERE active;

CREATE TABLE redemptions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    gift_id uuid NOT NULL REFERENCES gifts,
    cost integer NOT NULL CHECK (cost > 0),
    status text NOT NULL CHECK (status IN ('requested', 'fulfilled', 'cancelled')),
    fulfillment_note text,
    created_at timestamptz NOT NULL,
    fulfilled_at timestamptz,
    cancelled_at timestamptz,
    CHECK ((status = 'fulfilled') = (fulfilled_at IS NOT NULL AND fulfillment_note IS NOT NULL)),
    CHECK ((status = 'cancelled') = (cancelled_at IS NOT NULL))
);
CREATE INDEX redemptions_user_id_idx ON redemptions (user_id, created_at, id);
CREATE INDEX redemptions_status_idx ON redemptions (status, created_at, id);
CREATE INDEX redemptions_created_at_idx ON redemptions (created_at, id);

CREATE TABLE point_entries (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    delta integer NOT NULL,
    reason text NOT NULL CHECK (reason IN ('mission', 'redemption', 'refund')),
    -- The mission for reason 'mission', otherwise the redemption.
    ref_id uuid NOT NULL,
    period_start date,
    -- The mission's title or the gift's name at the time, which a later edit must not rewrite.
    title_ko text NOT NULL,
    title_en text NOT NULL,
    created_at timestamptz NOT NULL,
    CHECK (delta <> 0 AND (delta < 0) = (reason = 'redemption')),
    CHECK ((reason = 'mission') = (period_start IS NOT NULL))
);
CREATE INDEX point_entries_user_id_idx ON point_entries (user_id, created_at, id);
CREATE UNIQUE INDEX point_entries_claim_key ON point_entries (user_id, ref_id, period_start)
    WHERE reason = 'mission';
CREATE UNIQUE INDEX point_entries_redemption_key ON point_entries (ref_id, reason)
    WHERE reason <> 'mission';

-- +goose Down
DROP TABLE point_entries, redemptions, gifts;
