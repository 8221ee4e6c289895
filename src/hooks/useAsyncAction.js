import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { reportError } from '../state/thunks/reportError';

/**
 * Returns `[runAction, isRunning]`. `runAction` ignores calls while `action` is running, so a
 * double tap acts once, and reports a failure in the snackbar.
 *
 * @param {{ isFinal?: boolean, errorMessage?: string }} [options] With `isFinal`, calls stay
 *   ignored after a success, for an action that closes its screen.
 */
export function useAsyncAction(action, { isFinal = false, errorMessage } = {}) {
  const dispatch = useDispatch();
  const isLockedRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function setLocked(isLocked) {
    isLockedRef.current = isLocked;
    setIsRunning(isLocked);
  }

  async function runAction(...parameters) {
    if (isLockedRef.current) return;
    setLocked(true);
    try {
      await action(...parameters);
      setLocked(isFinal);
    } catch (error) {
      dispatch(reportError(error, errorMessage));
      setLocked(false);
    }
  }

  return [runAction, isRunning];
}
