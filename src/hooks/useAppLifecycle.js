import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { appBackgrounded, appForegrounded, appOpened } from '../state/actions';
import { connectivityChanged, todayChanged } from '../state/slices/appSlice';
import { getMillisecondsUntilMidnight, getToday } from '../utils/dates';
import { useServices } from './useServices';

/** Turns midnight, foreground, background and connectivity changes into store actions. */
export function useAppLifecycle() {
  const dispatch = useDispatch();
  const { network } = useServices();

  useEffect(() => {
    let midnightTimer;
    // Timers pause in the background and the time zone can change, so foreground restarts this.
    function trackToday() {
      clearTimeout(midnightTimer);
      dispatch(todayChanged(getToday()));
      midnightTimer = setTimeout(trackToday, getMillisecondsUntilMidnight());
    }

    trackToday();
    dispatch(appOpened());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') dispatch(appBackgrounded());
      if (appState !== 'active') return;
      trackToday();
      dispatch(appForegrounded());
    });
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [dispatch]);

  useEffect(
    () => network.addListener((isOnline) => dispatch(connectivityChanged(isOnline))),
    [dispatch, network],
  );
}
