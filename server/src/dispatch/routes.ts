import { idShape } from '@rideshare/rules';
import { z } from 'zod';

import { idParams, noContent, type Routes } from '../http/types';
import { decideParatransit, listPendingApplications } from '../riders/paratransit';
import { listRuns, recordTripEvent, reportPositions } from './operations';
import {
  applicationShape,
  decisionShape,
  plannedRunShape,
  positionReportShape,
  tripEventShape,
  tripProgressShape,
} from './shapes';

const config = { access: 'dispatch' } as const;

export const dispatchRoutes: Routes = (app, context) => {
  app.get(
    '/dispatch/runs',
    {
      config,
      schema: {
        summary: "Each vehicle's planned stops in order, with riders' needs and options",
        response: { 200: z.array(plannedRunShape) },
      },
    },
    () => listRuns(context),
  );

  app.post(
    '/dispatch/positions',
    {
      config,
      schema: {
        summary: 'Report where vehicles are, about every 5 seconds',
        body: z.array(positionReportShape).max(1000),
        response: noContent,
      },
    },
    async ({ body }, reply) => {
      reportPositions(context, body);
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/dispatch/trips/:id/events',
    {
      config,
      schema: {
        summary: 'Report a step of a trip. A repeat changes nothing',
        params: idParams,
        body: tripEventShape,
        response: { 200: tripProgressShape },
      },
    },
    ({ params, body }) => recordTripEvent(context, params.id, body),
  );

  app.get(
    '/dispatch/paratransit',
    {
      config,
      schema: {
        summary: 'Eligibility IDs that wait for a decision',
        response: { 200: z.array(applicationShape) },
      },
    },
    () => listPendingApplications(context),
  );

  app.put(
    '/dispatch/paratransit/:riderId',
    {
      config,
      schema: {
        summary: "Set a rider's paratransit state",
        params: z.object({ riderId: idShape }),
        body: decisionShape,
        response: { 200: applicationShape },
      },
    },
    ({ params, body }) => decideParatransit(context, params.riderId, body),
  );
};
