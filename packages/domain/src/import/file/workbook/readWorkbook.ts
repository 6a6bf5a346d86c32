import { mapKeys } from 'es-toolkit';
import type { Sheet } from '../sheet';
import { createCellFormatter } from './cellFormatter';
import { decodeText, parsePart, removeNamespacePrefix, type Attributes } from './parsePart';
import { readWorksheet } from './readWorksheet';
import { unpackWorkbook, type Part } from './unpackWorkbook';

const MAX_GRID_CELL_COUNT = 4_000_000;

/** Returns the attributes of each `tagName` element of `part`. */
async function listElements(part: Part | undefined, tagName: string): Promise<Attributes[]> {
  const elements: Attributes[] = [];
  await parsePart(part, {
    onOpenTag(name, getAttributes) {
      if (name !== tagName) return;
      elements.push(mapKeys(getAttributes(), (_value, key) => removeNamespacePrefix(key)));
    },
  });
  return elements;
}

function getTargetPath({ Target = '' }: Attributes): string {
  return Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`;
}

/** Returns the visible sheets of an .xlsx file. Every step yields to the event loop. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const partsByPath = await unpackWorkbook(bytes);

  function getPart(path: string): Part {
    const part = partsByPath.get(path);
    if (part === undefined) throw new Error(`The workbook has no part ${path}.`);
    return part;
  }

  const workbookPart = getPart('xl/workbook.xml');
  const relationships = await listElements(getPart('xl/_rels/workbook.xml.rels'), 'Relationship');

  function findPartByType(typeName: string): Part | undefined {
    const relationship = relationships.find(({ Type }) => Type?.endsWith(`/${typeName}`));
    return partsByPath.get(relationship ? getTargetPath(relationship) : `xl/${typeName}.xml`);
  }

  const [properties] = await listElements(workbookPart, 'workbookPr');
  const formatCell = await createCellFormatter(
    findPartByType('sharedStrings'),
    findPartByType('styles'),
    properties?.date1904 === '1' || properties?.date1904 === 'true',
  );

  const sheets: Sheet[] = [];
  let remainingCellCount = MAX_GRID_CELL_COUNT;
  for (const { id, name = '', state = 'visible' } of await listElements(workbookPart, 'sheet')) {
    const relationship = relationships.find(({ Id }) => Id === id);
    if (relationship === undefined)
      throw new Error(`The sheet "${name}" has no relationship ${id}.`);
    // A chart can be a sheet too.
    if (state !== 'visible' || !relationship.Type?.endsWith('/worksheet')) continue;
    const part = getPart(getTargetPath(relationship));
    const { rows, cellCount } = await readWorksheet(part, formatCell, remainingCellCount);
    remainingCellCount -= cellCount;
    sheets.push({ name: decodeText(name), rows, defaultDecimalSeparator: '.' });
  }
  return sheets;
}
