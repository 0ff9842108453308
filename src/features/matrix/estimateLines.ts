/** A little over Inter's average, so that an estimate errs towards too many lines. */
const CHARACTER_WIDTH_EM = 0.56;
/** Chinese, Japanese and Korean. An emoji already counts twice in a string's length. */
const DOUBLE_WIDTH = /[\u2e80-\ud7af\uff00-\uff60]/g;

function charactersPerLine(fontSize: number, width: number): number {
  return Math.max(1, Math.floor(width / (fontSize * CHARACTER_WIDTH_EM)));
}

/** About how many lines a text wraps to, for reserving room before it is drawn. */
export function estimateLines(text: string, fontSize: number, width: number): number {
  const perLine = charactersPerLine(fontSize, width);
  let lines = 1;
  let used = 0;
  for (const { length } of text.replace(DOUBLE_WIDTH, '..').split(/\s+/)) {
    if (used > 0 && used + 1 + length <= perLine) {
      used += 1 + length;
      continue;
    }
    const broken = Math.max(0, Math.ceil(length / perLine) - 1);
    lines += broken + (used > 0 ? 1 : 0);
    used = length - broken * perLine;
  }
  return lines;
}
