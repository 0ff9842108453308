import { templatesSchema, type Template } from '@/features/domain/template';
import type { OnProgress } from '@/utils/batches';

import { attempt } from './failures';
import type { History } from './history';
import { Boards } from './repository/boards';
import { UnsavedForms } from './repository/unsavedForms';
import { INDEX_KEY, SETTINGS_KEY, TEMPLATES_KEY } from './repository/keys';
import { lease, type Lease } from './repository/lease';
import { Records, type Trouble } from './repository/records';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './repository/settingsSchema';
import { SavedValue } from './savedValue';
import { useJournalState } from './state';
import { StorageErased, type DeviceStorage } from './storage/keyValue';

interface OpenJournal {
  storage: DeviceStorage;
  store: Lease;
  boards: Boards;
  unsaved: UnsavedForms;
  settings: SavedValue<Settings>;
  templates: SavedValue<Template[]>;
  loaded: Map<string, SavedValue<History>>;
}

let current: OpenJournal | undefined;
let detected: Pick<Settings, 'aiAvailable'> | undefined;

/** For the store's own actions. No screen is mounted before the journal is open. */
export function journal(): OpenJournal {
  if (!current) throw new Error('The journal is not open');
  return current;
}

function showSettings(settings: Settings): void {
  useJournalState.setState({ settings: { ...settings, ...detected } });
}

/** It describes the device, so it needs no write: neither a full disk nor Delete all undoes it. */
export function setAiAvailable(aiAvailable: boolean): void {
  detected = { aiAvailable };
  const { settings } = useJournalState.getState();
  if (settings.aiAvailable !== aiAvailable) showSettings(settings);
}

/** `onProgress` hears of any boards that must be read to bring the index up to date. */
export async function openJournal(storage: DeviceStorage, onProgress?: OnProgress): Promise<void> {
  const { setState } = useJournalState;
  const store = lease(storage.store);
  const [keys, index] = await Promise.all([store.keys(), store.get(INDEX_KEY)]);
  const records = new Records(store, keys, (troubles) => setState({ troubles }));
  const [boards, unsaved, settings, templates] = await Promise.all([
    Boards.open(records, keys, index, onProgress),
    UnsavedForms.open(store, keys),
    records.read(SETTINGS_KEY, settingsSchema),
    records.read(TEMPLATES_KEY, templatesSchema),
  ]);
  // Now, or the next template or setting to be saved would take the place of all the others.
  const mended = useJournalState.getState().troubles.length > 0 && (await storage.mend?.());
  if (mended) return openJournal({ ...storage, restored: storage.restored + mended }, onProgress);
  current = {
    storage,
    store,
    boards,
    unsaved,
    settings: new SavedValue(
      settings ?? DEFAULT_SETTINGS,
      (value) => records.write(SETTINGS_KEY, value),
      showSettings,
    ),
    templates: new SavedValue(
      templates ?? [],
      (value) => records.write(TEMPLATES_KEY, value),
      (value) => setState({ templates: value }),
    ),
    loaded: new Map(),
  };
  setState({
    summaries: boards.summaries(),
    loaded: {},
    restored: storage.restored,
    erased: false,
  });
  void storage.persistent?.then((granted) => setState({ evictable: !granted }));
  void storage.erased?.then(() => {
    if (boards !== journal().boards) return;
    boards.fallBackTo([...journal().loaded.values()].map(({ latest }) => latest.board));
    setState({ erased: true, summaries: boards.summaries(), troubles: [] });
  });
}

/** Does the work that taps put off. Call it when the app goes to the background. */
export async function checkpoint(): Promise<void> {
  const { boards, storage } = journal();
  await boards.saveIndex();
  await storage.checkpoint?.();
}

/** Clears every record, unsaved form and undo step, the safety copy and whatever was quarantined. */
export function deleteEverything(): Promise<boolean> {
  return attempt(async () => {
    const { storage, store, loaded } = journal();
    if (useJournalState.getState().erased) throw new StorageErased();
    store.end();
    loaded.clear();
    // After a failure too, so that the screens show whatever is left.
    await store.clear().finally(() => openJournal({ ...storage, restored: 0 }));
    return true;
  }, false);
}

/** The user has seen what the safety copy restored at this launch. */
export function forgetRestored(): void {
  useJournalState.setState({ restored: 0 });
}

/** A troubled record exactly as it was stored. */
export function readRaw({ key }: Trouble): Promise<string | undefined> {
  return journal().storage.store.get(key);
}
