// How stems are stored. The automaton of stems gives each stem the id of a recipe, which many stems
// share because it names a headword only by how its key differs: pragacch- and anugacch- both
// "drop three sounds and add m".
//
// A recipe is a list of { dropped, added, homonym, tag, endingSet }. `homonym` picks among the
// headwords of that key and of the tag's part of speech, in the order of their ids.
// A set of endings is a Map from an ending to its tags.

const RADIX = 36;
const packNumber = (number) => number.toString(RADIX);
const unpackNumber = (text) => parseInt(text, RADIX);

export const packRecipe = (entries) =>
  entries
    .map(({ added, dropped, homonym, tag, endingSet }) =>
      [added, ...[dropped, homonym, tag, endingSet].map(packNumber)].join(),
    )
    .join(';');

export const unpackRecipe = (text) =>
  text.split(';').map((entry) => {
    const [added, ...numbers] = entry.split(',');
    const [dropped, homonym, tag, endingSet] = numbers.map(unpackNumber);
    return { added, dropped, homonym, tag, endingSet };
  });

/** A set is kept as text, ";am,7k,7l;ena,9c;", and searched as it is: most of it is never wanted. */
export const packEndingSet = (endings) =>
  `;${Array.from(endings, ([ending, tags]) => [ending, ...tags.map(packNumber)].join()).join(';')};`;

/** The tags of an ending in a packed set, or null if it is not there. */
export function tagsOfEnding(packed, ending) {
  const found = packed.indexOf(`;${ending},`);
  if (found < 0) return null;
  const start = found + ending.length + 2;
  return packed.slice(start, packed.indexOf(';', start)).split(',').map(unpackNumber);
}

/** The starter content has no counts, only their scores: 0 to 100 on a log scale up to about this. */
const HIGHEST_COUNT = 200000;

export const lemmaCountOf = ({ count, frequency }) =>
  count || Math.round(HIGHEST_COUNT ** (frequency / 100) - 1);
