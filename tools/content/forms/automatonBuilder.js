// Builds the automaton of sanskrit/splitter/automaton.js. Equal nodes are one node, so the result
// is minimal, and a set of endings is hung on any number of stems without spelling out their forms.
import { LAST_EDGE, ROOT } from '../../../sanskrit/splitter/automaton.js';

const byKey = (a, b) => (a.key < b.key ? -1 : Number(a.key > b.key));

export function createAutomatonBuilder() {
  const ids = new Map();
  // A node is { summary, letters, children }, with the letters in order.
  const nodes = [];

  function nodeOf(summary, letters, children) {
    const name = `${summary}${letters}${children}`;
    let id = ids.get(name);
    if (id === undefined) ids.set(name, (id = nodes.push({ summary, letters, children }) - 1));
    return id;
  }

  const childOf = ({ letters, children }, letter) => children[letters.indexOf(letter)];

  /** The forms of both; `merge` settles the summary of a form that both have. */
  function union(firstId, secondId, merge) {
    if (firstId === undefined || secondId === undefined) return firstId ?? secondId;
    if (firstId === secondId) return firstId;
    const [first, second] = [nodes[firstId], nodes[secondId]];
    const letters = [...new Set(first.letters + second.letters)].sort();
    const isInBoth = first.summary && second.summary;
    return nodeOf(
      isInBoth ? merge(first.summary, second.summary) : first.summary || second.summary,
      letters.join(''),
      letters.map((letter) => union(childOf(first, letter), childOf(second, letter), merge)),
    );
  }

  function nodeOfRange(entries, start, end, depth, merge) {
    let here;
    for (; start < end && entries[start].key.length === depth; start++) {
      here = union(here, entries[start].node, merge);
    }
    let letters = '';
    const children = [];
    while (start < end) {
      const letter = entries[start].key[depth];
      let next = start + 1;
      while (next < end && entries[next].key[depth] === letter) next++;
      letters += letter;
      children.push(nodeOfRange(entries, start, next, depth + 1, merge));
      start = next;
    }
    return letters ? union(here, nodeOf(0, letters, children), merge) : here;
  }

  return {
    union,

    /** The node at which a form with this summary ends. */
    leaf: (summary) => nodeOf(summary, '', []),

    /** The node that reads each entry's `key` and goes on as its `node` does. */
    fromEntries: (entries, merge) =>
      nodeOfRange(entries.toSorted(byKey), 0, entries.length, 0, merge),

    summaryOf(rootId, form) {
      let node = nodes[rootId];
      for (const letter of form) node = node && nodes[childOf(node, letter)];
      return node?.summary ?? 0;
    },

    toEdges(rootId) {
      const places = new Map([[rootId, ROOT]]);
      const sizeOf = ({ summary, letters }) => letters.length + (summary ? 1 : 0);
      let size = ROOT + sizeOf(nodes[rootId]);
      const place = (id) => {
        for (const child of nodes[id].children) {
          if (places.has(child)) continue;
          places.set(child, size);
          size += sizeOf(nodes[child]);
          place(child);
        }
      };
      place(rootId);
      const edges = new Uint32Array(size);
      for (const [id, start] of places) {
        const { summary, letters, children } = nodes[id];
        let index = start;
        if (summary) edges[index++] = summary << 8;
        for (const [order, child] of children.entries()) {
          edges[index++] = (places.get(child) << 8) | letters.charCodeAt(order);
        }
        edges[index - 1] |= LAST_EDGE;
      }
      return edges;
    },
  };
}
