import { useRef } from 'react';

/**
 * The props of a Pressable whose long press opens a sheet. A browser follows the lifted finger with
 * a click on whatever is under it by then, which would close the sheet or press one of its buttons.
 */
export function useLongPress(onLongPress) {
  const isHeld = useRef(false);
  return {
    onTouchStart() {
      isHeld.current = false;
    },
    onLongPress(event) {
      isHeld.current = true;
      onLongPress(event);
    },
    onTouchEnd(event) {
      if (isHeld.current && event.cancelable) event.preventDefault();
    },
  };
}
