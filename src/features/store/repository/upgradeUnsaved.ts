import { z } from 'zod';

import type { Owner, UnsavedFields, UnsavedForm } from './unsavedForm';

const promptSchema = z.object({ saved: z.string(), text: z.string() });
const changedFieldsSchema = z.record(z.string(), z.unknown()).catch({});

function ownerIn(key: string): Owner {
  const [name, id, ...rest] = key.split(':');
  if (!id) return key.startsWith('proposal-') ? { form: 'proposal' } : 'none';
  if (name === 'name' || name === 'board-from') return { template: id };
  if (name === 'check-in') return { board: id, conclusion: rest.join(':') };
  return { board: id, parts: rest };
}

function fieldsIn(value: unknown, textField: string): UnsavedFields {
  if (typeof value === 'string') return { [textField]: { typed: value } };
  const prompt = promptSchema.safeParse(value).data;
  if (prompt) return { [textField]: { typed: prompt.text, over: JSON.stringify(prompt.saved) } };
  const changed = Object.entries(changedFieldsSchema.parse(value));
  return Object.fromEntries(changed.map(([field, typed]) => [field, { typed }]));
}

/** Reads what release 1.0 stored, which named an owner only in its key. */
export function upgradeUnsaved(key: string, value: unknown): UnsavedForm[] {
  const [name = '', board = ''] = key.split(':');
  const owner = ownerIn(key);
  switch (name) {
    case 'proposal':
      return [{ name, owner, fields: { proposal: { typed: value } } }];
    case 'title':
      return [{ name: 'title-and-question', owner, fields: fieldsIn(value, 'title') }];
    case 'rating-notes':
      return Object.entries(fieldsIn(value, 'text')).map(([cell, text]) => ({
        name: 'rating-note',
        owner: { board, parts: cell.split(':') },
        fields: { text },
      }));
    default:
      return [{ name, owner, fields: fieldsIn(value, 'text') }];
  }
}
