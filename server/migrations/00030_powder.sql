-- +goose Up
CREATE TABLE amedas_hours (
    observed_at timestamptz PRIMARY KEY,
    -- Observations keyed by station id. A null element is missing, not zero.
    stations    jsonb NOT NULL
);

CREATE TABLE elevation_tiles (
    zoom integer NOT NULL,
    x    integer NOT NULL,
    y    integer NOT NULL,
    png  bytea   NOT NULL,
    PRIMARY KEY (zoom, x, y)
);

CREATE TABLE powder_estimates (
    resort_id          text        NOT NULL,
    window_hours       integer     NOT NULL CHECK (window_hours IN (12, 24, 48)),
    observed_at        timestamptz NOT NULL,
    missing_hour_count integer     NOT NULL,
    -- GeoJSON features, always read and replaced together. Empty when there is too little data.
    cells              json        NOT NULL,
    PRIMARY KEY (resort_id, window_hours)
);

-- +goose Down
DROP TABLE powder_estimates, elevation_tiles, amedas_hours;
