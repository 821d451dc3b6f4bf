-- +goose Up
CREATE TABLE entitlements (
    id uuid PRIMARY KEY,
    device_id uuid NOT NULL,
    tier text NOT NULL CHECK (tier IN ('day24', 'month2', 'month5')),
    max_members integer NOT NULL,
    expires_at timestamptz NOT NULL,
    -- The remaining columns are NULL for a plan that an operator granted.
    original_transaction_id text UNIQUE,
    receipt text,
    verify_at timestamptz
);
CREATE INDEX entitlements_device_id ON entitlements (device_id);
CREATE INDEX entitlements_verify_at ON entitlements (verify_at);

-- +goose Down
DROP TABLE entitlements;
