// The corpus files participles under their verb; those that are headwords count for themselves.
import { looseSpelling } from './lemmaSpellings.js';

const A_STEM_ENDING =
  /(?:a[Hsm]?|A[Hsmntd]?|O|e|e[nR]a|Aya|asya|ABy[A]m|ayo[Hs]|E[Hs]|eBya[Hs]|A[nR]Am|ezu|A[nR]i|ayA|AyE|AyA[Hsm]|ABi[Hs]|ABya[Hs]|Asu)$/;
const AT_STEM_ENDING =
  /a(?:n|[td]|nt(?:am|O|a[Hs]|i)|t(?:A|e|a[Hs]|i|Am|o[Hs]|su)|dB(?:i|ya)[Hs])$/;
const PARTICIPLE_STEM = /(?:[tnRDQwykvm]a|at)$/;

/** A function from a corpus type to the adjective that is its participle's own entry, if any. */
export function createParticipleFinder(words) {
  const adjectives = new Map(
    words
      .filter(({ pos, isPointer, key }) => pos === 'adj' && !isPointer && PARTICIPLE_STEM.test(key))
      .sort((first, second) => first.weight - second.weight)
      .map((word) => [looseSpelling(word.key), word]),
  );
  return ({ form, features }) => {
    if (!/VerbForm=(?:Part|Gdv)/.test(features)) return undefined;
    const isActive = /Tense=(?:Pres|Fut)/.test(features) && !/[mA][nR][^t]*$/.test(form.slice(1));
    const stem = isActive ? form.replace(AT_STEM_ENDING, 'at') : form.replace(A_STEM_ENDING, 'a');
    return adjectives.get(looseSpelling(stem));
  };
}
