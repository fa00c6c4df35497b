// Finds the words of the Gita's verses in the corpus. The corpus follows another edition, parts its
// words at more places and has no verse numbers, so the two are compared letter by letter.
import { wordsIn } from '../../../services/texts/sanskritText.js';

// The share of a corpus line's three-letter runs that a verse must have for the line to be its own.
const LEAST_OVERLAP = 0.7;

/** Without what editions spell differently: nasals, doubled letters, avagraha. */
const skeleton = (key) =>
  key
    .replace(/[MNYRm~ṁ]/g, 'n')
    .replace(/[^a-zA-Z]/g, '')
    .replace(/cC/g, 'C')
    .replace(/(.)\1+/g, '$1');

function overlap(line, verse) {
  let shared = 0;
  for (let at = 0; at + 3 <= line.length; at++)
    if (verse.includes(line.slice(at, at + 3))) shared++;
  return shared / (line.length - 2);
}

/** The run of tokens that spells a word, as [from, to): the nearest one to `expected`. */
function findRun(tokens, word, expected) {
  const runs = [];
  for (let from = 0; from < tokens.length; from++) {
    let spelt = '';
    for (let to = from; to < tokens.length; to++) {
      spelt = skeleton(spelt + tokens[to].text);
      if (spelt === word) runs.push([from, to + 1]);
      if (spelt.length >= word.length) break;
    }
  }
  const distance = ([from]) =>
    from >= expected ? from - expected : tokens.length - from + expected;
  return runs.sort((a, b) => distance(a) - distance(b))[0];
}

/** The lines that a verse has, in order. Of two that are much alike, only the closer is its own. */
function linesOf(verse, lines) {
  const letters = skeleton(verse);
  const scored = lines
    .map((line) => ({ line, score: overlap(line.letters, letters) }))
    .filter(({ score }) => score >= LEAST_OVERLAP);
  const isOutdone = ({ line, score }) =>
    scored.some(
      (other) => other.score > score && overlap(line.letters, other.line.letters) >= LEAST_OVERLAP,
    );
  return scored.filter((found) => !isOutdone(found)).map(({ line }) => line);
}

/**
 * `sentences` are a chapter's lines, each a list of tokens { text, parts }. Returns a function that
 * gives a verse's words that they spell: { start, parts }.
 */
export function createVerseAligner(sentences) {
  const lines = sentences.map((tokens) => ({
    tokens,
    letters: skeleton(tokens.map(({ text }) => text).join('')),
  }));
  return (verse) => {
    const tokens = linesOf(verse, lines).flatMap((line) => line.tokens);
    let expected = 0;
    return wordsIn(verse).flatMap(({ key, start }) => {
      const run = findRun(tokens, skeleton(key), expected);
      if (!run) return [];
      expected = run[1];
      return { start, parts: tokens.slice(...run).flatMap(({ parts }) => parts) };
    });
  };
}
