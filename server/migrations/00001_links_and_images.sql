-- +goose Up

-- Deleting a link or an image erases its content but keeps its row. Otherwise
-- a repeat of the request that created it would restore it at the same address.

CREATE TABLE links (
    code text COLLATE "C" PRIMARY KEY,
    -- NULL once the link is deleted.
    target_url text,
    delete_token_digest bytea NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);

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

-- +goose Down
DROP TABLE image_storage, image_chunks, images, links;
