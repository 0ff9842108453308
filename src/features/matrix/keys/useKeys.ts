import type { KeyHandler, KeyOwner } from './keyMeanings';

/** Whether to mention the keys. */
export const HAS_KEYBOARD: boolean = false;

/** Phones send the app no key presses outside a text field. */
export function useKeys(_owner: KeyOwner, _handler: KeyHandler): void {}
