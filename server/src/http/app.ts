import { SERVER_TIME_HEADER, toIso } from '@rideshare/rules';
import fastify, { type FastifyBaseLogger } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import { guardRequest } from '../auth/guard';
import { authRoutes } from '../auth/routes';
import type { Context } from '../context';
import { dispatchRoutes } from '../dispatch/routes';
import { noticeRoutes } from '../notices/routes';
import { offerRoutes } from '../offers/routes';
import { paymentRoutes } from '../payments/routes';
import { riderRoutes } from '../riders/routes';
import { serviceRoutes } from '../service/routes';
import { tripRoutes } from '../trips/routes';
import { answerError } from './error-handler';
import type { App, Routes } from './types';

const API_ROUTES: Routes[] = [
  authRoutes,
  riderRoutes,
  serviceRoutes,
  offerRoutes,
  tripRoutes,
  paymentRoutes,
  noticeRoutes,
  dispatchRoutes,
];

export async function buildApp(context: Context, extraRoutes: Routes[] = []): Promise<App> {
  const app = fastify({
    loggerInstance: context.log as FastifyBaseLogger,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.addHook('onRequest', (request) => guardRequest(context, request));
  app.addHook('onSend', async (_request, reply) => {
    reply.header(SERVER_TIME_HEADER, toIso(context.clock.now()));
  });
  for (const routes of [...extraRoutes, ...API_ROUTES]) routes(app, context);
  return app;
}
