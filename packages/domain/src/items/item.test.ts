import { buildItem } from '../../../../test/helpers/builders';
import { getCoverImageKey } from './item';

test('a personal cover takes priority over the catalog photo', () => {
  const item = buildItem({ imageKey: 'catalog', photoKeys: ['mine'], coverPhotoKey: 'mine' });

  expect(getCoverImageKey(item)).toBe('mine');
});

test('a cover whose photo was removed gives way to the catalog photo', () => {
  const item = buildItem({ imageKey: 'catalog', photoKeys: [], coverPhotoKey: 'mine' });

  expect(getCoverImageKey(item)).toBe('catalog');
});
