/** A phone runs one copy of the app, so there is nothing to follow. */
export function followOtherTabs(): () => void {
  return () => undefined;
}
