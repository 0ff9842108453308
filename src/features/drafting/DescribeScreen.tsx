import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

import { Describe } from './describe/Describe';
import { device } from './device/device';
import { SCREEN_TITLE } from './messages';
import { ModelSetup } from './model/ModelSetup';
import { useModelFile } from './model/useModelFile';

export function DescribeScreen({ onStartBlank }: { onStartBlank: () => void }): ReactNode {
  const model = useModelFile();
  // The device and not the stored setting, which on a first launch has yet to be written.
  if (!device.canRunModel()) return <Redirect href="/" />;
  const needsFile = device.needsFile();
  if (needsFile && model.file === undefined) return <Screen title={SCREEN_TITLE}>{null}</Screen>;
  if (needsFile && model.file === null) return <ModelSetup model={model} />;
  return <Describe onStartBlank={onStartBlank} onLoadFailed={model.refresh} />;
}
