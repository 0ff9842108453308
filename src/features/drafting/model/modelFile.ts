import { create } from 'zustand';

import { showToast } from '@/components/toast';

import { device } from '../device/device';
import type { ModelFile, PickedFile } from '../device/types';
import type { RecommendedModel } from '../pipeline/recommendedModels';
import { READ_FAILED } from './fileProblems';
import { takeIn, type IntakeStep } from './takeIn';

interface ModelFileState {
  /** Undefined until it has been looked for, and null when there is none. */
  file?: ModelFile | null;
  recommended?: RecommendedModel;
  /** Set while a chosen file is being taken in. */
  intake?: { step: IntakeStep; fraction: number };
  /** Why the last chosen file was refused. */
  problem?: string;
}

/** One state for Settings and Describe, so that taking in a file outlasts either screen. */
export const useModelFile = create<ModelFileState>(() => ({}));

const { getState: get, setState: set } = useModelFile;

let taking: AbortController | undefined;

const findFile = async (): Promise<ModelFile | null> =>
  (await device.findFile().catch(() => undefined)) ?? null;

export async function lookForModel(): Promise<void> {
  if (get().intake) return;
  const [file, recommended] = await Promise.all([findFile(), device.recommend()]);
  set({ file, recommended });
}

function showProgress(step: IntakeStep, exactly: number): void {
  // Whole percents, so that a fast copy doesn't redraw for every chunk.
  const fraction = Math.floor(exactly * 100) / 100;
  const { intake } = get();
  if (intake && (intake.step !== step || intake.fraction !== fraction)) {
    set({ intake: { step, fraction } });
  }
}

async function take(picked: PickedFile): Promise<string | undefined> {
  taking = new AbortController();
  const { signal } = taking;
  set({ intake: { step: 'checking', fraction: 0 }, problem: undefined });
  const problem = await takeIn(picked, signal, showProgress);
  picked.release();
  return signal.aborted ? undefined : problem;
}

export async function chooseModelFile(): Promise<void> {
  const refusal = await device
    .pickFile()
    .then((picked) => picked && take(picked))
    .catch(() => READ_FAILED);
  const file = await findFile();
  const problem = refusal && file ? `${refusal} Your earlier model is still in use.` : refusal;
  set({ file, problem, intake: undefined });
}

export function cancelIntake(): void {
  taking?.abort();
}

export function dismissProblem(): void {
  set({ problem: undefined });
}

/** If it can't be stored, the result still holds until the file is next looked for. */
export async function recordTrial(rates: boolean): Promise<void> {
  set(({ file }) => ({ file: file && { ...file, rates } }));
  await device.recordTrial(rates).catch(() => undefined);
}

export async function removeModelFile(): Promise<void> {
  await device.removeFile().catch(() => showToast("Couldn't remove the model file.", 'error'));
  set({ file: await findFile(), problem: undefined });
}
