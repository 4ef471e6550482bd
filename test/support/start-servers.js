const { spawn } = require('node:child_process');

function startStandIn() {
  const args = ['--import', 'tsx', 'server/src/cli/main.ts', 'stand-in', '--port', '0'];
  const server = spawn(process.execPath, args, { stdio: ['ignore', 'pipe', 'inherit'] });
  process.once('exit', () => server.kill());
  globalThis.standIns.push(server);
  return new Promise((resolve, reject) => {
    server.once('exit', (code) => reject(new Error(`The stand-in exited with code ${code}.`)));
    server.stdout.on('data', (output) => {
      const port = /http:\/\/127\.0\.0\.1:(\d+)/.exec(output)?.[1];
      if (port) resolve(port);
    });
  });
}

/** One server for each worker, since a test moves its clock and empties its tables. */
module.exports = async ({ maxWorkers }) => {
  globalThis.standIns = [];
  const ports = await Promise.all(Array.from({ length: maxWorkers }, startStandIn));
  process.env.STAND_IN_PORTS = ports.join();
};
