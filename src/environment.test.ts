import { parseVariables } from '@vitrine/client';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { environmentSchema } from './environment';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'android-client',
  EXPO_PUBLIC_MEDIA_FILES_URL: 'https://photos.example.com',
  EXPO_PUBLIC_WEBSITE_URL: 'https://example.com',
};

test('a complete environment is accepted', () => {
  expect(parseVariables(environmentSchema, VARIABLES)).toEqual(VARIABLES);
});

test('the error names each unset or blank variable', () => {
  const variables = {
    ...VARIABLES,
    EXPO_PUBLIC_FIREBASE_API_KEY: undefined,
    EXPO_PUBLIC_WEBSITE_URL: ' ',
  };
  expect(() => parseVariables(environmentSchema, variables)).toThrow(
    'EXPO_PUBLIC_FIREBASE_API_KEY is missing; EXPO_PUBLIC_WEBSITE_URL is missing.',
  );
});

test('a cleartext URL, which both platforms block in a release, is refused', () => {
  const variables = { ...VARIABLES, EXPO_PUBLIC_MEDIA_FILES_URL: 'http://photos.example.com' };
  expect(() => parseVariables(environmentSchema, variables)).toThrow(
    'MEDIA_FILES_URL must be an https URL',
  );
});

test('.env.example lists every variable', () => {
  const example = parseEnv(readFileSync('.env.example', 'utf8'));
  expect(Object.keys(example).sort()).toEqual(Object.keys(environmentSchema.shape).sort());
});
