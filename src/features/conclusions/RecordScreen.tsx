import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { Board } from '@/features/domain/schema';

import { BoardQuestion } from './BoardQuestion';
import { CallActions } from './CallActions';
import { CallHistory } from './CallHistory';
import { CallRecord } from './CallRecord';
import { backOrBoard } from './navigation';
import { OutcomeRecord } from './OutcomeRecord';

/** A board's call, what came of it, and the calls before it. */
export function RecordScreen({ board }: { board: Board }): ReactNode {
  const { id, conclusion } = board;
  return (
    <Screen
      title="On the record"
      onBack={() => backOrBoard(id)}
      footer={conclusion && <CallActions board={board} conclusion={conclusion} />}
    >
      <BoardQuestion board={board} />
      {conclusion ? (
        <>
          <CallRecord board={board} conclusion={conclusion} />
          <OutcomeRecord board={board} conclusion={conclusion} />
        </>
      ) : (
        <Card>
          <Text strong>No call stands</Text>
          <Text tone="muted">This board is open. Conclude it to put a call on the record.</Text>
        </Card>
      )}
      <CallHistory board={board} />
    </Screen>
  );
}
