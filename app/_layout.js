export { default } from '../src/navigation/RootLayout';
export { default as ErrorBoundary } from '../src/screens/error/CrashScreen';

// A screen that a link opens gets the tabs beneath it, so that Back leads to Calendar.
export const unstable_settings = { anchor: '(tabs)' };
