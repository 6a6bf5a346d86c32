import { without } from 'es-toolkit';
import { getCoverImageKey, type EditableFields, type Item } from './item';

type PhotoValues = Partial<Pick<EditableFields, 'photoKeys' | 'coverPhotoKey'>>;

/** The first photo of a doll that has no picture at all also becomes its cover. */
export function getValuesWithPhoto(item: Item, photoKey: string): PhotoValues {
  if (item.photoKeys.includes(photoKey)) return {};
  const photoKeys = [...item.photoKeys, photoKey];
  return getCoverImageKey(item) !== null ? { photoKeys } : { photoKeys, coverPhotoKey: photoKey };
}

export function getValuesWithoutPhoto(item: Item, photoKey: string): PhotoValues {
  const photoKeys = without(item.photoKeys, photoKey);
  return item.coverPhotoKey === photoKey ? { photoKeys, coverPhotoKey: null } : { photoKeys };
}
