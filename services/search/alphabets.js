// The alphabets in which edit distance is counted. The index holds only keys, so each alphabet says
// which letters (at most two) a sound adds to the word: `letters[code]`, or after a consonant
// `letters[AFTER_CONSONANT + code]`. Code 0 stands for the end of the word.
import { keyToPlain } from '../../sanskrit/normalise.js';
import { keyToDevanagari, keyToIast } from '../../sanskrit/transliterate.js';

export const AFTER_CONSONANT = 128;

const VIRAMA = '्';
const SOUNDS = Array.from({ length: AFTER_CONSONANT }, (_, code) =>
  code ? String.fromCharCode(code) : '',
);

/** By the code of a sound, where the next sound's letters are found: 0 or AFTER_CONSONANT. */
export const CONTEXT_AFTER = Uint8Array.from(SOUNDS, (sound) =>
  keyToDevanagari(sound).endsWith(VIRAMA) ? AFTER_CONSONANT : 0,
);

const soundBySound = (write) => [...SOUNDS, ...SOUNDS].map(write);

// A consonant's virāma is counted with what follows it, since a vowel there takes it away.
const withoutVirama = (key) => keyToDevanagari(key).replace(/्$/, '');

export const ALPHABETS = {
  sounds: soundBySound((sound) => sound),
  iast: soundBySound(keyToIast),
  plain: soundBySound(keyToPlain),
  devanagari: [
    ...SOUNDS.map(withoutVirama),
    ...SOUNDS.map((sound) => (sound ? withoutVirama(`k${sound}`).slice(1) : VIRAMA)),
  ],
};
