import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Segmented } from '@/components/Segmented';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import { kindWords } from '@/features/vocabulary/kindWords';

import { boardKindOf, type Proposal } from './proposal';

const KINDS = (['question', 'choice'] as const).map((value) => ({
  value,
  label: kindWords(boardKindOf(value)).purpose,
}));

interface TitleAndKindProps {
  proposal: Proposal;
  onEditTitle: () => void;
  onChangeKind: (kind: Proposal['kind']) => void;
}

export function TitleAndKind({
  proposal,
  onEditTitle,
  onChangeKind,
}: TitleAndKindProps): ReactNode {
  const title = proposal.title.trim();
  return (
    <Column gap="sm">
      <Row gap="xxs" style={styles.line}>
        <Column fill>
          <Text variant="title" level={2} tone={title ? 'text' : 'muted'} testID="proposed-title">
            {title || 'No title yet'}
          </Text>
        </Column>
        <IconButton icon={Pencil} tone="muted" label="Edit title" onPress={onEditTitle} />
      </Row>
      <Segmented
        label="What this board is for"
        options={KINDS}
        value={proposal.kind}
        onChange={onChangeKind}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ line: { marginEnd: -space.sm } });
