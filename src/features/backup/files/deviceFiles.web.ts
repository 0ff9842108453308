import { getDocumentAsync } from 'expo-document-picker';

import type { DeviceFiles } from './types';

// Browsers start a download some time after the click, and give no sign that they have.
const DOWNLOAD_GRACE_MS = 60_000;
const offered = new Set<string>();

function withdraw(url: string): void {
  URL.revokeObjectURL(url);
  offered.delete(url);
}

/** Unlike `Blob.text`, this follows a byte-order mark, so it reads Windows' UTF-16 too. */
function readText(file: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsText(file);
  });
}

export const deviceFiles: DeviceFiles = {
  async offer(name, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    offered.add(href);
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => withdraw(href), DOWNLOAD_GRACE_MS);
  },

  async pick() {
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets?.[0]?.file) return undefined;
    const { file, uri } = assets[0];
    return { bytes: file.size, read: () => readText(file), release: () => withdraw(uri) };
  },

  clearCache() {
    offered.forEach(withdraw);
  },
};
