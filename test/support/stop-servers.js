module.exports = () => globalThis.standIns.forEach((server) => server.kill());
