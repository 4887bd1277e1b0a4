CREATE TABLE links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders lists, including links that one transaction created.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  slug text NOT NULL UNIQUE,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  model_id uuid NOT NULL REFERENCES models ON DELETE CASCADE,
  view_limit integer NOT NULL,
  view_count integer NOT NULL DEFAULT 0,
  buy_url text,
  is_paused boolean NOT NULL DEFAULT false,
  revoked_at timestamptz,
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ON links (owner_id, sequence_number);
CREATE INDEX ON links (model_id);

-- The single definition of a link's status. PostgreSQL inlines it into the calling query.
CREATE FUNCTION get_link_status(link links) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT CASE
    WHEN link.revoked_at IS NOT NULL THEN 'revoked'
    WHEN link.expires_at <= now() THEN 'expired'
    WHEN link.view_count >= link.view_limit THEN 'limit_reached'
    WHEN link.is_paused THEN 'paused'
    ELSE 'active'
  END
$$;

-- day is a UTC date.
CREATE TABLE link_daily_views (
  link_id uuid NOT NULL REFERENCES links ON DELETE CASCADE,
  day date NOT NULL,
  view_count integer NOT NULL,
  PRIMARY KEY (link_id, day)
);
