import { z } from 'zod';

import { instantField } from '@/features/domain/fields';

/** What an export held, so that later changes can be told without trusting a clock. */
const exportRecordSchema = z.object({
  at: instantField,
  checksum: z.number(),
  hadConclusion: z.boolean(),
});

export type ExportRecord = z.infer<typeof exportRecordSchema>;

export const settingsSchema = z.object({
  plainEnglish: z.boolean().default(false),
  strictBayes: z.boolean().default(false),
  aiAvailable: z.boolean().default(false),
  /** When an export was last started. */
  lastExportAt: instantField.optional(),
  /** The last export, until the person says whether they kept its file. */
  unconfirmedExport: exportRecordSchema.optional(),
  /** The last export that they say they kept. */
  keptExport: exportRecordSchema.optional(),
  /** Each file whose import began and has not ended: what tells it from others, and its name. */
  unfinishedImports: z.array(z.object({ id: z.string(), name: z.string() })).optional(),
  /** When each notice was last dismissed, by the notice's name. */
  dismissed: z.record(z.string(), instantField).default({}),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
