import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withAppDelegate } from 'expo/config-plugins';

// The folder of src/features/drafting/device/phoneFiles.ts.
const SWIFT = `    var modelFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("models", isDirectory: true)
    try? FileManager.default.createDirectory(at: modelFolder, withIntermediateDirectories: true)
    var modelFolderValues = URLResourceValues()
    modelFolderValues.isExcludedFromBackup = true
    try? modelFolder.setResourceValues(modelFolderValues)`;

/** Keeps the model file out of iCloud backup, which expo-file-system has no call for. */
export default function withModelFolder(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: SWIFT,
      tag: 'model-folder',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
}
