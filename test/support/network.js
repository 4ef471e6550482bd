const { once } = require('node:events');
const net = require('node:net');

const serverPort = Number(process.env.STAND_IN_PORTS.split(',')[process.env.JEST_WORKER_ID - 1]);
const connections = new Set();

/** The wire between the app and the server, which a test can cut and read. */
const network = {
  serverUrl: `http://127.0.0.1:${serverPort}`,
  isUp: true,
  /** Every request that the app has made since the test began, as `GET /zone`, sent or lost. */
  requests: [],
  dropConnections: () => connections.forEach((connection) => connection.destroy()),
  open: async () => {
    await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
    return `http://127.0.0.1:${relay.address().port}`;
  },
  close: () => {
    network.dropConnections();
    relay.close();
  },
};

const relay = net.createServer((app) => {
  const server = net.connect(serverPort, '127.0.0.1');
  const end = () => [app, server].forEach((side) => side.destroy());
  connections.add(app);
  app.on('error', end).on('close', () => connections.delete(app) && end());
  server.on('error', end).pipe(app);
  app.on('data', (bytes) => {
    const request = /^([A-Z]+ \S+) HTTP\//.exec(bytes.toString('latin1'))?.[1];
    if (request) network.requests.push(request);
    if (network.isUp) server.write(bytes);
    else end();
  });
});

module.exports = { network };
