// Gives each record of the volumes to its headwords, making a headword where the base has none.
import { headwordId, shownGender } from '../lexicon/identity.js';
import { unique } from '../unique.js';
import { unpackSense } from './entryWriter.js';
import { isGender } from './headwordIndex.js';
import { keysOfNested } from './nestedWords.js';
import { rootKeys, weakStems } from './spelling.js';

const POINTER_LENGTH = 200;

const RARE = 2;

// Verbs that a volume may leave unlabelled, or label by their participle: vaśīkṛ, śatrūy.
const DERIVED_VERB = /..(?:[IU]|at)kf$|..[IU]BU$|y$/;

const isDeclined = ({ pos }) => pos !== 'verb' && pos !== 'indecl';

const spellingsOf = (key) => unique([key, ...weakStems(key), ...rootKeys(key)]);

/** Böhtlingk-Roth and Friš file tad under ta, and the other pronouns in -d likewise. */
function synonymsOf({ synonyms = [], key, classes }) {
  if (classes.includes('pronoun') && key.endsWith('a')) {
    return [...synonyms, { keys: [`${key}d`], classes: ['pronoun'] }];
  }
  const isUnlabelledVerb = classes[0] !== 'verb' && DERIVED_VERB.test(key);
  return isUnlabelledVerb ? [...synonyms, { keys: rootKeys(key), classes: ['verb'] }] : synonyms;
}

/** The id stays that of the volume's own label, since favourites hold it. */
const withDerivedVerbs = (headword) =>
  DERIVED_VERB.test(headword.key)
    ? { ...headword, pos: 'verb', genders: [], gender: 'none' }
    : headword;

function newHeadword({ keys: [key], classes, gloss }) {
  const [main = null] = classes;
  const pos = isGender(main) ? 'noun' : main;
  const word = { key, pos, genders: pos === 'noun' ? classes.filter(isGender) : [] };
  const isRoot = pos === 'verb' && key.match(/[aAiIuUfFxeEoO]/g)?.length === 1;
  const unseen = { count: 0, frequency: 0, rank: null, dictionaries: 0 };
  return { id: headwordId(word), ...word, gender: shownGender(word), isRoot, ...unseen, gloss };
}

/** A record that only says "see X" has a link, and no word class or else an untranslated root. */
function pointedAt({ classes, senses, isDefined }) {
  const isPointer = classes.length > 0 ? classes[0] === 'verb' && isDefined === false : !isDefined;
  if (!isPointer || senses.join().length > POINTER_LENGTH) return [];
  const links = senses.flatMap(unpackSense).filter(({ type }) => type === 'link');
  return links.flatMap(({ target }) => spellingsOf(target.replace('√', '')));
}

export function createAligner(index) {
  const extraHeadwords = new Map();

  function addExtra(record) {
    const made = newHeadword(record);
    if (!extraHeadwords.has(made.id)) {
      extraHeadwords.set(made.id, made);
      index.add(made);
    }
    return new Map([[extraHeadwords.get(made.id), record.classes[0]]]);
  }

  /** Sets `record.headwords`, a Map of headword → class, and `record.joinsBase`. */
  function placeRecord(record) {
    let found = index.match(record);
    if (found.size === 0 && DERIVED_VERB.test(record.keys[0])) {
      found = index.match({ keys: record.keys, classes: ['verb'] });
    }
    record.joinsBase = [...found.keys()].some(({ id }) => !extraHeadwords.has(id));
    if (found.size === 0) {
      found = index.match({ keys: pointedAt(record), classes: record.classes });
      record.isPointer = found.size > 0;
    }
    if (found.size === 0) found = addExtra(record);
    for (const headword of found.keys()) {
      if (extraHeadwords.has(headword.id)) headword.gloss ||= record.gloss;
    }
    const synonyms = synonymsOf(record).flatMap((synonym) => [...index.match(synonym)]);
    record.headwords = new Map([...found, ...synonyms]);
  }

  /**
   * Dictionaries differ over gender, and over noun and adjective. So that the usual word is not
   * left out for a rare homonym, it takes the rare one's record if it has none in this volume.
   */
  function placeCommonest(records) {
    const placed = new Set(records.flatMap(({ headwords }) => [...headwords.keys()]));
    for (const { headwords, classes } of records) {
      const [[first, wordClass]] = headwords;
      if (!isDeclined(first) && !isGender(classes[0])) continue;
      const usual = index.homonymsOf(first.key).find(isDeclined);
      if (usual?.count > first.count * RARE && !placed.has(usual)) headwords.set(usual, wordClass);
    }
  }

  function placeRecords(records) {
    records.forEach(placeRecord);
    placeCommonest(records);
  }

  /** The same for a record's nested words, which join only headwords that exist. */
  function placeNested(record) {
    const [{ key }] = record.headwords.keys();
    const isVerb = record.classes[0] === 'verb';
    const stems = unique([key, ...(isVerb ? record.keys : []), ...(record.stems ?? [])]);
    for (const word of record.nested) {
      const matches = keysOfNested(word, stems).flatMap((keys) => [
        ...index.match({ keys, classes: word.classes }, !word.keys),
      ]);
      word.headwords = new Map(matches.filter(([headword]) => !record.headwords.has(headword)));
    }
  }

  /** Makes a function from a link's target, as this volume spells it, to a headword. */
  function linkResolver(records) {
    const byKey = Map.groupBy(records, ({ key }) => key);
    return (target) => {
      const key = target.replace('√', '');
      const own = (byKey.get(key) ?? []).flatMap(({ headwords }) => [...headwords.keys()]);
      const found =
        own.length > 0 ? own : spellingsOf(key).flatMap((each) => index.homonymsOf(each));
      return (key !== target && found.find(({ pos }) => pos === 'verb')) || found[0];
    };
  }

  return {
    placeRecords,
    placeNested,
    linkResolver,
    extraHeadwords: () => [...extraHeadwords.values()].map(withDerivedVerbs),
  };
}
