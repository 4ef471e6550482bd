import { clearDevice } from './session';
import { SESSION_KEY, useSessionStore } from './session-store';

/** Tabs share one storage, so one left behind would write its rider's data back after a sign-out. */
export function followOtherTabs(): () => void {
  const follow = ({ key, newValue }: StorageEvent): void => {
    if (key !== SESSION_KEY || !newValue) return;
    const theirs: { token: string | null; riderId: string | null } = JSON.parse(newValue).state;
    const ours = useSessionStore.getState();
    if (ours.riderId && !theirs.riderId) void clearDevice();
    else if (theirs.token && theirs.token !== ours.token) window.location.reload();
  };
  window.addEventListener('storage', follow);
  return () => window.removeEventListener('storage', follow);
}
