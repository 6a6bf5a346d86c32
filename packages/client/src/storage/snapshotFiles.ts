import { itemSchema, type Item } from '@vitrine/domain';
import { chunk, delay } from 'es-toolkit';
import { z } from 'zod';
import type { AccountStorage } from './accountStorage';
import { parseStoredValue, serializeStoredValue } from './storedValue';

export const BASE_FILE_NAME = 'snapshot.json';
export const DELTA_FILE_NAME = 'snapshot-delta.json';
export const MAX_DELTA_ITEM_COUNT = 200;
const SERIALIZATION_CHUNK_SIZE = 500;

const snapshotFileSchema = z.compile(
  z.object({ baseId: z.string(), cursor: z.number(), items: z.array(itemSchema) }),
);
type SnapshotFile = z.infer<typeof snapshotFileSchema>;

export interface Snapshot {
  /** Every change with `syncedAt` up to this server time is in `items`. */
  cursor: number;
  items: Item[];
}

/** Serializes in chunks, so that a large collection does not block the JavaScript thread. */
async function serializeSnapshotFile({ items, ...header }: SnapshotFile): Promise<string> {
  const serializedChunks: string[] = [];
  for (const itemChunk of chunk(items, SERIALIZATION_CHUNK_SIZE)) {
    if (serializedChunks.length > 0) await delay(0);
    serializedChunks.push(JSON.stringify(itemChunk).slice(1, -1));
  }
  const [head, tail] = serializeStoredValue({ ...header, items: [] }).split('[]');
  return `${head}[${serializedChunks.join(',')}]${tail}`;
}

/**
 * Stores a snapshot as a base file and a small delta file with the items changed since, so that one
 * edit does not rewrite the collection. A delta applies only to the base with its `baseId`.
 */
export function createSnapshotFiles(storage: AccountStorage, createRandomId: () => string) {
  let base: { id: string; items: WeakSet<Item> } | null = null;

  async function readSnapshotFile(fileName: string): Promise<SnapshotFile | null> {
    const text = await storage.readFile(fileName).catch(() => null);
    return parseStoredValue(text, snapshotFileSchema);
  }

  return {
    /** Resolves to null when there is no readable base. A later item supersedes an earlier one. */
    async readSnapshot(): Promise<Snapshot | null> {
      const baseFile = await readSnapshotFile(BASE_FILE_NAME);
      if (baseFile === null) return null;
      base = { id: baseFile.baseId, items: new WeakSet(baseFile.items) };

      const deltaFile = await readSnapshotFile(DELTA_FILE_NAME);
      if (deltaFile?.baseId !== baseFile.baseId) return baseFile;
      return { cursor: deltaFile.cursor, items: baseFile.items.concat(deltaFile.items) };
    },

    async writeSnapshot({ cursor, items }: Snapshot): Promise<void> {
      const changedItems = items.filter((item) => !base?.items.has(item));
      if (base !== null && changedItems.length <= MAX_DELTA_ITEM_COUNT) {
        const deltaFile = { baseId: base.id, cursor, items: changedItems };
        return storage.writeFile(DELTA_FILE_NAME, await serializeSnapshotFile(deltaFile));
      }

      const baseFile = { baseId: createRandomId(), cursor, items };
      await storage.writeFile(BASE_FILE_NAME, await serializeSnapshotFile(baseFile));
      base = { id: baseFile.baseId, items: new WeakSet(items) };
    },
  };
}
