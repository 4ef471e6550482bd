// npm runs this before packing and when another project installs this one from git, which both
// need a build. It also runs it after every install in a checkout, which does not.
import { join } from 'node:path';

import { ROOT, run } from './lib/shell.mjs';

const isInstall = ['ci', 'install'].includes(process.env.npm_command);
const isInCheckout = join(process.env.npm_config_local_prefix ?? ROOT, '/') === ROOT;

// Scripts read the tarball's name from the standard output of `npm pack`.
if (!(isInstall && isInCheckout)) await run('node scripts/build.mjs 1>&2');
