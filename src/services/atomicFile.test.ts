import { readAtomicFile, writeAtomicFile } from './atomicFile';

const NAME = 'snapshot.json';
/** Truncate, write, rename, delete, rename. */
const OVERWRITE_STEP_COUNT = 5;
const STEP_COUNTS = Array.from({ length: OVERWRITE_STEP_COUNT }, (_, index) => index);

/** Opens `files` with the semantics of expo-file-system, and throws after `stepLimit` mutations. */
function openDirectory(files, stepLimit = Infinity) {
  let stepCount = 0;
  function runStep(mutate) {
    if (stepCount++ >= stepLimit) throw new Error('Simulated crash');
    mutate();
  }
  return (name) => ({
    exists: files.has(name),
    text: async () => files.get(name),
    delete: () => runStep(() => files.delete(name)),
    write(text) {
      runStep(() => files.set(name, text.slice(0, 1)));
      runStep(() => files.set(name, text));
    },
    rename(newName) {
      if (files.has(newName)) throw new Error(`${newName} already exists`);
      runStep(() => files.set(newName, files.get(name)).delete(name));
    },
  });
}

function interruptOverwrite(stepLimit) {
  const files = new Map([[NAME, 'old']]);
  expect(() => writeAtomicFile(openDirectory(files, stepLimit), NAME, 'new')).toThrow('crash');
  return files;
}

test('a file that was never written reads as null', async () => {
  expect(await readAtomicFile(openDirectory(new Map()), NAME)).toBeNull();
});

test('a complete overwrite leaves only the new file', () => {
  const files = new Map([[NAME, 'old']]);
  writeAtomicFile(openDirectory(files, OVERWRITE_STEP_COUNT), NAME, 'new');
  expect([...files]).toEqual([[NAME, 'new']]);
});

test.each(STEP_COUNTS)('a crash after %i steps leaves the old or the new text', async (count) => {
  const files = interruptOverwrite(count);
  expect(['old', 'new']).toContain(await readAtomicFile(openDirectory(files), NAME));
});

test.each(STEP_COUNTS)('the next write succeeds after a crash after %i steps', (count) => {
  const files = interruptOverwrite(count);
  writeAtomicFile(openDirectory(files), NAME, 'newer');
  expect([...files]).toEqual([[NAME, 'newer']]);
});
