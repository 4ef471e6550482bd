export * from './all';

/** A phone's bundle holds the gestures already. */
export function preloadGestures(): void {}
