import { useSelector } from 'react-redux';
import { getPackingProgress } from '../domain/supplies';
import { selectEventChild } from '../state/selectors/eventSelectors';
import { selectSupplies } from '../state/selectors/supplySelectors';
import { useTheme } from './useTheme';

/** Returns what is shown with `event`. A tick re-renders only the callers for that event. */
export function useEventDetails(event) {
  const { getChildColors } = useTheme();
  const child = useSelector((state) => selectEventChild(state, event));
  const supplies = useSelector((state) => selectSupplies(state, event.id));
  return {
    child,
    childColors: getChildColors(child?.color),
    supplies,
    progress: getPackingProgress(supplies),
  };
}
