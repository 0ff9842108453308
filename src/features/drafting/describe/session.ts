import { unlessAborted } from '@/utils/abort';

import { device } from '../device/device';
import type { Loading } from '../engines/model';
import { holdModel, stretchOf } from '../model/holdModel';
import { recordTrial, useModelFile } from '../model/modelFile';
import { createBoardDrafter } from '../pipeline/boardDrafter';
import type { BoardDrafter } from '../pipeline/contract';
import { passesTrial } from '../pipeline/trial';

/** Where on the progress bar loading the file ends, and then a first trial. */
const LOADED_AT = 0.25;
const TRIED_AT = 0.7;

/** A model that is ready to draft. */
export interface Session {
  drafter: BoardDrafter;
  /** Whether its ratings may be shown. */
  rates: boolean;
}

/** The model stays in memory until the signal aborts. A file with no trial on record has one now. */
export async function openSession(loading: Loading): Promise<Session> {
  const model = await holdModel(device.loadModel, stretchOf(loading, 0, LOADED_AT));
  const known = device.needsFile() ? useModelFile.getState().file?.rates : true;
  let rates = known;
  if (rates === undefined) {
    const trial = passesTrial(model, stretchOf(loading, LOADED_AT, TRIED_AT));
    rates = await unlessAborted(trial, loading.signal);
    await recordTrial(rates);
  }
  const drafter = createBoardDrafter(model);
  await drafter.prepare(stretchOf(loading, known === undefined ? TRIED_AT : LOADED_AT, 1));
  return { drafter, rates };
}
