import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';
import iCloudModule from '../../modules/icloud-sharing';
import billingModule from '../../modules/store-billing';
import { createBundledAdsService } from './ads/bundledAdsService';
import { createBackgroundTask } from './backgroundTask';
import { createPortableServices } from './createPortableServices';
import DateTimePicker from './dateTimePicker/DateTimePicker';
import { createCalendarClient } from './google/calendarClient';
import { createGoogleAuth } from './google/googleAuth';
import { createPhotoStore } from './photos/photoStore';
import { createStorePurchaseService } from './purchases/storePurchaseService';
import { createNotificationReminders } from './reminders/notificationReminders';
import { secureStorage } from './secureStorage';
import { createICloudSharingService } from './sharing/icloudSharingService';
import { createServerSharingService } from './sharing/serverSharingService';
import { createTextRecognizer } from './textRecognizer';
import { createWidgets } from './widgets/widgets';

/** Builds the phone's implementation of every service. `config` defaults to the app config's. */
export function createDeviceServices(config = Constants.expoConfig.extra) {
  const portableServices = createPortableServices();
  const sharingOptions = { secureStorage, createId: portableServices.createId };

  return {
    ...portableServices,
    secureStorage,
    DateTimePicker,
    openSystemSettings: Linking.openSettings,
    shareText: (message) => Share.share({ message }),
    photoStore: createPhotoStore(),
    textRecognizer: createTextRecognizer(),
    reminders: createNotificationReminders(),
    widgets: createWidgets(),
    backgroundTask: createBackgroundTask(),
    // A provider is null where it can't work: no server address in this build, or not iOS.
    sharingProviders: {
      server: config.serverUrl
        ? createServerSharingService({ ...sharingOptions, baseUrl: config.serverUrl })
        : null,
      icloud:
        iCloudModule &&
        createICloudSharingService({ ...sharingOptions, nativeModule: iCloudModule }),
    },
    googleAuth: createGoogleAuth({ secureStorage, clientIds: config.googleClientIds }),
    calendarClient: createCalendarClient(),
    ads: createBundledAdsService(),
    purchases: createStorePurchaseService(billingModule, { productId: config.removeAdsProductId }),
  };
}
