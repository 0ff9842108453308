import { z } from 'zod';

import { instantField } from '@/features/domain/fields';

export const settingsSchema = z.object({
  plainEnglish: z.boolean().default(false),
  strictBayes: z.boolean().default(false),
  aiAvailable: z.boolean().default(false),
  /** When an export was last started. Whether its file was kept can't be known. */
  lastExportAt: instantField.optional(),
  /** When each notice was last dismissed, by the notice's name. */
  dismissed: z.record(z.string(), instantField).default({}),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
