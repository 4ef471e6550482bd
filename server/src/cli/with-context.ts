import { existsSync } from 'node:fs';

import type { Command } from 'commander';

import type { Context } from '../context';
import { ApiError } from '../http/api-error';
import { createLogger } from '../http/logger';
import { openHub } from '../live/hub';
import { createSandbox } from '../payments/sandbox/sandbox';
import { CommandError } from './command-error';
import {
  connectUsedPostgres,
  demoFolder,
  openFolder,
  readPurpose,
  UNUSED_DATABASE,
} from './databases';
import { NO_SERVICE_FILE, processorFrom, readEnvironment, toSettings } from './environment';
import { openService } from './open-service';

export type WithContext = (work: (context: Context) => Promise<void>) => Promise<void>;

/** For commands that act on a service's data: that at DATABASE_URL, else a stopped demo's. */
export function contextOpener(program: Command): WithContext {
  return async (work) => {
    const environment = readEnvironment();
    const { DATABASE_URL } = environment;
    const log = createLogger(environment.LOG_LEVEL ?? 'warn', process.stderr);
    const file = program.opts<{ service?: string }>().service;
    const service = await openService(file);
    const folder = demoFolder(service);
    if (!DATABASE_URL) {
      if (!existsSync(folder)) throw new CommandError('Set DATABASE_URL to name the database.');
      console.error(`DATABASE_URL is not set, so this is the demo's data, in ${folder}.`);
    }

    const opening = DATABASE_URL ? connectUsedPostgres(DATABASE_URL, log) : openFolder(folder);
    const { db, pool, close } = await opening;
    const clock = { now: Date.now };
    const live = await openHub(clock, log, pool);
    try {
      const purpose = await readPurpose(db);
      // An empty list from the wrong database would pass for good news.
      if (!purpose) throw new CommandError(UNUSED_DATABASE);
      const isSandbox = purpose === 'sandbox';
      if (!isSandbox && !file) throw new CommandError(NO_SERVICE_FILE);
      await work({
        db,
        clock,
        service,
        live,
        log,
        processor: isSandbox ? createSandbox(db, clock).processor : processorFrom(environment),
        mailer: { send: () => Promise.reject(new Error('Commands send no mail')) },
        settings: toSettings(environment, { isSandbox, dispatchKey: '' }),
      });
    } catch (error) {
      throw error instanceof ApiError ? new CommandError(error.message) : error;
    } finally {
      await live.close();
      await close();
    }
  };
}
