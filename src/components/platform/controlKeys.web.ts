const CHOICES = '[role=radio], [role=tab]';
const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** Space and the arrow keys for switches, checkboxes, radios and tabs, which react-native-web omits. */
export function handleControlKeys(event: KeyboardEvent): void {
  const { target, key } = event;
  if (!(target instanceof HTMLElement) || event.altKey || event.metaKey) return;

  if (key === ' ' && target.matches(`${CHOICES}, [role=checkbox], [role=switch]`)) {
    event.preventDefault();
    if (!event.repeat) target.click();
    return;
  }

  const step = STEPS[key];
  const group = target.closest('[role=radiogroup], [role=tablist]');
  if (!step || !group || !target.matches(CHOICES)) return;
  event.preventDefault();
  const choices = Array.from(group.querySelectorAll<HTMLElement>(CHOICES)).filter(
    (choice) => choice.ariaDisabled !== 'true',
  );
  const next = choices.at((choices.indexOf(target) + step) % choices.length);
  next?.focus();
  next?.click();
}
