import { randomUUID } from 'node:crypto';

import { placeInputShape, savedPlaceShape } from '@rideshare/rules';
import { and, asc, eq, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

import { transact } from '../db/database';
import { ApiError } from '../http/api-error';
import { idParams, noContent, type Routes } from '../http/types';
import { lockRider } from './lock-rider';
import { places } from './tables';

const MOST_PLACES = 50;

function ownPlace(riderId: string, placeId: string): SQL | undefined {
  return and(eq(places.id, placeId), eq(places.riderId, riderId));
}

export const placeRoutes: Routes = (app, { db }) => {
  app.get(
    '/places',
    { schema: { summary: 'Saved places, by label', response: { 200: z.array(savedPlaceShape) } } },
    async ({ session }) =>
      db
        .select()
        .from(places)
        .where(eq(places.riderId, session.rider.id))
        .orderBy(sql`lower(${places.label})`, asc(places.id)),
  );

  app.post(
    '/places',
    {
      schema: {
        summary: `Save a place, up to ${MOST_PLACES}. Saving the same one again adds nothing`,
        body: placeInputShape,
        response: { 201: savedPlaceShape },
      },
    },
    async ({ session, body }, reply) => {
      const place = { ...body, id: randomUUID(), riderId: session.rider.id };
      const saved = await transact(db, async (tx) => {
        await lockRider(tx, place.riderId);
        const known = await tx.select().from(places).where(eq(places.riderId, place.riderId));
        // A rider whose answer was lost saves the same place again.
        const same = known.find(
          ({ label, lat, lon }) => label === body.label && lat === body.lat && lon === body.lon,
        );
        if (same) return same;
        if (known.length >= MOST_PLACES) throw new ApiError({ code: 'place_limit' });
        await tx.insert(places).values(place);
        return place;
      });
      return reply.code(201).send(saved);
    },
  );

  app.patch(
    '/places/:id',
    {
      schema: {
        summary: 'Rename a saved place',
        params: idParams,
        body: placeInputShape.pick({ label: true }),
        response: { 200: savedPlaceShape },
      },
    },
    async ({ session, params, body }) => {
      const where = ownPlace(session.rider.id, params.id);
      const [place] = await db.update(places).set(body).where(where).returning();
      if (!place) throw new ApiError({ code: 'not_found' });
      return place;
    },
  );

  app.delete(
    '/places/:id',
    { schema: { summary: 'Delete a saved place', params: idParams, response: noContent } },
    async ({ session, params }, reply) => {
      const [place] = await db
        .delete(places)
        .where(ownPlace(session.rider.id, params.id))
        .returning();
      if (!place) throw new ApiError({ code: 'not_found' });
      return reply.code(204).send(null);
    },
  );
};
