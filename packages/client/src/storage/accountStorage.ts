import type { z } from 'zod';
import type { ClientOptions } from '../clientOptions';
import { parseStoredValue, serializeStoredValue } from './storedValue';

export type AccountStorage = ReturnType<typeof createAccountStorage>;

/** The local data of one account. Writes run in call order, and reject once it is closed. */
export function createAccountStorage(
  { keyValueStore, userFileStore }: Pick<ClientOptions, 'keyValueStore' | 'userFileStore'>,
  userId: string,
) {
  const keyPrefix = `vitrine/users/${userId}/`;
  let lastWrite: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  function scheduleWrite(write: () => Promise<void>): Promise<void> {
    if (isClosed) return Promise.reject(new Error(`Storage of user ${userId} is closed`));
    const result = lastWrite.then(write);
    lastWrite = result.catch(() => undefined);
    return result;
  }

  async function listKeys(namePrefix: string): Promise<string[]> {
    const keys = await keyValueStore.getAllKeys();
    return keys.filter((key) => key.startsWith(keyPrefix + namePrefix));
  }

  function writeValues(entries: [name: string, value: unknown][]): Promise<void> {
    const pairs = entries.map(([name, value]): [string, string] => [
      keyPrefix + name,
      serializeStoredValue(value),
    ]);
    return scheduleWrite(async () => {
      if (pairs.length > 0) await keyValueStore.multiSet(pairs);
    });
  }

  return {
    /** Resolves to null when the value is missing or does not match `schema`. */
    async readValue<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | null> {
      await lastWrite;
      const [pair] = await keyValueStore.multiGet([keyPrefix + name]);
      return parseStoredValue(pair?.[1] ?? null, schema);
    },

    /** Reads every value whose name starts with `namePrefix`, in no particular order. */
    async readValues<Value>(namePrefix: string, schema: z.ZodType<Value>): Promise<Value[]> {
      await lastWrite;
      const keys = await listKeys(namePrefix);
      const pairs = keys.length > 0 ? await keyValueStore.multiGet(keys) : [];
      return pairs.flatMap(([, text]) => parseStoredValue(text, schema) ?? []);
    },

    writeValue: (name: string, value: unknown) => writeValues([[name, value]]),
    writeValues,
    removeValues: (names: string[]) =>
      scheduleWrite(() => keyValueStore.multiRemove(names.map((name) => keyPrefix + name))),

    readFile: (fileName: string) => userFileStore.readText(userId, fileName),
    writeFile: (fileName: string, text: string) =>
      scheduleWrite(() => userFileStore.writeText(userId, fileName, text)),

    /** Resolves when the writes in progress have finished. */
    async close(): Promise<void> {
      isClosed = true;
      await lastWrite;
    },

    /** Deletes everything stored for the account. Call it after `close`. */
    async removeAll(): Promise<void> {
      const keys = await listKeys('');
      if (keys.length > 0) await keyValueStore.multiRemove(keys);
      await userFileStore.removeUserFiles(userId);
    },
  };
}
