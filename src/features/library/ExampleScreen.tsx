import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { startFromHome } from '@/components/goBack';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import { rankRows } from '@/features/domain/rank';
import { useLibraryStart } from '@/features/forms/useLibraryStart';
import { useWords } from '@/features/vocabulary/useWords';

import { previewBoard, starterExamples } from './examples';
import { Lesson } from './Lesson';
import { PreviewRow } from './PreviewRow';

export function ExampleScreen({ id }: { id: string }): ReactNode {
  const words = useWords();
  const { start, notice } = useLibraryStart();
  const example = starterExamples().find((each) => each.id === id);
  if (!example) return <Redirect href="/library" />;
  const board = previewBoard(example);

  const copy = async (): Promise<void> => {
    const boardId = await start(example);
    if (boardId) startFromHome(`/board/${boardId}`);
  };

  return (
    <Screen title={example.role} footer={<Button label="Use" variant="primary" onPress={copy} />}>
      {notice}
      <Column gap="xs">
        <Text variant="title" level={2}>
          {board.title}
        </Text>
        <Text tone="muted">{board.question}</Text>
      </Column>
      <Lesson text={example.lesson} />
      <Section title={`${words.Hypotheses}, least refuted first`}>
        {rankRows(board).map((row) => (
          <PreviewRow key={row.hypothesis.id} board={board} row={row} />
        ))}
      </Section>
      <Section title={`${words.AllEvidence}, from left to right`}>
        {board.evidence.map((item, column) => (
          <Row key={item.id} gap="md" style={{ paddingVertical: space.sm }}>
            <Text variant="small" tone="muted" strong style={{ flexShrink: 0 }}>
              {column + 1}
            </Text>
            <Text>{item.title}</Text>
          </Row>
        ))}
      </Section>
    </Screen>
  );
}
