import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { MenuSheet } from '@/components/MenuSheet';
import { announce } from '@/components/platform/announce';
import { asEntered, TEXT_RULES, type TextRule } from '@/features/domain/limits';
import { PromptSheet } from '@/features/forms/PromptSheet';
import { RatingSheet } from '@/features/ratings/RatingSheet';
import { useWords } from '@/features/vocabulary/useWords';

import { addHypothesis, rate, remove, retitle, reword, type Axis, type CellAddress } from './edits';
import { boardKindOf, type Proposal } from './proposal';
import { REVIEW_FORM, type Change } from './useReview';

export type OpenSheet =
  | { on: 'title' | 'add' }
  | { on: 'menu' | 'edit'; axis: Axis; id: string }
  | ({ on: 'cell' } & CellAddress);

interface ReviewSheetsProps {
  sheet: OpenSheet;
  proposal: Proposal;
  onEdit: (change: Change) => void;
  onOpen: (sheet: OpenSheet | undefined) => void;
}

const TITLE_RULES = {
  hypotheses: TEXT_RULES.hypothesisTitle,
  evidence: TEXT_RULES.evidenceTitle,
};

export function ReviewSheets({ sheet, proposal, onEdit, onOpen }: ReviewSheetsProps): ReactNode {
  const words = useWords();
  const close = (): void => onOpen(undefined);

  function prompt(
    {
      rule,
      ...text
    }: { name: string; title: string; rule: TextRule; saved?: string; submitLabel?: string },
    change: (proposal: Proposal, title: string) => Proposal,
  ): ReactNode {
    const save = (typed: string): boolean => {
      onEdit((latest) => change(latest, asEntered(rule, typed)));
      return true;
    };
    return (
      <PromptSheet
        {...text}
        owner={{ form: REVIEW_FORM }}
        field={{ label: 'Title', rule }}
        onSave={save}
        onClose={close}
      />
    );
  }

  switch (sheet.on) {
    case 'title': {
      const rule = TEXT_RULES.boardTitle;
      return prompt(
        { name: 'proposal-title', title: 'Board title', rule, saved: proposal.title },
        retitle,
      );
    }
    case 'add': {
      const [title, rule] = [`Add ${words.hypothesis}`, TEXT_RULES.hypothesisTitle];
      return prompt({ name: 'proposal-add', title, rule, submitLabel: 'Add' }, addHypothesis);
    }
    case 'edit': {
      const { axis, id } = sheet;
      const item = proposal[axis].find((each) => each.id === id);
      return prompt(
        {
          name: `proposal-${axis}-${item?.format1Place ?? id}`,
          title: `Edit ${axis === 'hypotheses' ? words.hypothesis : words.evidence}`,
          rule: TITLE_RULES[axis],
          saved: item?.title,
        },
        (latest, title) => reword(latest, axis, id, title),
      );
    }
    case 'menu': {
      const { axis, id } = sheet;
      const deleteIt = (): void => {
        onEdit((latest) => remove(latest, axis, id));
        announce('Deleted');
      };
      return (
        <MenuSheet
          title={proposal[axis].find((each) => each.id === id)?.title ?? ''}
          actions={[
            { label: 'Edit', icon: Pencil, onPress: () => onOpen({ on: 'edit', axis, id }) },
            { label: 'Delete', icon: Trash, danger: true, onPress: deleteIt },
          ]}
          onClose={close}
        />
      );
    }
    case 'cell': {
      const hypothesis = proposal.hypotheses.find(({ id }) => id === sheet.hypothesisId);
      const choose = (value: Parameters<typeof rate>[2]): void => {
        onEdit((latest) => rate(latest, sheet, value));
        close();
      };
      return (
        <RatingSheet
          kind={boardKindOf(proposal.kind)}
          hypothesis={hypothesis?.title}
          evidence={proposal.evidence.find(({ id }) => id === sheet.evidenceId)?.title}
          rating={hypothesis?.cells[sheet.evidenceId] ?? undefined}
          onRate={choose}
          onClear={() => choose(null)}
          onClose={close}
        />
      );
    }
  }
}
