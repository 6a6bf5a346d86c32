import { z } from 'zod';
import { formatMoneyInput, parseUnboundedMoney, type DecimalSeparator } from '../values/money';

const EXAMPLE_AMOUNT_CENTS = 2495;
const NEGATIVE_AMOUNT = /^\D*[-−–]\D*\d/;

/** Trims typed text. Blank text becomes null. */
export const optionalTextInputSchema = z.string().transform((text) => text.trim() || null);

/** Other text than digits becomes NaN, so that the field's own schema words the error. */
export const optionalIntegerInputSchema = optionalTextInputSchema.transform((text) => {
  if (text === null) return null;
  // NFKC maps the full-width digits of East Asian keyboards to ASCII.
  const digits = text.normalize('NFKC');
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
});

/** Creates the schema that converts a typed amount to cents. Blank text becomes null. */
export function createOptionalMoneyInputSchema(decimalSeparator: DecimalSeparator) {
  const example = formatMoneyInput(EXAMPLE_AMOUNT_CENTS, decimalSeparator);
  return optionalTextInputSchema.transform((text, context) => {
    if (text === null) return null;
    const cents = parseUnboundedMoney(text, decimalSeparator);
    if (cents !== null) return Math.min(cents, Number.MAX_SAFE_INTEGER);

    const isNegative = NEGATIVE_AMOUNT.test(text);
    context.addIssue(isNegative ? 'Enter 0 or more.' : `Enter a price like ${example}.`);
    return z.NEVER;
  });
}
