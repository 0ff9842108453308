import { z } from 'zod';

import { isDay } from '@/utils/days';
import { cleanText } from '@/utils/text';

import { storedTextProblem, TEXT_RULES, type TextRule } from './limits';

// Zod compiles its checks with `new Function`, which the content security policy forbids.
z.config({ jitless: true });

export const idField = z.guid();

export const dayField = z.string().refine(isDay, 'Expected a real date, written YYYY-MM-DD.');

/** Kept in UTC with milliseconds, so that instants compare correctly as strings. */
export const instantField = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString())
  // A zone can push the first or last year into a form that could not be read back.
  .refine((text) => /^\d/.test(text), 'It must fall in the years 0 to 9999.');

export function textField(rule: TextRule): z.ZodString {
  return z
    .string()
    .overwrite(cleanText)
    .superRefine((text, context) => {
      const message = storedTextProblem(rule, text);
      if (message) context.addIssue({ code: 'custom', message });
    });
}

/** Absent, null and blank all read as absent. */
export function optional<T>(field: z.ZodType<T>): z.ZodOptional<z.ZodType<T | undefined>> {
  return field
    .nullable()
    .transform((value) => (value === null || value === '' ? undefined : value))
    .optional();
}

export const noteField = optional(textField(TEXT_RULES.note));

/** False reads as absent, so that equal boards are stored alike. */
export const flagField = optional(z.boolean().transform((on) => on || undefined));
