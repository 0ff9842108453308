import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';

import { startFromHome } from '@/components/goBack';
import { Text } from '@/components/Text';
import { createBoard } from '@/features/store/boards';
import { useDraft } from '@/features/store/useDraft';

import { device } from '../device/device';
import { DRAFT_FAILED, LOADING } from '../messages';
import { Problem } from '../Problem';
import { Progress } from '../Progress';
import { proposalOf, proposalSchema, seedOf, type Proposal } from '../review/proposal';
import { Review } from '../review/Review';
import { DescriptionForm } from './DescriptionForm';
import { createDraftingStore } from './draftingStore';
import { DraftingView } from './DraftingView';

interface DescribeProps {
  onStartBlank: () => void;
  /** The model's file may have gone. */
  onLoadFailed: () => void;
}

/** From a paragraph to a board, on a device that has a model. */
export function Describe({ onStartBlank, onLoadFailed }: DescribeProps): ReactNode {
  const [store] = useState(() => createDraftingStore(device.loadEngine));
  const { loaded, progress, failure, load, unload, draft, cancel } = useStore(store);
  const text = useDraft('description', z.string(), '');
  const proposal = useDraft<Proposal | null>('proposal', proposalSchema.nullable(), null);

  // The model loads while the user types, and goes when another screen covers this one.
  useFocusEffect(
    useCallback(() => {
      load();
      return unload;
    }, [load, unload]),
  );

  async function submit(): Promise<void> {
    const board = await draft(text.value);
    if (board) proposal.set(proposalOf(board));
    else if (store.getState().failure === 'loading') onLoadFailed();
  }

  async function create(reviewed: Proposal): Promise<void> {
    const id = await createBoard(seedOf(reviewed), 'ai');
    if (!id) return;
    text.discard();
    proposal.discard();
    startFromHome(`/board/${id}`);
  }

  if (proposal.value) {
    return (
      <Review
        proposal={proposal.value}
        onChange={proposal.set}
        onCreate={create}
        onDiscard={() => proposal.set(null)}
      />
    );
  }
  if (progress) return <DraftingView loaded={loaded} progress={progress} onCancel={cancel} />;
  return (
    <DescriptionForm
      text={text.value}
      onChange={text.set}
      onSubmit={() => void submit()}
      notice={
        failure && (
          <Problem
            message={DRAFT_FAILED}
            action={{ label: 'Start blank', onPress: onStartBlank }}
            testID="draft-error"
          >
            {failure === 'loading' && device.needsFile() && (
              <Text variant="small">The model would not load. You can replace it in Settings.</Text>
            )}
          </Problem>
        )
      }
      status={
        loaded !== undefined && <Progress label={LOADING} fraction={loaded} onCancel={cancel} />
      }
    />
  );
}
