import type { Notice } from '@rideshare/rules';

export type NoticeListener = (notice: Notice) => void;

/** A source of notices. It may repeat one; the rider is still told only once. */
export type PushChannel = {
  register: () => void;
  /** Answers the way to stop listening. */
  onMessage: (listener: NoticeListener) => () => void;
  unregister: () => void;
};

/** `start` begins a source that calls `emit`, and answers the way to end it. */
export function createPushChannel(start: (emit: NoticeListener) => () => void): PushChannel {
  const listeners = new Set<NoticeListener>();
  let stop: (() => void) | null = null;
  return {
    register: () => {
      stop ??= start((notice) => listeners.forEach((listener) => listener(notice)));
    },
    onMessage: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    unregister: () => {
      stop?.();
      stop = null;
    },
  };
}
