import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import AppProviders from './AppProviders';
import { createStore } from './state/store';
import { runBackgroundSync } from './sync/runBackgroundSync';

const routeContext = require.context('../app');

/** Starts the app on `services`, with an optional `overlay` above it. Returns the store. */
export function registerApp(services, overlay = null) {
  const store = createStore(services);
  SplashScreen.preventAutoHideAsync();

  // The system can start these without any UI, so they are registered before React is.
  services.widgets.registerTaskHandler();
  services.backgroundTask.define(() => runBackgroundSync(store));

  registerRootComponent(function App() {
    return (
      <AppProviders services={services} store={store}>
        <ExpoRoot context={routeContext} />
        {overlay}
      </AppProviders>
    );
  });
  return store;
}
