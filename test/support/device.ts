/** What the mocked native modules read and write. Every test starts with a new device. */
function newDevice() {
  return {
    /** `answer` is what the rider says when asked. */
    location: { status: 'undetermined', answer: 'granted', point: null },
    alerts: { status: 'undetermined', answer: 'granted', shown: [], scheduled: new Map() },
    /** All that the screen reader was asked to say, in order. */
    announcements: [],
    vibrations: [],
    /** Acts on a hosted page, and answers the address it ends on, or null if it is closed. */
    browse: null,
    /** While the app restarts, its dying modules must not reach the disk. */
    isDiskFrozen: false,
  };
}

export const device = newDevice();

export function resetDevice() {
  Object.assign(device, newDevice());
}

function createEvent() {
  const listeners = new Set();
  return {
    listen(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}

export const deviceEvents = {
  appState: createEvent(),
  network: createEvent(),
  position: createEvent(),
  alertPress: createEvent(),
};

/** Every zustand store that has been made, so that a restart can empty them all. */
export const stores = new Set();
