import { ensureBuilt } from '../../scripts/lib/build.mjs';
import { serve } from '../../scripts/lib/server.mjs';

/** Serves an up-to-date production build for the run, on PORT or else on any free port. */
export default async function serveApp() {
  ensureBuilt();
  const { url, close } = await serve(Number(process.env.PORT || 0));
  process.env.APP_URL = url;
  return close;
}
