import { basename } from 'node:path';

import { passesTrial } from '@/features/drafting/pipeline/trial';

import { baseline } from './baseline';
import type { Case } from './cases';
import { formModel, loadDesktop, type Desktop } from './desktop';
import { isGiven, type Result } from './measures';
import type { Method } from './method';
import { readOptions } from './options';
import { pipeline } from './pipeline';
import { printBoard, printJson, printTables } from './report';

async function runCase(method: Method, each: Case, desktop: Desktop): Promise<Result> {
  const [started, tokensBefore] = [performance.now(), desktop.tokensGenerated()];
  let reviewed: number | undefined;
  const board = await method
    .run(each, () => (reviewed = performance.now()))
    .catch((error: Error) => {
      console.error(`${method.name} failed on ${each.id ?? 'a case'}: ${error.message}`);
      return undefined;
    });
  const seconds = ((reviewed ?? performance.now()) - started) / 1000;
  return { case: each, board, seconds, tokens: desktop.tokensGenerated() - tokensBefore };
}

async function main(): Promise<void> {
  const options = readOptions();
  const desktop = await loadDesktop(options.model, options.threads);
  const model = options.form ? formModel(desktop, options.seed) : desktop.model;
  const shipped = pipeline(model, options);
  const all = [shipped, ...(options.baseline ? [baseline(desktop.chat, options.seed)] : [])];
  const results = new Map(all.map(({ name }): [string, Result[]] => [name, []]));
  for (const method of options.cases.every(isGiven) ? [shipped] : all) await method.warmUp();
  // Case by case, so that a change in the machine's load falls on both methods.
  for (const each of options.cases) {
    for (const method of isGiven(each) ? [shipped] : all) {
      const result = await runCase(method, each, desktop);
      results.get(method.name)?.push(result);
      if (options.json) printJson(result);
      else printBoard(method.name, result);
    }
  }
  if (!options.json) {
    printTables(results);
    if (options.ratings) {
      const loading = { signal: new AbortController().signal, onProgress: () => {} };
      console.log(`The trial: ${(await passesTrial(model, loading)) ? 'passed' : 'failed'}`);
    }
    const megabytes = Math.round(process.resourceUsage().maxRSS / 1024);
    console.log(
      `${basename(options.model)}, ${options.threads} threads, peak memory ${megabytes} MB`,
    );
  }
  await model.release();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
