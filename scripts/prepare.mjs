// npm runs this before packing and when another project installs this one from git, which both
// need a build. It also runs it after every install in a checkout, which does not.
import { join } from 'node:path';

import { ROOT } from './lib/shell.mjs';

const isInstall = ['ci', 'install'].includes(process.env.npm_command);
const isInCheckout = join(process.env.npm_config_local_prefix ?? ROOT, '/') === ROOT;

if (!(isInstall && isInCheckout)) await import('./build.mjs');
