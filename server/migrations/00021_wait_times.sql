-- +goose Up
-- Unlogged, so that positions stay out of the write-ahead log, its archives and replicas.
-- A crash empties the table, which costs at most one hour of evidence.
CREATE UNLOGGED TABLE wait_pings (
    daily_token text NOT NULL,
    lat         double precision NOT NULL,
    lng         double precision NOT NULL,
    at          timestamptz NOT NULL,
    PRIMARY KEY (at, daily_token)
);

CREATE TABLE lift_waits (
    lift_id      text PRIMARY KEY,
    wait_min     integer NOT NULL CHECK (wait_min >= 0),
    estimated_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE lift_waits, wait_pings;
