import type { SourceFile } from '../format/fileText';

export interface PickedFile extends SourceFile {
  name: string;
  /** Drops the app's copy. The user's own file is never touched. */
  release(): void;
}

export interface DeviceFiles {
  /** Hands a file to the user. Whether they keep it can't be known. */
  offer(name: string, text: string): Promise<void>;
  /** Resolves to nothing when the user cancels. */
  pick(): Promise<PickedFile | undefined>;
  /** Deletes what earlier exports and imports left in the app's cache. */
  clearCache(): void;
}
