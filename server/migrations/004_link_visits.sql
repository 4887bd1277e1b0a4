-- When each browser last counted as a view. visitor_id is random or a keyed hash, never an address.
CREATE TABLE link_visits (
  link_id uuid NOT NULL REFERENCES links ON DELETE CASCADE,
  visitor_id uuid NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (link_id, visitor_id)
);

-- Returns whether the visitor may see the model, and counts a view unless one was counted for the
-- same visitor in the last 30 minutes. It is a function so that a page costs one round trip and
-- holds the link's row lock for no longer than the statement.
CREATE FUNCTION admit_visitor(visited_link_id uuid, current_visitor_id uuid) RETURNS boolean
LANGUAGE plpgsql AS $$
DECLARE
  link_status text;
BEGIN
  -- The lock serializes visitors. Each later statement sees what the previous holder committed.
  -- get_link_status hides a pause behind limit_reached, so the pause is tested separately.
  SELECT get_link_status(links) INTO link_status
  FROM links WHERE id = visited_link_id AND NOT is_paused FOR NO KEY UPDATE;
  IF NOT FOUND OR link_status IN ('revoked', 'expired') THEN
    RETURN false;
  END IF;

  -- The visitor who took the last view can still reload the page.
  PERFORM FROM link_visits
  WHERE link_id = visited_link_id AND visitor_id = current_visitor_id AND expires_at > now();
  IF FOUND OR link_status = 'limit_reached' THEN
    RETURN FOUND;
  END IF;

  UPDATE links SET view_count = view_count + 1 WHERE id = visited_link_id;
  INSERT INTO link_visits VALUES (visited_link_id, current_visitor_id, now() + interval '30 minutes')
  ON CONFLICT (link_id, visitor_id) DO UPDATE SET expires_at = excluded.expires_at;
  INSERT INTO link_daily_views VALUES (visited_link_id, (now() AT TIME ZONE 'UTC')::date, 1)
  ON CONFLICT (link_id, day) DO UPDATE SET view_count = link_daily_views.view_count + 1;
  RETURN true;
END
$$;
