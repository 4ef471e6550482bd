import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

import { filesUnder } from './files.mjs';
import { ROOT } from './shell.mjs';

const NEEDED_OFFLINE = /\.(html|js|css|ttf|woff2|wasm|png)$/;

/** Writes a worker that keeps the app's files in `webDir`. Answers the sources that went into it. */
export async function buildServiceWorker(webDir) {
  const files = filesUnder(webDir)
    .filter((file) => NEEDED_OFFLINE.test(file))
    .map((file) => {
      const url = `/${relative(webDir, file).replaceAll(sep, '/')}`;
      // The other names hold a hash, and without a revision they come from the browser's own cache.
      const isPage = url.endsWith('.html');
      const revision = isPage
        ? createHash('sha256').update(readFileSync(file)).digest('hex')
        : null;
      return { url, revision };
    });
  const { build } = await import('esbuild');
  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: ['scripts/lib/service-worker.js'],
    outfile: join(webDir, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(files) },
    metafile: true,
  });
  return Object.keys(metafile.inputs);
}
