import { sumBy } from 'es-toolkit';
import { FIELDS } from '../../fields';
import { formatCount } from '../../values/text';
import type { ImportedDoll } from '../importedDoll';
import { IMPORT_TARGET_LABELS } from '../mapping/importTargets';
import type { KeptColumn } from '../rows/parseDolls';
import { listDollsToImport, type ImportPlan } from './importPlan';

const SAMPLE_VALUE_COUNT = 3;
const MAX_QUOTED_LENGTH = 40;
const MAX_LISTED_ROW_COUNT = 10;

export interface SharingNotice {
  title: string;
  message: string;
  fields: { label: string; sampleText: string }[];
}

export interface ImportReview {
  stats: { label: string; value: string; tone: 'success' | 'neutral' | 'danger' }[];
  /** What the import adds, as in "280 dolls · 353 pieces". */
  totalsText: string;
  /** Null if no doll is new to the catalog. */
  sharingNotice: SharingNotice | null;
  /** Sentences about what goes into personal notes. */
  keptValueNotices: string[];
  /** Sentences about rows that do not become a doll of their own. */
  rowNotices: string[];
}

function formatNumber(number: number): string {
  return number.toLocaleString('en-US');
}

function shortenText(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  if (characters.length <= MAX_QUOTED_LENGTH) return characters.join('');
  return `${characters.slice(0, MAX_QUOTED_LENGTH).join('').trimEnd()}…`;
}

/** Returns "3 dolls · 4 pieces · 1 on your wishlist". Only owned dolls count as pieces. */
export function formatImportTotals(dolls: readonly ImportedDoll[]): string {
  const ownedDolls = dolls.filter((doll) => doll.status === 'owned');
  const pieceCount = sumBy(ownedDolls, (doll) => doll.quantity);
  const wishCount = dolls.length - ownedDolls.length;
  return [
    formatCount(dolls.length, 'doll'),
    pieceCount > 0 && formatCount(pieceCount, 'piece'),
    wishCount > 0 && `${formatNumber(wishCount)} on your wishlist`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function listSampleValues(dolls: ImportedDoll[], name: keyof ImportedDoll): string[] {
  const values = new Set<string>();
  for (const doll of dolls) {
    if (doll[name] !== null) values.add(String(doll[name]));
    if (values.size === SAMPLE_VALUE_COUNT) break;
  }
  return Array.from(values, shortenText);
}

function describeSharing(newDolls: ImportedDoll[]): SharingNotice | null {
  if (newDolls.length === 0) return null;
  return {
    title: `${formatCount(newDolls.length, 'doll')} will be new to the shared catalog`,
    message:
      'Every collector will see the details below, and that can’t be undone. Prices, locations and personal notes stay private.',
    fields: FIELDS.filter((field) => field.source === 'catalog')
      .map(({ name, label }) => ({
        label,
        sampleText: listSampleValues(newDolls, name).join(' · '),
      }))
      .filter(({ sampleText }) => sampleText !== ''),
  };
}

function describeKeptColumn({ firstCell, cellCount }: KeptColumn): string {
  const { column, rowNumber, text } = firstCell;
  if (column.target === 'personalNotes') return `The column “${shortenText(column.label)}”.`;
  const example = `“${shortenText(text)}” in row ${rowNumber}`;
  const subject =
    cellCount === 1
      ? `${example}, which doesn’t`
      : `${example} and ${formatCount(cellCount - 1, 'other value')} that don’t`;
  return `${subject} fit ${IMPORT_TARGET_LABELS[column.target]} as typed.`;
}

function listKeptValueNotices({ keptColumns, differingDollCount }: ImportPlan): string[] {
  const notices = keptColumns.map(describeKeptColumn);
  if (differingDollCount > 0) {
    notices.push(
      `Details that differ from the catalog’s, for ${formatCount(differingDollCount, 'doll')}. The catalog isn’t changed.`,
    );
  }
  return notices;
}

function describeLayoutRows(rowNumbers: number[]): string {
  if (rowNumbers.length === 1) return `Row ${rowNumbers[0]} is a heading or a total, not a doll.`;
  const ellipsis = rowNumbers.length > MAX_LISTED_ROW_COUNT ? '…' : '';
  const listText = rowNumbers.slice(0, MAX_LISTED_ROW_COUNT).join(', ') + ellipsis;
  return `Rows ${listText} are headings or totals, not dolls.`;
}

export function describeUnchangedDolls(count: number): string {
  const subject = formatCount(count, 'doll is', 'dolls are');
  return `${subject} already in your account and left unchanged.`;
}

function listRowNotices(plan: ImportPlan, inAccountCount: number): string[] {
  const { repeatedRowCount, layoutRowNumbers } = plan;
  return [
    inAccountCount > 0 && describeUnchangedDolls(inAccountCount),
    repeatedRowCount > 0 &&
      `${formatCount(repeatedRowCount, 'row repeats', 'rows repeat')} a doll. Copies add to its quantity, and details that differ go into its personal notes.`,
    layoutRowNumbers.length > 0 && describeLayoutRows(layoutRowNumbers),
  ].filter((notice) => notice !== false);
}

/** The first two figures add up to the number of dolls that the import adds. */
function listStats(
  counts: Record<'matchedCount' | 'newCount' | 'inAccountCount' | 'rejectedCount', number>,
): ImportReview['stats'] {
  const { matchedCount, newCount, inAccountCount, rejectedCount } = counts;
  const stats: ImportReview['stats'] = [
    { label: 'In the catalog', value: formatNumber(matchedCount), tone: 'success' },
    { label: 'New to catalog', value: formatNumber(newCount), tone: 'neutral' },
  ];
  if (inAccountCount > 0) {
    stats.push({ label: 'Already yours', value: formatNumber(inAccountCount), tone: 'neutral' });
  }
  const tone = rejectedCount > 0 ? 'danger' : 'neutral';
  return [...stats, { label: 'Need a fix', value: formatNumber(rejectedCount), tone }];
}

/** Returns everything that the Review step says about `plan`. */
export function describeImportPlan(plan: ImportPlan): ImportReview {
  const dollsToImport = listDollsToImport(plan);
  const newDolls = dollsToImport.filter(({ match }) => match.kind === 'new');
  const inAccountCount = plan.dolls.length - dollsToImport.length;
  return {
    stats: listStats({
      matchedCount: dollsToImport.length - newDolls.length,
      newCount: newDolls.length,
      inAccountCount,
      rejectedCount: plan.rejectedRows.length,
    }),
    totalsText: formatImportTotals(dollsToImport.map(({ draft }) => draft.doll)),
    sharingNotice: describeSharing(newDolls.map(({ draft }) => draft.doll)),
    keptValueNotices: listKeptValueNotices(plan),
    rowNotices: listRowNotices(plan, inAccountCount),
  };
}
