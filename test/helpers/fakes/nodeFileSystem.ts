import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** The part of expo-file-system that the file stores use, on a temporary directory. */
class Entry {
  uri: string;

  constructor(parent: { uri: string }, ...names: string[]) {
    this.uri = path.join(parent.uri, ...names);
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
  write = (text: string) => fs.writeFileSync(this.uri, text);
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

export function listAllFiles(): string[] {
  const entries = fs.readdirSync(root.uri, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

export function removeAllFiles(): void {
  fs.rmSync(root.uri, { recursive: true, force: true });
}
