-- +goose Up

-- Deleting a link or an image erases its content but keeps its row. Otherwise
-- a repeat of the request that created it would restore it at the same address.

CREATE TABLE links (
    code text COLLATE "C" PRIMARY KEY,
    -- NULL once the link is deleted.
    target_url text,
    delete_token_digest bytea NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    deleted_at timestamptz
);

-- Replicas poll this index to evict deleted links from their caches.
CREATE INDEX ON links (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE images (
    id text COLLATE "C" PRIMARY KEY,
    format text NOT NULL CHECK (format IN ('jpeg', 'png', 'webp', 'gif')),
    size_bytes bigint NOT NULL CHECK (size_bytes > 0),
    -- Names the bytes in the image bucket. Empty if they are in image_chunks.
    object_key text NOT NULL,
    delete_token_digest bytea NOT NULL,
    is_deleted boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now()
);

-- Chunks let the server write and read an image without holding all of it.
CREATE TABLE image_chunks (
    image_id text COLLATE "C" REFERENCES images,
    chunk_index integer,
    content bytea NOT NULL,
    PRIMARY KEY (image_id, chunk_index)
);

-- Images are already compressed.
ALTER TABLE image_chunks ALTER COLUMN content SET STORAGE EXTERNAL;

-- One row with the size of all stored images, so an upload needs no table scan.
CREATE TABLE image_storage (
    singleton boolean PRIMARY KEY DEFAULT true CHECK (singleton),
    used_bytes bigint NOT NULL
);

INSERT INTO image_storage (used_bytes) VALUES (0);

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
DROP TABLE relay_uploads, image_storage, image_chunks, images, links;
