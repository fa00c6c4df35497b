// The ASCII schemes that name every sound exactly: Harvard-Kyoto, ITRANS and Velthuis.
import { iastToKey } from './transliterate.js';

/** A reader for a scheme, given as pairs of its letters and the IAST for them. */
function scheme(table) {
  const letters = new Map(table.split(' ').map((pair) => pair.split('=')));
  const longestFirst = [...letters.keys()].sort((a, b) => b.length - a.length);
  const pattern = new RegExp(longestFirst.join('|').replace(/[.^]/g, '\\$&'), 'g');
  return (text) => text.replace(pattern, (found) => letters.get(found));
}

const SCHEMES = [
  scheme('A=ā I=ī U=ū R=ṛ RR=ṝ lR=ḷ M=ṃ H=ḥ G=ṅ J=ñ T=ṭ D=ḍ N=ṇ z=ś S=ṣ'),
  scheme(
    'A=ā aa=ā I=ī ii=ī ee=ī U=ū uu=ū oo=ū RRi=ṛ R^i=ṛ Ri=ṛ RRI=ṝ R^I=ṝ LLi=ḷ L^i=ḷ M=ṃ .n=ṃ .m=ṃ ' +
      "H=ḥ .h= .a=' ~N=ṅ N^=ṅ ch=c Ch=ch chh=ch ~n=ñ JN=ñ T=ṭ D=ḍ N=ṇ w=v sh=ś Sh=ṣ shh=ṣ " +
      'S=ṣ x=kṣ GY=jñ',
  ),
  scheme('aa=ā ii=ī uu=ū .r=ṛ .rr=ṝ .l=ḷ .m=ṃ .h=ḥ "n=ṅ ~n=ñ .t=ṭ .d=ḍ .n=ṇ "s=ś .s=ṣ'),
];

// Each scheme has its own letters: one that leaves any other behind has not read the word.
const UNREAD = /[A-Zfqwxz.^~"]/;

// A first capital proves nothing, since keyboards add it; nor does a word all in capitals.
const showsScheme = (word) =>
  /^[a-zA-Z.^~"']+$/.test(word) && /[a-z]/.test(word) && /.[A-Z]|[.^~"][a-z]/.test(word);

/** The keys that a word may stand for, if its capitals or signs show one of the schemes. */
export function keysInAsciiSchemes(word) {
  if (!showsScheme(word)) return [];
  const uncapitalised = word[0].toLowerCase() + word.slice(1);
  const readings = [word, uncapitalised].flatMap((text) => SCHEMES.map((read) => read(text)));
  return [...new Set(readings.filter((iast) => !UNREAD.test(iast)).map(iastToKey))];
}
