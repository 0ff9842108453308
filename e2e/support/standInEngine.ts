import type { Page } from '@playwright/test';

import { fixedReply } from '@test/drafting/fixedReply';

export type Behaviour = 'fixed' | 'garbage' | 'refusal' | 'busy' | 'silent' | 'held';

const STAND_IN = `class {
  setCompat() {}
  async loadModel() { window.engines = (window.engines ?? 0) + 1; this.loaded = true; }
  async exit() { if (this.loaded) window.engines -= 1; this.loaded = false; }
  async createChatCompletion({ grammar, onData }) {
    const say = (content) => onData({ choices: [{ delta: { content } }] });
    // The first questions only have the model read its examples.
    const behaviour = grammar.includes('"causes"') ? 'fixed' : window.behaviour;
    if (behaviour === 'busy') throw new Error('Context is busy');
    if (behaviour === 'silent') await new Promise(() => {});
    if (behaviour === 'garbage') return say('}{ 404');
    if (behaviour === 'refusal') return say("I'm sorry, but I can't help with that.");
    say((${fixedReply})(grammar));
    if (behaviour === 'held' && grammar.includes('Maybe')) await new Promise((go) => (window.letGo = go));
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
    /** Lets a held reply finish. */
    letGo: () => page.evaluate('window.letGo()'),
    inMemory: () => page.evaluate('window.engines'),
  };
}
