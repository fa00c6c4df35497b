// Picks the splits of a token to show: fewest parts first, then the highest summed frequency.
import { spokenForm } from '../../sanskrit/sandhi/pausa.js';

const MOST_SPLITS = 3;
// A split this much less likely than the first is no alternative, only a chance match.
const ALTERNATIVE_BEAM = 7;
const BEAM_FOR_MORE_PARTS = 4;

const nameOf = ({ edges }) => edges.map(({ form }) => spokenForm(form)).join(' ');
const isWholeWord = ({ edges }) => edges.length === 1 && !edges[0].isLoose;

export function rankSplits(splits) {
  const sorted = [...splits].sort((a, b) => a.parts - b.parts || b.merit - a.merit);
  const names = sorted.map(nameOf);
  const [first, ...others] = sorted.filter((_, index) => names.indexOf(names[index]) === index);
  if (!first) return [];

  const likeliest = others.reduce((a, b) => (b.merit > a.merit ? b : a), first);
  // The dictionary's own word is offered beside its members, and a far commoner split beside a rare word.
  const wholeWord = isWholeWord(first) ? null : others.find(isWholeWord);
  const isPromised = (split) => split === likeliest || split === wholeWord;
  const isPlausible = (split) =>
    split.merit >
      first.merit - (split.parts > first.parts ? BEAM_FOR_MORE_PARTS : ALTERNATIVE_BEAM) &&
    split.edges.length >= first.edges.length;
  const shown = [
    ...others.filter(isPromised),
    ...others.filter((split) => !isPromised(split) && isPlausible(split)),
  ].slice(0, MOST_SPLITS - 1);
  return [first, ...others.filter((split) => shown.includes(split))];
}
