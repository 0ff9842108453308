import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { GrammarModel } from '@/features/drafting/engines/grammarEngine';
import { loadLlama, type InitLlama } from '@/features/drafting/engines/llama';
import { TIMEOUT_MS } from '@/features/drafting/pipeline/limits';

import { baseline } from './baseline';
import type { Case } from './cases';
import type { Result } from './measures';
import type { Method } from './method';
import { readOptions, type Options } from './options';
import { pipeline } from './pipeline';
import { printDraft, printJson, printTables } from './report';

let tokensGenerated = 0;

/** The phone's adapter, over the desktop's llama.cpp, counting what it generates. */
async function loadModel({ model: path, threads }: Options): Promise<GrammarModel> {
  // Named at run time: this package is installed on first use, so it may be absent for tsc.
  const runtime: { initLlama: InitLlama } = await import(
    pathToFileURL(join(__dirname, 'runtime', 'index.mjs')).href
  );
  const initLlama: InitLlama = (params, onProgress) =>
    runtime.initLlama({ ...params, n_threads: threads }, onProgress);
  const model = await loadLlama(initLlama, path, { onProgress: () => {} });
  return {
    ...model,
    complete: (completion, signal, onToken) =>
      model.complete(completion, signal, (token) => {
        tokensGenerated += 1;
        onToken(token);
      }),
  };
}

async function runCase(method: Method, each: Case, json: boolean): Promise<Result> {
  const failed = (error: Error): undefined => {
    console.error(`${method.name} failed on ${each.id ?? 'a case'}: ${error.message}`);
  };
  await method.warmUp();
  const [started, tokensBefore] = [performance.now(), tokensGenerated];
  const draft = await method.draft(each.text).catch(failed);
  const seconds = (performance.now() - started) / 1000;
  const tokens = tokensGenerated - tokensBefore;
  const fixedRatings =
    each.clearCut && !json ? await method.rate(each.text, each.clearCut).catch(failed) : undefined;
  return { case: each, draft, seconds, tokens, fixedRatings };
}

async function main(): Promise<void> {
  const options = readOptions();
  const model = await loadModel(options);
  const setup = { model, seed: options.seed, timeoutMs: options.untimed ? Infinity : TIMEOUT_MS };
  const methods = [pipeline(setup, options.rows), ...(options.baseline ? [baseline(setup)] : [])];
  const results = new Map(methods.map(({ name }): [string, Result[]] => [name, []]));
  // Case by case, so that a change in the machine's load falls on both methods.
  for (const each of options.cases) {
    for (const method of methods) {
      const result = await runCase(method, each, options.json);
      results.get(method.name)?.push(result);
      if (options.json) printJson(result);
      else printDraft(method.name, result);
    }
  }
  if (!options.json) {
    printTables(results);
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
