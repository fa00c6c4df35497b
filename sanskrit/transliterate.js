// Converts between the internal key (SLP1, one letter a sound), IAST and Devanagari:
// 'Darma' is 'dharma' is 'धर्म'. Input must be clean (see normalise.js); other characters pass through.

// key, IAST, Devanagari letter, Devanagari vowel sign
const VOWELS = [
  ['a', 'a', 'अ', ''],
  ['A', 'ā', 'आ', 'ा'],
  ['i', 'i', 'इ', 'ि'],
  ['I', 'ī', 'ई', 'ी'],
  ['u', 'u', 'उ', 'ु'],
  ['U', 'ū', 'ऊ', 'ू'],
  ['f', 'ṛ', 'ऋ', 'ृ'],
  ['F', 'ṝ', 'ॠ', 'ॄ'],
  ['x', 'ḷ', 'ऌ', 'ॢ'],
  ['X', 'ḹ', 'ॡ', 'ॣ'],
  ['e', 'e', 'ए', 'े'],
  ['E', 'ai', 'ऐ', 'ै'],
  ['o', 'o', 'ओ', 'ो'],
  ['O', 'au', 'औ', 'ौ'],
];

const columns = (...rows) => {
  const cells = rows.map((row) => row.split(' '));
  return cells[0].map((_, column) => cells.map((row) => row[column]));
};

const CONSONANTS = columns(
  'k K g G N c C j J Y w W q Q R t T d D n p P b B m y r l v S z s h L',
  'k kh g gh ṅ c ch j jh ñ ṭ ṭh ḍ ḍh ṇ t th d dh n p ph b bh m y r l v ś ṣ s h ḻ',
  'क ख ग घ ङ च छ ज झ ञ ट ठ ड ढ ण त थ द ध न प फ ब भ म य र ल व श ष स ह ळ',
);
const SIGNS = columns("M H ~ '", "ṃ ḥ m̐ '", 'ं ः ँ ऽ');
const DIGITS = columns('0 1 2 3 4 5 6 7 8 9', '0 1 2 3 4 5 6 7 8 9', '० १ २ ३ ४ ५ ६ ७ ८ ९');
const VIRAMA = '्';

const lookup = (rows, from, to) => new Map(rows.map((row) => [row[from], row[to]]));
const LETTERS = [...VOWELS, ...CONSONANTS, ...SIGNS, ...DIGITS];

const KEY_TO_IAST = lookup(LETTERS, 0, 1);
const IAST_TO_KEY = new Map([...lookup(LETTERS, 1, 0), ['ï', 'i'], ['ü', 'u'], ['·', '']]);
const KEY_TO_LETTER = lookup(LETTERS, 0, 2);
const LETTER_TO_KEY = new Map([...lookup(LETTERS, 2, 0), ['ॐ', 'oM']]);
const KEY_TO_VOWEL_SIGN = lookup(VOWELS, 0, 3);
const VOWEL_SIGN_TO_KEY = new Map([...lookup(VOWELS, 3, 0), [VIRAMA, '']]);
const CONSONANT_KEYS = new Set(CONSONANTS.map(([key]) => key));

// Two sounds that IAST would otherwise read as one: a + i is 'aï', and g + h is 'g·h'.
const AFTER_A = new Map([
  ['i', 'ï'],
  ['u', 'ü'],
]);
const UNASPIRATED_STOPS = new Set('kgcjwqtdpb');

export function keyToIast(key) {
  let iast = '';
  for (let index = 0; index < key.length; index++) {
    const sound = key[index];
    const previous = key[index - 1];
    if (previous === 'a' && AFTER_A.has(sound)) iast += AFTER_A.get(sound);
    else if (sound === 'h' && UNASPIRATED_STOPS.has(previous)) iast += '·h';
    else iast += KEY_TO_IAST.get(sound) ?? sound;
  }
  return iast;
}

export function iastToKey(iast) {
  let key = '';
  for (let index = 0; index < iast.length; index++) {
    const pair = index + 1 < iast.length ? IAST_TO_KEY.get(iast.slice(index, index + 2)) : null;
    key += pair ?? IAST_TO_KEY.get(iast[index]) ?? iast[index];
    if (pair) index++;
  }
  return key;
}

export function keyToDevanagari(key) {
  let text = '';
  for (let index = 0; index < key.length; index++) {
    const sound = key[index];
    text += KEY_TO_LETTER.get(sound) ?? sound;
    if (!CONSONANT_KEYS.has(sound)) continue;
    const vowelSign = KEY_TO_VOWEL_SIGN.get(key[index + 1]);
    text += vowelSign ?? VIRAMA;
    if (vowelSign !== undefined) index++;
  }
  return text;
}

export function devanagariToKey(text) {
  let key = '';
  for (let index = 0; index < text.length; index++) {
    const sound = LETTER_TO_KEY.get(text[index]);
    key += sound ?? text[index];
    if (!CONSONANT_KEYS.has(sound)) continue;
    const vowel = index + 1 < text.length ? VOWEL_SIGN_TO_KEY.get(text[index + 1]) : undefined;
    key += vowel ?? 'a';
    if (vowel !== undefined) index++;
  }
  return key;
}

/** Writes a key in the display script: 'devanagari' or 'iast'. */
export const keyToScript = (key, script) =>
  script === 'devanagari' ? keyToDevanagari(key) : keyToIast(key);
