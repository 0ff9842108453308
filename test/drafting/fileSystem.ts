import type * as Library from 'expo-file-system';

/** The part of expo-file-system that the model file uses, in memory. */
export const disk = new Map<string, Uint8Array>();
/** Each copy waits for this, and fails if it rejects. */
export const copying = { gate: Promise.resolve() };

export const Paths = {
  document: 'file:///documents',
  cache: 'file:///cache',
  availableDiskSpace: 9e9,
};
export const FileMode = { ReadOnly: 'r' };

class Entry {
  uri: string;
  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
}

type Used = 'uri' | 'name' | 'exists' | 'size' | 'create' | 'delete' | 'copy' | 'move';

export class File extends Entry implements Pick<Library.File, Used> {
  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }
  get exists() {
    return disk.has(this.uri);
  }
  get size() {
    return this.bytes().length;
  }
  private bytes() {
    const bytes = disk.get(this.uri);
    if (!bytes) throw new Error('File does not exist');
    return bytes;
  }
  create() {
    disk.set(this.uri, new Uint8Array());
  }
  open(): Pick<Library.FileHandle, 'readBytes' | 'close'> {
    const readBytes = (length: number) => {
      // On Android, garbage collection can close such a handle at any moment.
      if (this.uri.startsWith('content://')) throw new Error('Bad file descriptor');
      return Uint8Array.from(this.bytes().subarray(0, length));
    };
    return { readBytes, close() {} };
  }
  delete() {
    this.bytes();
    disk.delete(this.uri);
  }
  async copy(to: { uri: string }) {
    await copying.gate;
    disk.set(to.uri, this.bytes());
  }
  /** As in the library, the object follows the file. */
  async move(to: { uri: string }) {
    await this.copy(to);
    this.delete();
    this.uri = to.uri;
  }
}

export class Directory extends Entry implements Pick<Library.Directory, 'exists' | 'create'> {
  exists = true;
  create() {}
  list() {
    return [...disk.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
}
