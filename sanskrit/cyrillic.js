// Russian transcription of Sanskrit ("Кришна", "джняна", "сурья"), and Cyrillic letters that have
// strayed into a Latin word or the other way round.

const pairs = (from, to) => {
  const targets = to.split(' ');
  return from.split(' ').map((letters, index) => [letters, targets[index]]);
};

const CYRILLIC_TO_IAST = new Map([
  ...pairs('а б в г д е ё ж з и й к л м н о п р', 'a b v g d e yo j j i y k l m n o p r'),
  ...pairs('с т у ф х ц ч ш щ ы э ю я і ь ъ', 's t u ph h ts c ś ś i e yu ya i · ·'),
  ...pairs('дж ье ъе ьо йя йю йё', 'j ye ye yo ya yu yo'),
]);
const LETTERS = /дж|[ьъ]е|ьо|й[яюё]|[а-яёі]/g;
const VOWEL = '[аеёиоуыэюя]';
const DIPHTHONG = new RegExp(`([ая])й(?!${VOWEL})`, 'g');
const IOTATED_E = new RegExp(`(${VOWEL})е`, 'g');

/** Lower-case Cyrillic as IAST. It cannot show length or retroflexion, so the result is rough. */
export const cyrillicToIast = (text) =>
  text
    .replace(DIPHTHONG, '$1и')
    .replace(IOTATED_E, '$1йе')
    .replace(LETTERS, (letters) => CYRILLIC_TO_IAST.get(letters))
    .replace(/·/g, '');

const LOOK_ALIKES = pairs(
  'а е о р с у х і к А В Е К М Н О Р С Т Х',
  'a e o p c y x i k A B E K M H O P C T X',
);
const TO_LATIN = new Map(LOOK_ALIKES);
const TO_CYRILLIC = new Map(LOOK_ALIKES.map(([cyrillic, latin]) => [latin, cyrillic]));

/** Puts a word that mixes the two alphabets into one, if look-alike letters are all that differ. */
export function unmixAlphabets(word) {
  const cyrillic = word.match(/[\u0400-\u04ff]/g);
  const latin = word.match(/[a-z]/gi);
  if (!cyrillic || !latin) return word;
  const swap = (twins) => word.replace(/./g, (letter) => twins.get(letter) ?? letter);
  if (cyrillic.every((letter) => TO_LATIN.has(letter))) return swap(TO_LATIN);
  return latin.every((letter) => TO_CYRILLIC.has(letter)) ? swap(TO_CYRILLIC) : word;
}
