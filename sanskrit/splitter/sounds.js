// What a token's letters may stand for. Exact text leaves little doubt; in plain Latin, "s" may be
// s, ś or ṣ, and "ri" may be ṛ.
import { classNasalOf, withClassNasals } from '../sandhi/pausa.js';

const table = (entries) => {
  const byFirstLetter = new Map();
  for (const [written, sounds] of Object.entries(entries)) {
    const options = Array.from(sounds, (sound) => ({ written, sound }));
    byFirstLetter.set(written[0], [...(byFirstLetter.get(written[0]) ?? []), ...options]);
  }
  return byFirstLetter;
};

// Spellings that editions differ on: dharmma, patra and pattra, mūrchā and mūrcchā, īḷe.
const VARIANTS = { x: 'L', L: 'q', cC: 'C', tt: 't', dD: 'D' };
const PLAIN = {
  ...{ a: 'A', i: 'I', u: 'U', r: 'fF', l: 'x', h: 'H', n: 'NYRM', m: 'M', s: 'Sz' },
  ...{ t: 'w', T: 'W', d: 'q', D: 'Q', aa: 'A', ii: 'I', ee: 'I', uu: 'U', oo: 'U' },
  ...{ ri: 'f', sh: 'Sz', Sh: 'S', zh: 'z', C: 'c', Ch: 'C', cC: 'Cc' },
};
const EXACT_TABLE = table(VARIANTS);
const PLAIN_TABLE = table({ ...VARIANTS, ...PLAIN });

// What it costs, on the scale of log frequency, to read a letter as another sound.
const PLAIN_COST = 0.3;
const VARIANT_COST = 3;

function contextualVariants(text, index, add) {
  const [previous, letter, next] = [text[index - 1], text[index], text[index + 1]];
  if (letter === 'M' && (next === 'n' || next === 'm')) add(next, 1, 0);
  if ((letter === 'n' || letter === 'm') && next === letter) add('M', 1, PLAIN_COST);
  if (letter === 'm' && next && 'SzshvyrlkKgGcCjJwWqQtTdD'.includes(next)) {
    add(classNasalOf(next) ?? 'M', 1, PLAIN_COST);
  }
  if (previous === 'r' && next === letter) add(letter, 2, VARIANT_COST);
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
      if (!text.startsWith(written, index)) continue;
      add(
        sound,
        written.length,
        written in VARIANTS && written !== 'cC' ? VARIANT_COST : PLAIN_COST,
      );
    }
    contextualVariants(text, index, add);
    // A hyphen may part two words, or only show where a word was broken.
    places[index] = letter === '-' ? [...options, ...places[index + 1]] : options;
  }
  return places;
}
