import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { shieldLastTap } from '@/components/platform/lastTap';
import { Sheet } from '@/components/Sheet';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useWords } from '@/features/vocabulary/useWords';
import { say } from '@/features/vocabulary/words';

import { startPass } from '../rating/pass';
import type { BoardSheetProps } from '../sheets';
import type { EntryKind } from './entryKinds';
import { ListPreview } from './ListPreview';
import { useEntry } from './useEntry';

/** Takes one title after another, or a pasted list. */
export function EntrySheet({
  kind,
  board,
  open,
  onClose,
}: BoardSheetProps & { kind: EntryKind }): ReactNode {
  const words = useWords();
  const field = useRef<TextInput>(null);
  const { text, titles, error, added, type, add, discard } = useEntry(kind, board);
  const isList = titles.length > 1;
  const last = added[added.length - 1];
  const addedIds = added.map(({ id }) => id);
  const pass = kind.on === 'evidence' && last ? startPass(board, addedIds) : undefined;
  const idle = last !== undefined && titles.length === 0;
  const close = (): void => {
    discard();
    onClose();
  };

  // Other buttons arrive where Add was.
  useLayoutEffect(shieldLastTap, [idle]);

  return (
    <Sheet
      title={say(words, kind.title)}
      dirty={titles.length > 0}
      onClose={close}
      footer={
        <>
          {idle && <Button label="Done" onPress={close} />}
          {idle && pass && pass.cells.length > 0 && (
            <Button
              label={added.length > 1 ? 'Rate them now' : 'Rate it now'}
              onPress={() => open({ on: 'pass', pass })}
            />
          )}
          <Button
            label={isList ? `Add ${titles.length} ${say(words, kind.plural)}` : 'Add'}
            variant="primary"
            onPress={() => {
              add();
              field.current?.focus();
            }}
          />
        </>
      }
    >
      {last && (
        <Row>
          <Icon icon={CircleCheck} tone="accent" size={18} />
          <Column fill>
            <Text variant="small" numberOfLines={2}>
              {added.length > 1
                ? `${added.length} added. Last: ${last.title}`
                : `Added: ${last.title}`}
            </Text>
          </Column>
          <Button
            label="Add details"
            variant="quiet"
            compact
            onPress={() => open({ on: kind.on, id: last.id, kind: 'edit' })}
          />
        </Row>
      )}
      <TextField
        ref={field}
        label="Title"
        placeholder={kind.placeholder}
        hint="Add one after another, or paste a list."
        multiline
        autoFocus
        enterKeyHint="next"
        maxLength={isList || error ? undefined : kind.rule.max}
        value={text}
        onChangeText={type}
        onSubmitEditing={add}
        error={error && say(words, error)}
      />
      {isList && !error && <ListPreview titles={titles} />}
    </Sheet>
  );
}
