const UPSERT_RECORDS = `
  WITH incoming AS (
    -- The newest version of each record in the batch.
    SELECT DISTINCT ON (id, type) *
    FROM ROWS FROM (
      json_to_recordset($2) AS (
        type text, id uuid, "updatedAt" text, "revisionId" uuid, "deletedAt" text, fields jsonb
      )
    ) WITH ORDINALITY AS change (type, id, updated_at, revision_id, deleted_at, fields, batch_index)
    ORDER BY id, type, updated_at COLLATE "C" DESC, revision_id DESC
  ),
  new_records AS (
    SELECT id, type, row_number() OVER (ORDER BY batch_index) > $4 AS exceeds_limit
    FROM incoming
    -- A scalar subquery is always one primary key lookup per change. NOT EXISTS can be planned
    -- as a join that reads every record of the share.
    WHERE (
      SELECT true FROM records
      WHERE share_id = $1 AND id = incoming.id AND type = incoming.type
    ) IS NULL
  ),
  written AS (
    INSERT INTO records (share_id, id, type, sequence, updated_at, revision_id, deleted_at, fields)
    SELECT $1, id, type, $3 + batch_index, updated_at, revision_id, deleted_at, fields
    FROM incoming
    WHERE (id, type) NOT IN (SELECT id, type FROM new_records WHERE exceeds_limit)
    ON CONFLICT (share_id, id, type) DO UPDATE SET
      sequence = excluded.sequence, updated_at = excluded.updated_at,
      revision_id = excluded.revision_id, deleted_at = excluded.deleted_at, fields = excluded.fields
    WHERE (excluded.updated_at, excluded.revision_id) > (records.updated_at, records.revision_id)
    RETURNING sequence
  ),
  updated_share AS (
    UPDATE shares SET
      last_sequence = (SELECT max(sequence) FROM written),
      record_count = record_count + (SELECT count(*) FROM new_records WHERE NOT exceeds_limit)
    WHERE id = $1 AND EXISTS (SELECT FROM written)
  )
  SELECT type, id FROM new_records WHERE exceeds_limit`;

/**
 * Stores each change that is newer than the stored version, in one statement. The caller holds
 * the share's lock. Returns the `{ type, id }` of the new records beyond `maxNewRecordCount`.
 */
export async function upsertRecords(
  database,
  { shareId, lastSequence, changes, maxNewRecordCount },
) {
  const { rows } = await database.query(UPSERT_RECORDS, [
    shareId,
    JSON.stringify(changes),
    lastSequence,
    maxNewRecordCount,
  ]);
  return rows;
}

export async function selectChangedRecords(
  database,
  { shareId, afterSequence, lastSequence, limit },
) {
  const { rows } = await database.query(
    `SELECT sequence, type, id, updated_at AS "updatedAt", revision_id AS "revisionId",
            deleted_at AS "deletedAt", fields
     FROM records
     WHERE share_id = $1 AND sequence > $2 AND sequence <= $3
     ORDER BY sequence
     LIMIT $4`,
    [shareId, afterSequence, lastSequence, limit],
  );
  return rows;
}
