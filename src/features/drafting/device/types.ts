import type { Engine, Loading } from '../engines/engine';

export interface ModelFile {
  name: string;
  bytes: number;
}

export interface PickedFile extends ModelFile {
  /** The picker has already copied it, so keeping it takes no more storage. */
  isOwnCopy: boolean;
  readStart: (length: number) => Promise<Uint8Array>;
  /** Puts it in the app's storage. The earlier model goes only once this one is whole. */
  keep: (loading: Loading) => Promise<void>;
  /** Clears up whatever picking left behind. */
  release: () => void;
}

/** What drafting needs from a phone or a browser. */
export interface Device {
  /** What to know before downloading a model for this kind of device. */
  caveat?: string;
  /** Cheap, and loads no engine. */
  canRunModel: () => boolean;
  /** False where the operating system provides the model. */
  needsFile: () => boolean;
  /** The largest model that fits in memory, and the storage that is free, in bytes. */
  room: () => Promise<{ memory: number; storage: number }>;
  findFile: () => Promise<ModelFile | undefined>;
  pickFile: () => Promise<PickedFile | undefined>;
  removeFile: () => Promise<void>;
  loadEngine: (loading: Loading) => Promise<Engine>;
}
