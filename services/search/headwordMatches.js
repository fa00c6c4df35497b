// The words of the index that a query spells, begins or nearly spells.
import { BEGUN_SOUNDS } from '../../sanskrit/spellingRules.js';
import { followLattice, soundsOf, spellingLattice } from '../../sanskrit/spellings.js';
import { nodesNear } from './editDistance.js';
import { childOf, commonestFirst, wordsAt } from './wordIndex.js';

const ENDS_IN_INHERENT_A = /[^aAiIuUfFxXeEoOMH~]a$/;

/** Nodes that the last letter may yet lead to: धर goes on to धर्म, and "ad" to adharma. */
function unfinishedNodes(index, { key }, lattice, nodesBeforeLast, script) {
  const nodes = [...nodesBeforeLast.keys()];
  if (script === 'devanagari') return ENDS_IN_INHERENT_A.test(key) ? nodes : [];
  const sounds = [...(BEGUN_SOUNDS.get(key[key.length - 1]) ?? '')].flatMap((letter) => [
    ...soundsOf(lattice, letter),
  ]);
  return nodes.flatMap((node) => sounds.map((sound) => childOf(index, node, sound)));
}

/** The `literal` and `variant` words, commonest first, and the nodes that prefix matches are under. */
export function spelledWords(index, readings, script) {
  const [literal, variant, prefixNodes] = [new Set(), new Set(), new Set()];
  for (const reading of readings) {
    const lattice = spellingLattice(reading.key, reading);
    const reached = followLattice(lattice, (node, sound) => childOf(index, node, sound));
    reached.pop().forEach((isVariant, node) => {
      (isVariant || reading.isVariant ? variant : literal).add(node);
      prefixNodes.add(node);
    });
    for (const node of unfinishedNodes(index, reading, lattice, reached.pop(), script)) {
      prefixNodes.add(node);
    }
  }
  prefixNodes.delete(0);
  const wordsOf = (nodes) =>
    commonestFirst(
      index,
      [...nodes].flatMap((node) => wordsAt(index, node)),
    );
  return { literal: wordsOf(literal), variant: wordsOf(variant), prefixNodes };
}

/** A Map of word to distance, for every word in a dictionary of `mask` that is close to the query. */
export function closeWords(index, typoTargets, mask) {
  const distances = new Map();
  for (const target of typoTargets) {
    nodesNear(index, target).forEach((distance, node) => {
      for (const word of wordsAt(index, node)) {
        if (!(index.flags[word] & mask)) continue;
        distances.set(word, Math.min(distance, distances.get(word) ?? distance));
      }
    });
  }
  return distances;
}
