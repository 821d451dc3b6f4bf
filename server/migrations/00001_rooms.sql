-- +goose Up
CREATE TABLE rooms (
    id uuid PRIMARY KEY,
    code text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL,
    host_device_id uuid NOT NULL,
    plan_tier text NOT NULL,
    max_members integer NOT NULL,
    direct_mode boolean NOT NULL,
    direct_key bytea NOT NULL,
    direct_key_version integer NOT NULL,
    last_occupied_at timestamptz NOT NULL,
    -- JSON is stored as text because jsonb rejects \u0000, which a client can send.
    last_mute_all text,
    guide_id uuid,
    guide_company text,
    epoch bigint NOT NULL
);
CREATE INDEX rooms_guide_id ON rooms (guide_id) WHERE guide_id IS NOT NULL;

CREATE TABLE members (
    participant_id uuid PRIMARY KEY,
    id uuid NOT NULL,
    room_id uuid NOT NULL REFERENCES rooms ON DELETE CASCADE,
    device_id uuid NOT NULL,
    generation integer NOT NULL,
    join_index integer NOT NULL,
    join_sequence bigint NOT NULL,
    voice_id smallint NOT NULL,
    presence text NOT NULL,
    display_name text NOT NULL,
    mute_state text NOT NULL,
    ptt_held boolean NOT NULL,
    earphones boolean NOT NULL,
    recording boolean NOT NULL,
    status text NOT NULL,
    last_seen timestamptz NOT NULL,
    disconnected_at timestamptz NOT NULL,
    position text,
    photo_url text,
    epoch bigint NOT NULL
) WITH (fillfactor = 70);
CREATE INDEX members_room_id ON members (room_id);
CREATE INDEX members_device_id ON members (device_id);

CREATE TABLE location_points (
    participant_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    at timestamptz NOT NULL,
    member_id uuid NOT NULL,
    room_id uuid NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    accuracy_m double precision NOT NULL,
    PRIMARY KEY (participant_id, at)
);
CREATE INDEX location_points_at ON location_points (at);

CREATE TABLE recording_events (
    id uuid PRIMARY KEY,
    room_id uuid NOT NULL REFERENCES rooms ON DELETE CASCADE,
    member_id uuid NOT NULL,
    type text NOT NULL CHECK (type IN ('start', 'stop')),
    at timestamptz NOT NULL
);
CREATE INDEX recording_events_room_id ON recording_events (room_id);

-- +goose Down
DROP TABLE recording_events, location_points, members, rooms;
