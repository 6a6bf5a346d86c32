import type { ItemStatus } from '../../items/item';
import { MAX_SHORT_TEXT_LENGTH } from '../../limits';
import { isBlankCell } from '../file/sheet';
import { analyzeDateOrder, type DateOrder } from '../rows/cellDates';
import { listColumnValues, type ImportTable } from './importTable';
import type { ImportTarget } from './importTargets';

/** The user's answers on the "Match columns" step. */
export interface ImportSettings {
  /** By column index. */
  targets: ImportTarget[];
  /** Applies to rows without a brand; empty for none. */
  defaultBrand: string;
  /** Applies to rows without a status. */
  defaultStatus: ItemStatus;
  /** Applies where the dates themselves do not show the order. */
  dateOrder: DateOrder | null;
}

export function createImportSettings(table: ImportTable): ImportSettings {
  return {
    targets: table.suggestedTargets,
    defaultBrand: '',
    defaultStatus: 'owned',
    dateOrder: null,
  };
}

/** What `targets` leaves open about a table. */
export interface MappingGaps {
  hasTitle: boolean;
  /** `manufacturer` means that this column stands in for a missing brand column. */
  brandSource: 'column' | 'manufacturer' | 'none';
  rowWithoutBrandCount: number;
  /** A date such as "03/04/2021", if the other dates do not settle its order. */
  ambiguousDate: string | null;
}

export function listDateValues(table: ImportTable, targets: ImportTarget[]): string[] {
  return (['purchaseDate', 'addedAt'] as const).flatMap((target) =>
    listColumnValues(table, targets.indexOf(target)),
  );
}

export function findBrandSource(
  table: ImportTable,
  targets: ImportTarget[],
): MappingGaps['brandSource'] {
  const hasValues = (target: ImportTarget) =>
    table.columns.some(({ index, sampleValue }) => targets[index] === target && sampleValue);
  if (hasValues('brand')) return 'column';
  return hasValues('manufacturer') ? 'manufacturer' : 'none';
}

export function findMappingGaps(table: ImportTable, targets: ImportTarget[]): MappingGaps {
  const titleIndex = targets.indexOf('title');
  const brandIndex = targets.indexOf('brand');
  return {
    hasTitle: titleIndex >= 0,
    brandSource: findBrandSource(table, targets),
    rowWithoutBrandCount: table.rows.filter(
      ({ cells }) => !isBlankCell(cells[titleIndex]) && isBlankCell(cells[brandIndex]),
    ).length,
    ambiguousDate: analyzeDateOrder(listDateValues(table, targets)).ambiguousDate,
  };
}

export type MappingErrors = Partial<Record<'title' | 'brand' | 'dateOrder', string>>;

/** Returns a message for each question that must be answered before the rows can be read. */
export function findMappingErrors(gaps: MappingGaps, settings: ImportSettings): MappingErrors {
  const errors: MappingErrors = {};
  const brand = settings.defaultBrand.trim();
  if (!gaps.hasTitle) {
    errors.title = 'No column goes into Title. Choose the one that holds the dolls’ names.';
  }
  if (gaps.brandSource === 'none' && brand === '') {
    errors.brand = 'This file has no brand column. Enter one brand for all of its dolls.';
  }
  if (brand.length > MAX_SHORT_TEXT_LENGTH) {
    errors.brand = `Use at most ${MAX_SHORT_TEXT_LENGTH} characters.`;
  }
  if (gaps.ambiguousDate !== null && settings.dateOrder === null) {
    errors.dateOrder = `Choose whether the day or the month comes first in dates like ${gaps.ambiguousDate}.`;
  }
  return errors;
}
