import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { z } from 'zod';

import type { Settings } from '../context';
import { WEB_DIR } from '../paths';
import { createHyperswitch } from '../payments/hyperswitch/hyperswitch';
import { noProcessor } from '../payments/no-processor';
import type { CardProcessor } from '../payments/processor';
import { CommandError } from './command-error';

function address(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `an address such as ${example}` });
}

const originShape = address(/^https?$/, 'https://ride.example.org')
  .pipe(z.string().regex(/^\w+:\/\/[^/?#]+\/?$/, 'an address with no path'))
  .transform((url) => new URL(url).origin);

/** Every setting that comes from the environment. Each message completes "NAME must be". */
const variablesShape = z.object({
  DATABASE_URL: z
    .string('an address such as postgres://user:password@host/rideshare')
    .regex(/^postgres(ql)?:\/\//, 'an address that starts with postgres://'),
  PUBLIC_URL: originShape,
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org'),
  MAIL_FROM: z.string('the sender of sign-in codes').includes('@', 'an email address'),
  DISPATCH_KEY: z.string('a secret of 24 characters or more').min(24, '24 characters or more'),
  HYPERSWITCH_URL: address(/^https?$/, 'https://payments.example.org, unless rides are free'),
  HYPERSWITCH_API_KEY: z.string("the card processor's secret key, unless rides are free"),
  HYPERSWITCH_PROFILE_ID: z.string().optional(),
  APP_ORIGINS: z
    .string()
    .transform((list) => list.split(',').map((origin) => origin.trim()))
    .pipe(z.array(originShape))
    .default([]),
  PROXY_HOPS: z.string().regex(/^\d$/, 'a number from 0 to 9').transform(Number).default(0),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent'], 'info, warn, error or silent').optional(),
  RIDESHARE_WEB_DIR: z
    .string()
    .refine(hasWebApp, 'a folder that holds a build of the web app')
    .optional(),
});

type Variables = z.infer<typeof variablesShape>;
export type Variable = keyof Variables;
export type Environment<Needed extends Variable = never> = Partial<Variables> &
  Pick<Variables, Needed | 'APP_ORIGINS' | 'PROXY_HOPS'>;

function hasWebApp(dir: string): boolean {
  return existsSync(join(dir, 'index.html'));
}

/** Refuses, naming every fault at once, if a needed variable is unset or any is malformed. */
export function readEnvironment<Needed extends Variable = never>(
  needed: Needed[] = [],
  otherFaults: string[] = [],
): Environment<Needed> {
  const values: Record<string, unknown> = {};
  const faults = [...otherFaults];
  for (const [name, shape] of Object.entries(variablesShape.shape)) {
    const given = process.env[name] || undefined;
    const { data, error } = shape.safeParse(given);
    values[name] = data;
    if (error && (given || needed.some((neededName) => neededName === name))) {
      faults.push(`${name} must be ${given ? '' : 'set to '}${error.issues[0]?.message}`);
    }
  }
  if (faults.length > 0) {
    throw new CommandError(['Settings are missing or wrong:', ...faults].join('\n  '));
  }
  return values as Environment<Needed>;
}

export function toSettings(
  environment: Environment,
  mode: Pick<Settings, 'isSandbox' | 'dispatchKey'>,
): Settings {
  const webDir = resolve(environment.RIDESHARE_WEB_DIR ?? WEB_DIR);
  return {
    ...mode,
    publicUrl: environment.PUBLIC_URL ?? null,
    appOrigins: environment.APP_ORIGINS,
    proxyHops: environment.PROXY_HOPS,
    webDir: hasWebApp(webDir) ? webDir : null,
  };
}

export const NO_SERVICE_FILE = '--service or RIDESHARE_SERVICE must name the service file';

export function processorFrom(environment: Environment): CardProcessor {
  const { HYPERSWITCH_URL: url, HYPERSWITCH_API_KEY: apiKey } = environment;
  if (!url || !apiKey) return noProcessor;
  return createHyperswitch({ url, apiKey, profileId: environment.HYPERSWITCH_PROFILE_ID });
}
