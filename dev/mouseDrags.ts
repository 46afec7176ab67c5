const DRAG_DISTANCE = 15;

/** A browser ends a mouse drag with a click, so a month swipe would also open a day. A touch does not. */
export function suppressClicksAfterDrags(): void {
  let startX = 0;
  document.addEventListener('mousedown', ({ clientX }) => (startX = clientX), true);
  document.addEventListener(
    'click',
    (event) => {
      const isFromMouse = event.detail > 0;
      if (isFromMouse && Math.abs(event.clientX - startX) > DRAG_DISTANCE) event.stopPropagation();
    },
    true,
  );
}
