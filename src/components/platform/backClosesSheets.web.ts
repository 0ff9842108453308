import { flushSync } from 'react-dom';

import { useOpenSheets } from '../sheet/openSheets';

// A page can't refuse Back, so a sheet adds a spare history entry for Back to use up. Removing it
// takes time, and would race with the router. So it outlasts the sheet, and all else steps over it.

const push = history.pushState.bind(history);
const replace = history.replaceState.bind(history);
const go = history.go.bind(history);

/** The spare entry's address, while it is the current one. It survives a reload. */
let spare = currentSpare();
/** Set during a step of our own, which the router must not hear of. */
let onArrival: (() => void) | undefined;

function currentSpare(): string | undefined {
  return history.state?.spare ? location.href : undefined;
}

function addSpare(): void {
  if (spare || onArrival || useOpenSheets.getState().length === 0) return;
  push({ ...history.state, spare: true }, '');
  spare = location.href;
}

/** Makes the router's change wait for a step of our own to end. */
function inTurn<Args extends unknown[]>(change: (...args: Args) => void): (...args: Args) => void {
  return function run(...args): void {
    const first = onArrival;
    if (!first) return change(...args);
    onArrival = (): void => {
      first();
      run(...args);
    };
  };
}

history.pushState = inTurn((state, title, url) => {
  (spare ? replace : push)(state, title, url);
  spare = undefined;
  addSpare();
});

history.replaceState = inTurn((state, title, url) => {
  if (!spare) return replace(state, title, url);
  if (new URL(url ?? spare, spare).href === spare) return replace({ ...state, spare: true }, title);
  onArrival = (): void => {
    replace(state, title, url);
    // Or Forward would lead to the address that was replaced.
    push({ ...state, spare: true }, title);
    spare = location.href;
  };
  go(-1);
});

history.go = inTurn((delta = 0) => {
  if (!spare || delta >= 0) return go(delta);
  spare = undefined;
  go(delta - 1);
});

function onPopState(event: PopStateEvent): void {
  const wentBackFromSpare = spare === location.href && !currentSpare();
  const arrived = onArrival;
  spare = currentSpare();
  onArrival = undefined;
  if (!arrived && !wentBackFromSpare) return;
  event.stopImmediatePropagation();
  if (arrived) return arrived();

  const closeTop = useOpenSheets.getState().at(-1);
  if (!closeTop) return go(-1);
  // Forward again, not a new entry: Chrome's Back skips a page that adds one unprompted.
  onArrival = addSpare;
  flushSync(closeTop);
  if (useOpenSheets.getState().length > 0) go(1);
  else onArrival = undefined;
}

window.addEventListener('popstate', onPopState, true);
useOpenSheets.subscribe(addSpare);
