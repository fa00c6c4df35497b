// What a token's letters may stand for. Exact text leaves little doubt; in plain Latin, "s" may be
// s, ś or ṣ, and "ri" may be ṛ.
import { retroflexesN } from '../internalSandhi.js';
import { classNasalOf, withClassNasals } from '../sandhi/pausa.js';

const table = (entries) => {
  const byFirstLetter = new Map();
  for (const [written, sounds] of Object.entries(entries)) {
    const options = Array.from(sounds, (sound) => ({ written, sound }));
    byFirstLetter.set(written[0], [...(byFirstLetter.get(written[0]) ?? []), ...options]);
  }
  return byFirstLetter;
};

// Spellings that editions differ on: mūrchā and mūrcchā, īḷe.
const VARIANTS = { x: 'L', L: 'q', cC: 'C' };
const PLAIN = {
  ...{ a: 'A', i: 'I', u: 'U', r: 'fF', l: 'x', h: 'H', n: 'NYR', m: 'M', s: 'Sz' },
  ...{ t: 'w', T: 'W', d: 'q', D: 'Q', aa: 'A', ii: 'I', uu: 'U' },
  ...{ ri: 'f', sh: 'Sz', Sh: 'S', zh: 'z', C: 'c', Ch: 'C', cC: 'Cc' },
};
// Spellings by ear, which also match much that is not Sanskrit: geeta, pooja, amrutam.
const BY_EAR = { ee: 'I', oo: 'U', ru: 'f' };
const EXACT_TABLE = table(VARIANTS);
const PLAIN_TABLE = table({ ...VARIANTS, ...PLAIN, ...BY_EAR });

// What it costs, on the scale of log frequency, to read a letter as another sound.
const PLAIN_COST = 0.1;
const VARIANT_COST = 3;

const costOf = (written) =>
  written in BY_EAR || (written in VARIANTS && written !== 'cC') ? VARIANT_COST : PLAIN_COST;

function contextualVariants(text, index, add) {
  const [previous, letter, next] = [text[index - 1], text[index], text[index + 1]];
  if (letter === 'M' && (next === 'n' || next === 'm')) add(next, 1, 0);
  if ((letter === 'n' || letter === 'm') && next === letter) add('M', 1, PLAIN_COST);
  if (letter === 'm' && next && 'SzshvyrlkKgGcCjJwWqQtTdD'.includes(next)) {
    add(classNasalOf(next) ?? 'M', 1, PLAIN_COST);
  }
  // A consonant may be doubled after r or before a semivowel: dharmma, arddha, puttra.
  const isDoubled = next === letter || (letter === 'd' && next === 'D');
  if (isDoubled && (previous === 'r' || /[rvy]/.test(text[index + 2] ?? ''))) {
    add(next, 2, VARIANT_COST);
  }
  // An r or ṣ may reach the ending of a compound's later member: varṣa-bhogyeṇa (8.4.11–13).
  if (letter === 'R' && /[AeIU]/.test(previous) && retroflexesN(text, index)) {
    add('n', 1, VARIANT_COST);
  }
}

/** In plain Latin, n may be an anusvāra (ahinsa), and gy may be jñ (gyana). */
function plainVariants(text, index, add) {
  const [previous, letter, next] = [text[index - 1], text[index], text[index + 1]];
  if (letter === 'n' && next && 'sSzhyvrl'.includes(next)) add('M', 1, VARIANT_COST);
  if (letter === 'g' && next === 'y') add('j', 1, VARIANT_COST);
  if (previous === 'g' && letter === 'y') add('Y', 1, PLAIN_COST);
}

/** For each place in a key, the sounds that can start there: [{ sound, end, cost }]. */
export function soundsOf(key, isPlain) {
  const text = withClassNasals(key).replace(/([aAiIuUfeEoO])C/g, '$1cC');
  const variants = isPlain ? PLAIN_TABLE : EXACT_TABLE;
  const places = new Array(text.length + 1);
  places[text.length] = [];
  for (let index = text.length - 1; index >= 0; index--) {
    const letter = text[index];
    const options = [{ sound: letter, end: index + 1, cost: 0 }];
    const add = (sound, length, cost) => options.push({ sound, end: index + length, cost });
    for (const { written, sound } of variants.get(letter) ?? []) {
      if (text.startsWith(written, index)) add(sound, written.length, costOf(written));
    }
    contextualVariants(text, index, add);
    if (isPlain) plainVariants(text, index, add);
    // A hyphen may part two words, or only show where a word was broken.
    places[index] = letter === '-' ? [...options, ...places[index + 1]] : options;
  }
  return places;
}
