import { onTestFinished } from 'vitest';

import { startServer } from './harness';
import { parkVans } from './rides';
import { testService } from './test-service';

/** A server of the test's own, with its vans parked and reporting. `service` overrides the town's. */
export async function serverFor(service, options) {
  const server = await startServer({ service: testService(service), ...options });
  onTestFinished(() => server.close());
  await parkVans(server);
  return server;
}
