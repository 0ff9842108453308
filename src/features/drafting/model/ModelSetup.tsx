import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import { useWords } from '@/features/vocabulary/useWords';

import { SCREEN_TITLE } from '../messages';
import type { RecommendedModel } from '../pipeline/recommendedModels';
import { openDownloadPage, pageOf } from './downloadPage';
import { FileStatus } from './FileStatus';
import { formatSize } from './formatSize';
import { chooseModelFile, useModelFile } from './modelFile';

function Steps({ model }: { model: RecommendedModel }): ReactNode {
  return (
    <>
      <Card>
        <Column gap="xs" style={styles.step}>
          <Text variant="small" tone="accent" strong>
            1 · Download the best one for this device
          </Text>
          <Text variant="heading" selectable>
            {model.file}
          </Text>
          <Text variant="small" tone="muted" selectable>
            About {formatSize(model.bytes)}, free, from {pageOf(model)}
          </Text>
          {!model.rates && (
            <Text variant="small" tone="muted">
              A larger one would be too slow here. This one drafts, and leaves the ratings to you.
            </Text>
          )}
        </Column>
        <Button
          label="Open the download page"
          icon={ExternalLink}
          onPress={() => openDownloadPage(model)}
        />
      </Card>
      <Card>
        <Column gap="xs">
          <Text variant="small" tone="accent" strong>
            2 · Come back and choose it
          </Text>
          <Text variant="small" tone="muted">
            The app tests it and keeps its own copy, so you can then delete the download.
          </Text>
        </Column>
      </Card>
    </>
  );
}

/** The one-time step on a device that can run a model but has none. */
export function ModelSetup({ onSkip }: { onSkip: () => void }): ReactNode {
  const words = useWords();
  const { recommended, intake } = useModelFile();
  return (
    <Screen
      title={SCREEN_TITLE}
      footer={
        <>
          <Button label="Start without a model" onPress={onSkip} />
          {!intake && (
            <Button label="Choose model file" variant="primary" onPress={chooseModelFile} />
          )}
        </>
      }
    >
      <Text variant="title" level={2}>
        {intake ? 'Adding your model' : 'First, add a model'}
      </Text>
      <Text tone="muted">
        {intake
          ? 'This happens once, and can take a few minutes. You can use the rest of the app meanwhile.'
          : 'A model is a file that lets this device read your description and suggest possible answers. It works offline, so your words never leave the device.'}
      </Text>
      <FileStatus />
      {!intake && recommended && <Steps model={recommended} />}
      <Text variant="small" tone="muted">
        Without a model, your sentences become the {words.allEvidence} and you add the{' '}
        {words.hypotheses} yourself.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ step: { marginBottom: space.sm } });
