import { formatCount, listOf, plural } from '@/utils/text';

import { shortQuote } from './format/problems';
import { replacements, type ImportPlan, type Replacing } from './importPlan';

/** "3 boards and 1 template", or nothing when there are none of either. */
export function counted(boards: number, templates: number): string {
  return [boards > 0 && plural(boards, 'board'), templates > 0 && plural(templates, 'template')]
    .filter(Boolean)
    .join(' and ');
}

/** "a, b, c and 4 more". */
export function firstFew(names: string[], most: number = 3): string {
  const rest = names.length - most;
  return listOf(rest > 1 ? [...names.slice(0, most), `${formatCount(rest)} more`] : names);
}

export function ignoredMessage({ ignored }: ImportPlan): string {
  const names = ignored.map(({ name, place }) => `${shortQuote(name)} in ${place}`);
  return `Not part of the backup format, so left out: ${firstFew(names, 12)}.`;
}

/** What an import will do, a line for each kind of change. */
export function previewLines({ boards, templates, blocked, settings }: ImportPlan): string[] {
  const added = counted(boards.added.length, templates.added.length);
  const same = counted(boards.same, templates.same);
  const differing = counted(boards.differing.length, templates.differing.length);
  return [
    added ? `To add: ${added}` : 'Nothing new to add',
    same && `Already here: ${same}`,
    differing && `Here but different: ${differing}`,
    blocked > 0 &&
      `Skipped, so as not to replace data that this version can't read: ${plural(blocked, 'board')}`,
    settings ? "The backup's settings will apply" : 'Your settings stay as they are',
  ].filter((line): line is string => Boolean(line));
}

export function resultMessage({ boards, templates }: ImportPlan, replacing: Replacing): string {
  const boardsReplaced = replacements(boards, replacing).length;
  const templatesReplaced = replacements(templates, replacing).length;
  const added = counted(boards.added.length, templates.added.length);
  const replaced = counted(boardsReplaced, templatesReplaced);
  const kept = counted(
    boards.differing.length - boardsReplaced,
    templates.differing.length - templatesReplaced,
  );
  return [
    added ? `Added ${added}.` : 'Nothing new to add.',
    replaced && `Replaced ${replaced}.`,
    kept && `Kept this device's copy of ${kept}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
