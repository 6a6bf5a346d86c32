import { createWorkbook } from '../../../../../../dev/import/createWorkbook';
import { readWorkbook } from './readWorkbook';

async function readCells(rows, options) {
  const [sheet] = await readWorkbook(createWorkbook([{ name: 'Dolls', rows }], options));
  return sheet.rows.map(({ cells }) => cells);
}

const createInlineCell = (content) => `<c t="inlineStr"><is>${content}</is></c>`;

test.each([
  ['formatted runs', createInlineCell('<r><t>Apple </t></r>\n<r><t>Girl</t></r>'), 'Apple Girl'],
  ['a phonetic guide', createInlineCell('<t>桜</t><rPh><t>サクラ</t></rPh>'), '桜'],
  ['entities', createInlineCell('<t>Tom &amp; &#233;&#128512;</t>'), 'Tom & é😀'],
  ['an escaped character', createInlineCell('<t>a_x0009_b _x005F_x0009_</t>'), 'a\tb _x0009_'],
  ['a CDATA section', createInlineCell('<t><![CDATA[<3 &amp;]]></t>'), '<3 &amp;'],
  ['a formula', '<c t="str"><f>UPPER("a")</f><v>A</v></c>', 'A'],
  ['a boolean', '<c t="b"><v>1</v></c>', 'true'],
  ['an ISO date', '<c t="d"><v>2024-03-01T23:30:00</v></c>', '2024-03-01'],
  ['a custom date format', '<c s="2"><v>45352.9</v></c>', '2024-03-01'],
  ['a custom number format', '<c s="3"><v>45352</v></c>', '45352'],
  ['a namespace prefix', '<x:c><x:v>7</x:v></x:c>', '7'],
])('a cell with %s is read as its text', async (_description, cellXml, expectedText) => {
  expect(await readCells(`<row>${cellXml}</row>`)).toEqual([[expectedText]]);
});

test('an error cell is empty', async () => {
  const rowXml = '<row><c t="e"><v>#REF!</v></c><c><v>1</v></c></row>';

  expect(await readCells(rowXml)).toEqual([['', '1']]);
});

test('rows are filled to the last column that has a value', async () => {
  const rowsXml =
    '<row r="1"><c r="A1"><v>1</v></c></row><row r="5"><c r="C5"><v>2</v></c><c r="Z5" s="1"/></row>';

  expect(await readCells(rowsXml)).toEqual([
    ['1', '', ''],
    ['', '', '2'],
  ]);
});

test('the 1904 date system starts four years later', async () => {
  const cells = await readCells([[{ serialDate: 43890 }]], { hasDatesFrom1904: true });

  expect(cells).toEqual([['2024-03-01']]);
});

test('multi-byte text is whole across chunk boundaries', async () => {
  const rows = Array.from({ length: 5000 }, (_value, index) => [`さくら😀 ${index}`, 'Élodie']);

  expect(await readCells(rows)).toEqual(rows);
});

test.each([
  ['an unclosed element', '<row><c><v>1</v></row>'],
  ['an unknown shared string', '<row><c t="s"><v>0</v></c></row>'],
  ['text in a numeric cell', '<row><c><v>many</v></c></row>'],
])('a sheet with %s is rejected', async (_description, rowsXml) => {
  await expect(readCells(rowsXml)).rejects.toThrow();
});
