import type { Logger } from 'pino';

import type { Mailer } from './auth/mailer';
import type { Database } from './db/database';
import type { Live } from './live/live';
import type { CardProcessor } from './payments/processor';
import type { Service } from './service/service';

export type Clock = { now: () => number };

export type Settings = {
  /** The origin that riders reach the server at; null takes it from each request. */
  publicUrl: string | null;
  /** Other web origins that host the app. They may call the API and receive redirects. */
  appOrigins: string[];
  dispatchKey: string;
  /** How many reverse proxies stand in front of the server. */
  proxyHops: number;
  /** `demo` and `stand-in`: sample riders, and the sign-in code shown on the page. */
  isSandbox: boolean;
  /** The built web app, or null to serve the API alone. */
  webDir: string | null;
};

/** Everything outside the code that the server depends on, passed in so that tests can replace it. */
export type Context = {
  db: Database;
  clock: Clock;
  service: Service;
  processor: CardProcessor;
  mailer: Mailer;
  live: Live;
  log: Logger;
  settings: Settings;
};
