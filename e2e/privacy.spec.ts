import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { expect, test } from './support/test';

test.use({ allowedError: /Content Security Policy/ });

test('The page itself forbids requests to any other origin', async ({ page }) => {
  let reached = false;
  const other = createServer((_request, response) => {
    reached = true;
    response.end();
  });
  await new Promise<void>((listening) => other.listen(0, '127.0.0.1', listening));

  const response = await page.goto('/');
  const outcome = await page.evaluate(
    (url) =>
      fetch(url, { mode: 'no-cors' }).then(
        () => 'sent',
        () => 'blocked',
      ),
    `http://127.0.0.1:${(other.address() as AddressInfo).port}/`,
  );
  other.close();

  expect({ outcome, reached }).toEqual({ outcome: 'blocked', reached: false });
  // No header is involved, so the same holds on any static server.
  expect(response?.headers()).not.toHaveProperty('content-security-policy');
  expect(await page.evaluate(() => crossOriginIsolated)).toBe(true);
});
