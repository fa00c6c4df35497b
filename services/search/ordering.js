// Puts the tiers of hits in the order in which they are shown. A hit is { id, count, match }.

export const MAX_RESULTS = 100;
const LOWEST_PROMOTED_PLACE = 2;

/** Drops each hit whose headword an earlier one has. */
export function distinct(hits) {
  const seen = new Set();
  return hits.filter(({ id }) => !seen.has(id) && seen.add(id));
}

export const isCommonerThanAll = ({ count }, hits) => hits.every((hit) => count > hit.count);

/**
 * Close matches follow the other hits if there is no other, or if the commonest of them is commoner
 * than every other; that one then comes no lower than third. `isForced` shows them regardless.
 */
export function orderHits(others, close, isForced) {
  const shown = new Set(others.map(({ id }) => id));
  const fresh = close.filter(({ id }) => !shown.has(id));
  const isPromoted = fresh.length > 0 && isCommonerThanAll(fresh[0], others);
  if (!isPromoted && !isForced) return others.slice(0, MAX_RESULTS);

  // Where there is no room for all, the nearest stay.
  const room = Math.max(0, MAX_RESULTS - others.length - Number(isPromoted));
  const rest = isPromoted ? fresh.slice(1) : fresh;
  const kept = new Set([...rest].sort((a, b) => a.distance - b.distance).slice(0, room));
  const hits = [...others, ...rest.filter((hit) => kept.has(hit))];
  if (isPromoted) hits.splice(Math.min(others.length, LOWEST_PROMOTED_PLACE), 0, fresh[0]);
  return hits.slice(0, MAX_RESULTS);
}
