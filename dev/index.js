// The entry point of the browser preview.
import '@expo/metro-runtime';
import { createBrowserServices } from './browser/createBrowserServices';
import { startDevApp } from './startDevApp';

startDevApp(createBrowserServices());
