/** A key with its new value, or with null to remove it. */
export type Change = readonly [key: string, value: string | null];

/** Calls take effect in the order in which they are made, whether or not they are awaited. */
export interface KeyValueStore {
  get(key: string): Promise<string | undefined>;
  keys(): Promise<string[]>;
  /** Applies the changes in order. One that fails stops the rest, so put what matters last. */
  write(changes: readonly Change[]): Promise<void>;
  /** Removes a damaged record without deleting it, so that a safety copy can give it back. */
  drop?(key: string): Promise<void>;
  /** Removes everything, leaving no text behind. */
  clear(): Promise<void>;
}

export interface DeviceStorage {
  store: KeyValueStore;
  /** How many records were brought back from the safety copy while opening. */
  restored: number;
  /** Gives a phone's two files what a full disk kept from them. */
  checkpoint?: () => Promise<void>;
  /** Brings back from the safety copy what has been dropped since opening. Resolves to how many. */
  mend?: () => Promise<number>;
  /** Whether a browser agrees not to evict the data. The user may be asked, so it can be slow. */
  persistent?: Promise<boolean>;
  /** Resolves if a browser clears the storage while it is open. Every later call fails. */
  erased?: Promise<void>;
}

/** Waits while another browser tab has the journal, and gives `onInUse` a way to take it over. */
export type OpenDeviceStorage = (onInUse: (takeOver: () => void) => void) => Promise<DeviceStorage>;

/** Storage can't work here at all. The message tells the user what would. */
export class UnsupportedHost extends Error {}

/** The browser cleared the storage while it was open. */
export class StorageErased extends Error {}
