import {
  createPlaceSearch,
  MAX_QUERY_LENGTH,
  type PlaceSearch,
  serviceZoneShape,
  type Stop,
  stopShape,
  streetsShape,
} from '@rideshare/rules';
import { z } from 'zod';

import type { Routes } from '../http/types';
import { constantAnswer } from './constant-answer';
import { outlineOf } from './outline';

export const serviceRoutes: Routes = (app, { service }) => {
  const answerZone = constantAnswer(service.zone);
  const answerOutline = constantAnswer(outlineOf(service.zone));
  const answerAllStops = constantAnswer(service.stops);
  let search: PlaceSearch<Stop> | undefined;

  app.get(
    '/zone',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The service zone, its hours and its fare',
        querystring: z.object({
          polygon: z
            .enum(['exact', 'outline'])
            .optional()
            .describe('With `outline`, a polygon of over 3,000 vertices comes simplified'),
        }),
        response: { 200: serviceZoneShape },
      },
    },
    (request, reply) =>
      (request.query.polygon === 'outline' ? answerOutline : answerZone)(request, reply),
  );

  app.get(
    '/stops',
    {
      schema: {
        summary: 'Every stop, or with `q` the 20 that match it best',
        querystring: z.object({ q: z.string().trim().max(MAX_QUERY_LENGTH).optional() }),
        response: { 200: z.array(stopShape) },
      },
    },
    async (request, reply) => {
      if (!request.query.q) return answerAllStops(request, reply);
      search ??= createPlaceSearch(service.stops);
      return search(request.query.q).map(({ place }) => place);
    },
  );

  app.get(
    '/streets',
    {
      schema: { summary: 'Street lines for the web map to draw', response: { 200: streetsShape } },
    },
    constantAnswer(service.streets),
  );
};
