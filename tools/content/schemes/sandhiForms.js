// The dictionary lists some stems again in the shapes that sandhi gives them inside compounds
// (bhagavad, tejo, cakṣur), as entries that only point to the stem. They are no stems themselves.

/** A final as sandhi leaves it, and the finals that it may come from. */
const ORIGINAL_FINALS = [
  [/[djclnw]$/, ['t', 'd', 'D']],
  [/t$/, ['d', 'D']],
  [/[kgN]$/, ['c', 'j', 'S', 'h', 'Yc']],
  [/[wqR]$/, ['z', 'j', 'S', 'h']],
  [/b$/, ['p', 'B']],
  [/[rSzH]$/, ['s']],
  [/o$/, ['as']],
];

/** A Map from the id of each such entry to the key of its stem. */
export function stemsOfSandhiForms(headwords) {
  const stems = new Set(
    headwords.filter(({ isPointer }) => !isPointer).map(({ key, pos }) => `${key} ${pos}`),
  );
  const stemOf = ({ key, pos }) =>
    ORIGINAL_FINALS.filter(([final]) => final.test(key))
      .flatMap(([final, originals]) => originals.map((original) => key.replace(final, original)))
      .find((stem) => stems.has(`${stem} ${pos}`));
  return new Map(
    headwords
      .filter(({ isPointer, pos }) => isPointer && pos !== 'verb' && pos !== 'indecl')
      .map((headword) => [headword.id, stemOf(headword)])
      .filter(([, stem]) => stem),
  );
}
