import { useEffect, useState } from 'react';

const PAUSE_MS = 30;

/** How many of `total` items to draw: `step` at first, then more after each frame, so that none is long. */
export function useGrowingCount(total, step) {
  const [count, setCount] = useState(step);
  useEffect(() => {
    if (count >= total) return undefined;
    const timer = setTimeout(() => setCount(count + step), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [count, total, step]);
  return count;
}
