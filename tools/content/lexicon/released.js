// Favourites hold headword ids, so an id that has been released must stay, and mean the same word.
import { headwordId, headwordIdentity } from './identity.js';

/** `rows` come from corrections.js. */
export function keepReleasedIds(wordsByKey, rows) {
  for (const { current, released } of rows) {
    const identity = headwordIdentity(current);
    const word = wordsByKey.get(current.key)?.find((each) => headwordIdentity(each) === identity);
    if (!word) throw new Error(`The released headword ${identity} is gone.`);
    Object.assign(word, { id: headwordId(released), keepsRow: true });
  }
}
