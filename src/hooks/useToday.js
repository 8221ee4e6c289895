import { useSelector } from 'react-redux';
import { selectToday } from '../state/slices/appSlice';

/** Returns today's `YYYY-MM-DD`, which changes at midnight and on foreground. */
export function useToday() {
  return useSelector(selectToday);
}
