// Writes docs/openapi.json from the routes' zod schemas.
import { writeFile } from 'node:fs/promises';

import { openEmbedded } from '../server/src/db/open';
import { startServer } from '../server/test/support/harness';

const database = await openEmbedded();
const server = await startServer({ database });
const { body } = await server.client().get('/openapi.json');
await writeFile(
  new URL('../docs/openapi.json', import.meta.url),
  `${JSON.stringify(body, null, 2)}\n`,
);
await server.close();
await database.close();
