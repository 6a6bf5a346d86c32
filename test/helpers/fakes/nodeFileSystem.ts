import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** The part of expo-file-system that the adapters use, on a temporary directory. */
class Entry {
  uri: string;

  constructor(parent: string | { uri: string }, ...names: string[]) {
    this.uri = path.join(typeof parent === 'string' ? parent : parent.uri, ...names);
  }

  get name() {
    return path.basename(this.uri);
  }

  get exists() {
    return fs.existsSync(this.uri);
  }

  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn();

  get size() {
    return fs.statSync(this.uri).size;
  }

  text = () => fs.promises.readFile(this.uri, 'utf8');
  bytes = async () => new Uint8Array(await fs.promises.readFile(this.uri));
  write = (content: string | Uint8Array, options?: { encoding: 'base64' }) =>
    fs.writeFileSync(this.uri, content, options);
  move = (destination: File) => fs.promises.rename(this.uri, destination.uri);
  moveSync = (destination: File) => fs.renameSync(this.uri, destination.uri);
  rename = (name: string) => fs.renameSync(this.uri, path.join(path.dirname(this.uri), name));
}

export class Directory extends Entry {
  create = () => fs.mkdirSync(this.uri, { recursive: true });
  list = () => fs.readdirSync(this.uri).map((name) => new File(this, name));
}

const root = { uri: fs.mkdtempSync(path.join(tmpdir(), 'vitrine-files-')) };

export const Paths = {
  document: new Directory(root, 'document'),
  cache: new Directory(root, 'cache'),
  availableDiskSpace: Infinity,
};

export function createCacheFile(name: string, content: string | Uint8Array): File {
  Paths.cache.create();
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

export function listAllFiles(): string[] {
  const entries = fs.readdirSync(root.uri, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

export function removeAllFiles(): void {
  fs.rmSync(root.uri, { recursive: true, force: true });
}
