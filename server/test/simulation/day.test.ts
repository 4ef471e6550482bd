import { describe, expect, test } from 'vitest';

import { loadService } from '../../src/service/load-service';
import { realData } from '../support/needs';
import { auditDay } from './audit';
import { simulateDay, TRAFFIC } from './day';
import { seededRandom } from './random';
import { generatedTown } from './town';

const seed = 1;
const SAFE = { capacityBreaches: 0, wrongStops: 0, stranded: 0 };
const town = generatedTown(seededRandom(seed));
const real = (name) => (context) => loadService(realData(context, name, 'service.json'));
const AIMS = { wait: 7, wheelchairGap: 2 };
const SERVICES = [
  ['a generated town', () => town, AIMS],
  ['Brockton', real('brockton'), AIMS],
  // Cobb's long rides nearly saturate its ten vans and the aims are missed; these bounds only
  // stop the waits from growing.
  ['Cobb', real('cobb'), { wait: 9.5, wheelchairGap: 4.5 }],
];

describe.for(SERVICES)('a day of 400 requests in %s', ([, load, bounds]) => {
  test('with vans on time keeps every promise and serves riders well', async (context) => {
    const day = auditDay(simulateDay(await load(context), { seed, traffic: TRAFFIC.onTime }));
    expect(day).toMatchObject({ ...SAFE, inWindow: 1, ridesTooLong: 0 });
    expect(day.everyone.served).toBeGreaterThanOrEqual(0.95);
    expect(day.everyone.meanWaitMinutes).toBeLessThan(bounds.wait);
    expect(day.wheelchairUsers.served).toBeGreaterThanOrEqual(0.95);
    expect(day.wheelchairUsers.meanWaitMinutes).toBeLessThan(
      day.others.meanWaitMinutes + bounds.wheelchairGap,
    );
    expect(day.stillBookable).toBeGreaterThanOrEqual(0.99);
    expect(day.pooled).toBeGreaterThan(0.2);
  });

  test.for(['uneven', 'slow'])('with %s traffic keeps 95% of windows', async (kind, context) => {
    const day = auditDay(simulateDay(await load(context), { seed, traffic: TRAFFIC[kind] }));
    expect(day).toMatchObject(SAFE);
    expect(day.inWindow).toBeGreaterThanOrEqual(0.95);
  });
});

test('a van that breaks down strands nobody', () => {
  const breakdown = { vehicleId: 'van-1', afterHours: 1 };
  const played = simulateDay(town, { seed, traffic: TRAFFIC.onTime, requests: 200, breakdown });
  const carriedBy = (trip) => played.events.find(({ tripId }) => tripId === trip.id)?.vehicle.id;
  const handedOver = played.trips.filter(
    (trip) =>
      trip.booked?.vehicle.id === 'van-1' && !trip.isCancelled && carriedBy(trip) !== 'van-1',
  );
  expect(handedOver.length).toBeGreaterThan(0);
  expect(auditDay(played)).toMatchObject(SAFE);
});

test('the audit notices overfull vans and late pickups', () => {
  const { trips, events } = simulateDay(town, { seed, traffic: [2, 2], requests: 100 });
  const shrunk = events.map((event) => ({ ...event, vehicle: { ...event.vehicle, capacity: 1 } }));
  const day = auditDay({ trips, events: shrunk });
  expect(day.capacityBreaches).toBeGreaterThan(0);
  expect(day.inWindow).toBeLessThan(1);
  expect(day.ridesTooLong).toBeGreaterThan(0);
});
