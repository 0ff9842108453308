import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { readCases, type Case } from './cases';

const USAGE = `Usage: npm run eval:drafting -- --model FILE.gguf [options]
  --cases FILE    JSON Lines of {"text": …}, in place of the bundled cases. A case that gives
                  "hypotheses" and "evidence" (and "kind": "choice") is only rated
  --json          print a line for each case, and skip the baseline
  --half NAME     only the tuned or the untuned half
  --untimed       lift the 30 s limit, so that a slow machine doesn't lower the quality figures
  --no-baseline   skip the baseline
  --no-ratings    stop where the review opens
  --form          ask as Apple's model is asked, without odds
  --threads N     processor threads; by default up to 4
  --seed N        sampling seed; by default 1`;

const BUNDLED = ['cases.jsonl', 'boards.jsonl'].map((name) => join(__dirname, name));

export interface Options {
  model: string;
  cases: Case[];
  json: boolean;
  untimed: boolean;
  baseline: boolean;
  ratings: boolean;
  form: boolean;
  threads: number;
  seed: number;
}

/** npm runs scripts from the project's root, but paths are typed from wherever the user is. */
function existingFile(path: string): string {
  const file = resolve(process.env.INIT_CWD ?? '.', path);
  if (!existsSync(file)) throw new Error(`There is no file at ${file}.`);
  return file;
}

function count(name: string, text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new Error(`--${name} needs a whole number from 1.`);
  return Number(text);
}

export function readOptions(): Options {
  const flag = { type: 'boolean', default: false } as const;
  const { values } = parseArgs({
    options: {
      model: { type: 'string' },
      cases: { type: 'string' },
      half: { type: 'string' },
      threads: { type: 'string', default: String(Math.min(4, availableParallelism())) },
      seed: { type: 'string', default: '1' },
      json: flag,
      untimed: flag,
      'no-baseline': flag,
      'no-ratings': flag,
      form: flag,
    },
  });
  if (!values.model) throw new Error(USAGE);
  const paths = values.cases ? [existingFile(values.cases)] : BUNDLED;
  const cases = paths.flatMap(readCases).filter(({ half }) => !values.half || half === values.half);
  if (cases.length === 0) throw new Error('There are no cases to run.');
  return {
    model: existingFile(values.model),
    cases,
    json: values.json,
    untimed: values.untimed,
    baseline: !values['no-baseline'] && !values.json,
    ratings: !values['no-ratings'],
    form: values.form,
    threads: count('threads', values.threads),
    seed: count('seed', values.seed),
  };
}
