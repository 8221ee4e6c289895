import { refreshWidgets } from '../thunks/widgetThunks';
import { isRefreshTrigger } from './isRefreshTrigger';

export function startWidgetListeners(startListening) {
  startListening({
    matcher: isRefreshTrigger,
    effect: (_, { dispatch }) => dispatch(refreshWidgets()),
  });
}
