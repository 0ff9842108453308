import type { Page } from '@playwright/test';

import { fixedOdds, fixedText } from '@test/drafting/fixedReply';

/** `held` stops midway through a draft, and `slowToRate` before its suggestions, until `letGo`. */
export type Behaviour =
  'fixed' | 'garbage' | 'refusal' | 'busy' | 'silent' | 'held' | 'slowToRate' | 'unloadable';

const STAND_IN = `class {
  setCompat() {}
  async loadModel() {
    if (window.behaviour === 'unloadable') throw new Error('Failed to load model');
    window.engines = (window.engines ?? 0) + 1;
    this.loaded = true;
  }
  async exit() { if (this.loaded) window.engines -= 1; this.loaded = false; }
  async createCompletion({ prompt, stream, onData }) {
    const { behaviour } = window;
    const hold = () => new Promise((go) => (window.letGo = () => { window.behaviour = 'fixed'; go(); }));
    if (!stream) {
      if (behaviour === 'slowToRate' && /sourdough[^]*, so we can$/.test(prompt)) await hold();
      const top_logprobs = (${fixedOdds})(prompt).map(({ token, probability }) => ({ token, logprob: Math.log(probability) }));
      return { choices: [{ logprobs: { content: [{ top_logprobs }] } }] };
    }
    const say = (text) => onData({ choices: [{ text }] });
    if (behaviour === 'busy') throw new Error('Context is busy');
    if (behaviour === 'silent') await new Promise(() => {});
    if (behaviour === 'garbage') return say('}{ 404');
    if (behaviour === 'refusal') return say("I'm sorry, but I can't help with that.");
    if (behaviour === 'held' && prompt.endsWith('2.')) await hold();
    say((${fixedText})(prompt));
  }
}`;

/** Serves a stand-in in place of the lazily loaded engine. Everything else is the real build. */
export async function serveStandIn(page: Page) {
  const served = { count: 0 };
  await page.route(/\/js\/web\/(?!entry-)[^/]+\.js$/, async (route) => {
    const chunk = await (await route.fetch()).text();
    const moduleId = chunk.includes('WllamaError') && /,(\d+),\[\]\);\s*$/.exec(chunk)?.[1];
    if (!moduleId) return route.fallback();
    served.count += 1;
    const body = `__d((g, r, i, a, m, exports) => { exports.Wllama = ${STAND_IN}; }, ${moduleId}, []);`;
    return route.fulfill({ contentType: 'text/javascript', body });
  });
  return {
    served,
    behave: (behaviour: Behaviour) => page.evaluate(`window.behaviour = '${behaviour}'`),
    /** Lets a held reply finish, and the model behave from then on. */
    letGo: () => page.evaluate('window.letGo()'),
    inMemory: () => page.evaluate('window.engines ?? 0'),
  };
}
