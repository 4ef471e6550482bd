// A minimal dispatch system: it drives one van through the next trip in the plan.
//
//   DISPATCH_KEY=... node examples/dispatch-client.mjs http://127.0.0.1:4000 [seconds per step]
//
// A real one reports every vehicle's position every 5 seconds, all day: a vehicle that has gone
// silent is offered no rides now.
import { setTimeout as sleep } from 'node:timers/promises';

const [server, secondsPerStep = 5] = process.argv.slice(2);
const STEPS = 6;

function fail(message) {
  console.error(message);
  process.exit(1);
}

if (!URL.canParse(server) || !process.env.DISPATCH_KEY) {
  fail('Usage: DISPATCH_KEY=... node dispatch-client.mjs http://127.0.0.1:4000 [seconds per step]');
}

async function call(path, body) {
  const response = await fetch(new URL(`/dispatch/${path}`, server), {
    method: body ? 'POST' : 'GET',
    headers: {
      authorization: `Bearer ${process.env.DISPATCH_KEY}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify(body),
  }).catch(() => fail(`No server answers at ${server}.`));
  if (response.status === 401) fail("DISPATCH_KEY is not the server's key.");
  const answer = response.status === 204 ? null : await response.json();
  if (!response.ok) fail(`${path}: ${answer.error.message}`);
  return answer;
}

const planned = (await call('runs')).flatMap(({ vehicleId, stops }) =>
  stops.map((stop) => ({ ...stop, vehicleId })),
);
const [pickup] = planned
  .filter(({ kind }) => kind === 'pickup')
  .sort((a, b) => Date.parse(a.eta) - Date.parse(b.eta));
if (!pickup) {
  console.log('No trip is waiting for a van.');
  process.exit();
}
const { tripId, vehicleId } = pickup;
const dropoff = planned.find((stop) => stop.tripId === tripId && stop.kind === 'dropoff');

async function report(type) {
  const { state } = await call(`trips/${tripId}/events`, { type, vehicleId });
  console.log(`${vehicleId} reported ${type}: the trip is ${state}`);
}

async function drive(from, to) {
  const [north, east] = [to.lat - from.lat, to.lon - from.lon];
  const heading = ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
  for (let step = 0; step <= STEPS; step++) {
    const place = { lat: from.lat + (north * step) / STEPS, lon: from.lon + (east * step) / STEPS };
    await call('positions', [{ vehicleId, ...place, heading }]);
    await sleep(secondsPerStep * 1000);
  }
}

await report('assigned');
await drive({ lat: pickup.stop.lat + 0.003, lon: pickup.stop.lon }, pickup.stop);
await report('arrived');
await sleep(secondsPerStep * 1000);
await report('boarded');
await drive(pickup.stop, dropoff.stop);
await report('completed');
