/** Crashlytics has no web client, so a browser's errors stay in its console. */
export function startCrashReports(): void {}

export function reportError(error: unknown): void {
  console.error(error);
}
