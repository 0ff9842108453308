import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { space } from '@/components/theme';
import { FormNotice } from '@/features/forms/FormNotice';
import type { Form } from '@/features/forms/useForm';
import { useWords } from '@/features/vocabulary/useWords';
import { say } from '@/features/vocabulary/words';

import { EXAMPLE, SCREEN_TITLE } from '../messages';

const WHAT_HAPPENS = {
  rates: 'A model on this device suggests rival {hypotheses} and some ratings.',
  drafts: 'A model on this device suggests rival {hypotheses}, and leaves the ratings to you.',
  none: 'You then add the {hypotheses} yourself.',
};

interface DescriptionFormProps {
  form: Form<{ text: string }>;
  model: keyof typeof WHAT_HAPPENS;
  /** Holds the button, with or without a reason. */
  held: boolean;
  heldReason?: string;
  /** Shown above the field, so that no keyboard hides them. */
  notices: ReactNode;
  onSubmit: () => void;
  /** Shown below the field, so that their coming and going moves nothing being typed. */
  children: ReactNode;
}

export function DescriptionForm({
  form,
  model,
  held,
  heldReason,
  notices,
  onSubmit,
  children,
}: DescriptionFormProps): ReactNode {
  const words = useWords();
  return (
    <Screen
      title={SCREEN_TITLE}
      footer={
        <Button
          label="Create from description"
          icon={model === 'none' ? undefined : Sparkles}
          variant="primary"
          disabled={held}
          disabledReason={heldReason}
          onPress={onSubmit}
        />
      }
    >
      <Text variant="title" level={2}>
        What are you trying to work out?
      </Text>
      <Text tone="muted">
        Say what puzzles you or what you must decide, and what you have seen. Your sentences become
        the {words.allEvidence}. {say(words, WHAT_HAPPENS[model])}
      </Text>
      {notices}
      <FormNotice form={form} />
      <TextField
        label="Your situation"
        placeholder="One fact to a sentence works best"
        multiline
        alwaysCount
        {...form.field('text')}
        style={styles.field}
      />
      {form.values.text === '' && (
        <Card>
          <Text variant="small" tone="muted" strong>
            For example
          </Text>
          <Text variant="small" style={styles.example}>
            {EXAMPLE}
          </Text>
          <Button label="Use this example" compact onPress={() => form.change({ text: EXAMPLE })} />
        </Card>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 170 },
  example: { marginBottom: space.sm },
});
