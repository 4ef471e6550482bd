import type { Progress } from '../service/feed/feed';

const QUIET_MS = 1000;

/**
 * Reports on standard error how far a feed has been read: at most a line a second, so a small
 * feed prints nothing and a log file stays readable.
 */
export function showProgress(): (progress: Progress) => void {
  let shownAt = performance.now();
  return ({ file, fraction }) => {
    if (performance.now() - shownAt < QUIET_MS) return;
    shownAt = performance.now();
    console.error(`Reading ${file}: ${Math.floor(fraction * 100)}%`);
  };
}
