import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eraser from 'lucide-react-native/icons/eraser';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { MenuSheet } from '@/components/MenuSheet';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { TEXT_RULES, textProblem } from '@/features/domain/limits';
import { FormNotice } from '@/features/forms/FormNotice';

import { splitSentences } from '../pipeline/sentences';
import { changeKind, clearSuggestions, toggleSentence } from './edits';
import { EvidenceList } from './EvidenceList';
import { HypothesisList } from './HypothesisList';
import { Paragraph } from './Paragraph';
import type { Proposal } from './proposal';
import { ReviewSheets, type OpenSheet } from './ReviewSheets';
import { countCells } from './suggestions';
import { SuggestionStatus, type SuggestionState } from './SuggestionStatus';
import { TitleAndKind } from './TitleAndKind';
import type { ReviewControl } from './useReview';

const CHANGE_WORDS = 'Change my words';

const LOSSES = {
  redraft: {
    title: 'Draft again?',
    message: 'A new draft will replace this one, and your changes to it will be lost.',
    confirmLabel: 'Replace this draft',
  },
  discard: {
    title: 'Discard this draft?',
    message: 'Your changes to it will be lost. Your description is kept.',
    confirmLabel: 'Discard',
  },
};

interface ReviewProps {
  proposal: Proposal;
  control: ReviewControl;
  /** Holds the footer's buttons, which have just taken the place of Cancel. */
  justOpened: boolean;
  notices: ReactNode;
  suggestions: SuggestionState;
  /** Absent with no model to draft with. */
  onDraftAgain?: () => void;
  /** Returns to the description. */
  onDiscard: () => void;
}

export function Review({
  proposal,
  control: { form, edit, undo },
  justOpened,
  notices,
  suggestions,
  onDraftAgain,
  onDiscard,
}: ReviewProps): ReactNode {
  const [sheet, setSheet] = useState<OpenSheet>();
  const [asking, setAsking] = useState<keyof typeof LOSSES | 'menu'>();
  const sentences = splitSentences(proposal.description);
  const leave = { redraft: onDraftAgain, discard: onDiscard };
  const request = (loss: keyof typeof LOSSES): void =>
    proposal.edited ? setAsking(loss) : leave[loss]?.();
  const needsTitle = textProblem(TEXT_RULES.boardTitle, proposal.title) !== undefined;

  return (
    <Screen
      title="Your draft"
      actions={
        <>
          <IconButton
            icon={Undo}
            label="Undo"
            disabled={form.values.earlier.length === 0}
            onPress={undo}
          />
          <IconButton icon={Ellipsis} label="Draft options" onPress={() => setAsking('menu')} />
        </>
      }
      footer={
        <>
          <Button
            label={onDraftAgain ? 'Draft again' : CHANGE_WORDS}
            disabled={justOpened}
            onPress={() => request(onDraftAgain ? 'redraft' : 'discard')}
          />
          <Button
            label="Create board"
            variant="primary"
            disabled={justOpened}
            onPress={needsTitle ? () => setSheet({ on: 'title' }) : form.submit}
          />
        </>
      }
    >
      {notices}
      <FormNotice form={{ ...form, discard: () => request('discard') }} />
      {proposal.lostSuggestions && (
        <Notice message="An earlier version of the app made this draft. Its suggested ratings were removed, and your own are kept." />
      )}
      <TitleAndKind
        proposal={proposal}
        onEditTitle={() => setSheet({ on: 'title' })}
        onChangeKind={(kind) => edit((latest) => changeKind(latest, kind))}
      />
      {proposal.description !== '' && (
        <Paragraph
          proposal={proposal}
          sentences={sentences}
          onToggle={(sentence) => edit((latest) => toggleSentence(latest, sentence))}
        />
      )}
      <EvidenceList
        evidence={proposal.evidence}
        sentences={sentences}
        onMenu={(id) => setSheet({ on: 'menu', axis: 'evidence', id })}
      />
      <HypothesisList
        proposal={proposal}
        suggesting={suggestions.status === 'running'}
        onOpen={setSheet}
      />
      <SuggestionStatus proposal={proposal} {...suggestions} />
      {sheet && <ReviewSheets sheet={sheet} proposal={proposal} onEdit={edit} onOpen={setSheet} />}
      {asking === 'menu' && (
        <MenuSheet
          title="Your draft"
          actions={[
            {
              label: CHANGE_WORDS,
              detail: 'Discards this draft and keeps your description',
              icon: Pencil,
              onPress: () => request('discard'),
            },
            {
              label: 'Clear suggested ratings',
              icon: Eraser,
              disabledReason: countCells(proposal).suggested > 0 ? undefined : 'There are none',
              onPress: () => edit(clearSuggestions),
            },
          ]}
          onClose={() => setAsking(undefined)}
        />
      )}
      {asking && asking !== 'menu' && (
        <ConfirmSheet
          {...LOSSES[asking]}
          danger
          onConfirm={() => leave[asking]?.()}
          onClose={() => setAsking(undefined)}
        />
      )}
    </Screen>
  );
}
