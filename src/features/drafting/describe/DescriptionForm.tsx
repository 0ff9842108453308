import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { space } from '@/components/theme';
import { textProblem } from '@/features/domain/limits';
import { useWords } from '@/features/vocabulary/useWords';

import { EXAMPLE, SCREEN_TITLE } from '../messages';
import { DESCRIPTION_RULE } from '../pipeline/limits';

interface DescriptionFormProps {
  text: string;
  onChange: (text: string) => void;
  onSubmit: () => void;
  /** A failure, shown above the field so that no keyboard hides it. */
  notice: ReactNode;
  /** The model's loading, shown below the field so that its end moves nothing being typed. */
  status: ReactNode;
}

export function DescriptionForm({
  text,
  onChange,
  onSubmit,
  notice,
  status,
}: DescriptionFormProps): ReactNode {
  const words = useWords();
  const [tried, setTried] = useState(false);
  const problem = textProblem(DESCRIPTION_RULE, text);

  return (
    <Screen
      title={SCREEN_TITLE}
      footer={
        <Button
          label="Create from description"
          icon={Sparkles}
          variant="primary"
          onPress={() => (problem ? setTried(true) : onSubmit())}
        />
      }
    >
      <Text variant="title" level={2}>
        What are you trying to work out?
      </Text>
      <Text tone="muted">
        Say what puzzles you or what you must decide, and what you have seen. A model on this device
        suggests rival {words.hypotheses}, and takes the {words.allEvidence} from your own words.
      </Text>
      {notice}
      <TextField
        label="Your situation"
        placeholder="One fact to a sentence works best"
        multiline
        minLength={DESCRIPTION_RULE.min}
        maxLength={DESCRIPTION_RULE.max}
        alwaysCount
        value={text}
        onChangeText={onChange}
        error={tried ? problem : undefined}
        style={styles.field}
      />
      {text === '' && (
        <Card>
          <Text variant="small" tone="muted" strong>
            For example
          </Text>
          <Text variant="small" style={styles.example}>
            {EXAMPLE}
          </Text>
          <Button label="Use this example" compact onPress={() => onChange(EXAMPLE)} />
        </Card>
      )}
      {status}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 170 },
  example: { marginBottom: space.sm },
});
