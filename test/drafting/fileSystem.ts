/** The part of expo-file-system that the model file uses, in memory. */
export const disk = new Map<string, Uint8Array>();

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

export class File extends Entry {
  get name() {
    return this.uri.split('/').pop();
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
  open() {
    return { readBytes: (length: number) => this.bytes().subarray(0, length), close() {} };
  }
  delete() {
    this.bytes();
    disk.delete(this.uri);
  }
  async copy(to: File) {
    disk.set(to.uri, this.bytes());
  }
  /** As in the library, the object follows the file. */
  async move(to: File) {
    await this.copy(to);
    this.delete();
    this.uri = to.uri;
  }
}

export class Directory extends Entry {
  exists = true;
  create() {}
  list() {
    return [...disk.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
}
