import { range } from 'es-toolkit';
import { Unzip, UnzipInflate } from 'fflate';
import { forEachInSlices } from '../../../timeSlicing';
import { FILE_MESSAGES, RefusedFileError } from '../fileErrors';

const MAX_UNPACKED_BYTES = 48 * 1024 * 1024;
/** Inflates to about 40 KB of XML, and never to more than about 4 MB. */
const COMPRESSED_CHUNK_BYTES = 4096;

const REQUIRED_PART = /^xl\/(?:[^/]+\.xml|worksheets\/[^/]+\.xml|_rels\/workbook\.xml\.rels)$/;
const UNUSED_PART = 'xl/calcChain.xml';

/** An XML file of the archive, as consecutive chunks of UTF-8. */
export type Part = Uint8Array[];

/** Inflates the parts of an .xlsx file that hold cells. Throws before memory use gets too high. */
export async function unpackWorkbook(bytes: Uint8Array): Promise<Map<string, Part>> {
  const partsByPath = new Map<string, Part>();
  let unpackedByteCount = 0;

  const unzip = new Unzip((file) => {
    if (!REQUIRED_PART.test(file.name) || file.name === UNUSED_PART) return;
    const part: Part = [];
    partsByPath.set(file.name, part);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedByteCount += chunk.length;
      if (unpackedByteCount > MAX_UNPACKED_BYTES) {
        throw new RefusedFileError(FILE_MESSAGES.oversizedWorkbook);
      }
      part.push(chunk);
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  await forEachInSlices(range(0, bytes.length, COMPRESSED_CHUNK_BYTES), (startIndex) => {
    const endIndex = startIndex + COMPRESSED_CHUNK_BYTES;
    unzip.push(bytes.subarray(startIndex, endIndex), endIndex >= bytes.length);
  });
  return partsByPath;
}
