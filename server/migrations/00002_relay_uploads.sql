-- +goose Up
-- Holds only hashes and numbers: no address, file name or credential.
CREATE TABLE relay_uploads (
    -- Hash of the idempotency key, the destination, the file's name and its size.
    id bytea PRIMARY KEY,
    attempt_number integer NOT NULL DEFAULT 1,
    -- The n of "name (n).ext". 1 is the plain name, and 0 is none yet.
    name_suffix integer NOT NULL DEFAULT 0,
    -- Keeps parallel uploads off one path. NULL while no attempt is running.
    reserved_path_hash bytea UNIQUE,
    is_complete boolean NOT NULL DEFAULT false,
    attempted_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ON relay_uploads (attempted_at);

-- +goose Down
DROP TABLE relay_uploads;
