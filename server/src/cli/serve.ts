import type { Command } from 'commander';
import pLimit from 'p-limit';
import type pg from 'pg';

import { createSmtpMailer } from '../auth/smtp-mailer';
import type { Context } from '../context';
import { buildApp } from '../http/app';
import { createLogger } from '../http/logger';
import type { App } from '../http/types';
import { JOBS, startJobs } from '../jobs';
import { type Hub, openHub } from '../live/hub';
import { acceptSockets, positionTickJob, sessionCheckJob } from '../live/sockets';
import type { Service } from '../service/service';
import { claimDatabase, connectPostgres } from './databases';
import {
  type Environment,
  NO_SERVICE_FILE,
  processorFrom,
  readEnvironment,
  toSettings,
} from './environment';
import { checkEndpoint, type Endpoint, listen, LOOPBACK, untilStopped } from './lifecycle';
import { openService } from './open-service';
import { portOption } from './options';

type Running = { app: App; hub: Hub; stop: () => Promise<void> };

const ALWAYS_NEEDED = [
  'DATABASE_URL',
  'PUBLIC_URL',
  'SMTP_URL',
  'MAIL_FROM',
  'DISPATCH_KEY',
] as const;
const NEEDED_FOR_FARES = ['HYPERSWITCH_URL', 'HYPERSWITCH_API_KEY'] as const;

type Setup = { service: Service; environment: Environment<(typeof ALWAYS_NEEDED)[number]> };

/** The service, and the settings that it needs. */
async function readSetup(file?: string): Promise<Setup> {
  const service = file ? await openService(file) : null;
  const forFares = service?.zone.flatFareCents === 0 ? [] : NEEDED_FOR_FARES;
  const needed = [...ALWAYS_NEEDED, ...forFares];
  const environment = readEnvironment(needed, service ? [] : [NO_SERVICE_FILE]);
  // A missing file is among the faults that have just been thrown.
  return { service: service as Service, environment };
}

/** Everything that depends on the service file, ready to listen. */
async function start(parts: Omit<Context, 'live'>, pool: pg.Pool | null): Promise<Running> {
  const hub = await openHub(parts.clock, parts.log, pool);
  const context = { ...parts, live: hub };
  const app = await buildApp(context);
  acceptSockets(app, context, hub);
  await app.ready();
  for (const warning of parts.service.warnings) parts.log.warn(warning);
  const halt = startJobs(context, [...JOBS, sessionCheckJob(hub), positionTickJob(hub)]);
  return { app, hub, stop: () => Promise.all([app.close(), halt()]).then(hub.close) };
}

async function runServe({
  service: file,
  host,
  port,
}: Endpoint & { service?: string }): Promise<void> {
  const { service, environment } = await readSetup(file);
  await checkEndpoint({ host, port });
  const log = createLogger(environment.LOG_LEVEL ?? 'info');
  const { db, pool, close } = await connectPostgres(environment.DATABASE_URL, log);
  await claimDatabase(db, 'production');
  const parts = {
    db,
    log,
    clock: { now: Date.now },
    processor: processorFrom(environment),
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM, log),
    settings: toSettings(environment, { isSandbox: false, dispatchKey: environment.DISPATCH_KEY }),
  };

  let running = await start({ ...parts, service }, pool);
  const stopped = untilStopped();
  const endpoint = { host, port: await listen(running.app, { host, port }) };

  /** The port passes to a second server only once that one is whole. The first then drains. */
  async function reload(): Promise<void> {
    const { service: changed } = await readSetup(file);
    const next = await start({ ...parts, service: changed }, pool);
    const previous = running;
    for (const [id, position] of previous.hub.positions) next.hub.positions.set(id, position);
    running = next;
    previous.app.server.close();
    await listen(next.app, endpoint);
    await previous.stop();
    log.info('The service file is in force');
  }
  const inTurn = pLimit(1);
  process.on('SIGHUP', () =>
    inTurn(reload).catch((err) => log.error({ err }, 'The service file was not put in force')),
  );

  await stopped;
  log.info('Shutting down');
  await inTurn(async () => {
    await running.stop();
    await close();
    // Neither a reload that is waiting its turn nor the adapter's reconnection may run now.
    process.exit(0);
  });
}

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('run the service in production; SIGHUP reads the service file again')
    .addOption(portOption())
    .option('--host <address>', 'the address to listen on', LOOPBACK)
    .action((_options, command: Command) => runServe(command.optsWithGlobals()));
}
