// Puts the tiers of hits in the order in which they are shown.

export const MAX_RESULTS = 100;
const LOWEST_PROMOTED_PLACE = 2;

/** The installed hits of all tiers but the close matches, each headword once. */
export function orderTiers({ literal, variant, form, prefix }, installed) {
  // A rare word's form that needs respelling is less likely than a common word half typed:
  // "gyan" is jñāna before it is jñān, the plural of jña.
  const isUnlikely = (hit) => hit.isVariant && hit.count < prefix[0]?.count;
  const likely = form.filter((hit) => !isUnlikely(hit));
  const seen = new Set();
  return [...literal, ...variant, ...likely, ...prefix, ...form.filter(isUnlikely)].filter(
    ({ id, dictionaries }) => dictionaries & installed && !seen.has(id) && seen.add(id),
  );
}

/**
 * Close matches follow the other hits if there is no other, or if the commonest of them is commoner
 * than every other; that one then comes no lower than third. `isForced` shows them regardless.
 */
export function withCloseHits(others, close, isForced) {
  const shown = new Set(others.map(({ id }) => id));
  const fresh = close.filter(({ id }) => !shown.has(id));
  const isPromoted = fresh.length > 0 && others.every(({ count }) => fresh[0].count > count);
  if (!isPromoted && !isForced) return others.slice(0, MAX_RESULTS);

  // Where there is no room for all, the nearest stay.
  const room = Math.max(0, MAX_RESULTS - others.length - Number(isPromoted));
  const rest = isPromoted ? fresh.slice(1) : fresh;
  const kept = new Set([...rest].sort((a, b) => a.distance - b.distance).slice(0, room));
  const hits = [...others, ...rest.filter((hit) => kept.has(hit))];
  if (isPromoted) hits.splice(Math.min(others.length, LOWEST_PROMOTED_PLACE), 0, fresh[0]);
  return hits.slice(0, MAX_RESULTS);
}
