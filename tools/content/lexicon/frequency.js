/** Sets each headword's `count`, `rank` (null if not attested) and `frequency`, 0 to 100. */
export function setFrequencies(headwords, types, headwordOfType) {
  const counts = new Map();
  types.forEach(({ count }, index) => {
    const id = headwordOfType[index];
    counts.set(id, (counts.get(id) ?? 0) + count);
  });
  for (const headword of headwords) {
    Object.assign(headword, { count: counts.get(headword.id) ?? 0, frequency: 0, rank: null });
  }
  const attested = headwords
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count || first.id - second.id);
  const scale = 100 / Math.log1p(attested[0].count);
  attested.forEach((headword, index) => {
    headword.rank = index + 1;
    headword.frequency = Math.round(Math.log1p(headword.count) * scale);
  });
}
