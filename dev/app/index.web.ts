// The dev entry of the browser preview: it hands in a stand-in for each native capability.
import { createClient } from '@vitrine/client';
import { noop } from 'es-toolkit';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import appConfig from '../../app.json';
import { createDeviceOptions } from '../../src/services/deviceOptions';
import { createOrientationMonitor } from '../../src/services/orientationMonitor';
import { createFakeAccelerometer } from '../../test/helpers/fakes/fakeAccelerometer';
import { ID_TOKEN_PARAMETER } from '../testLogins';
import { BrowserDatePicker } from './browser/BrowserDatePicker';
import './browser/coveredScreens.css';
import { createFileStores } from './browser/fileStores';
import { FONT_SCALE_PARAMETER } from './browser/fontScaleParameter';
import { photoEncoder } from './browser/photoEncoder';
import { documentPicker, photoPicker } from './browser/pickers';
import { sharing } from './browser/sharing';
import { simulateFontScale } from './browser/simulateFontScale';
import { createDevBackend } from './createDevBackend';
import { registerDevApp } from './registerDevApp';

const { firebase, mediaStore, ...backend } = createDevBackend(location.host, (app) =>
  initializeAuth(app, { persistence: browserLocalPersistence }),
);
const { disk, ...fileStores } = createFileStores();
const client = createClient({ ...createDeviceOptions(), ...fileStores, firebase, mediaStore });
const accelerometer = createFakeAccelerometer();

window.vitrinePreview = {
  shake: accelerometer.shake,
  billing: backend.billing,
  disk,
  crash: () =>
    client.authStore.setState({ kind: 'failed', error: new Error('Simulated crash') }, true),
};

const url = new URL(location.href);
const fontScale = url.searchParams.get(FONT_SCALE_PARAMETER);
if (fontScale !== null) simulateFontScale(Number(fontScale));

const idToken = url.searchParams.get(ID_TOKEN_PARAMETER);
if (idToken !== null) {
  // Without the parameter, a reload after sign-out stays signed out.
  url.searchParams.delete(ID_TOKEN_PARAMETER);
  const removeParameter = () => history.replaceState(null, '', url);
  void client.signInWithGoogleIdToken(idToken).then(removeParameter);
}

registerDevApp({
  ...backend,
  client,
  appVersion: appConfig.expo.version,
  accelerometer,
  DatePicker: BrowserDatePicker,
  documentPicker,
  haptics: { playFeedback: noop },
  orientationMonitor: createOrientationMonitor(),
  photoEncoder,
  photoPicker,
  sharing,
  systemSettings: { openAppSettings: async () => alert('A phone opens its Settings app here.') },
  systemUi: {
    applyTheme({ isDark, colors }) {
      document.body.style.backgroundColor = colors.background;
      document.body.style.colorScheme = isDark ? 'dark' : 'light';
    },
    hideSplashScreen: noop,
  },
});
