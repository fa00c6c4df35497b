// Cuts a text into tokens for the splitter, each with what it needs to know of its neighbours.
import {
  cleanText,
  cleanTextToKey,
  keyToPlain,
  scriptOf,
  wordsOf,
} from '../../sanskrit/normalise.js';
import { soundsOf } from '../../sanskrit/splitter/sounds.js';
import { iastToKey } from '../../sanskrit/transliterate.js';

// Sandhi stops at a daṇḍa, a full stop or a number, and may or may not reach over a line's end.
const FULL_BREAK = /[|।॥.!?\d०-९/]/;
const SPACES = /^[^\S\r\n]*$/;

const INEXACT_SCRIPTS = ['plain', 'cyrillic'];

/** The key, with its hyphens. Anything that is no sound of Sanskrit is left to fail in the splitter. */
const markedKey = (clean) =>
  clean.replace(/ /g, '').split('-').map(cleanTextToKey).join('-').replace(/M'/g, "'M");

/** Cyrillic does not tell ś from ṣ, or ri from ṛ, any better than plain Latin does. */
const spellingOf = (marked, script) =>
  script === 'cyrillic' ? iastToKey(keyToPlain(marked)) : marked;

/**
 * A token as the splitter takes it. `isPlain` reads letters without diacritics as any they could be,
 * and `isLax` lets words run together with no sandhi.
 */
export function splitterToken(
  token,
  { spelling = token.spelling, isPlain = token.isPlain, isLax },
) {
  const { script, previous, next, mayPause } = token;
  const nextSounds = next ? soundsOf(next.spelling.slice(0, 3), isPlain)[0] : [];
  return {
    sounds: soundsOf(spelling, isPlain),
    previousKey: previous?.key ?? '',
    nextSounds: nextSounds.map(({ sound }) => sound),
    mayPause,
    isPlain,
    isLax,
    isDevanagari: script === 'devanagari',
  };
}

/** [{ surface, start, end, key, spelling, script, isPlain, previous, next, mayPause }] */
export function tokensOf(text) {
  const tokens = wordsOf(text).map(({ surface, start, end }) => {
    const clean = cleanText(surface);
    const [marked, script] = [markedKey(clean), scriptOf(clean)];
    const key = marked.replace(/-/g, '');
    return { surface, start, end, key, spelling: spellingOf(marked, script), script };
  });
  // A word with no diacritics is exact if another word shows that the writer uses them.
  const usesDiacritics = tokens.some(({ script }) => script === 'iast');
  for (const [index, token] of tokens.entries()) {
    const following = tokens[index + 1];
    const gap = following ? text.slice(token.end, following.start) : '.';
    token.isPlain =
      INEXACT_SCRIPTS.includes(token.script) && !(usesDiacritics && token.script === 'plain');
    token.mayPause = !SPACES.test(gap);
    token.next = FULL_BREAK.test(gap) ? null : following;
    if (token.next) token.next.previous = token;
  }
  return tokens;
}

const NEIGHBOURS = 3;

/** The token at an offset, and `tokens`: it and its neighbours, looked for within `reach` of it. */
export function tokensAround(text, offset, reach) {
  const from = Math.max(0, offset - reach - 1);
  const all = tokensOf(text.slice(from, offset + reach + 1));
  for (const token of all)
    Object.assign(token, { start: token.start + from, end: token.end + from });
  const index = all.findIndex(({ start, end }) => start <= offset && offset < end);
  if (index < 0) return { token: null, tokens: [] };
  const tokens = all.slice(Math.max(0, index - NEIGHBOURS), index + NEIGHBOURS + 1);
  return { token: all[index], tokens };
}
