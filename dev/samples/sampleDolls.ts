import { EMPTY_CATALOG_FIELDS, type CatalogDoll } from '@vitrine/domain';
import dollRecords from './dolls.json';
import { createRandomSource } from './randomSource';

/** The sample doll that has a correction in its history. */
export const CORRECTED_DOLL_TITLE = 'The Holiday Angel';

function createStableId(seed: string): string {
  return createRandomSource(seed).getId();
}

export const SAMPLE_PHOTOS = dollRecords.map(({ imageFile }) => ({
  fileName: imageFile,
  key: createStableId(imageFile),
}));

/** The catalog that `seedSampleData` creates. IDs and photo keys are the same in every stack. */
export const SAMPLE_DOLLS: CatalogDoll[] = [
  ...dollRecords.map(({ imageFile, ...fields }) => ({
    ...fields,
    imageKey: createStableId(imageFile),
  })),
  { title: 'Nana’s Dorothy', brand: 'Wrenhollow', type: 'Child doll', year: 1951 },
].map((fields) => ({
  ...EMPTY_CATALOG_FIELDS,
  ...fields,
  id: createStableId(fields.title),
  version: fields.title === CORRECTED_DOLL_TITLE ? 2 : 1,
}));

export function getSampleDoll(title: string): CatalogDoll {
  const doll = SAMPLE_DOLLS.find((sampleDoll) => sampleDoll.title === title);
  if (doll === undefined) throw new RangeError(`No sample doll has the title "${title}".`);
  return doll;
}
