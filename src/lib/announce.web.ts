const SAY_AFTER_MS = 150;
const CLEAR_AFTER_MS = 10_000;

const regions = new WeakMap<Element, HTMLElement>();

/** A screen reader may ignore everything outside an open sheet, so each sheet has its own region. */
function regionInFront(): HTMLElement {
  const host = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const known = regions.get(host);
  if (known) return known;
  const region = document.createElement('div');
  region.className = 'sr-only';
  region.setAttribute('aria-live', 'polite');
  region.setAttribute('aria-relevant', 'additions');
  host.append(region);
  regions.set(host, region);
  return region;
}

regionInFront().id = 'announcements';

/** Each message is a new node, so the same words said twice are heard twice. */
export function announce(message: string): void {
  const line = document.createElement('p');
  line.textContent = message;
  // Only a region that was in the page before its text changed is watched. The pause also lets a
  // sheet that is closing go, so that it does not take the message with it.
  regionInFront();
  setTimeout(() => regionInFront().append(line), SAY_AFTER_MS);
  setTimeout(() => line.remove(), CLEAR_AFTER_MS);
}
