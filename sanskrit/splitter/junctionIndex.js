// The sandhi table turned round: from what is written to the junctions that could have made it.
//
// Each trie is keyed by written sounds. At a node, `byLastSound` lists the ways to finish a word
// whose last sound so far is the given one: add `restored`, then take any of `junctions`.
import { allJunctions } from '../sandhi/junctions.js';

const newNode = () => ({ next: new Map(), entries: [], byLastSound: new Map() });

function insert(root, junction, after) {
  const { final, coda } = junction;
  // A sound that the rule leaves alone is read as part of the word, so that a word of one vowel
  // can be fused with the word before it and still be followed by another.
  const kept = final[0] === coda[0] && (after === null || coda.length + after.length > 1) ? 1 : 0;
  let node = root;
  for (const sound of coda.slice(kept) + (after ?? '')) {
    if (!node.next.has(sound)) node.next.set(sound, newNode());
    node = node.next.get(sound);
  }
  node.entries.push({ kept: final.slice(0, kept), restored: final.slice(kept), junction });
}

let index;

/**
 * `inner` finds junctions inside a token, with the next word's onset, and `final` at a token's end.
 * `lax` finds words that are run together with no sandhi.
 */
export function junctionIndex() {
  if (index) return index;
  index = { inner: newNode(), final: newNode(), lax: newNode(), changedOnsets: [] };
  const initials = new Set(allJunctions().map(({ initial }) => initial));
  initials.delete('');
  for (const junction of allJunctions()) {
    const { initial, onset, rule } = junction;
    if (onset) insert(index.inner, junction, onset);
    else if (initial) insert(index.inner, junction, '');
    if (onset || !initial) insert(index.final, junction, null);
    if (onset && onset !== initial) index.changedOnsets.push(junction);
    if (initial || rule.rare) continue;
    // Words that a hyphen parts may be written with no sandhi: mahā-ātman.
    for (const next of initials) {
      insert(index.inner, { ...junction, initial: next, onset: `-${next}` }, `-${next}`);
      insert(index.lax, { ...junction, initial: next, onset: next, isLax: true }, next);
    }
  }
  return index;
}

/** The ways to finish a word at a node of a trie: [{ restored, junctions }]. */
export function endingsAt(node, lastSound) {
  let endings = node.byLastSound.get(lastSound);
  if (endings) return endings;
  const groups = new Map();
  for (const { kept, restored, junction } of node.entries) {
    if (kept && kept !== lastSound) continue;
    if (!groups.has(restored)) groups.set(restored, { restored, junctions: [] });
    groups.get(restored).junctions.push(junction);
  }
  endings = [...groups.values()];
  node.byLastSound.set(lastSound, endings);
  return endings;
}
