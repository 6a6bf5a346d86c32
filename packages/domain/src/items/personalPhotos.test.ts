import { buildItem, createTestId } from '../../../../test/helpers/builders';
import { getValuesWithoutPhoto, getValuesWithPhoto } from './personalPhotos';

test('the first photo of a doll without a picture becomes its cover', () => {
  expect(getValuesWithPhoto(buildItem(), 'a')).toEqual({ photoKeys: ['a'], coverPhotoKey: 'a' });
});

test('a photo does not replace the catalog photo as the cover', () => {
  const item = buildItem({ imageKey: createTestId() });

  expect(getValuesWithPhoto(item, 'a')).toEqual({ photoKeys: ['a'] });
});

test('adding a photo again changes nothing', () => {
  expect(getValuesWithPhoto(buildItem({ photoKeys: ['a'] }), 'a')).toEqual({});
});

test('removing the cover photo clears the cover', () => {
  const item = buildItem({ photoKeys: ['a', 'b'], coverPhotoKey: 'a' });

  expect(getValuesWithoutPhoto(item, 'a')).toEqual({ photoKeys: ['b'], coverPhotoKey: null });
});
