// The search index is a trie of all headword keys, its nodes in preorder with the root at 0: a
// node's first child follows it, and its next sibling follows its subtree. Words are numbered in
// the same order, so those under one node are a range.

export const INDEX_ARRAYS = {
  // By node: the character code of its sound, with ENDS_WORD; the number of nodes in its subtree;
  // the most sounds that a key has after it.
  labels: Uint8Array,
  sizes: Int32Array,
  heights: Uint8Array,
  // By word: its node, headword id, corpus count, place among all words from the commonest down,
  // and dictionary mask, with IS_ROOT.
  nodes: Int32Array,
  ids: Float64Array,
  counts: Int32Array,
  places: Int32Array,
  flags: Uint8Array,
};

export const ENDS_WORD = 0x80;
export const SOUND = 0x7f;
export const IS_ROOT = 0x80;
