// Finds every key within two edits of a text (insert, delete, replace, swap neighbours) by walking
// the trie with a bit-parallel automaton, which leaves a branch as soon as it cannot match.
//
// A state is one integer of six-bit lanes. After `depth` letters of a word, bit b of lane e says
// that they match the first depth + b - 2 letters of the text within e edits. Two more lanes hold
// the swaps that the last letter began, from lanes 0 and 1.
import { ALPHABETS, CONTEXT_AFTER } from './alphabets.js';
import { ENDS_WORD, SOUND } from './indexFormat.js';

const MAX_EDITS = 2;
const LANE = 6;
const EACH_LANE = 1 | (1 << LANE) | (1 << (2 * LANE));
const BAND = 0b11111 * EACH_LANE;
const EDITS_LEFT = (1 << (2 * LANE)) - 1;
const SWAPS = 3 * LANE;
const NO_LETTER = -1;

/** Letters of the text may be skipped, at one edit each. */
function withSkips(lanes) {
  const once = lanes | ((lanes & EDITS_LEFT) << (LANE + 1));
  return (once | ((once & EDITS_LEFT) << (LANE + 1))) & BAND;
}

/** `matches` has, in each lane, the bits at which the text goes on with the word's next letter. */
function advance(state, matches) {
  const lanes = state & BAND;
  const edited = lanes | (lanes >> 1) | ((state >> SWAPS) & (matches << 1));
  const next = withSkips(((lanes & matches) | ((edited & EDITS_LEFT) << LANE)) & BAND);
  return next | ((lanes & (matches >> 1) & EDITS_LEFT) << SWAPS);
}

/** Numbers the text's letters from 1, any other being 0, and tabulates `matches` by depth. */
function compile(text, alphabet) {
  const distinct = [...new Set(text.split(''))];
  const width = distinct.length + 1;
  const numberOf = (letter) => (letter ? distinct.indexOf(letter) + 1 : NO_LETTER);
  const matches = new Int32Array((text.length + 2 * MAX_EDITS + 2) * width);
  for (let at = 0; at < text.length; at++) {
    for (let bit = 0; bit <= 2 * MAX_EDITS; bit++) {
      const depth = at + MAX_EDITS - bit;
      if (depth >= 0) matches[depth * width + numberOf(text[at])] |= EACH_LANE << bit;
    }
  }
  const firsts = alphabet.map((letters) => numberOf(letters[0]));
  const seconds = alphabet.map((letters) => numberOf(letters[1]));
  return { width, matches, firsts, seconds };
}

/** A Map of trie node to distance, for the keys within `maxEdits` edits of `text` in that alphabet. */
export function nodesNear({ labels, sizes, heights }, { text, alphabet, maxEdits }) {
  const { width, matches, firsts, seconds } = compile(text, ALPHABETS[alphabet]);
  const firstLane = MAX_EDITS - maxEdits;
  const found = new Map();
  // A sound is written with two letters at most, and a last virāma may follow.
  const lettersPerSound = alphabet === 'sounds' ? 1 : 2;
  const leastLength = text.length - maxEdits - 1;

  function endWord(node, state, depth, lastLetter) {
    if (lastLetter !== NO_LETTER) state = advance(state, matches[depth++ * width + lastLetter]);
    const bit = text.length - depth + MAX_EDITS;
    if (bit < 0 || bit > 2 * MAX_EDITS) return;
    for (let edits = 0; edits <= maxEdits; edits++) {
      if (state & (1 << ((firstLane + edits) * LANE + bit))) return void found.set(node, edits);
    }
  }

  function visit(node, state, depth, context) {
    if (depth + heights[node] * lettersPerSound < leastLength) return;
    if (labels[node] & ENDS_WORD) endWord(node, state, depth, firsts[context]);
    const row = depth * width;
    // With no edit left, only a matching letter goes on. Most children fail this cheap test.
    const mustMatch = state & EDITS_LEFT ? 0 : (state & BAND) | (state >> (SWAPS + 1));
    const end = node + sizes[node];
    for (let child = node + 1; child < end; child += sizes[child]) {
      const sound = labels[child] & SOUND;
      const first = firsts[context + sound];
      if (first === NO_LETTER) {
        visit(child, state, depth, CONTEXT_AFTER[sound]);
        continue;
      }
      if (mustMatch && !(matches[row + first] & mustMatch)) continue;
      let next = advance(state, matches[row + first]);
      let nextDepth = depth + 1;
      const second = seconds[context + sound];
      if (second !== NO_LETTER) next = advance(next, matches[nextDepth++ * width + second]);
      if (next && nextDepth <= text.length + maxEdits) {
        visit(child, next, nextDepth, CONTEXT_AFTER[sound]);
      }
    }
  }

  const start = (EACH_LANE << (firstLane * LANE + MAX_EDITS)) & BAND;
  visit(0, withSkips(start), 0, 0);
  return found;
}
