import { test as base, expect } from '@playwright/test';

interface Fixtures {
  /** Console errors that a test provokes on purpose: `test.use({ allowedError: /…/ })`. */
  allowedError: RegExp | undefined;
  watchForFaults: void;
}

/** Playwright's `test`, failing on any page error, console error or request to another origin. */
export const test = base.extend<Fixtures>({
  allowedError: [undefined, { option: true }],
  watchForFaults: [
    async ({ context, baseURL, allowedError }, runTest) => {
      const faults: string[] = [];
      context.on('weberror', (fault) => faults.push(`Page error: ${fault.error().stack}`));
      context.on('console', (message) => {
        if (message.type() === 'error' && !allowedError?.test(message.text())) {
          faults.push(`Console error: ${message.text()}`);
        }
      });
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol !== 'data:' && origin !== baseURL) {
          faults.push(`Outside request: ${request.url()}`);
        }
      });
      await runTest();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
