// The preverbs and root of a verb, from its heading or, where sandhi hides them, its first bracket.
import { printedParts } from './paragraph.js';

const BRACKET = /^[^√]{0,60}√ ?(?:\d\.? ?)?⟦?[^⟧]*⟧/;
const FUSED_WITH_VOWEL = Object.entries({
  aDi: /^aDI/,
  aBi: /^aBI/,
  ati: /^atI/,
  api: /^apI/,
  prati: /^pratI/,
  pari: /^parI/,
  vi: /^vI/,
  ni: /^nI/,
  anu: /^anU/,
  ava: /^av/,
  apa: /^ap/,
  upa: /^up/,
  parA: /^par/,
  pra: /^pr/,
  A: /^[AeEoO]/,
});

/** `printed` is the heading, as in 'anu-√ gam' or 'sam-avekṣ', and `text` the first paragraph. */
export function preverbsAndRoot(printed, text) {
  const parts = printedParts(printed);
  const [front, last] = [parts.slice(0, -1), parts.at(-1)];
  if (printed.includes('√')) return { preverbs: front, root: last };
  const bracket = /^(?:Root|Nom\.)/.test(text) ? null : text.match(BRACKET)?.[0];
  if (!bracket || !/^[( =,]*(?:Preverb|√|⟦)/.test(bracket))
    return { preverbs: [], root: parts.join('') };
  const named = Array.from(bracket.matchAll(/⟦([^⟧]*)⟧/g), ([, sanskrit]) => sanskrit).join('-');
  const given = printedParts(named);
  const root = given.pop();
  if (given.length > 0) {
    const isWhole =
      !named.startsWith('-') &&
      (given[0].slice(0, 2) === parts[0].slice(0, 2) || (given[0] === 'ud' && parts[0][0] === 'u'));
    return { preverbs: isWhole ? given : [...front, ...given], root };
  }
  const fused =
    /^[aAiIuUfFeo]/.test(root) &&
    last !== root &&
    FUSED_WITH_VOWEL.find(([, start]) => start.test(last));
  return { preverbs: fused ? [...front, fused[0]] : front, root };
}
