import { randomUUID } from 'node:crypto';
import { createAccountFakes } from '../../dev/fakes/accountFakes';
import { createFakeAdsService } from '../../dev/fakes/fakeAdsService';
import { createFakeBackgroundTask } from '../../dev/fakes/fakeBackgroundTask';
import { createFakeReminders } from '../../dev/fakes/fakeReminders';
import { createFakeSharingBackend } from '../../dev/fakes/fakeSharingService';
import { createFakeSystem } from '../../dev/fakes/fakeSystem';
import { createFakeWidgets } from '../../dev/fakes/fakeWidgets';
import { createMemoryStorage } from './createMemoryStorage';
import { createSqlConnection } from './createSqlConnection';
import FakeDateTimePicker from './FakeDateTimePicker';
import { createFakePhotoStore } from './fakePhotoStore';
import { createFakeTextRecognizer } from './fakeTextRecognizer';

function createFakeNetwork() {
  const listeners = new Set();
  let isOnline = true;
  return {
    addListener(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

/** One phone: real SQL, and a fake for every other service. Reusing it simulates a restart. */
export async function createTestServices(overrides) {
  const connection = await createSqlConnection();
  return {
    ...createAccountFakes(createMemoryStorage()),
    ...createFakeSystem(),
    connection,
    openDatabase: async () => connection,
    settingsStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    createId: randomUUID,
    copyText: jest.fn(async () => true),
    network: createFakeNetwork(),
    DateTimePicker: FakeDateTimePicker,
    photoStore: createFakePhotoStore(),
    textRecognizer: createFakeTextRecognizer(),
    reminders: createFakeReminders(),
    widgets: createFakeWidgets(),
    backgroundTask: createFakeBackgroundTask(),
    sharingProviders: { server: createFakeSharingBackend().createDevice(), icloud: null },
    ads: createFakeAdsService(),
    ...overrides,
  };
}
