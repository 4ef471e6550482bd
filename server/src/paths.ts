import { fileURLToPath } from 'node:url';

/**
 * The bundled server sits at the same depth as this file (`dist/server/` and `server/src/`), so
 * one set of paths serves a checkout and an installed package.
 */
function fromPackageRoot(path: string): string {
  return fileURLToPath(new URL(`../../${path}`, import.meta.url));
}

export const MIGRATIONS_DIR = fromPackageRoot('server/migrations');
export const SAMPLE_SERVICE_FILE = fromPackageRoot('server/sample/service.json');
export const WEB_DIR = fromPackageRoot('dist/web');
export const CACHE_DIR = fromPackageRoot('node_modules/.cache/rideshare');
