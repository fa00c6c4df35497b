// Chooses the dictionary's word for each lemma of the corpus.
import { commonestFirst } from './lemmas.js';
import { lemmaSpellings, looseSpelling, variantSpelling } from './lemmaSpellings.js';

// How well a word's part of speech (columns) suits the lemma's (rows). Verbs suit only verbs.
const FIT = {
  noun: { noun: 6, numeral: 10, adj: 6, pronoun: 4, indecl: 3, null: 4 },
  adj: { adj: 10, pronoun: 11, numeral: 9, noun: 5, indecl: 4, null: 4 },
  pronoun: { pronoun: 12, adj: 10, numeral: 11, indecl: 5, noun: 4, null: 6 },
  numeral: { numeral: 12, adj: 8, noun: 7, pronoun: 7, indecl: 5, null: 5 },
  indecl: { indecl: 11, pronoun: 8, adj: 6, numeral: 5, noun: 5, null: 6 },
  verb: { verb: 10 },
};
const SAME_GENDER = 4;
// For a noun that lacks all the lemma's other genders: aśani m. (Rudra) beside f. or m. (thunderbolt).
const OTHER_GENDERS_PENALTY = 6;
// The corpus often confuses masculine and neuter, but seldom either with the feminine.
const NOT_FEMININE_PENALTY = 2;
const GENDER_DAMPING_USES = 5;
const POINTER_PENALTY = 1;
const WORD_LIST_PENALTY = 1;
const RESPELLING_PENALTY = 2.5;
const OWN_STEM_PENALTY = 1;
const DERIVED_STEM_PENALTY = 1.5;
// Shorter words that differ by one sound are too often different words.
const SHORTEST_VARIANT = 7;

/** The share of a lemma's uses in genders that a word lacks. */
function shareLacking({ genders: uses }, { genders }) {
  const total = (counts) => counts.reduce((sum, [, count]) => sum + count, 0);
  const lacking = [...uses].filter(([gender]) => !genders.includes(gender));
  return total(lacking) / (total([...uses]) + GENDER_DAMPING_USES);
}

function fit(lemma, gender, word) {
  const base = FIT[lemma.pos][word.pos];
  if (base === undefined) return -Infinity;
  const agrees =
    lemma.pos === 'noun' && word.pos === 'noun' && (!gender || word.genders.includes(gender));
  const isOnlyFeminine = word.pos === 'noun' && `${word.genders}` === 'f';
  const substance = Math.log1p(word.weight ?? 1) / 3;
  return (
    base +
    (agrees ? SAME_GENDER + Number(word.genders[0] === gender) : 0) -
    (lemma.pos === 'noun' && isOnlyFeminine && !agrees ? NOT_FEMININE_PENALTY : 0) -
    (agrees ? shareLacking(lemma, word) * OTHER_GENDERS_PENALTY : 0) -
    (word.isPointer ? POINTER_PENALTY : 0) -
    (word.isMinor ? WORD_LIST_PENALTY : 0) +
    substance
  );
}

// The corpus files a causative or desiderative under its stem, which the verb's article names.
function wordsByDerivedStem(words) {
  const entries = words.flatMap((word) => {
    const hasRoot = word.isRoot || word.verb?.preverbs?.length > 0;
    if (!hasRoot || !word.verb?.root || !word.key.endsWith(word.verb.root)) return [];
    const { root, presentStems = [], causativeStems = [], desiderativeStems = [] } = word.verb;
    const stems = [
      ...presentStems.filter((stem) => stem.endsWith('ya')),
      ...causativeStems,
      ...desiderativeStems,
    ];
    const prefix = word.key.slice(0, -root.length);
    return stems.map((stem) => ({
      stem: looseSpelling(prefix + stem.slice(0, -1)),
      word,
      penalty: presentStems.includes(stem) ? OWN_STEM_PENALTY : DERIVED_STEM_PENALTY,
    }));
  });
  return Map.groupBy(entries, ({ stem }) => stem);
}

const matchesLabel = (word, { pos, genders }) =>
  !pos || (word.pos === pos && genders.every((gender) => word.genders.includes(gender)));

/** A function from a lemma to its word, or null. Its two tables come from corrections.js. */
export function createJoin(allWords, exceptions, verbHomonyms = []) {
  const words = allWords.filter(({ homonym }) => !homonym);
  const verbs = allWords.filter(({ pos }) => pos === 'verb');
  const verbOfLemma = new Map(
    verbHomonyms.flatMap(({ key, homonym, lemmaIds }) => {
      const verb = verbs.find((word) => word.key === key && (word.homonym ?? '') === homonym);
      if (!verb) throw new Error(`There is no verb ${key} ${homonym}.`);
      return lemmaIds.map((id) => [id, verb]);
    }),
  );
  const nouns = words.filter(({ pos }) => pos === 'noun');
  const byVariant = Map.groupBy(nouns, ({ key }) => variantSpelling(key));
  const bySpelling = Map.groupBy(words, ({ key }) => looseSpelling(key));
  const byStem = wordsByDerivedStem(words);
  const spelt = (key) => bySpelling.get(looseSpelling(key)) ?? [];
  const isSpelt = ({ key }) => spelt(key).length > 0;

  function* candidates(lemma, gender) {
    const exception = exceptions.get(`${lemma.key} ${lemma.pos}`);
    if (exception === null) return;
    if (exception) {
      const named = spelt(exception.key).filter((word) => word.key === exception.key);
      for (const word of named) if (matchesLabel(word, exception)) yield [word, 0];
      return;
    }
    for (const [index, key] of lemmaSpellings(lemma).entries()) {
      const penalty =
        index === 0 || lemma.key.endsWith('ant') ? 0 : RESPELLING_PENALTY + index / 20;
      for (const word of spelt(key)) yield [word, penalty + (word.key === key ? 0 : 0.8)];
    }
    if (lemma.pos === 'noun' && lemma.key.length >= SHORTEST_VARIANT && !isSpelt(lemma)) {
      for (const word of byVariant.get(variantSpelling(lemma.key)) ?? [])
        if (word.genders.includes(gender)) yield [word, RESPELLING_PENALTY];
    }
    if (lemma.pos !== 'verb') return;
    for (const { word, penalty } of byStem.get(looseSpelling(lemma.key)) ?? [])
      yield [word, penalty];
  }

  return (lemma) => {
    if (verbOfLemma.has(lemma.id)) return verbOfLemma.get(lemma.id);
    const gender = commonestFirst(lemma.genders)[0]?.[0];
    let [best, bestScore] = [null, -Infinity];
    for (const [word, penalty] of candidates(lemma, gender)) {
      const score = fit(lemma, gender, word) - penalty;
      if (score > bestScore) [best, bestScore] = [word, score];
    }
    return best;
  };
}
