-- +goose Up
CREATE TABLE sign_in_failures (
    device_id uuid PRIMARY KEY,
    failure_count integer NOT NULL,
    failed_at timestamptz NOT NULL
);

CREATE TABLE companies (
    id uuid PRIMARY KEY,
    name text NOT NULL UNIQUE,
    max_members integer NOT NULL
);

CREATE TABLE guides (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    email text NOT NULL,
    created_at timestamptz NOT NULL,
    sign_in_token_hash bytea UNIQUE,
    mailed_at timestamptz,
    revoked_at timestamptz
);
CREATE UNIQUE INDEX guides_active_email ON guides (company_id, email) WHERE revoked_at IS NULL;

CREATE TABLE guide_sessions (
    id uuid PRIMARY KEY,
    guide_id uuid NOT NULL REFERENCES guides ON DELETE CASCADE,
    device_id uuid NOT NULL,
    created_at timestamptz NOT NULL
);

-- No foreign keys: a row must outlive its member and its room until its object is deleted.
CREATE TABLE face_photos (
    id uuid PRIMARY KEY,
    url text NOT NULL,
    room_code text NOT NULL,
    participant_id uuid NOT NULL,
    device_id uuid NOT NULL,
    guide_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    is_withdrawn boolean NOT NULL
);
CREATE INDEX face_photos_device_id ON face_photos (device_id);

CREATE TABLE venues (
    id uuid PRIMARY KEY,
    resort_id text NOT NULL,
    name text NOT NULL,
    passcode_hash bytea,
    UNIQUE (resort_id, name)
);

CREATE TABLE mc_sessions (
    id uuid PRIMARY KEY,
    venue_id uuid NOT NULL REFERENCES venues ON DELETE CASCADE,
    created_at timestamptz NOT NULL
);

CREATE TABLE broadcasts (
    id uuid PRIMARY KEY,
    venue_id uuid NOT NULL UNIQUE REFERENCES venues ON DELETE CASCADE,
    text text NOT NULL,
    started_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE broadcasts, mc_sessions, venues, face_photos, guide_sessions, guides, companies, sign_in_failures;
