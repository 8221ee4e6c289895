import { loadData } from '../state/thunks/loadData';
import { refreshReminders } from '../state/thunks/reminderThunks';
import { refreshWidgets } from '../state/thunks/widgetThunks';
import { syncNow } from './syncNow';

/** The background task. The system can suspend the app once it resolves, so it awaits everything. */
export async function runBackgroundSync({ dispatch }) {
  await dispatch(loadData());
  await dispatch(syncNow());
  await Promise.all([dispatch(refreshReminders()), dispatch(refreshWidgets())]);
}
