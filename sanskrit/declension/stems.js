// Finds a headword's stem and paradigm in each of its genders, by the tables of stemClasses.js.
import { GENDERS } from '../features.js';
import { joinWithRetroflexion } from '../internalSandhi.js';
import { tailOf } from './paradigm.js';
import {
  ADJECTIVES,
  DUALS,
  FEMININE_NOUNS,
  PARTICIPLE_CLASSES,
  PRONOMINAL_ADJECTIVES,
  PRONOUNS_AND_NUMERALS,
  STEM_CLASSES,
} from './stemClasses.js';

const ADJECTIVE_CLASSES = [...ADJECTIVES, ...STEM_CLASSES];
const NOUN_CLASSES = [...DUALS, ...STEM_CLASSES];
const FEMININE_NOUN_CLASSES = [...FEMININE_NOUNS, ...STEM_CLASSES];
const FEMININE_MODELS = { A: 'senA', I: 'nadI', U: 'vaDU', i: 'mati', u: 'Denu' };

/** The key with a hyphen before its last member, as the classes' patterns expect. */
function markLastMember(key, members = []) {
  const last = members.at(-1);
  if (!last || last === key || !key.endsWith(last)) return `-${key}`;
  return `${key.slice(0, -last.length)}-${last}`;
}

/** Dictionaries cite some stems in another of their shapes: bhagavant, pitar, ahar, arvāc. */
const OTHER_CITATIONS = [
  [/(?<=.[aA])nt$/, 't'],
  [/(?<=.[tw])ar$/, 'f'],
  [/^ahar$/, 'ahan'],
  [/^fBukzan$/, 'fBukzin'],
  [/(?<=A)zAh$/, 'sAh'],
  [/(?<=^(dvi|tri|catuz|eka|azwA|zaw|sahasra|Sata))pad$/, 'pAd'],
  [/(?<=^(prA|arvA|parA|avA|apA|dakziRA|uda|vizva|anva|.+ya))c$/, 'Yc'],
];

const citedStem = (key) =>
  OTHER_CITATIONS.reduce((stem, [pattern, ending]) => stem.replace(pattern, ending), key);

/** No noun in a long vowel is neuter, and one in ā or ī that is mostly feminine is only that. */
function gendersOfNoun(key, genders) {
  if (genders[0] === 'f' && /[AI]$/.test(key)) return ['f'];
  return /[AIU]$/.test(key) ? genders.filter((gender) => gender !== 'n') : genders;
}

/** ṇatva reaches an n that was final until a suffix came: kārin, kāriṇī. */
function respelled(key, stem) {
  let shared = 0;
  while (shared < key.length - 1 && key[shared] === stem[shared]) shared++;
  return joinWithRetroflexion(stem.slice(0, shared), stem.slice(shared));
}

export function createStemFinder(paradigms) {
  const byName = new Map(paradigms.map((item) => [`${item.name} ${item.gender}`, item]));

  function fit(stem, name, gender) {
    const paradigm = byName.get(`${name} ${gender}`);
    return paradigm && tailOf(stem, paradigm) ? [{ stem, paradigm: paradigm.id }] : [];
  }

  function weakStem(key, name) {
    const paradigm = byName.get(`${name ?? 'rAjan'} m`);
    const found = paradigm && tailOf(key, paradigm);
    return found?.weak ? key.slice(0, -found.tail.length) + found.weak : key;
  }

  function stemsInClass(key, stemClass, gender) {
    const model = stemClass[gender] ?? stemClass.like;
    if (!Array.isArray(model)) return fit(stemClass.stem ?? key, model, gender);
    const [name, ...makers] = model;
    const weak = weakStem(key, stemClass.like);
    return makers.flatMap((make) => fit(respelled(key, make(key, weak)), name, gender));
  }

  function stemsByPattern(key, marked, classes, gender) {
    for (const [pattern, stemClass] of classes) {
      if (!(stemClass[gender] ?? stemClass.like) || !pattern.test(marked)) continue;
      const stems = stemsInClass(key, stemClass, gender);
      if (stems.length > 0) return stems;
    }
    return [];
  }

  /** A stated feminine replaces the regular one, but stands beside one in u: guruḥ, gurvī. */
  function withStatedFeminine(regular, key, feminine) {
    if (!feminine || feminine === key || regular.some(({ stem }) => stem === feminine)) {
      return regular;
    }
    const stated = fit(feminine, FEMININE_MODELS[feminine.at(-1)], 'f');
    return stated.length === 0 || /[iu]$/.test(key) ? [...stated, ...regular] : stated;
  }

  /** `participle` names one of PARTICIPLE_CLASSES, for a stem that comes from a verb. */
  return function stemsOf({ key: cited, pos, genders = [], members, feminine, participle }) {
    if (participle) {
      const stemClass = PARTICIPLE_CLASSES[participle];
      return GENDERS.flatMap((gender) => stemsInClass(cited, stemClass, gender));
    }
    if (pos === 'verb' || pos === 'indecl') return [];
    const key = citedStem(cited);
    const listed = genders.filter((gender) => GENDERS.includes(gender));
    const stated = pos === 'noun' ? gendersOfNoun(key, listed) : listed;
    const wanted = stated.length > 0 || !pos || pos === 'noun' ? stated : GENDERS;
    const marked = markLastMember(key, members);

    if (pos === 'pronoun' || pos === 'numeral') {
      const stems = [...GENDERS, 'none'].flatMap((gender) =>
        stemsByPattern(key, `-${key}`, PRONOUNS_AND_NUMERALS, gender),
      );
      // Any other pronoun in a consonant is a case form or a sandhi form: aham, yac.
      if (stems.length > 0 || (pos === 'pronoun' && !/(a|vat)$/.test(key))) return stems;
    }
    const nounClasses = stated.includes('m') ? NOUN_CLASSES : FEMININE_NOUN_CLASSES;
    return wanted.flatMap((gender) => {
      const pronominal =
        pos === 'noun' ? [] : stemsByPattern(key, `-${key}`, PRONOMINAL_ADJECTIVES, gender);
      if (pronominal.length > 0) return pronominal;
      const classes = pos === 'noun' ? nounClasses : ADJECTIVE_CLASSES;
      const stems = stemsByPattern(key, marked, classes, gender);
      return gender === 'f' ? withStatedFeminine(stems, key, feminine) : stems;
    });
  };
}
