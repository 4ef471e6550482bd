import {
  bookingInputShape,
  cancelInputShape,
  ratingInputShape,
  type Trip,
  tripShape,
} from '@rideshare/rules';
import { z } from 'zod';

import type { Session } from '../auth/sessions';
import { idParams, type Routes } from '../http/types';
import { bookTrip } from './book';
import { ownTrip } from './find';
import { listTrips, tripListQueryShape } from './list';
import { cancelTrip, rateTrip } from './rider-actions';
import { viewTrip } from './view';

export const tripRoutes: Routes = (app, context) => {
  const show = ({ rider }: Session, tripId: string): Promise<Trip> =>
    viewTrip(context.db, context, ownTrip(rider.id, tripId));
  const oneTrip = { params: idParams, response: { 200: tripShape } };

  app.post(
    '/trips',
    {
      schema: {
        summary: 'Book an offer. Repeating the call answers with the same trip',
        body: bookingInputShape,
        response: { 201: tripShape },
      },
    },
    async ({ session, body }, reply) => {
      const tripId = await bookTrip(context, session.rider, body);
      return reply.code(201).send(await show(session, tripId));
    },
  );

  app.get(
    '/trips',
    {
      schema: {
        summary: "The rider's trips",
        querystring: tripListQueryShape,
        response: { 200: z.array(tripShape) },
      },
    },
    ({ session, query }) => listTrips(context, session.rider.id, query),
  );

  app.get('/trips/:id', { schema: { ...oneTrip, summary: 'One trip' } }, ({ session, params }) =>
    show(session, params.id),
  );

  app.post(
    '/trips/:id/cancel',
    { schema: { ...oneTrip, summary: 'Cancel before boarding', body: cancelInputShape.nullish() } },
    async ({ session, params, body }) => {
      await cancelTrip(context, session.rider.id, params.id, body ?? {});
      return show(session, params.id);
    },
  );

  app.post(
    '/trips/:id/rating',
    { schema: { ...oneTrip, summary: 'Rate a completed trip, once', body: ratingInputShape } },
    async ({ session, params, body }) => {
      await rateTrip(context, session.rider.id, params.id, body);
      return show(session, params.id);
    },
  );
};
