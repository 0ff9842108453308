import ExternalLink from 'lucide-react-native/icons/external-link';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import { showToast } from '@/components/toast';

import { device } from '../device/device';
import { SCREEN_TITLE } from '../messages';
import { formatSize, RECOMMENDED } from './describeFile';
import { FileStatus } from './FileStatus';
import type { ModelFileControl } from './useModelFile';

function openDownloadPage(): Promise<unknown> {
  return Linking.openURL(`https://${RECOMMENDED.page}`).catch(() =>
    showToast(`Couldn't open a browser. Go to ${RECOMMENDED.page}.`, 'error'),
  );
}

/** The one-time step on a device that can run a model but has none. */
export function ModelSetup({ model }: { model: ModelFileControl }): ReactNode {
  return (
    <Screen
      title={SCREEN_TITLE}
      footer={
        <Button
          label="Choose model file"
          icon={FolderOpen}
          variant="primary"
          disabled={model.copied !== undefined}
          onPress={model.choose}
        />
      }
    >
      <Text variant="title" level={2}>
        First, add a model
      </Text>
      <Text tone="muted">
        Drafts are written on this device, so what you describe never leaves it. The app downloads
        nothing itself: you fetch a model once, and choose it here.
      </Text>
      <FileStatus model={model} />
      <Card>
        <Column gap="xs" style={styles.step}>
          <Text variant="small" tone="accent" strong>
            1 · Download this file
          </Text>
          <Text variant="heading" selectable>
            {RECOMMENDED.name}
          </Text>
          <Text variant="small" tone="muted" selectable>
            About {formatSize(RECOMMENDED.bytes)}, free, from {RECOMMENDED.page}
          </Text>
        </Column>
        <Button label="Open in your browser" icon={ExternalLink} onPress={openDownloadPage} />
      </Card>
      <Card>
        <Column gap="xs">
          <Text variant="small" tone="accent" strong>
            2 · Choose it below
          </Text>
          <Text variant="small" tone="muted">
            The app keeps its own copy, so you can then delete the download. Other chat models in
            GGUF format work too.
          </Text>
        </Column>
      </Card>
      {device.caveat && <Notice message={device.caveat} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ step: { marginBottom: space.sm } });
