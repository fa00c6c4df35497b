// Gathers the hits of each tier. A hit is { id, count, dictionaries (a mask), match }.
import { dictionaryMaskOf } from '../dictionaries.js';
import { spelledForms } from './formMatches.js';
import { closeWords, spelledWords } from './headwordMatches.js';
import { IS_ROOT } from './indexFormat.js';
import { commonestUnder } from './wordIndex.js';

const hitOf = ({ ids, counts, flags }, word, match) => ({
  id: ids[word],
  count: counts[word],
  dictionaries: flags[word] & ~IS_ROOT,
  match,
});

/** `literal` and `variant` hits from any dictionary, and `prefix` hits from those installed. */
export function headwordHits(index, readings, { script, wantsRoot }, installed, prefixLimit) {
  const { literal, variant, prefixNodes } = spelledWords(index, readings, script);
  const hitsOf = (words, match) => {
    if (wantsRoot) words.sort((a, b) => (index.flags[b] & IS_ROOT) - (index.flags[a] & IS_ROOT));
    return words.map((word) => hitOf(index, word, match));
  };
  return {
    literal: hitsOf(literal, 'literal'),
    variant: hitsOf(variant, 'variant'),
    prefix: hitsOf(commonestUnder(index, prefixNodes, installed, prefixLimit), 'prefix'),
  };
}

export async function formHits({ forms, headwords }, readings) {
  const found = await spelledForms(forms, readings);
  if (found.length === 0) return [];
  const byId = await headwords.unglossedByIds(found.map(({ headwordId }) => headwordId));
  return found.map(({ headwordId, key, features, isVariant }) => ({
    id: headwordId,
    count: byId.get(headwordId).count,
    dictionaries: dictionaryMaskOf(byId.get(headwordId).dictionaries),
    match: 'form',
    form: { key, features },
    isVariant,
  }));
}

/** From the installed dictionaries, commonest first, each with its `distance`. */
export function closeHits(index, typoTargets, installed) {
  const { counts, places } = index;
  const distances = closeWords(index, typoTargets, installed);
  return [...distances.keys()]
    .sort(
      (a, b) =>
        counts[b] - counts[a] || distances.get(a) - distances.get(b) || places[a] - places[b],
    )
    .map((word) => ({ ...hitOf(index, word, 'close'), distance: distances.get(word) }));
}
