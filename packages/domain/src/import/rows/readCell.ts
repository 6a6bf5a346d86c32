import type { FieldValue } from '../../fields';
import {
  MAX_NOTES_LENGTH,
  MAX_QUANTITY,
  MAX_SHORT_TEXT_LENGTH,
  MAX_STORAGE_LOCATION_LENGTH,
  MIN_YEAR,
} from '../../limits';
import { randomIdSchema } from '../../values/randomId';
import type { ImportTarget } from '../mapping/importTargets';
import { parseCellAmount, type AmountNotation } from './cellAmounts';
import { expandYear, parseCellDate, parseCellTimestamp, type DateOrder } from './cellDates';
import { parseCellCondition, parseCellStatus } from './cellKeywords';

const WHOLE_NUMBER = /^(\d+|\d[., ]\d{3})(?:[.,]0{1,2})?$/;
const YEAR_IN_TEXT = /(?:^|\D)(\d{4})(?!\d)|^['’‘](\d\d)$/;
const QUANTITY = /^(?:[x×] ?)?(\d+)(?:[.,]0{1,2})? ?(?:[x×]|pcs?\.?|pieces?|dolls?)?$/i;

/** The conventions of one file, which single cells do not show. */
export interface CellFormats {
  amountNotation: AmountNotation;
  dateOrder: DateOrder | null;
  currentYear: number;
}

export interface CellReading {
  /** Null if the text does not fit the field. */
  value: FieldValue;
  /** False if the text says more than `value`, as "c. 1900" does. */
  isComplete: boolean;
}

function readYear(text: string, currentYear: number): CellReading {
  const asciiText = text.normalize('NFKC');
  const wholeNumber = WHOLE_NUMBER.exec(asciiText)?.[1]?.replace(/\D/, '');
  const [, fullYear, shortYear] = YEAR_IN_TEXT.exec(wholeNumber ?? asciiText) ?? [];
  const digits = fullYear ?? shortYear;
  const year = digits ? expandYear(digits, currentYear) : 0;
  if (year < MIN_YEAR || year > currentYear + 1) return { value: null, isComplete: false };
  return { value: year, isComplete: wholeNumber !== undefined };
}

function parseQuantity(text: string): number | null {
  const quantity = Number(QUANTITY.exec(text.normalize('NFKC'))?.[1]);
  return quantity >= 1 && quantity <= MAX_QUANTITY ? quantity : null;
}

function limitLength(text: string, maxLength: number): string | null {
  return text.length <= maxLength ? text : null;
}

function parseValue(
  text: string,
  target: ImportTarget,
  header: string,
  { amountNotation, dateOrder, currentYear }: CellFormats,
): FieldValue {
  switch (target) {
    case 'purchasePriceCents':
    case 'currentValueCents':
      return parseCellAmount(text, amountNotation);
    case 'purchaseDate':
      return parseCellDate(text, dateOrder, currentYear);
    case 'addedAt':
      return parseCellTimestamp(text, dateOrder, currentYear);
    case 'quantity':
      return parseQuantity(text);
    case 'condition':
      return parseCellCondition(text);
    case 'status':
      return parseCellStatus(text, header);
    case 'dollId':
      return randomIdSchema.safeParse(text).data ?? null;
    case 'storageLocation':
      return limitLength(text, MAX_STORAGE_LOCATION_LENGTH);
    case 'notes':
      return limitLength(text, MAX_NOTES_LENGTH);
    default:
      return limitLength(text, MAX_SHORT_TEXT_LENGTH);
  }
}

/** Converts the non-empty `text` of a cell to a value of `target`. */
export function readCell(
  text: string,
  target: ImportTarget,
  header: string,
  formats: CellFormats,
): CellReading {
  if (target === 'year') return readYear(text, formats.currentYear);
  const value = parseValue(text, target, header, formats);
  return { value, isComplete: value !== null };
}
