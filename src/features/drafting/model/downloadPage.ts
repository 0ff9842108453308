import { Linking } from 'react-native';

import { showToast } from '@/components/toast';

import type { RecommendedModel } from '../pipeline/recommendedModels';

export function pageOf({ repository }: RecommendedModel): string {
  return `huggingface.co/${repository}`;
}

/** Opens the file's own page, which has one download button where the repository has many. */
export function openDownloadPage(model: RecommendedModel): Promise<unknown> {
  return Linking.openURL(`https://${pageOf(model)}/blob/main/${model.file}`).catch(() =>
    showToast(`Couldn't open a browser. Go to ${pageOf(model)}.`, 'error'),
  );
}
