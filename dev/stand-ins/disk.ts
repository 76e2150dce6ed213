interface StoredFile {
  bytes: Uint8Array;
  /** What a power cut would leave of it. */
  syncedBytes: Uint8Array;
}

const folderOf = (path: string): string => path.split('/').slice(0, -1).join('/');

/** A disk behind a page cache: a file's bytes and a folder's names are each durable once synced. */
export class Disk {
  private files = new Map<string, StoredFile>();
  private syncedNames = new Map<string, StoredFile>();
  private folders = new Set(['']);

  paths(): string[] {
    return [...this.files.keys()].sort();
  }

  namesIn(folder: string): string[] {
    return this.paths()
      .filter((path) => folderOf(path) === folder)
      .map((path) => path.slice(path.lastIndexOf('/') + 1));
  }

  read(path: string): Uint8Array {
    return new Uint8Array(this.find(path).bytes);
  }

  write(path: string, bytes: Uint8Array): void {
    const file = this.files.get(path) ?? { bytes, syncedBytes: new Uint8Array() };
    file.bytes = new Uint8Array(bytes);
    this.files.set(path, file);
    this.folders.add(folderOf(path));
  }

  writeDurably(path: string, bytes: Uint8Array): void {
    this.write(path, bytes);
    this.sync(path);
    this.sync(folderOf(path));
  }

  sync(path: string): void {
    if (this.folders.has(path)) {
      this.syncedNames = new Map([
        ...[...this.syncedNames].filter(([name]) => folderOf(name) !== path),
        ...[...this.files].filter(([name]) => folderOf(name) === path),
      ]);
    } else {
      const file = this.find(path);
      file.syncedBytes = file.bytes;
    }
  }

  move(from: string, to: string): void {
    if (this.files.has(to)) throw new Error(`${to} already exists`);
    this.files.set(to, this.find(from));
    this.files.delete(from);
    this.folders.add(folderOf(to));
  }

  remove(path: string): void {
    this.files.delete(path);
  }

  losePower(keepNames: boolean): void {
    this.files = new Map(keepNames ? this.files : this.syncedNames);
    this.syncedNames = new Map(this.files);
    for (const file of this.files.values()) file.bytes = file.syncedBytes;
  }

  erase(): void {
    this.files.clear();
    this.syncedNames.clear();
  }

  private find(path: string): StoredFile {
    const file = this.files.get(path);
    if (!file) throw new Error(`${path} does not exist`);
    return file;
  }
}
