import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useCramped } from '@/components/useCramped';
import type { Example } from '@/features/domain/example';
import { useSetting } from '@/features/store/settings';
import { useSummaries } from '@/features/store/useSummaries';

import { BoardList } from './BoardList';
import { NewBoardSheet } from './NewBoardSheet';
import { Welcome } from './Welcome';

interface HomeScreenProps {
  /** Other features' notes, shown above the boards. */
  notices?: ReactNode;
  /** The starter library, for New board. */
  examples: () => Example[];
}

export function HomeScreen({ notices, examples }: HomeScreenProps): ReactNode {
  const summaries = useSummaries();
  const aiAvailable = useSetting('aiAvailable');
  const [creating, setCreating] = useState(false);
  const cramped = useCramped();
  const empty = summaries.length === 0;

  const newBoard = (
    <Button label="New board" icon={Plus} variant="primary" onPress={() => setCreating(true)} />
  );
  const describe = aiAvailable && (
    <Button
      label={cramped && !empty ? 'Describe' : 'Describe my situation'}
      accessibilityLabel="Describe my situation"
      icon={Sparkles}
      onPress={() => router.navigate('/describe')}
    />
  );
  const footer = (
    <>
      {describe}
      {newBoard}
    </>
  );

  return (
    <>
      <Screen tab title="Boards" scroll={empty} footer={empty ? undefined : footer}>
        {empty ? (
          <>
            {notices}
            <Welcome newBoard={newBoard} describe={describe} />
          </>
        ) : (
          <BoardList summaries={summaries} notices={notices} />
        )}
      </Screen>
      {creating && <NewBoardSheet examples={examples()} onClose={() => setCreating(false)} />}
    </>
  );
}
