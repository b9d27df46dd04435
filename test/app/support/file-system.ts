/** Stands in for expo-file-system, by its documented behaviour. */
export const disk = new Map<string, Uint8Array>();

export const Paths = {
  document: { uri: 'file:///app/1/Documents' },
  cache: { uri: 'file:///app/1/Caches' },
};

export class File {
  readonly uri: string;
  readonly type = 'image/jpeg';

  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get exists() {
    return disk.has(this.uri);
  }

  create() {
    this.write(new Uint8Array());
  }

  write(bytes: Uint8Array) {
    disk.set(this.uri, bytes);
  }

  async bytes() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return disk.get(this.uri);
  }

  async arrayBuffer() {
    return Uint8Array.from(await this.bytes()).buffer;
  }

  delete() {
    if (!disk.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}
