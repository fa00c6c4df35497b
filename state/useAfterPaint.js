import { startTransition, useEffect, useState } from 'react';

/**
 * Follows `value` one frame late, in a render that can be interrupted; null until the first frame.
 * With useDeferredValue, that render would begin at once and could hold the frame back.
 */
export function useAfterPaint(value) {
  const [painted, setPainted] = useState(null);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setPainted(value)));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return painted;
}
