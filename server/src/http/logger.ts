import { DrizzleQueryError } from 'drizzle-orm';
import pino, { type DestinationStream, type Logger } from 'pino';

type LoggedError = {
  type: string;
  code?: unknown;
  message?: string;
  stack?: string;
  cause?: LoggedError;
};

function safeMessage(error: Error): string {
  // Drizzle's message lists the query's parameters, and PostgreSQL's may quote one of them.
  if (error instanceof DrizzleQueryError) return error.query;
  if ('severity' in error) return error.message.replace(/".*"/s, '"…"');
  // A mail server repeats the address that it refuses.
  return error.message.replace(/[^\s<>]+@[^\s<>]+/g, '[address]');
}

/** Names the fields to keep, because libraries hang rows, recipients and requests on errors. */
function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: safeMessage(error),
    stack: error.stack
      ?.replace(error.message, '')
      .match(/^ +at .*$/gm)
      ?.join('\n'),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** One JSON object a line, on standard output unless another destination is given. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
    },
    destination,
  );
}
