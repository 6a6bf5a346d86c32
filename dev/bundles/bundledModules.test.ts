import { findDevModules } from './bundledModules';

test.each([
  ['/dev/testLogins.ts', 'dev/testLogins.ts'],
  ['../../../test/helpers/builders.ts', 'test/helpers/builders.ts'],
  ['../../bench/index.ts', 'bench/index.ts'],
  ['/src/store/browseStore.test.ts', 'src/store/browseStore.test.ts'],
])('%s must not ship', (source, expectedPath) => {
  expect(findDevModules([source])).toEqual([expectedPath]);
});

test.each(['/src/services/device.ts', '../../node_modules/react-router/dist/dev/index.js'])(
  '%s can ship',
  (source) => {
    expect(findDevModules([source])).toEqual([]);
  },
);
