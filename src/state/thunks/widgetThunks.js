import { getToday } from '../../utils/dates';
import { buildWidgetSnapshot } from '../../widgets/buildWidgetSnapshot';
import { selectUpcomingEntries } from '../selectors/upcomingSelectors';
import { selectLanguage } from '../slices/appSlice';
import { createCoalescingThunk } from './createCoalescingThunk';

/** Resolves once the widgets' snapshot matches the store. Never rejects. */
export const refreshWidgets = createCoalescingThunk(
  'Refreshing widgets',
  (_, getState, { widgets }) => {
    // The store's `today` is not updated while the app is in the background.
    const entries = selectUpcomingEntries(getState(), getToday());
    return widgets.setSnapshot(buildWidgetSnapshot(entries, selectLanguage(getState())));
  },
);
