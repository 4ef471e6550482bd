export function moveFocus(element: HTMLElement | null, options?: FocusOptions): void {
  if (!element) return;
  if (element.tabIndex < 0) element.tabIndex = -1;
  element.focus(options);
}

/** Long enough for a screen or a sheet to put the focus somewhere better. */
const GRACE_MS = 100;

/**
 * A browser drops the focus when its control is removed or disabled, and a screen reader then starts
 * again from the top without a word. Answers the way to stop watching.
 */
export function onFocusLost(recover: () => void): () => void {
  let last = document.activeElement;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const hasGone = (): boolean => last !== null && (!last.isConnected || last.matches(':disabled'));
  const note = (): void => void (last = document.activeElement);
  const check = (): void => {
    const isNowhere = [document.body, last].includes(document.activeElement);
    if (isNowhere && hasGone() && !document.querySelector('[aria-modal=true]')) recover();
  };
  const changes = new MutationObserver(() => {
    if (!hasGone()) return;
    clearTimeout(timer);
    timer = setTimeout(check, GRACE_MS);
  });
  changes.observe(document.body, { subtree: true, childList: true, attributeFilter: ['disabled'] });
  document.addEventListener('focusin', note);
  return () => {
    clearTimeout(timer);
    changes.disconnect();
    document.removeEventListener('focusin', note);
  };
}
