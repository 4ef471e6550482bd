const { spawn } = require('node:child_process');

const { addressOf } = require('../shared/server-process');

async function startStandIn() {
  const args = ['--import', 'tsx', 'server/src/cli/main.ts', 'stand-in', '--port', '0'];
  const server = spawn(process.execPath, args, { stdio: ['ignore', 'pipe', 'inherit'] });
  process.once('exit', () => server.kill());
  globalThis.standIns.push(server);
  return new URL(await addressOf(server)).port;
}

/** One server for each worker, since a test moves its clock and empties its tables. */
module.exports = async ({ maxWorkers }) => {
  globalThis.standIns = [];
  const ports = await Promise.all(Array.from({ length: maxWorkers }, startStandIn));
  process.env.STAND_IN_PORTS = ports.join();
};
