import { once } from 'node:events';
import { createServer } from 'node:http';

import { dist } from './build.mjs';
import { fail } from './shell.mjs';

const HOST = '127.0.0.1';

/** Serves a web build on loopback. Port 0 takes any free one. */
export async function serve(port, folder = dist) {
  // Loaded late: on a fresh clone this file is read before anything is installed.
  const { default: sirv } = await import('sirv');
  const files = sirv(folder, {
    single: true,
    etag: true,
    // Looks files up on each request, so that a rebuild needs no restart.
    dev: true,
    setHeaders(response) {
      // Cross-origin isolation lets the model engine use threads.
      response.setHeader('Cross-Origin-Opener-Policy', 'same-origin');
      response.setHeader('Cross-Origin-Embedder-Policy', 'require-corp');
      response.setHeader('X-Content-Type-Options', 'nosniff');
    },
  });
  const server = createServer(files).listen(port, HOST);
  await once(server, 'listening').catch((error) =>
    fail(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is taken. If the app is already running, open http://${HOST}:${port}.\n` +
            'Otherwise free the port, or set PORT to another. A browser keeps a separate journal for each port.'
        : `Could not listen on port ${port}: ${error.message}`,
    ),
  );
  return { url: `http://${HOST}:${server.address().port}`, close: () => server.close() };
}
