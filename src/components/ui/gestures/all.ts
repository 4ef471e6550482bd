// The only users of gesture-handler and reanimated, which a browser loads as one late script.
export { DragToClose } from './drag-to-close';
export { SwipeToChoose } from './swipe-to-choose';
