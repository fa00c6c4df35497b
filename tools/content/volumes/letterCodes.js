// Decodes Böhtlingk-Roth's three codings: letter-number codes, Greek, and SLP1 with accents.
import { keyToIast } from '../../../sanskrit/transliterate.js';

const pairs = (text) => new Map(text.split(' ').map((pair) => pair.split('=')));

const SANSKRIT_CODES = pairs(
  'a10=ā i10=ī u10=ū a1=ā i1=ī u1=ū r2=ṛ l2=ḷ c2=ś s2=ṣ g4=j g10=j k4=c n4=ñ n5=ṅ m5=ṃ m2=ṃ n2=ṇ t2=ṭ d2=ḍ h2=ḥ',
);
const ACCENT_CODES = pairs(
  '1=\u0304 2=\u0323 3=\u0307 4=\u0301 5=\u0303 7=\u0308 10=\u0302 11=\u0300',
);
const CODE = /([a-z])(\d+)/gi;
const GREEK = pairs(
  'a=α b=β g=γ d=δ e=ε z=ζ h=η J=θ q=θ i=ι k=κ c=κ l=λ m=μ n=ν x=ξ o=ο p=π r=ρ s=σ V=ς t=τ u=υ j=φ f=φ y=ψ w=ω v=ϝ 4=\u0301 5=\u0342 7=\u0308',
);

function decodeLetter(code, letter, number) {
  const decoded = SANSKRIT_CODES.get(code.toLowerCase());
  if (decoded) return letter === letter.toLowerCase() ? decoded : decoded.toUpperCase();
  const accent = /[aeiou]/i.test(letter) && ACCENT_CODES.get(number);
  return accent ? (letter + accent).normalize('NFC') : `${letter} ${number}`;
}

export const decodeCodes = (text) => text.replace(CODE, decodeLetter);

/** A Sanskrit name in the printed spelling, where j is y and sh is ṣ: Ja10g4n4. → Yājñ. */
export const decodeName = (name) =>
  decodeCodes(
    name
      .replace(/j/g, 'y')
      .replace(/J/g, 'Y')
      .replace(/sh2?/g, 'ṣ')
      .replace(/S[hH]2?/g, 'Ṣ'),
  );

/** In running text, only a word with a code for a Sanskrit letter is known to be Sanskrit. */
export const decodeProse = (text) =>
  /[a-z]\d/i.test(text)
    ? text.replace(/[\p{L}\d]+/gu, (word) =>
        (/[eo]\d/i.test(word) ? decodeCodes : /[a-z]\d/i.test(word) ? decodeName : String)(word),
      )
    : text;

/** The coding has one sign for breathings and the acute, so a first vowel is left unmarked. */
export const decodeGreek = (text) =>
  text
    .replace(/(?<![a-z\d])([aehiouw][iu]?)4|[“”]|'(?=[a-z])/gi, '$1')
    .replace(/z(?![a-z\d.)])|(?<=[a-z\d])z(?![a-z\d])/gi, 'V')
    .replace(
      /[a-z\d]/gi,
      (sign) => GREEK.get(sign) ?? GREEK.get(sign.toLowerCase())?.toUpperCase() ?? '',
    )
    .normalize('NFC');

/** The udātta becomes an acute. The strokes that mark the accents of Vedic quotations are left out. */
export function decodeSanskrit(coded) {
  if (/^[a-zA-Z]*$/.test(coded)) return keyToIast(coded);
  const plain = coded
    .replace(/\[Page[^\]]*\]|\d(?=[\\^])|(?<=M)2|[\\^*‡<>]/g, '')
    .replaceAll('|', 'L')
    .replaceAll('{?}', '[?]');
  return keyToIast(plain).replaceAll('/', '\u0301').normalize('NFC');
}
