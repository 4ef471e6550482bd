import { readFile, rm, writeFile } from 'node:fs/promises';
import { relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { buildServiceWorker } from './build-service-worker.mjs';
import { filesUnder } from './files.mjs';
import { writeLicences } from './licences.mjs';
import { announce, ROOT, runQuietly } from './shell.mjs';

const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|wasm|ico)$/;

async function compress(file) {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/** The source maps are made only to learn which packages the app contains. */
async function takeSources(mapFile) {
  const { sources = [] } = JSON.parse(await readFile(mapFile, 'utf8'));
  await rm(mapFile);
  const file = mapFile.replace(/\.map$/, '');
  const code = await readFile(file, 'utf8');
  await writeFile(file, code.replace(/^\/[/*]# sourceMappingURL=.*$/gm, ''));
  return sources;
}

export async function buildWeb(outDir) {
  // Metro's cache would otherwise keep the old value of a changed EXPO_PUBLIC_ variable.
  await runQuietly(
    `expo export --platform web --clear --source-maps external --output-dir ${relative(ROOT, outDir)}`,
  );
  const maps = filesUnder(outDir).filter((file) => file.endsWith('.map'));
  const sources = (await Promise.all(maps.map(takeSources))).flat();
  writeLicences([...sources, ...(await buildServiceWorker(outDir))], outDir);
  announce('Compressing the web app');
  await Promise.all(
    filesUnder(outDir)
      .filter((file) => COMPRESSIBLE.test(file))
      .map(compress),
  );
}
