import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { announce } from '@/components/platform/announce';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { columnOf, hypothesisOf } from '@/features/domain/board';
import { setEvidenceAside } from '@/features/domain/evidence';
import { standingOf } from '@/features/domain/standing';
import { namedFirst } from '@/features/domain/whatIf';
import { editAtOnce } from '@/features/store/edits';
import { describeFirst, describeWhatIf } from '@/features/vocabulary/describeWhatIf';
import { useWords } from '@/features/vocabulary/useWords';
import { formatDay } from '@/utils/days';
import { plural } from '@/utils/text';

import { startPass } from '../rating/pass';
import type { EvidenceSheetProps } from '../sheets';
import { isNonDiagnostic } from '../why/lead';
import { Fact } from './Fact';

/** A column's heading in full, and its menu. */
export function EvidenceDetails({ board, evidence, open, onClose }: EvidenceSheetProps): ReactNode {
  const words = useWords();
  const { id, title, source, observedAt, falsifiesHypothesisIds, setAside } = evidence;
  const column = columnOf(board, id);
  const pass = startPass(board, [id]);
  const falsified = falsifiesHypothesisIds.map((each) => hypothesisOf(board, each).title);
  const unchanged = describeFirst(namedFirst(standingOf(board)), 'would still');
  const effect = `${describeWhatIf(board, evidence) ?? `${setAside ? 'With' : 'Without'} it, ${unchanged}`}.`;
  const toggle = async (): Promise<void> => {
    onClose();
    const saved = await editAtOnce(board.id, (latest) => setEvidenceAside(latest, id, !setAside));
    if (saved) announce(setAside ? 'Counted again' : 'Set aside');
  };
  return (
    <Sheet title={`${words.Evidence} ${column + 1}`} onClose={onClose}>
      <Text variant="heading" selectable>
        {title}
      </Text>
      <Fact label="Source" text={source} />
      <Fact label="Date observed" text={observedAt && formatDay(observedAt)} />
      <Fact label="The falsifier for" text={falsified.join('\n')} />
      {setAside && (
        <Notice
          icon={EyeOff}
          title="Set aside"
          message={`It keeps its ratings, and they count for nothing.${board.conclusion ? ` ${effect}` : ''}`}
        />
      )}
      {isNonDiagnostic(board, column) && (
        <Notice
          title="Non-diagnostic"
          message={`It scores the same for every ${words.hypothesis} still standing, so it can't tell them apart.`}
        />
      )}
      {!board.conclusion && (
        <View>
          {!setAside && pass.cells.length > 0 && (
            <ListRow
              label={`Rate ${plural(pass.cells.length, 'cell')}`}
              icon={ListChecks}
              trailing={null}
              onPress={() => open({ on: 'pass', pass })}
            />
          )}
          <ListRow
            label="Edit"
            icon={Pencil}
            trailing={null}
            onPress={() => open({ on: 'evidence', id, kind: 'edit' })}
          />
          <ListRow
            label={setAside ? 'Count it again' : 'Set aside'}
            detail={effect}
            icon={setAside ? Eye : EyeOff}
            trailing={null}
            onPress={toggle}
          />
          <ListRow
            label="Delete"
            icon={Trash}
            danger
            trailing={null}
            onPress={() => open({ on: 'evidence', id, kind: 'delete' })}
          />
        </View>
      )}
    </Sheet>
  );
}
