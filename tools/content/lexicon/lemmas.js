// The corpus's lemmas, each with the part of speech and the genders that its words mostly have.
import { posOf } from '../corpus/features.js';

// The corpus has these two characters for ḷ and ṝ in a few lemmas.
const repaired = (key) => key.replace('\uffb1', 'x').replace('\uffde', 'F');
const GENDER = { Masc: 'm', Fem: 'f', Neut: 'n' };

export const genderOfType = ({ features }) => GENDER[features.match(/Gender=(\w+)/)?.[1]];

export const addCount = (counts, name, count) => counts.set(name, (counts.get(name) ?? 0) + count);

export const commonestFirst = (counts) => [...counts].sort((a, b) => b[1] - a[1]);

// First members that the corpus tags as indeclinables, and not as members: sa-putrā, su-tejāḥ.
const UNTAGGED_MEMBERS = new Set(['a', 'an', 'ati', 'dus', 'go', 'nAnA', 'nis', 'sa', 'su']);

/** Whether the word after `previous` (a corpus word with its lemma as a key) is in its compound. */
export const continuesCompound = (previous, startsToken) =>
  previous.features.includes('Case=Cpd') ||
  (!startsToken && UNTAGGED_MEMBERS.has(previous.lemma) && posOf(previous) === 'indecl');

// At the end of a compound a noun takes the gender of what the compound describes.
export function countsOutsideCompounds({ types, words, startsToken }) {
  const acrossSpace = types.map((type) => continuesCompound(type, true));
  const withinToken = types.map((type) => continuesCompound(type, false));
  const counts = new Int32Array(types.length);
  for (let index = 0; index < words.length; index++) {
    const isMember = startsToken[index] ? acrossSpace : withinToken;
    if (index === 0 || !isMember[words[index - 1]]) counts[words[index]]++;
  }
  return counts;
}

/** A function from a key to the gender of its commonest noun lemma, if it is used enough to tell. */
export function createGenderLookup(lemmas) {
  const nouns = lemmas
    .filter(({ pos, count, genders }) => pos === 'noun' && count >= 5 && genders.size > 0)
    .sort((first, second) => first.count - second.count);
  const genders = new Map(nouns.map(({ key, genders }) => [key, commonestFirst(genders)[0][0]]));
  return (key) => genders.get(key);
}

export function lemmaOf(indexes, types, freeCounts) {
  const [tags, free, all] = [new Map(), new Map(), new Map()];
  let count = 0;
  for (const index of indexes) {
    const type = types[index];
    const gender = genderOfType(type);
    count += type.count;
    addCount(tags, posOf(type), type.count);
    if (gender) addCount(all, gender, type.count);
    if (gender && freeCounts[index] > 0) addCount(free, gender, freeCounts[index]);
  }
  const [[pos]] = commonestFirst(tags);
  const { lemmaId: id, lemma } = types[indexes[0]];
  const genders = free.size > 0 ? free : all;
  return { id, key: repaired(lemma), pos, count, genders, types: indexes };
}

/** As { id, key, pos, count, genders (Map of gender to count), types (indexes) }. */
export function corpusLemmas(corpus) {
  const { types } = corpus;
  const freeCounts = countsOutsideCompounds(corpus);
  const indexesOf = Map.groupBy(types.keys(), (index) => types[index].lemmaId);
  return Array.from(indexesOf.values(), (indexes) => lemmaOf(indexes, types, freeCounts));
}
