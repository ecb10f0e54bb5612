// An in-memory expo-file-system. Like the real one on Android, it rejects a URI
// with unencoded characters, and it deletes or moves any URI that it is given.

export const CACHE_URI = "file:///var/App/Library/Caches/";
export const TMP_URI = "file:///var/App/tmp/";

export const disk = {
  /** Text content by decoded URI. */
  files: new Map<string, string>(),
  directories: new Set<string>(),
  freeBytes: 0,
  /** Makes each copy fail after writing part of its destination. */
  copyError: null as Error | null,
};

export function resetDisk(files: Record<string, string> = {}): void {
  disk.files = new Map();
  disk.directories = new Set();
  disk.freeBytes = 50_000_000_000;
  disk.copyError = null;
  for (const [uri, content] of Object.entries(files)) writeFile(uri, content);
}

export function writeFile(uri: string, content: string): void {
  new Directory(getParent(uri)).create();
  disk.files.set(toKey(uri), content);
}

export function readFile(uri: string): string | undefined {
  return disk.files.get(toKey(uri));
}

function toKey(uri: string): string {
  if (!/^[\w%:/.()!'*~-]+$/.test(uri)) throw new Error(`Illegal URI: ${uri}`);
  return decodeURIComponent(uri).replace("/private/", "/").replace(/\/$/, "");
}

function getParent(uri: string): string {
  return uri.slice(0, Math.max(0, uri.lastIndexOf("/")));
}

function toUri(key: string): string {
  return encodeURI(key).replace(/[^\w%:/.()!'*~-]/g, encodeURIComponent);
}

class Entry {
  readonly key: string;

  constructor(readonly uri: string) {
    this.key = toKey(uri);
  }

  get name(): string {
    return this.key.slice(this.key.lastIndexOf("/") + 1);
  }

  delete(): void {
    for (const entries of [disk.files, disk.directories]) {
      for (const key of entries.keys()) {
        if (`${key}/`.startsWith(`${this.key}/`)) entries.delete(key);
      }
    }
  }
}

class File extends Entry {
  get exists(): boolean {
    return disk.files.has(this.key);
  }

  get size(): number {
    return readFile(this.uri)?.length ?? 0;
  }

  open(mode: string) {
    if (mode !== FileMode.ReadOnly) throw new Error(`Opened with mode ${mode}`);
    const bytes = new TextEncoder().encode(readFile(this.uri));
    return { readBytes: (count: number) => bytes.slice(0, count), close() {} };
  }

  async copy(destination: File): Promise<void> {
    this.writeTo(destination);
    if (disk.copyError) throw disk.copyError;
  }

  async move(destination: File): Promise<void> {
    this.writeTo(destination);
    this.delete();
  }

  private writeTo(destination: File): void {
    const content = readFile(this.uri);
    if (content === undefined) throw new Error(`No file at ${this.uri}`);
    if (!disk.directories.has(getParent(destination.key))) {
      throw new Error(`No directory for ${destination.uri}`);
    }
    disk.files.set(destination.key, content);
  }
}

class Directory extends Entry {
  get exists(): boolean {
    return disk.directories.has(this.key);
  }

  create(): void {
    for (let key = this.key; key; key = getParent(key)) {
      disk.directories.add(key);
    }
  }

  list(): Entry[] {
    const listChildUris = (keys: Iterable<string>) =>
      [...keys].filter((key) => getParent(key) === this.key).map(toUri);
    return [
      ...listChildUris(disk.files.keys()).map((uri) => new File(uri)),
      ...listChildUris(disk.directories).map((uri) => new Directory(uri)),
    ];
  }
}

const FileMode = { ReadOnly: "r" };

const Paths = {
  cache: { uri: CACHE_URI },
  basename: (uri: string) => new Entry(uri).name,
};

export const fileSystem = { Directory, File, FileMode, Paths };

export const legacyFileSystem = {
  getFreeDiskStorageAsync: async () => disk.freeBytes,
  getTotalDiskCapacityAsync: async () => 128_000_000_000,
  copyAsync: ({ from, to }: { from: string; to: string }) =>
    new File(from).copy(new File(to)),
};
