// Gestures need no root in a browser, so the first screen does not load their library.
export { Fragment as GestureRoot } from 'react';
