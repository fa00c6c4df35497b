// Joins words by the rule table: rāmaḥ and api make rāmo'pi.
import { junctionsAfter } from './junctions.js';

/** Two words in pausa, joined in the usual way. They stay as they are if no rule joins them. */
export function join(left, right) {
  const junction = junctionsAfter(left, right[0]).find(({ rule }) => !rule.rare);
  if (!junction) return left + right;
  return left.slice(0, -junction.final.length) + junction.coda + junction.onset + right.slice(1);
}

/** Whether `word`, whose first sound is already read, can end in `written` at this place. */
function endOf(word, { final, coda }, written, text, position) {
  const isFinalRead = final.length === word.length;
  if (isFinalRead && coda[0] !== word[0]) return -1;
  const rest = (word.slice(0, -final.length) + coda + written).slice(1);
  return text.startsWith(rest, position) ? position + rest.length : -1;
}

function spellsFrom(words, index, text, position) {
  const [word, next] = [words[index], words[index + 1]];
  return junctionsAfter(word, next?.[0]).some((junction) => {
    const end = endOf(word, junction, next ? junction.onset : '', text, position);
    return next ? end >= 0 && spellsFrom(words, index + 1, text, end) : end === text.length;
  });
}

// What a preceding word can make of a first sound.
const CHANGED_ONSETS = { a: "'", S: 'C', h: 'GQDB' };

/**
 * Whether some choice among the rules joins these words into the text, a token with no spaces,
 * whose first and last sounds may have been changed by the words around it.
 */
export function spells(words, text) {
  const initial = words[0][0];
  const opensText = text[0] === initial || CHANGED_ONSETS[initial]?.includes(text[0]);
  if (opensText && spellsFrom(words, 0, text, 1)) return true;
  // A first word of one vowel may be fused with the next, or have become a semivowel.
  return words[0].length === 1 && words.length > 1 && spells(fuseFirst(words), text);
}

const fuseFirst = ([first, second, ...rest]) => [join(first, second), ...rest];
