import { z } from 'zod';

import { BOARD_STATUSES } from '@/features/domain/board';
import { idField, instantField, noteField, optional } from '@/features/domain/fields';
import { RATING_VALUES } from '@/features/domain/ratings';
import {
  boardFieldsSchema,
  conclusionSchema,
  earlierCallSchema,
  evidenceSchema,
  hypothesisSchema,
  type Board,
} from '@/features/domain/schema';
import { templateSchema, type Template } from '@/features/domain/template';

export const FORMAT = 'hypothesis-decision-log';
export const VERSION = 2;
export const MAX_FILE_BYTES = 100_000_000;

/** The domain's own schemas, flattened: a record names its board instead of sitting in it. */
export const recordSchemas = {
  boards: boardFieldsSchema.extend({ status: z.enum(BOARD_STATUSES) }),
  hypotheses: hypothesisSchema
    .omit({ ratings: true, ratingNotes: true })
    .extend({ boardId: idField }),
  evidence: evidenceSchema.extend({ boardId: idField }),
  // Ratings are most of a file, and their ids are checked by being looked up.
  ratings: z.object({
    boardId: z.string(),
    hypothesisId: z.string(),
    evidenceId: z.string(),
    value: z.enum(RATING_VALUES),
    note: noteField,
    suggested: optional(z.boolean()),
  }),
  conclusions: conclusionSchema.omit({ reminderId: true }).extend({ boardId: idField }),
  earlierCalls: earlierCallSchema.extend({ boardId: idField }),
  templates: templateSchema,
};

export type ListName = keyof typeof recordSchemas;
export type RecordOf<List extends ListName> = z.output<(typeof recordSchemas)[List]>;
export type Lists = { [List in ListName]?: RecordOf<List>[] };

export const LIST_NAMES = Object.keys(recordSchemas) as ListName[];

const uncheckedList = z.custom<unknown[]>(Array.isArray, 'It must be a list.');

/** The file's top level. Its records are checked later, a board at a time. */
export const fileSchema = z.object({
  format: z.literal(FORMAT),
  // Version 2 only adds optional fields, so one reader serves both.
  version: z.literal([1, VERSION]),
  exportedAt: instantField,
  settings: z.object({ plainEnglish: z.boolean(), strictBayes: z.boolean() }),
  boards: uncheckedList,
  hypotheses: uncheckedList,
  evidence: uncheckedList,
  ratings: uncheckedList,
  conclusions: uncheckedList,
  earlierCalls: uncheckedList.nullish(),
  templates: uncheckedList,
});

export type BackupFile = z.infer<typeof fileSchema>;
export type BackupHeader = Pick<BackupFile, 'exportedAt' | 'settings'>;

export interface IgnoredField {
  place: string;
  name: string;
}

export interface Backup extends BackupHeader {
  boards: Board[];
  templates: Template[];
  ignored: IgnoredField[];
}
