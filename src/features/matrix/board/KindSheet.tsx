import type { ReactNode } from 'react';

import { ChoiceList } from '@/components/ChoiceList';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { setKind } from '@/features/domain/board';
import { editOnceSaved } from '@/features/store/edits';
import { kindWords } from '@/features/vocabulary/kindWords';

import type { BoardSheetProps } from '../sheets';

const OPTIONS = ([undefined, 'choice'] as const).map((kind) => ({
  value: kind ?? 'finding',
  label: kindWords(kind).purpose,
  detail: kindWords(kind).purposeDetail,
}));

export function KindSheet({ board, onClose }: BoardSheetProps): ReactNode {
  const choose = async (value: string): Promise<void> => {
    const kind = value === 'choice' ? value : undefined;
    if (await editOnceSaved(board.id, (latest) => setKind(latest, kind))) onClose();
  };
  return (
    <Sheet title="Kind of board" onClose={onClose}>
      <Text tone="muted">This changes the wording of the questions, and no rating or rank.</Text>
      <ChoiceList
        label="What it is for"
        options={OPTIONS}
        value={board.kind ?? 'finding'}
        onChange={choose}
      />
    </Sheet>
  );
}
