import Cpu from 'lucide-react-native/icons/cpu';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useSetting } from '@/features/store/settings';

import { device } from '../device/device';
import type { ModelFile } from '../device/types';
import { openDownloadPage, pageOf } from './downloadPage';
import { FileStatus } from './FileStatus';
import { formatSize } from './formatSize';
import { chooseModelFile, removeModelFile, useModelFile } from './modelFile';
import { useLookForModel } from './useLookForModel';

function abilityOf({ rates }: ModelFile): string {
  if (rates === undefined) return 'Will be tested when it is next used';
  return rates
    ? 'Drafts and suggests ratings'
    : 'Drafts without ratings: it failed the rating test';
}

/** For Settings: the model in use, and ways to replace or remove its file. */
export function ModelSection(): ReactNode {
  const available = useSetting('aiAvailable');
  const { file, recommended, intake } = useModelFile();
  const [removing, setRemoving] = useState(false);
  useLookForModel();
  if (!available || file === undefined) return null;
  const needsFile = device.needsFile();
  const disabledReason = intake && 'A new model is being added';
  const couldDoBetter = !file || (file.rates === false && recommended?.rates);

  return (
    <>
      <Section title="On-device model">
        {!needsFile && (
          <ListRow icon={Cpu} label="Apple Intelligence" detail="Built in, and in use" />
        )}
        {file && (
          <ListRow
            icon={Cpu}
            label={file.name}
            detail={`${formatSize(file.bytes)} · ${needsFile ? abilityOf(file) : 'Not in use'}`}
          />
        )}
        {needsFile && couldDoBetter && recommended && (
          <ListRow
            icon={ExternalLink}
            label={`Get ${recommended.name}`}
            detail={`Best for this device: ${recommended.file}, ${formatSize(recommended.bytes)}, from ${pageOf(recommended)}`}
            onPress={() => openDownloadPage(recommended)}
          />
        )}
        {needsFile && (
          <ListRow
            icon={FolderOpen}
            label={file ? 'Replace model file' : 'Choose model file'}
            disabledReason={disabledReason}
            onPress={chooseModelFile}
          />
        )}
        {file && (
          <ListRow
            icon={Trash}
            label="Remove model file"
            danger
            trailing={null}
            disabledReason={disabledReason}
            onPress={() => setRemoving(true)}
          />
        )}
      </Section>
      <FileStatus />
      {removing && file && (
        <ConfirmSheet
          title="Remove the model file?"
          message={`This frees ${formatSize(file.bytes)}. Your boards stay as they are.`}
          confirmLabel="Remove"
          danger
          onConfirm={() => removeModelFile().then(() => setRemoving(false))}
          onClose={() => setRemoving(false)}
        />
      )}
    </>
  );
}
