// Joins preverbs to a verb's forms, and strips them. The augment stays inside, since the form
// comes with it: anu and agacchat give anvagacchat.
//
// Some changes belong to the single verb (niṣīdati, but visṛjati; saṃskaroti, but saṃkarṣati), so
// they are read off its spelling in the dictionary, as its `traits`.
import { joinWithRetroflexion, retroflexesN, retroflexesS } from '../internalSandhi.js';

const PREVERBS = `ati aDi anu antar apa api aBi ava A ud upa dus ni nis parA pari pra prati vi
  sam acCa`.split(/\s+/);
const MOST_PREVERBS = 4;

const AFTER_A = {
  a: 'A',
  A: 'A',
  i: 'e',
  I: 'e',
  u: 'o',
  U: 'o',
  f: 'Ar',
  e: 'e',
  E: 'E',
  o: 'o',
  O: 'O',
};
const D_BEFORE = { c: 'c', C: 'c', j: 'j', J: 'j', w: 'w', q: 'q', l: 'l', n: 'n', m: 'n' };
const S_BEFORE = { c: 'S', C: 'S', w: 'z', t: 's', T: 's' };
const RETROFLEX = { s: 'z', st: 'zw', sT: 'zW', sn: 'zR', san: 'zaR', sann: 'zaRR' };
const isVowel = (sound) => sound in AFTER_A;
const isVoiceless = (sound) => 'kKcCwWtTpPSzs'.includes(sound);

function joinVowels(start, vowel, form, { root }) {
  if (/[aA]/.test(vowel)) {
    // upaiti, but preṣayati (6.1.89, 6.1.94).
    const isVrddhi = form[0] === 'e' && (root === 'i' || root === 'eD');
    return start + (isVrddhi ? 'E' : AFTER_A[form[0]]) + form.slice(1);
  }
  if (!/[iIuU]/.test(vowel)) return `${start}${vowel}${form.replace(/^a/, "'")}`;
  if (vowel.toUpperCase() === form[0].toUpperCase())
    return start + vowel.toUpperCase() + form.slice(1);
  return start + (/[iI]/.test(vowel) ? 'y' : 'v') + form;
}

function joinDental(start, form) {
  if (form[0] === 'h') return `${start}dD${form.slice(1)}`;
  if (form[0] === 'S') return `${start}cC${form.slice(1)}`;
  // utthāya, uttambhita (8.4.61).
  if (start.endsWith('u') && /^s(T[AiIe]|ta[mB])/.test(form)) return `${start}t${form.slice(1)}`;
  return start + (D_BEFORE[form[0]] ?? (isVoiceless(form[0]) ? 't' : 'd')) + form;
}

function joinSOrR(start, final, form, { keepsVisarga }) {
  if (isVoiceless(form[0])) {
    const beforeKOrP = keepsVisarga || final === 'r' ? 'H' : retroflexesS(start) ? 'z' : 's';
    return start + (S_BEFORE[form[0]] ?? (/[kKpP]/.test(form[0]) ? beforeKOrP : 'H')) + form;
  }
  if (final === 's' && start.endsWith('a'))
    return `${start.slice(0, -1)}o${form.replace(/^a/, "'")}`;
  return form[0] === 'r' ? start.replace(/.$/, (v) => v.toUpperCase()) + form : `${start}r${form}`;
}

function joinSounds(prefix, form, traits = {}) {
  const [start, final] = [prefix.slice(0, -1), prefix.at(-1)];
  if (isVowel(final) && isVowel(form[0])) return joinVowels(start, final, form, traits);
  if (isVowel(final)) return prefix + form.replace(/^C/, 'cC');
  if (final === 'm')
    return start + (isVowel(form[0]) || /[pPbBm]/.test(form[0]) ? 'm' : 'M') + form;
  if (final === 'd' || final === 't') return joinDental(start, form);
  if (final === 's' || final === 'r') return joinSOrR(start, final, form, traits);
  return prefix + form;
}

const withRetroflexS = (form) => form.replace(/s(t|T|n|ann|an(?=[aA]))?/, (s) => RETROFLEX[s]);

/** The form as the verb's traits reshape it. Behind an augment, ṣ and s are both met with. */
function reshaped(prefix, form, { root, changesS, changesN, insertsS }) {
  if (insertsS) {
    const s = retroflexesS(prefix) ? 'z' : 's';
    return [form.replace(/^(a|ca)?(?=k)/, (before) => before + (before === 'ca' ? 's' : s))];
  }
  if (changesS && form[0] === 's') return [withRetroflexS(form)];
  if (changesS && /^(as|tas[tT])/.test(form)) return [withRetroflexS(form), form];
  // The n of naś stays once its ś is ṣ: pranaṣṭa (8.4.36).
  if (changesN && /^naz[wW]/.test(form)) return [form, `R${form.slice(1)}`];
  if (changesN) return [form.replace(root === 'an' ? /n/ : /^n/, 'R')];
  return [form];
}

const N_OF_SUFFIX = /(?<=[aAI])n(a|Iya|avat)$|(?<=A)ni$|(?<=^a?(hi|mI))n/;
const KEEP_N = ['BA', 'BU', 'pU', 'kam', 'gam', 'pyE', 'vep', 'KyA'];

/** A preverb's r reaches the n of some suffixes: prayāṇi, prahīṇa, prahiṇoti (8.4.15–34). */
function withRetroflexSuffix(word, form, { root }) {
  const match = N_OF_SUFFIX.exec(form);
  if (!match || (KEEP_N.includes(root) && match[0] !== 'ni')) return word;
  const at = word.length - form.length + match.index;
  return word[at] === 'n' && retroflexesN(word, at)
    ? `${word.slice(0, at)}R${word.slice(at + 1)}`
    : word;
}

/** The preverbs as one: sam, ud and ā give samudā. */
function prefixOf(preverbs, { changesNi } = {}) {
  const prefix = preverbs.reduce((joined, preverb) => joinSounds(joined, preverb));
  return changesNi ? joinWithRetroflexion('', prefix) : prefix;
}

/** For one verb, a function from a form of its root to that form's spellings with the preverbs. */
export function preverbJoiner(preverbs, traits = {}) {
  const prefix = prefixOf(preverbs, traits);
  const reachesSuffix = retroflexesN(prefix.replace(/s$/, 'r'));
  return (form) =>
    reshaped(prefix, form, traits).map((shape) => {
      const word = joinSounds(prefix, shape, traits);
      return reachesSuffix ? withRetroflexSuffix(word, shape, traits) : word;
    });
}

export const joinPreverbs = (preverbs, form, traits) => preverbJoiner(preverbs, traits)(form);

const POSSIBLE_TRAITS = [
  {},
  { changesS: true },
  { changesN: true },
  { changesNi: true },
  { changesNi: true, changesS: true },
  { insertsS: true },
  { keepsVisarga: true },
];

/** The traits by which the preverbs and the root give this word, or null if none do. */
export function traitsOf(preverbs, root, word) {
  const candidates = POSSIBLE_TRAITS.map((traits) => ({ ...traits, root }));
  return candidates.find((traits) => joinPreverbs(preverbs, root, traits).includes(word)) ?? null;
}

// What a form may have begun with, where the word no longer shows it.
const HIDDEN_STARTS = [
  '',
  ...Object.keys(AFTER_A),
  'h',
  'S',
  'n',
  's',
  'st',
  'sT',
  'sn',
  'as',
  'ak',
];

/** Every { preverbs, form, traits } that joins into the word, and whose form passes `isForm`. */
export function stripPreverbs(word, isForm, before = []) {
  if (before.length === MOST_PREVERBS) return [];
  return PREVERBS.flatMap((preverb) => {
    const preverbs = [...before, preverb];
    const settled = prefixOf(preverbs)
      .slice(0, -1)
      .replace(/(?<=[nd])[iu]$/, '');
    if (!word.replaceAll('R', 'n').startsWith(settled)) return [];
    const rests = [0, 1, 2, 3, 4].map((skip) => word.slice(settled.length + skip));
    const forms = new Set(rests.flatMap((rest) => HIDDEN_STARTS.map((start) => start + rest)));
    const found = [...forms]
      .filter(isForm)
      .map((form) => ({ preverbs, form, traits: traitsOf(preverbs, form, word) }))
      .filter(({ traits }) => traits);
    return [...found, ...stripPreverbs(word, isForm, preverbs)];
  });
}
