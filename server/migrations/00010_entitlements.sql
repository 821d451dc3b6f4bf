-- +goose Up
CREATE TABLE entitlements (
    id uuid PRIMARY KEY,
    device_id uuid NOT NULL,
    tier text NOT NULL CHECK (tier IN ('day24', 'month2', 'month5')),
    max_members integer NOT NULL,
    expires_at timestamptz
);
CREATE INDEX entitlements_device_id ON entitlements (device_id);

-- +goose Down
DROP TABLE entitlements;
