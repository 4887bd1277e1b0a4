-- The server's time of the last write. created_at and updated_at are the client's.
ALTER TABLE models ADD COLUMN saved_at timestamptz NOT NULL DEFAULT now();
CREATE INDEX ON models (saved_at) WHERE file_version = 0 AND deleted_at IS NULL;
CREATE INDEX ON models (owner_id, id) WHERE deleted_at IS NULL;

-- Bounds a page of changes without reading the layouts.
ALTER TABLE room_plans
ADD COLUMN layout_byte_length integer NOT NULL GENERATED ALWAYS AS (octet_length(layout::text)) STORED;
