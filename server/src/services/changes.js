import { selectChangedRecords, upsertRecords } from '../queries/records.js';
import { authenticateMember, runShareTransaction } from './access.js';

const PAGE_SIZE = 200;

/**
 * An edit is stamped 1 ms after the version that it replaces, so every stored version needs a
 * valid successor. A fixed maximum has none; this one advances with the server's clock. It is
 * large so that a phone whose clock is wrong by years still syncs.
 */
const MAX_CLOCK_SKEW_MS = 1000 * 365 * 24 * 60 * 60 * 1000;

function formatCursor(shareId, sequence) {
  return `${shareId}.${sequence}`;
}

/** Returns 0 for a cursor of another share, or one from before a restore of an older backup. */
function parseCursor(cursor, { shareId, lastSequence }) {
  if (cursor === undefined) return 0;
  const [cursorShareId, sequence] = cursor.split('.');
  return cursorShareId === shareId && Number(sequence) <= lastSequence ? Number(sequence) : 0;
}

export async function pullChanges({ pool }, tokenHash, cursor) {
  const member = await authenticateMember(pool, tokenHash);
  const { shareId, lastSequence } = member;
  const afterSequence = parseCursor(cursor, member);
  // An up-to-date pull, by far the most frequent request, needs no second statement.
  const rows =
    afterSequence === lastSequence
      ? []
      : await selectChangedRecords(pool, {
          shareId,
          afterSequence,
          lastSequence,
          limit: PAGE_SIZE + 1,
        });

  const hasMore = rows.length > PAGE_SIZE;
  const pageRows = rows.slice(0, PAGE_SIZE);
  return {
    changes: pageRows.map(({ sequence, ...change }) => change),
    cursor: formatCursor(shareId, hasMore ? pageRows.at(-1).sequence : lastSequence),
    hasMore,
  };
}

function createRefusals(records, reason) {
  return records.map(({ type, id }) => ({ type, id, reason }));
}

export function pushChanges({ pool, config }, tokenHash, changes) {
  const maxUpdatedAt = new Date(Date.now() + MAX_CLOCK_SKEW_MS).toISOString();
  const validChanges = changes.filter(({ updatedAt }) => updatedAt <= maxUpdatedAt);
  const invalidChanges = changes.filter(({ updatedAt }) => updatedAt > maxUpdatedAt);

  return runShareTransaction(pool, tokenHash, async (client, member) => {
    const excessRecords = await upsertRecords(client, {
      shareId: member.shareId,
      lastSequence: member.lastSequence,
      changes: validChanges,
      maxNewRecordCount: config.MAX_RECORD_COUNT - member.recordCount,
    });
    return {
      refused: [
        ...createRefusals(invalidChanges, 'invalid'),
        ...createRefusals(excessRecords, 'recordLimit'),
      ],
    };
  });
}
