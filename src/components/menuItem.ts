/** A card or a row that opens, and has a menu. */
export interface MenuItemProps {
  title: string;
  onPress: () => void;
  onMenu: () => void;
  testID?: string;
}

export function menuLabel(title: string): string {
  return `Options for ${title}`;
}
