import { EMPTY_CHANGES, writeChanges } from '../../database/records';
import { runTransaction } from '../../database/runTransaction';
import { queueChanges } from '../../sync/outbox';
import { changesCommitted } from '../actions';
import { outboxChanged, selectShareId } from '../slices/sharingSlice';

/**
 * The one way to edit stored records: writes the change set that `buildChanges(state)` returns,
 * and the outbox rows for what it shares, in one transaction, then applies it to the store.
 * `buildChanges` runs once the earlier writes have finished, so `state` matches SQLite. Resolves
 * with the change set.
 */
export const commitChanges =
  (buildChanges) =>
  (dispatch, getState, { database, createId }) =>
    database.runExclusive(async (connection) => {
      const state = getState();
      const changes = { ...EMPTY_CHANGES, ...buildChanges(state) };
      const outboxCounts = await runTransaction(connection, async () => {
        await writeChanges(connection, changes);
        return selectShareId(state) && queueChanges(connection, state, changes, createId);
      });
      dispatch(changesCommitted(changes));
      if (outboxCounts) dispatch(outboxChanged(outboxCounts));
      return changes;
    });
