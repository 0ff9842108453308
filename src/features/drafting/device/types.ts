import type { LanguageModel, Loading } from '../engines/model';
import type { RecommendedModel } from '../pipeline/recommendedModels';

export interface ModelFile {
  name: string;
  bytes: number;
  /** Whether it passed the trial, and so suggests ratings. Unset until it has had one. */
  rates?: boolean;
}

/** A file that may replace the working model, which stays as it is until `keep`. */
export interface PickedFile extends ModelFile {
  /** The picker has already copied it, so keeping it takes no more storage. */
  isOwnCopy: boolean;
  /** Puts it where it can be read and loaded. */
  stage: (loading: Loading) => Promise<void>;
  readStart: (length: number) => Promise<Uint8Array>;
  load: (loading: Loading) => Promise<LanguageModel>;
  /** Makes it the working model. The earlier one goes only once this one is whole. */
  keep: (loading: Loading) => Promise<void>;
  /** Clears up whatever picking and staging left behind. */
  release: () => void;
}

/** What drafting needs from a phone or a browser. */
export interface Device {
  /** A phone refuses its graphics processor to an app in the background, which breaks the engine. */
  unloadsInBackground: boolean;
  /** Cheap, and loads no engine. */
  canRunModel: () => boolean;
  /** False where the operating system provides the model. */
  needsFile: () => boolean;
  /** The best of the measured models that this device can run. */
  recommend: () => Promise<RecommendedModel>;
  /** The largest model that fits in memory, and the storage that is free, in bytes. */
  room: () => Promise<{ memory: number; storage: number }>;
  /** Also clears up after an interrupted copy, so it is not for use during one. */
  findFile: () => Promise<ModelFile | undefined>;
  /** Keeps the trial's result with the working file. */
  recordTrial: (rates: boolean) => Promise<void>;
  pickFile: () => Promise<PickedFile | undefined>;
  removeFile: () => Promise<void>;
  loadModel: (loading: Loading) => Promise<LanguageModel>;
}
