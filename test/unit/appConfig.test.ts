import { execFileSync } from 'node:child_process';

// Introspection runs the config plugins and returns the Info.plist and AndroidManifest.xml they write.
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1' } },
  ),
);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;
const mainActivity = application.activity.find(({ $ }) => $['android:name'] === '.MainActivity');

function listAndroidPermissions({ isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

describe('iOS', () => {
  test.each([
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSMotionUsageDescription',
  ])('%s gives the reason in the words of this app', (key) => {
    expect(infoPlist[key]).toMatch(/^Vitrine .*doll/);
  });

  test('the microphone is not requested', () => {
    expect(infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  test('both landscape orientations are allowed, for Coverflow', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual(
      expect.arrayContaining([
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ]),
    );
  });

  test('the OAuth redirect scheme is registered', () => {
    const schemes = infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
    expect(schemes).toContain(config.ios.bundleIdentifier);
  });

  test('the interface style is not fixed, so that Midnight gets a dark keyboard', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

describe('Android', () => {
  test('the accelerometer may sample faster than 5 Hz', () => {
    expect(listAndroidPermissions({ isBlocked: false })).toContain('HIGH_SAMPLING_RATE_SENSORS');
  });

  test.each(['RECORD_AUDIO', 'ACTIVITY_RECOGNITION', 'SYSTEM_ALERT_WINDOW'])(
    'the unused permission %s is removed',
    (permission) => {
      expect(listAndroidPermissions({ isBlocked: true })).toContain(permission);
    },
  );

  test('the OAuth redirect scheme opens the main activity', () => {
    const schemes = mainActivity['intent-filter']
      .flatMap((filter) => filter.data ?? [])
      .map(({ $ }) => $['android:scheme']);
    expect(schemes).toContain(config.android.package);
  });

  test('the orientation is not locked', () => {
    expect(mainActivity.$['android:screenOrientation']).toBe('unspecified');
  });

  test('a rotation does not restart the activity', () => {
    expect(mainActivity.$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['orientation', 'screenSize']),
    );
  });

  test('the keyboard resizes the window', () => {
    expect(mainActivity.$['android:windowSoftInputMode']).toBe('adjustResize');
  });

  test('the back button reaches BackHandler, which closes sheets and guards forms', () => {
    expect(application.$['android:enableOnBackInvokedCallback']).toBe('false');
  });

  test('local data is left out of device backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });
});
