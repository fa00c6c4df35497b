const SLICE_MS = 25;

/**
 * Returns a function that runs a generator to its end, and lets the screen draw whenever the work
 * has gone on for a slice of time.
 */
export function createSlicer() {
  let deadline = Date.now() + SLICE_MS;
  return async (work) => {
    for (let step = work.next(); ; step = work.next()) {
      if (step.done) return step.value;
      if (Date.now() < deadline) continue;
      await new Promise((resolve) => setTimeout(resolve, 0));
      deadline = Date.now() + SLICE_MS;
    }
  };
}
