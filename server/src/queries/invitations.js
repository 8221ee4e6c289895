/** Returns the expiry time as a Date. */
export async function insertInvitation(database, { codeHash, shareId, lifetimeSeconds }) {
  const { rows } = await database.query(
    `INSERT INTO invitations (code_hash, share_id, expires_at)
     VALUES ($1, $2, now() + make_interval(secs => $3))
     RETURNING expires_at`,
    [codeHash, shareId, lifetimeSeconds],
  );
  return rows[0].expires_at;
}

export async function selectInvitation(database, codeHash) {
  const { rows } = await database.query(
    `SELECT share_id AS "shareId", accepted_member_id AS "acceptedMemberId",
            expires_at <= now() AS "isExpired"
     FROM invitations WHERE code_hash = $1`,
    [codeHash],
  );
  return rows[0];
}

export async function markInvitationUsed(database, codeHash, memberId) {
  await database.query('UPDATE invitations SET accepted_member_id = $2 WHERE code_hash = $1', [
    codeHash,
    memberId,
  ]);
}

/** Keeps an invitation for 90 days after expiry, so that an old link is not reported as mistyped. */
export async function deleteStaleInvitations(database) {
  await database.query("DELETE FROM invitations WHERE expires_at < now() - interval '90 days'");
}
