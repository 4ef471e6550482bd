import { noticeShape } from '@rideshare/rules';
import { desc, eq } from 'drizzle-orm';
import { z } from 'zod';

import type { Routes } from '../http/types';
import { toNotice } from './notices';
import { notices } from './tables';

const MOST_NOTICES = 50;

export const noticeRoutes: Routes = (app, { db }) => {
  app.get(
    '/notifications',
    {
      schema: {
        summary: `The rider's last ${MOST_NOTICES} notices, newest first`,
        response: { 200: z.array(noticeShape) },
      },
    },
    async ({ session }) => {
      const rows = await db
        .select()
        .from(notices)
        .where(eq(notices.riderId, session.rider.id))
        .orderBy(desc(notices.sequence))
        .limit(MOST_NOTICES);
      return rows.map(toNotice);
    },
  );
};
