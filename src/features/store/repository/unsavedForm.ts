import { z } from 'zod';

/** What a form is about. Its unsaved text goes when that does. */
export type Owner =
  | 'none'
  | { template: string }
  /** Something that exists only in another unsaved form, named here, which has no owner. */
  | { form: string }
  | {
      board: string;
      /** Ids of its hypotheses or evidence. */
      parts?: string[];
      /** Its conclusion's `concludedAt`. */
      conclusion?: string;
    };

const ownerSchema: z.ZodType<Owner> = z.union([
  z.literal('none'),
  z.object({ template: z.string() }),
  z.object({ form: z.string() }),
  z.object({
    board: z.string(),
    parts: z.array(z.string()).optional(),
    conclusion: z.string().optional(),
  }),
]);

const unsavedFieldsSchema = z.record(
  z.string(),
  z.object({
    typed: z.unknown().optional(),
    /** The saved value that it was typed over, as JSON. Release 1.0 did not always record it. */
    over: z.string().optional(),
  }),
);

export const unsavedFormSchema = z.object({
  name: z.string(),
  owner: ownerSchema,
  fields: unsavedFieldsSchema,
});

export type UnsavedFields = z.infer<typeof unsavedFieldsSchema>;
export type UnsavedForm = z.infer<typeof unsavedFormSchema>;
export type FormAddress = Pick<UnsavedForm, 'name' | 'owner'>;

export function keyOf({ name, owner }: FormAddress): string {
  if (owner === 'none' || 'form' in owner) return name;
  if ('template' in owner) return `${name}:${owner.template}`;
  const { board, parts = [], conclusion } = owner;
  return [name, board, ...parts, ...(conclusion ? [conclusion] : [])].join(':');
}
