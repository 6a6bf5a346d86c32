import type { CatalogFields } from '../catalog/catalogDoll';

/** The only fields that leave the app when a doll is shared. */
export type SharedDoll = Pick<CatalogFields, 'title' | 'brand' | 'year'>;

/** Returns "(brand, year)", or "(brand)" when the year is empty. */
export function formatShareByline({ brand, year }: SharedDoll): string {
  return year === null ? `(${brand})` : `(${brand}, ${year})`;
}

export function formatShareText(doll: SharedDoll): string {
  return `${doll.title} ${formatShareByline(doll)}`;
}
