export type Popup = { name?: string; close: () => void };

/** A phone's browser sheet may open at any time, so there is nothing to reserve. */
export function reservePopup(): Popup {
  return { close: () => undefined };
}
