import type { z } from 'zod';

import { formatCount, quoted } from '@/utils/text';

import { recordSchemas, type ListName, type RecordOf } from './records';

/** Why a file can't be imported. The message is for the screen, and may quote a title. */
export class BadBackup extends Error {}

/** A record as the file has it, with its place there. */
export interface Entry<List extends ListName = ListName> {
  list: List;
  index: number;
  raw: unknown;
}

const LONGEST_QUOTE = 40;

export function fieldOf(raw: unknown, name: string): unknown {
  return (raw as Record<string, unknown> | null | undefined)?.[name];
}

export function shortQuote(text: string): string {
  const shown = Array.from(text.slice(0, 2 * LONGEST_QUOTE))
    .slice(0, LONGEST_QUOTE)
    .join('');
  return quoted(shown === text ? text : `${shown}…`);
}

function placeOf({ list, index, raw }: Entry): string {
  const label = fieldOf(raw, 'title') ?? fieldOf(raw, 'name');
  const title = typeof label === 'string' && label.trim() ? ` (${shortQuote(label)})` : '';
  return `Record ${formatCount(index + 1)} of "${list}"${title}`;
}

export function badRecord(entry: Entry, cause: string): BadBackup {
  return new BadBackup(`${placeOf(entry)}: ${cause}`);
}

export function duplicate(entry: Entry): BadBackup {
  return badRecord(entry, 'An earlier record has the same id.');
}

const KINDS: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'an object',
  guid: 'a UUID',
  datetime: 'a date and time with a zone, such as 2026-06-01T12:00:00Z',
};

function expectation(issue: z.core.$ZodIssue): string {
  switch (issue.code) {
    case 'invalid_type':
      return `It must be ${KINDS[issue.expected] ?? issue.expected}.`;
    case 'invalid_format':
      return `It must be ${KINDS[issue.format] ?? issue.format}.`;
    case 'invalid_value':
      return `It must be ${issue.values.join(' or ')}.`;
    case 'too_small':
      return `It must be at least ${issue.minimum}.`;
    case 'too_big':
      return issue.origin === 'array'
        ? `It may hold at most ${issue.maximum}.`
        : `It must be at most ${issue.maximum}.`;
    default:
      return issue.message;
  }
}

/** The first thing that a schema found wrong with `raw`, in plain words. */
export function causeOf({ issues: [issue] }: z.ZodError, raw: unknown): string {
  if (!issue?.path.length) return issue ? expectation(issue) : '';
  const field = `"${issue.path.join('.')}"`;
  const value = issue.path.reduce((parent, key) => fieldOf(parent, String(key)), raw);
  if (value == null) return `${field} is missing.`;
  const found = typeof value === 'object' ? 'wrong' : shortQuote(String(value));
  return `${field} is ${found}. ${expectation(issue)}`;
}

export function checked<List extends ListName>(entry: Entry<List>): RecordOf<List> {
  const { data, error } = recordSchemas[entry.list].safeParse(entry.raw);
  if (error) throw badRecord(entry, causeOf(error, entry.raw));
  return data as RecordOf<List>;
}
