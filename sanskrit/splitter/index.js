// Splits one token into known forms: tathaiva is tathā + eva. It needs only the automaton, and
// weighs each form by its own frequency; the analyzer then weighs the neighbours.
import { follow, ROOT, step, summaryAt } from './automaton.js';
import { bestPaths, FEWEST_PARTS, LIKELIEST } from './bestPaths.js';
import { buildLattice } from './lattice.js';
import { isBelow } from './weights.js';

const SHORTEST_PATHS = 8;
const LIKELIEST_PATHS = 3;

// Real words are long for their rarity; a string of tiny rare ones is a chance match. These bound how
// unlikely a split may be, in nats. Plain Latin matches more by chance, and is oftener not Sanskrit.
const FREE_SURPRISE = { exact: 14, plain: 6 };
const SURPRISE_PER_SOUND = 2.6;
const SURPRISE_OF_WEAK_PART = 3;
// Given other diacritics, most short words of any language are some form of some rare word.
const LEAST_FOR_A_GUESS = { logCount: 4, perSound: 1.8 };

const sum = (edges, field) => edges.reduce((total, edge) => total + edge[field], 0);

function isChanceMatch({ edges, parts, score }, { sounds, isPlain }) {
  if (edges.length === 1) {
    const [{ form, logCount, cost, isGuess }] = edges;
    return isGuess && isBelow(LEAST_FOR_A_GUESS, form, logCount - cost);
  }
  const surprise = SURPRISE_OF_WEAK_PART * (parts - edges.length) - score;
  const most =
    FREE_SURPRISE[isPlain ? 'plain' : 'exact'] + SURPRISE_PER_SOUND * (sounds.length - 1);
  return surprise > most;
}

/**
 * The splits worth weighing in context, as { edges, parts, score }: those with the fewest parts,
 * and the likeliest. A generator, like buildLattice, which describes the token.
 */
export function* candidateSplits(automaton, token) {
  const states = yield* buildLattice(automaton, token);
  const shortest = bestPaths(states, FEWEST_PARTS, SHORTEST_PATHS);
  if (shortest.length === 0) return [];
  yield;
  const splits = new Map();
  for (const edges of [...shortest, ...bestPaths(states, LIKELIEST, LIKELIEST_PATHS)]) {
    const name = edges.map(({ form }) => form).join(' ');
    const split = { edges, parts: sum(edges, 'parts'), score: sum(edges, 'score') };
    if (!splits.has(name) && !isChanceMatch(split, token)) splits.set(name, split);
  }
  return [...splits.values()];
}

/** The known forms that a whole token can be, letter for letter. */
export function formsSpelt(automaton, sounds) {
  const forms = new Set();
  const readOn = (node, place, letters) => {
    if (place === sounds.length - 1 && summaryAt(automaton, node)) forms.add(letters);
    for (const { sound, end } of sounds[place]) {
      const next = step(automaton, node, sound.charCodeAt(0));
      if (next) readOn(next, end, letters + sound);
      const isFinalVisarga = sound === 'H' && end === sounds.length - 1;
      const withR = isFinalVisarga && follow(automaton, node, 'r');
      if (withR) readOn(withR, end, `${letters}r`);
    }
  };
  readOn(ROOT, 0, '');
  return [...forms];
}
