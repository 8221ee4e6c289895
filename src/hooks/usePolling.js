import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';

const POLL_INTERVAL_MS = 4000;

/** Dispatches `createAction()` on focus, then every few seconds while the screen is visible. */
export function usePolling(createAction, isEnabled = true) {
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      function poll() {
        if (AppState.currentState !== 'background') dispatch(createAction());
      }
      poll();
      const timer = setInterval(poll, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [createAction, dispatch, isEnabled]),
  );
}
