import { registerApp } from '../src/registerApp';
import { createDevConsole } from './createDevConsole';
import DevPanel from './panel/DevPanel';

/** Starts the app with the dev panel, and exposes `mottaDev`. */
export function startDevApp(services, serverUrl) {
  performance.mark('app-start');
  const store = registerApp(services, <DevPanel serverUrl={serverUrl} />);
  globalThis.mottaDev = createDevConsole(store, services);
}
