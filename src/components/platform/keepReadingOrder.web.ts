/** Tab and screen readers follow the document, in which a list leaves its reused rows unordered. */
export function keepReadingOrder(list: HTMLElement | undefined): void {
  const holder = list?.querySelector('[data-testid=list-row]')?.parentElement;
  if (!holder) return;
  const rows = Array.from(holder.children as HTMLCollectionOf<HTMLElement>);
  rows.sort((a, b) => parseFloat(b.style.top) - parseFloat(a.style.top));
  let next: HTMLElement | null = null;
  for (const row of rows) {
    // Moving a row would take its focus, so the others go around that one.
    const stays = row.nextSibling === next || row.contains(document.activeElement);
    if (!stays) holder.insertBefore(row, next);
    next = row;
  }
}
