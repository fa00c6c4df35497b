// What a part adds to a split. Splits are ranked by `parts`, then by `score`: the sum of the parts'
// log frequencies, less a cost for each unusual junction.
//
// A part counts for more than one if it is a compound that is indexed as its members, a rare short
// word or Vedic form inside a split, a rare word whose diacritics had to be guessed, or a word
// standing where it normally cannot.
import { isVedic, logCountAsMember, logCountAsWord, partsIn } from './automaton.js';

/** The log of the number of words that the counts come from. */
export const LOG_TOTAL = Math.log(5.4e6);

export const RARE_RULE_COST = 3;
export const NO_SANDHI_COST = 5;
export const MISPLACED_COST = 6;
// A compound that is indexed as its members gives way to them.
const WHOLE_COMPOUND_COST = 4;
// Romanised text mostly has a space after a word that ends in a consonant; Devanagari cannot.
const UNSPACED_COST = 1.5;

// A form is rare for its length if its log count is under such a line.
const RARE_IN_SPLIT = { logCount: 8, perSound: 1.2 };
const RARE_AS_GUESS = { logCount: 5.5, perSound: 0.5 };

export const isBelow = (line, form, logCount) =>
  logCount < line.logCount - line.perSound * form.length;

// Past this length a token is taken to be running text without its spaces.
export const LONGEST_SPACED_TOKEN = 60;

const OPEN_CODA = /[aAiIuUfFxeEoOHM]$/;

/** 'fused' if no space could stand at a junction, 'open' if every script writes one, or 'closed'. */
export function seamOf(junction) {
  const { coda, onset } = junction;
  if (onset === '' || onset[0] === "'" || onset[0] === '-') return 'fused';
  return OPEN_CODA.test(coda) ? 'open' : 'closed';
}

/** What it costs for a whole word, as against a compound's member, to run into the next. */
export function seamCost(seam, { isSpaced, isDevanagari }) {
  if (!isSpaced || seam === 'fused') return 0;
  if (seam === 'open') return MISPLACED_COST;
  return isDevanagari ? 0 : UNSPACED_COST;
}

/**
 * Completes an edge of the lattice with `logCount`, `parts` and `score`, taking its form as a word or as a
 * member, whichever ranks first. `wordCost` and `memberCost` say how well each can stand there.
 */
export function weigh(edge, summary, isWholeToken) {
  const asWord = logCountAsWord(summary) - edge.wordCost;
  const asMember = logCountAsMember(summary) - edge.memberCost;
  const isWord = asWord >= asMember;
  edge.logCount = isWord ? logCountAsWord(summary) : logCountAsMember(summary);
  const isRare = isBelow(isWholeToken ? RARE_AS_GUESS : RARE_IN_SPLIT, edge.form, edge.logCount);
  const isDirectHit = isWholeToken && !edge.isGuess;
  const isWeak = !isDirectHit && (isRare || isVedic(summary));
  const isMisplaced = (isWord ? edge.wordCost : edge.memberCost) >= MISPLACED_COST;
  edge.parts = Math.max(partsIn(summary), isWeak ? 2 : 1) + (isMisplaced || edge.isLoose ? 1 : 0);
  if (partsIn(summary) > 1) edge.cost += WHOLE_COMPOUND_COST;
  edge.score = (isWord ? asWord : asMember) - LOG_TOTAL - edge.cost;
  return edge;
}
