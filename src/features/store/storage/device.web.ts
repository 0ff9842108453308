import { claimJournal } from './browserLock.web';
import { openIndexedDb } from './indexedDb.web';
import { UnsupportedHost, type OpenDeviceStorage } from './keyValue';

const NAME = 'hypothesis-decision-log';

// One claim serves the page's whole life, however often opening is retried.
let claim: Promise<void> | undefined;

export const openDeviceStorage: OpenDeviceStorage = async (onInUse) => {
  if (!window.isSecureContext) {
    throw new UnsupportedHost(
      'A browser can keep this journal only on a secure page. Open it over https, or on localhost.',
    );
  }
  await (claim ??= claimJournal(NAME, onInUse));
  let onErased = (): void => undefined;
  const erased = new Promise<void>((resolve) => (onErased = resolve));
  const store = await openIndexedDb(NAME, onErased);
  return { store, restored: 0, erased, persistent: navigator.storage.persist() };
};
