import { profileInputShape, riderShape } from '@rideshare/rules';

import { noContent, type Routes } from '../http/types';
import { deleteRider } from './delete-rider';
import { placeRoutes } from './place-routes';
import { saveProfile, toRider } from './profile';

export const riderRoutes: Routes = (app, context) => {
  app.get(
    '/riders/me',
    { schema: { summary: 'The signed-in rider', response: { 200: riderShape } } },
    ({ session }) => toRider(context, session.rider),
  );

  app.put(
    '/riders/me',
    {
      schema: {
        summary: 'Save the profile. A new paratransit ID becomes pending; null removes it',
        body: profileInputShape,
        response: { 200: riderShape },
      },
    },
    async ({ session, body }) =>
      toRider(context, await saveProfile(context, session.rider.id, body)),
  );

  app.delete(
    '/riders/me',
    { schema: { summary: 'Delete the account, unless a trip is active', response: noContent } },
    async ({ session }, reply) => {
      await deleteRider(context, session.rider.id);
      return reply.code(204).send(null);
    },
  );

  placeRoutes(app, context);
};
