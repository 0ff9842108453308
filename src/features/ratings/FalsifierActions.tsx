import { useState, type ReactNode } from 'react';

import { ActionRow } from '@/components/ActionRow';
import { Button } from '@/components/Button';
import { falsifyingEvidence } from '@/features/domain/board';
import type { Board, Hypothesis } from '@/features/domain/schema';
import { useWords } from '@/features/vocabulary/useWords';

import { FalsifierLinkSheet } from './FalsifierLinkSheet';
import { FalsifierPrompt } from './FalsifierPrompt';

interface FalsifierActionsProps {
  board: Board;
  hypothesis: Hypothesis;
}

/** Sets a falsifier and links its evidence, in sheets over wherever it is shown. */
export function FalsifierActions({ board, hypothesis }: FalsifierActionsProps): ReactNode {
  const words = useWords();
  const [doing, setDoing] = useState<'setting' | 'linking'>();
  if (board.conclusion) return null;
  const sheet = { board, hypothesis, onClose: (): void => setDoing(undefined) };
  const isLinked = falsifyingEvidence(board, hypothesis.id).length > 0;
  return (
    <>
      <ActionRow>
        <Button
          label={hypothesis.falsifier ? 'Edit falsifier' : 'Set falsifier'}
          compact
          onPress={() => setDoing('setting')}
        />
        {board.evidence.length > 0 && (
          <Button
            label={isLinked ? 'Change link' : `Link ${words.evidence}`}
            compact
            onPress={() => setDoing('linking')}
          />
        )}
      </ActionRow>
      {doing === 'setting' && <FalsifierPrompt {...sheet} />}
      {doing === 'linking' && <FalsifierLinkSheet {...sheet} />}
    </>
  );
}
