/** The URIs of the existing files and directories. */
export const entries = new Set();

class Entry {
  constructor(parent, ...names) {
    this.uri = [parent.uri ?? parent, ...names].join('/');
  }

  get exists() {
    return entries.has(this.uri);
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  assertExists() {
    if (!this.exists) throw new Error(`uri=${this.uri} does not exist`);
  }

  listDescendantUris() {
    return [...entries].filter((uri) => uri.startsWith(`${this.uri}/`));
  }

  delete() {
    this.assertExists();
    for (const uri of [this.uri, ...this.listDescendantUris()]) entries.delete(uri);
  }
}

// Like expo-file-system's classes, these throw on a missing source, parent or target.

export class File extends Entry {
  copy(destination) {
    this.assertExists();
    destination.parentDirectory.assertExists();
    entries.add(destination.uri);
  }
}

export class Directory extends Entry {
  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`uri=${this.uri} already exists`);
    entries.add(this.uri);
  }

  list() {
    this.assertExists();
    return this.listDescendantUris().map((uri) => new File(uri));
  }
}

export const Paths = {
  cache: new Directory('file:///cache'),
  document: new Directory('file:///documents'),
};

export function addFile(uri) {
  entries.add(uri).add(new File(uri).parentDirectory.uri);
  return uri;
}
