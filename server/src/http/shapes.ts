import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { oncePer } from '../once-per';
import type { App } from './types';

const compiled = oncePer((shape: z.ZodType) => z.compile(shape));

/** Checks what comes in, and lets out only the fields that a route's shape names. */
export function enforceShapes(app: App): void {
  app.setValidatorCompiler(validatorCompiler);
  // The provider's own serialiser encodes, and zod compiles only parsing.
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (body) =>
        JSON.stringify(compiled(schema).parse(body)),
  );
}
