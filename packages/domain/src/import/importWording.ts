import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '../limits';
import { formatCount } from '../values/text';
import type { RejectedRow } from './importedDoll';

export const IMPORT_STEP_LABELS = ['Choose file', 'Match columns', 'Review'] as const;

export const IMPORT_WORDING = {
  introTitle: 'Bring in your spreadsheet',
  introMessage:
    'One row for each doll is all it takes. You’ll match the columns and see a preview before anything is added.',
  formatsTip: {
    title: 'Excel, CSV or TSV',
    subtitle: `Up to ${MAX_IMPORT_BYTES / 1024 / 1024} MB and ${formatCount(MAX_IMPORT_ROW_COUNT, 'row')}.`,
  },
  privacyTip: {
    title: 'Your details stay yours',
    subtitle: 'Prices, locations and notes are never shared.',
  },
  repeatTip: {
    title: 'Safe to repeat',
    subtitle: 'Dolls you already have are left as they are.',
  },
  mappingFootnote:
    'Title and Brand are required. Nothing is added until you confirm on the next step.',
  headerSwitchLabel: 'Has a row of column names',
  headerSwitchHint: 'Turn this off if the first row is a doll.',
  sheetHint: 'One sheet is imported at a time.',
  dateOrderLabel: 'Which comes first in your dates?',
  statusLabel: 'Add these dolls to',
  statusHint: 'No column says which dolls you own.',
  matchingMessage: 'Looking for your dolls in the shared catalog…',
  keptValuesTitle: 'Kept in your personal notes',
  rejectedRowsAdvice: 'Fix them in your file and import it again. Nothing is added twice.',
  offlineMessage: 'You’re offline. Importing needs a connection.',
  leaveQuestion: { title: 'Leave this import?', confirmLabel: 'Leave', cancelLabel: 'Stay' },
} as const;

/** The illustration on the first step: a header and three rows. */
export const SAMPLE_SHEET_ROWS = [
  ['Name', 'Brand', 'Year', 'Paid'],
  ['Holiday Angel', 'Wrenhollow', '1998', '40.00'],
  ['Apple Girl', 'Pipwillow', '2019', '24.95'],
  ['Winter Waltz', 'Zorenka', '2001', '65.00'],
] as const;

export const DATE_ORDER_OPTIONS = [
  { value: 'dayFirst', label: 'Day first' },
  { value: 'monthFirst', label: 'Month first' },
] as const;

export const IMPORT_STATUS_OPTIONS = [
  { value: 'owned', label: 'Collection' },
  { value: 'wishlist', label: 'Wishlist' },
] as const;

export function formatRejectedRow({ rowNumber, reason }: RejectedRow): string {
  return `Row ${rowNumber}: ${reason}`;
}
