import { range } from 'es-toolkit';
import { format, isDateFormat } from 'numfmt';
import { decodeText, parsePart, type Attributes } from './parsePart';
import type { Part } from './unpackWorkbook';

/** Excel's precision. It hides binary rounding, as in 19.989999999999998. */
const SIGNIFICANT_DIGIT_COUNT = 15;
/** ECMA-376, part 1, 18.8.30: the common formats, then those of East Asian and Thai locales. */
const BUILT_IN_DATE_FORMAT_IDS = [
  range(14, 23),
  range(27, 37),
  range(45, 48),
  range(50, 59),
  range(71, 82),
].flat();
const DAYS_FROM_1900_TO_1904 = 1462;

/** Returns the text of a `<c>` element, whose type is `t` and whose style index is `s`. */
export type CellFormatter = (attributes: Attributes, value: string) => string;

async function readSharedStrings(part: Part | undefined): Promise<string[]> {
  const sharedStrings: string[] = [];
  await parsePart(part, {
    onOpenTag: (tagName) => tagName === 'si' && sharedStrings.push(''),
    onValueText: (text) => (sharedStrings[sharedStrings.length - 1] += text),
  });
  return sharedStrings;
}

/** Returns, for each style index, whether the style shows a number as a date. */
async function readDateFlags(part: Part | undefined): Promise<boolean[]> {
  const isDateByFormatId = new Map(BUILT_IN_DATE_FORMAT_IDS.map((id) => [id, true]));
  let dateFlags: boolean[] = [];
  await parsePart(part, {
    onOpenTag(tagName, getAttributes) {
      const { numFmtId, formatCode = '' } = getAttributes();
      const formatId = Number(numFmtId);
      if (tagName === 'numFmt')
        isDateByFormatId.set(formatId, isDateFormat(decodeText(formatCode)));
      // Earlier `<xf>` elements belong to named styles, which cells do not index.
      if (tagName === 'cellXfs') dateFlags = [];
      if (tagName === 'xf') dateFlags.push(isDateByFormatId.get(formatId) ?? false);
    },
  });
  return dateFlags;
}

export async function createCellFormatter(
  sharedStringsPart: Part | undefined,
  stylesPart: Part | undefined,
  hasDatesFrom1904: boolean,
): Promise<CellFormatter> {
  const sharedStrings = await readSharedStrings(sharedStringsPart);
  const dateFlags = await readDateFlags(stylesPart);
  const dayOffset = hasDatesFrom1904 ? DAYS_FROM_1900_TO_1904 : 0;

  function getSharedString(index: number): string {
    const text = sharedStrings[index];
    if (text === undefined) throw new RangeError(`The workbook has no shared string ${index}.`);
    return text;
  }

  function formatNumber(number: number, styleIndex: number): string {
    if (Number.isNaN(number)) throw new TypeError('A numeric cell holds no number.');
    if (dateFlags[styleIndex]) return format('yyyy-mm-dd', number + dayOffset);
    return String(Number(number.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  }

  return ({ t: type = 'n', s: styleIndex = '0' }, value) => {
    if (value === '' || type === 'e') return '';
    if (type === 'n') return formatNumber(Number(value), Number(styleIndex));
    if (type === 's') return getSharedString(Number(value)).trim();
    if (type === 'b') return String(value === '1');
    if (type === 'd') return value.slice(0, 'YYYY-MM-DD'.length);
    return value.trim();
  };
}
