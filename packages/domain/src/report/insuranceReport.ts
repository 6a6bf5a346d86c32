import { compact } from 'es-toolkit';
import { createCountFigure } from '../browsing/collectionCounts';
import type { ValueFormatters } from '../fields';
import { CONDITION_LABELS, getPersonalCoverKey, type Item } from '../items/item';
import { formatFilterLabel } from '../query/filterLabel';
import type { ItemQuery } from '../query/itemQuery';
import { computeTotals, isItemOwned } from '../statistics/totals';
import { convertToCalendarDate } from '../values/calendarDate';
import { formatCount } from '../values/text';

export interface ReportAmount {
  /** The amount of all pieces. */
  total: string;
  /** The amount per piece, when there are several. */
  unitAmount: string | null;
}

/** One doll. Every string is plain text. */
export interface ReportRow {
  rowNumber: number;
  photo: { key: string; isFromCatalog: boolean } | null;
  title: string;
  identityLines: string[];
  condition: string | null;
  storageLocation: string | null;
  quantity: number;
  cost: ReportAmount | null;
  purchaseDate: string | null;
  value: ReportAmount | null;
}

export interface ReportSummary {
  /** Says which dolls the report covers. */
  scope: string;
  figures: Record<
    'dolls' | 'pieces' | 'totalCost' | 'totalValue',
    { label: string; value: string }
  >;
  /** Says how many dolls the total value leaves out. */
  valueNote: string;
}

export interface InsuranceReport extends ReportSummary {
  /** The document title, which is also the name of the PDF file. */
  title: string;
  date: string;
  ownerName: string | null;
  currencyCode: string;
  rows: ReportRow[];
}

type ReportQuery = Pick<ItemQuery, 'searchText' | 'filters'>;

/** The owner's photo shows their own doll, so it takes priority over the shared catalog photo. */
function selectPhoto(item: Item): ReportRow['photo'] {
  const { photoKeys, catalogDoll } = item;
  const personalKey = getPersonalCoverKey(item) ?? photoKeys[0];
  if (personalKey !== undefined) return { key: personalKey, isFromCatalog: false };
  return catalogDoll.imageKey === null ? null : { key: catalogDoll.imageKey, isFromCatalog: true };
}

function listIdentityLines({ catalogDoll: doll }: Item): string[] {
  const lines = [
    [doll.brand, doll.line, doll.year],
    [doll.type, doll.edition, doll.stockNumber && `Stock no. ${doll.stockNumber}`],
    [doll.manufacturer, doll.country],
  ];
  return compact(lines.map((parts) => compact(parts).join(' · ')));
}

function createRow(item: Item, index: number, formatters: ValueFormatters): ReportRow {
  const { formatMoney, formatDate } = formatters;
  const { quantity } = item;
  function createAmount(cents: number | null): ReportAmount | null {
    if (cents === null) return null;
    return {
      total: formatMoney(cents * quantity),
      unitAmount: quantity > 1 ? formatMoney(cents) : null,
    };
  }
  return {
    rowNumber: index + 1,
    photo: selectPhoto(item),
    title: item.catalogDoll.title,
    identityLines: listIdentityLines(item),
    condition: item.condition && CONDITION_LABELS[item.condition],
    storageLocation: item.storageLocation,
    quantity,
    cost: createAmount(item.purchasePriceCents),
    purchaseDate: item.purchaseDate && formatDate(item.purchaseDate),
    value: createAmount(item.currentValueCents),
  };
}

function describeScope({ searchText, filters }: ReportQuery, formatters: ValueFormatters): string {
  const conditions = filters.map((filter) => formatFilterLabel(filter, formatters));
  if (searchText.trim() !== '') conditions.unshift(`Search “${searchText.trim()}”`);
  if (conditions.length === 0) return 'The whole collection';
  return `Part of the collection. ${conditions.join('; ')}`;
}

function describeUnvaluedDolls(dollCount: number): string {
  if (dollCount === 0) return 'Every doll has a value.';
  return `The total value leaves out ${formatCount(dollCount, 'doll')} without a value.`;
}

/** Summarizes `items`, which are the result of `query`. */
export function createReportSummary(
  items: readonly Item[],
  query: ReportQuery,
  formatters: ValueFormatters,
): ReportSummary {
  const totals = computeTotals(items);
  return {
    scope: describeScope(query, formatters),
    figures: {
      dolls: createCountFigure(totals.dollCount, 'Doll'),
      pieces: createCountFigure(totals.pieceCount, 'Piece'),
      totalCost: { label: 'Total cost', value: formatters.formatMoney(totals.totalCostCents) },
      totalValue: { label: 'Total value', value: formatters.formatMoney(totals.totalValueCents) },
    },
    valueNote: describeUnvaluedDolls(totals.unvaluedDollCount),
  };
}

/** Lists the distinct photos of a report of `items`. */
export function listReportPhotoKeys(items: readonly Item[]): string[] {
  return [...new Set(compact(items.map((item) => selectPhoto(item)?.key)))];
}

export interface InsuranceReportOptions {
  query: ReportQuery;
  formatters: ValueFormatters;
  ownerName: string | null;
  currencyCode: string;
  now: number;
}

/** Creates the report of the owned ones of `items`, in their order. */
export function createInsuranceReport(
  items: readonly Item[],
  { query, formatters, ownerName, currencyCode, now }: InsuranceReportOptions,
): InsuranceReport {
  const calendarDate = convertToCalendarDate(now);
  return {
    ...createReportSummary(items, query, formatters),
    title: `Vitrine insurance report ${calendarDate}`,
    date: formatters.formatDate(calendarDate),
    ownerName,
    currencyCode,
    rows: items.filter(isItemOwned).map((item, index) => createRow(item, index, formatters)),
  };
}
