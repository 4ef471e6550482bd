import { proposalShape, toIso, tripRequestInputShape, tripRequestShape } from '@rideshare/rules';
import { z } from 'zod';

import { idParams, type Routes } from '../http/types';
import { toProposals } from './proposals';
import { createRequest, readRequest } from './requests';

export const offerRoutes: Routes = (app, context) => {
  app.post(
    '/requests',
    {
      schema: {
        summary: 'Ask for a ride. Answers 409 when there is no offer',
        body: tripRequestInputShape,
        response: { 201: tripRequestShape },
      },
    },
    async ({ session, body }, reply) => {
      const { id, riderId, createdAt } = await createRequest(context, session.rider, body);
      return reply.code(201).send({ ...body, id, riderId, createdAt: toIso(createdAt) });
    },
  );

  app.get(
    '/requests/:id/proposals',
    {
      schema: {
        summary: "A request's one to three offers, the same on each call",
        params: idParams,
        response: { 200: z.array(proposalShape) },
      },
    },
    async ({ session, params }) =>
      toProposals(await readRequest(context.db, session.rider.id, params.id)),
  );
};
