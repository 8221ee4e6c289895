/** Serializes the transactions that register one token, which has no row to lock yet. */
export async function lockToken(database, tokenHash) {
  await database.query('SELECT pg_advisory_xact_lock($1)', [tokenHash.readBigInt64BE()]);
}

/** Returns the member with its share's counters. `shareId` is null if the membership has ended. */
export async function selectMemberByToken(database, tokenHash) {
  const { rows } = await database.query({
    // Every request runs this statement; the name makes each connection prepare it once.
    name: 'select_member_by_token',
    text: `SELECT members.id, role, share_id AS "shareId",
                  last_sequence AS "lastSequence", record_count AS "recordCount"
           FROM members LEFT JOIN shares ON shares.id = share_id
           WHERE token_hash = $1`,
    values: [tokenHash],
  });
  // pg returns a bigint as a string.
  return rows[0] && { ...rows[0], lastSequence: Number(rows[0].lastSequence) };
}

export async function selectMembers(database, shareId) {
  const { rows } = await database.query(
    `SELECT id, display_name AS "displayName", role FROM members
     WHERE share_id = $1
     ORDER BY created_at, id`,
    [shareId],
  );
  return rows;
}

export async function insertMember(database, { tokenHash, shareId, role, displayName }) {
  const { rows } = await database.query(
    `INSERT INTO members (token_hash, share_id, role, display_name)
     VALUES ($1, $2, $3, $4)
     RETURNING id`,
    [tokenHash, shareId, role, displayName],
  );
  return rows[0].id;
}

export async function updateDisplayName(database, memberId, name) {
  await database.query('UPDATE members SET display_name = $2 WHERE id = $1', [memberId, name]);
}

export async function endMembership(database, shareId, memberId) {
  await database.query(
    'UPDATE members SET share_id = NULL, display_name = NULL WHERE share_id = $1 AND id = $2',
    [shareId, memberId],
  );
}

export async function endAllMemberships(database, shareId) {
  await database.query(
    'UPDATE members SET share_id = NULL, display_name = NULL WHERE share_id = $1',
    [shareId],
  );
}
