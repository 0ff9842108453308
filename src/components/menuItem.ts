export function menuLabel(title: string): string {
  return `Options for ${title}`;
}
