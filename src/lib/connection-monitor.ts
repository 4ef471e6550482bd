import NetInfo from '@react-native-community/netinfo';
import { SECOND } from '@rideshare/rules';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { probeServer } from './api';
import { useConnectionStore } from './connection-store';
import { queryClient } from './query-client';

const PROBE_INTERVAL = 3 * SECOND;

function probeIfOffline(): void {
  const { isOffline, isInForeground } = useConnectionStore.getState();
  if (isOffline && isInForeground) void probeServer();
}

/** Notices losing the server and getting it back. Answers the way to stop. */
export function startConnectionMonitor(): () => void {
  // Left on, NetInfo tests the connection against a server of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });
  // A change of network is only a reason to look: a server on the same computer needs none.
  const stopNetInfo = NetInfo.addEventListener(() => void probeServer());
  const timer = setInterval(probeIfOffline, PROBE_INTERVAL);

  const appState = AppState.addEventListener('change', (state) => {
    const isInForeground = state !== 'background';
    useConnectionStore.setState({ isInForeground });
    focusManager.setFocused(isInForeground);
    probeIfOffline();
  });
  const stopRecovering = useConnectionStore.subscribe((now, before) => {
    if (before.isOffline && !now.isOffline) void queryClient.invalidateQueries();
  });

  return () => {
    stopNetInfo();
    clearInterval(timer);
    appState.remove();
    stopRecovering();
  };
}
