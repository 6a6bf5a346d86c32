// The dev entry of a phone: the real native adapters, with the emulators and test logins.
import Constants from 'expo-constants';
import { createNativeServices } from '../../src/services/createNativeServices';
import { initializePersistentAuth } from '../../src/services/persistentAuth';
import { createDevBackend } from './createDevBackend';
import { registerDevApp } from './registerDevApp';

const hostUri = Constants.expoConfig?.hostUri;
if (hostUri === undefined)
  throw new Error('expoConfig.hostUri is unset: load this entry from Metro.');

registerDevApp(createNativeServices(createDevBackend(hostUri, initializePersistentAuth)));
