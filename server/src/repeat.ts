import { setTimeout as sleep } from 'node:timers/promises';

export type Halt = () => Promise<void>;

/** Runs `work` again `pause` ms after each run ends. Stopping waits for the run in progress. */
export function repeat(pause: number, work: () => Promise<void> | void): Halt {
  const stopping = new AbortController();
  const loop = (async () => {
    while (await sleep(pause, true, { signal: stopping.signal }).catch(() => false)) await work();
  })();
  return async () => {
    stopping.abort();
    await loop;
  };
}
