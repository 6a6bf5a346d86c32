const FORMULA = /\s*[=+\-@＝＋－＠]|[\t\r]/;
// Excel shows 0850 as 850, a barcode or 12E3 in scientific notation, and 1/6 as a date.
const CONVERTIBLE_NUMBER = /(?:0\d+|\d{12,}|\d+[eE]\d+|\d{1,2}(?:[-/]\d{1,4}){1,2})$/;
// Text that already starts with apostrophes gets one more, which makes the escaping reversible.
const EVALUATED_TEXT = new RegExp(`^'*(?:${FORMULA.source}|${CONVERTIBLE_NUMBER.source})`);

/** Prefixes an apostrophe to text that a spreadsheet would run as a formula or convert. */
export function escapeCellText(text: string): string {
  return EVALUATED_TEXT.test(text) ? `'${text}` : text;
}

/** Reverses `escapeCellText`. */
export function unescapeCellText(cell: string): string {
  return cell.startsWith("'") && EVALUATED_TEXT.test(cell) ? cell.slice(1) : cell;
}
