// Every way to read one token as known forms joined by the sandhi rules.
//
// A state is a place in the token together with the first sound of the word that starts there,
// which sandhi may have hidden: in tathaiva, one state is "after ai, with e already read". An edge
// is a form that leads from one state to the next, or to the token's end.
import { appliesTo } from '../sandhi/junctions.js';
import { follow, ROOT, step, summaryAt } from './automaton.js';
import { endingsAt, junctionIndex } from './junctionIndex.js';
import {
  LONGEST_SPACED_TOKEN,
  MISPLACED_COST,
  NO_SANDHI_COST,
  RARE_RULE_COST,
  seamCost,
  seamOf,
  weigh,
} from './weights.js';

const PLACES_BETWEEN_PAUSES = 16;

const ruleCost = ({ rule }) => (rule.rare ? RARE_RULE_COST : 0);

/** The nodes of a junction trie that the sounds from a place on lead to. */
function matchesFrom(sounds, place, node, cost, isWanted, found) {
  if (node.entries.length > 0 && isWanted(place)) found.push({ node, end: place, cost });
  for (const option of sounds[place]) {
    const next = node.next.get(option.sound);
    if (next) matchesFrom(sounds, option.end, next, cost + option.cost, isWanted, found);
  }
  return found;
}

/** How well a junction ends a token, given what follows it; Infinity if it does not fit at all. */
function endingCost(junction, { nextSounds, mayPause, isPlain }) {
  if (junction.initial) {
    if (!nextSounds.includes(junction.onset[0])) return Infinity;
    return junction.rule.unspaced ? RARE_RULE_COST : ruleCost(junction);
  }
  if (mayPause) return isPlain ? ruleCost(junction) : 0;
  return junction.rule.rare ? Infinity : NO_SANDHI_COST;
}

/** The first sounds that a token's first word can have: as written, or before sandhi changed it. */
function* openings({ sounds, previousKey }) {
  for (const { sound, end, cost } of sounds[0]) {
    yield { initial: sound === "'" ? 'a' : sound, place: end, cost };
    if (sound === 'c' && sounds[end][0]?.sound === 'C')
      yield { initial: 'C', place: end + 1, cost };
    if (!previousKey) continue;
    for (const { initial, onset, coda } of junctionIndex().changedOnsets) {
      if (onset === sound && previousKey.endsWith(coda)) yield { initial, place: end, cost };
    }
  }
}

/**
 * Builds the lattice of a token: { sounds, previousKey, nextSounds, mayPause, isPlain, isLax,
 * isDevanagari }. Yields now and then, so that a caller can let other work run, and returns the
 * states in order.
 */
export function* buildLattice(automaton, token) {
  const { sounds } = token;
  const length = sounds.length - 1;
  const style = { isDevanagari: token.isDevanagari, isSpaced: length <= LONGEST_SPACED_TOKEN };
  // Alone, a word without diacritics may need none. Among others, they were surely left out.
  const hasNeighbours = token.previousKey !== '' || token.nextSounds.length > 0;
  const { inner, final, lax } = junctionIndex();
  const statesAt = sounds.map(() => []);
  const innerMatches = [];
  const finalMatches = [];
  const anywhere = () => true;
  const atEnd = (place) => place === length;

  function innerMatchesAt(place) {
    const matches = matchesFrom(sounds, place, inner, 0, anywhere, []);
    return token.isLax
      ? matchesFrom(sounds, place, lax, NO_SANDHI_COST, anywhere, matches)
      : matches;
  }

  function stateOf(place, initial) {
    let state = statesAt[place].find((known) => known.initial === initial);
    if (!state) statesAt[place].push((state = { place, initial, edges: [], openingCost: null }));
    return state;
  }

  function addInnerEdges(state, form, summary, junctions, match, cost) {
    for (const junction of junctions) {
      if (junction.rule.words && !appliesTo(junction, form)) continue;
      junction.seam ??= seamOf(junction);
      const edge = {
        form,
        to: stateOf(match.end, junction.initial),
        cost: cost + match.cost + ruleCost(junction),
        wordCost: seamCost(junction.seam, style),
        memberCost: junction.rule.words && form !== 'an' ? Infinity : 0,
        isLoose: junction.isLax === true,
        isGuess: token.isPlain,
        logCount: 0,
        parts: 0,
        score: 0,
      };
      state.edges.push(weigh(edge, summary, false));
    }
  }

  function addFinalEdge(state, form, summary, junctions, match, cost) {
    let fit = Infinity;
    let applies = false;
    for (const junction of junctions) {
      if (junction.rule.words && !appliesTo(junction, form)) continue;
      applies ||= !junction.rule.rare || !junction.initial;
      fit = Math.min(fit, endingCost(junction, token));
    }
    const isLoose = fit === Infinity;
    if (isLoose && !applies) return;
    const isWholeToken = state.openingCost !== null;
    // A word that stands alone may be a stem, as a dictionary cites it: shiva, pitta.
    const mayBeStem = token.isPlain && isWholeToken && !hasNeighbours;
    const edge = {
      form,
      to: null,
      cost: cost + match.cost + (isLoose ? MISPLACED_COST : fit),
      wordCost: 0,
      memberCost: mayBeStem ? 0 : MISPLACED_COST,
      isLoose,
      isGuess: token.isPlain && (hasNeighbours || cost + match.cost + fit > 0),
      logCount: 0,
      parts: 0,
      score: 0,
    };
    state.edges.push(weigh(edge, summary, isWholeToken));
  }

  function finishWords(state, node, letters, cost, matches, addEdges) {
    const lastSound = letters[letters.length - 1];
    for (const match of matches) {
      for (const { restored, junctions } of endingsAt(match.node, lastSound)) {
        const end = restored ? follow(automaton, node, restored) : node;
        const summary = end && summaryAt(automaton, end);
        if (summary) addEdges(state, letters + restored, summary, junctions, match, cost);
      }
    }
  }

  function readOn(state, node, place, letters, cost) {
    innerMatches[place] ??= innerMatchesAt(place);
    finalMatches[place] ??= matchesFrom(sounds, place, final, 0, atEnd, []);
    finishWords(state, node, letters, cost, innerMatches[place], addInnerEdges);
    if (finalMatches[place].length > 0) {
      finishWords(state, node, letters, cost, finalMatches[place], addFinalEdge);
    }
    for (const option of sounds[place]) {
      const next = step(automaton, node, option.sound.charCodeAt(0));
      if (next) readOn(state, next, option.end, letters + option.sound, cost + option.cost);
    }
  }

  // A state of its own for each opening, so that no edge leads back into one.
  const first = [];
  for (const { initial, place, cost } of openings(token)) {
    if (first.some((state) => state.initial === initial && state.place === place)) continue;
    first.push({ place, initial, edges: [], openingCost: cost });
  }
  const states = [];
  const expand = (state) => {
    const node = step(automaton, ROOT, state.initial.charCodeAt(0));
    if (node) readOn(state, node, state.place, state.initial, state.openingCost ?? 0);
    states.push(state);
  };
  first.forEach(expand);
  // A word whose first sound is changed by the sandhi at its end, such as ā in ehi.
  const unread = { place: 0, initial: '', edges: [], openingCost: 0 };
  finishWords(unread, ROOT, '', 0, innerMatchesAt(0), addInnerEdges);
  finishWords(unread, ROOT, '', 0, matchesFrom(sounds, 0, final, 0, atEnd, []), addFinalEdge);
  states.push(unread);

  for (let place = 1; place <= length; place++) {
    statesAt[place].forEach(expand);
    if (place % PLACES_BETWEEN_PAUSES === 0) yield;
  }
  return states;
}
