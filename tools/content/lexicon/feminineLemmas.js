// The corpus files many a feminine noun under the stem in -a: kadalī under kadala.
import {
  addCount,
  commonestFirst,
  countsOutsideCompounds,
  genderOfType,
  lemmaOf,
} from './lemmas.js';

const LEAST_SHARE = 0.1;

const sum = (counts) => counts.reduce((total, count) => total + count, 0);

// Feminines that mostly stand alone are a noun of their own, not the end of an adjectival compound.
function standsAlone({ key, pos, genders, types: indexes }, types) {
  if (pos !== 'noun' || !key.endsWith('a') || !genders.has('f')) return false;
  const feminines = indexes
    .map((index) => types[index])
    .filter((type) => genderOfType(type) === 'f');
  const free = genders.get('f');
  return (
    free * 2 >= sum(feminines.map(({ count }) => count)) &&
    free >= sum([...genders.values()]) * LEAST_SHARE
  );
}

function stemIn(sentence, key) {
  // Sandhi may have changed the first sound.
  const [base, short] = [key.slice(1, -1), key.slice(1, -3)];
  if (key.endsWith('aka') && sentence.includes(`${short}ik`)) return `${key.slice(0, -3)}ikA`;
  return `${key.slice(0, -1)}${sentence.includes(`${base}I`) || sentence.includes(`${base}y`) ? 'I' : 'A'}`;
}

/** The corpus's own forms say -ā where the text has -ī, so the stem is read from the text. */
function writtenStems(lemmas, { types, words, sentenceEnds, sentenceTexts }) {
  const uses = new Map(lemmas.map((lemma) => [lemma, new Map()]));
  const lemmaOfType = new Map(
    lemmas.flatMap((lemma) =>
      lemma.types
        .filter((index) => genderOfType(types[index]) === 'f')
        .map((index) => [index, lemma]),
    ),
  );
  let sentence = 0;
  words.forEach((type, index) => {
    while (sentenceEnds[sentence] <= index) sentence++;
    const lemma = lemmaOfType.get(type);
    if (lemma) addCount(uses.get(lemma), stemIn(sentenceTexts[sentence], lemma.key), 1);
  });
  return new Map(Array.from(uses, ([lemma, stems]) => [lemma, commonestFirst(stems)[0][0]]));
}

/** The lemmas, with each such feminine as a lemma of its own. */
export function withFemininesApart(lemmas, corpus) {
  const { types } = corpus;
  const freeCounts = countsOutsideCompounds(corpus);
  const isFree = ({ types: indexes }) =>
    indexes.some((index) => genderOfType(types[index]) && freeCounts[index] > 0);
  const stems = writtenStems(
    lemmas.filter((lemma) => standsAlone(lemma, types) && isFree(lemma)),
    corpus,
  );
  return lemmas.flatMap((lemma) => {
    if (!stems.has(lemma)) return [lemma];
    // Compound members have no gender, and go with the commonest.
    const [[usual]] = commonestFirst(lemma.genders);
    const parts = Map.groupBy(
      lemma.types,
      (index) => (genderOfType(types[index]) ?? usual) === 'f',
    );
    return Array.from(parts, ([isFeminine, indexes]) => ({
      ...lemmaOf(indexes, types, freeCounts),
      ...(isFeminine && { key: stems.get(lemma) }),
    }));
  });
}
