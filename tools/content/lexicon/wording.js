// Tells a noun's sense from an adjective's by its English, as learnt from the dictionary's own
// labelled entries: "a physician" and "terror, fear" against "tawny" and "relating to".
import { outsideParentheses, withoutCitations } from '../monierWilliams/paragraph.js';

const PHRASES_READ = 3;
const NOT_ENGLISH = /⟦[^⟧]*⟧|\{[^}]*\}|"[^"]*"|\b(?:[mfn]|pl|du|sg|ifc|id|cf|q\.v)\./g;
const PHRASE = /^[ .]*(\p{L}+)\.?(?: (of|to|with|by|in)\b|( \p{L}))?/u;

/** Each phrase's first word with what follows it: 'fear of', 'great …', 'terror'. */
const cuesIn = (text) =>
  withoutCitations(outsideParentheses(text))
    .replace(NOT_ENGLISH, '')
    .split(/[,;]/)
    .map((phrase) => phrase.match(PHRASE))
    .filter(Boolean)
    .slice(0, PHRASES_READ)
    .map(([, first, link, more]) => `${first} ${link ?? (more ? '…' : '')}`);

/** A function from a paragraph to the log odds that it defines a noun rather than an adjective. */
export function learnWording(words, records) {
  const counts = { noun: new Map(), adj: new Map() };
  const totals = { noun: 0, adj: 0 };
  for (const { pos, senses } of words) {
    const [{ record, paragraph }] = senses;
    if (!(pos in counts)) continue;
    for (const cue of cuesIn(records[record].paragraphs[paragraph])) {
      counts[pos].set(cue, (counts[pos].get(cue) ?? 0) + 1);
      totals[pos]++;
    }
  }
  const share = (pos, cue) => (counts[pos].get(cue) ?? 0) / totals[pos] + 1 / totals.noun;
  return (text) =>
    cuesIn(text).reduce((sum, cue) => sum + Math.log(share('noun', cue) / share('adj', cue)), 0);
}
