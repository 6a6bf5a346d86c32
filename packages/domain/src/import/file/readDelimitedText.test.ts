import { readDelimitedText } from './readDelimitedText';

async function readCells(text) {
  const { rows } = await readDelimitedText('dolls.csv', text);
  return rows.map((row) => row.cells);
}

test.each([
  ['a delimiter', '"Box 3, attic"', 'Box 3, attic'],
  ['doubled quotes', '"14"" Toni"', '14" Toni'],
  ['a line break', '"one\ntwo"', 'one\ntwo'],
  ['a Windows line break', '"one\r\ntwo"', 'one\r\ntwo'],
  ['an unquoted inch mark', '14" Toni', '14" Toni'],
])('a cell with %s is read whole', async (_description, typedCell, expectedCell) => {
  const rows = await readCells(`a,b\r\n${typedCell},${typedCell}\r\n`);

  expect(rows[1]).toEqual([expectedCell, expectedCell]);
});

test('quoted cells that cross a chunk boundary are read whole', async () => {
  const expectedRows = Array.from({ length: 15_000 }, (_row, index) => [`a "b"\n${index}`, 'c,d']);
  const text = expectedRows.map((_cells, index) => `"a ""b""\n${index}","c,d"\r\n`).join('');

  expect(await readCells(text)).toEqual(expectedRows);
});

test('row numbers count blank rows, and a multi-line cell as one row', async () => {
  const { rows } = await readDelimitedText('dolls.csv', 'a,b\n"1\n2",3\n\n,\n4,5');

  expect(rows.map((row) => row.rowNumber)).toEqual([1, 2, 5]);
});
