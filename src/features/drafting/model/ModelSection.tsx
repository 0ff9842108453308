import Cpu from 'lucide-react-native/icons/cpu';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useSetting } from '@/features/store/settings';

import { device } from '../device/device';
import { formatSize, RECOMMENDED } from './describeFile';
import { FileStatus } from './FileStatus';
import { useModelFile } from './useModelFile';

const WHERE_TO_GET = `Recommended: ${RECOMMENDED.name}, ${formatSize(RECOMMENDED.bytes)}, from ${RECOMMENDED.page}`;

/** For Settings: the model in use, and ways to replace or remove its file. */
export function ModelSection(): ReactNode {
  const available = useSetting('aiAvailable');
  const model = useModelFile();
  const [removing, setRemoving] = useState(false);
  const { file } = model;
  if (!available || file === undefined) return null;
  const needsFile = device.needsFile();
  const disabledReason = model.copied === undefined ? undefined : 'A file is being copied';

  return (
    <>
      <Section title="On-device model">
        {!needsFile && (
          <ListRow icon={Cpu} label="Apple Intelligence" detail="Built in, and in use" />
        )}
        {file && <ListRow icon={Cpu} label={file.name} detail={formatSize(file.bytes)} />}
        {needsFile && (
          <ListRow
            icon={FolderOpen}
            label={file ? 'Replace model file' : 'Choose model file'}
            detail={file ? undefined : WHERE_TO_GET}
            disabledReason={disabledReason}
            onPress={model.choose}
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
      <FileStatus model={model} />
      {removing && file && (
        <ConfirmSheet
          title="Remove the model file?"
          message={`This frees ${formatSize(file.bytes)}. Your boards stay as they are.`}
          confirmLabel="Remove"
          danger
          onConfirm={() => model.remove().then(() => setRemoving(false))}
          onClose={() => setRemoving(false)}
        />
      )}
    </>
  );
}
