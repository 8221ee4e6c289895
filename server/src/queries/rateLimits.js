/** Counts one hit in a fixed window. The result has the shape that express-rate-limit expects. */
export async function incrementRateLimit(database, key, windowMs) {
  const { rows } = await database.query(
    `INSERT INTO rate_limits AS stored (key, hit_count, resets_at)
     VALUES ($1, 1, now() + $2 * interval '1 millisecond')
     ON CONFLICT (key) DO UPDATE SET
       hit_count = CASE WHEN stored.resets_at > now() THEN stored.hit_count + 1 ELSE 1 END,
       resets_at = CASE WHEN stored.resets_at > now() THEN stored.resets_at
                        ELSE excluded.resets_at END
     RETURNING hit_count AS "totalHits", resets_at AS "resetTime"`,
    [key, windowMs],
  );
  return rows[0];
}

export async function decrementRateLimit(database, key) {
  await database.query(
    'UPDATE rate_limits SET hit_count = hit_count - 1 WHERE key = $1 AND hit_count > 0',
    [key],
  );
}

export async function deleteRateLimit(database, key) {
  await database.query('DELETE FROM rate_limits WHERE key = $1', [key]);
}

export async function deleteExpiredRateLimits(database) {
  await database.query('DELETE FROM rate_limits WHERE resets_at <= now()');
}
