// The entry point of a development build: the phone's own services, except those that need an account.
import Constants from 'expo-constants';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { createAccountFakes, createICloudFake } from './fakes/accountFakes';
import { getDevServerUrl } from './getDevServerUrl';
import { startDevApp } from './startDevApp';

const [metroHostname] = Constants.expoConfig.hostUri.split(':');
const services = createDeviceServices({
  ...Constants.expoConfig.extra,
  serverUrl: getDevServerUrl(metroHostname),
});
const { server, icloud } = services.sharingProviders;

startDevApp({
  ...services,
  ...createAccountFakes(services.secureStorage),
  sharingProviders: { server, icloud: icloud && createICloudFake() },
});
