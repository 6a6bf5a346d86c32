import { unescapeCellText } from '../../export/cellEscaping';

const NEEDS_CLEANING = /[^ -~]| {2}/;
const INVISIBLE_CHARACTERS = /(?!\s)\p{Cc}|[\u200B\uFEFF]/gu;
// Other programs export ="0850" to keep leading zeros.
const TEXT_FORMULA = /^="([^"]*)"$/;
const DASHES_ONLY = /^[-–—]+$/;
const NO_VALUE_MARK = /^(?:n\/?a|\?+|null|#(?:n\/a|ref!|value!|name\?|div\/0!))$/i;

/** Returns the text of a cell without the noise that typing and pasting leave; '' for none. */
export function cleanCellText(cell: string, isMultiline: boolean): string {
  const trimmedCell = cell.trim();
  if (DASHES_ONLY.test(trimmedCell)) return '';
  const text = unescapeCellText(trimmedCell).replace(TEXT_FORMULA, '$1');
  if (!NEEDS_CLEANING.test(text)) return text.trim();

  const visibleText = text.replace(INVISIBLE_CHARACTERS, '').normalize('NFC').trim();
  return isMultiline ? visibleText.replace(/\r\n?/g, '\n') : visibleText.replace(/\s+/g, ' ');
}

/** True for text such as "n/a" or "#REF!", which must not become a doll's edition or title. */
export function isNoValueMark(text: string): boolean {
  return NO_VALUE_MARK.test(text);
}
