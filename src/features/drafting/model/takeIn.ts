import { device } from '../device/device';
import { whileInFront } from '../device/inFront';
import type { PickedFile } from '../device/types';
import type { Loading } from '../engines/model';
import { passesTrial } from '../pipeline/trial';
import {
  COPY_FAILED,
  HEADER_PROBLEMS,
  loadProblem,
  READ_FAILED,
  sizeProblem,
} from './fileProblems';
import { HEADER_BYTES, inspectGguf } from './gguf';
import { holdModel, stretchOf } from './holdModel';

export type IntakeStep = 'checking' | 'copying' | 'testing';

/** Of the trial's progress bar. */
const LOAD_SHARE = 0.2;

function tryOut(file: PickedFile, { signal, onProgress }: Loading): Promise<boolean> {
  return whileInFront(async (turn) => {
    const loading = { signal: turn, onProgress };
    onProgress(0);
    const model = await holdModel(file.load, stretchOf(loading, 0, LOAD_SHARE));
    return passesTrial(model, stretchOf(loading, LOAD_SHARE, 1));
  }, signal);
}

/** Makes a file the working model once it has run here. Resolves to why not, if it didn't. */
export async function takeIn(
  file: PickedFile,
  signal: AbortSignal,
  onProgress: (step: IntakeStep, fraction: number) => void,
): Promise<string | undefined> {
  const during = (step: IntakeStep): Loading => ({
    signal,
    onProgress: (fraction) => onProgress(step, fraction),
  });
  let ifItFails = READ_FAILED;
  try {
    const tooBig = sizeProblem(file, await device.room());
    if (tooBig) return tooBig;

    ifItFails = COPY_FAILED;
    await file.stage(during('copying'));

    ifItFails = READ_FAILED;
    const header = inspectGguf(await file.readStart(HEADER_BYTES), file.bytes);
    if ('problem' in header) return HEADER_PROBLEMS[header.problem];

    ifItFails = loadProblem(header.architecture);
    const rates = await tryOut(file, during('testing'));

    ifItFails = COPY_FAILED;
    await file.keep(during('copying'));
    // With no record, it has its trial again when it is first used.
    await device.recordTrial(rates).catch(() => undefined);
    return undefined;
  } catch {
    return ifItFails;
  }
}
