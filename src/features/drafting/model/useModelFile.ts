import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import { showToast } from '@/components/toast';

import { device } from '../device/device';
import type { ModelFile } from '../device/types';
import type { Loading } from '../engines/engine';
import { fileProblem } from './checkFile';

const COPY_FAILED = "Couldn't copy that file. The device may be out of space.";

export interface ModelFileControl {
  /** Undefined while it is being looked for, and null when there is none. */
  file: ModelFile | null | undefined;
  /** From 0 to 1 while a file is being copied in. */
  copied?: number;
  problem?: string;
  choose: () => Promise<void>;
  cancel: () => void;
  remove: () => Promise<void>;
  refresh: () => Promise<void>;
}

const findFile = async (): Promise<ModelFile | null> =>
  (await device.findFile().catch(() => undefined)) ?? null;

/** Resolves to what went wrong, if anything did. */
async function takeFile(loading: Loading): Promise<string | undefined> {
  const picked = await device.pickFile();
  if (!picked) return undefined;
  try {
    loading.onProgress(0);
    const problem = await fileProblem(picked, await device.room());
    if (!problem && !loading.signal.aborted) await picked.keep(loading);
    return problem;
  } finally {
    picked.release();
  }
}

export function useModelFile(): ModelFileControl {
  const [file, setFile] = useState<ModelFile | null>();
  const [copied, setCopied] = useState<number>();
  const [problem, setProblem] = useState<string>();
  const copying = useRef<AbortController>(undefined);
  const refresh = async (): Promise<void> => setFile(await findFile());

  // Settings stays mounted while the other screen changes the file.
  useFocusEffect(useCallback(() => void findFile().then(setFile), []));
  useEffect(() => () => copying.current?.abort(), []);

  async function choose(): Promise<void> {
    copying.current = new AbortController();
    const { signal } = copying.current;
    // Whole percents, so that a fast copy doesn't redraw for every chunk.
    const onProgress = (fraction: number): void => setCopied(Math.floor(fraction * 100) / 100);
    setProblem(undefined);
    const found = await takeFile({ signal, onProgress }).catch(() => COPY_FAILED);
    if (found && !signal.aborted)
      setProblem(file ? `${found} Your earlier model is still in use.` : found);
    await refresh();
    setCopied(undefined);
  }

  async function remove(): Promise<void> {
    setProblem(undefined);
    await device.removeFile().catch(() => showToast("Couldn't remove the model file.", 'error'));
    await refresh();
  }

  return { file, copied, problem, choose, cancel: () => copying.current?.abort(), remove, refresh };
}
