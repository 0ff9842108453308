import type { ModelFile } from './types';

/**
 * A trial's result is the name of an empty file beside the model, so it can't be half written,
 * goes when the folder is emptied, and says nothing of any other model.
 */
export function trialMark({ name, bytes }: ModelFile, rates: boolean): string {
  return `${name}.${bytes}.${rates ? 'passed' : 'failed'}`;
}

/** `neighbours` are the names of the files in the model's folder. */
export function withTrial(file: ModelFile, neighbours: string[]): ModelFile {
  const rates = [false, true].find((result) => neighbours.includes(trialMark(file, result)));
  return { ...file, rates };
}
