import { EMPTY_CHANGES, writeChanges } from '../../database/records';
import { runTransaction } from '../../database/runTransaction';
import { changesCommitted } from '../actions';

/**
 * The one way to change stored records: writes the change set that `buildChanges(state)` returns
 * in one transaction, then applies it to the store. `buildChanges` runs once the earlier writes
 * have finished, so `state` matches SQLite. Resolves with the change set.
 */
export const commitChanges =
  (buildChanges) =>
  (dispatch, getState, { database }) =>
    database.runExclusive(async (connection) => {
      const changes = { ...EMPTY_CHANGES, ...buildChanges(getState()) };
      await runTransaction(connection, () => writeChanges(connection, changes));
      dispatch(changesCommitted(changes));
      return changes;
    });
