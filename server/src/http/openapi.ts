import swagger from '@fastify/swagger';
import { errorBodyShape, proposalShape, riderShape, stopShape, tripShape } from '@rideshare/rules';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { z } from 'zod';

import { version } from '../../../package.json';
import type { App } from './types';

const SECURITY = { public: [], dispatch: [{ dispatchKey: [] }], rider: [{ session: [] }] };

/** Shapes that many routes share, which the document states once. */
const schemaRegistry = z
  .registry<{ id?: string }>()
  .add(errorBodyShape, { id: 'Error' })
  .add(proposalShape, { id: 'Proposal' })
  .add(riderShape, { id: 'Rider' })
  .add(stopShape, { id: 'Stop' })
  .add(tripShape, { id: 'Trip' });
const describeRoute = createJsonSchemaTransform({ schemaRegistry });
const addSharedShapes = createJsonSchemaTransformObject({ schemaRegistry });

const errorResponse = {
  description: 'An error, named by its code',
  content: { 'application/json': { schema: { $ref: '#/components/schemas/Error' } } },
};

/** Describes every route that is added afterwards, from its zod schemas. */
export async function describeApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'On Demand Rideshare', version },
      components: {
        securitySchemes: {
          session: { type: 'http', scheme: 'bearer', description: "A rider's session token" },
          dispatchKey: { type: 'http', scheme: 'bearer', description: "The operator's key" },
        },
      },
    },
    transform: (document) => {
      const { schema, url } = describeRoute(document);
      return {
        url,
        schema: {
          ...schema,
          tags: url.split('/').slice(1, 2),
          security: SECURITY[document.route.config?.access ?? 'rider'],
        },
      };
    },
    transformObject: (document) => {
      const api = addSharedShapes(document);
      for (const path of Object.values(api.paths ?? {})) {
        for (const operation of Object.values(path as Record<string, { responses: object }>)) {
          Object.assign(operation.responses, { default: errorResponse });
        }
      }
      return api;
    },
  });
  app.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'This document' } },
    async () => app.swagger(),
  );
}
