import { previewImport } from '@vitrine/domain';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';

const USAGE =
  'Usage: npm run -s import:preview -- FILE [--brand NAME] [--date-order dayFirst|monthFirst] [--sheet NAME]';

async function printImportPreview(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      brand: { type: 'string', default: '' },
      'date-order': { type: 'string' },
      sheet: { type: 'string' },
    },
  });
  const dateOrder = z.enum(['dayFirst', 'monthFirst']).optional().safeParse(values['date-order']);
  if (positionals.length !== 1 || !dateOrder.success) throw new Error(USAGE);

  // npm runs scripts in the project root; INIT_CWD is the directory of the caller.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', ...positionals);
  const preview = await previewImport(
    {
      name: path.basename(filePath),
      byteCount: (await stat(filePath)).size,
      readBytes: () => readFile(filePath),
    },
    { defaultBrand: values.brand, dateOrder: dateOrder.data ?? null, sheetName: values.sheet },
    new Date().getFullYear(),
  );
  if (preview.kind === 'refused') throw new Error(preview.message);

  const { dolls, rejectedRows } = preview;
  console.log(JSON.stringify({ dolls, rejectedRows }, null, 2));
}

printImportPreview().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
