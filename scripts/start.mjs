import './build.mjs';

// A signal sent to npm ends only the shell between us, which would leave the demo on its port.
const parent = process.ppid;
setInterval(() => process.ppid !== parent && process.kill(process.pid, 'SIGTERM'), 500).unref();

process.argv.splice(2, 0, 'demo');
await import('../dist/server/main.js');
