/** $1 is the slug. $2 is the visitor ID, or null to read the link without counting a view. */
export const VISIT_LINK_SQL = `
  SELECT slug, get_link_status(links) AS status, buy_url AS "buyUrl", name,
         width_cm * scale AS "widthCm", height_cm * scale AS "heightCm",
         depth_cm * scale AS "depthCm", share_state AS "shareState",
         share_revision AS "shareRevision",
         CASE WHEN share_state = 'ready' AND $2::uuid IS NOT NULL
           THEN admit_visitor(links.id, $2::uuid) ELSE false END AS "isAdmitted"
  FROM links JOIN models ON models.id = model_id
  WHERE slug = $1`;
