import { createClient, type ClientOptions } from '@vitrine/client';
import { Linking } from 'react-native';
import appConfig from '../../app.json';
import { accelerometer } from './accelerometer';
import { DatePicker } from './DatePicker';
import { createDeviceOptions } from './deviceOptions';
import { documentPicker } from './documentPicker';
import { haptics } from './haptics';
import { createOrientationMonitor } from './orientationMonitor';
import { photoEncoder } from './photoEncoder';
import { photoFileStore } from './photoFileStore';
import { photoPicker } from './photoPicker';
import { sharing } from './sharing';
import { createSystemUi } from './systemUi';
import type { Services } from './types';
import { userFileStore } from './userFileStore';

/** What differs between a release and a development stack. */
export type Backend = Pick<ClientOptions, 'firebase' | 'mediaStore'> &
  Pick<Services, 'idTokenSource' | 'billing' | 'websiteUrl'>;

/** Joins `backend` with the phone's own adapters. */
export function createNativeServices({ firebase, mediaStore, ...backend }: Backend): Services {
  return {
    ...backend,
    client: createClient({
      ...createDeviceOptions(),
      firebase,
      mediaStore,
      userFileStore,
      photoFileStore,
    }),
    appVersion: appConfig.expo.version,
    accelerometer,
    DatePicker,
    documentPicker,
    haptics,
    orientationMonitor: createOrientationMonitor(),
    photoEncoder,
    photoPicker,
    sharing,
    systemSettings: { openAppSettings: () => Linking.openSettings() },
    systemUi: createSystemUi(),
  };
}
