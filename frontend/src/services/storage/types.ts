export interface Disk<Value> {
  get: (key: string) => Promise<Value | null>;
  /** Resolves once the value is stored, and rejects if it could not be. */
  set: (key: string, value: Value) => Promise<void>;
  remove: (key: string) => Promise<void>;
  keys?: () => Promise<readonly string[]>;
}

export type KeyValueStore = Required<Disk<string>>;

export interface Vault extends Omit<KeyValueStore, 'keys'> {
  /** What it holds is still there after the app is deleted and installed again. */
  outlivesApp?: boolean;
}

/** Copies of server data: large, and safe to lose. */
export interface CacheStore extends Pick<KeyValueStore, 'get' | 'set'> {
  clear: () => Promise<void>;
}

/** Runs `work` when no other work of that name is running. */
export type Exclusive = <Result>(name: string, work: () => Promise<Result>) => Promise<Result>;
