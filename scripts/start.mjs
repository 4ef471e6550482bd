import './build.mjs';

// The demo runs in this process, so that stopping `npm start` stops it.
process.argv.splice(2, 0, 'demo');
await import('../dist/server/main.js');
