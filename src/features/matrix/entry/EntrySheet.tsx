import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { shieldLastTap } from '@/components/platform/lastTap';
import { useTextScale } from '@/components/platform/textSize';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { FormSheet } from '@/features/forms/FormSheet';
import { useWords } from '@/features/vocabulary/useWords';
import { say } from '@/features/vocabulary/words';

import { startPass } from '../rating/pass';
import type { BoardSheetProps } from '../sheets';
import type { EntryKind } from './entryKinds';
import { ListPreview } from './ListPreview';
import { resemblesTable } from './readTable';
import { TablePreview } from './TablePreview';
import { useEntry } from './useEntry';

/** Two lines: a table is read in its preview, which needs the room. */
const FOLDED_HEIGHT = 68;
/** With less than this beside it, Add details takes a line of its own. */
const ADDED_WIDTH = 110;

/** Takes one title after another, or a pasted list or table. */
export function EntrySheet({
  kind,
  board,
  open,
  onClose,
}: BoardSheetProps & { kind: EntryKind }): ReactNode {
  const words = useWords();
  const scale = useTextScale();
  const field = useRef<TextInput>(null);
  const { form, titles, table, error, added, add, swap } = useEntry(kind, board, (shown) =>
    shown ? open({ on: 'board', kind: kind.sheet }) : onClose(),
  );
  const isList = titles.length > 1;
  const last = added[added.length - 1];
  const addedIds = added.map(({ id }) => id);
  const pass = kind.on === 'evidence' && last ? startPass(board, addedIds) : undefined;
  const idle = last !== undefined && titles.length === 0 && !table;
  const listLabel = isList ? `Add ${titles.length} ${say(words, kind.plural)}` : 'Add';

  // Other buttons arrive where Add was.
  useLayoutEffect(shieldLastTap, [idle]);

  return (
    <FormSheet
      title={table ? 'Add a table' : say(words, kind.title)}
      form={form}
      onClose={onClose}
      footer={
        <>
          {idle && (
            <Button
              label="Done"
              onPress={() => {
                form.discard();
                onClose();
              }}
            />
          )}
          {idle && pass && pass.cells.length > 0 && (
            <Button
              label={added.length > 1 ? 'Rate them now' : 'Rate it now'}
              onPress={() => open({ on: 'pass', pass })}
            />
          )}
          <Button
            testID="entry-confirm"
            label={table ? 'Add the table' : listLabel}
            variant="primary"
            onPress={() => {
              add();
              if (!table || error) field.current?.focus();
            }}
          />
        </>
      }
    >
      {last && (
        <Row wrap>
          <Icon icon={CircleCheck} tone="accent" size={18} />
          <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: ADDED_WIDTH * scale }}>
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
        testID="entry-text"
        label={table ? 'Table' : 'Title'}
        placeholder={kind.placeholder(board)}
        hint={table ? undefined : 'Add one after another, or paste a list or a rated table.'}
        multiline
        autoFocus
        enterKeyHint="next"
        maxLength={isList || table || error ? undefined : kind.rule.max}
        style={table && { maxHeight: FOLDED_HEIGHT * scale }}
        value={form.values.text}
        onChangeText={(text) => form.change(text ? { text } : { text, isSwapped: false })}
        onSubmitEditing={add}
        error={error && say(words, error)}
      />
      {isList && resemblesTable(form.values.text) && (
        <Notice
          testID="not-a-table"
          title="Read as a list"
          message="No cell holds a rating. In a table, write them as CC, C, N, I, II or as ++, +, 0, -, --."
        />
      )}
      {isList && !error && <ListPreview titles={titles} />}
      {table && <TablePreview board={board} {...table} onSwap={swap} />}
    </FormSheet>
  );
}
