import fc from 'fast-check';
import { TYPOS } from '../../tools/bench/support/searchQueries.js';

/** The textbook table, a swap counting as one edit. Past `limit` it only says "further". */
export function editDistance(a, b, limit) {
  if (Math.abs(a.length - b.length) > limit) return Infinity;
  let [beforeLast, last] = [[], Array.from({ length: b.length + 1 }, (_, column) => column)];
  for (let i = 1; i <= a.length; i++) {
    const row = [i];
    for (let j = 1; j <= b.length; j++) {
      row[j] = Math.min(last[j] + 1, row[j - 1] + 1, last[j - 1] + Number(a[i - 1] !== b[j - 1]));
      const isSwap = i > 1 && j > 1 && a[i - 1] === b[j - 2] && a[i - 2] === b[j - 1];
      if (isSwap) row[j] = Math.min(row[j], beforeLast[j - 2] + 1);
    }
    if (Math.min(...row) > limit) return Infinity;
    [beforeLast, last] = [last, row];
  }
  return last[b.length];
}

/** One of the words with up to three typos, anywhere in it, made from the words' own letters. */
export function withTypos(words) {
  const letter = fc.constantFrom(...new Set(words.join('')));
  const typos = fc.array(fc.tuple(fc.constantFrom(...TYPOS), fc.nat(), letter), { maxLength: 3 });
  return fc
    .tuple(fc.nat(words.length - 1), typos)
    .map(([word, edits]) =>
      edits.reduce(
        (text, [typo, at, other]) => typo(text, at % (text.length || 1), other),
        words[word],
      ),
    )
    .filter((text) => text !== '');
}
