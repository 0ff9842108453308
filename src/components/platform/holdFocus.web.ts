import { isShown } from './isShown.web';

const dialogs: HTMLElement[] = [];
/** Where focus returns when a dialog's own opener was in a dialog that it replaced. */
let openerOnPage: Element | null = null;

function disableAllButTop(): void {
  const layers = [document.getElementById('app'), ...dialogs];
  layers.forEach((layer, index) => {
    if (layer) layer.inert = index < layers.length - 1;
  });
}

function wrapTab(dialog: HTMLElement, event: KeyboardEvent): void {
  const stops = Array.from(dialog.querySelectorAll<HTMLElement>('*')).filter(
    (element) => element.tabIndex >= 0 && !element.matches(':disabled'),
  );
  const [first, last] = [stops.at(0), stops.at(-1)];
  const focused = document.activeElement;
  const leaving = event.shiftKey ? focused === first || focused === dialog : focused === last;
  if (!leaving) return;
  event.preventDefault();
  (event.shiftKey ? last : first)?.focus();
}

/** The dialog may have removed its own opener, as Delete does. */
function placeOnPage(): Element | undefined {
  const places = [openerOnPage, ...document.querySelectorAll('[role=main]')];
  return places.find((place) => place && isShown(place)) ?? undefined;
}

/** Keeps keyboard and screen reader inside a browser dialog until the returned function is called. */
export function holdFocus(
  dialog: HTMLElement,
  opener: Element | null,
  onEscape: () => void,
): () => void {
  const onKeyDown = (event: KeyboardEvent): void => {
    if (dialogs.at(-1) !== dialog || event.isComposing) return;
    if (event.key === 'Tab') wrapTab(dialog, event);
    if (event.key !== 'Escape') return;
    event.stopImmediatePropagation();
    if (!event.repeat) onEscape();
  };

  dialog.tabIndex = -1;
  if (opener?.closest('#app')) openerOnPage = opener;
  dialogs.push(dialog);
  disableAllButTop();
  if (!dialog.contains(document.activeElement)) dialog.focus({ preventScroll: true });
  // Captured, because text fields stop their keys from bubbling.
  document.addEventListener('keydown', onKeyDown, true);

  return () => {
    document.removeEventListener('keydown', onKeyDown, true);
    dialogs.splice(dialogs.indexOf(dialog), 1);
    disableAllButTop();
    const below = dialogs.at(-1);
    const target = below ? (below.contains(opener) ? opener : below) : placeOnPage();
    if (target instanceof HTMLElement) target.focus({ preventScroll: true });
  };
}
