export async function insertShare(database) {
  const { rows } = await database.query('INSERT INTO shares DEFAULT VALUES RETURNING id');
  return rows[0].id;
}

/** Returns the id of the locked share, or undefined if the token has no share. */
export async function lockShareByToken(database, tokenHash) {
  const { rows } = await database.query(
    `SELECT id FROM shares
     WHERE id = (SELECT share_id FROM members WHERE token_hash = $1)
     FOR UPDATE`,
    [tokenHash],
  );
  return rows[0]?.id;
}

export async function lockShareByInvitation(database, codeHash) {
  await database.query(
    `SELECT FROM shares
     WHERE id = (SELECT share_id FROM invitations WHERE code_hash = $1)
     FOR UPDATE`,
    [codeHash],
  );
}

/** Also deletes the share's records and invitations, through ON DELETE CASCADE. */
export async function deleteShare(database, shareId) {
  await database.query('DELETE FROM shares WHERE id = $1', [shareId]);
}

export async function checkSharesTable(database) {
  await database.query('SELECT FROM shares LIMIT 1');
}
