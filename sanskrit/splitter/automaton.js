// A set of words, as a minimal automaton in one Uint32Array that is used just as it is stored.
//
// A node is the index of its first edge. An edge has a letter's code in bits 0-6, "last edge of its
// node" in bit 7, and the node that it leads to above them. Where a form ends, the node's first
// edge has code 0 and holds a number for it in place of a node: for a form, its summary.

export const ROOT = 1;
export const LAST_EDGE = 0x80;
const CODE = 0x7f;

/** The node that a letter leads to, or 0. */
export function step(edges, node, code) {
  for (let index = node; index < edges.length; index++) {
    const edge = edges[index];
    if ((edge & CODE) === code) return edge >>> 8;
    if ((edge & CODE) > code || edge & LAST_EDGE) return 0;
  }
  return 0;
}

export function follow(edges, node, letters) {
  for (let index = 0; node && index < letters.length; index++) {
    node = step(edges, node, letters.charCodeAt(index));
  }
  return node;
}

/** The summary of the form that ends at a node, or 0 if none does. */
export const summaryAt = (edges, node) => ((edges[node] & CODE) === 0 ? edges[node] >>> 8 : 0);

// A summary says how common a form is as a word and as a member of a compound, on a log scale where
// 0 is "never", how many parts it stands for, and whether only Vedic texts have it.
const STEPS_PER_NAT = 2;
const LEVEL_OF_ONE = 24;

const levelOf = (count) =>
  count > 0 ? Math.max(1, Math.round(Math.log(count) * STEPS_PER_NAT) + LEVEL_OF_ONE) : 0;
const logCountOf = (level) => (level ? (level - LEVEL_OF_ONE) / STEPS_PER_NAT : -Infinity);

export const packSummary = ({ asWord = 0, asMember = 0, parts = 1, isVedic = false }) =>
  levelOf(asWord) | (levelOf(asMember) << 6) | ((Math.min(parts, 4) - 1) << 12) | (isVedic << 14);

export const logCountAsWord = (summary) => logCountOf(summary & 63);
export const logCountAsMember = (summary) => logCountOf((summary >> 6) & 63);
export const partsIn = (summary) => ((summary >> 12) & 3) + 1;
export const isVedic = (summary) => (summary & (1 << 14)) !== 0;

const LEVELS = 0xfff;

/** The counts of one summary with the parts and period of another. */
export const withKindOf = (model, summary) => (model & ~LEVELS) | (summary & LEVELS);

/** One summary for two forms that are spelt alike: the commoner one says what kind it is. */
export function mergeSummaries(first, second) {
  const peak = (summary) => Math.max(summary & 63, (summary >> 6) & 63);
  const isFirst = peak(first) === peak(second) ? first < second : peak(first) > peak(second);
  const levels = Math.max(first & 63, second & 63) | Math.max(first & 0xfc0, second & 0xfc0);
  return withKindOf(isFirst ? first : second, levels);
}
