import type * as FirebaseApp from '@react-native-firebase/app';
import type * as FirebaseCrashlytics from '@react-native-firebase/crashlytics';

import { scrubError } from './scrub-error';

type RejectionTracker = { allRejections: true; onUnhandled: (id: number, error: unknown) => void };
type Hermes = { enablePromiseRejectionTracker: (tracker: RejectionTracker) => void };

let record: ((error: Error) => void) | null = null;

/** Does nothing in a build made without Firebase's config files. */
export function startCrashReports(): void {
  if (record) return;
  try {
    // Required here because merely importing Firebase throws where its native module is absent.
    /* eslint-disable @typescript-eslint/no-require-imports */
    const { getApps }: typeof FirebaseApp = require('@react-native-firebase/app');
    if (getApps().length === 0) return;
    const firebase: typeof FirebaseCrashlytics = require('@react-native-firebase/crashlytics');
    /* eslint-enable @typescript-eslint/no-require-imports */
    const crashlytics = firebase.getCrashlytics();
    record = (error) => firebase.recordError(crashlytics, error);
  } catch {
    return;
  }
  if (__DEV__) return;
  // Crashlytics has just installed its own handler, which would send the message as it is.
  const sendCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => sendCrash(scrubError(error), isFatal));
  // Crashlytics watches only the Promise polyfill, and Hermes has promises of its own.
  (HermesInternal as Hermes).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => reportError(error),
  });
}

/** Records an error that the app survived. */
export function reportError(error: unknown): void {
  record?.(scrubError(error));
}
