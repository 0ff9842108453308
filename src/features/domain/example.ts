import { z } from 'zod';

import { boardSeedSchema } from './seed';

/** A board of the starter library. */
export const exampleSchema = z.object({
  id: z.string(),
  /** Whose decision it is: "Doctor". */
  role: z.string(),
  blurb: z.string(),
  /** What the board teaches. Words in braces are the vocabulary's to fill in. */
  lesson: z.string(),
  /** Its first hypothesis is the obvious first guess. */
  seed: boardSeedSchema,
});

export type Example = z.infer<typeof exampleSchema>;
