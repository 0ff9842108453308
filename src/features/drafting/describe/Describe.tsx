import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { startFromHome } from '@/components/goBack';
import { useForm } from '@/features/forms/useForm';
import { createBoard } from '@/features/store/boards';

import { LOADING } from '../messages';
import { FileStatus } from '../model/FileStatus';
import { useModelFile } from '../model/modelFile';
import { ModelSetup } from '../model/ModelSetup';
import { DESCRIPTION_RULE } from '../pipeline/limits';
import { Progress } from '../Progress';
import { proposalOf, proposalWithoutModel, seedOf } from '../review/proposal';
import { Review } from '../review/Review';
import { useReview } from '../review/useReview';
import { DescriptionForm } from './DescriptionForm';
import { DraftFailure } from './DraftFailure';
import { DraftingView } from './DraftingView';
import { useDrafting } from './useDrafting';
import { useSuggestions } from './useSuggestions';

const descriptionSchema = z.object({ text: z.string() });

interface DescribeProps {
  hasModel: boolean;
  /** False once the model has failed its trial. */
  rates: boolean;
  onStartBlank: () => void;
}

/** From a paragraph to a board: the first-time step, the form, drafting and the review. */
export function Describe({ hasModel, rates, onStartBlank }: DescribeProps): ReactNode {
  const description = useForm({
    name: 'description',
    owner: 'none',
    schema: descriptionSchema,
    saved: { text: '' },
    rules: { text: DESCRIPTION_RULE },
  });
  const { text } = description.values;
  const review = useReview(text, async (reviewed) => {
    const id = await createBoard(seedOf(reviewed), 'ai');
    if (!id) return false;
    description.discard();
    startFromHome(`/board/${id}`);
    return true;
  });
  const { proposal } = review.form.values;
  const [pastSetup, setPastSetup] = useState(description.restored);

  // A new file needs the memory for its trial.
  const addingModel = useModelFile(({ intake }) => intake !== undefined);
  const drafting = useDrafting(hasModel && !addingModel, !proposal);
  const { loaded, progress, failure, justEnded, cancel } = drafting;
  const suggesting = useSuggestions(
    review,
    drafting.suggest,
    drafting.mayRun && rates && !progress,
  );

  function draft(words: string): void {
    void drafting.draft(words, (board) => review.open(proposalOf(words, board)));
  }

  function startWithoutModel(): void {
    if (!description.check()) return;
    drafting.forgetFailure();
    review.open(proposalWithoutModel(text));
  }

  const notices = (
    <>
      <FileStatus />
      {failure && hasModel && (
        <DraftFailure
          failure={failure}
          keptReview={Boolean(proposal)}
          onStartBlank={onStartBlank}
        />
      )}
    </>
  );

  if (progress) return <DraftingView loaded={loaded} progress={progress} onCancel={cancel} />;
  if (proposal) {
    const canRedraft = hasModel && !addingModel && proposal.description !== '';
    return (
      <Review
        proposal={proposal}
        control={review}
        justOpened={justEnded}
        notices={notices}
        suggestions={{ ...suggesting, loaded, rates }}
        onDraftAgain={canRedraft ? () => draft(proposal.description) : undefined}
        onDiscard={() => {
          drafting.forgetFailure();
          review.form.discard();
        }}
      />
    );
  }
  if (!hasModel && !pastSetup) return <ModelSetup onSkip={() => setPastSetup(true)} />;
  return (
    <DescriptionForm
      form={description}
      model={hasModel ? (rates ? 'rates' : 'drafts') : 'none'}
      held={justEnded}
      heldReason={hasModel && addingModel ? 'Wait for the new model' : undefined}
      notices={notices}
      onSubmit={hasModel ? () => description.check() && draft(text) : startWithoutModel}
    >
      {loaded !== undefined && <Progress label={LOADING} fraction={loaded} onCancel={cancel} />}
      {hasModel && (failure || addingModel) && (
        <Button label="Start without a model" variant="quiet" onPress={startWithoutModel} />
      )}
      {!hasModel && !addingModel && (
        <Button label="Add a model" variant="quiet" onPress={() => setPastSetup(false)} />
      )}
    </DescriptionForm>
  );
}
