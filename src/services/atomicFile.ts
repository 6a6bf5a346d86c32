import type { File } from 'expo-file-system';

/** Returns a handle for a name in one directory. The file need not exist. */
export type GetFile = (
  name: string,
) => Pick<File, 'exists' | 'delete' | 'rename' | 'text' | 'write'>;

/*
 * Neither `File.write` nor a rename onto an existing file is atomic, so a write has three steps:
 * write NAME.partial, rename it to NAME.next (the commit point), and replace NAME with NAME.next.
 */
const getPartialName = (name: string) => `${name}.partial`;
const getNextName = (name: string) => `${name}.next`;

function finishCommittedWrite(getFile: GetFile, name: string): void {
  const nextFile = getFile(getNextName(name));
  if (!nextFile.exists) return;
  const file = getFile(name);
  if (file.exists) file.delete();
  nextFile.rename(name);
}

/** After a crash at any point, `readAtomicFile` returns either the previous text or `text`. */
export function writeAtomicFile(getFile: GetFile, name: string, text: string): void {
  finishCommittedWrite(getFile, name);
  const partialFile = getFile(getPartialName(name));
  partialFile.write(text);
  partialFile.rename(getNextName(name));
  finishCommittedWrite(getFile, name);
}

export async function readAtomicFile(getFile: GetFile, name: string): Promise<string | null> {
  finishCommittedWrite(getFile, name);
  const file = getFile(name);
  return file.exists ? file.text() : null;
}
