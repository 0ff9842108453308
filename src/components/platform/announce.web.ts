// A live region speaks only changes, so it must be on the page before the first one.
const region = document.body.appendChild(document.createElement('div'));
region.className = 'announcer';
region.setAttribute('aria-live', 'polite');

export function announce(text: string): void {
  // A new node each time, so that the same words twice are spoken twice.
  region.replaceChildren(text);
}

export function announceOnPhone(_text: string): void {}
