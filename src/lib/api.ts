import { SECOND, SERVER_TIME_HEADER } from '@rideshare/rules';
import axios, { type AxiosResponse, isAxiosError } from 'axios';

import { ApiError, toApiError } from './api-error';
import { useConnectionStore } from './connection-store';
import { env } from './env';
import { setServerTime } from './server-clock';
import { expireSession, useSessionStore } from './session-store';

const HEALTH_PATH = '/health';
const PROBE_TIMEOUT = 5 * SECOND;
const BEARER = 'Bearer ';

export const api = axios.create({
  baseURL: env.apiUrl,
  timeout: 15 * SECOND,
  // Without this, a timeout has the same code as a request that the browser aborted.
  transitional: { clarifyTimeoutError: true },
});

let probe: Promise<void> | null = null;
let isAskedAgain = false;

/** Only this decides that the app is offline, so that one lost answer raises no banner. */
export function probeServer(): Promise<void> {
  isAskedAgain = probe !== null;
  probe ??= api
    .get(HEALTH_PATH, { timeout: PROBE_TIMEOUT })
    .then(
      () => true,
      () => false,
    )
    .then((isUp) => {
      probe = null;
      useConnectionStore.setState({ isOffline: !isUp });
      // The connection may have dropped behind an answer that was already on its way.
      if (isUp && isAskedAgain) void probeServer();
    });
  return probe;
}

/** A proxy or a Wi-Fi sign-in page answers too, but without the server's clock. */
function acceptAnswer(response: AxiosResponse | undefined): boolean {
  const serverTime = response?.headers[SERVER_TIME_HEADER];
  if (typeof serverTime !== 'string') {
    void probeServer();
    return false;
  }
  setServerTime(serverTime);
  return true;
}

api.interceptors.request.use((config) => {
  if (config.method !== 'get' && useConnectionStore.getState().isOffline) {
    throw new ApiError('offline');
  }
  const { token } = useSessionStore.getState();
  if (token) config.headers.Authorization ??= BEARER + token;
  return config;
});

api.interceptors.response.use(
  (response) => {
    if (!acceptAnswer(response)) throw new ApiError('offline');
    return response;
  },
  (error: unknown) => {
    if (isAxiosError(error) && acceptAnswer(error.response) && error.status === 401) {
      expireSession(String(error.config?.headers.Authorization).slice(BEARER.length));
    }
    throw toApiError(error);
  },
);
