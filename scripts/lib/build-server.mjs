import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { writeLicences } from './licences.mjs';
import { ROOT } from './shell.mjs';

/** The bundled CommonJS libraries call `require` for Node's own modules. */
const BANNER = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

export async function buildServer(outDir) {
  const { build } = await import('esbuild');
  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: ['server/src/cli/main.ts'],
    outdir: outDir,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // PGlite loads its WebAssembly from beside its own files.
    external: ['@electric-sql/pglite'],
    banner: { js: BANNER },
    metafile: true,
  });
  writeFileSync(join(outDir, 'package.json'), '{ "type": "module" }\n');
  writeLicences(Object.keys(metafile.inputs), outDir);
}
