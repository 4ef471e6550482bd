export type Press = {
  press: () => void;
  /** The press has ended and its work has not begun, so the control should still look pressed. */
  isHeld: boolean;
};

/** A phone draws a control's pressed look on another thread, so the work can begin at once. */
export function usePress(work: () => void): Press {
  return { press: work, isHeld: false };
}
