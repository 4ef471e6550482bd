import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Routes } from './types';

const statusShape = z.object({ status: z.enum(['ok', 'no_database']) });

export const healthRoutes: Routes = (app, { db }) => {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      logLevel: 'warn',
      schema: { summary: 'Whether the process is up', response: { 200: statusShape } },
    },
    async () => ({ status: 'ok' as const }),
  );

  app.get(
    '/ready',
    {
      config: { access: 'public' },
      logLevel: 'warn',
      schema: {
        summary: 'Whether the process can reach its database',
        response: { 200: statusShape, 503: statusShape },
      },
    },
    async (_request, reply) => {
      const answer = await db.execute(sql`select 1`).catch(() => null);
      reply.code(answer ? 200 : 503);
      return { status: answer ? ('ok' as const) : ('no_database' as const) };
    },
  );
};
