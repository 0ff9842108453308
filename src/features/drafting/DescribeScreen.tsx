import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

import { Describe } from './describe/Describe';
import { device } from './device/device';
import { SCREEN_TITLE } from './messages';
import { useModelFile } from './model/modelFile';
import { useLookForModel } from './model/useLookForModel';

export function DescribeScreen({ onStartBlank }: { onStartBlank: () => void }): ReactNode {
  const file = useModelFile((state) => state.file);
  useLookForModel();
  // The device and not the stored setting, which on a first launch has yet to be written.
  if (!device.canRunModel()) return <Redirect href="/" />;
  if (!device.needsFile()) return <Describe hasModel rates onStartBlank={onStartBlank} />;
  if (file === undefined) return <Screen title={SCREEN_TITLE}>{null}</Screen>;
  return (
    <Describe hasModel={file !== null} rates={file?.rates !== false} onStartBlank={onStartBlank} />
  );
}
