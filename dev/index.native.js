// The entry point of a development build: the phone's own services, except those that need an account.
import Constants from 'expo-constants';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { createAccountFakes, createICloudFake } from './fakes/accountFakes';
import { getDevServerUrl } from './getDevServerUrl';
import { startDevApp } from './startDevApp';

const [metroHostname] = Constants.expoConfig.hostUri.split(':');
const serverUrl = getDevServerUrl(metroHostname);
const deviceServices = createDeviceServices({ ...Constants.expoConfig.extra, serverUrl });
const { server, icloud } = deviceServices.sharingProviders;
const services = {
  ...deviceServices,
  ...createAccountFakes(deviceServices.settingsStorage),
  sharingProviders: { server, icloud: icloud && createICloudFake() },
};

startDevApp(services, serverUrl);
