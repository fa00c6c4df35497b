import { ENDS_WORD, INDEX_ARRAYS, IS_ROOT } from '../../../services/search/indexFormat.js';

const byKey = (a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)) || a.id - b.id;
const dictionaryCount = ({ dictionaries }) => dictionaries.toString(2).replaceAll('0', '').length;

function buildTrie(keys) {
  const [labels, sizes, heights, nodes] = [[0], [0], [0], []];
  const path = [0];
  const closeBelow = (depth) => {
    for (const node of path.splice(depth)) sizes[node] = labels.length - node;
  };
  let previous = '';
  for (const key of keys) {
    if (!/^[ -~]+$/.test(key)) throw new Error(`The headword "${key}" is not an SLP1 key.`);
    let shared = 0;
    while (shared < key.length && key[shared] === previous[shared]) shared++;
    closeBelow(shared + 1);
    for (let depth = shared; depth < key.length; depth++) {
      path.push(labels.length);
      labels.push(key.charCodeAt(depth));
      sizes.push(0);
      heights.push(0);
    }
    path.forEach((node, depth) => (heights[node] = Math.max(heights[node], key.length - depth)));
    labels[path.at(-1)] |= ENDS_WORD;
    nodes.push(path.at(-1));
    previous = key;
  }
  closeBelow(0);
  return { labels, sizes, heights, nodes };
}

/** Among equally common words, one that more dictionaries hold comes first, then a shorter one. */
function placesOf(words) {
  const held = words.map(dictionaryCount);
  const order = [...words.keys()].sort(
    (a, b) =>
      words[b].count - words[a].count ||
      held[b] - held[a] ||
      words[a].key.length - words[b].key.length,
  );
  const places = new Int32Array(words.length);
  order.forEach((word, place) => (places[word] = place));
  return places;
}

/** The arrays of services/search/indexFormat.js, by name. */
export function buildIndex(headwords) {
  const words = headwords.toSorted(byKey);
  const values = {
    ...buildTrie(words.map(({ key }) => key)),
    ids: words.map(({ id }) => id),
    counts: words.map(({ count }) => count),
    places: placesOf(words),
    flags: words.map(({ dictionaries, isRoot }) => dictionaries | (isRoot ? IS_ROOT : 0)),
  };
  return Object.fromEntries(
    Object.entries(INDEX_ARRAYS).map(([name, Type]) => [name, Type.from(values[name])]),
  );
}
