import { createPushChannel } from '@/lib/push-channel';

/** A PushChannel that emits `script` when it is registered, and then whatever `send` is given. */
export function createScriptedPushChannel(script = []) {
  let deliver = null;
  const channel = createPushChannel((emit) => {
    deliver = emit;
    script.forEach((notice) => emit(notice));
    return () => (deliver = null);
  });
  return { ...channel, send: (notice) => deliver?.(notice) };
}
