import { useRef } from 'react';
import { z } from 'zod';

import { useForm, type Form } from '@/features/forms/useForm';
import { useLatest } from '@/utils/useLatest';

import { proposalSchema, type Proposal } from './proposal';
import { readProposal } from './readProposal';

export const REVIEW_FORM = 'proposal';

export type Change = (proposal: Proposal) => Proposal;

interface ReviewValues {
  proposal: Proposal | null;
  /** For Undo, the latest last. */
  earlier: Proposal[];
}

export interface ReviewControl {
  form: Form<ReviewValues>;
  /** Starts afresh, without the last review's unsaved text or undo steps. */
  open: (proposal: Proposal) => void;
  /** A change of the person's. */
  edit: (change: Change) => void;
  /** A change of the model's, which is no step to undo and is not lost by undoing one. */
  receive: (change: Change) => void;
  undo: () => void;
}

/** The draft under review, which outlasts Back and a restart. `create` says if it was saved. */
export function useReview(
  description: string,
  create: (proposal: Proposal) => Promise<boolean>,
): ReviewControl {
  const created = useRef(false);
  const form = useForm<ReviewValues>({
    name: REVIEW_FORM,
    owner: 'none',
    schema: z.object({
      proposal: z.unknown().transform((kept) => readProposal(kept, description) ?? null),
      earlier: z.array(proposalSchema),
    }),
    saved: { proposal: null, earlier: [] },
    notKept: ['earlier'],
    async save({ proposal }) {
      created.current = proposal !== null && (await create(proposal));
      return created.current;
    },
  });

  // A change that came after the board was created would store the review again.
  const update = (
    next: (proposal: Proposal, earlier: Proposal[]) => Partial<ReviewValues>,
  ): void => {
    if (created.current) return;
    form.change(({ proposal, earlier }) => (proposal ? next(proposal, earlier) : {}));
  };

  return {
    form,
    open: useLatest((proposal: Proposal) => {
      form.discard();
      form.change({ proposal });
    }),
    edit: (change) =>
      update((proposal, earlier) => {
        const next = change(proposal);
        if (next === proposal) return {};
        return { proposal: { ...next, edited: true }, earlier: [...earlier, proposal] };
      }),
    receive: useLatest((change: Change) =>
      update((proposal, earlier) => ({ proposal: change(proposal), earlier: earlier.map(change) })),
    ),
    undo: () =>
      update((proposal, earlier) => ({
        proposal: earlier.at(-1) ?? proposal,
        earlier: earlier.slice(0, -1),
      })),
  };
}
