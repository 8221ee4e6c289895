import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

/** The services whose libraries need no phone, which every entry point shares. */
export function createPortableServices() {
  // NetInfo would otherwise poll a Google address on iOS. A failed request signals offline instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    openDatabase: () => openDatabaseAsync('motta.db'),
    settingsStorage: AsyncStorage,
    createId: randomUUID,
    copyText: Clipboard.setStringAsync,
    network: {
      /** Calls `listener(isOnline)` now and on every change. Returns the unsubscribe function. */
      addListener: (listener) =>
        NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    },
  };
}
