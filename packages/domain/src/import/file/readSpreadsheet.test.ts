import { createWorkbook } from '../../../../../dev/import/createWorkbook';
import {
  buildDollsCsv,
  parseContent,
  previewContent,
} from '../../../../../test/helpers/importFiles';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '../../limits';
import { readSpreadsheet } from './readSpreadsheet';

const HEADER = 'Name,Brand,Year,Paid';
const ROWS = ['Cécile Rey,Wrenhollow,2011,1250.50', 'Apple Girl,Pipwillow,2019,24.95'];
const CLEAN_CSV = [HEADER, ...ROWS, ''].join('\n');
const SEMICOLON_CSV = CLEAN_CSV.replaceAll(',', ';');
const SHEET_ROWS = [
  ['Name', 'Brand', 'Year', 'Paid'],
  ['Cécile Rey', 'Wrenhollow', 2011, 1250.5],
  ['Apple Girl', 'Pipwillow', 2019, 24.949999999999996],
];
const DOLL_SHEET = { name: 'Dolls', rows: SHEET_ROWS };

test.each([
  ['semicolons', SEMICOLON_CSV],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
  ['a sep= line', `sep=;\r\n${SEMICOLON_CSV}`],
  ['CRLF line endings', CLEAN_CSV.replaceAll('\n', '\r\n')],
  ['CR line endings', CLEAN_CSV.replaceAll('\n', '\r')],
  ['mixed line endings', CLEAN_CSV.replace('\n', '\r\n')],
  ['a title above the header', `My dolls, by name\n\n${SEMICOLON_CSV}`],
  ['empty rows', [HEADER, '', ROWS[0], ',,,', ROWS[1], ' '].join('\n')],
  ['a totals row', `${CLEAN_CSV}Total:,,,1275.45`],
  ['a totals row without a label', `${CLEAN_CSV},,,1275.45`],
  ['a repeated header', [HEADER, ROWS[0], HEADER, ROWS[1]].join('\n')],
  ['an uppercase header', CLEAN_CSV.replace(HEADER, HEADER.toUpperCase())],
  ['spaces after delimiters', CLEAN_CSV.replaceAll(',', ', ')],
  ['decimal commas', SEMICOLON_CSV.replace('1250.50', '1.250,50').replace('24.95', '24,95')],
  ['currency signs', CLEAN_CSV.replace('1250.50', '"$1,250.50"').replace('24.95', '$24.95')],
  ['decomposed accents', CLEAN_CSV.normalize('NFD')],
  ['the workbook format', createWorkbook([DOLL_SHEET])],
  ['a cover sheet', createWorkbook([{ name: 'About', rows: [['My dolls']] }, DOLL_SHEET])],
  [
    'a hidden sheet',
    createWorkbook([{ name: 'Old', rows: SHEET_ROWS.slice(0, 2), isHidden: true }, DOLL_SHEET]),
  ],
])('a file with %s gives the result of the clean file', async (_description, content) => {
  expect(await parseContent(content)).toEqual(await parseContent(CLEAN_CSV));
});

test('a date cell of a workbook keeps its day', async () => {
  const rows = [
    ['Name', 'Brand', 'Bought'],
    ['Apple Girl', 'Pipwillow', { serialDate: 45352 }],
  ];

  const { dolls } = await parseContent(createWorkbook([{ name: 'Dolls', rows }]));

  expect(dolls[0].purchaseDate).toBe('2024-03-01');
});

test('a file with the maximum number of rows is read', async () => {
  const { dolls } = await parseContent(buildDollsCsv('Pipwillow', MAX_IMPORT_ROW_COUNT));

  expect(dolls).toHaveLength(MAX_IMPORT_ROW_COUNT);
});

test('a file over the size limit is refused without being read', async () => {
  const readBytes = jest.fn();

  const result = await readSpreadsheet({ name: 'a', byteCount: MAX_IMPORT_BYTES + 1, readBytes });

  expect(result.message).toContain('larger than 10 MB');
  expect(readBytes).not.toHaveBeenCalled();
});

const createSheetXmlWorkbook = (rows) => createWorkbook([{ name: 'Dolls', rows }]);

test.each([
  ['Windows-1252 text', () => Buffer.from(CLEAN_CSV, 'latin1'), 'save it as “CSV UTF-8”'],
  ['UTF-16 text', () => Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le'), 'CSV UTF-8'],
  ['UTF-16 text without a mark', () => Buffer.from('Name,Brand\nA,B', 'utf16le'), 'CSV UTF-8'],
  [
    'text that ends inside a character',
    () => Buffer.from(`${CLEAN_CSV}é`).subarray(0, -1),
    'CSV UTF-8',
  ],
  ['an empty file', () => '', 'no dolls'],
  ['a header alone', () => HEADER, 'no dolls'],
  ['an unclosed quote', () => `${CLEAN_CSV}"Zebra,Zorenka`, 'Row 4 has a cell'],
  ['an endless row', () => ','.repeat(1_000_000), 'Row 1 is too long'],
  ['one row too many', () => buildDollsCsv('A', MAX_IMPORT_ROW_COUNT + 1), '20,000 rows'],
  ['too many columns', () => 'a,'.repeat(201), '200 columns'],
  ['an .xls file', () => Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0), 'older or password-protected'],
  ['a truncated workbook', () => createWorkbook([DOLL_SHEET]).slice(0, 400), 'damaged'],
  [
    'a workbook that inflates past the limit',
    () => createSheetXmlWorkbook(' '.repeat(49 * 1024 * 1024)),
    'too large once it is unpacked',
  ],
  [
    'a workbook with a value in its last cell',
    () => createSheetXmlWorkbook('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
    'too large once it is unpacked',
  ],
  [
    'a workbook with two sheets of dolls',
    () => createWorkbook([DOLL_SHEET, { ...DOLL_SHEET, name: 'Sold' }]),
    '“Dolls”, “Sold”',
  ],
])('%s is refused with its cause', async (_description, createContent, expectedText) => {
  expect(await previewContent(createContent())).toEqual({
    kind: 'refused',
    message: expect.stringContaining(expectedText),
  });
});
