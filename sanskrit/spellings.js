// All the spellings of a typed word at once, as a lattice: for each position in its key, the steps
// that lead on from there. Following it through a word list tries only the spellings that exist.
import { UNMARKED_SOUNDS } from './spellingRules.js';

function addSteps(steps, key, rules, isVariant) {
  for (const [pattern, alternatives] of rules) {
    pattern.lastIndex = 0;
    for (let match = pattern.exec(key); match; match = pattern.exec(key)) {
      const to = match.index + match[0].length;
      for (const sounds of Array.isArray(alternatives) ? alternatives : alternatives(match)) {
        if (sounds !== match[0]) steps[match.index].push({ to, sounds, isVariant });
      }
    }
  }
}

/** In a loose lattice, a letter without a diacritic also stands for those with one. */
export function spellingLattice(key, { isLoose, variantRules, literalRules = [] }) {
  const steps = key.split('').map((sounds, at) => [{ to: at + 1, sounds, isVariant: false }]);
  addSteps(steps, key, literalRules, false);
  addSteps(steps, key, variantRules, true);
  return { steps, isLoose };
}

export const soundsOf = ({ isLoose }, letter) => (isLoose && UNMARKED_SOUNDS.get(letter)) || letter;

/**
 * Follows a lattice through a tree of words from node 0. `childOf(node, sound)` is 0 where there is
 * no child. Gives, for each position, a Map of the nodes reached to whether it took a variant.
 */
export function followLattice(lattice, childOf) {
  const reached = [new Map([[0, false]]), ...lattice.steps.map(() => new Map())];

  function follow(node, step, at, isVariant) {
    if (at === step.sounds.length) {
      if (reached[step.to].get(node) !== false) reached[step.to].set(node, isVariant);
      return;
    }
    const sounds = soundsOf(lattice, step.sounds[at]);
    for (let index = 0; index < sounds.length; index++) {
      const child = childOf(node, sounds[index]);
      if (child) follow(child, step, at + 1, isVariant);
    }
  }

  lattice.steps.forEach((steps, position) =>
    reached[position].forEach((isVariant, node) => {
      for (const step of steps) follow(node, step, 0, isVariant || step.isVariant);
    }),
  );
  return reached;
}

/** How a lattice spells one key: 'literal', 'variant', or null if it does not. */
export function spellingOf(lattice, key) {
  const ends = followLattice(lattice, (at, sound) => (key[at] === sound ? at + 1 : 0)).pop();
  if (!ends.has(key.length)) return null;
  return ends.get(key.length) ? 'variant' : 'literal';
}

/** Up to `limit` spellings that differ once written by `write`, those with fewest changes first. */
export function listSpellings({ steps }, limit, write) {
  const partials = [[{ text: '', changes: 0 }], ...steps.map(() => [])];
  const best = (position) => {
    const seen = new Set();
    return partials[position]
      .sort((a, b) => a.changes - b.changes)
      .filter(({ text }) => seen.size < limit && !seen.has(text) && seen.add(text));
  };
  steps.forEach((stepsFromHere, position) => {
    const starts = best(position);
    for (const { to, sounds, isVariant } of stepsFromHere) {
      const written = write(sounds);
      for (const { text, changes } of starts) {
        partials[to].push({ text: text + written, changes: changes + Number(isVariant) });
      }
    }
  });
  return best(steps.length).map(({ text }) => text);
}
