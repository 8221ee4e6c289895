import { createBundledAdsService } from '../../src/services/ads/bundledAdsService';
import { createPortableServices } from '../../src/services/createPortableServices';
import { createServerSharingService } from '../../src/services/sharing/serverSharingService';
import { createAccountFakes, createICloudFake } from '../fakes/accountFakes';
import { createFakeBackgroundTask } from '../fakes/fakeBackgroundTask';
import { createFakeReminders } from '../fakes/fakeReminders';
import { createFakeSystem } from '../fakes/fakeSystem';
import { createFakeWidgets } from '../fakes/fakeWidgets';
import { createBrowserTextRecognizer } from '../ocr/browserTextRecognizer';
import BrowserDateTimePicker from './BrowserDateTimePicker';
import { createBrowserPhotoStore } from './browserPhotoStore';

function createPrefixedStorage(prefix) {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
  };
}

export function createBrowserServices(serverUrl) {
  const portableServices = createPortableServices();
  const secureStorage = createPrefixedStorage('secure.');
  const server = createServerSharingService({
    baseUrl: serverUrl,
    secureStorage,
    createId: portableServices.createId,
  });

  return {
    ...portableServices,
    ...createAccountFakes(createPrefixedStorage('account.')),
    ...createFakeSystem(),
    secureStorage,
    DateTimePicker: BrowserDateTimePicker,
    photoStore: createBrowserPhotoStore(),
    textRecognizer: createBrowserTextRecognizer(),
    reminders: createFakeReminders(),
    widgets: createFakeWidgets(),
    backgroundTask: createFakeBackgroundTask(),
    sharingProviders: { server, icloud: createICloudFake() },
    ads: createBundledAdsService(),
  };
}
