import { createStore, type StoreApi } from 'zustand';

export type Readable<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

/**
 * A view of `store` for each key. It reads the same state, but tells its listeners only of the
 * changes that concern its key, so that a tap wakes one row's parts and not every row's.
 */
export function viewsByKey<State>(
  store: Readable<State>,
  concerns: (key: string, state: State, before: State) => boolean,
): (key: string) => Readable<State> {
  const views = new Map<string, Readable<State>>();
  const viewFor = (key: string): Readable<State> => {
    const relay = createStore(store.getState);
    store.subscribe((state, before) => concerns(key, state, before) && relay.setState(state, true));
    return { ...store, subscribe: relay.subscribe };
  };
  return (key) => {
    const view = views.get(key) ?? viewFor(key);
    views.set(key, view);
    return view;
  };
}
