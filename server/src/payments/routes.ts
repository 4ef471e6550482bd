import { cardSetupInputShape, idShape, paymentMethodShape } from '@rideshare/rules';
import { z } from 'zod';

import { isAllowedRedirect, originOf } from '../auth/redirects';
import { ApiError } from '../http/api-error';
import { idParams, noContent, type Routes } from '../http/types';
import { askProcessor } from './ask-processor';
import { addCard, deleteCard, listCards, makeDefault } from './cards';
import { customerIdOf } from './ids';

/** Each page is a record at the processor, and a chance to try out a stolen number. */
const CARD_PAGES_A_MINUTE = 10;

/** Refusing bare digits keeps a card number, sent by mistake, out of every query and call. */
const tokenShape = idShape.regex(/^[a-z][\w-]*$/i, 'Expected a token from the card page');

export const paymentRoutes: Routes = (app, context) => {
  app.get(
    '/payment-methods',
    {
      schema: {
        summary: "The rider's cards, oldest first",
        response: { 200: z.array(paymentMethodShape) },
      },
    },
    ({ session }) => listCards(context, session.rider),
  );

  app.post(
    '/payment-methods/setup',
    {
      config: { rateLimit: { max: CARD_PAGES_A_MINUTE } },
      schema: {
        summary: "The address of the processor's card page, which returns to `returnUrl?token=`",
        body: cardSetupInputShape,
        response: { 200: z.object({ url: z.url() }) },
      },
    },
    async (request) => {
      if (!isAllowedRedirect(context, request, request.body.returnUrl)) {
        const message = 'The card page may not return to that address.';
        throw new ApiError({
          code: 'invalid_input',
          message,
          fields: [{ path: 'returnUrl', message }],
        });
      }
      const setup = { ...request.body, customerId: customerIdOf(request.session.rider.id) };
      const page = await askProcessor(context, context.processor.openCardPage(setup));
      return { url: new URL(page, originOf(context, request)).href };
    },
  );

  app.post(
    '/payment-methods',
    {
      schema: {
        summary: 'Saves the card behind a token. The first card is the default',
        body: z.object({ token: tokenShape }),
        response: { 201: paymentMethodShape },
      },
    },
    async ({ session, body }, reply) =>
      reply.code(201).send(await addCard(context, session.rider.id, body.token)),
  );

  app.patch(
    '/payment-methods/:id',
    {
      schema: {
        summary: 'Makes a card the default',
        params: idParams,
        body: z.object({ isDefault: z.literal(true) }),
        response: { 200: paymentMethodShape },
      },
    },
    ({ session, params }) => makeDefault(context, session.rider.id, params.id),
  );

  app.delete(
    '/payment-methods/:id',
    {
      schema: {
        summary: 'Deletes a card, unless it backs an unsettled trip',
        params: idParams,
        response: noContent,
      },
    },
    async ({ session, params }, reply) => {
      await deleteCard(context, session.rider.id, params.id);
      return reply.code(204).send(null);
    },
  );
};
