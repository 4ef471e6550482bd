import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** The file itself, or every file below a folder, in a fixed order. Nothing for a missing path. */
export function filesUnder(path) {
  const found = statSync(path, { throwIfNoEntry: false });
  if (!found?.isDirectory()) return found ? [path] : [];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}
