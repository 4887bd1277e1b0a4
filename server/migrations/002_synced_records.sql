-- In models, categories and room_plans, a row with deleted_at is a tombstone, and change_number
-- orders one owner's writes by commit.

CREATE TABLE models (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  -- No foreign key: a phone may sync a model before its category.
  category_id text,
  source text NOT NULL CHECK (source IN ('scan', 'import', 'sample')),
  kind text NOT NULL,
  sample_id text,
  file_id text NOT NULL,
  file_unit text NOT NULL,
  format text NOT NULL CHECK (format IN ('glb', 'usdz')),
  byte_length integer NOT NULL,
  width_cm double precision NOT NULL,
  height_cm double precision NOT NULL,
  depth_cm double precision NOT NULL,
  scale double precision NOT NULL,
  notes text NOT NULL,
  -- A declared replacement. Its fields are copied to the columns above when its upload completes.
  pending_file jsonb,
  -- The server cannot decode the original, so the share files need a converted GLB.
  requires_glb boolean NOT NULL DEFAULT false,
  -- Both are 0 until the first upload, and increase whenever the content changes.
  file_version integer NOT NULL DEFAULT 0,
  thumbnail_version integer NOT NULL DEFAULT 0,
  -- Increases whenever the file, size or scale changes, which invalidates the share files.
  share_revision integer NOT NULL DEFAULT 0,
  share_state text NOT NULL DEFAULT 'preparing' CHECK (share_state IN ('preparing', 'ready', 'failed')),
  share_failure_code text,
  change_number bigint NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz
);

CREATE INDEX ON models (owner_id, change_number);

-- The only reference to objects in the file store: an object with no row here is an orphan.
CREATE TABLE model_files (
  model_id uuid NOT NULL REFERENCES models ON DELETE CASCADE,
  kind text NOT NULL,
  storage_key text NOT NULL UNIQUE,
  content_type text NOT NULL,
  byte_length integer NOT NULL,
  sha256 text NOT NULL,
  PRIMARY KEY (model_id, kind)
);

CREATE TABLE categories (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  color text NOT NULL,
  change_number bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  PRIMARY KEY (owner_id, id)
);

CREATE INDEX ON categories (owner_id, change_number);

CREATE TABLE room_plans (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  unit text NOT NULL CHECK (unit IN ('cm', 'in')),
  area_m2 double precision,
  layout jsonb NOT NULL,
  -- The phone that wrote this version.
  device_id text,
  change_number bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  PRIMARY KEY (owner_id, id)
);

CREATE INDEX ON room_plans (owner_id, change_number);
