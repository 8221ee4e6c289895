import { Mutex } from 'async-mutex';
import { logError } from '../../utils/logError';
import { selectAppStatus } from '../slices/appSlice';

/**
 * Returns a thunk creator that runs `thunk` one at a time for each store. All dispatches during a
 * run share the next run, so each resolves after a run that started later than it did. A failure
 * is logged under `operation` and never rejects.
 */
export function createCoalescingThunk(operation, thunk) {
  const queuesByServices = new WeakMap();

  return () => (dispatch, getState, services) => {
    if (!queuesByServices.has(services)) queuesByServices.set(services, { mutex: new Mutex() });
    const queue = queuesByServices.get(services);

    queue.nextRun ??= queue.mutex
      .runExclusive(async () => {
        queue.nextRun = null;
        // The store is empty until the data loads, which would clear what the phone shows.
        if (selectAppStatus(getState()) === 'ready') await dispatch(thunk);
      })
      .catch((error) => logError(operation, error));
    return queue.nextRun;
  };
}
