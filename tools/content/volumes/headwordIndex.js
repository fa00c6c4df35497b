// Finds headwords by key, and among the homonyms of a key those that a volume's record describes.
import { looseSpelling } from '../lexicon/lemmaSpellings.js';

const GENDERS = new Set(['m', 'f', 'n']);
// Dictionaries disagree on where these parts of speech end.
const NEIGHBOURS = { adj: ['pronoun', 'numeral'], pronoun: ['adj'], numeral: ['adj', 'noun'] };

// Later forms are rare ones, which different roots may share.
const MAIN_FORMS = 2;

/** The same for all spellings of one word: anusvāra or nasal, doubled or single, b or v. */
const spellingFold = (key) =>
  looseSpelling(
    key
      .replaceAll('~', 'M')
      .replaceAll('L', 'q')
      .replace(/'|(?<=r)(?:d(?=D)|t(?=T))/g, ''),
  );

/** Coarser: also blind to what joining two words does to n, s and a final consonant. */
const junctionFold = (key) =>
  spellingFold(
    key.replace(/R/g, 'n').replace(/z[wW]?/g, (s) => ({ zw: 'st', zW: 'sT' })[s] ?? 's'),
  ).replace(/(?<=t)sT/, 'T');

export const isGender = (wordClass) => GENDERS.has(wordClass);

function ofClass(homonyms, wordClass) {
  if (!isGender(wordClass)) {
    return (
      homonyms.find(({ pos }) => pos === wordClass) ??
      homonyms.find(({ pos }) => NEIGHBOURS[wordClass]?.includes(pos))
    );
  }
  const nouns = homonyms.filter(({ pos }) => pos === 'noun' || pos === 'numeral');
  return (
    nouns.find(({ genders }) => genders[0] === wordClass) ??
    nouns.find(({ genders }) => genders.includes(wordClass))
  );
}

/** Map of headword → the record's class that it answers to. */
function fitting(homonyms, classes) {
  const found = new Map();
  for (const wordClass of classes) {
    const headword = ofClass(homonyms, wordClass);
    if (headword && !found.has(headword)) found.set(headword, wordClass);
  }
  return found;
}

/** A verb's record never goes to a noun, nor a noun's to a verb. */
const canTake = ({ pos }, [main]) => !pos || !main || (pos === 'verb') === (main === 'verb');

const conjugatesAs = ({ verb }, forms) =>
  verb?.presentStems?.some((stem) =>
    forms.slice(0, MAIN_FORMS).some((form) => form.slice(0, -2) === stem),
  );

export function createHeadwordIndex(headwords) {
  const indexes = [String, spellingFold, junctionFold].map((fold) => ({ fold, map: new Map() }));

  function add(headword) {
    for (const { fold, map } of indexes) {
      const folded = fold(headword.key);
      if (map.has(folded)) map.get(folded).push(headword);
      else map.set(folded, [headword]);
    }
  }
  [...headwords].sort((first, second) => second.count - first.count).forEach(add);

  /** The headwords with this key, commonest first; failing that, with another spelling of it. */
  function homonymsOf(key, isJoined = false) {
    const [exact, spelled, joined] = indexes;
    return (
      exact.map.get(key) ??
      spelled.map.get(spellingFold(key)) ??
      (isJoined ? joined.map.get(junctionFold(key)) : null) ??
      []
    );
  }

  /**
   * The headwords for a word, as a Map of headword → class. The present tense decides between
   * roots; then the first key with the right part of speech and gender wins; then the first key.
   */
  function match({ keys, classes, forms = [] }, isJoined = false) {
    const candidates = keys.map((key) => homonymsOf(key, isJoined));
    const roots =
      forms.length > 0 ? candidates.flat().filter((each) => conjugatesAs(each, forms)) : [];
    if (roots.length > 0) return new Map(roots.map((root) => [root, 'verb']));
    const fits = candidates.map((homonyms) => fitting(homonyms, classes)).find(({ size }) => size);
    if (fits) return fits;
    const nearest = candidates.flat().find((headword) => canTake(headword, classes));
    return new Map(nearest ? [[nearest, classes[0]]] : []);
  }

  return { add, homonymsOf, match };
}
