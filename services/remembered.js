/** Runs `load` once, unless it fails. */
export function remembered(load) {
  let loading = null;
  return () =>
    (loading ??= load().catch((error) => {
      loading = null;
      throw error;
    }));
}
