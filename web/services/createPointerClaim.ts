/**
 * On a phone, an activated gesture cancels scrolling and presses. A browser does neither: it cancels
 * the gesture to scroll, and ends a mouse drag with a click. The returned function prevents both
 * until the next `pointerdown`.
 */
export function createPointerClaim(): () => void {
  let isClaimed = false;

  document.addEventListener(
    'pointerdown',
    () => {
      isClaimed = false;
    },
    { capture: true },
  );
  // A touch is cancelable only if a non-passive listener existed when it began.
  document.addEventListener(
    'touchmove',
    event => {
      if (isClaimed && event.cancelable) {
        event.preventDefault();
      }
    },
    { capture: true, passive: false },
  );
  document.addEventListener(
    'click',
    event => {
      // `detail` is 0 for a click from the keyboard.
      if (isClaimed && event.detail > 0) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );

  return () => {
    isClaimed = true;
  };
}
