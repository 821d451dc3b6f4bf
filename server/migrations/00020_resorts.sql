-- +goose Up
CREATE TABLE resort_lifts (
    id           text PRIMARY KEY,
    resort_id    text NOT NULL,
    status       text NOT NULL CHECK (status IN ('open', 'closed', 'hold', 'unknown')),
    hours        text NOT NULL,
    note         text NOT NULL,
    confirmed_at timestamptz NOT NULL
);

CREATE TABLE resort_reports (
    resort_id     text NOT NULL,
    source_id     text NOT NULL,
    area_id       text NOT NULL,
    name_en       text NOT NULL,
    name_ja       text NOT NULL,
    is_station    boolean NOT NULL,
    snow_cm       double precision,
    depth_cm      double precision,
    base_depth_cm double precision,
    temp_c        double precision,
    base_temp_c   double precision,
    wind_mps      double precision,
    conditions    text NOT NULL,
    snow_quality  text NOT NULL,
    updated_at    timestamptz NOT NULL,
    stale_at      timestamptz NOT NULL,
    PRIMARY KEY (resort_id, source_id)
);

CREATE TABLE resort_notices (
    source_id     text NOT NULL,
    id            text NOT NULL,
    resort_id     text NOT NULL,
    area_id       text NOT NULL,
    text          text NOT NULL,
    first_seen_at timestamptz NOT NULL,
    PRIMARY KEY (source_id, id)
);

-- +goose Down
DROP TABLE resort_notices, resort_reports, resort_lifts;
