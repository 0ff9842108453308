import { plural } from '@/utils/text';

import type { ImportPlan, Preference } from './importPlan';

/** "3 boards and 1 template", or nothing when there are none of either. */
function counted(boards: number, templates: number): string {
  return [boards > 0 && plural(boards, 'board'), templates > 0 && plural(templates, 'template')]
    .filter(Boolean)
    .join(' and ');
}

function tally({ boards, templates }: ImportPlan): Record<'added' | 'same' | 'differing', string> {
  return {
    added: counted(boards.added.length, templates.added.length),
    same: counted(boards.same, templates.same),
    differing: counted(boards.differing.length, templates.differing.length),
  };
}

/** What an import will do, a line for each kind of change. */
export function previewLines(plan: ImportPlan): string[] {
  const { added, same, differing } = tally(plan);
  return [
    added ? `To add: ${added}` : 'Nothing new to add',
    same && `Already here: ${same}`,
    differing && `Here but different: ${differing}`,
    plan.blocked > 0 &&
      `Skipped, so as not to replace data that this version can't read: ${plural(plan.blocked, 'board')}`,
    plan.settings ? "The backup's settings will apply" : 'Your settings stay as they are',
  ].filter((line): line is string => Boolean(line));
}

export function resultMessage(plan: ImportPlan, prefer: Preference): string {
  const { added, differing } = tally(plan);
  const choice = prefer === 'backup' ? 'Replaced' : "Kept this device's copy of";
  return [added ? `Added ${added}.` : 'Nothing new to add.', differing && `${choice} ${differing}.`]
    .filter(Boolean)
    .join(' ');
}
