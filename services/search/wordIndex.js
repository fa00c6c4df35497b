// Reads the search index (indexFormat.js). A word is its number in the index.
import { INDEX_ARRAYS, SOUND } from './indexFormat.js';

export async function loadIndex(content) {
  const index = {};
  for (const { name, bytes } of await content.all('SELECT name, bytes FROM search_array')) {
    const Type = INDEX_ARRAYS[name];
    index[name] = new Type(bytes.buffer, bytes.byteOffset, bytes.length / Type.BYTES_PER_ELEMENT);
  }
  return index;
}

/** The child of a node by one sound, or 0. */
export function childOf({ labels, sizes }, node, sound) {
  const code = sound.charCodeAt(0);
  const end = node + sizes[node];
  for (let child = node + 1; child < end; child += sizes[child]) {
    if ((labels[child] & SOUND) === code) return child;
  }
  return 0;
}

function firstWordFrom({ nodes }, node) {
  let low = 0;
  let high = nodes.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (nodes[middle] < node) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The words whose key ends at a node. */
export function wordsAt(index, node) {
  const words = [];
  for (let word = firstWordFrom(index, node); index.nodes[word] === node; word++) words.push(word);
  return words;
}

export const commonestFirst = ({ places }, words) => words.sort((a, b) => places[a] - places[b]);

/** The `limit` commonest words at or under the nodes that a dictionary in `mask` holds. */
export function commonestUnder(index, nodes, mask, limit) {
  const { flags, places, sizes } = index;
  let best = [];
  let worstPlace = places.length;
  let scannedTo = 0;
  for (const node of [...nodes].sort((a, b) => a - b)) {
    if (node < scannedTo) continue;
    scannedTo = node + sizes[node];
    const end = firstWordFrom(index, scannedTo);
    for (let word = firstWordFrom(index, node); word < end; word++) {
      if (places[word] >= worstPlace || !(flags[word] & mask)) continue;
      if (best.push(word) < 2 * limit) continue;
      best = commonestFirst(index, best).slice(0, limit);
      worstPlace = places[best[limit - 1]];
    }
  }
  return commonestFirst(index, best).slice(0, limit);
}
