// The entry point of the browser preview.
import '@expo/metro-runtime';
import { createBrowserServices } from './browser/createBrowserServices';
import { getDevServerUrl } from './getDevServerUrl';
import { startDevApp } from './startDevApp';

const serverUrl = getDevServerUrl(location.hostname);
startDevApp(createBrowserServices(serverUrl), serverUrl);
