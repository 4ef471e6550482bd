/** The progress segments at the top of each booking screen. */
export const STEPS = {
  request: { current: 1, total: 3 },
  offers: { current: 2, total: 3 },
  confirm: { current: 3, total: 3 },
};
