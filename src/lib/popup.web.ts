import type { Popup } from './popup';

const NAME = 'hosted-page';

/** Browsers allow a popup only during a press, which is over by the time its address is known. */
export function reservePopup(): Popup {
  const popup = window.open('', NAME, 'width=500,height=720');
  return { name: NAME, close: () => popup?.close() };
}
