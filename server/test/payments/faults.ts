import { drizzle } from 'drizzle-orm/node-postgres';

class Killed extends Error {}

/**
 * The sandbox behind a bad network and a bank that declines one hold in six. `deliverLate` lets
 * through the calls that timed out on the way but were not lost.
 */
export function unreliable(processor, random, count) {
  const delayed = [];
  const fail = () => Promise.reject(new Error('No answer'));
  const FAULTS = {
    'timed out before acting': fail,
    'timed out after acting': (call) => call().then(fail),
    'timed out, and acted later': (call) => (delayed.push(call), fail()),
    'left the answer pending': async (call) => ({ ...(await call()), state: 'pending' }),
    'acted twice at once': async (call) => (await Promise.all([call(), call()]))[1],
    'acted again later': (call) => (delayed.push(call), call()),
  };
  const faulty = (name) => (input) => {
    const isDeclined = name === 'authorise' && random.chance(1 / 6);
    const call = () => processor[name](isDeclined ? { ...input, cardReference: 'closed' } : input);
    // Refunds are few, so more of them go wrong.
    if (!random.chance(name === 'refund' ? 0.7 : 0.3)) return call();
    const fault = random.pick(Object.keys(FAULTS));
    count(`${name} ${fault}`);
    return FAULTS[fault](call);
  };
  return {
    ...processor,
    ...Object.fromEntries(
      ['authorise', 'capture', 'void', 'refund'].map((name) => [name, faulty(name)]),
    ),
    findHold: (id) => (random.chance(0.2) ? fail() : processor.findHold(id)),
    async deliverLate() {
      for (const call of delayed.splice(0)) await call();
    },
  };
}

/**
 * Runs work in a server that can be killed. A step is an SQL statement, or either side of a
 * processor call. From the fatal step on, nothing that the server does reaches the database or the
 * processor, its open transaction rolls back, and the next work starts with nothing in memory.
 */
export function mortalServer(context, pool) {
  function boot() {
    const life = { stepsLeft: Infinity };
    function step() {
      life.stepsLeft -= 1;
      if (life.stepsLeft <= 0) throw new Killed();
    }
    const logQuery = (statement) => ['begin', 'rollback'].includes(statement) || step();
    const calls = Object.entries(context.processor).map(([name, call]) => [
      name,
      async (input) => {
        step();
        return call(input).finally(step);
      },
    ]);
    const db = drizzle(pool, { casing: 'snake_case', logger: { logQuery } });
    return Object.assign(life, {
      context: { ...context, db, processor: Object.fromEntries(calls) },
    });
  }

  let life = boot();
  /** Resolves to `{ result }`, or to `{ wasKilled: true }`. */
  return async function run(work, fatalStep = Infinity) {
    life.stepsLeft = fatalStep;
    const [outcome] = await Promise.allSettled([work(life.context)]);
    if (life.stepsLeft <= 0) {
      life = boot();
      return { wasKilled: true };
    }
    life.stepsLeft = Infinity;
    if (outcome.status === 'rejected') throw outcome.reason;
    return { result: outcome.value };
  };
}
