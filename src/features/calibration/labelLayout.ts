/** The widths of Inter's characters, rounded up, as shares of the font size. */
const DIGIT = 0.65;
const WIDTHS: Record<string, number> = { '%': 1, '.': 0.3, '1': 0.45 };
const LEAST_GAP = 0.3;

/** How far an axis's labels stand from the plot, which clears the largest dot. */
export const AXIS_GAP = 11;

/** The room that a number needs. It is worked out, since a drawing's text can't be measured first. */
export function labelWidth(text: string, fontSize: number): number {
  return [...text].reduce((sum, character) => sum + (WIDTHS[character] ?? DIGIT), 0) * fontSize;
}

/** What to add to a label's `y` to centre its digits there. */
export function centring(fontSize: number): number {
  return fontSize / 3;
}

interface Label {
  text: string;
  /** Its middle. */
  x: number;
}

/** Moves a label just far enough to lie between `left` and `right`. */
export function keptWithin(
  { text, x }: Label,
  left: number,
  right: number,
  fontSize: number,
): Label {
  const half = labelWidth(text, fontSize) / 2;
  return { text, x: Math.min(Math.max(x, left + half), right - half) };
}

/** Puts each of the labels, given from left to right, on the first line where it touches no other. */
export function onLines(labels: Label[], fontSize: number): (Label & { line: number })[] {
  const lineEnds: number[] = [];
  return labels.map((label) => {
    const half = (labelWidth(label.text, fontSize) + LEAST_GAP * fontSize) / 2;
    const free = lineEnds.findIndex((end) => end <= label.x - half);
    const line = free < 0 ? lineEnds.length : free;
    lineEnds[line] = label.x + half;
    return { ...label, line };
  });
}
