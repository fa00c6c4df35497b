import { useCallback, useEffect, useState } from 'react';

/**
 * Runs `load` (from useCallback) whenever it or `revision` changes, once it has stood for
 * `debounceMs`. The last answer stays until the next arrives, and
 * a slow answer never replaces a newer one.
 */
export function useLoaded(load, revision, debounceMs = 0) {
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState({ data: undefined, error: null, load: null });

  useEffect(() => {
    let isCurrent = true;
    const run = () =>
      (async () => load())().then(
        (data) => isCurrent && setAnswer({ data, error: null, load }),
        (error) => isCurrent && setAnswer({ data: undefined, error, load }),
      );
    const timer = debounceMs > 0 ? setTimeout(run, debounceMs) : null;
    if (!timer) run();
    return () => {
      clearTimeout(timer);
      isCurrent = false;
    };
  }, [load, revision, attempt, debounceMs]);

  const retry = useCallback(() => setAttempt((count) => count + 1), []);
  return { data: answer.data, error: answer.error, isLoading: answer.load !== load, retry };
}
