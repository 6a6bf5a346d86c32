/** Matches "0.00" in any digits and with any separator. */
const ZERO_AMOUNT = /\p{N}\P{N}\p{N}{2}/u;

/** Returns the currency sign that `formatMoney` writes. Hermes on iOS has no `formatToParts`. */
export function getCurrencySymbol(formatMoney: (cents: number) => string): string {
  return formatMoney(0).replace(ZERO_AMOUNT, '').trim();
}
