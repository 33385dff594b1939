/** Stands in for expo-file-system, with its refusals: no missing source or folder, and no overwriting unasked. */
export const files = new Map();
const folders = new Set(['file:///documents', 'file:///cache']);

export const Paths = {
  document: { uri: 'file:///documents' },
  cache: { uri: 'file:///cache' },
  availableDiskSpace: 1e9,
};
export const FileMode = { ReadOnly: 'r' };

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return folders.has(this.uri);
  }
  create() {
    folders.add(this.uri);
  }
  delete() {
    if (!folders.delete(this.uri)) throw new Error('No such folder');
    for (const uri of files.keys()) if (uri.startsWith(`${this.uri}/`)) files.delete(uri);
  }
}

export class File {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return files.has(this.uri);
  }
  async text() {
    return files.get(this.uri);
  }
  /** A file is base64, or a picture that has its first bytes in `head`. */
  open() {
    if (!this.exists) throw new Error('No such file');
    const content = files.get(this.uri);
    const bytes = typeof content === 'string' ? Buffer.from(content, 'base64') : Buffer.from(content.head ?? []);
    return { readBytes: (length) => Uint8Array.from(bytes.subarray(0, length)), close() {} };
  }
  write(content) {
    if (!folders.has(this.uri.replace(/\/[^/]*$/, ''))) throw new Error('No such folder');
    files.set(this.uri, content);
  }
  delete() {
    if (!files.delete(this.uri)) throw new Error('No such file');
  }
  async move(target, { overwrite } = {}) {
    if (!this.exists || (target.exists && !overwrite)) throw new Error('Cannot move');
    target.write(files.get(this.uri));
    this.delete();
    this.uri = target.uri;
  }
}
