const CLEAR_AFTER_MS = 10_000;

// A screen reader only watches a live region that was in the page before its text changed.
const region = document.createElement('div');
region.id = 'announcements';
region.className = 'sr-only';
region.setAttribute('aria-live', 'polite');
region.setAttribute('aria-relevant', 'additions');
document.body.append(region);

/** Each message is a new node, so the same words said twice are heard twice. */
export function announce(message: string): void {
  const line = document.createElement('p');
  line.textContent = message;
  region.append(line);
  setTimeout(() => line.remove(), CLEAR_AFTER_MS);
}
