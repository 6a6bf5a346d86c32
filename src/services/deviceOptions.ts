import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import type { AppStateMonitor, DeviceLocale, NetworkMonitor } from '@vitrine/client';
import { DEFAULT_CURRENCY_CODE } from '@vitrine/domain';
import { getRandomBytes } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

function createNetworkMonitor(): NetworkMonitor {
  // The reachability probe calls a Google host. The client detects a dead connection by timeout.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

const appStateMonitor: AppStateMonitor = {
  subscribe(listener) {
    let isInBackground = false;
    // On iOS, a system dialog passes through "inactive" and back without leaving the foreground.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'inactive' || isInBackground === (state === 'background')) return;
      isInBackground = !isInBackground;
      listener(!isInBackground);
    });
    return () => subscription.remove();
  },
};

function readLocale(): DeviceLocale {
  const [{ languageTag, currencyCode, decimalSeparator }] = getLocales();
  return {
    languageTag,
    currencyCode: currencyCode ?? DEFAULT_CURRENCY_CODE,
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
  };
}

/** Creates the `ClientOptions` that come from the device, apart from its file system. */
export function createDeviceOptions() {
  return {
    keyValueStore: AsyncStorage,
    networkMonitor: createNetworkMonitor(),
    appStateMonitor,
    locale: readLocale(),
    getRandomBytes,
    supportsOfflineMode: true,
  };
}
