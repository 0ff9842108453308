import { getDocumentAsync } from 'expo-document-picker';

import type { DeviceFiles } from './types';

// Browsers start a download some time after the click, and give no sign that they have.
const DOWNLOAD_GRACE_MS = 60_000;
const offered = new Set<string>();

function withdraw(url: string): void {
  URL.revokeObjectURL(url);
  offered.delete(url);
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
    return {
      name: file.name,
      size: file.size,
      read: async () => new Uint8Array(await file.arrayBuffer()),
      release: () => withdraw(uri),
    };
  },

  clearCache() {
    offered.forEach(withdraw);
  },
};
