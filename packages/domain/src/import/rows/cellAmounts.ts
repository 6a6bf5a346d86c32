import { countBy, maxBy } from 'es-toolkit';
import { parseMoney, type DecimalSeparator } from '../../values/money';

const CURRENCY_SIGN = /\p{Sc}/u;
const PER_PIECE_SUFFIX = /\s*(?:each|ea\.?)$/i;
const EXPONENT_NOTATION = /^\d(?:\.\d+)?e[+-]\d+$/i;
// Zeros past the cents, as databases write them. "1.250" has three digits and does not match.
const PADDED_FRACTION = /([.,]\d\d)0{2,}$/;

export interface AmountNotation {
  decimalSeparator: DecimalSeparator;
  /** The sign that most amounts have. An amount with another sign is in another currency. */
  currencySign: string | undefined;
}

export function detectAmountNotation(
  texts: readonly string[],
  defaultSeparator: DecimalSeparator,
): AmountNotation {
  const hasDecimalPoint = texts.some((text) => /\.\d\d?(?![\d.,])/.test(text));
  const hasDecimalComma = texts.some((text) => /,\d\d?(?![\d.,])/.test(text));
  const signCounts = countBy(
    texts.flatMap((text) => CURRENCY_SIGN.exec(text)?.[0] ?? []),
    String,
  );
  const usedSeparator = hasDecimalComma ? ',' : '.';
  return {
    decimalSeparator: hasDecimalPoint === hasDecimalComma ? defaultSeparator : usedSeparator,
    currencySign: maxBy(Object.entries(signCounts), ([, count]) => count)?.[0],
  };
}

/** Returns cents, or null if `text` is not an unambiguous amount in the file's currency. */
export function parseCellAmount(text: string, notation: AmountNotation): number | null {
  const sign = CURRENCY_SIGN.exec(text)?.[0];
  if (sign !== undefined && sign !== notation.currencySign) return null;
  if (EXPONENT_NOTATION.test(text)) return parseMoney(String(Number(text)), '.');
  const amount = text.replace(PER_PIECE_SUFFIX, '').replace(PADDED_FRACTION, '$1');
  return parseMoney(amount, notation.decimalSeparator);
}
