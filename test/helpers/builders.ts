import {
  CATALOG_FIELD_NAMES,
  createItem,
  EMPTY_CATALOG_FIELDS,
  encodeRandomId,
  RANDOM_ID_BYTE_COUNT,
  type CatalogDoll,
  type CatalogFields,
  type Item,
} from '@vitrine/domain';
import { omit, pick } from 'es-toolkit';
import { randomBytes } from 'node:crypto';

export function createTestId(): string {
  return encodeRandomId(randomBytes(RANDOM_ID_BYTE_COUNT));
}

export function buildCatalogFields(overrides: Partial<CatalogFields> = {}): CatalogFields {
  return { ...EMPTY_CATALOG_FIELDS, title: 'Apple Girl', brand: 'Pipwillow', ...overrides };
}

export function buildDoll(overrides: Partial<CatalogDoll> = {}): CatalogDoll {
  return { ...buildCatalogFields(), id: createTestId(), version: 1, ...overrides };
}

/** Builds an owned item. `overrides` takes catalog and personal fields side by side. */
export function buildItem(overrides: Partial<CatalogFields & Item> = {}): Item {
  const doll = buildDoll(pick(overrides, CATALOG_FIELD_NAMES));
  const item = createItem(doll, 'owned', Date.UTC(2024, 0, 1));
  return { ...item, ...omit(overrides, CATALOG_FIELD_NAMES) };
}
